import type {
  HistoryImportQuery,
  HistoryImportReply,
  PriceDesk,
  PublishReply,
  PublishRequest,
} from '@gold-shop/core/api/publishing';
import { shopApi } from './shopApi';

// Five megabytes take far longer than other requests on a shop's uplink.
const UPLOAD_TIMEOUT_MS = 120_000;

export const priceDeskApi = shopApi.injectEndpoints({
  endpoints: (build) => ({
    priceDesk: build.query<PriceDesk, void>({ query: () => '/staff/prices', providesTags: ['PriceDesk'] }),
    publishPrices: build.mutation<PublishReply, PublishRequest>({
      query: (data) => ({ method: 'POST', url: '/staff/prices', data }),
      invalidatesTags: ['PriceDesk'],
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
