import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWaitingOrders } from '../components/order/useWaitingOrders';
import { Badge } from '../components/ui/Badge';
import { BandGradient } from '../components/ui/BandGradient';
import { Icon } from '../components/ui/Icon';
import { Touch } from '../components/ui/Touch';
import { Txt } from '../components/ui/Txt';
import { useWords } from '../i18n/useWords';
import type { TabRoutes } from '../routes';
import { RADIUS, SPACE } from '../theme/metrics';
import { OnBand, usePalette } from '../theme/PaletteContext';
import { bandPalette } from '../theme/palettes';

const ICONS = {
  Prices: 'trending-up',
  Catalogue: 'diamond',
  Tools: 'calculator',
  Store: 'storefront',
} as const;

interface TabProps {
  name: keyof TabRoutes;
  selected: boolean;
  /** Orders that wait for staff behind this tab. */
  waiting: number;
  onPress(): void;
}

function Tab({ name, selected, waiting, onPress }: TabProps): ReactElement {
  const { t } = useWords();
  const label = t(`common.tabs.${name}`);
  const spoken = waiting > 0 ? `${label}, ${t('orders.admin.waiting', { waiting })}` : label;
  const { rule } = usePalette();
  const tone = selected ? 'text' : 'secondary';
  return (
    <Touch role="tab" aria-selected={selected} aria-label={spoken} onPress={onPress} style={styles.tab}>
      <View style={[styles.pill, selected && { backgroundColor: rule }]}>
        <Icon name={selected ? ICONS[name] : `${ICONS[name]}-outline`} tone={tone} />
        <OnBand>
          <Badge corner count={waiting} />
        </OnBand>
      </View>
      <Txt variant={selected ? 'label' : 'note'} tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Txt>
    </Touch>
  );
}

/** Floats over the page, and reports its height so that screens keep clear of it. */
export function TabCapsule({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { rule } = bandPalette(usePalette());
  const waiting = useWaitingOrders();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.host, { paddingBottom: Math.max(insets.bottom, SPACE.md) }]}
    >
      <BandGradient role="tablist" style={[styles.capsule, { borderColor: rule }]}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as keyof TabRoutes}
            selected={index === state.index}
            waiting={route.name === 'Store' ? waiting : 0}
            onPress={() => navigation.navigate(route.name, route.params)}
          />
        ))}
      </BandGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: SPACE.lg,
    pointerEvents: 'box-none',
  },
  capsule: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: '0 6px 20px rgba(28, 18, 12, 0.3)',
  },
  tab: { flex: 1, alignItems: 'center', paddingTop: SPACE.sm, paddingBottom: 6 },
  pill: { width: 48, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
