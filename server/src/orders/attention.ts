import type { OrderCounts } from '@gold-shop/core/orders/schemas';
import { and, eq, lte, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queryable } from '../db/database';
import { orders } from '../db/schema/orders';

const REFUND_STUCK_MS = 60 * 60_000;
const BANK_DOWN_MS = 2 * 60_000;

interface OrderAttention {
  /** How many orders are paid and not yet shipped. */
  waiting: number;
  /** Order numbers. */
  review: number[];
  stuckRefunds: number[];
  bankDown: boolean;
}

export const isToReview = sql`(${orders.needsReview} or ${orders.needsPriceReview})`;
const isRefundDue = eq(orders.refund, 'due');

export async function countOrders(db: Queryable): Promise<OrderCounts> {
  return {
    paid: await db.$count(orders, eq(orders.status, 'paid')),
    preparing: await db.$count(orders, eq(orders.status, 'preparing')),
    review: await db.$count(orders, isToReview),
    refundDue: await db.$count(orders, isRefundDue),
  };
}

/** Some pending order has had no answer from the bank for a while. */
export async function isBankDown({ db, now }: Pick<Context, 'db' | 'now'>): Promise<boolean> {
  return (await db.$count(orders, lte(orders.bankSilentSince, new Date(now().getTime() - BANK_DOWN_MS)))) > 0;
}

/** What staff must be told about orders. It is read from the database, so all servers agree. */
export async function readOrderAttention({ db, now }: Context): Promise<OrderAttention> {
  const stuckBefore = new Date(now().getTime() - REFUND_STUCK_MS).toISOString();
  const numbersOf = async (filter?: SQL): Promise<number[]> => {
    const rows = await db.select({ number: orders.number }).from(orders).where(filter).orderBy(orders.number);
    return rows.map(({ number }) => number);
  };
  // While a refund is due, `refund_due` is the order's last event.
  const dueSince = sql`(${orders.events} -> -1 ->> 'at')::timestamptz`;
  const { paid, preparing } = await countOrders(db);
  return {
    waiting: paid + preparing,
    review: await numbersOf(isToReview),
    stuckRefunds: await numbersOf(and(isRefundDue, lte(dueSince, stuckBefore))),
    bankDown: await isBankDown({ db, now }),
  };
}
