import { priceRowId, type Piece } from '@gold-shop/core/catalogue/productPrice';
import type { PriceItem } from '@gold-shop/core/prices/schemas';
import { useAppSelector } from '../../store/hooks';
import { usePrice } from '../../store/priceHooks';

const NO_ITEMS: PriceItem[] = [];

/** The board row that prices this product; undefined while it is not published. */
export function usePriceRow(product: Pick<Piece, 'priceItemId'>): PriceItem | undefined {
  return usePrice(priceRowId(product));
}

/** Every published row. It changes with each tick, so use it in the smallest component that needs it. */
export function usePriceRows(): PriceItem[] {
  return useAppSelector((state) => state.prices.board?.items ?? NO_ITEMS);
}
