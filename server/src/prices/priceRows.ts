import { CURRENCIES } from '@gold-shop/core/prices/items';
import { figuresIn } from '@gold-shop/core/prices/publishConcerns';
import type { PlannedPrice } from '@gold-shop/core/prices/publishPlan';
import { and, desc, eq, inArray, lt, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { priceHistory, prices } from '../db/schema/prices';
import type { StoredPrice } from './board';

type NewPrice = Omit<StoredPrice, keyof DayFigures>;
type DayFigures = Pick<StoredPrice, 'day' | 'prevClose' | 'dayLow' | 'dayHigh'>;

function pricesOf(price: PlannedPrice): NewPrice[] {
  const { id: itemId, source, updatedAt } = price;
  return CURRENCIES.flatMap((currency) => {
    const quote = figuresIn(price, currency);
    if (!quote) return [];
    return { itemId, currency, buy: quote.buy, sell: quote.sell, source, updatedAt: new Date(updatedAt) };
  });
}

function isUnchanged(row: StoredPrice, quote: NewPrice): boolean {
  return (
    row.buy === quote.buy &&
    row.sell === quote.sell &&
    row.source === quote.source &&
    row.updatedAt.getTime() === quote.updatedAt.getTime()
  );
}

/** An item leaves the board when its override is cleared with no reference to fall back on, and may return. */
async function lastPublishedClose(
  tx: Queryable,
  quote: NewPrice,
  today: string,
): Promise<number | undefined> {
  const [close] = await tx
    .select({ sell: priceHistory.sell })
    .from(priceHistory)
    .where(
      and(
        eq(priceHistory.itemId, quote.itemId),
        eq(priceHistory.currency, quote.currency),
        eq(priceHistory.origin, 'published'),
        lt(priceHistory.date, today),
      ),
    )
    .orderBy(desc(priceHistory.date))
    .limit(1);
  return close?.sell;
}

async function dayFigures(
  tx: Queryable,
  row: StoredPrice | undefined,
  quote: NewPrice,
  today: string,
): Promise<DayFigures> {
  const { sell } = quote;
  // Another server's clock may already have passed midnight; a day never goes back.
  if (row && row.day >= today) {
    const { day, prevClose } = row;
    return { day, prevClose, dayLow: Math.min(row.dayLow, sell), dayHigh: Math.max(row.dayHigh, sell) };
  }
  const prevClose = row?.sell ?? (await lastPublishedClose(tx, quote, today)) ?? sell;
  return { day: today, prevClose, dayLow: sell, dayHigh: sell };
}

/** Writes the quotes that changed or were renewed, each also as its day's close. The rest gain no history. */
export async function savePrices(
  tx: Queryable,
  rows: readonly StoredPrice[],
  planned: readonly PlannedPrice[],
  today: string,
): Promise<void> {
  const withdrawn = rows.map((row) => row.itemId).filter((id) => !planned.some((price) => price.id === id));
  if (withdrawn.length > 0) await tx.delete(prices).where(inArray(prices.itemId, withdrawn));

  const changed: StoredPrice[] = [];
  for (const quote of planned.flatMap(pricesOf)) {
    const row = rows.find(({ itemId, currency }) => itemId === quote.itemId && currency === quote.currency);
    if (!row || !isUnchanged(row, quote))
      changed.push({ ...quote, ...(await dayFigures(tx, row, quote, today)) });
  }
  if (changed.length === 0) return;

  const figures = { buy: sql`excluded.buy`, sell: sql`excluded.sell` };
  await tx
    .insert(prices)
    .values(changed)
    .onConflictDoUpdate({
      target: [prices.itemId, prices.currency],
      set: {
        ...figures,
        day: sql`excluded.day`,
        prevClose: sql`excluded.prev_close`,
        dayLow: sql`excluded.day_low`,
        dayHigh: sql`excluded.day_high`,
        source: sql`excluded.source`,
        updatedAt: sql`excluded.updated_at`,
      },
    });
  await tx
    .insert(priceHistory)
    .values(changed.map((row) => ({ ...row, date: row.day, origin: 'published' as const })))
    .onConflictDoUpdate({
      target: [priceHistory.itemId, priceHistory.currency, priceHistory.date],
      set: { ...figures, origin: 'published' },
    });
}
