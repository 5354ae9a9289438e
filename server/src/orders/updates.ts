import { CLOSED_STATUSES } from '@gold-shop/core/orders/orderStatus';
import type { OrderEvent } from '@gold-shop/core/orders/schemas';
import { eq } from 'drizzle-orm';
import { orders } from '../db/schema/orders';
import { found } from '../http/refusal';
import type { Services } from '../services';
import { createOrderEmails } from './emails';
import { lockOrder, type OrderRecord, type OrderRow } from './records';
import { nextCheck } from './schedule';
import { moveStock } from './stock';
import type { OrderChange } from './verdict';

/** The one way an order changes: its stock, timeline, e-mails and next check follow in the same transaction. */
export interface OrderUpdates {
  change(id: string, decide: (order: OrderRecord) => OrderChange): Promise<OrderRecord>;
  onRefundDue(listener: () => void): void;
}

function newsOf(before: OrderRow, after: OrderRow): OrderEvent['status'][] {
  const news: OrderEvent['status'][] = after.status === before.status ? [] : [after.status];
  if (after.refund !== before.refund) news.push(after.refund === 'due' ? 'refund_due' : 'refunded');
  return news;
}

export function createOrderUpdates(services: Services): OrderUpdates {
  const { transact, now } = services;
  const letters = createOrderEmails(services);
  const listeners: (() => void)[] = [];

  return {
    onRefundDue: (listener) => void listeners.push(listener),

    async change(id, decide) {
      const { order, news } = await transact(async (tx) => {
        const before = found(await lockOrder(tx, id), 'order');
        const change = decide(before);
        const same = Object.entries(change).every(
          ([key, value]) => before[key as keyof OrderChange] === value,
        );
        if (same) return { order: before, news: [] };

        const at = now();
        const news = newsOf(before, { ...before, ...change });
        const events = [...before.events, ...news.map((status) => ({ status, at: at.toISOString() }))];
        const next = { ...before, ...change, events };
        const scrub = before.userId === null && CLOSED_STATUSES.includes(next.status);
        const update = {
          ...change,
          events,
          updatedAt: at,
          ...(news.includes('paid') && { paidAt: at }),
          ...(news.length > 0 && { nextCheckAt: news.includes('refund_due') ? at : nextCheck(next, at) }),
          ...(scrub && { addressSnapshot: null }),
        };
        const after = { ...before, ...update };

        await tx.update(orders).set(update).where(eq(orders.id, id));
        await letters.queue(tx, before, after);
        // Last, because everyone who buys the same product waits for its lock.
        await moveStock(tx, before.lines, before.status, after.status);
        return { order: after, news };
      });
      if (news.some((status) => status === 'refund_due')) listeners.forEach((listener) => listener());
      return order;
    },
  };
}
