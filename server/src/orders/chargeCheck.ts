import { Refusal } from '../http/refusal';
import type { OrderAtBank } from './records';
import type { Settlement } from './settlement';

/**
 * Asks the bank again before an order ships, since a charge can be reversed in the bank's own panel.
 * Staff can overrule a doubt with `confirmed`, but not a reversal of the whole charge.
 */
export async function assertStillCharged(
  settlement: Settlement,
  paid: OrderAtBank,
  confirmed = false,
): Promise<void> {
  const { order, record } = await settlement.settle(paid);
  if (order.endReason === 'reversed_at_bank') {
    throw new Refusal(
      'charge_reversed',
      'The charge was voided or refunded at the bank, so the order is now cancelled. Do not ship it.',
    );
  }
  if (confirmed || record?.state === 'charged') return;
  const wayOn = 'To ship all the same, repeat the request with confirm: true.';
  throw record?.state === 'reversed'
    ? new Refusal('charge_part_refunded', `The bank shows a part of the charge as refunded. ${wayOn}`)
    : new Refusal('payment_unconfirmed', `The bank did not confirm that the charge still stands. ${wayOn}`);
}
