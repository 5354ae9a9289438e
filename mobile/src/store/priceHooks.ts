import { freshnessOf, type Freshness } from '@gold-shop/core/prices/freshness';
import { rowName, rowOf, type BoardRow, type ItemId } from '@gold-shop/core/prices/items';
import type { PriceBoard, PriceItem } from '@gold-shop/core/prices/schemas';
import { useStore } from 'react-redux';
import { serverNow, useServerClock } from '../api/serverClock';
import { useWords } from '../i18n/useWords';
import type { RootState } from './createAppStore';
import { useAppSelector } from './hooks';

const selectPrice = (state: RootState, id: ItemId): PriceItem | undefined =>
  state.prices.board?.items.find((item) => item.id === id);

/** What the gram card and the tools show on a first launch, until a board arrives. */
const FIRST_ROWS: BoardRow[] = [
  { ...rowOf([], 'gram'), name: 'Gram altın', nameEn: 'Gram gold', unitGrams: 1 },
  { ...rowOf([], 'usd'), name: 'Dolar', nameEn: 'US dollar' },
  { ...rowOf([], 'eur'), name: 'Euro' },
];

/** Every row in the board's order, hidden ones included. A change of prices keeps the same array. */
export function useRows(): BoardRow[] {
  return useAppSelector((state) => state.prices.board?.rows ?? FIRST_ROWS);
}

export function useRow(id: ItemId): BoardRow {
  return rowOf(useRows(), id);
}

/** Names rows in the app's language. */
export function useRowNames(): (id: ItemId) => string {
  const rows = useRows();
  const { language } = useWords();
  return (id) => rowName(rowOf(rows, id), language);
}

/** A picker's options: the visible rows, and the chosen one even if it is hidden or unknown. */
export function useRowOptions(chosen: ItemId): { value: ItemId; label: string }[] {
  const nameOf = useRowNames();
  const ids = useRows().flatMap(({ id, visible }) => (visible ? id : []));
  return [...new Set([...ids, chosen])].map((value) => ({ value, label: nameOf(value) }));
}

/** Undefined while the item is not published. */
export function usePrice(id: ItemId): PriceItem | undefined {
  return useAppSelector((state) => selectPrice(state, id));
}

export function useShopFacts(): PriceBoard['shop'] | undefined {
  return useAppSelector((state) => state.prices.board?.shop);
}

/** A tick that leaves the state as it is renders nothing again. */
export function useFreshness(): Freshness {
  const store = useStore<RootState>();
  const freshnessAt = (state: RootState, nowMs: number): Freshness =>
    freshnessOf(selectPrice(state, 'gram')?.updatedAt, nowMs, state.prices.connection !== 'down');
  // Time and the board can each change it.
  useServerClock((now) => freshnessAt(store.getState(), now));
  return useAppSelector((state) => freshnessAt(state, serverNow()));
}
