import type { Product } from '@gold-shop/core/catalogue/schemas';
import { itemsOf, shopApi } from './shopApi';

export const favouritesApi = shopApi.injectEndpoints({
  endpoints: (build) => ({
    favourites: build.query<Product[], void>({
      query: () => '/favourites',
      transformResponse: itemsOf<Product>,
      providesTags: ['Favourites'],
    }),
    setFavourite: build.mutation<void, { product: Product; favourite: boolean }>({
      query: ({ product, favourite }) => ({
        url: `/favourites/${product.id}`,
        ...(favourite ? { method: 'PUT', data: {} } : { method: 'DELETE' }),
      }),
      // The heart answers the tap at once, and goes back if the shop refuses.
      onQueryStarted({ product, favourite }, { dispatch, queryFulfilled }): void {
        const change = dispatch(
          favouritesApi.util.updateQueryData('favourites', undefined, (products) => {
            const others = products.filter(({ id }) => id !== product.id);
            return favourite ? [product, ...others] : others;
          }),
        );
        queryFulfilled.catch(change.undo);
      },
      invalidatesTags: ['Favourites'],
    }),
  }),
});
