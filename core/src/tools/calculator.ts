import { sumOf } from '../common/decimal';
import type { ItemId, Side } from '../prices/items';
import type { PriceItem } from '../prices/schemas';
import { liraFor, quantityProblem } from './quantities';

export const MAX_CALC_ROWS = 30;

export interface CalcRow {
  itemId: ItemId;
  /** Null while nothing is typed. */
  qty: number | null;
}

type SideAmounts = Record<Side, number>;
type Prices = readonly PriceItem[];

/** Undefined for a row that is blank, outside the limits or without a price. */
export function rowAmounts({ itemId, qty }: CalcRow, prices: Prices): SideAmounts | undefined {
  const price = prices.find(({ id }) => id === itemId);
  if (!price || qty === null || quantityProblem(price, qty)) return undefined;
  return { buy: liraFor(qty, price.buy), sell: liraFor(qty, price.sell) };
}

/** The sums of the rows as they are shown, and how many filled rows could not be counted. */
export function calculate(
  rows: readonly CalcRow[],
  prices: Prices,
): { totals?: SideAmounts; leftOut: number } {
  const filled = rows.filter((row) => row.qty !== null);
  const counted = filled.flatMap((row) => rowAmounts(row, prices) ?? []);
  const total = (side: Side): number => sumOf(counted.map((amounts) => amounts[side])).toNumber();
  return {
    totals: counted.length > 0 ? { buy: total('buy'), sell: total('sell') } : undefined,
    leftOut: filled.length - counted.length,
  };
}
