import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BandGradient } from '../../../components/ui/BandGradient';
import { Change } from '../../../components/ui/Marks';
import { Rule } from '../../../components/ui/Panel';
import { Bone } from '../../../components/ui/Skeleton';
import { Column, Row } from '../../../components/ui/Stack';
import { Touch } from '../../../components/ui/Touch';
import { Txt } from '../../../components/ui/Txt';
import { useWords } from '../../../i18n/useWords';
import { useAppSelector } from '../../../store/hooks';
import { usePrice, useRowNames } from '../../../store/priceHooks';
import { useLayout } from '../../../theme/layout';
import { RADIUS, SPACE, TYPE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/PaletteContext';
import { BigFigure } from '../BigFigure';
import { useColumns } from '../BuySellLine';
import { useBoardState } from '../useBoardState';

const NO_FIGURE = '–';

/** Gram gold, the price most people come for, with its dollar and euro equivalents. */
export function GramCard({ onPress }: { onPress(): void }): ReactElement {
  const { t, format } = useWords();
  const nameOf = useRowNames();
  const { card, rule } = usePalette();
  const { contentWidth } = useLayout();
  const { stacked } = useColumns();
  const awaited = useBoardState() === 'awaited';
  const gram = usePrice('gram');
  const inDollars = useAppSelector((state) => state.prices.board?.gramUsd);
  const inEuros = useAppSelector((state) => state.prices.board?.gramEur);
  const cells = [
    { label: t('common.sides.buy'), value: gram?.buy, currency: 'TRY' },
    { label: t('prices.quotedIn.USD'), value: inDollars, currency: 'USD' },
    { label: t('prices.quotedIn.EUR'), value: inEuros, currency: 'EUR' },
  ] as const;

  return (
    <Touch onPress={onPress} style={styles.lift}>
      <BandGradient style={[styles.card, { borderColor: rule }]}>
        <View style={[StyleSheet.absoluteFill, { backgroundColor: card }]} />
        <View style={[styles.coin, { borderColor: card }]} />
        <Column>
          <Row wrap justify="space-between" style={styles.top}>
            <Txt variant="eyebrow" tone="secondary">
              {`${nameOf('gram')} · ${t('common.sides.sell')}`}
            </Txt>
            {gram && <Change pill percent={gram.changePct} />}
          </Row>
          {gram && (
            <BigFigure
              text={format.money(gram.sell)}
              price={gram.sell}
              room={contentWidth - 2 * SPACE.gutter}
            />
          )}
          {!gram &&
            (awaited ? (
              <Bone width="65%" height={TYPE.figure.lineHeight} />
            ) : (
              <Txt variant="figure">{NO_FIGURE}</Txt>
            ))}
        </Column>
        <Rule />
        <View style={!stacked && styles.cells}>
          {cells.map(({ label, value, currency }, index) => (
            <Fragment key={currency}>
              {index > 0 && !stacked && <Rule upright />}
              <View style={stacked ? styles.line : [styles.cell, index > 0 && styles.equivalent]}>
                <Txt variant="note" tone="secondary">
                  {label}
                </Txt>
                {awaited ? (
                  <Bone width={56} height={TYPE.value.lineHeight} />
                ) : (
                  <Txt variant="value">{value ? format.money(value, { currency }) : NO_FIGURE}</Txt>
                )}
              </View>
            </Fragment>
          ))}
        </View>
      </BandGradient>
    </Touch>
  );
}

const styles = StyleSheet.create({
  lift: { borderRadius: RADIUS.card, boxShadow: '0 6px 14px rgba(28, 18, 12, 0.28)' },
  card: {
    gap: SPACE.md,
    padding: SPACE.gutter,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  coin: {
    position: 'absolute',
    top: -84,
    right: -56,
    width: 190,
    height: 190,
    borderWidth: 26,
    borderRadius: RADIUS.pill,
  },
  top: { minHeight: SPACE.xl },
  cells: { flexDirection: 'row', gap: SPACE.sm },
  cell: { flexGrow: 1 },
  equivalent: { flexShrink: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
