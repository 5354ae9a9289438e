import { movedMoreThan, percentChange } from '../common/decimal';
import type { FieldProblem } from '../common/problems';
import type { ItemId } from './items';
import { derivePrice, referenceProduct, SERIES, seriesUsedBy, type Series } from './pricing';
import {
  implausibleRatios,
  isAboutSilver,
  largeMoves,
  movesBetween,
  type ItemPrice,
  type PriceMove,
} from './publishConcerns';
import type { Concern, Pricing, PublishRequest, References } from './publishSchemas';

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

const MAX_CLOCK_LEAD_MS = 30_000;
const MAX_OVERRIDE_DRIFT_PCT = 1;

const toInstant = (ms: number): string => new Date(ms).toISOString();

export function referenceValuesOf(references: PricingInputs['references']): Partial<Record<Series, number>> {
  return Object.fromEntries(Object.entries(references).map(([series, { value }]) => [series, value]));
}

function latestAsOf(references: PricingInputs['references']): number {
  return Math.max(...Object.values(references).map(({ asOf }) => Date.parse(asOf)));
}

function nextReferences(
  held: PricingInputs['references'],
  { references: sent, prefilled }: PublishRequest,
  nowMs: number,
): PricingInputs['references'] {
  if (!sent) return held;
  // Without a time of its own a tick is the latest, even after a source whose clock runs ahead.
  const asOf = toInstant(sent.asOf ? Date.parse(sent.asOf) : Math.max(nowMs, latestAsOf(held)));
  const next = { ...held };
  for (const series of SERIES) {
    const value = sent[series];
    const overtaken = prefilled?.includes(series) && held[series] && held[series].value !== value;
    if (value !== undefined && !overtaken) next[series] = { value, asOf, receivedAt: toInstant(nowMs) };
  }
  return next;
}

/** A source's clock running ahead earns no extra freshness. */
export function timeOfReference(reference: PricingInputs['references'][Series]): number {
  return reference ? Math.min(Date.parse(reference.asOf), Date.parse(reference.receivedAt)) : 0;
}

/** The time of the item's oldest reference. */
function referencedAt(id: ItemId, references: PricingInputs['references']): number {
  return Math.min(...seriesUsedBy(id).map((series) => timeOfReference(references[series])));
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

function requestProblems(pricing: PricingInputs, request: PublishRequest, nowMs: number): FieldProblem[] {
  const problems: FieldProblem[] = [];
  for (const part of ['margins', 'overrides'] as const) {
    for (const id of Object.keys(request[part] ?? {})) {
      if (!pricing.rows.some((row) => row.id === id))
        problems.push({ field: `${part}.${id}`, problem: 'unknown' });
    }
  }
  if (request.references?.asOf) {
    const [field, asOf] = ['references.asOf', Date.parse(request.references.asOf)];
    if (asOf > nowMs + MAX_CLOCK_LEAD_MS) problems.push({ field, problem: 'time_ahead' });
    if (asOf < latestAsOf(pricing.references)) problems.push({ field, problem: 'time_out_of_order' });
    // Phones and the database disagree about dates this early, and no source sends one on purpose.
    else if (asOf < 0) problems.push({ field, problem: 'invalid' });
  }
  return problems;
}

function zeroPriceProblems(prices: readonly PlannedPrice[], request: PublishRequest): FieldProblem[] {
  const fields = prices
    .filter(({ buy, usd }) => buy === 0 || usd?.buy === 0)
    .map(({ id }) => {
      if (request.overrides?.[id] !== undefined) return `overrides.${id}.buy`;
      return request.references ? `references.${seriesUsedBy(id)[0]}` : `margins.${id}.buyPct`;
    });
  return [...new Set(fields)].map((field) => ({ field, problem: 'price_rounds_to_zero' }));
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
  const next = nextPricing(pricing, request, nowMs);
  const prices = pricesAt(next, current);
  const moves = movesBetween(current, prices);
  return {
    pricing: next,
    prices,
    moves,
    problems: [...requestProblems(pricing, request, nowMs), ...zeroPriceProblems(prices, request)],
    concerns: [
      ...(request.references ? implausibleRatios(request.references) : []),
      ...largeMoves(moves, pricing.maxMovePct),
    ],
  };
}

/** A feed cannot confirm, so a doubtful silver reference is left out rather than halting gold. */
export function planFeedTick(
  pricing: PricingInputs,
  current: readonly PlannedPrice[],
  references: References,
  nowMs: number,
): PublishPlan & { silverRefused?: Concern[] } {
  const plan = planPublish(pricing, current, { references }, nowMs);
  const silverRefused = plan.concerns.filter(isAboutSilver);
  if (references.xagUsd === undefined || silverRefused.length === 0) return plan;
  const withoutSilver = { references: { ...references, xagUsd: undefined } };
  return { ...planPublish(pricing, current, withoutSilver, nowMs), silverRefused };
}
