import type { Order, OrderPage, OrderTerms } from '@gold-shop/core/api/orders';
import { shopApi } from './shopApi';

export const ordersApi = shopApi.injectEndpoints({
  endpoints: (build) => ({
    orders: build.infiniteQuery<OrderPage, void, number | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.next },
      query: ({ pageParam }) => ({ url: '/orders', params: { before: pageParam } }),
      providesTags: ['Orders'],
    }),
    order: build.query<Order, string>({ query: (id) => `/orders/${id}`, providesTags: ['Orders'] }),
    orderTerms: build.query<OrderTerms, string>({
      query: (id) => `/orders/${id}/terms`,
      providesTags: ['Orders'],
    }),
  }),
});
