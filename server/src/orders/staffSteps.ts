import { isReturnable, STAFF_STEPS } from '@gold-shop/core/orders/orderStatus';
import type { OrderStep } from '@gold-shop/core/orders/schemas';
import { Refusal } from '../http/refusal';
import { awaitsReview, type OrderRow } from './records';
import type { OrderChange } from './verdict';

type Shipment = Pick<OrderStep, 'carrier' | 'trackingNo'>;

export const isSameShipment = (a: Shipment, b: Shipment): boolean =>
  a.carrier === b.carrier && a.trackingNo === b.trackingNo;

/** The order is no longer as staff saw it, and the step is not a repeat of the one that changed it. */
export function isOutdated(order: OrderRow, step: OrderStep): boolean {
  const isRepeat = order.status === step.status && (step.status !== 'shipped' || isSameShipment(order, step));
  const isAsSeen =
    order.status === (step.from ?? order.status) && isSameShipment(order, step.fromShipment ?? order);
  return !isRepeat && !isAsSeen;
}

/** Naming the current status again is harmless: it repeats a step, corrects tracking details or ends a review. */
export function staffChange(
  order: OrderRow,
  { status, carrier, trackingNo, reviewed }: OrderStep,
): OrderChange {
  const moves = status !== order.status;
  if (moves && !STAFF_STEPS[order.status].includes(status)) {
    const allowed = STAFF_STEPS[order.status].join(', ') || 'none';
    throw new Refusal(
      'step_not_allowed',
      `An order that is ${order.status} cannot become ${status}. Next steps: ${allowed}.`,
    );
  }
  if (status === 'cancelled') {
    return moves ? { status, endReason: 'cancelled_by_shop', ...(order.paidAt && { refund: 'due' }) } : {};
  }
  const review = reviewed && { needsReview: false, needsPriceReview: false };
  if (status !== 'shipped') return { status, ...review };
  if (!reviewed && awaitsReview(order)) {
    const reason = order.needsReview
      ? 'The bank did not confirm full 3D Secure.'
      : 'The charge came late, when the same lines may have cost more.';
    throw new Refusal('review_needed', `${reason} Review the order first.`);
  }
  return { status, ...review, carrier, trackingNo };
}

/** A return ends the order as cancelled, so its refund takes a cancellation's path. A repeat changes nothing. */
export function returnChange(order: OrderRow, restocked: boolean): OrderChange {
  if (order.endReason === 'returned') return {};
  if (!isReturnable(order)) {
    throw new Refusal('step_not_allowed', 'Only a shipped or delivered order can be returned.');
  }
  return { status: 'cancelled', endReason: 'returned', refund: 'due', restocked };
}
