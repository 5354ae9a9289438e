import { DEFAULT_MARGINS } from '@gold-shop/core/prices/pricing';
import type { Pricing } from '@gold-shop/core/prices/publishSchemas';
import { desc, eq } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { users } from '../db/schema/accounts';
import { pricingInputs, publishes } from '../db/schema/prices';
import type { Settings } from '../settings';

export type StoredPricing = Omit<Pricing, 'lastPublish'>;

export async function readPricing(db: Queryable, { maxMovePct }: Settings): Promise<StoredPricing> {
  const [row] = await db.select().from(pricingInputs);
  return {
    references: row?.references ?? {},
    margins: { ...DEFAULT_MARGINS, ...row?.margins },
    overrides: row?.overrides ?? {},
    feedRefusal: row?.feedRefusal ?? null,
    maxMovePct,
  };
}

export async function savePricing(
  db: Queryable,
  change: Partial<Omit<StoredPricing, 'maxMovePct'>>,
): Promise<void> {
  await db
    .insert(pricingInputs)
    .values({ id: 1, ...change })
    .onConflictDoUpdate({ target: pricingInputs.id, set: change });
}

export async function readLastPublish(db: Queryable): Promise<Pricing['lastPublish']> {
  const [last] = await db
    .select({ at: publishes.at, byFeed: publishes.byFeed, email: users.email })
    .from(publishes)
    .leftJoin(users, eq(users.id, publishes.userId))
    .orderBy(desc(publishes.id))
    .limit(1);
  return last ? { at: last.at.toISOString(), author: last.byFeed ? 'feed' : last.email } : null;
}
