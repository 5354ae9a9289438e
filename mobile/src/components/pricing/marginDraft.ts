import type { Margin } from '@gold-shop/core/prices/items';
import { MARGIN_FIELDS, type MarginField } from '@gold-shop/core/prices/margins';

/** A figure is absent until its field is touched, null while empty and NaN while unreadable. */
export type Typed<Field extends string> = Partial<Record<Field, number | null>>;

/** What is typed, laid over the margin in force, without the optional parts that are empty or zero. */
export function typedMargin(held: Margin | undefined, typed: Typed<MarginField>): Typed<MarginField> {
  const margin: Typed<MarginField> = {};
  for (const field of MARGIN_FIELDS) {
    const { [field]: value = held?.[field] } = typed;
    if (field.endsWith('Pct') || (value ?? 0) !== 0) margin[field] = value;
  }
  return margin;
}
