import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../../i18n/useWords';
import { KeyboardAvoider } from '../../platform/keyboard';
import { RADIUS, SPACE } from '../../theme/metrics';
import { OnPage, usePalette } from '../../theme/PaletteContext';
import { SCRIM } from '../../theme/palettes';
import { useReducedMotion } from '../../theme/useReducedMotion';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Txt } from './Txt';

type SheetProps = PropsWithChildren<{ title: string; onClose(): void }>;

const MAX_WIDTH = 520;

function Paper({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useWords();
  const { top, bottom } = useSafeAreaInsets();
  const floating = useWindowDimensions().width > MAX_WIDTH + 2 * SPACE.gutter;
  return (
    <KeyboardAvoider
      behavior="padding"
      style={[styles.scrim, { paddingTop: top + SPACE.section }, floating && styles.centred]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View
        onAccessibilityEscape={onClose}
        style={[styles.paper, floating && styles.floating, { backgroundColor: usePalette().page }]}
      >
        <Row style={styles.heading}>
          <Txt variant="heading" role="heading" style={styles.title}>
            {title}
          </Txt>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: SPACE.gutter + (floating ? 0 : bottom) }]}
        >
          {children}
        </ScrollView>
      </View>
    </KeyboardAvoider>
  );
}

/** Open while mounted: at the bottom of a phone, in the middle of a tablet. */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={props.onClose}
    >
      <OnPage>
        <Paper {...props} />
      </OnPage>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: SCRIM },
  centred: { justifyContent: 'center' },
  paper: {
    width: '100%',
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.page,
    borderTopRightRadius: RADIUS.page,
  },
  floating: { maxWidth: MAX_WIDTH, marginBottom: SPACE.section, borderRadius: RADIUS.page },
  heading: { padding: SPACE.gutter, paddingBottom: SPACE.md },
  title: { flex: 1 },
  content: { paddingHorizontal: SPACE.gutter, gap: SPACE.md },
});
