import type {
  HistoryImportQuery,
  HistoryImportReply,
  Pricing,
  PublishReply,
  PublishRequest,
} from '@gold-shop/core/prices/publishSchemas';
import { shopApi } from './shopApi';

// Five megabytes take far longer than other requests on a shop's uplink.
const UPLOAD_TIMEOUT_MS = 120_000;

export const pricingApi = shopApi.injectEndpoints({
  endpoints: (build) => ({
    pricingInputs: build.query<Pricing, void>({ query: () => '/staff/prices', providesTags: ['Pricing'] }),
    publishPrices: build.mutation<PublishReply, PublishRequest>({
      query: (data) => ({ method: 'POST', url: '/staff/prices', data }),
      invalidatesTags: ['Pricing'],
    }),
    importHistory: build.mutation<HistoryImportReply, HistoryImportQuery & { bytes: ArrayBuffer }>({
      query: ({ bytes, ...params }) => ({
        method: 'POST',
        url: '/staff/history',
        params,
        data: bytes,
        headers: { 'Content-Type': 'text/csv' },
        timeout: UPLOAD_TIMEOUT_MS,
      }),
      invalidatesTags: (_reply, _error, { dryRun }) => (dryRun ? [] : ['History']),
    }),
  }),
});
