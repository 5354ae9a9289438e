import { DAY_MS, startOfIstanbulDay } from '@gold-shop/core/common/istanbul';
import { isInFuture } from '@gold-shop/core/prices/freshness';
import { intradayStepOf } from '@gold-shop/core/prices/historyRanges';
import type { Currency, ItemId } from '@gold-shop/core/prices/items';
import type { BuySell } from '@gold-shop/core/prices/pricing';
import { and, desc, gt, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { priceEdits, priceSteps, type StepFigures } from '../db/schema/prices';
import type { Transaction } from '../runtime/changes';

export type Step = typeof priceSteps.$inferSelect;

export interface QuotedPrice extends BuySell {
  itemId: ItemId;
  currency: Currency;
}

export const priceKey = ({ itemId, currency }: Omit<QuotedPrice, keyof BuySell>): string =>
  `${itemId} ${currency}`;

export function withPrices(figures: Step['figures'], prices: readonly QuotedPrice[]): Step['figures'] {
  const entries = prices.map((price): [string, StepFigures] => {
    const { buy, sell } = price;
    const { open = sell, low = sell, high = sell } = figures[priceKey(price)] ?? {};
    return [priceKey(price), { buy, sell, open, low: Math.min(low, sell), high: Math.max(high, sell) }];
  });
  return { ...figures, ...Object.fromEntries(entries) };
}

export function stepsOn(day: string): SQL | undefined {
  const start = startOfIstanbulDay(day);
  return and(gte(priceSteps.at, start), lt(priceSteps.at, new Date(start.getTime() + DAY_MS)));
}

export function readSteps(db: Queryable, where: SQL | undefined): Promise<Step[]> {
  return db.select().from(priceSteps).where(where).orderBy(priceSteps.at);
}

/** The latest step, once those that a fast clock left in the future are deleted. */
export async function latestStep(tx: Transaction, now: Date): Promise<Step | undefined> {
  const [step] = await tx.select().from(priceSteps).orderBy(desc(priceSteps.at)).limit(1);
  if (!step || !isInFuture(step.at, now.getTime())) return step;

  await tx.delete(priceSteps).where(gt(priceSteps.at, now));
  await tx.update(priceEdits).set({ at: now }).where(gt(priceEdits.at, now));
  await tx.update(priceEdits).set({ replacedAt: now }).where(gt(priceEdits.replacedAt, now));
  tx.announce('history');
  return latestStep(tx, now);
}

/** Later than the latest step, also within one millisecond or on a server whose clock is slightly behind. */
export function nextStepTime(latest: Step | undefined, now: Date): Date {
  return new Date(Math.max(now.getTime(), (latest?.at.getTime() ?? 0) + 1));
}

/** Adds the prices to the `open` step if that began in the same five minutes, and otherwise starts one at `at`. */
export async function saveStep(
  tx: Queryable,
  open: Step | undefined,
  { at, base }: Omit<Step, 'figures'>,
  prices: readonly QuotedPrice[],
): Promise<void> {
  if (prices.length === 0) return;
  const continues = open && intradayStepOf(open.at.getTime()) === intradayStepOf(at.getTime());
  const step = continues ? open : { at, figures: {} };
  await tx
    .insert(priceSteps)
    .values({ at: step.at, base, figures: withPrices(step.figures, prices) })
    .onConflictDoUpdate({ target: priceSteps.at, set: { base, figures: sql`excluded.figures` } });
}
