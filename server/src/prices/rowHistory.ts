import { DAY_MS, istanbulDay } from '@gold-shop/core/common/istanbul';
import { GRAMS_PER_OUNCE, rowOf, type BoardRow } from '@gold-shop/core/prices/items';
import { baseBehindSell } from '@gold-shop/core/prices/margins';
import { derivePrice } from '@gold-shop/core/prices/pricing';
import type { PricingInputs } from '@gold-shop/core/prices/publishPlan';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { priceEdits, priceHistory, priceSteps } from '../db/schema/prices';
import type { Transaction } from '../runtime/changes';
import { inBatches } from '../spreadsheet/batches';
import { priceKey, withPrices, type QuotedPrice } from './steps';

const POINTS_PER_STATEMENT = 100;

const IMPORTED_BASE = sql<number | null>`(
  select gold.value * dollar.value / ${GRAMS_PER_OUNCE}::numeric
  from reference_history gold join reference_history dollar using (date)
  where date = price_history.date and gold.series = 'xauUsd' and dollar.series = 'usdTry')`.mapWith(Number);

type PriceAt = (base: number | null) => QuotedPrice[];

async function deriveDays(
  tx: Transaction,
  { rows, margins }: PricingInputs,
  priceAt: PriceAt,
  now: Date,
): Promise<void> {
  const { itemId, date, sell, base, origin } = priceHistory;
  const days = await tx
    .select({ date, sell, base, origin, importedBase: IMPORTED_BASE })
    .from(priceHistory)
    .where(and(eq(itemId, 'gram'), lt(date, istanbulDay(now))));
  await inBatches(days, POINTS_PER_STATEMENT, async (batch) => {
    const closes = batch.flatMap((day) => {
      // The first release stored no base with its closes.
      const known =
        day.base ?? day.importedBase ?? baseBehindSell(rowOf(rows, 'gram'), margins.gram, day.sell);
      const from = day.origin === 'imported' ? day.origin : ('derived' as const);
      return priceAt(known).map((price) => ({ ...price, date: day.date, origin: from }));
    });
    if (closes.length > 0) await tx.insert(priceHistory).values(closes).onConflictDoNothing();
  });
}

async function deriveSteps(tx: Transaction, priceAt: PriceAt, now: Date): Promise<void> {
  const steps = await tx
    .select({ at: priceSteps.at, base: priceSteps.base })
    .from(priceSteps)
    .where(
      and(
        gt(priceSteps.at, new Date(now.getTime() - DAY_MS)),
        sql`figures ? ${priceKey({ itemId: 'gram', currency: 'TRY' })}`,
      ),
    );
  await inBatches(steps, POINTS_PER_STATEMENT, (batch) => {
    const derived = batch.map(({ at, base }) => ({ at, figures: withPrices({}, priceAt(base)) }));
    return tx.execute(sql`
      update price_steps set figures = derived.figures || price_steps.figures
      from jsonb_to_recordset(${JSON.stringify(derived)}::text::jsonb) as derived (at timestamptz, figures jsonb)
      where price_steps.at = derived.at`);
  });
}

/** Gives a new row a point, at its own margin, wherever gram gold's charts have one. */
export async function deriveRowHistory(
  tx: Transaction,
  row: BoardRow,
  pricing: PricingInputs,
  now: Date,
): Promise<void> {
  const priceAt: PriceAt = (base) => {
    const price = derivePrice(row, { hasTry: base }, pricing.margins[row.id]);
    return price && price.buy > 0 ? [{ itemId: row.id, currency: 'TRY', ...price }] : [];
  };
  await deriveDays(tx, pricing, priceAt, now);
  await deriveSteps(tx, priceAt, now);
  // A mistyped reference that is withdrawn later must leave this row's charts too.
  await tx
    .update(priceEdits)
    .set({ itemIds: sql`item_ids || to_jsonb(${row.id}::text)` })
    .where(sql`change->>'kind' = 'reference' and item_ids ?| array['gram', 'has']`);
  tx.announce('history');
}
