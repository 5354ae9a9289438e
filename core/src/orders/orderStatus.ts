export const ORDER_STATUSES = [
  'pending_payment',
  'paid',
  'payment_failed',
  'preparing',
  'shipped',
  'delivered',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** Nothing is left to deliver. */
export const CLOSED_STATUSES: readonly OrderStatus[] = ['delivered', 'payment_failed', 'cancelled'];

/** The parcel has left the shop, so the order can be returned but not cancelled. */
export const isReturnable = ({ status }: { status: OrderStatus }): boolean =>
  status === 'shipped' || status === 'delivered';

export const isToPack = ({ status }: { status: OrderStatus }): boolean =>
  status === 'paid' || status === 'preparing';

export const QUOTE_LIFETIME_MS = 60_000;
export const PAYMENT_URL_LIFETIME_MS = 120_000;
export const PENDING_LIFETIME_MS = 30 * 60_000;

/** What staff may move an order to. Only the bank's answer makes one paid or failed. */
export const STAFF_STEPS: Record<OrderStatus, readonly OrderStatus[]> = {
  pending_payment: ['cancelled'],
  paid: ['preparing', 'cancelled'],
  preparing: ['shipped', 'cancelled'],
  shipped: ['delivered'],
  delivered: [],
  payment_failed: [],
  cancelled: [],
};
