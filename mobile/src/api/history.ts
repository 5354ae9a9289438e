import type { HistoryRange } from '@gold-shop/core/prices/historyRanges';
import type { Currency, ItemId } from '@gold-shop/core/prices/items';
import type { DailyClose } from '@gold-shop/core/prices/schemas';
import { itemsOf, shopApi } from './shopApi';

interface HistoryRequest {
  itemId: ItemId;
  currency: Currency;
  range: HistoryRange;
  /** Not sent: it keys the cache, since midnight settles a close and moves the range. */
  today: string;
}

export const historyApi = shopApi.injectEndpoints({
  endpoints: (build) => ({
    dailyCloses: build.query<DailyClose[], HistoryRequest>({
      query: ({ itemId, currency, range }) => ({
        url: `/prices/${itemId}/history`,
        params: { range, currency },
      }),
      transformResponse: itemsOf<DailyClose>,
      providesTags: ['History'],
    }),
  }),
});
