import { PAYMENT_URL_LIFETIME_MS } from '@gold-shop/core/orders/orderStatus';
import type { Order, StaffOrder } from '@gold-shop/core/orders/schemas';
import type { Context } from '../context';
import { usesCurrentGateway } from './gatewayId';
import type { OrderAtBank, OrderRecord } from './records';

export const PAYMENT_PAGE_PATH = '/pay/start';

type Shop = Pick<Context, 'now' | 'settings'>;

export function isPayable(order: OrderAtBank, { now, settings }: Shop): boolean {
  const isFresh = now().getTime() - order.createdAt.getTime() < PAYMENT_URL_LIFETIME_MS;
  return order.status === 'pending_payment' && isFresh && usesCurrentGateway(order, settings);
}

/** The route's response schema drops the columns that are not part of the API. */
export function toOrder(order: OrderRecord, shop: Shop): Order {
  return {
    ...order,
    refund: order.refund === 'by_hand' ? 'done' : order.refund,
    paymentUrl: isPayable(order, shop) ? `${shop.settings.publicUrl}${PAYMENT_PAGE_PATH}/${order.id}` : null,
    hasTerms: order.termsHash !== null,
    awaitingBank:
      order.status === 'pending_payment' &&
      (order.bankSilentSince !== null || !usesCurrentGateway(order, shop.settings)),
    createdAt: order.createdAt.toISOString(),
    updatedAt: order.updatedAt.toISOString(),
  };
}

export function toStaffOrder(order: OrderRecord, shop: Shop, customerBlocked: boolean): StaffOrder {
  const reviewReasons: StaffOrder['reviewReasons'] = [];
  if (order.needsReview) reviewReasons.push('security');
  if (order.needsPriceReview) reviewReasons.push('late_charge');
  return {
    ...order,
    ...toOrder(order, shop),
    paymentUrl: null,
    needsReview: reviewReasons.length > 0,
    reviewReasons,
    atFormerBank: !usesCurrentGateway(order, shop.settings),
    customerBlocked,
  };
}
