import type { Pricing, PublishReply, PublishRequest } from '@gold-shop/core/prices/publishSchemas';
import { shopApi } from './shopApi';

export const pricingApi = shopApi.injectEndpoints({
  endpoints: (build) => ({
    pricingInputs: build.query<Pricing, void>({ query: () => '/staff/prices', providesTags: ['Pricing'] }),
    publishPrices: build.mutation<PublishReply, PublishRequest>({
      query: (data) => ({ method: 'POST', url: '/staff/prices', data }),
      invalidatesTags: ['Pricing'],
    }),
  }),
});
