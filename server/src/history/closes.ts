import { addDays, istanbulDay } from '@gold-shop/core/common/istanbul';
import type { HistoryRange } from '@gold-shop/core/prices/historyRanges';
import type { Currency, ItemId } from '@gold-shop/core/prices/items';
import type { ChartPoint } from '@gold-shop/core/prices/schemas';
import { and, eq, gte } from 'drizzle-orm';
import type { Context } from '../context';
import { priceHistory } from '../db/schema/prices';
import { latestValidDay } from '../prices/storedPrices';
import { createSnapshot, type Snapshot } from '../runtime/snapshot';

const RANGE_DAYS: Record<HistoryRange, number> = { '1W': 7, '1M': 30, '3M': 90, '1Y': 365 };

/** A range ends with today and counts it. */
export function firstDayOf(range: HistoryRange, now: Date): string {
  return addDays(istanbulDay(now), 1 - RANGE_DAYS[range]);
}

type ReadCloses = (itemId: ItemId, currency: Currency, range: HistoryRange) => Promise<ChartPoint[]>;

/** Each chart's year is held in memory. A publish rewrites today's close, so that point is the live price. */
export function watchCloses({ db, now, onChange }: Context): ReadCloses {
  const years = new Map<string, Snapshot<ChartPoint[]>>();
  const invalidate = (): void => years.forEach((year) => year.invalidate());
  onChange('prices', invalidate);
  onChange('history', invalidate);

  const loadYear = (itemId: ItemId, currency: Currency): Promise<ChartPoint[]> =>
    db
      .select({ date: priceHistory.date, buy: priceHistory.buy, sell: priceHistory.sell })
      .from(priceHistory)
      .where(
        and(
          eq(priceHistory.itemId, itemId),
          eq(priceHistory.currency, currency),
          gte(priceHistory.date, firstDayOf('1Y', now())),
        ),
      )
      .orderBy(priceHistory.date);

  return async (itemId, currency, range) => {
    const key = `${itemId} ${currency}`;
    const year = years.get(key) ?? createSnapshot(() => loadYear(itemId, currency));
    years.set(key, year);
    const [firstDay, lastDay] = [firstDayOf(range, now()), latestValidDay(now())];
    return (await year.get()).filter(({ date }) => date >= firstDay && date <= lastDay);
  };
}
