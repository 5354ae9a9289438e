import { movedMoreThan, percentChange } from '../common/decimal';
import type { FieldProblem } from '../common/problems';
import { oldIfInFuture } from './freshness';
import { SIDES, type ItemId, type Margin } from './items';
import {
  derivePrice,
  referenceProduct,
  REFERENCES,
  referencesUsedBy,
  sidePrice,
  type ReferenceValues,
} from './pricing';
import {
  hiddenReferenceMoves,
  implausibleRatios,
  isAboutSilver,
  largeMoves,
  movesBetween,
  unusualFirstReferences,
  type ItemPrice,
  type PriceMove,
} from './publishConcerns';
import type { Concern, Pricing, PublishRequest, References } from './publishSchemas';
import {
  nextReferences,
  referenceValuesOf,
  timeOfReference,
  timeProblems,
  withoutFutureTimes,
} from './references';

/** Everything that decides prices. */
export type PricingInputs = Pick<Pricing, 'rows' | 'references' | 'margins' | 'overrides' | 'maxMovePct'>;
type Override = PricingInputs['overrides'][ItemId];

/** A board item fits this shape. */
export interface PlannedPrice extends ItemPrice {
  source: 'derived' | 'manual';
  updatedAt: string;
}

export interface PublishPlan {
  pricing: PricingInputs;
  /** Every item that has a price afterwards, in board order. */
  prices: PlannedPrice[];
  moves: PriceMove[];
  /** Any of these refuses the publish. */
  problems: FieldProblem[];
  /** These need a person's confirmation. */
  concerns: Concern[];
}

const MAX_OVERRIDE_DRIFT_PCT = 1;

const toInstant = (ms: number): string => new Date(ms).toISOString();

/** Times stored by a clock that ran fast are made old, so that they neither look fresh nor block a tick. */
export function afterClockCorrection<Inputs extends PricingInputs>(pricing: Inputs, nowMs: number): Inputs {
  const overrides = Object.entries(pricing.overrides).map(
    ([id, override]) => [id, { ...override, setAt: oldIfInFuture(override.setAt, nowMs) }] as const,
  );
  return {
    ...pricing,
    references: withoutFutureTimes(pricing.references, nowMs),
    overrides: Object.fromEntries(overrides),
  };
}

/** The time of the item's oldest reference. */
function referencedAt(id: ItemId, references: PricingInputs['references']): number {
  const used = referencesUsedBy(id, referenceValuesOf(references));
  return Math.min(...used.map((name) => timeOfReference(references[name])));
}

/** Once past the drift limit, an override ages until a person looks at it, even if the market returns. */
function withDrift(id: ItemId, override: Override, values: Override['basis']): Override {
  const [then, now] = [referenceProduct(id, override.basis), referenceProduct(id, values)];
  if (!now) return override;
  // It was set before its references existed, so nothing shows that it still suits the market.
  if (!then) return { ...override, ageing: true };
  return {
    ...override,
    driftPct: percentChange(now, then),
    ageing: override.ageing || movedMoreThan(now, then, MAX_OVERRIDE_DRIFT_PCT),
  };
}

function nextPricing(pricing: PricingInputs, request: PublishRequest, nowMs: number): PricingInputs {
  const references = nextReferences(pricing.references, request, nowMs);
  const basis = referenceValuesOf(references);
  const margins = { ...pricing.margins, ...request.margins };
  const overrides: PricingInputs['overrides'] = {};
  for (const { id } of pricing.rows) {
    const sent = request.overrides?.[id];
    if (sent === null) continue;
    const override = sent
      ? { ...sent, setAt: toInstant(nowMs), basis, driftPct: null, ageing: false }
      : pricing.overrides[id];
    if (override) overrides[id] = withDrift(id, override, basis);
  }
  return { rows: pricing.rows, references, margins, overrides, maxMovePct: pricing.maxMovePct };
}

/** The prices that the inputs give. `current` tells only when an ageing override was last renewed. */
export function pricesAt(pricing: PricingInputs, current: readonly PlannedPrice[]): PlannedPrice[] {
  const values = referenceValuesOf(pricing.references);
  return pricing.rows.flatMap((row): PlannedPrice | [] => {
    const { id } = row;
    const override = pricing.overrides[id];
    const price = derivePrice(row, values, pricing.margins[id], override);
    if (!price) return [];
    const referenced = referencedAt(id, pricing.references);
    if (!override) return { id, ...price, source: 'derived', updatedAt: toInstant(referenced) };

    const shown = current.find((item) => item.id === id)?.updatedAt ?? override.setAt;
    const renewed = override.ageing ? Date.parse(shown) : referenced;
    const updatedAt = toInstant(Math.max(Date.parse(override.setAt), renewed));
    return { id, ...price, source: 'manual', updatedAt };
  });
}

