import type { OrderEvent } from '@gold-shop/core/orders/schemas';
import type { IconName } from '../ui/Icon';
import type { Mood } from '../ui/Marks';

export const EVENT_MARKS: Record<OrderEvent['status'] | 'returned', { mood: Mood; icon: IconName }> = {
  pending_payment: { mood: 'caution', icon: 'time-outline' },
  paid: { mood: 'up', icon: 'card-outline' },
  payment_failed: { mood: 'down', icon: 'alert-circle-outline' },
  preparing: { mood: 'link', icon: 'gift-outline' },
  shipped: { mood: 'link', icon: 'cube-outline' },
  delivered: { mood: 'up', icon: 'checkmark-done-outline' },
  cancelled: { mood: 'down', icon: 'close-circle-outline' },
  returned: { mood: 'link', icon: 'return-down-back-outline' },
  refund_due: { mood: 'caution', icon: 'hourglass-outline' },
  refunded: { mood: 'up', icon: 'arrow-undo-outline' },
};

export const REFUND_MARKS = { due: EVENT_MARKS.refund_due, done: EVENT_MARKS.refunded };
