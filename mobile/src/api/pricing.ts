import type { BoardRow, ItemId } from '@gold-shop/core/prices/items';
import { withRowChanged, type NewRow, type RowChange } from '@gold-shop/core/prices/ownRows';
import { PRICE_EDITS_PER_PAGE, type PriceEdit } from '@gold-shop/core/prices/priceEdits';
import type { Pricing, PublishReply, PublishRequest } from '@gold-shop/core/prices/publishSchemas';
import { itemsOf, shopApi } from './shopApi';

export const pricingApi = shopApi.injectEndpoints({
  endpoints: (build) => ({
    pricingInputs: build.query<Pricing, void>({ query: () => '/staff/prices', providesTags: ['Pricing'] }),
    publishPrices: build.mutation<PublishReply, PublishRequest>({
      query: (data) => ({ method: 'POST', url: '/staff/prices', data }),
      invalidatesTags: ['Pricing'],
    }),
    addRow: build.mutation<BoardRow, NewRow>({
      query: (data) => ({ method: 'POST', url: '/staff/items', data }),
      invalidatesTags: ['Pricing'],
    }),
    changeRow: build.mutation<BoardRow, RowChange & { id: ItemId }>({
      query: ({ id, ...data }) => ({
        method: 'PATCH',
        url: `/staff/items/${id}`,
        data,
        idempotencyKey: null,
      }),
      // Shown at once, so that a row can be moved several places with quick taps.
      async onQueryStarted({ id, ...change }, { dispatch, queryFulfilled }) {
        const shown = dispatch(
          pricingApi.util.updateQueryData('pricingInputs', undefined, (pricing) => {
            pricing.rows = withRowChanged(pricing.rows, id, change);
          }),
        );
        await queryFulfilled.catch(shown.undo);
      },
      invalidatesTags: ['Pricing'],
    }),
    priceEdits: build.infiniteQuery<PriceEdit[], void, number | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (page) => page[PRICE_EDITS_PER_PAGE - 1]?.id,
      },
      query: ({ pageParam }) => ({ url: '/staff/prices/edits', params: { before: pageParam } }),
      transformResponse: itemsOf<PriceEdit>,
      providesTags: ['Pricing'],
    }),
    withdrawEdit: build.mutation<void, number>({
      query: (id) => ({ method: 'POST', url: `/staff/prices/edits/${id}/withdraw` }),
      invalidatesTags: ['Pricing', 'History'],
    }),
  }),
});
