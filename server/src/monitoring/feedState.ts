import { isDelayed } from '@gold-shop/core/prices/freshness';
import type { Overview } from '@gold-shop/core/shop/overview';
import { desc, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { prices, pricingInputs, publishes } from '../db/schema/prices';

/** A shop that publishes by hand this long after the feed's last tick is no longer relying on the feed. */
const BY_HAND_AFTER_MS = 10 * 60_000;

/** From the database, because another server's copy of the board can be a moment behind. */
export async function readFeedState(db: Queryable, now: Date): Promise<Overview['feed']> {
  const [tick] = await db
    .select({ at: publishes.at })
    .from(publishes)
    .where(sql`${publishes.byFeed} and ${publishes.at} <= ${now.toISOString()}`)
    .orderBy(desc(publishes.at))
    .limit(1);
  const [gram] = await db.select({ at: prices.updatedAt }).from(prices).where(eq(prices.itemId, 'gram'));
  const [inputs] = await db.select({ tickRefused: pricingInputs.tickRefused }).from(pricingInputs);

  if (inputs?.tickRefused) return 'refused';
  if (!tick || !gram) return 'unused';
  if (!isDelayed(gram.at, now.getTime())) return isDelayed(tick.at, now.getTime()) ? 'unused' : 'live';
  return gram.at.getTime() - tick.at.getTime() < BY_HAND_AFTER_MS ? 'silent' : 'unused';
}
