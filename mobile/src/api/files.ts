import type { HistoryImportQuery, HistoryImportReply } from '@gold-shop/core/files/historyImport';
import { shopApi } from './shopApi';

// Five megabytes take far longer than other requests on a shop's uplink.
const UPLOAD_TIMEOUT_MS = 120_000;

export const filesApi = shopApi.injectEndpoints({
  endpoints: (build) => ({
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
