import { isOwnRowLate, priceStop } from '@gold-shop/core/orders/cartRules';
import type { LineStop, SaleLine } from '@gold-shop/core/orders/sellability';
import { useServerClock } from '../../api/serverClock';
import { usePriceRows } from './usePriceRow';

/** Why this product cannot be ordered at one of these weights, even while the shop sells others. */
export function usePieceStop(product: SaleLine['product'], weights: readonly number[]): LineStop | undefined {
  const items = usePriceRows();
  if (useServerClock((nowMs) => isOwnRowLate(items, nowMs, product))) return 'row_delayed';
  return weights.map((grams) => priceStop(items, product, { grams })).find(Boolean);
}
