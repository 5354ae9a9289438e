import type { Overview } from '@gold-shop/core/shop/overview';
import type { ShopChange, ShopInfo } from '@gold-shop/core/shop/schemas';
import { shopApi } from './shopApi';

export const shopInfoApi = shopApi.injectEndpoints({
  endpoints: (build) => ({
    shopInfo: build.query<ShopInfo, void>({
      query: () => '/store',
      providesTags: ['ShopInfo'],
      keepUnusedDataFor: 3600,
    }),
    changeShopInfo: build.mutation<ShopInfo, ShopChange>({
      query: (data) => ({ method: 'PATCH', url: '/staff/store', data }),
      invalidatesTags: ['ShopInfo'],
    }),
    pauseSales: build.mutation<ShopInfo, boolean>({
      query: (salesPaused) => ({
        method: 'PATCH',
        url: '/staff/store',
        data: { salesPaused },
        idempotencyKey: null,
      }),
      invalidatesTags: ['ShopInfo'],
    }),
    overview: build.query<Overview, void>({
      query: () => '/staff/overview',
      providesTags: ['StaffOrders'],
    }),
  }),
});
