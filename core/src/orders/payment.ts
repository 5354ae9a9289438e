import type { OrderStatus } from './orderStatus';

/** The shop's page on which a payment ends. A web view that reaches it has delivered the bank's result. */
export const PAYMENT_RESULT_PATH = '/pay/result';

/** Put after a paymentUrl by a browser that leaves the web app for the bank, so that it is sent back there. */
export const FROM_WEB_APP = '/web';

/** Where links into the phone app begin: the `scheme` of mobile/app.json. */
export const PHONE_APP_ROOT = 'goldshop://app/';

const PAID_STATUSES: readonly OrderStatus[] = ['paid', 'preparing', 'shipped', 'delivered'];

/** Paid, and not cancelled since. */
export const standsPaid = ({ status }: { status: OrderStatus }): boolean => PAID_STATUSES.includes(status);

/** How far 3D Secure got. Only `full` moves the liability for fraud away from the shop. */
export type Security = 'full' | 'partial';
