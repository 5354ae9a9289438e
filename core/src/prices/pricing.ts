import Big from 'big.js';
import { raisedByPercent, roundTo } from '../common/decimal';
import { GRAMS_PER_OUNCE, pricePlaces, type BoardRow, type ItemId, type Margin } from './items';

export const SERIES = ['xauUsd', 'xagUsd', 'usdTry', 'eurTry'] as const;
export type Series = (typeof SERIES)[number];
export type ReferenceValues = Partial<Record<Series, number | null>>;

const MILLI_GRAMS_PER_OUNCE = new Big(GRAMS_PER_OUNCE).times(1000);

export interface BuySell {
  buy: number;
  sell: number;
}

/** TRY prices; the ounce also carries its dollar quote. */
export interface DerivedPrice extends BuySell {
  usd?: BuySell;
}

export function seriesUsedBy(id: ItemId): readonly Series[] {
  if (id === 'usd') return ['usdTry'];
  if (id === 'eur') return ['eurTry'];
  return [id === 'gumus' ? 'xagUsd' : 'xauUsd', 'usdTry'];
}

/** The part of an item's formula that moves, exactly; null while a reference it needs is missing. */
export function referenceProduct(id: ItemId, references: ReferenceValues): Big | null {
  let product = new Big(1);
  for (const series of seriesUsedBy(id)) {
    const reference = references[series];
    if (!reference) return null;
    product = product.times(reference);
  }
  return product;
}

/** The unrounded TRY value, raised by a margin if one is given. */
export function formulaValue(
  { id, unitGrams, purityMilli }: BoardRow,
  references: ReferenceValues,
  marginPct = 0,
): Big | null {
  const product = referenceProduct(id, references);
  const value = product && raisedByPercent(product, marginPct);
  if (!value || unitGrams === null || purityMilli === null) return value;
  // Dividing last keeps a price that falls on exactly half a kuruş from rounding down.
  return value.times(unitGrams).times(purityMilli).div(MILLI_GRAMS_PER_OUNCE);
}

export function derivePrice(
  row: BoardRow,
  references: ReferenceValues,
  margin: Margin | undefined,
  override?: BuySell | null,
): DerivedPrice | null {
  const buy = override ? new Big(override.buy) : margin && formulaValue(row, references, margin.buyPct);
  const sell = override ? new Big(override.sell) : margin && formulaValue(row, references, margin.sellPct);
  if (!buy || !sell) return null;

  const places = pricePlaces(row.id);
  const price = { buy: roundTo(buy, places), sell: roundTo(sell, places) };
  const { usdTry } = references;
  if (row.id !== 'ons' || !usdTry) return price;
  return {
    ...price,
    usd: { buy: roundTo(buy.div(usdTry), 2), sell: roundTo(sell.div(usdTry), 2) },
  };
}

/** Gram gold in dollars or euros. */
export function inForeignCurrency(liraPrice: number, currencySell: number): number {
  return roundTo(new Big(liraPrice).div(currencySell), 2);
}