function unknownRows({ rows }: PricingInputs, request: PublishRequest): FieldProblem[] {
  return (['margins', 'overrides'] as const).flatMap((part) =>
    Object.keys(request[part] ?? {})
      .filter((id) => !rows.some((row) => row.id === id))
      .map((id) => ({ field: `${part}.${id}`, problem: 'unknown' as const })),
  );
}

const buyFieldOf = (id: ItemId, margin: Margin | undefined): string =>
  `margins.${id}.${margin?.buyTry ? 'buyTry' : 'buyPct'}`;

function crossedMargins({ rows, references }: PricingInputs, { margins }: PublishRequest): FieldProblem[] {
  const values = referenceValuesOf(references);
  return rows.flatMap((row): FieldProblem | [] => {
    const margin = margins?.[row.id];
    const [buy, sell] = SIDES.map((side) => margin && sidePrice(row, values, margin, side));
    return buy && sell && buy > sell ? { field: buyFieldOf(row.id, margin), problem: 'buy_above_sell' } : [];
  });
}

function zeroPrices(
  prices: readonly PlannedPrice[],
  pricing: PricingInputs,
  request: PublishRequest,
): FieldProblem[] {
  const fields = prices
    .filter(({ buy, usd }) => buy <= 0 || usd?.buy === 0)
    .map(({ id }) => {
      if (request.overrides?.[id] !== undefined) return `overrides.${id}.buy`;
      const margin = request.margins?.[id];
      if (margin?.roundTo) return `margins.${id}.roundTo`;
      if (margin || !request.references) return buyFieldOf(id, margin);
      return `references.${referencesUsedBy(id, referenceValuesOf(pricing.references))[0]}`;
    });
  return [...new Set(fields)].map((field) => ({ field, problem: 'price_rounds_to_zero' }));
}

function concernsOf(
  held: PricingInputs,
  next: PricingInputs,
  sent: References | undefined,
  moves: readonly PriceMove[],
): Concern[] {
  const large = largeMoves(moves, next.maxMovePct);
  if (!sent) return large;
  const [before, after] = [referenceValuesOf(held.references), referenceValuesOf(next.references)];
  const movedRows = large.flatMap((concern) =>
    concern.kind === 'large_move' && !next.overrides[concern.itemId] ? concern.itemId : [],
  );
  return [
    ...unusualFirstReferences(before, sent),
    ...implausibleRatios(sent),
    ...hiddenReferenceMoves(before, after, movedRows, next.maxMovePct),
    ...large,
  ];
}

/**
 * What a request that passed `publishRequestSchema` would do. The server publishes this plan and
 * the staff screen previews it, so the two cannot disagree.
 */
export function planPublish(
  pricing: PricingInputs,
  current: readonly PlannedPrice[],
  request: PublishRequest,
  nowMs: number,
): PublishPlan {
  const held = afterClockCorrection(pricing, nowMs);
  const shown = current.map((price) => ({ ...price, updatedAt: oldIfInFuture(price.updatedAt, nowMs) }));
  const next = nextPricing(held, request, nowMs);
  const prices = pricesAt(next, shown);
  const moves = movesBetween(current, prices);
  return {
    pricing: next,
    prices,
    moves,
    problems: [
      ...unknownRows(held, request),
      ...(request.references ? timeProblems(held.references, request.references, nowMs) : []),
      ...crossedMargins(next, request),
      ...zeroPrices(prices, next, request),
    ],
    concerns: concernsOf(held, next, request.references, moves),
  };
}

function repeats(tick: References, earlier: ReferenceValues | null | undefined): boolean {
  return REFERENCES.every((name) => tick[name] === undefined || tick[name] === earlier?.[name]);
}

/**
 * A feed cannot confirm, so a doubtful silver reference is left out rather than halting gold.
 * Repeated figures without the source's own time change nothing: the source is frozen or the market closed.
 */
export function planFeedTick(
  pricing: PricingInputs & { lastTick?: ReferenceValues | null },
  current: readonly PlannedPrice[],
  tick: References,
  nowMs: number,
): PublishPlan & { silverRefused?: Concern[] } {
  const planOf = (references?: References): PublishPlan =>
    planPublish(pricing, current, { references }, nowMs);
  // Only staff return to the formula.
  if (tick.hasTry === null)
    return { ...planOf(), problems: [{ field: 'references.hasTry', problem: 'not_a_number' }] };

  const whole = planOf(tick);
  const silverRefused = tick.xagUsd === undefined ? [] : whole.concerns.filter(isAboutSilver);
  const taken = silverRefused.length > 0 ? { ...tick, xagUsd: undefined } : tick;
  const frozen =
    !tick.asOf && (repeats(taken, referenceValuesOf(pricing.references)) || repeats(taken, pricing.lastTick));
  const plan = frozen ? planOf() : taken === tick ? whole : planOf(taken);
  return {
    ...plan,
    concerns: plan.concerns.filter((concern) => !isAboutSilver(concern)),
    ...(silverRefused.length > 0 && { silverRefused }),
  };
}
