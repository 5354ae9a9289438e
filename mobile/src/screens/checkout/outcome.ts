import type { Order } from '@gold-shop/core/api/orders';
import { standsPaid } from '@gold-shop/core/payment';
import type { Attempt } from '../../store/checkout';

export type Outcome = 'checking' | 'unopened' | 'paid' | 'failed' | 'cancelled';

export function outcomeOf(order: Order, attempt?: Attempt): Outcome {
  if (order.status === 'pending_payment') return attempt?.bankOpened === false ? 'unopened' : 'checking';
  if (standsPaid(order)) return 'paid';
  return order.status === 'payment_failed' ? 'failed' : 'cancelled';
}
