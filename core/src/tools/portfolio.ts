import { difference, percentChange, sumOf } from '../common/decimal';
import type { PriceItem } from '../prices/schemas';
import type { Holding } from './holding';
import { liraFor } from './quantities';

export interface Gain {
  cost: number;
  /** Negative for a loss. */
  profit: number;
  /** Undefined when the cost is zero, as for a gift. */
  percent?: number;
}

export interface Valuation {
  value: number;
  /** Undefined where no cost was given. */
  gain?: Gain;
}

interface PortfolioValuation {
  /** Undefined while no holding has a price. */
  total?: Valuation;
  /** The part of the value that the profit is about, when some holdings have no cost. */
  costedValue?: number;
  /** How many holdings are left out for want of a price. */
  unpriced: number;
}

type Prices = readonly Pick<PriceItem, 'id' | 'buy'>[];

function gainOf(value: number, cost: number): Gain {
  return {
    cost,
    profit: difference(value, cost),
    percent: cost > 0 ? percentChange(value, cost) : undefined,
  };
}

/** At the shop's buy price; undefined while the item has none. */
export function valueHolding({ itemId, qty, unitCost }: Holding, prices: Prices): Valuation | undefined {
  const price = prices.find(({ id }) => id === itemId);
  if (!price) return undefined;
  const value = liraFor(qty, price.buy);
  return { value, gain: unitCost === null ? undefined : gainOf(value, liraFor(qty, unitCost)) };
}

export function valuePortfolio(holdings: readonly Holding[], prices: Prices): PortfolioValuation {
  const priced = holdings.flatMap((holding) => valueHolding(holding, prices) ?? []);
  const costed = priced.filter(({ gain }) => gain);
  const valueOf = (rows: Valuation[]): number => sumOf(rows.map(({ value }) => value)).toNumber();
  const cost = sumOf(costed.flatMap(({ gain }) => gain?.cost ?? [])).toNumber();
  const gain = costed.length > 0 ? gainOf(valueOf(costed), cost) : undefined;
  return {
    total: priced.length > 0 ? { value: valueOf(priced), gain } : undefined,
    costedValue: gain && costed.length < priced.length ? valueOf(costed) : undefined,
    unpriced: holdings.length - priced.length,
  };
}
