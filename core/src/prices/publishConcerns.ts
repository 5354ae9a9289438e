import Big from 'big.js';
import { movedMoreThan, percentChange, roundTo } from '../common/decimal';
import {
  CURRENCIES,
  GRAMS_PER_OUNCE,
  rowName,
  rowOf,
  type BoardRow,
  type Currency,
  type ItemId,
  type Side,
} from './items';
import {
  REFERENCES,
  referencesUsedBy,
  type BuySell,
  type DerivedPrice,
  type Reference,
  type ReferenceValues,
} from './pricing';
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

export const PLAUSIBLE_RANGES = {
  euro_dollar_parity: [0.5, 2],
  gold_silver_ratio: [10, 200],
  has_try_ratio: [0.85, 1.15],
} as const;

/** Wide enough for years of markets, narrow enough to catch a missing or extra digit. */
export const USUAL_RANGES: Record<Reference, readonly [number, number]> = {
  xauUsd: [500, 20_000],
  xagUsd: [8, 500],
  usdTry: [6, 400],
  eurTry: [7, 450],
  hasTry: [1000, 50_000],
};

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
  return 'from' in concern ? new Big(concern.to).div(concern.from) : new Big(concern.value);
}

function subjectOf(concern: Concern): string {
  if (concern.kind === 'large_move') return concern.itemId;
  return 'reference' in concern ? concern.reference : concern.kind;
}

/** Sizes may differ a little, because the market moves while a person reads the question. */
function isSameConcern(seen: Concern, other: Concern): boolean {
  return (
    seen.kind === other.kind &&
    subjectOf(seen) === subjectOf(other) &&
    !movedMoreThan(sizeOf(other), sizeOf(seen), SAME_CONCERN_PCT)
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
  return seen.some((other) => isSameConcern(other, concern));
}

function ratioOutside(
  top: Big | number,
  bottom: Big | number,
  [low, high]: readonly [number, number],
): number | null {
  const ratio = new Big(top).div(bottom);
  // Capped so that an absurdly small reference still gives a number JSON can carry.
  return ratio.lt(low) || ratio.gt(high) ? Math.min(roundTo(ratio, 4), Number.MAX_SAFE_INTEGER) : null;
}

/** Only figures sent together are compared, so an old silver reference never halts gold. */
export function implausibleRatios({ xauUsd, xagUsd, usdTry, eurTry, hasTry }: References): Concern[] {
  const concerns: Concern[] = [];
  const parity = ratioOutside(eurTry, usdTry, PLAUSIBLE_RANGES.euro_dollar_parity);
  if (parity !== null) concerns.push({ kind: 'euro_dollar_parity', value: parity });
  const metals =
    xagUsd === undefined ? null : ratioOutside(xauUsd, xagUsd, PLAUSIBLE_RANGES.gold_silver_ratio);
  if (metals !== null) concerns.push({ kind: 'gold_silver_ratio', value: metals });
  const local = hasTry
    ? ratioOutside(
        new Big(hasTry).times(GRAMS_PER_OUNCE),
        new Big(xauUsd).times(usdTry),
        PLAUSIBLE_RANGES.has_try_ratio,
      )
    : null;
  if (local !== null) concerns.push({ kind: 'has_try_ratio', value: local });
  return concerns;
}

export function isUsual(reference: Reference, value: number): boolean {
  const [low, high] = USUAL_RANGES[reference];
  return value >= low && value <= high;
}

/** A first publish has no earlier figures to compare with. The ratios tie the other references to these two. */
export function unusualFirstReferences(before: ReferenceValues, sent: References): Concern[] {
  return (['xauUsd', 'usdTry'] as const)
    .filter((reference) => !before[reference] && !isUsual(reference, sent[reference]))
    .map((reference) => ({ kind: 'unusual_reference', reference, value: sent[reference] }));
}

/** Large moves of references that none of the `movedRows` shows, as under a manual price. */
export function hiddenReferenceMoves(
  before: ReferenceValues,
  after: ReferenceValues,
  movedRows: readonly ItemId[],
  maxMovePct: number,
): Concern[] {
  const shown = movedRows.flatMap((id) => referencesUsedBy(id, after));
  return REFERENCES.flatMap((reference): Concern | [] => {
    const [from, to] = [before[reference], after[reference]];
    if (!from || !to || shown.includes(reference) || !movedMoreThan(to, from, maxMovePct)) return [];
    return { kind: 'reference_move', reference, from, to, movePct: percentChange(to, from) };
  });
}

export function isAboutSilver(concern: Concern): boolean {
  return ['gumus', 'xagUsd', 'gold_silver_ratio'].includes(subjectOf(concern));
}

/** English, for API clients and the feed's log; the app words concerns itself. */
export function describeConcern(concern: Concern, rows: readonly BoardRow[]): string {
  switch (concern.kind) {
    case 'large_move': {
      const { itemId, side, from, to, currency, movePct } = concern;
      return `${rowName(rowOf(rows, itemId), 'en')} ${side} would move ${movePct}%, from ${from} to ${to} ${currency}`;
    }
    case 'reference_move':
      return `${concern.reference} would move ${concern.movePct}%, from ${concern.from} to ${concern.to}`;
    case 'unusual_reference':
      return `${concern.reference} would be ${concern.value}, outside ${USUAL_RANGES[concern.reference].join('–')}`;
    case 'has_try_ratio':
      return `hasTry would be ${concern.value} times the formula, outside ${PLAUSIBLE_RANGES[concern.kind].join('–')}`;
    case 'euro_dollar_parity':
      return `EUR/USD would be ${concern.value}, outside ${PLAUSIBLE_RANGES[concern.kind].join('–')}`;
    case 'gold_silver_ratio':
      return `Gold/silver would be ${concern.value}, outside ${PLAUSIBLE_RANGES[concern.kind].join('–')}`;
  }
}

const MAX_CONCERNS_DESCRIBED = 3;

export function describeConcerns(concerns: readonly Concern[], rows: readonly BoardRow[]): string {
  const more = concerns.length - MAX_CONCERNS_DESCRIBED;
  const described = concerns
    .slice(0, MAX_CONCERNS_DESCRIBED)
    .map((concern) => describeConcern(concern, rows));
  return `${[...described, ...(more > 0 ? [`and ${more} more`] : [])].join('; ')}.`;
}
