import { priceRowId, type Piece } from '@gold-shop/core/catalogue/productPrice';
import type { PriceItem } from '@gold-shop/core/prices/schemas';
import { usePrice } from '../../store/priceHooks';

/** The board row that prices this product; undefined while it is not published. */
export function usePriceRow(product: Pick<Piece, 'priceItemId'>): PriceItem | undefined {
  return usePrice(priceRowId(product));
}
