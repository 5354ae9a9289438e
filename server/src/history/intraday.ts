import { DAY_MS } from '@gold-shop/core/common/istanbul';
import { isInFuture } from '@gold-shop/core/prices/freshness';
import { INTRADAY_STEP_MS, intradayStepOf } from '@gold-shop/core/prices/historyRanges';
import type { Currency, ItemId } from '@gold-shop/core/prices/items';
import { goldBase } from '@gold-shop/core/prices/pricing';
import { planPublish } from '@gold-shop/core/prices/publishPlan';
import type { References } from '@gold-shop/core/prices/publishSchemas';
import type { ChartPoint } from '@gold-shop/core/prices/schemas';
import { gte } from 'drizzle-orm';
import type { Context } from '../context';
import { priceSteps } from '../db/schema/prices';
import { readPricing } from '../prices/pricingQueries';
import { priceKey, readSteps, withPrices, type Step } from '../prices/steps';
import { pricesOf } from '../prices/storedPrices';
import { createSnapshot } from '../runtime/snapshot';
import { inBatches } from '../spreadsheet/batches';

type ReadIntraday = (itemId: ItemId, currency: Currency) => Promise<ChartPoint[]>;

const firstStepOf = (now: Date): Date => new Date(intradayStepOf(now.getTime() - DAY_MS + INTRADAY_STEP_MS));

/** The last 24 hours are held in memory. After a publish only the newest step is read again. */
export function watchIntraday({ db, now, onChange }: Context): ReadIntraday {
  let rewrites = 0;
  const snapshot = createSnapshot<{ steps: Step[]; rewrites: number }>(async (previous) => {
    const [seen, first] = [rewrites, firstStepOf(now())];
    const kept = previous?.rewrites === seen ? previous.steps.filter(({ at }) => at >= first) : [];
    const newest = await readSteps(db, gte(priceSteps.at, kept.pop()?.at ?? first));
    return { steps: [...kept, ...newest], rewrites: seen };
  });
  onChange('prices', snapshot.invalidate);
  onChange('history', () => {
    rewrites++;
    snapshot.invalidate();
  });

  return async (itemId, currency) => {
    const { steps } = await snapshot.get();
    const [key, first, nowMs] = [priceKey({ itemId, currency }), firstStepOf(now()), now().getTime()];
    const points = new Map<string, ChartPoint>();
    for (const { at, figures } of steps) {
      const price = figures[key];
      if (!price || at < first || isInFuture(at, nowMs)) continue;
      const date = intradayStepOf(at.getTime());
      points.set(date, { date, buy: price.buy, sell: price.sell });
    }
    return [...points.values()];
  };
}

const STEPS_PER_STATEMENT = 24;

/** Simulated points for the 1D charts, at the current margins, in the steps that have none. */
export async function seedIntraday(
  { transact, settings }: Context,
  ticks: readonly { at: Date; references: References }[],
): Promise<void> {
  await transact(async (tx) => {
    const pricing = { ...(await readPricing(tx, settings)), references: {}, overrides: {} };
    const stored = await tx.select({ at: priceSteps.at }).from(priceSteps);
    const filled = new Set(stored.map(({ at }) => intradayStepOf(at.getTime())));
    const missing = ticks.filter(({ at }) => !filled.has(intradayStepOf(at.getTime())));
    await inBatches(missing, STEPS_PER_STATEMENT, (batch) => {
      const steps = batch.map(({ at, references }) => {
        const { prices } = planPublish(pricing, [], { references }, at.getTime());
        return { at, base: goldBase(references), figures: withPrices({}, prices.flatMap(pricesOf)) };
      });
      return tx.insert(priceSteps).values(steps).onConflictDoNothing();
    });
    tx.announce('history');
  });
}
