import Big from 'big.js';
import { movedMoreThan, percentChange, roundTo } from '../common/decimal';
import { CURRENCIES, rowName, rowOf, type BoardRow, type Currency, type ItemId, type Side } from './items';
import type { BuySell, DerivedPrice } from './pricing';
import type { Concern, References } from './publishSchemas';

export type ItemPrice = DerivedPrice & { id: ItemId };

/** One figure that a publish changes. */
export interface PriceMove {
  itemId: ItemId;
  currency: Currency;
  side: Side;
  previous: number;
  current: number;
}

export const PLAUSIBLE_RANGES = { euro_dollar_parity: [0.5, 2], gold_silver_ratio: [10, 200] } as const;
const SAME_CONCERN_PCT = 0.5;

export function figuresIn<Quote extends BuySell = BuySell>(
  price: NoInfer<Quote & { usd?: Quote }> | undefined,
  currency: Currency,
): Quote | undefined {
  return currency === 'USD' ? price?.usd : price;
}

/** Per item: TRY before USD, sell before buy. An item's first price is not a move. */
export function movesBetween(before: readonly ItemPrice[], after: readonly ItemPrice[]): PriceMove[] {
  return after.flatMap((price) => {
    const earlier = before.find(({ id }) => id === price.id);
    return CURRENCIES.flatMap((currency) => {
      const [from, to] = [figuresIn(earlier, currency), figuresIn(price, currency)];
      if (!from || !to) return [];
      return (['sell', 'buy'] as const)
        .filter((side) => from[side] !== to[side])
        .map((side) => ({ itemId: price.id, currency, side, previous: from[side], current: to[side] }));
    });
  });
}

function sizeOf(concern: Concern): Big {
  return concern.kind === 'large_move' ? new Big(concern.to).div(concern.from) : new Big(concern.value);
}

const subjectOf = (concern: Concern): string =>
  concern.kind === 'large_move' ? concern.itemId : concern.kind;

/** Whoever has seen the one knows the other, give or take the market's own small steps. */
function tellsTheSame(seen: Concern, other: Concern): boolean {
  return (
    subjectOf(seen) === subjectOf(other) && !movedMoreThan(sizeOf(other), sizeOf(seen), SAME_CONCERN_PCT)
  );
}

/** Figures of an item that move together are one concern. */
export function largeMoves(moves: readonly PriceMove[], maxMovePct: number): Concern[] {
  const concerns: Concern[] = [];
  for (const { previous: from, current: to, ...figure } of moves) {
    if (!movedMoreThan(to, from, maxMovePct)) continue;
    const concern: Concern = { kind: 'large_move', ...figure, from, to, movePct: percentChange(to, from) };
    if (!isCoveredBy(concerns, concern)) concerns.push(concern);
  }
  return concerns;
}

export function isCoveredBy(seen: readonly Concern[], concern: Concern): boolean {
  return seen.some((other) => tellsTheSame(other, concern));
}

function ratioOutside(top: number, bottom: number, [low, high]: readonly [number, number]): number | null {
  const ratio = new Big(top).div(bottom);
  // Capped so that an absurdly small reference still gives a number JSON can carry.
  return ratio.lt(low) || ratio.gt(high) ? Math.min(roundTo(ratio, 4), Number.MAX_SAFE_INTEGER) : null;
}

/** Only figures sent together are compared, so an old silver reference never halts gold. */
export function implausibleRatios({ xauUsd, xagUsd, usdTry, eurTry }: References): Concern[] {
  const concerns: Concern[] = [];
  const parity = ratioOutside(eurTry, usdTry, PLAUSIBLE_RANGES.euro_dollar_parity);
  if (parity !== null) concerns.push({ kind: 'euro_dollar_parity', value: parity });
  const metals =
    xagUsd === undefined ? null : ratioOutside(xauUsd, xagUsd, PLAUSIBLE_RANGES.gold_silver_ratio);
  if (metals !== null) concerns.push({ kind: 'gold_silver_ratio', value: metals });
  return concerns;
}

export function isAboutSilver(concern: Concern): boolean {
  return concern.kind === 'large_move' ? concern.itemId === 'gumus' : concern.kind === 'gold_silver_ratio';
}

/** English, for API clients and the feed's log; the app words concerns itself. */
export function describeConcern(concern: Concern, rows: readonly BoardRow[]): string {
  switch (concern.kind) {
    case 'large_move': {
      const { itemId, side, from, to, currency, movePct } = concern;
      return `${rowName(rowOf(rows, itemId), 'en')} ${side} would move ${movePct}%, from ${from} to ${to} ${currency}`;
    }
    case 'euro_dollar_parity':
      return `EUR/USD would be ${concern.value}, outside ${PLAUSIBLE_RANGES[concern.kind].join('–')}`;
    case 'gold_silver_ratio':
      return `Gold/silver would be ${concern.value}, outside ${PLAUSIBLE_RANGES[concern.kind].join('–')}`;
  }
}
