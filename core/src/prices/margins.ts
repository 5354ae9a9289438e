import Big from 'big.js';
import { raisedByPercent } from '../common/decimal';
import { pricePlaces, type BoardRow, type Margin, type Side } from './items';
import { formulaValue, sidePrice, type ReferenceValues } from './pricing';

export const MARGIN_FIELDS = ['buyPct', 'sellPct', 'buyTry', 'sellTry', 'roundTo'] as const;
export type MarginField = (typeof MARGIN_FIELDS)[number];

export const MARGIN_UNITS = ['Pct', 'Try'] as const;
export type MarginUnit = (typeof MARGIN_UNITS)[number];

/** Enough to reach any price under a million lira to the kuruş. */
export const MARGIN_PCT_PLACES = 6;

export function isSameMargin(one: Margin | undefined, other: Margin | undefined): boolean {
  return MARGIN_FIELDS.every((field) => (one?.[field] ?? 0) === (other?.[field] ?? 0));
}

/**
 * The percentage or the lira that gives one side the wanted price, with the rest of the margin unchanged
 * and no more decimals than it takes. Undefined while a reference is missing.
 */
export function marginForPrice(
  row: BoardRow,
  references: ReferenceValues,
  margin: Margin,
  { side, unit, price }: { side: Side; unit: MarginUnit; price: number },
): number | undefined {
  const value = formulaValue(row, references);
  if (!value?.gt(0)) return undefined;
  const exact =
    unit === 'Try'
      ? new Big(price).minus(raisedByPercent(value, margin[`${side}Pct`]))
      : new Big(price)
          .minus(margin[`${side}Try`] ?? 0)
          .div(value)
          .minus(1)
          .times(100);

  const mostPlaces = unit === 'Try' ? pricePlaces(row.id) : MARGIN_PCT_PLACES;
  const rounded = (places: number, mode: Big.RoundingMode): number =>
    exact.round(places, mode).toNumber() + 0;
  for (let places = 2; places <= mostPlaces; places++) {
    // With a rounding step, only one direction reaches the price.
    for (const mode of [Big.roundHalfUp, Big.roundDown, Big.roundUp]) {
      const candidate = { ...margin, [`${side}${unit}`]: rounded(places, mode) };
      if (sidePrice(row, references, candidate, side) === price) return rounded(places, mode);
    }
  }
  return rounded(mostPlaces, Big.roundHalfUp);
}

/** The value of a pure gram at which a gold row with this margin sells at `sell`. */
export function baseBehindSell(row: BoardRow, margin: Margin | undefined, sell: number): number | null {
  const perLira = formulaValue(row, { hasTry: 1 }, margin?.sellPct);
  return (
    perLira &&
    new Big(sell)
      .minus(margin?.sellTry ?? 0)
      .div(perLira)
      .toNumber()
  );
}
