import Big from 'big.js';
import { difference } from '../common/decimal';
import type { BoardRow, ItemId } from '../prices/items';
import {
  amountProblem,
  LIRA_PLACES,
  liraFor,
  MAX_QUANTITY,
  quantityPlaces,
  quantityProblem,
  type AmountProblem,
} from './quantities';

export interface ConverterEntry {
  itemId: ItemId;
  /** Which of the two was typed. */
  from: 'quantity' | 'lira';
  amount: number | null;
}

export interface Conversion {
  qty: number;
  /** What `qty` sells for. */
  lira: number;
  /** What is left of the typed lira. */
  remainder: number;
}

/** Neither a result nor a problem while nothing is typed or the item has no price. */
export function convert(
  { from, amount }: ConverterEntry,
  row: BoardRow,
  sell: number | undefined,
): { result?: Conversion; problem?: AmountProblem } {
  if (amount === null) return {};
  const problem =
    from === 'quantity'
      ? quantityProblem(row, amount)
      : amountProblem(amount, LIRA_PLACES, sell === undefined ? Infinity : liraFor(MAX_QUANTITY, sell));
  if (problem || sell === undefined) return { problem };

  if (from === 'quantity') return { result: { qty: amount, lira: liraFor(amount, sell), remainder: 0 } };
  // Rounded down, so that the money always covers what is shown.
  const qty = new Big(amount).div(sell).round(quantityPlaces(row), Big.roundDown).toNumber();
  const lira = liraFor(qty, sell);
  return { result: { qty, lira, remainder: difference(amount, lira) } };
}
