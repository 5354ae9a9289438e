import { istanbulDay } from '@gold-shop/core/common/istanbul';
import type {
  DayCounts,
  HistorySeries,
  ImportedSeries,
  SeriesPoint,
} from '@gold-shop/core/files/historyImport';
import type { ItemId } from '@gold-shop/core/prices/items';
import type { Series } from '@gold-shop/core/prices/pricing';
import { and, count, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queryable } from '../db/database';
import { takeLock } from '../db/locks';
import { priceHistory, referenceHistory } from '../db/schema/prices';
import { inBatches } from '../spreadsheet/batches';
import { deleteDerivedCloses, deriveCloses } from './derivedCloses';

const POINTS_PER_STATEMENT = 1000;
// Without it, two series imported at once would each miss the other's days.
const LOCK = 'history import';
const CHART_OF: Record<HistorySeries, ItemId> = {
  xauUsd: 'ons',
  xagUsd: 'gumus',
  usdTry: 'usd',
  eurTry: 'eur',
};

const asTable = (points: SeriesPoint[]): SQL => sql`
  jsonb_to_recordset(${JSON.stringify(points, ['date', 'value'])}::text::jsonb) as file (date date, value numeric)`;

function saveReferences(tx: Queryable, series: Series, points: SeriesPoint[]): Promise<unknown> {
  return tx.execute(sql`
    insert into reference_history (date, series, value)
    select date, ${series}, value
    from ${asTable(points)}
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
    await takeLock(tx, LOCK);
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

/** What importing these points would change. */
export async function countDays(
  db: Queryable,
  series: HistorySeries,
  points: readonly SeriesPoint[],
): Promise<DayCounts> {
  const counts = { imported: 0, unchanged: 0, published: 0 };
  const isPublished = and(
    eq(priceHistory.itemId, CHART_OF[series]),
    eq(priceHistory.currency, 'TRY'),
    eq(priceHistory.date, sql`file.date`),
    eq(priceHistory.origin, 'published'),
  );
  const outcome = sql<keyof DayCounts>`case
    when ${priceHistory.date} is not null then 'published'
    when ${referenceHistory.value} = file.value then 'unchanged'
    else 'imported' end`;
  await inBatches(points, POINTS_PER_STATEMENT, async (batch) => {
    const groups = await db
      .select({ outcome, days: count() })
      .from(asTable(batch))
      .leftJoin(priceHistory, isPublished)
      .leftJoin(
        referenceHistory,
        and(eq(referenceHistory.date, sql`file.date`), eq(referenceHistory.series, series)),
      )
      .groupBy(outcome);
    for (const group of groups) counts[group.outcome] += group.days;
  });
  return counts;
}

export function listImportedSeries(db: Queryable): Promise<ImportedSeries[]> {
  const { series, date } = referenceHistory;
  return db
    .select({
      series: sql<HistorySeries>`${series}`,
      days: count(),
      first: sql<string>`min(${date})::text`,
      last: sql<string>`max(${date})::text`,
    })
    .from(referenceHistory)
    .groupBy(series);
}

/** Removes a series' imported days and the chart points made from them, and returns how many days there were. */
export function removeSeries(ctx: Context, series: HistorySeries): Promise<number> {
  return ctx.transact(async (tx) => {
    await takeLock(tx, LOCK);
    const stored = (await listImportedSeries(tx)).find((imported) => imported.series === series);
    await deleteDerivedCloses(tx, ctx, series);
    await tx.delete(referenceHistory).where(eq(referenceHistory.series, series));
    tx.announce('history');
    return stored?.days ?? 0;
  });
}
