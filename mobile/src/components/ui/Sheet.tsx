import { useLayoutEffect, useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../../i18n/useWords';
import { KeyboardAvoider } from '../../platform/keyboard';
import { RADIUS, SPACE } from '../../theme/metrics';
import { OnPage, usePalette } from '../../theme/PaletteContext';
import { SCRIM } from '../../theme/palettes';
import { useReducedMotion } from '../../theme/useReducedMotion';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Txt } from './Txt';
import { useSingleTap } from './useSingleTap';

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Buttons that stay in view while the content scrolls. */
  actions?: ReactNode;
  onClose(): void;
}

const MAX_WIDTH = 520;
const IOS_CLOSING_MS = 500;

let lastClosedAt = -Infinity;

/** iOS drops a modal that is presented while another is closing, and an unmounted one reports no `onDismiss`. */
function useMayShow(): boolean {
  const [mayShow, setMayShow] = useState(Platform.OS !== 'ios');
  useLayoutEffect(() => {
    if (mayShow) return () => void (lastClosedAt = performance.now());
    const waitMs = IOS_CLOSING_MS - Math.abs(performance.now() - lastClosedAt);
    const show = (): void => setMayShow(true);
    if (waitMs <= 0) return show();
    const timer = setTimeout(show, waitMs);
    return () => clearTimeout(timer);
  }, [mayShow]);
  return mayShow;
}

function Paper({ title, actions, onClose, children }: SheetProps): ReactElement {
  const { t } = useWords();
  const { top, bottom } = useSafeAreaInsets();
  const floating = useWindowDimensions().width > MAX_WIDTH + 2 * SPACE.gutter;
  const { page, rule } = usePalette();
  const closeFromOutside = useSingleTap(onClose);
  const end = { paddingBottom: SPACE.gutter + (floating ? 0 : bottom) };
  return (
    <KeyboardAvoider
      behavior="padding"
      style={[styles.scrim, { paddingTop: top + SPACE.section }, floating && styles.centred]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={closeFromOutside} style={StyleSheet.absoluteFill} />
      <View
        onAccessibilityEscape={onClose}
        style={[styles.paper, floating && styles.floating, { backgroundColor: page, borderColor: rule }]}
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
          contentContainerStyle={[styles.content, !actions && end]}
        >
          {children}
        </ScrollView>
        {actions ? (
          <Column gap="md" style={[styles.actions, { borderColor: rule }, end]}>
            {actions}
          </Column>
        ) : null}
      </View>
    </KeyboardAvoider>
  );
}

/** Open while mounted: at the bottom of a phone, in the middle of a tablet. */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <Modal
      visible={useMayShow()}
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
  floating: { maxWidth: MAX_WIDTH, marginBottom: SPACE.section, borderWidth: 1, borderRadius: RADIUS.page },
  heading: { padding: SPACE.gutter, paddingBottom: SPACE.md },
  title: { flex: 1 },
  content: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.lg, gap: SPACE.md },
  actions: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.lg, borderTopWidth: 1 },
});
