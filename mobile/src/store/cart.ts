import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface CartLine {
  productId: string;
  sizeId: string | null;
  qty: number;
  /** As they were when added, so that a withdrawn product or size can still be named. */
  name: string;
  innerDiameterMm: number | null;
}

export type LineKey = Pick<CartLine, 'productId' | 'sizeId'>;
type Quantity = LineKey & { qty: number };

interface CartState {
  lines: CartLine[];
  /** Saved with the lines in one write, so that an order's pieces leave the cart exactly once. */
  lastPurchaseId: string | null;
}

const initialState: CartState = { lines: [], lastPurchaseId: null };

export const isSameLine = (a: LineKey, b: LineKey): boolean =>
  a.productId === b.productId && a.sizeId === b.sizeId;

const lineIn = ({ lines }: CartState, key: LineKey): CartLine | undefined =>
  lines.find((line) => isSameLine(line, key));

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    addedToCart(state, { payload }: PayloadAction<CartLine>) {
      const existing = lineIn(state, payload);
      if (existing) existing.qty += payload.qty;
      else state.lines.push(payload);
    },
    quantityChanged(state, { payload }: PayloadAction<Quantity>) {
      const line = lineIn(state, payload);
      if (line) line.qty = payload.qty;
    },
    sizeChanged(
      state,
      { payload }: PayloadAction<{ from: LineKey; sizeId: string; innerDiameterMm: number }>,
    ) {
      const { from, ...size } = payload;
      const [line, twin] = [lineIn(state, from), lineIn(state, { ...from, ...size })];
      if (!line || line === twin) return;
      if (!twin) return void Object.assign(line, size);
      twin.qty += line.qty;
      state.lines = state.lines.filter((other) => other !== line);
    },
    removedFromCart(state, { payload }: PayloadAction<LineKey>) {
      state.lines = state.lines.filter((line) => !isSameLine(line, payload));
    },
    /** Takes out what an order paid for, and leaves whatever was added since. */
    purchased(state, { payload: order }: PayloadAction<{ id: string; lines: Quantity[] }>) {
      if (state.lastPurchaseId === order.id) return;
      state.lastPurchaseId = order.id;
      for (const sold of order.lines) {
        const line = lineIn(state, sold);
        if (line) line.qty -= sold.qty;
      }
      state.lines = state.lines.filter((line) => line.qty > 0);
    },
  },
});

export const { addedToCart, quantityChanged, sizeChanged, removedFromCart, purchased } = cartSlice.actions;
