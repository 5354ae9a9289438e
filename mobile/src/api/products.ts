import type { Product, ProductPage, ProductQuery } from '@gold-shop/core/catalogue/schemas';
import { itemsOf, pagedByOffset, shopApi } from './shopApi';

export type CatalogueFilter = Pick<ProductQuery, 'category' | 'q' | 'size' | 'fits' | 'sort'>;

/** Null for a product that the shop no longer shows; no entry for one that was not asked about. */
type ProductsById = Partial<Record<string, Product | null>>;

// Fills whole rows of two to five columns.
const PAGE_SIZE = 60;

export const productsApi = shopApi.injectEndpoints({
  endpoints: (build) => ({
    catalogue: build.infiniteQuery<ProductPage, CatalogueFilter, number>({
      infiniteQueryOptions: pagedByOffset(PAGE_SIZE),
      query: ({ queryArg, pageParam }) => ({
        url: '/products',
        params: { ...queryArg, limit: PAGE_SIZE, offset: pageParam },
      }),
      providesTags: ['Products'],
    }),
    diametersInStock: build.query<number[], void>({
      query: () => '/product-sizes',
      transformResponse: itemsOf<number>,
      providesTags: ['Products'],
    }),
    product: build.query<Product, string>({ query: (id) => `/products/${id}`, providesTags: ['Products'] }),
    productsById: build.query<ProductsById, string[]>({
      query: (ids) => ({ url: '/products', params: { ids: ids.join() } }),
      transformResponse: ({ items }: ProductPage, _meta, ids) =>
        Object.fromEntries(ids.map((id) => [id, items.find((product) => product.id === id) ?? null])),
      providesTags: ['Products'],
    }),
  }),
});
