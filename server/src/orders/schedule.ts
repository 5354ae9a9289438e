import { DAY_MS } from '@gold-shop/core/common/istanbul';
import { PENDING_LIFETIME_MS } from '@gold-shop/core/orders/orderStatus';
import type { OrderRow } from './records';

const LATE_CHARGE_WATCH_MS = 7 * DAY_MS;
const HOUR_MS = 3_600_000;

type Watched = Pick<OrderRow, 'status' | 'refund' | 'events' | 'createdAt'>;

export const paymentDeadline = (order: Pick<OrderRow, 'createdAt'>): number =>
  order.createdAt.getTime() + PENDING_LIFETIME_MS;

/** When to ask the bank again: the wait grows with the time since the last change. Null ends the checks. */
export function nextCheck(order: Watched, now: Date, bankAnswered = true): Date | null {
  const quietMs = now.getTime() - Date.parse(order.events.at(-1)?.at ?? now.toISOString());
  const wait = (leastMs: number, mostMs: number): number =>
    now.getTime() + Math.min(Math.max(quietMs / 4, leastMs), mostMs);

  if (order.refund === 'due') return new Date(wait(10_000, HOUR_MS));
  if (order.status === 'pending_payment') {
    const next = wait(15_000, 60_000);
    const deadline = paymentDeadline(order);
    return new Date(deadline > now.getTime() ? Math.min(next, deadline) : next);
  }
  const ended = order.status === 'payment_failed' || order.status === 'cancelled';
  if (!ended || (bankAnswered && quietMs > LATE_CHARGE_WATCH_MS)) return null;
  return new Date(wait(30_000, 6 * HOUR_MS));
}
