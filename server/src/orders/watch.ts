import { and, eq, inArray, isNull, lte, or } from 'drizzle-orm';
import { orders } from '../db/schema/orders';
import type { Services } from '../services';
import { AT_BANK, lockOrder, type OrderAtBank } from './records';
import { nextCheck, paymentDeadline } from './schedule';
import type { Settlement } from './settlement';
import type { OrderUpdates } from './updates';

const INTERVAL_MS = 2000;
const BATCH = 8;
// Longer than a query, a void and a refund can take together. A killed server's orders are free after it.
const LEASE_MS = 60_000;

/** The timer: finds lost payments, cancels at 30 minutes, catches late charges and retries refunds. */
export function watchOrders(
  { db, transact, now, jobs, log }: Services,
  updates: OrderUpdates,
  settlement: Settlement,
): void {
  const claim = (): Promise<OrderAtBank[]> => {
    const at = now();
    const due = db
      .select({ id: orders.id })
      .from(orders)
      .where(and(lte(orders.nextCheckAt, at), or(isNull(orders.leasedUntil), lte(orders.leasedUntil, at))))
      .orderBy(orders.nextCheckAt)
      .limit(BATCH)
      .for('no key update', { skipLocked: true });
    return db
      .update(orders)
      .set({ leasedUntil: new Date(at.getTime() + LEASE_MS) })
      .where(inArray(orders.id, due))
      .returning(AT_BANK);
  };

  const check = async (claimed: OrderAtBank): Promise<void> => {
    const askedAt = now();
    const overdue = askedAt.getTime() >= paymentDeadline(claimed);
    const settled = await settlement.settle(claimed, { endAs: overdue ? 'timed_out' : undefined });
    await settlement.refundIfDue(settled);
    await transact(async (tx) => {
      const order = await lockOrder(tx, claimed.id);
      const nextCheckAt = order && nextCheck(order, askedAt, settled.record !== undefined);
      await tx.update(orders).set({ leasedUntil: null, nextCheckAt }).where(eq(orders.id, claimed.id));
    });
  };

  const job = jobs.every('orders', INTERVAL_MS, async (stopping) => {
    while (!stopping.aborted) {
      const batch = await claim();
      await Promise.all(
        batch.map((order) => check(order).catch((err: unknown) => log.error({ err }, 'order not checked'))),
      );
      if (batch.length < BATCH) return;
    }
  });
  updates.onRefundDue(() => void job.wake());
}
