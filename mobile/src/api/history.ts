import type { ChartRange } from '@gold-shop/core/prices/historyRanges';
import type { Currency, ItemId } from '@gold-shop/core/prices/items';
import type { ChartPoint } from '@gold-shop/core/prices/schemas';
import { itemsOf, shopApi } from './shopApi';

interface HistoryRequest {
  itemId: ItemId;
  currency: Currency;
  range: ChartRange;
  /** Not sent: it keys the cache of daily closes, since midnight settles one and moves the range. */
  today?: string;
}

export const historyApi = shopApi.injectEndpoints({
  endpoints: (build) => ({
    chartPoints: build.query<ChartPoint[], HistoryRequest>({
      query: ({ itemId, currency, range }) => ({
        url: `/prices/${itemId}/history`,
        params: { range, currency },
      }),
      transformResponse: itemsOf<ChartPoint>,
      providesTags: ['History'],
    }),
  }),
});
