import { caratOf } from '@gold-shop/core/catalogue/productPrice';
import { standsPaid } from '@gold-shop/core/orders/payment';
import type { Order, SoldLine } from '@gold-shop/core/orders/schemas';
import type { Words } from '../../i18n/useWords';

export function weightAndCarat({ t, format }: Words, piece: Pick<SoldLine, 'grams' | 'purityMilli'>): string {
  const weight = t('common.grams', { grams: format.number(piece.grams) });
  return `${weight} · ${t('common.carat', { carat: caratOf(piece.purityMilli) })}`;
}

export function totalLabel({ t }: Words, order: Order): string {
  if (standsPaid(order)) return t('orders.paidTotal');
  // What goes back after a wrong charge is that charge, not the total.
  if (order.refund === 'none' || order.endReason === 'wrong_amount') return t('common.total');
  return t(`orders.refundTotals.${order.refund}`);
}

/** A returned order is stored as cancelled, but nobody would call it that. */
export function shownStatus<Status extends string>(
  status: Status,
  { endReason }: Pick<Order, 'endReason'>,
): Status | 'returned' {
  return status === 'cancelled' && endReason === 'returned' ? 'returned' : status;
}
