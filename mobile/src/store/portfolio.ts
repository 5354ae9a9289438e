import type { Holding } from '@gold-shop/core/tools/holding';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: { holdings: Holding[] } = { holdings: [] };

/** Kept on the device only: nothing here is ever sent to the shop. */
export const portfolioSlice = createSlice({
  name: 'portfolio',
  initialState,
  reducers: {
    holdingSaved({ holdings }, { payload }: PayloadAction<Holding>) {
      const existing = holdings.find(({ id }) => id === payload.id);
      if (existing) Object.assign(existing, payload);
      else holdings.push(payload);
    },
    holdingRemoved(state, { payload }: PayloadAction<string>) {
      state.holdings = state.holdings.filter(({ id }) => id !== payload);
    },
  },
});

export const { holdingSaved, holdingRemoved } = portfolioSlice.actions;
