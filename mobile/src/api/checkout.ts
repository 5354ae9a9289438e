import type { Order, OrderPage, OrderRequest, Quote, QuoteRequest } from '@gold-shop/core/orders/schemas';
import { shopApi } from './shopApi';

export const checkoutApi = shopApi.injectEndpoints({
  endpoints: (build) => ({
    lockTotal: build.mutation<Quote, QuoteRequest>({
      query: (data) => ({ method: 'POST', url: '/quotes', data, idempotencyKey: null }),
    }),
    placeOrder: build.mutation<Order, OrderRequest>({
      // A quote becomes one order in any case, and a stored reply could hold a link that has expired.
      query: (data) => ({ method: 'POST', url: '/orders', data, idempotencyKey: null }),
    }),
    // A mutation, so that the answer is never one from the cache.
    findOrderOfQuote: build.mutation<Order | null, string>({
      query: (quoteId) => ({ url: '/orders', params: { quoteId } }),
      transformResponse: ({ items }: OrderPage) => items[0] ?? null,
    }),
    /** The order, after the shop has asked the bank about it. */
    checkedOrder: build.query<Order, string>({
      query: (id) => ({ method: 'POST', url: `/orders/${id}/check`, data: {} }),
      providesTags: ['Orders'],
      keepUnusedDataFor: 0,
    }),
    abandonOrder: build.mutation<Order, string>({
      query: (id) => ({ method: 'POST', url: `/orders/${id}/abandon`, data: {} }),
      invalidatesTags: ['Orders'],
    }),
  }),
});
