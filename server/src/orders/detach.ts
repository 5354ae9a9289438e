import { CLOSED_STATUSES } from '@gold-shop/core/orders/orderStatus';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { orders } from '../db/schema/orders';
import { lockCustomer } from './records';

/**
 * Anonymises a deleted account's orders. One still on its way keeps its address until it closes.
 * Call it before deleting the user's row: a payment locks the order first and the user second.
 */
export async function detachOrders(tx: Queryable, userId: string, now?: Date): Promise<void> {
  await lockCustomer(tx, userId);
  const closed = inArray(orders.status, [...CLOSED_STATUSES]);
  await tx
    .update(orders)
    .set({
      userId: null,
      customerEmail: null,
      addressSnapshot: sql`case when ${closed} then null else ${orders.addressSnapshot} end`,
      updatedAt: now,
    })
    .where(eq(orders.userId, userId));
}
