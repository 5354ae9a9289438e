import { CLOSED_STATUSES } from '@gold-shop/core/orders/orderStatus';
import type { OrderEvent } from '@gold-shop/core/orders/schemas';
import { eq } from 'drizzle-orm';
import { orders } from '../db/schema/orders';
import { found } from '../http/refusal';
import type { Transaction } from '../runtime/changes';
import type { Services } from '../services';
import { createOrderEmails } from './emails';
import { lockOrder, type OrderRecord, type OrderRow } from './records';
import { nextCheck } from './schedule';
import { moveStock } from './stock';
import type { OrderChange } from './verdict';

/** The one way an order changes: its stock, timeline, e-mails and next check follow in the same transaction. */
export interface OrderUpdates {
  change(id: string, decide: (order: OrderRecord) => OrderChange): Promise<OrderRecord>;
  /** For an order that the caller's own transaction has locked. */
  apply(tx: Transaction, order: OrderRecord, change: OrderChange): Promise<OrderRecord>;
  onRefundDue(listener: () => void): void;
}

function eventsBetween(before: OrderRow, after: OrderRow): OrderEvent['status'][] {
  const newEvents: OrderEvent['status'][] = after.status === before.status ? [] : [after.status];
  if (after.refund !== before.refund) newEvents.push(after.refund === 'due' ? 'refund_due' : 'refunded');
  return newEvents;
}

/** The change, with the columns that follow from it. */
function columnsFor(before: OrderRow, change: OrderChange, at: Date): Partial<OrderRow> {
  const newEvents = eventsBetween(before, { ...before, ...change });
  const events = [...before.events, ...newEvents.map((status) => ({ status, at: at.toISOString() }))];
  const next = { ...before, ...change, events };
  const isClosed = CLOSED_STATUSES.includes(next.status);
  return {
    ...change,
    events,
    updatedAt: at,
    ...(newEvents.includes('paid') && { paidAt: at }),
    ...(newEvents.includes('refunded') && { refundedAt: at }),
    ...(newEvents.includes('cancelled') && { needsReview: false, needsPriceReview: false }),
    ...(newEvents.length > 0 && {
      nextCheckAt: newEvents.includes('refund_due') ? at : nextCheck(next, at),
      bankSilentSince: null,
    }),
    ...(isClosed && before.userId === null && { addressSnapshot: null }),
  };
}

export function createOrderUpdates(services: Services): OrderUpdates {
  const { transact, now } = services;
  const emails = createOrderEmails(services);
  const listeners: (() => void)[] = [];

  const apply: OrderUpdates['apply'] = async (tx, before, change) => {
    const same = Object.entries(change).every(([key, value]) => before[key as keyof OrderChange] === value);
    if (same) return before;
    const columns = columnsFor(before, change, now());
    const after = { ...before, ...columns };
    await tx.update(orders).set(columns).where(eq(orders.id, before.id));
    await emails.queue(tx, before, after);
    // Last, because everyone who buys the same product waits for its lock.
    await moveStock(tx, before.lines, before, after);
    return after;
  };

  return {
    apply,
    onRefundDue: (listener) => void listeners.push(listener),

    async change(id, decide) {
      const [before, after] = await transact(async (tx) => {
        const order = found(await lockOrder(tx, id), 'order');
        return [order, await apply(tx, order, decide(order))] as const;
      });
      if (after.refund === 'due' && before.refund !== 'due') listeners.forEach((listener) => listener());
      return after;
    },
  };
}
