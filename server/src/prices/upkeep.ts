import { addDays, DAY_MS, istanbulDay, startOfIstanbulDay } from '@gold-shop/core/common/istanbul';
import { delayedTime, MAX_CLOCK_LEAD_MS } from '@gold-shop/core/prices/freshness';
import { PRICE_EDIT_DAYS } from '@gold-shop/core/prices/priceEdits';
import { afterClockCorrection } from '@gold-shop/core/prices/publishPlan';
import { and, gt, inArray, lt, max, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { takeLock } from '../db/locks';
import { priceEdits, prices, priceSteps, publishes } from '../db/schema/prices';
import { readPricing, savePricing } from './pricingQueries';

const FEED_RECORDS_KEPT_MS = 7 * DAY_MS;
const INTERVAL_MS = 10 * 60_000;
const BATCH_SIZE = 2000;

/** A feed writes thousands of records a day, so those expire. Staff's records and the latest one never do. */
async function pruneFeedRecords({ db, now }: Context): Promise<void> {
  const expired = db
    .select({ id: publishes.id })
    .from(publishes)
    .where(
      and(
        sql`${publishes.byFeed}`,
        lt(publishes.at, new Date(now().getTime() - FEED_RECORDS_KEPT_MS)),
        lt(publishes.id, db.select({ id: max(publishes.id) }).from(publishes)),
      ),
    )
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  await db.delete(publishes).where(inArray(publishes.id, expired));
}

/** Withdrawing an edit needs every step of its day, so both expire together, by whole days. */
async function pruneSteps({ db, now }: Context): Promise<void> {
  const keptFrom = startOfIstanbulDay(addDays(istanbulDay(now()), -PRICE_EDIT_DAYS));
  await db.delete(priceEdits).where(lt(priceEdits.at, keptFrom));
  await db.delete(priceSteps).where(lt(priceSteps.at, keptFrom));
}

/** With no publish after the clock was put back, a price would look fresh once the clock reached its time. */
function ageFuturePrices({ transact, now, settings }: Context): Promise<void> {
  return transact(async (tx) => {
    await takeLock(tx, 'prices');
    const nowMs = now().getTime();
    const aged = await tx
      .update(prices)
      .set({ updatedAt: delayedTime(nowMs) })
      .where(gt(prices.updatedAt, new Date(nowMs + MAX_CLOCK_LEAD_MS)))
      .returning({ itemId: prices.itemId });
    if (aged.length === 0) return;
    const { references, overrides } = afterClockCorrection(await readPricing(tx, settings), nowMs);
    await savePricing(tx, { references, overrides });
    tx.announce('prices');
  });
}

export function schedulePriceUpkeep(ctx: Context): void {
  ctx.jobs.every('prune feed records', INTERVAL_MS, () => pruneFeedRecords(ctx));
  ctx.jobs.every('prune price steps', INTERVAL_MS, () => pruneSteps(ctx));
  ctx.jobs.every('age prices dated in the future', INTERVAL_MS, () => ageFuturePrices(ctx));
}
