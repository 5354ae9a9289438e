import type { Address, AddressFields } from '@gold-shop/core/orders/addressSchemas';
import { itemsOf, shopApi } from './shopApi';

export const addressesApi = shopApi.injectEndpoints({
  endpoints: (build) => ({
    addresses: build.query<Address[], void>({
      query: () => '/addresses',
      transformResponse: itemsOf<Address>,
      providesTags: ['Addresses'],
    }),
    saveAddress: build.mutation<Address, AddressFields & { id?: string }>({
      query: ({ id, ...data }) =>
        id ? { method: 'PUT', url: `/addresses/${id}`, data } : { method: 'POST', url: '/addresses', data },
      invalidatesTags: (saved) => (saved ? ['Addresses'] : []),
    }),
    deleteAddress: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `/addresses/${id}` }),
      invalidatesTags: ['Addresses'],
    }),
  }),
});
