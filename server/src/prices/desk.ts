import type { PriceDesk } from '@gold-shop/core/api/publishing';
import { DEFAULT_MARGINS } from '@gold-shop/core/pricing';
import { desc, eq } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { users } from '../db/schema/accounts';
import { priceDesk, publishes } from '../db/schema/prices';
import type { Settings } from '../settings';

export type StoredDesk = Omit<PriceDesk, 'lastPublish'>;

export async function readDesk(db: Queryable, { maxMovePct }: Settings): Promise<StoredDesk> {
  const [row] = await db.select().from(priceDesk);
  return {
    references: row?.references ?? {},
    margins: { ...DEFAULT_MARGINS, ...row?.margins },
    overrides: row?.overrides ?? {},
    feedRefusal: row?.feedRefusal ?? null,
    maxMovePct,
  };
}

export async function saveDesk(
  db: Queryable,
  change: Partial<Omit<StoredDesk, 'maxMovePct'>>,
): Promise<void> {
  await db
    .insert(priceDesk)
    .values({ id: 1, ...change })
    .onConflictDoUpdate({ target: priceDesk.id, set: change });
}

export async function readLastPublish(db: Queryable): Promise<PriceDesk['lastPublish']> {
  const [last] = await db
    .select({ at: publishes.at, byFeed: publishes.byFeed, email: users.email })
    .from(publishes)
    .leftJoin(users, eq(users.id, publishes.userId))
    .orderBy(desc(publishes.id))
    .limit(1);
  return last ? { at: last.at.toISOString(), author: last.byFeed ? 'feed' : last.email } : null;
}
