import type { Pricing, References } from '@gold-shop/core/prices/publishSchemas';
import { desc, eq } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { users } from '../db/schema/accounts';
import { boardRows, pricingInputs, publishes } from '../db/schema/prices';
import type { Settings } from '../settings';

export type StoredPricing = Omit<Pricing, 'lastPublish'> & { lastTick: References | null };

/** The board's rows in order, and their default margins. */
async function readBoardRows(db: Queryable): Promise<Pick<Pricing, 'rows' | 'margins'>> {
  const stored = await db.select().from(boardRows).orderBy(boardRows.position, boardRows.id);
  const margins: Pricing['margins'] = {};
  const rows = stored.map(({ defaultMargin, ...row }) => {
    margins[row.id] = defaultMargin;
    return row;
  });
  return { rows, margins };
}

export async function readPricing(db: Queryable, { maxMovePct }: Settings): Promise<StoredPricing> {
  const [stored] = await db.select().from(pricingInputs);
  const { rows, margins } = await readBoardRows(db);
  return {
    rows,
    references: stored?.references ?? {},
    margins: { ...margins, ...stored?.margins },
    overrides: stored?.overrides ?? {},
    feedRefusal: stored?.feedRefusal ?? null,
    lastTick: stored?.lastTick ?? null,
    tickRefused: stored?.tickRefused ?? false,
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
