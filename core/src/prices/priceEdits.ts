import { z } from 'zod';
import { instantField } from '../common/fields';
import type { ItemId } from './items';
import { isSameMargin } from './margins';
import { isSamePrice, REFERENCES, referencesUsedBy, type BuySell, type ReferenceValues } from './pricing';
import { isUsual } from './publishConcerns';
import type { PricingInputs } from './publishPlan';
import { marginSchema, overrideSchema, type PublishRequest } from './publishSchemas';
import { referenceValuesOf } from './references';
import { itemIdField } from './schemas';

const changeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('reference'),
    name: z.enum(REFERENCES),
    from: z.number().nullable(),
    to: z.number().nullable(),
  }),
  z.object({ kind: z.literal('margin'), name: itemIdField, from: marginSchema, to: marginSchema }),
  z.object({
    kind: z.literal('override'),
    name: itemIdField,
    from: overrideSchema.nullable(),
    to: overrideSchema.nullable(),
  }),
]);
/** One reference, margin or override that a publish changed. */
export type InputChange = z.infer<typeof changeSchema>;

export const priceEditSchema = z.object({
  id: z.int(),
  at: instantField,
  author: z.string().nullable().describe("A staff member's e-mail, or null once that account is deleted"),
  change: changeSchema,
  replacedAt: instantField.nullable().describe('null while it is in force'),
  withdrawn: z.boolean().describe('Left out of the highs, lows, closes and charts'),
});
export type PriceEdit = z.infer<typeof priceEditSchema>;

export const PRICE_EDIT_DAYS = 7;
export const PRICE_EDITS_PER_PAGE = 30;

export const priceEditsQuerySchema = z.object({
  before: z.coerce.number().int().positive().optional().describe('The last `id` of the previous page'),
});

const pairOf = (price: BuySell | undefined): BuySell | null =>
  price ? { buy: price.buy, sell: price.sell } : null;

export function changesBetween(before: PricingInputs, after: PricingInputs): InputChange[] {
  const changes: InputChange[] = [];
  for (const name of REFERENCES) {
    const [from = null, to = null] = [before, after].map(({ references }) => references[name]?.value);
    if (from !== to) changes.push({ kind: 'reference', name, from, to });
  }
  for (const { id: name } of before.rows) {
    const [from, to] = [before.margins[name], after.margins[name]];
    if (from && to && !isSameMargin(from, to)) changes.push({ kind: 'margin', name, from, to });
    const [was, now] = [pairOf(before.overrides[name]), pairOf(after.overrides[name])];
    if (!isSamePrice(was, now)) changes.push({ kind: 'override', name, from: was, to: now });
  }
  return changes;
}

/** The rows whose margin or override is neither what the sender saw nor what they send. */
export function rowsChangedSince(
  held: PricingInputs,
  { expected, margins, overrides }: PublishRequest,
): ItemId[] {
  const differs = <Value>(
    isSame: (one: Value, other: Value) => boolean,
    current: Value,
    ...known: Value[]
  ): boolean => known.every((value) => value !== undefined && !isSame(value, current));
  return held.rows
    .map(({ id }) => id)
    .filter(
      (id) =>
        differs(isSameMargin, held.margins[id], expected?.margins?.[id], margins?.[id]) ||
        differs(isSamePrice, held.overrides[id], expected?.overrides?.[id], overrides?.[id]),
    );
}

/** The rows whose prices depend on the changed figure. */
export function rowsAffectedBy(
  change: InputChange,
  { rows, references, overrides }: PricingInputs,
): ItemId[] {
  if (change.kind !== 'reference') return [change.name];
  const values = { ...referenceValuesOf(references), [change.name]: change.to ?? change.from };
  return rows
    .map(({ id }) => id)
    .filter((id) => referencesUsedBy(id, values).includes(change.name))
    .filter((id) => !overrides[id] || (id === 'ons' && change.name === 'usdTry'));
}

const SLIPPED_DIGIT_FACTOR = 5;

/** A reference that no market quotes, now replaced by one that is several times larger or smaller. */
export function isCorrectedTypo({ kind, name, to }: InputChange, references: ReferenceValues): boolean {
  if (kind !== 'reference') return false;
  const corrected = references[name];
  if (!to || !corrected || isUsual(name, to) || !isUsual(name, corrected)) return false;
  return Math.max(to / corrected, corrected / to) > SLIPPED_DIGIT_FACTOR;
}
