import { currenciesOf, type BoardRow, type Margin } from '@gold-shop/core/prices/items';
import {
  derivePrice,
  seriesUsedBy,
  type BuySell,
  type ReferenceValues,
  type Series,
} from '@gold-shop/core/prices/pricing';
import { figuresIn } from '@gold-shop/core/prices/publishConcerns';
import { and, eq, gte, inArray, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queryable } from '../db/database';
import { priceHistory, referenceHistory } from '../db/schema/prices';
import { readPricing, type StoredPricing } from '../prices/pricingQueries';
import { inBatches } from '../spreadsheet/batches';
import { firstDayOf } from './closes';

type Close = Omit<typeof priceHistory.$inferSelect, 'origin' | 'base'>;

const DAYS_PER_STATEMENT = 10;

/** USD/TRY cancels out of the ounce's dollar price, but for a lira margin, so XAU/USD alone gives a chart. */
function dollarsAlone(
  row: BoardRow,
  { xauUsd }: ReferenceValues,
  margin: Margin | undefined,
): BuySell | undefined {
  return derivePrice(row, { xauUsd, usdTry: 1 }, margin && { ...margin, buyTry: 0, sellTry: 0 })?.usd;
}

function closesOn(
  date: string,
  references: ReferenceValues,
  series: Series,
  { rows, margins }: StoredPricing,
): Close[] {
  return rows
    .filter(({ id }) => seriesUsedBy(id).includes(series))
    .flatMap((row) =>
      currenciesOf(row.id).flatMap((currency) => {
        const price = derivePrice(row, references, margins[row.id]);
        const quote =
          figuresIn(price ?? undefined, currency) ??
          (currency === 'USD' && dollarsAlone(row, references, margins[row.id]));
        return quote && quote.buy > 0
          ? { itemId: row.id, currency, date, buy: quote.buy, sell: quote.sell }
          : [];
      }),
    );
}

function saveCloses(tx: Queryable, closes: Close[]): Promise<unknown> {
  return tx.execute(sql`
    insert into price_history (item_id, currency, date, buy, sell, origin)
    select "itemId", currency, date, buy, sell, 'imported'
    from jsonb_to_recordset(${JSON.stringify(closes)}::text::jsonb)
      as ("itemId" text, currency text, date date, buy numeric, sell numeric)
    on conflict (item_id, currency, date) do update set buy = excluded.buy, sell = excluded.sell
      where price_history.origin = 'imported'
        and (price_history.buy, price_history.sell) <> (excluded.buy, excluded.sell)`);
}

/** Prices these imported days at the current margins. A day that was published is never overwritten. */
export async function deriveCloses(
  tx: Queryable,
  { now, settings }: Context,
  series: Series,
  dates: readonly string[],
): Promise<void> {
  const firstDay = firstDayOf('1Y', now());
  const days = new Map<string, ReferenceValues>();
  for (const date of dates) if (date >= firstDay) days.set(date, {});
  for (const row of await tx.select().from(referenceHistory).where(gte(referenceHistory.date, firstDay))) {
    const references = days.get(row.date);
    if (references) references[row.series] = row.value;
  }
  const pricing = await readPricing(tx, settings);
  await inBatches([...days], DAYS_PER_STATEMENT, (batch) =>
    saveCloses(
      tx,
      batch.flatMap(([date, references]) => closesOn(date, references, series, pricing)),
    ),
  );
}

/** Deletes the closes that were derived from a series' imported days. Call it before deleting those days. */
export async function deleteDerivedCloses(
  tx: Queryable,
  { settings }: Context,
  series: Series,
): Promise<void> {
  const { rows } = await readPricing(tx, settings);
  const itemIds = rows.map(({ id }) => id).filter((id) => seriesUsedBy(id).includes(series));
  const importedDays = tx
    .select({ date: referenceHistory.date })
    .from(referenceHistory)
    .where(eq(referenceHistory.series, series));
  await tx.delete(priceHistory).where(
    and(
      eq(priceHistory.origin, 'imported'),
      inArray(priceHistory.itemId, itemIds),
      inArray(priceHistory.date, importedDays),
      // The ounce's dollar chart does not depend on USD/TRY.
      series === 'usdTry' ? eq(priceHistory.currency, 'TRY') : undefined,
    ),
  );
}
