import { difference, percentChange } from '@gold-shop/core/common/decimal';
import { istanbulDay } from '@gold-shop/core/common/istanbul';
import type { BuySell } from '@gold-shop/core/prices/pricing';
import type { DailyClose } from '@gold-shop/core/prices/schemas';

export interface Trend {
  first: DailyClose;
  last: DailyClose;
  low: DailyClose;
  high: DailyClose;
  change: number;
  changePct: number;
}

export interface DailyChange extends DailyClose {
  /** Against the close before it; the oldest day has none. */
  changePct?: number;
}

/** Makes today's point the live price. A day on which nothing was published gains no point. */
export function withLivePrice(
  closes: readonly DailyClose[],
  { buy, sell, updatedAt }: BuySell & { updatedAt: string },
  today: string,
): readonly DailyClose[] {
  // A margin edit publishes a close without renewing the price's time.
  const publishedToday = istanbulDay(updatedAt) === today || closes.at(-1)?.date === today;
  if (!publishedToday) return closes;
  return [...closes.filter(({ date }) => date < today), { date: today, buy, sell }];
}

/** How the sell price moved over some closes, oldest first. */
export function trendOf(closes: readonly DailyClose[]): Trend | undefined {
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

export function changesNewestFirst(closes: readonly DailyClose[]): DailyChange[] {
  return closes
    .map((close, index) => {
      const before = closes[index - 1];
      return { ...close, changePct: before && percentChange(close.sell, before.sell) };
    })
    .reverse();
}
