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

function eventsBetween(before: OrderRow, after: OrderRow): OrderEvent['status'][] {
  const newEvents: OrderEvent['status'][] = after.status === before.status ? [] : [after.status];
  if (after.refund !== before.refund) newEvents.push(after.refund === 'due' ? 'refund_due' : 'refunded');
  return newEvents;
}

export function createOrderUpdates(services: Services): OrderUpdates {
  const { transact, now } = services;
  const emails = createOrderEmails(services);
  const listeners: (() => void)[] = [];

  return {
    onRefundDue: (listener) => void listeners.push(listener),

    async change(id, decide) {
      const { order, newEvents } = await transact(async (tx) => {
        const before = found(await lockOrder(tx, id), 'order');
        const change = decide(before);
        const same = Object.entries(change).every(
          ([key, value]) => before[key as keyof OrderChange] === value,
        );
        if (same) return { order: before, newEvents: [] };

        const at = now();
        const newEvents = eventsBetween(before, { ...before, ...change });
        const events = [...before.events, ...newEvents.map((status) => ({ status, at: at.toISOString() }))];
        const next = { ...before, ...change, events };
        const eraseAddress = before.userId === null && CLOSED_STATUSES.includes(next.status);
        const update = {
          ...change,
          events,
          updatedAt: at,
          ...(newEvents.includes('paid') && { paidAt: at }),
          ...(newEvents.includes('refunded') && { refundedAt: at }),
          ...(newEvents.length > 0 && {
            nextCheckAt: newEvents.includes('refund_due') ? at : nextCheck(next, at),
          }),
          ...(eraseAddress && { addressSnapshot: null }),
        };
        const after = { ...before, ...update };

        await tx.update(orders).set(update).where(eq(orders.id, id));
        await emails.queue(tx, before, after);
        // Last, because everyone who buys the same product waits for its lock.
        await moveStock(tx, before.lines, before.status, after.status);
        return { order: after, newEvents };
      });
      if (newEvents.some((status) => status === 'refund_due')) listeners.forEach((listener) => listener());
      return order;
    },
  };
}
