import type { PriceBoard } from '@gold-shop/core/prices/schemas';
import { createAsyncThunk, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { PersistedState } from 'redux-persist';
import { httpClient } from '../api/httpClient';
import { clockOffset } from '../api/serverClock';

interface PricesState {
  board: PriceBoard | null;
  /** Server time minus the phone's, kept so that cached prices show their true age at the next launch. */
  clockOffsetMs: number;
  connection: 'unknown' | 'up' | 'down';
  /** When the last pushed board came or the last request set out: an overtaken request changes nothing. */
  answeredAt: number;
}

type Answer = Pick<PricesState, 'board' | 'clockOffsetMs' | 'answeredAt'>;

const initialState: PricesState = { board: null, clockOffsetMs: 0, connection: 'unknown', answeredAt: 0 };

/** Format 1 cached a board without `rows`. Its items stand in for them until the next refresh. */
export function addRowsToCache(saved: PersistedState): PersistedState {
  const { board } = saved as Partial<PricesState>;
  if (!saved || !board) return saved;
  const items = board.items.map((item, position) => ({ ...item, nameEn: null, visible: true, position }));
  return Object.assign(saved, { board: { ...board, items, rows: items } });
}

export const refreshPrices = createAsyncThunk<Answer, void, { rejectValue: number }>(
  'prices/refresh',
  async (_, { rejectWithValue }) => {
    const askedAt = performance.now();
    const reply = await httpClient.get<PriceBoard | undefined>('/prices').catch(() => undefined);
    // A hotel's Wi-Fi login page also answers 200.
    if (!reply?.data || !Array.isArray(reply.data.items)) return rejectWithValue(askedAt);
    return { board: reply.data, clockOffsetMs: clockOffset(), answeredAt: askedAt };
  },
);

function takeAnswer(state: PricesState, { payload }: PayloadAction<Answer>): PricesState {
  if (payload.answeredAt < state.answeredAt) return state;
  // Unchanged items keep their identity, so only changed rows render again.
  const board = copyWithStructuralSharing(original(state)?.board, payload.board);
  return { ...state, ...payload, board, connection: 'up' };
}

export const pricesSlice = createSlice({
  name: 'prices',
  initialState,
  reducers: {
    boardPushed: {
      prepare: (payload: Answer, meta: { unsaved: boolean }) => ({ payload, meta }),
      reducer: takeAnswer,
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(refreshPrices.fulfilled, takeAnswer)
      .addCase(refreshPrices.rejected, (state, { payload: askedAt = 0 }) => {
        if (askedAt < state.answeredAt) return;
        state.connection = 'down';
        state.answeredAt = askedAt;
      }),
});

export const { boardPushed } = pricesSlice.actions;
