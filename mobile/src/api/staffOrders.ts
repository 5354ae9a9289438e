import type {
  OrderCounts,
  OrderStep,
  StaffOrder,
  StaffOrderPage,
  StaffOrderQuery,
} from '@gold-shop/core/orders/schemas';
import { FOLLOW_ORDERS, ORDER_PAGING } from './orders';
import { shopApi } from './shopApi';

export type OrderFilter = Pick<StaffOrderQuery, 'status' | 'refund' | 'review' | 'q'>;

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
    orderCounts: build.query<OrderCounts, void>({
      query: () => '/staff/orders/counts',
      providesTags: ['StaffOrders'],
    }),
    packingSlip: build.query<string, string>({
      query: (id) => `/staff/orders/${id}/slip`,
      keepUnusedDataFor: 0,
    }),
    staffOrder: build.query<StaffOrder, string>({
      query: (id) => `/staff/orders/${id}`,
      providesTags: ['StaffOrders'],
    }),
    stepOrder: build.mutation<StaffOrder, { order: StaffOrder; step: OrderStep }>({
      query: ({ order: { id, status, carrier, trackingNo }, step }) => ({
        method: 'PATCH',
        url: `/staff/orders/${id}`,
        data: {
          ...step,
          from: status,
          ...(step.status === 'shipped' && { fromShipment: { carrier, trackingNo } }),
        },
      }),
      async onQueryStarted({ order }, { dispatch, queryFulfilled }) {
        // At once, so that the step just taken is not offered again.
        const reply = await queryFulfilled.catch(() => undefined);
        if (reply) dispatch(staffOrdersApi.util.updateQueryData('staffOrder', order.id, () => reply.data));
      },
      invalidatesTags: ['StaffOrders', 'Orders', 'StaffProducts', 'Products'],
    }),
    returnOrder: build.mutation<StaffOrder, { id: string; restock: boolean }>({
      query: ({ id, ...data }) => ({ method: 'POST', url: `/staff/orders/${id}/return`, data }),
      invalidatesTags: ['StaffOrders', 'Orders', 'StaffProducts', 'Products'],
    }),
    unblockCustomer: build.mutation<StaffOrder, string>({
      query: (id) => ({ method: 'POST', url: `/staff/orders/${id}/unblock`, data: {} }),
      invalidatesTags: ['StaffOrders'],
    }),
    recordRefund: build.mutation<StaffOrder, string>({
      query: (id) => ({ method: 'POST', url: `/staff/orders/${id}/refunded`, data: {} }),
      invalidatesTags: ['StaffOrders', 'Orders'],
    }),
  }),
});
