import type { Sort } from '@gold-shop/core/catalogue/catalogue';
import { goldValue, priceRowId, type RowPrice } from '@gold-shop/core/catalogue/productPrice';
import type { ProductRecord } from './records';

/** Gives a list of products in order at these prices. */
export type Ordering<Entry> = (items: readonly RowPrice[]) => Entry[];

/** Sorts by the weight that `gramsOf` gives, or by the price at that weight. Ties keep the given order. */
export function orderingOf<Entry extends { record: ProductRecord }>(
  entries: Entry[],
  sort: Sort,
  gramsOf: (entry: Entry) => number,
): Ordering<Entry> {
  if (sort === 'newest') return () => entries;
  const sign = sort.endsWith('_desc') ? -1 : 1;
  const keyed = entries.map((entry, index) => {
    const grams = gramsOf(entry);
    return { entry, index, grams, key: sign * grams, multiple: 0 };
  });
  const byKey = (): Entry[] =>
    keyed.sort((a, b) => a.key - b.key || a.index - b.index).map(({ entry }) => entry);

  let sorted = byKey();
  if (sort.startsWith('weight')) return () => sorted;

  // A tick costs one multiplication a product and a pass over a list that is nearly in order already.
  let sortedAt: readonly RowPrice[] | undefined;
  return (items) => {
    if (items === sortedAt) return sorted;
    const rows = new Map(items.map((row) => [row.id, row]));
    for (const product of keyed) {
      const { record } = product.entry;
      const row = rows.get(priceRowId(record));
      if (row) product.multiple ||= goldValue({ ...row, sell: 1 }, record, product).toNumber();
      product.key = row ? sign * (row.sell * product.multiple + record.laborFeeTry) : Number.MAX_VALUE;
    }
    sortedAt = items;
    return (sorted = byKey());
  };
}
