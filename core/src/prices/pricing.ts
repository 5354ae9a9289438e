import Big from 'big.js';
import { raisedByPercent, roundTo } from '../common/decimal';
import { GRAMS_PER_OUNCE, pricePlaces, type BoardRow, type ItemId, type Margin, type Side } from './items';

/** The world market's references. */
export const SERIES = ['xauUsd', 'xagUsd', 'usdTry', 'eurTry'] as const;
export type Series = (typeof SERIES)[number];

export const REFERENCES = [...SERIES, 'hasTry'] as const;
export type Reference = (typeof REFERENCES)[number];
export type ReferenceValues = Partial<Record<Reference, number | null>>;

const MILLI_GRAMS_PER_OUNCE = new Big(GRAMS_PER_OUNCE).times(1000);

export interface BuySell {
  buy: number;
  sell: number;
}

/** TRY prices; the ounce also carries its dollar quote. */
export interface DerivedPrice extends BuySell {
  usd?: BuySell;
}

export function isSamePrice(one: BuySell | null | undefined, other: BuySell | null | undefined): boolean {
  return one?.buy === other?.buy && one?.sell === other?.sell;
}

export function seriesUsedBy(id: ItemId): readonly Series[] {
  if (id === 'usd') return ['usdTry'];
  if (id === 'eur') return ['eurTry'];
  return [id === 'gumus' ? 'xagUsd' : 'xauUsd', 'usdTry'];
}

/** Once `hasTry` is given, it prices all gold but the ounce. */
export function referencesUsedBy(id: ItemId, references: ReferenceValues): readonly Reference[] {
  const series = seriesUsedBy(id);
  return references.hasTry && id !== 'ons' && series.includes('xauUsd') ? ['hasTry'] : series;
}

/** The part of an item's formula that moves, exactly; null while a reference it needs is missing. */
export function referenceProduct(id: ItemId, references: ReferenceValues): Big | null {
  let product = new Big(1);
  for (const name of referencesUsedBy(id, references)) {
    const reference = references[name];
    if (!reference) return null;
    // A metal's product is its lira price per ounce.
    product = product.times(reference).times(name === 'hasTry' ? GRAMS_PER_OUNCE : 1);
  }
  return product;
}

/** The lira value of a pure gram that gold and coin rows are priced from. */
export function goldBase(references: ReferenceValues): number | null {
  const product = referenceProduct('gram', references);
  return product && roundTo(product.div(GRAMS_PER_OUNCE), 8);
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

function unroundedPrice(row: BoardRow, references: ReferenceValues, margin: Margin, side: Side): Big | null {
  return formulaValue(row, references, margin[`${side}Pct`])?.plus(margin[`${side}Try`] ?? 0) ?? null;
}

function roundedPrice(id: ItemId, price: Big, side: Side, step: number | undefined): number {
  const direction = side === 'buy' ? Big.roundDown : Big.roundUp;
  return roundTo(step ? price.div(step).round(0, direction).times(step) : price, pricePlaces(id));
}

/** One side's price by the formula, whatever the other side's is. */
export function sidePrice(
  row: BoardRow,
  references: ReferenceValues,
  margin: Margin,
  side: Side,
): number | null {
  const price = unroundedPrice(row, references, margin, side);
  return price && roundedPrice(row.id, price, side, margin.roundTo);
}

export function derivePrice(
  row: BoardRow,
  references: ReferenceValues,
  margin: Margin | undefined,
  override?: BuySell | null,
): DerivedPrice | null {
  const unrounded = (side: Side): Big | null | undefined =>
    override ? new Big(override[side]) : margin && unroundedPrice(row, references, margin, side);
  const [ownBuy, sell] = [unrounded('buy'), unrounded('sell')];
  if (!ownBuy || !sell) return null;
  // A margin in both percent and lira can cross as the market moves.
  const buy = ownBuy.gt(sell) ? sell : ownBuy;

  const step = override ? undefined : margin?.roundTo;
  const price = {
    buy: roundedPrice(row.id, buy, 'buy', step),
    sell: roundedPrice(row.id, sell, 'sell', step),
  };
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
