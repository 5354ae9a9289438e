import { standsPaid } from '@gold-shop/core/orders/payment';
import type { Order, OrderRequest } from '@gold-shop/core/orders/schemas';
import { checkoutApi } from '../../api/checkout';
import type { Failure } from '../../api/failure';
import { shopApi } from '../../api/shopApi';
import { purchased } from '../../store/cart';
import { attemptEnded, attemptNoted, bankPageOpened, type Attempt } from '../../store/checkout';
import type { AppThunk, RootState } from '../../store/createAppStore';
import { useRestored } from '../../store/hooks';

const { findOrderOfQuote, placeOrder } = checkoutApi.endpoints;
const UNTRACKED = { track: false };

/** Another user's attempts wait on the device until that user signs in again. */
export const selectOwnAttempts = ({ checkout, session }: RootState): Attempt[] =>
  checkout.attempts.filter(({ userId }) => userId === session.user?.userId);

export const selectAttemptFor = (state: RootState, orderId: string): Attempt | undefined =>
  selectOwnAttempts(state).find((attempt) => attempt.orderId === orderId);

/** Nothing here may run before the saved cart and attempts are read. */
export function useCheckoutRestored(): boolean {
  return [useRestored('cart'), useRestored('checkout')].every(Boolean);
}

/** The order as it stands now, or null if the attempt never became one. Throws a Failure. */
export const readAttempt =
  ({ quoteId }: Attempt): AppThunk<Promise<Order | null>> =>
  (dispatch) =>
    dispatch(findOrderOfQuote.initiate(quoteId, UNTRACKED)).unwrap();

/** Brings the cart into line with an order placed from this device. Any other order changes nothing. */
export const followOrder =
  (order: Order): AppThunk<Promise<void>> =>
  async (dispatch, getState, { saveNow }) => {
    const attempt = selectOwnAttempts(getState()).find(({ quoteId }) => quoteId === order.quoteId);
    if (!attempt) return;
    if (order.status === 'pending_payment')
      return void dispatch(attemptNoted({ ...attempt, orderId: order.id }));
    if (standsPaid(order)) {
      dispatch(purchased(order));
      // The cart is written first: a kill in between repeats `purchased`, which is harmless.
      await saveNow();
    }
    dispatch(attemptEnded(order.quoteId));
    dispatch(shopApi.util.invalidateTags(['Orders', 'Products']));
  };

/** Orders a quote, unless an earlier payment from this device went through unseen. Throws a Failure. */
export const orderQuote =
  (userId: string, request: OrderRequest): AppThunk<Promise<Order>> =>
  async (dispatch, getState, { saveNow }) => {
    // The server refuses for an order that was pending at the quote; one paid before it looks like any past order.
    for (const attempt of selectOwnAttempts(getState()).filter(({ bankOpened }) => bankOpened)) {
      const earlier = await dispatch(readAttempt(attempt));
      if (earlier && standsPaid(earlier)) {
        throw { code: 'earlier_order_paid', existingId: earlier.id } satisfies Failure;
      }
    }
    const { quoteId } = request;
    dispatch(attemptNoted({ userId, quoteId, orderId: null }));
    await saveNow();
    const order = await dispatch(placeOrder.initiate(request, UNTRACKED)).unwrap();
    dispatch(attemptNoted({ userId, quoteId, orderId: order.id }));
    return order;
  };

/** Gives out an order's payment URL once, and only after the device has recorded that it did. */
export const takePaymentUrl =
  (orderId: string): AppThunk<Promise<string | null>> =>
  async (dispatch, getState, { saveNow }) => {
    const attempt = selectAttemptFor(getState(), orderId);
    const order = attempt && (await dispatch(readAttempt(attempt)).catch(() => null));
    if (!order?.paymentUrl || selectAttemptFor(getState(), orderId)?.bankOpened !== false) return null;
    dispatch(bankPageOpened(orderId));
    await saveNow();
    return order.paymentUrl;
  };
