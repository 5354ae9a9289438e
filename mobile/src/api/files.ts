import type { OrderExportQuery } from '@gold-shop/core/files/downloads';
import type {
  HistoryImportQuery,
  HistoryImportReply,
  HistorySeries,
  ImportedSeries,
  RemovedDays,
} from '@gold-shop/core/files/historyImport';
import type { ProductImportQuery, ProductImportReply } from '@gold-shop/core/files/productSheet';
import { saveCsv } from '../platform/fileSaver';
import { itemsOf, shopApi } from './shopApi';

export type Upload<Query> = Query & { bytes: ArrayBuffer; dryRun: boolean };

export interface Download {
  url: '/staff/products.csv' | '/staff/orders.csv';
  params: Partial<OrderExportQuery>;
  fileName: string;
}

// Megabytes take far longer than other requests on a shop's line.
const FILE_TIMEOUT_MS = 120_000;

function uploadTo(url: string): (upload: Upload<object>) => { url: string } {
  return ({ bytes, ...params }) => ({
    method: 'POST',
    url,
    params,
    data: bytes,
    headers: { 'Content-Type': 'text/csv' },
    timeout: FILE_TIMEOUT_MS,
    ...(params.dryRun && { idempotencyKey: null }),
  });
}

export const filesApi = shopApi.injectEndpoints({
  endpoints: (build) => ({
    importHistory: build.mutation<HistoryImportReply, Upload<HistoryImportQuery>>({
      query: uploadTo('/staff/history'),
      invalidatesTags: (_reply, _error, { dryRun }) => (dryRun ? [] : ['History']),
    }),
    importedSeries: build.query<ImportedSeries[], void>({
      query: () => '/staff/history',
      transformResponse: itemsOf<ImportedSeries>,
      providesTags: ['History', 'Pricing'],
    }),
    removeSeries: build.mutation<RemovedDays, HistorySeries>({
      query: (series) => ({ method: 'DELETE', url: '/staff/history', params: { series } }),
      invalidatesTags: ['History'],
    }),
    importProducts: build.mutation<ProductImportReply, Upload<ProductImportQuery>>({
      query: uploadTo('/staff/products.csv'),
      invalidatesTags: (_reply, _error, { dryRun }) => (dryRun ? [] : ['StaffProducts', 'Products']),
    }),
    // Saved here, so that the file's text never enters the store.
    download: build.mutation<null, Download>({
      async queryFn({ fileName, ...request }, _api, _options, callShop) {
        const { data, error } = await callShop({ ...request, timeout: FILE_TIMEOUT_MS });
        if (error) return { error };
        saveCsv?.(fileName, String(data));
        return { data: null };
      },
    }),
  }),
});
