import type { Order, OrderPage, OrderTerms } from '@gold-shop/core/orders/schemas';
import { itemsOf, shopApi } from './shopApi';

export const ORDER_PAGING = {
  initialPageParam: null,
  getNextPageParam: (page: OrderPage): number | null => page.next,
};

/** Query options: staff and the bank move an order on while its customer is looking. */
export const FOLLOW_ORDERS = { pollingInterval: 15_000, skipPollingIfUnfocused: true };

export const ordersApi = shopApi.injectEndpoints({
  endpoints: (build) => ({
    orders: build.infiniteQuery<OrderPage, void, number | null>({
      infiniteQueryOptions: ORDER_PAGING,
      query: ({ pageParam }) => ({ url: '/orders', params: { before: pageParam } }),
      providesTags: ['Orders'],
    }),
    openOrders: build.query<Order[], void>({
      query: () => '/orders?open=true',
      transformResponse: itemsOf<Order>,
      providesTags: ['Orders'],
    }),
    terms: build.query<OrderTerms, string>({ query: (termsId) => `/terms/${termsId}` }),
    order: build.query<Order, string>({ query: (id) => `/orders/${id}`, providesTags: ['Orders'] }),
    orderTerms: build.query<OrderTerms, string>({
      query: (id) => `/orders/${id}/terms`,
      providesTags: ['Orders'],
    }),
  }),
});
