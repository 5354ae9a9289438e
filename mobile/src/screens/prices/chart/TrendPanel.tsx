import { difference } from '@gold-shop/core/common/decimal';
import { istanbulDay } from '@gold-shop/core/common/istanbul';
import type { ChartRange } from '@gold-shop/core/prices/historyRanges';
import { pricePlaces } from '@gold-shop/core/prices/items';
import type { ChartPoint, PriceFigures } from '@gold-shop/core/prices/schemas';
import { Suspense, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Empty } from '../../../components/ui/Empty';
import { Icon } from '../../../components/ui/Icon';
import { Panel, Rule } from '../../../components/ui/Panel';
import { Bone } from '../../../components/ui/Skeleton';
import { Column, Row } from '../../../components/ui/Stack';
import { Txt } from '../../../components/ui/Txt';
import { useWords } from '../../../i18n/useWords';
import { tick } from '../../../platform/feedback';
import { useRowNames } from '../../../store/priceHooks';
import { useLayout } from '../../../theme/layout';
import { SPACE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/PaletteContext';
import { colourOf } from '../itemColour';
import { Move } from '../Move';
import type { PriceKey } from '../priceKey';
import { trendOf, type Trend } from '../priceTrend';
import { useDayName } from '../useDayName';
import { PLOT_HEIGHT } from './geometry';
import { Plot } from './lazyPlot';
import { useAlarmLines } from './useAlarmLines';

const PANEL_INSET = SPACE.lg + 1;
const PLOT_BONE = <Bone height={PLOT_HEIGHT + 36} />;

interface TrendPanelProps extends PriceKey {
  range: ChartRange;
  points: readonly ChartPoint[];
  live?: PriceFigures;
}

function TrendChart({
  range,
  points,
  live,
  trend,
  ...priceKey
}: TrendPanelProps & { trend: Trend }): ReactElement {
  const { itemId, currency } = priceKey;
  const { t, format } = useWords();
  const nameOf = useRowNames();
  const color = usePalette()[colourOf(itemId)];
  const { contentWidth } = useLayout();
  const alarms = useAlarmLines(priceKey);
  const [touchedDate, setTouchedDate] = useState<string>();
  const marked = points.find(({ date }) => date === touchedDate) ?? trend.last;
  const intraday = range === '1D';
  const markedDay = useDayName(istanbulDay(marked.date));
  const markedName = intraday ? `${markedDay} ${format.time(marked.date).slice(0, 5)}` : markedDay;
  // A change over 24 hours would stand beside the headline's change of the day, and differ from it.
  const move = intraday
    ? live && { change: difference(live.sell, live.prevClose), changePct: live.changePct }
    : points.length > 1 && trend;

  const sellOf = ({ sell }: ChartPoint): string => format.price(sell, itemId, currency);
  const dateOf = ({ date }: ChartPoint): string =>
    intraday ? format.dateTime(date) : format.date(date, 'long');
  const mark = (date: string): void => {
    if (date !== marked.date) tick();
    // A marker left on the newest point moves on with the line.
    setTouchedDate(date === trend.last.date ? undefined : date);
  };
  const summary = t(intraday ? 'prices.chart.daySummary' : 'prices.chart.summary', {
    name: nameOf(itemId),
    range: t(`prices.ranges.${range}.long`),
    firstDay: dateOf(trend.first),
    lastDay: dateOf(trend.last),
    first: sellOf(trend.first),
    last: sellOf(trend.last),
    low: sellOf(trend.low),
    high: sellOf(trend.high),
    change: format.percent(trend.changePct),
  });

  return (
    <>
      <Row wrap align="flex-start">
        <Column accessible>
          <Row gap="xs">
            <Icon name="ellipse" size={9} color={color} />
            <Txt variant="note" tone="secondary" maxFontSizeMultiplier={1.5}>
              {t('prices.chart.sellOn', { day: markedName })}
            </Txt>
          </Row>
          <Txt variant="heading">{sellOf(marked)}</Txt>
        </Column>
        {move && (
          <Column align="flex-end" style={styles.share}>
            <Txt variant="note" tone="secondary">
              {t(intraday ? 'prices.dayChange' : 'prices.chart.change')}
            </Txt>
            <Move {...priceKey} change={move.change} changePct={move.changePct} />
          </Column>
        )}
      </Row>
      <Suspense fallback={PLOT_BONE}>
        <Plot
          prices={points}
          alarms={alarms}
          places={pricePlaces(itemId)}
          color={color}
          width={contentWidth - 2 * PANEL_INSET}
          range={range}
          summary={[summary, ...alarms.map(({ label }) => label)].join('. ')}
          markedDate={marked.date}
          onMark={mark}
        />
      </Suspense>
      <Rule />
      <Row wrap justify="space-between">
        {(['low', 'high'] as const).map((end) => (
          <Column key={end} accessible align={end === 'low' ? 'flex-start' : 'flex-end'} style={styles.share}>
            <Txt variant="note" tone="secondary">
              {t(`prices.chart.${intraday ? 'steps' : 'closes'}.${end}`)}
            </Txt>
            <Txt variant="value">{sellOf(trend[end])}</Txt>
          </Column>
        ))}
      </Row>
    </>
  );
}

/** A range's chart, with the read-out above it and its low and high beneath. */
export function TrendPanel(props: TrendPanelProps): ReactElement {
  const { t } = useWords();
  const trend = trendOf(props.points);
  return (
    <Panel>
      {trend ? (
        <TrendChart {...props} trend={trend} />
      ) : (
        <Empty icon="analytics-outline" message={t('prices.chart.empty')} />
      )}
    </Panel>
  );
}

export function TrendBones(): ReactElement {
  return (
    <Panel accessible role="progressbar" aria-label={useWords().t('common.loading')}>
      <Bone width="45%" height={57} />
      {PLOT_BONE}
      <Rule />
      <Bone height={39} />
    </Panel>
  );
}

const styles = StyleSheet.create({ share: { flexGrow: 1 } });
