import type { Pieces } from '@gold-shop/core/orders/cartRules';
import { ordersApi } from '../../api/orders';
import { useUser } from '../../store/hooks';
import { useStockRefresh } from './useStockRefresh';

/** What the customer's unpaid order holds. Leaving the bank's page must not make their own piece look sold. */
export function useOwnHold(): { lines: readonly Pieces[]; loading: boolean } {
  const orders = ordersApi.useOrdersInfiniteQuery(undefined, { skip: useUser() === null });
  useStockRefresh(orders);
  const pending = orders.currentData?.pages[0]?.items.find((order) => order.status === 'pending_payment');
  return { lines: pending?.lines ?? [], loading: orders.isLoading };
}
