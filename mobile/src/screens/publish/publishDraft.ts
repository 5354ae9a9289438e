import { difference } from '@gold-shop/core/common/decimal';
import { problemOf, type FieldProblem } from '@gold-shop/core/common/problems';
import { isDelayed } from '@gold-shop/core/prices/freshness';
import type { ItemId, Margin, Side } from '@gold-shop/core/prices/items';
import { isSameMargin, type MarginField } from '@gold-shop/core/prices/margins';
import {
  derivePrice,
  REFERENCES,
  type BuySell,
  type Reference,
  type ReferenceValues,
} from '@gold-shop/core/prices/pricing';
import type { PricingInputs } from '@gold-shop/core/prices/publishPlan';
import {
  marginSchema,
  overrideSchema,
  referencesSchema,
  type PublishRequest,
} from '@gold-shop/core/prices/publishSchemas';
import { referenceValuesOf, timeOfReference } from '@gold-shop/core/prices/references';
import type { z } from 'zod';
import { typedMargin, type Typed } from '../../components/pricing/marginDraft';

export interface ItemDraft {
  margin?: Typed<MarginField>;
  /** Both sides emptied clears the override. */
  override?: Typed<Side>;
  /** What was in force when the person began typing in this row. */
  seen?: { margin?: Margin; override: BuySell | null };
}

/** Only what a person has typed on Price Publish. Everything else follows the live pricing. */
export interface PublishDraft {
  references: Typed<Reference>;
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

/** Emptying the silver field only leaves silver out. Emptying `hasTry` returns to the formula, if it is in use. */
function typedReference(
  pricing: PricingInputs,
  draft: PublishDraft,
  name: Reference,
): number | null | undefined {
  const leftOutIfEmpty = name === 'xagUsd' || (name === 'hasTry' && !pricing.references.hasTry);
  return leftOutIfEmpty ? (draft.references[name] ?? undefined) : draft.references[name];
}

export function hasTypedReferences(pricing: PricingInputs, draft: PublishDraft): boolean {
  return REFERENCES.some((name) => typedReference(pricing, draft, name) !== undefined);
}

/** Unasked, silver is not renewed once it has fallen behind gold, nor when it is late and others are retyped. */
export function renewsSilver(pricing: PricingInputs, draft: PublishDraft, nowMs: number): boolean {
  const { references } = pricing;
  if (!references.xagUsd || draft.references.xagUsd !== undefined) return false;
  const silverAt = timeOfReference(references.xagUsd);
  const passedOver = hasTypedReferences(pricing, draft) && isDelayed(new Date(silverAt), nowMs);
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
  const prefilled = REFERENCES.filter((name) =>
    name === 'xagUsd'
      ? renewsSilver(pricing, draft, nowMs)
      : pricing.references[name] && draft.references[name] === undefined,
  );
  const figures = REFERENCES.map((name) => [
    name,
    prefilled.includes(name) ? pricing.references[name]?.value : typedReference(pricing, draft, name),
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
  if (hasTypedReferences(pricing, draft)) return undefined;
  const { request } = readReferences(pricing, draft, nowMs);
  return request.references && request;
}

/** The request that a draft stands for. It carries references only if one of them was typed. */
export function readDraft(pricing: PricingInputs, draft: PublishDraft, nowMs: number): DraftReading {
  const { request, problems }: DraftReading = hasTypedReferences(pricing, draft)
    ? readReferences(pricing, draft, nowMs)
    : { request: {}, problems: [] };
  const values: ReferenceValues = referenceValuesOf(pricing.references);
  for (const name of REFERENCES)
    if (request.references?.[name] !== undefined) values[name] = request.references[name];

  for (const row of pricing.rows) {
    const { id } = row;
    const { margin: marginDraft, override: typed = {} } = draft.items[id] ?? {};
    const held = pricing.margins[id];
    if (!held) continue;
    const margin =
      marginDraft && checked(marginSchema, typedMargin(held, marginDraft), `margins.${id}`, problems);
    if (margin && !isSameMargin(margin, held)) request.margins = { ...request.margins, [id]: margin };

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
