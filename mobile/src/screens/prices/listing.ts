import type { PriceFigures } from '@gold-shop/core/api/prices';
import type { Currency, ItemId } from '@gold-shop/core/items';

/** What a detail screen is about: an item in one of its currencies. */
export interface Listing {
  itemId: ItemId;
  currency: Currency;
}

export type LiveQuote = PriceFigures & { updatedAt: string };
