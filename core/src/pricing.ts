import Big from 'big.js';
import { raisedByPercent, roundTo } from './decimal';
import { GRAMS_PER_OUNCE, ITEMS, pricePlaces, type ItemId, type Margin } from './items';

export const SERIES = ['xauUsd', 'xagUsd', 'usdTry', 'eurTry'] as const;
export type Series = (typeof SERIES)[number];
export type ReferenceValues = Partial<Record<Series, number | null>>;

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

/** The unrounded TRY value before any margin, or null while a reference it needs is missing. */
export function formulaValue(id: ItemId, references: ReferenceValues): Big | null {
  let product = new Big(1);
  for (const series of seriesUsedBy(id)) {
    const reference = references[series];
    if (!reference) return null;
    product = product.times(reference);
  }
  const { unitGrams, purityMilli } = ITEMS[id];
  if (unitGrams === null || purityMilli === null) return product;
  // Dividing last keeps the ounce exact.
  return product.times(unitGrams).times(purityMilli).div(new Big(GRAMS_PER_OUNCE).times(1000));
}

export function derivePrice(
  id: ItemId,
  references: ReferenceValues,
  margin: Margin,
  override?: BuySell | null,
): DerivedPrice | null {
  const value = formulaValue(id, references);
  const exact = override
    ? { buy: new Big(override.buy), sell: new Big(override.sell) }
    : value && { buy: raisedByPercent(value, margin.buyPct), sell: raisedByPercent(value, margin.sellPct) };
  if (!exact) return null;

  const places = pricePlaces(id);
  const price = { buy: roundTo(exact.buy, places), sell: roundTo(exact.sell, places) };
  const { usdTry } = references;
  if (id !== 'ons' || !usdTry) return price;
  return {
    ...price,
    usd: { buy: roundTo(exact.buy.div(usdTry), 2), sell: roundTo(exact.sell.div(usdTry), 2) },
  };
}

/** Gram gold in dollars or euros. */
export function inForeignCurrency(liraPrice: number, currencySell: number): number {
  return roundTo(new Big(liraPrice).div(currencySell), 2);
}
