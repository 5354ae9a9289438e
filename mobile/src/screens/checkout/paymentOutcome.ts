import { standsPaid } from '@gold-shop/core/orders/payment';
import type { Order } from '@gold-shop/core/orders/schemas';
import type { Attempt } from '../../store/checkout';

export type PaymentOutcome = 'checking' | 'awaitingBank' | 'unopened' | 'paid' | 'failed' | 'cancelled';

export function outcomeOf(order: Order, attempt?: Attempt): PaymentOutcome {
  if (order.awaitingBank) return 'awaitingBank';
  if (order.status === 'pending_payment') return attempt?.bankOpened === false ? 'unopened' : 'checking';
  if (standsPaid(order)) return 'paid';
  return order.status === 'payment_failed' ? 'failed' : 'cancelled';
}
