import { istanbulDay } from '@gold-shop/core/common/istanbul';
import type { SeriesPoint } from '@gold-shop/core/files/historyImport';
import type { Series } from '@gold-shop/core/prices/pricing';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queryable } from '../db/database';
import { takeLock } from '../db/locks';
import { inBatches } from '../spreadsheet/batches';
import { deriveCloses } from './derivedCloses';

const POINTS_PER_STATEMENT = 2000;

function saveReferences(tx: Queryable, series: Series, points: SeriesPoint[]): Promise<unknown> {
  return tx.execute(sql`
    insert into reference_history (date, series, value)
    select date, ${series}, value
    from jsonb_to_recordset(${JSON.stringify(points)}::text::jsonb) as (date date, value numeric)
    on conflict (date, series) do update set value = excluded.value
      where reference_history.value <> excluded.value`);
}

/** Stores a series' past days, one point a day, and prices those that a chart can reach. */
export async function importSeries(
  ctx: Context,
  series: Series,
  points: readonly SeriesPoint[],
): Promise<void> {
  const today = istanbulDay(ctx.now());
  const past = points.filter(({ date }) => date < today);
  await ctx.transact(async (tx) => {
    // Otherwise two series imported at once would each miss the other's days.
    await takeLock(tx, 'history import');
    await inBatches(past, POINTS_PER_STATEMENT, (batch) => saveReferences(tx, series, batch));
    await deriveCloses(
      tx,
      ctx,
      series,
      past.map(({ date }) => date),
    );
    tx.announce('history');
  });
}
