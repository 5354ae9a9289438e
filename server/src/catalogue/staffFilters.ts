import type { StaffFilter } from '@gold-shop/core/catalogue/catalogue';
import { isOwnRowLate } from '@gold-shop/core/orders/cartRules';
import type { PricedCatalogue } from './pricedCatalogue';
import { isOnSale, piecesOf, type ProductRecord } from './records';

export async function staffFilter(
  only: StaffFilter,
  catalogue: PricedCatalogue,
  now: Date,
): Promise<(record: ProductRecord) => boolean> {
  if (only === 'hidden') return (record) => !record.visible;
  if (only === 'sold_out') return (record) => piecesOf(record).stock === 0;
  const underBuyBack = new Set((await catalogue.underBuyBack()).map(({ id }) => id));
  return (record) =>
    underBuyBack.has(record.id) || (isOwnRowLate(catalogue.items, now.getTime(), record) && isOnSale(record));
}
