import type { CalcRow } from '@gold-shop/core/tools/calculator';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface KeyedCalcRow extends CalcRow {
  id: number;
  /** Typed text that is not yet a number, such as an unanswered "1.500". */
  unread?: string;
}

const blankRow = (id: number): KeyedCalcRow => ({ id, itemId: 'gram', qty: null });

export const calculatorSlice = createSlice({
  name: 'calculator',
  initialState: { rows: [blankRow(1)] },
  reducers: {
    calcRowAdded({ rows }) {
      rows.push(blankRow((rows.at(-1)?.id ?? 0) + 1));
    },
    calcRowChanged({ rows }, { payload }: PayloadAction<Partial<KeyedCalcRow> & { id: number }>) {
      const row = rows.find(({ id }) => id === payload.id);
      if (row) Object.assign(row, payload);
    },
    calcRowRemoved(state, { payload }: PayloadAction<number>) {
      state.rows = state.rows.filter(({ id }) => id !== payload);
    },
  },
});

/** Puts back the NaN of an unread quantity, which is stored as null. */
export const selectCalcRows = createSelector(
  (state: { calculator: { rows: KeyedCalcRow[] } }) => state.calculator.rows,
  (rows) => rows.map((row) => (row.unread === undefined ? row : { ...row, qty: NaN })),
);

export const { calcRowAdded, calcRowChanged, calcRowRemoved } = calculatorSlice.actions;
