import type { StoreChange, StoreInfo } from '@gold-shop/core/api/store';
import { shopApi } from './shopApi';

export const storeInfoApi = shopApi.injectEndpoints({
  endpoints: (build) => ({
    storeInfo: build.query<StoreInfo, void>({
      query: () => '/store',
      providesTags: ['Store'],
      keepUnusedDataFor: 3600,
    }),
    changeStoreInfo: build.mutation<StoreInfo, StoreChange>({
      query: (data) => ({ method: 'PATCH', url: '/staff/store', data }),
      invalidatesTags: ['Store'],
    }),
  }),
});
