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
  }),
});
