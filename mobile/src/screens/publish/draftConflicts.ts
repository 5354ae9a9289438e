import { SIDES, type ItemId } from '@gold-shop/core/prices/items';
import type { PricingInputs } from '@gold-shop/core/prices/publishPlan';
import type { PublishRequest } from '@gold-shop/core/prices/publishSchemas';
import type { Typed } from '../../components/pricing/marginDraft';
import type { ItemDraft, PublishDraft } from './publishDraft';

export function inForce({ margins, overrides }: PricingInputs, id: ItemId): NonNullable<ItemDraft['seen']> {
  const override = overrides[id];
  return { margin: margins[id], override: override ? { buy: override.buy, sell: override.sell } : null };
}

/** Adds what the person saw, so that the server refuses to overwrite a colleague's later change. */
export function withExpected(
  request: PublishRequest,
  { items }: PublishDraft,
  pricing: PricingInputs,
): PublishRequest {
  const expected: Required<NonNullable<PublishRequest['expected']>> = { margins: {}, overrides: {} };
  for (const { id } of pricing.rows) {
    const { margin, override } = items[id]?.seen ?? inForce(pricing, id);
    if (margin && request.margins?.[id]) expected.margins[id] = margin;
    if (request.overrides?.[id] !== undefined) expected.overrides[id] = override;
  }
  return { ...request, expected };
}

/** The same typing, taken as made in view of the current pricing. */
export function seenAgain(draft: PublishDraft): PublishDraft {
  const items = Object.entries(draft.items).map(([id, item]) => [id, { ...item, seen: undefined }] as const);
  return { ...draft, items: Object.fromEntries(items) };
}

function without<Field extends string>(
  typed: Typed<Field> = {},
  isDropped: (field: Field, value: number | null) => boolean,
): Typed<Field> | undefined {
  const kept = (Object.entries(typed) as [Field, number | null | undefined][]).filter(
    ([field, value]) => value !== undefined && !isDropped(field, value),
  );
  return kept.length > 0 ? (Object.fromEntries(kept) as Typed<Field>) : undefined;
}

function unpublishedPart(
  item: ItemDraft,
  id: ItemId,
  before: PricingInputs,
  now: PricingInputs,
): ItemDraft | undefined {
  const margin = without(item.margin, (field, value) => {
    const [was = 0, is = 0] = [before.margins[id]?.[field], now.margins[id]?.[field]];
    return was !== is && [was, is].includes(value ?? 0);
  });

  const [was, is] = [before.overrides[id], now.overrides[id]];
  const typedSides = SIDES.filter((side) => typeof item.override?.[side] === 'number');
  const matches =
    typedSides.length > 0 ? typedSides.every((side) => item.override?.[side] === is?.[side]) : !was || !is;
  const override = was?.setAt !== is?.setAt && matches ? undefined : item.override;
  return (margin ?? override) && { ...item, margin, override };
}

/**
 * Drops the typed figures that have been published meanwhile, as after a lost reply. They would stay in
 * the form unseen, and later undo a colleague's change.
 */
export function withoutPublished(
  draft: PublishDraft,
  before: PricingInputs,
  now: PricingInputs,
): PublishDraft {
  const references = without(draft.references, (name, value) => {
    const [was = null, is = null] = [before, now].map((pricing) => pricing.references[name]?.value);
    return was !== is && is === value;
  });
  const items = Object.entries(draft.items).flatMap(([id, item]) => {
    const rest = item && unpublishedPart(item, id, before, now);
    return rest ? [[id, rest] as const] : [];
  });
  return { ...draft, references: references ?? {}, items: Object.fromEntries(items) };
}
