import { difference } from '@gold-shop/core/common/decimal';
import { problemOf, type FieldProblem } from '@gold-shop/core/common/problems';
import { isDelayed } from '@gold-shop/core/prices/freshness';
import type { ItemId, Side } from '@gold-shop/core/prices/items';
import { derivePrice, SERIES, type BuySell, type Series } from '@gold-shop/core/prices/pricing';
import type { PricingInputs } from '@gold-shop/core/prices/publishPlan';
import {
  marginSchema,
  overrideSchema,
  referencesSchema,
  type PublishRequest,
} from '@gold-shop/core/prices/publishSchemas';
import { referenceValuesOf, timeOfReference } from '@gold-shop/core/prices/references';
import type { z } from 'zod';

/** A figure is absent until its field is touched, null while empty and NaN while unreadable. */
type Typed<Field extends string> = Partial<Record<Field, number | null>>;

export interface ItemDraft {
  margin?: Typed<Side>;
  /** Both sides emptied clears the override. */
  override?: Typed<Side>;
}

/** Only what a person has typed on Price Publish. Everything else follows the live pricing. */
export interface PublishDraft {
  references: Typed<Series>;
  items: Partial<Record<ItemId, ItemDraft>>;
  /** Their own choice of whether an untouched silver reference is renewed with the others. */
  renewSilver?: boolean;
}

interface DraftReading {
  /** The parts of the draft that are valid. */
  request: PublishRequest;
  problems: FieldProblem[];
}

export const EMPTY_DRAFT: PublishDraft = { references: {}, items: {} };
export const CLEARED_OVERRIDE: ItemDraft['override'] = { buy: null, sell: null };

/** Silver is optional, so emptying its field only leaves it out. */
export function hasTypedReferences({ references }: PublishDraft): boolean {
  return SERIES.some(
    (series) => references[series] !== undefined && !(series === 'xagUsd' && references[series] === null),
  );
}

/** Unasked, silver is not renewed once it has fallen behind gold, nor when it is late and others are retyped. */
export function renewsSilver({ references }: PricingInputs, draft: PublishDraft, nowMs: number): boolean {
  if (!references.xagUsd || draft.references.xagUsd !== undefined) return false;
  const silverAt = timeOfReference(references.xagUsd);
  const passedOver = hasTypedReferences(draft) && isDelayed(new Date(silverAt), nowMs);
  return draft.renewSilver ?? (silverAt >= timeOfReference(references.xauUsd) && !passedOver);
}

/** Typing one side moves the other by as much. */
function keepingSpread({ buy = null, sell = null }: Typed<Side>, base: BuySell | null): Typed<Side> {
  if (!base) return { buy, sell };
  const spread = difference(base.sell, base.buy);
  const beside = (typed: number | null, gap: number): number | null =>
    typed === null || Number.isNaN(typed) ? null : difference(typed, gap);
  return { buy: buy ?? beside(sell, spread), sell: sell ?? beside(buy, -spread) };
}

/** The checked value. What is wrong with it goes to `problems`, under the request's own field names. */
function checked<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  path: string,
  problems: FieldProblem[],
): Value | undefined {
  const { data, error } = schema.safeParse(input);
  for (const { field, ...problem } of error?.issues.map(problemOf) ?? []) {
    problems.push({ field: `${path}.${field}`, ...problem });
  }
  return data;
}

function readReferences(pricing: PricingInputs, draft: PublishDraft, nowMs: number): DraftReading {
  const prefilled = SERIES.filter((series) =>
    series === 'xagUsd' ? renewsSilver(pricing, draft, nowMs) : draft.references[series] === undefined,
  );
  const figures = SERIES.map((series) => [
    series,
    prefilled.includes(series) ? pricing.references[series]?.value : (draft.references[series] ?? undefined),
  ]);
  const problems: FieldProblem[] = [];
  const references = checked(referencesSchema, Object.fromEntries(figures), 'references', problems);
  return { request: references ? { references, prefilled } : {}, problems };
}

/** Vouches for the references as they stand. There is none to make once one is typed, or before the first. */
export function reconfirmation(
  pricing: PricingInputs,
  draft: PublishDraft,
  nowMs: number,
): PublishRequest | undefined {
  if (hasTypedReferences(draft)) return undefined;
  const { request } = readReferences(pricing, draft, nowMs);
  return request.references && request;
}

/** The request that a draft stands for. It carries references only if one of them was typed. */
export function readDraft(pricing: PricingInputs, draft: PublishDraft, nowMs: number): DraftReading {
  const { request, problems }: DraftReading = hasTypedReferences(draft)
    ? readReferences(pricing, draft, nowMs)
    : { request: {}, problems: [] };
  const values = referenceValuesOf(pricing.references);
  for (const series of SERIES) values[series] = request.references?.[series] ?? values[series];

  for (const row of pricing.rows) {
    const { id } = row;
    const { margin: typedMargin = {}, override: typed = {} } = draft.items[id] ?? {};
    const held = pricing.margins[id];
    if (!held) continue;
    const { buy: buyPct = held.buyPct, sell: sellPct = held.sellPct } = typedMargin;
    if (buyPct !== held.buyPct || sellPct !== held.sellPct) {
      const margin = checked(marginSchema, { buyPct, sellPct }, `margins.${id}`, problems);
      if (margin) request.margins = { ...request.margins, [id]: margin };
    }

    if (typeof (typed.buy ?? typed.sell) === 'number') {
      const base = derivePrice(row, values, request.margins?.[id] ?? held, pricing.overrides[id]);
      const override = checked(overrideSchema, keepingSpread(typed, base), `overrides.${id}`, problems);
      if (override) request.overrides = { ...request.overrides, [id]: override };
    } else if (typed.buy === null && typed.sell === null && pricing.overrides[id]) {
      request.overrides = { ...request.overrides, [id]: null };
    }
  }
  return { request, problems };
}
