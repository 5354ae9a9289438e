import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useNoticeText } from '../../../components/notice/useNoticeText';
import { BandGradient } from '../../../components/ui/BandGradient';
import { useForeground } from '../../../platform/useForeground';
import { useFreshness } from '../../../store/priceHooks';
import { OnBand, OnPage } from '../../../theme/PaletteContext';
import { LIGHT } from '../../../theme/palettes';
import { useBoardState } from '../useBoardState';
import { WindowHeader, WindowWarning } from './WindowHeader';
import { WindowTable } from './WindowTable';
import { WindowText } from './WindowText';

// The window's shorter side, in lines of its ordinary text.
const UNITS_ACROSS = 44;

function StayAwake(): null {
  // A browser grants no wake lock on plain HTTP, and then has none to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** The board for a TV or a tablet on the counter. The whole ground turns red while prices are not live. */
export function ShopWindowScreen(): ReactElement {
  const { width, height } = useWindowDimensions();
  const unit = Math.min(width, height) / UNITS_ACROSS;
  const inFront = useForeground();
  const board = useBoardState();
  const freshness = useFreshness();
  const stale = freshness !== 'live' && board !== 'awaited';

  return (
    <SafeAreaView
      testID="shop-window"
      style={[styles.fill, { backgroundColor: stale ? LIGHT.down : LIGHT.band[1] }]}
    >
      {!stale && <BandGradient style={StyleSheet.absoluteFill} />}
      <StatusBar hidden style="light" />
      {/* A browser drops the lock when the page is hidden, so it is taken again on each return. */}
      {inFront && <StayAwake />}
      <OnBand>
        <View style={[styles.fill, { gap: 0.9 * unit, padding: 1.4 * unit, paddingVertical: unit }]}>
          <WindowHeader unit={unit} />
          {stale && <WindowWarning unit={unit} freshness={freshness} />}
          <OnPage>{board === 'known' ? <WindowTable gap={unit} /> : <View style={styles.fill} />}</OnPage>
          <WindowText tone="secondary" align="center" size={unit}>
            {useNoticeText().replace(/\s+/g, ' ')}
          </WindowText>
        </View>
      </OnBand>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
