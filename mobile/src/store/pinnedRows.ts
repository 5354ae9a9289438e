import type { ItemId } from '@gold-shop/core/prices/items';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The rows that the user keeps at the top of Prices, in the order they were pinned. */
export const pinnedRowsSlice = createSlice({
  name: 'pinnedRows',
  initialState: { ids: [] as ItemId[] },
  reducers: {
    pinToggled(state, { payload: id }: PayloadAction<ItemId>) {
      state.ids = state.ids.includes(id) ? state.ids.filter((other) => other !== id) : [...state.ids, id];
    },
  },
});

export const { pinToggled } = pinnedRowsSlice.actions;
