import { createHmac } from 'node:crypto';
import { DAY_MS } from '@gold-shop/core/common/istanbul';
import { and, isNotNull, lte, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { orders } from '../db/schema/orders';
import type { Settings } from '../settings';

const SWEEP_INTERVAL_MS = 10 * 60_000;

export const dayBefore = (now: Date): Date => new Date(now.getTime() - DAY_MS);

/**
 * Names a customer for the daily limit: the same for `a+1@x` and `a@x`, and after the account is deleted.
 * The hash is keyed with a secret that is not in the database, so a copy of that reveals no address.
 */
export function buyerKeyOf({ gateway }: Settings, email: string): string {
  return createHmac('sha256', `daily limit ${gateway?.storeKey}`)
    .update(email.replace(/\+[^@]*@/, '@'))
    .digest('base64url');
}

/**
 * The sum of the customer's paid and pending orders since `dayAgo`, for a prepared statement that is given
 * `userId`, `buyerKey` and `dayAgo`. Their own pending order is left out, since a new one replaces it.
 */
export const orderedTry: SQL<number> = sql`(
  select coalesce(sum(recent.total), 0) from ${orders} recent
  where (recent.buyer_key = ${sql.placeholder('buyerKey')} or recent.user_id = ${sql.placeholder('userId')})
    and recent.created_at > ${sql.placeholder('dayAgo')}
    and recent.status not in ('payment_failed', 'cancelled')
    and (recent.status <> 'pending_payment' or recent.user_id is distinct from ${sql.placeholder('userId')})
)`.mapWith(Number);

export function sweepBuyerKeys({ db, now, jobs }: Context): void {
  jobs.every('old buyer keys', SWEEP_INTERVAL_MS, async () => {
    await db
      .update(orders)
      .set({ buyerKey: null })
      .where(and(isNotNull(orders.buyerKey), lte(orders.createdAt, dayBefore(now()))));
  });
}
