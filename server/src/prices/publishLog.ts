import { DAY_MS } from '@gold-shop/core/common/istanbul';
import { and, inArray, lt, max, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { publishes } from '../db/schema/prices';

const FEED_RECORDS_KEPT_MS = 7 * DAY_MS;
const PRUNE_INTERVAL_MS = 10 * 60_000;
const BATCH_SIZE = 2000;

/** A feed writes thousands of records a day, so those expire. Staff's records and the latest one never do. */
export function pruneFeedRecords({ db, jobs, now }: Context): void {
  jobs.every('prune feed records', PRUNE_INTERVAL_MS, async () => {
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
  });
}
