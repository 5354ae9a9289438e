import { istanbulDay } from '@gold-shop/core/common/istanbul';
import { MAX_CLOCK_LEAD_MS } from '@gold-shop/core/prices/freshness';
import { CURRENCIES } from '@gold-shop/core/prices/items';
import { isSamePrice } from '@gold-shop/core/prices/pricing';
import { figuresIn } from '@gold-shop/core/prices/publishConcerns';
import type { PlannedPrice } from '@gold-shop/core/prices/publishPlan';
import { and, desc, eq, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { priceHistory, prices } from '../db/schema/prices';
import type { StoredPrice } from './board';
import { priceKey, readSteps, stepsOn } from './steps';

type NewPrice = Omit<StoredPrice, 'day' | 'prevClose' | 'dayLow' | 'dayHigh'>;

/** Another server's clock may have passed midnight already. A later day was stored by a clock that ran fast. */
export function latestValidDay(now: Date): string {
  return istanbulDay(now.getTime() + MAX_CLOCK_LEAD_MS);
}

export function pricesOf(price: PlannedPrice): NewPrice[] {
  const { id: itemId, source, updatedAt } = price;
  return CURRENCIES.flatMap((currency) => {
    const figures = figuresIn(price, currency);
    if (!figures) return [];
    return { itemId, currency, buy: figures.buy, sell: figures.sell, source, updatedAt: new Date(updatedAt) };
  });
}

function isUnchanged(old: StoredPrice, price: NewPrice): boolean {
  return (
    isSamePrice(old, price) &&
    old.source === price.source &&
    old.updatedAt.getTime() === price.updatedAt.getTime()
  );
}

async function lastPublishedClose(
  tx: Queryable,
  price: NewPrice,
  today: string,
): Promise<number | undefined> {
  const [close] = await tx
    .select({ sell: priceHistory.sell })
    .from(priceHistory)
    .where(
      and(
        eq(priceHistory.itemId, price.itemId),
        eq(priceHistory.currency, price.currency),
        eq(priceHistory.origin, 'published'),
        lt(priceHistory.date, today),
      ),
    )
    .orderBy(desc(priceHistory.date))
    .limit(1);
  return close?.sell;
}

/** Works out a day's previous close, low and high from the history alone. */
export async function withDayFromHistory(
  tx: Queryable,
  current: readonly NewPrice[],
  day: string,
): Promise<StoredPrice[]> {
  if (current.length === 0) return [];
  const steps = await readSteps(tx, stepsOn(day));
  const counted: StoredPrice[] = [];
  for (const price of current) {
    const figures = steps.flatMap((step) => step.figures[priceKey(price)] ?? []);
    counted.push({
      ...price,
      day,
      prevClose: (await lastPublishedClose(tx, price, day)) ?? figures[0]?.open ?? price.sell,
      dayLow: Math.min(price.sell, ...figures.map(({ low }) => low)),
      dayHigh: Math.max(price.sell, ...figures.map(({ high }) => high)),
    });
  }
  return counted;
}

function withDayContinued(old: StoredPrice, price: NewPrice, today: string): StoredPrice {
  const { sell } = price;
  if (old.day < today) return { ...price, day: today, prevClose: old.sell, dayLow: sell, dayHigh: sell };
  return { ...old, ...price, dayLow: Math.min(old.dayLow, sell), dayHigh: Math.max(old.dayHigh, sell) };
}

/** One JSON parameter: building a parameter for each cell would be the slowest part of a tick. */
const tableOf = (changed: readonly StoredPrice[]): SQL => sql`
  jsonb_to_recordset(${JSON.stringify(changed)}::text::jsonb) as (
    "itemId" text, currency text, buy numeric, sell numeric, day date,
    "prevClose" numeric, "dayLow" numeric, "dayHigh" numeric, source text, "updatedAt" timestamptz)`;

export async function writePrices(tx: Queryable, changed: readonly StoredPrice[]): Promise<void> {
  await tx.execute(sql`
    insert into prices (item_id, currency, buy, sell, day, prev_close, day_low, day_high, source, updated_at)
    select * from ${tableOf(changed)}
    on conflict (item_id, currency) do update set
      buy = excluded.buy, sell = excluded.sell, day = excluded.day, prev_close = excluded.prev_close,
      day_low = excluded.day_low, day_high = excluded.day_high,
      source = excluded.source, updated_at = excluded.updated_at`);
}

async function writeCloses(
  tx: Queryable,
  changed: readonly StoredPrice[],
  base: number | null,
): Promise<void> {
  await tx.execute(sql`
    insert into price_history (item_id, currency, date, buy, sell, origin, base)
    select "itemId", currency, day, buy, sell, 'published', ${base}::numeric from ${tableOf(changed)}
    on conflict (item_id, currency, date) do update set
      buy = excluded.buy, sell = excluded.sell, origin = excluded.origin, base = excluded.base`);
}

/** Writes the prices that changed or were renewed, each also as its day's close, and returns them. */
export async function savePrices(
  tx: Queryable,
  stored: readonly StoredPrice[],
  planned: readonly PlannedPrice[],
  { at, base }: { at: Date; base: number | null },
): Promise<StoredPrice[]> {
  // An item leaves the board when its override is cleared and it has no reference.
  const gone = stored.map(({ itemId }) => itemId).filter((id) => !planned.some((price) => price.id === id));
  if (gone.length > 0) await tx.delete(prices).where(inArray(prices.itemId, gone));

  const [today, latestDay] = [istanbulDay(at), latestValidDay(at)];
  // Only these days: if it is this clock that is wrong, every later close is a real one.
  const futureDays = stored.map(({ day }) => day).filter((day) => day > latestDay);
  if (futureDays.length > 0) await tx.delete(priceHistory).where(inArray(priceHistory.date, futureDays));

  const valid = new Map(stored.filter(({ day }) => day <= latestDay).map((old) => [priceKey(old), old]));
  const changed: StoredPrice[] = [];
  const withoutDay: NewPrice[] = [];
  for (const price of planned.flatMap(pricesOf)) {
    const old = valid.get(priceKey(price));
    if (!old) withoutDay.push(price);
    else if (!isUnchanged(old, price)) changed.push(withDayContinued(old, price, today));
  }
  changed.push(...(await withDayFromHistory(tx, withoutDay, today)));
  if (changed.length === 0) return changed;

  await writePrices(tx, changed);
  await writeCloses(tx, changed, base);
  return changed;
}
