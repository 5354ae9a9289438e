import { STAFF_STEPS } from '@gold-shop/core/orders/orderStatus';
import type { OrderStep } from '@gold-shop/core/orders/schemas';
import { Refusal } from '../http/refusal';
import type { OrderRow } from './records';
import type { OrderChange } from './verdict';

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
    if (!moves) return {};
    return {
      status,
      endReason: 'cancelled_by_shop',
      needsReview: false,
      ...(order.paidAt && { refund: 'due' }),
    };
  }
  const needsReview = order.needsReview && !reviewed;
  if (status !== 'shipped') return { status, needsReview };
  if (needsReview) {
    throw new Refusal(
      'review_needed',
      'The bank did not confirm full 3D Secure. Check the payment with the bank first.',
    );
  }
  return { status, needsReview, carrier, trackingNo };
}
