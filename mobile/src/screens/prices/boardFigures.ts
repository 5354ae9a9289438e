import type { Formatter } from '@gold-shop/core/common/format';
import { pricePlaces, type Currency } from '@gold-shop/core/prices/items';
import type { PriceFigures, PriceItem } from '@gold-shop/core/prices/schemas';
import type { PriceKey } from './priceKey';

type FiguresIn = [Currency, PriceFigures];

/** An item's figures in each currency it has, the leading one first. */
export function figuresByCurrency(item: PriceItem): [FiguresIn, ...FiguresIn[]] {
  const lira: FiguresIn = ['TRY', item];
  return item.usd ? [['USD', item.usd], lira] : [lira];
}

/** A price in a column of prices. Only the ounce, which has two currencies, carries a symbol. */
export function columnPrice(format: Formatter, price: number, { itemId, currency }: PriceKey): string {
  return itemId === 'ons' ? format.price(price, itemId, currency) : format.number(price, pricePlaces(itemId));
}
