import type { Currency, ItemId } from '@gold-shop/core/prices/items';
import type { PriceFigures } from '@gold-shop/core/prices/schemas';

/** What a detail screen is about: an item in one of its currencies. */
export interface PriceKey {
  itemId: ItemId;
  currency: Currency;
}

export type LiveFigures = PriceFigures & { updatedAt: string };
