import type { CalcRow } from '@gold-shop/core/tools/calculator';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type KeyedCalcRow = CalcRow & { id: number };

const blankRow = (id: number): KeyedCalcRow => ({ id, itemId: 'gram', qty: null });

export const calculatorSlice = createSlice({
  name: 'calculator',
  initialState: { rows: [blankRow(1)] },
  reducers: {
    calcRowAdded({ rows }) {
      rows.push(blankRow((rows.at(-1)?.id ?? 0) + 1));
    },
    calcRowChanged({ rows }, { payload }: PayloadAction<Partial<CalcRow> & { id: number }>) {
      const row = rows.find(({ id }) => id === payload.id);
      if (row) Object.assign(row, payload);
    },
    calcRowRemoved(state, { payload }: PayloadAction<number>) {
      state.rows = state.rows.filter(({ id }) => id !== payload);
    },
  },
});

export const { calcRowAdded, calcRowChanged, calcRowRemoved } = calculatorSlice.actions;
