import { setImmediate as breathe } from 'node:timers/promises';
import { istanbulDay } from '@gold-shop/core/common/istanbul';
import { currenciesOf } from '@gold-shop/core/prices/items';
import { derivePrice, seriesUsedBy, type ReferenceValues, type Series } from '@gold-shop/core/prices/pricing';
import { figuresIn } from '@gold-shop/core/prices/publishConcerns';
import type { SeriesPoint } from '@gold-shop/core/prices/publishSchemas';
import { gte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queryable } from '../db/database';
import { takeLock } from '../db/locks';
import { referenceHistory, type priceHistory } from '../db/schema/prices';
import { readPricing, type StoredPricing } from '../prices/pricingQueries';
import { firstDayOf } from './closes';

type Close = Omit<typeof priceHistory.$inferSelect, 'origin'>;

// The embedded database holds up the whole server while a statement runs.
const POINTS_PER_STATEMENT = 2000;
const DAYS_PER_STATEMENT = 50;

async function inBatches<Item>(
  items: readonly Item[],
  size: number,
  write: (batch: Item[]) => Promise<unknown>,
): Promise<void> {
  for (let start = 0; start < items.length; start += size) {
    await write(items.slice(start, start + size));
    await breathe();
  }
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
        // USD/TRY cancels out of the ounce's dollar quote, so that chart needs XAU/USD alone.
        const known = currency === 'USD' ? { ...references, usdTry: 1 } : references;
        const quote = figuresIn(derivePrice(row, known, margins[row.id]) ?? undefined, currency);
        return quote && quote.buy > 0
          ? { itemId: row.id, currency, date, buy: quote.buy, sell: quote.sell }
          : [];
      }),
    );
}

function saveReferences(tx: Queryable, series: Series, points: SeriesPoint[]): Promise<unknown> {
  return tx.execute(sql`
    insert into reference_history (date, series, value)
    select date, ${series}, value
    from jsonb_to_recordset(${JSON.stringify(points)}::text::jsonb) as (date date, value numeric)
    on conflict (date, series) do update set value = excluded.value
      where reference_history.value <> excluded.value`);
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

/**
 * Keeps a series' past days, one point a day, and prices those that a chart can reach at the current
 * margins. A day that was really published is never overwritten.
 */
export async function importSeries(
  { transact, now, settings }: Context,
  series: Series,
  points: readonly SeriesPoint[],
): Promise<void> {
  const [firstDay, today] = [firstDayOf('1Y', now()), istanbulDay(now())];
  const past = points.filter(({ date }) => date < today);
  await transact(async (tx) => {
    // Otherwise two series imported at once would each miss the other's days.
    await takeLock(tx, 'history import');
    await inBatches(past, POINTS_PER_STATEMENT, (batch) => saveReferences(tx, series, batch));

    const days = new Map<string, ReferenceValues>();
    for (const { date } of past) if (date >= firstDay) days.set(date, {});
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
    tx.announce('history');
  });
}
