import Big from 'big.js';
import { fitsPlaces, roundTo } from '../common/decimal';
import type { FieldProblem } from '../common/problems';
import type { BoardRow } from '../prices/items';

export const MAX_QUANTITY = 100_000;
export const LIRA_PLACES = 2;

const UNIT_PLACES = { gram: 3, piece: 0, ons: 3, usd: 2, eur: 2, unknown: 3 } as const;

export type AmountProblem = Omit<FieldProblem, 'field'>;

/** What an item is counted in. */
export function unitOf({ id, group, unitGrams }: BoardRow): keyof typeof UNIT_PLACES {
  if (id === 'ons' || id === 'usd' || id === 'eur') return id;
  if (unitGrams === null) return 'unknown';
  return group === 'coin' || unitGrams !== 1 ? 'piece' : 'gram';
}

export function quantityPlaces(row: BoardRow): number {
  return UNIT_PLACES[unitOf(row)];
}

/** Why a figure is not one from 0 to `max` with at most `places` decimals. */
export function amountProblem(value: number, places: number, max: number): AmountProblem | undefined {
  if (Number.isNaN(value)) return { problem: 'not_a_number' };
  if (value < 0) return { problem: 'too_small', limit: 0 };
  if (value > max) return { problem: 'too_big', limit: max };
  if (fitsPlaces(value, places)) return undefined;
  return places === 0 ? { problem: 'whole_number' } : { problem: 'too_many_decimals', limit: places };
}

export function quantityProblem(row: BoardRow, qty: number): AmountProblem | undefined {
  return amountProblem(qty, quantityPlaces(row), MAX_QUANTITY);
}

/** A quantity at a unit price, to the kuruş. */
export function liraFor(qty: number, unitPrice: number): number {
  return roundTo(new Big(qty).times(unitPrice), LIRA_PLACES);
}
