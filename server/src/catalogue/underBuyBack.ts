import { buyBackAbovePrice, buyBackOffers } from '@gold-shop/core/catalogue/buyBack';
import { goldValue, priceRowOf, type RowPrice } from '@gold-shop/core/catalogue/productPrice';
import { inBatches } from '../spreadsheet/batches';
import { weightsOnSale, type ProductRecord } from './records';

/** One weight of a product as multiples of board prices, which stay the same from tick to tick. */
interface Multiples {
  grams: number;
  ofSell: number;
  ofBuy: { id: string; multiple: number }[];
}

const PRODUCTS_PER_TURN = 200;
const known = new WeakMap<ProductRecord, { rowIds: string; weights: Multiples[] }>();

/** Price and buy-back are both linear in weight, so the lightest and the heaviest size stand for all. */
function multiplesOf(record: ProductRecord, atOneLira: readonly RowPrice[]): Multiples[] {
  const row = priceRowOf(atOneLira, record);
  if (!row) return [];
  return [...new Set(weightsOnSale(record))].map((grams) => ({
    grams,
    ofSell: goldValue(row, record, { grams }).toNumber(),
    ofBuy: buyBackOffers(atOneLira, record, { grams }).map((offer) => ({
      id: offer.row.id,
      multiple: offer.paid.toNumber(),
    })),
  }));
}

/**
 * The products with a size on sale for less than the board pays for it.
 * Decimals are too slow for a whole catalogue on every tick, so they decide only within a lira of the line.
 */
export async function findUnderBuyBack(
  records: readonly ProductRecord[],
  items: readonly RowPrice[],
): Promise<ProductRecord[]> {
  const rowIds = items.map(({ id }) => id).join();
  const atOneLira = items.map((item) => ({ ...item, buy: 1, sell: 1 }));
  const buys = new Map(items.map(({ id, buy }) => [id, buy]));

  const isUnder = (record: ProductRecord): boolean => {
    let entry = known.get(record);
    if (entry?.rowIds !== rowIds)
      known.set(record, (entry = { rowIds, weights: multiplesOf(record, atOneLira) }));
    const sell = priceRowOf(items, record)?.sell ?? 0;
    return entry.weights.some(({ grams, ofSell, ofBuy }) => {
      const buyBack = Math.max(...ofBuy.map(({ id, multiple }) => multiple * (buys.get(id) ?? 0)));
      const loss = buyBack - sell * ofSell - record.laborFeeTry;
      return Math.abs(loss) > 1 ? loss > 0 : buyBackAbovePrice(items, record, { grams }) !== null;
    });
  };

  const under: ProductRecord[] = [];
  await inBatches(records, PRODUCTS_PER_TURN, (batch) => under.push(...batch.filter(isUnder)));
  return under;
}
