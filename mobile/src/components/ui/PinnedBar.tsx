import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../theme/layout';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { Column, Row } from './Stack';
import { Txt } from './Txt';

interface PinnedBarProps {
  label?: string;
  figure?: string;
  /** Above the action: why it is off, or what it commits to. */
  note?: ReactNode;
}

/** The total and the one action, kept at the bottom of a screen. */
export function PinnedBar({
  label,
  figure,
  note,
  children,
}: PropsWithChildren<PinnedBarProps>): ReactElement {
  const { card, rule } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const { gutter } = useLayout();
  return (
    <Column
      gap="sm"
      style={[
        styles.bar,
        {
          backgroundColor: card,
          borderColor: rule,
          paddingHorizontal: gutter,
          paddingBottom: SPACE.md + bottom,
        },
      ]}
    >
      {typeof note === 'string' ? (
        <Txt variant="note" tone="secondary">
          {note}
        </Txt>
      ) : (
        note
      )}
      {figure === undefined ? (
        children
      ) : (
        <Row wrap gap="md">
          <Column accessible style={styles.total}>
            <Txt variant="eyebrow" tone="secondary">
              {label}
            </Txt>
            <Txt variant="heading">{figure}</Txt>
          </Column>
          <Column style={styles.action}>{children}</Column>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: SPACE.md, borderTopWidth: 1 },
  total: { flexGrow: 1, maxWidth: '100%' },
  action: { flexGrow: 1, maxWidth: '100%' },
});
