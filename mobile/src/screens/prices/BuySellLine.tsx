import { SIDES, type Side } from '@gold-shop/core/prices/items';
import type { BuySell } from '@gold-shop/core/prices/pricing';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Change } from '../../components/ui/Marks';
import { Column, Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { useLayout } from '../../theme/layout';
import { SPACE } from '../../theme/metrics';
import { Flash } from './flash/Flash';

const THREE_COLUMNS_FROM = 290;
const ROOMY_FROM = 340;

interface Columns {
  /** Large text leaves no room for columns, so each figure takes a line. */
  stacked: boolean;
  inset: ViewStyle;
  figure: { minWidth: number };
}

export function useColumns(): Columns {
  const { fontScale } = useWindowDimensions();
  const room = useLayout().contentWidth / fontScale;
  const roomy = room >= ROOMY_FROM;
  return {
    stacked: room < THREE_COLUMNS_FROM,
    inset: { paddingHorizontal: roomy ? SPACE.lg : SPACE.md },
    figure: { minWidth: (roomy ? 88 : 78) * fontScale },
  };
}

/** The heading of a ledger of BuySellLines. */
export function BuySellHeading({ title }: { title: string }): ReactElement {
  const { t } = useWords();
  const { stacked, inset, figure } = useColumns();
  return (
    <Row align="flex-end" style={inset}>
      <Txt variant="eyebrow" tone="link" role="heading" style={styles.title}>
        {title}
      </Txt>
      {!stacked &&
        SIDES.map((side) => (
          <Txt key={side} variant="eyebrow" tone="secondary" align="right" style={side === 'sell' && figure}>
            {t(`common.sides.${side}`)}
          </Txt>
        ))}
    </Row>
  );
}

interface BuySellLineProps extends Record<Side, string> {
  title: ReactNode;
  note?: ReactNode;
  changePct?: number;
  /** The prices behind the figures, where they are live: each figure flashes when its own moves. */
  live?: BuySell;
  /** The item above, in its second currency. */
  beneath?: boolean;
}

/** Buy, sell and change in right-aligned columns. */
export function BuySellLine({
  changePct,
  live,
  beneath,
  title,
  note,
  ...figures
}: BuySellLineProps): ReactElement {
  const { t } = useWords();
  const { stacked, inset, figure } = useColumns();
  const frame = [inset, styles.line, beneath && styles.beneath];
  const change = changePct !== undefined && <Change percent={changePct} />;
  const price = (side: Side): ReactElement => (
    <View>
      {live && <Flash price={live[side]} />}
      <Txt
        variant={beneath ? 'note' : side === 'sell' ? 'strong' : 'value'}
        tone={beneath ? 'secondary' : 'text'}
      >
        {figures[side]}
      </Txt>
    </View>
  );

  if (stacked) {
    return (
      <Column style={frame}>
        {title}
        {note}
        {SIDES.map((side) => (
          <Row key={side} wrap justify="space-between">
            <Txt variant="note" tone="secondary">
              {t(`common.sides.${side}`)}
            </Txt>
            {price(side)}
          </Row>
        ))}
        <Column align="flex-end">{change}</Column>
      </Column>
    );
  }
  return (
    <Column style={frame}>
      <Row>
        <Column grow>{title}</Column>
        {price('buy')}
        <Column align="flex-end" style={figure}>
          {price('sell')}
        </Column>
      </Row>
      <Row>
        <Column grow>{note}</Column>
        {change}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  line: { paddingVertical: 10 },
  beneath: { paddingTop: 0 },
});
