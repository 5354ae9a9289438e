import Big from 'big.js';

type Amount = Big | number;

/** The one rounding step of a calculation: half up, from decimals to the plain number the API carries. */
export function roundTo(value: Amount, places: number): number {
  // Adding zero turns -0 into 0.
  return Number(new Big(value).round(places, Big.roundHalfUp).toString()) + 0;
}

export function sumOf(values: readonly Amount[]): Big {
  return values.reduce<Big>((total, value) => total.plus(value), new Big(0));
}

export function difference(value: number, base: number): number {
  return Number(new Big(value).minus(base).toString()) + 0;
}

export function percentChange(value: Amount, base: Amount): number {
  return roundTo(new Big(value).minus(base).times(100).div(base), 2);
}

/** Compared before any rounding: a move of 5.004% is over 5%. */
export function movedMoreThan(value: Amount, base: Amount, percent: number): boolean {
  return new Big(value).minus(base).abs().times(100).gt(new Big(base).times(percent));
}

export function raisedByPercent(value: Amount, percent: number): Big {
  return new Big(percent).times(0.01).plus(1).times(value);
}

export function fitsPlaces(value: number, places: number): boolean {
  return Number.isFinite(value) && roundTo(value, places) === value;
}
