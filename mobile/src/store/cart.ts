import { MAX_CART_LINES } from '@gold-shop/core/catalogue/catalogue';
import type { KnownGoods } from '@gold-shop/core/catalogue/goods';
import { isSameLine, type LineKey, type Pieces } from '@gold-shop/core/orders/cartRules';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The goods are as the customer last accepted them, so a change shows and a withdrawn product can be named. */
export interface CartLine extends Pieces, KnownGoods {
  innerDiameterMm: number | null;
}

/** The stock of the product and size that pieces go to: their line never grows past it. */
interface Cap {
  stock: number;
}

interface CartState {
  lines: CartLine[];
  /** Saved with the lines in one write, so that an order's pieces leave the cart exactly once. */
  lastPurchaseId: string | null;
}

const initialState: CartState = { lines: [], lastPurchaseId: null };

const lineIn = ({ lines }: CartState, key: LineKey): CartLine | undefined =>
  lines.find((line) => isSameLine(line, key));

/** A quote takes only so many lines. */
export const hasRoomFor = (lines: readonly LineKey[], key: LineKey): boolean =>
  lines.length < MAX_CART_LINES || lines.some((line) => isSameLine(line, key));

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    addedToCart(state, { payload: { stock, ...added } }: PayloadAction<CartLine & Cap>) {
      const existing = lineIn(state, added);
      const qty = Math.min(added.qty, stock - (existing?.qty ?? 0));
      if (qty < 1 || !hasRoomFor(state.lines, added)) return;
      if (existing) existing.qty += qty;
      else state.lines.push({ ...added, qty });
    },
    quantityChanged(state, { payload }: PayloadAction<Pieces>) {
      const line = lineIn(state, payload);
      if (line) line.qty = payload.qty;
    },
    sizeChanged(
      state,
      {
        payload,
      }: PayloadAction<Cap & { from: LineKey; sizeId: string; innerDiameterMm: number; grams?: number }>,
    ) {
      const { from, stock, ...size } = payload;
      const [line, twin] = [lineIn(state, from), lineIn(state, { ...from, ...size })];
      if (!line || line === twin || stock < 1) return;
      Object.assign(line, size, { qty: Math.min(line.qty + (twin?.qty ?? 0), stock) });
      state.lines = state.lines.filter((other) => other !== twin);
    },
    goodsAccepted(state, { payload: { key, goods } }: PayloadAction<{ key: LineKey; goods: KnownGoods }>) {
      const { name, purityMilli, grams, laborFeeTry } = goods;
      Object.assign(lineIn(state, key) ?? {}, { name, purityMilli, grams, laborFeeTry });
    },
    removedFromCart(state, { payload }: PayloadAction<LineKey>) {
      state.lines = state.lines.filter((line) => !isSameLine(line, payload));
    },
    removalUndone(state, { payload: { line, index } }: PayloadAction<{ line: CartLine; index: number }>) {
      if (!lineIn(state, line) && hasRoomFor(state.lines, line)) state.lines.splice(index, 0, line);
    },
    /** Takes out what an order paid for, and leaves whatever was added since. */
    purchased(state, { payload: order }: PayloadAction<{ id: string; lines: Pieces[] }>) {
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

export const {
  addedToCart,
  quantityChanged,
  sizeChanged,
  goodsAccepted,
  removedFromCart,
  removalUndone,
  purchased,
} = cartSlice.actions;
