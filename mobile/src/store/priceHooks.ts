import { freshnessOf, type Freshness } from '@gold-shop/core/prices/freshness';
import type { ItemId } from '@gold-shop/core/prices/items';
import type { PriceBoard, PriceItem } from '@gold-shop/core/prices/schemas';
import { useServerClock } from '../api/serverClock';
import type { RootState } from './createAppStore';
import { useAppSelector } from './hooks';

const selectPrice = (state: RootState, id: ItemId): PriceItem | undefined =>
  state.prices.board?.items.find((item) => item.id === id);

/** Undefined while the item is not published. */
export function usePrice(id: ItemId): PriceItem | undefined {
  return useAppSelector((state) => selectPrice(state, id));
}

/** What product prices are computed from. */
export function useGramSell(): number | undefined {
  return useAppSelector((state) => selectPrice(state, 'gram')?.sell);
}

export function useShopFacts(): PriceBoard['shop'] | undefined {
  return useAppSelector((state) => state.prices.board?.shop);
}

export function useFreshness(): Freshness {
  const updatedAt = useAppSelector((state) => selectPrice(state, 'gram')?.updatedAt);
  const reachable = useAppSelector((state) => state.prices.connection !== 'down');
  return useServerClock((now) => freshnessOf(updatedAt, now, reachable));
}
