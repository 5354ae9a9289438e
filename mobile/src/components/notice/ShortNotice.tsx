import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useWords } from '../../i18n/useWords';
import { SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Touch } from '../ui/Touch';
import { Txt } from '../ui/Txt';
import { NoticeSheet } from './NoticeSheet';

const HasPrices = createContext<[boolean, (hasPrices: true) => void]>([false, () => {}]);

/** Around a screen's frame. A PriceNotice anywhere inside it turns on the frame's ShortNotice. */
export function NoticeScope({ children }: PropsWithChildren): ReactElement {
  return <HasPrices value={useState<boolean>(false)}>{children}</HasPrices>;
}

/** It stays on while the screen lives, so that the band does not jump when a list empties. */
export function useShortNotice(): void {
  const [, setHasPrices] = useContext(HasPrices);
  useLayoutEffect(() => setHasPrices(true), [setHasPrices]);
}

/** Opens the full notice when pressed. */
export function NoticeOpener({
  children,
  label,
  style,
}: PropsWithChildren<{ label?: string; style?: StyleProp<ViewStyle> }>): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touch aria-label={label} onPress={() => setOpen(true)} style={[styles.opener, style]}>
        {children}
      </Touch>
      {open && <NoticeSheet onClose={() => setOpen(false)} />}
    </>
  );
}

interface ShortNoticeProps {
  /** The frame's gutter, where the notice is a line of its own under the controls. */
  indent?: number;
}

/** The notice in a few words, on the part of the band that does not scroll. Its children stand above it. */
export function ShortNotice({ indent, children }: PropsWithChildren<ShortNoticeProps>): ReactNode {
  const { t } = useWords();
  const [hasPrices] = useContext(HasPrices);
  if (!hasPrices) return children;

  const ownLine = indent !== undefined;
  const text = t(ownLine ? 'notice.short' : 'notice.shortest');
  return (
    <NoticeOpener
      label={`${text}. ${t('notice.open')}`}
      style={ownLine && [styles.line, { marginHorizontal: indent }]}
    >
      {children}
      <Row gap="xs">
        <Icon name="information-circle-outline" size={16} tone="link" />
        <Txt variant="note" tone="link" maxFontSizeMultiplier={1.3} style={styles.text}>
          {text}
        </Txt>
      </Row>
    </NoticeOpener>
  );
}

const styles = StyleSheet.create({
  opener: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  // Its touch target takes in the padding of the controls above it.
  line: { alignSelf: 'flex-start', marginTop: -SPACE.md },
  text: { flexShrink: 1 },
});
