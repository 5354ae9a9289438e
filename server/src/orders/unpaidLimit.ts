import { and, count, eq, gt, gte, inArray, isNull, not, type Placeholder, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { orders } from '../db/schema/orders';
import { dayBefore } from './dailyLimit';

/** It stops a customer from holding stock all day, or trying out stolen cards. */
export const MAX_UNPAID_A_DAY = 10;

export const isLeftUnpaid = (since: Date | Placeholder): SQL | undefined =>
  and(isNull(orders.paidAt), gt(orders.createdAt, since), not(orders.unpaidExcused));

/** Those of `userIds` who cannot place another order. */
export async function blockedCustomers({ db, now }: Context, userIds: string[]): Promise<Set<string | null>> {
  const rows = await db
    .select({ userId: orders.userId })
    .from(orders)
    .where(and(inArray(orders.userId, userIds), isLeftUnpaid(dayBefore(now()))))
    .groupBy(orders.userId)
    .having(gte(count(), MAX_UNPAID_A_DAY));
  return new Set(rows.map(({ userId }) => userId));
}

export async function unblockCustomer({ db, now }: Context, userId: string): Promise<void> {
  await db
    .update(orders)
    .set({ unpaidExcused: true })
    .where(and(eq(orders.userId, userId), isLeftUnpaid(dayBefore(now()))));
}
