import { difference, percentChange } from '@gold-shop/core/common/decimal';
import { istanbulDay } from '@gold-shop/core/common/istanbul';
import { intradayStepOf } from '@gold-shop/core/prices/historyRanges';
import type { BuySell } from '@gold-shop/core/prices/pricing';
import type { ChartPoint } from '@gold-shop/core/prices/schemas';
import { lastDayUpTo } from './chart/dayAxis';

export interface Trend {
  first: ChartPoint;
  last: ChartPoint;
  low: ChartPoint;
  high: ChartPoint;
  change: number;
  changePct: number;
}

export interface DailyChange extends ChartPoint {
  /** Against the close before it; the oldest day has none. */
  changePct?: number;
}

/** Makes today's point the live price. A day on which nothing was published gains no point. */
export function withLivePrice(
  closes: readonly ChartPoint[],
  { buy, sell, updatedAt }: BuySell & { updatedAt: string },
  today: string,
): readonly ChartPoint[] {
  // A margin edit publishes a close without renewing the price's time.
  const publishedToday = istanbulDay(updatedAt) === today || closes.at(-1)?.date === today;
  if (!publishedToday) return closes;
  return [...closes.filter(({ date }) => date < today), { date: today, buy, sell }];
}

/** The last 24 hours, ending in the live price. A step in which nothing was published gains no point. */
export function withLiveStep(
  steps: readonly ChartPoint[],
  { buy, sell, updatedAt }: BuySell & { updatedAt: string },
  presentStep: string,
): readonly ChartPoint[] {
  const [liveStep, lastSaved = liveStep] = [intradayStepOf(Date.parse(updatedAt)), steps.at(-1)?.date];
  const date = liveStep > lastSaved ? liveStep : lastSaved;
  const { from } = lastDayUpTo(presentStep);
  return [...steps.filter((step) => step.date < date), { date, buy, sell }].filter(
    (step) => Date.parse(step.date) >= from,
  );
}

/** How the sell price moved over some points, oldest first. */
export function trendOf(closes: readonly ChartPoint[]): Trend | undefined {
  const [first, last] = [closes[0], closes.at(-1)];
  if (!first || !last) return undefined;
  return {
    first,
    last,
    low: closes.reduce((low, close) => (close.sell <= low.sell ? close : low)),
    high: closes.reduce((high, close) => (close.sell >= high.sell ? close : high)),
    change: difference(last.sell, first.sell),
    changePct: percentChange(last.sell, first.sell),
  };
}

/** Today keeps the board's change, which on an item's first day starts from its first price and no imported close. */
export function changesNewestFirst(
  closes: readonly ChartPoint[],
  today?: Pick<DailyChange, 'date' | 'changePct'>,
): DailyChange[] {
  return closes
    .map((close, index) => {
      if (close.date === today?.date) return { ...close, ...today };
      const before = closes[index - 1];
      return { ...close, changePct: before && percentChange(close.sell, before.sell) };
    })
    .reverse();
}
