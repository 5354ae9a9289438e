import type { OrderStep, StaffOrder, StaffOrderPage, StaffOrderQuery } from '@gold-shop/core/orders/schemas';
import { FOLLOW_ORDERS, ORDER_PAGING } from './orders';
import { shopApi } from './shopApi';

export type OrderFilter = Pick<StaffOrderQuery, 'status' | 'refund'>;

/** Query options: new orders and the bank's word on a refund arrive by themselves. */
export const FOLLOW_STAFF_ORDERS = { ...FOLLOW_ORDERS, pollingInterval: 5000 };

export const staffOrdersApi = shopApi.injectEndpoints({
  endpoints: (build) => ({
    staffOrders: build.infiniteQuery<StaffOrderPage, OrderFilter, number | null>({
      infiniteQueryOptions: ORDER_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: '/staff/orders',
        params: { ...queryArg, before: pageParam },
      }),
      providesTags: ['StaffOrders'],
    }),
    staffOrder: build.query<StaffOrder, string>({
      query: (id) => `/staff/orders/${id}`,
      providesTags: ['StaffOrders'],
    }),
    stepOrder: build.mutation<StaffOrder, { order: StaffOrder; step: OrderStep }>({
      query: ({ order, step }) => ({
        method: 'PATCH',
        url: `/staff/orders/${order.id}`,
        data: { ...step, from: order.status },
      }),
      async onQueryStarted({ order }, { dispatch, queryFulfilled }) {
        // At once, so that the step just taken is not offered again.
        const reply = await queryFulfilled.catch(() => undefined);
        if (reply) dispatch(staffOrdersApi.util.updateQueryData('staffOrder', order.id, () => reply.data));
      },
      invalidatesTags: ['StaffOrders', 'Orders', 'StaffProducts', 'Products'],
    }),
    recordRefund: build.mutation<StaffOrder, string>({
      query: (id) => ({ method: 'POST', url: `/staff/orders/${id}/refunded`, data: {} }),
      invalidatesTags: ['StaffOrders', 'Orders'],
    }),
  }),
});
