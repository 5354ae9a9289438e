import type { StaffFilter } from '@gold-shop/core/catalogue/catalogue';
import type {
  CounterSale,
  NewProduct,
  ProductChange,
  StaffProduct,
  StaffProductPage,
  UploadedImage,
} from '@gold-shop/core/catalogue/schemas';
import { pagedByOffset, shopApi } from './shopApi';

export type CounterSaleCall = CounterSale & { id: string; idempotencyKey: string; undo?: boolean };

const PRODUCTS_PER_PAGE = 30;
// Past the two minutes in which the server waits for a body; the usual ten seconds would cut a photo short.
const UPLOAD_TIMEOUT_MS = 150_000;

export const staffProductsApi = shopApi.injectEndpoints({
  endpoints: (build) => ({
    staffProducts: build.infiniteQuery<StaffProductPage, { q: string; only?: StaffFilter }, number>({
      infiniteQueryOptions: pagedByOffset(PRODUCTS_PER_PAGE),
      query: ({ queryArg, pageParam: offset }) => ({
        url: '/staff/products',
        params: { ...queryArg, offset, limit: PRODUCTS_PER_PAGE },
      }),
      providesTags: ['StaffProducts'],
    }),
    staffProduct: build.query<StaffProduct, string>({
      query: (id) => `/staff/products/${id}`,
      providesTags: ['StaffProducts'],
      // A form never opens on remembered stock.
      keepUnusedDataFor: 0,
    }),
    createProduct: build.mutation<StaffProduct, NewProduct>({
      query: (data) => ({ method: 'POST', url: '/staff/products', data }),
      invalidatesTags: ['StaffProducts', 'Products'],
    }),
    changeProduct: build.mutation<StaffProduct, ProductChange & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/staff/products/${id}`, data }),
      invalidatesTags: ['StaffProducts', 'Products', 'Favourites'],
    }),
    counterSale: build.mutation<StaffProduct, CounterSaleCall>({
      query: ({ id, undo, idempotencyKey, ...data }) => ({
        method: 'POST',
        url: `/staff/products/${id}/${undo ? 'sold/undo' : 'sold'}`,
        data,
        idempotencyKey,
      }),
      invalidatesTags: ['StaffProducts', 'Products', 'Favourites'],
    }),
    uploadImage: build.mutation<UploadedImage, { bytes: ArrayBuffer; onProgress(sent: number): void }>({
      query: ({ bytes, onProgress }) => ({
        method: 'POST',
        url: '/staff/images',
        data: bytes,
        // Android sends no body without a type.
        headers: { 'Content-Type': 'application/octet-stream' },
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      }),
    }),
  }),
});
