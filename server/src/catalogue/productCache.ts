import { gramsOf, type RowPrice } from '@gold-shop/core/catalogue/productPrice';
import type { ProductQuery } from '@gold-shop/core/catalogue/schemas';
import { wantedSize } from '@gold-shop/core/catalogue/sizes';
import { LRUCache } from 'lru-cache';
import { availableSizes, weightsOnSale, type AvailableSize, type ProductRecord } from './records';
import { searchFor, searchTextOf, type SearchText } from './search';
import { orderingOf, type Ordering } from './sorting';

type Audience = 'customer' | 'staff';

interface Entry {
  record: ProductRecord;
  text: SearchText;
  sizesInStock: AvailableSize[];
  lightest: number;
  createdMs: number;
}

/** The whole catalogue in memory, newest product first. */
export interface ProductCache {
  /** Adds these products, or replaces those with the same ids. */
  put(records: readonly ProductRecord[]): void;
  all(): ProductRecord[];
  /** Undefined for a hidden product too. */
  visibleProduct(id: string): ProductRecord | undefined;
  /** Every match, in the query's order at these prices. */
  find(
    audience: Audience,
    query: ProductQuery,
    items: readonly RowPrice[],
  ): readonly { record: ProductRecord }[];
  diametersOnOffer(): number[];
}

/** Bounds the cached results by their total length: about 20 MB if all are sorted. */
const MAX_CACHED_MATCHES = 200_000;

function toEntry(record: ProductRecord): Entry {
  const sizesInStock = availableSizes(record).filter((size) => size.stock > 0);
  return {
    record,
    text: searchTextOf(record),
    sizesInStock,
    lightest: weightsOnSale(record)[0],
    createdMs: record.createdAt.getTime(),
  };
}

/** Everything that a filter or a sort reads. */
function listedAs({ record, text, sizesInStock, lightest }: Entry): string {
  const { visible, category, grams, purityMilli, laborFeeTry, priceItemId, priceItemQty } = record;
  const sizes = sizesInStock.map((size) => [size.innerDiameterMm, size.grams]);
  const pricing = [grams, purityMilli, laborFeeTry, priceItemId, priceItemQty];
  return JSON.stringify([text, sizes, lightest, visible, category, pricing]);
}

function newestFirst(a: Entry, b: Entry): number {
  return b.createdMs - a.createdMs || (a.record.id < b.record.id ? -1 : 1);
}

function select(
  entries: Entry[],
  audience: Audience,
  query: ProductQuery,
): { count: number; inOrder: Ordering<Entry> } {
  const { category, size, fits, q, sort } = query;
  const isFound = q ? searchFor(q) : () => true;
  const matches = entries.filter(
    ({ record, text, sizesInStock }) =>
      (record.visible || audience === 'staff') &&
      (!category || record.category === category) &&
      (!(size || fits) || wantedSize(sizesInStock, query)) &&
      isFound(text),
  );
  const shownGrams = ({ record, sizesInStock, lightest }: Entry): number => {
    const wanted = wantedSize(sizesInStock, query);
    return wanted ? gramsOf(record, wanted) : lightest;
  };
  return { count: matches.length, inOrder: orderingOf(matches, sort, shownGrams) };
}

export function createProductCache(): ProductCache {
  const byId = new Map<string, Entry>();
  let sorted: Entry[] | undefined;
  const results = new LRUCache<string, ReturnType<typeof select>>({
    max: 500,
    maxSize: MAX_CACHED_MATCHES,
    sizeCalculation: ({ count }) => count + 1,
  });
  let diameters: number[] | undefined;

  const ordered = (): Entry[] => (sorted ??= [...byId.values()].sort(newestFirst));
  const entryOf = (id: string): Entry | undefined => byId.get(id.trim().toLowerCase());

  return {
    put(records) {
      let listsChanged = false;
      for (const entry of records.map(toEntry)) {
        const known = byId.get(entry.record.id);
        listsChanged ||= !known || listedAs(known) !== listedAs(entry);
        // Updated in place, so most sales leave the cached results valid.
        if (known) Object.assign(known, entry);
        else {
          byId.set(entry.record.id, entry);
          sorted = undefined;
        }
      }
      if (!listsChanged) return;
      results.clear();
      diameters = undefined;
    },
    all: () => ordered().map((entry) => entry.record),
    visibleProduct(id) {
      const record = entryOf(id)?.record;
      return record?.visible ? record : undefined;
    },
    find(audience, query, items) {
      if (query.ids !== undefined) {
        const named = new Set(query.ids.split(',').flatMap((id) => entryOf(id) ?? []));
        return select([...named], audience, query).inOrder(items);
      }
      const key = [audience, query.category, query.size, query.fits, query.sort, query.q].join('|');
      let result = results.get(key);
      if (!result) results.set(key, (result = select(ordered(), audience, query)));
      return result.inOrder(items);
    },
    diametersOnOffer() {
      const onOffer = ({ record, sizesInStock }: Entry): number[] =>
        record.visible ? sizesInStock.map((size) => size.innerDiameterMm) : [];
      return (diameters ??= [...new Set(ordered().flatMap(onOffer))].sort((a, b) => a - b));
    },
  };
}

/** The page of `matches` that the query asks for. */
export function pageOf<View>(
  matches: readonly { record: ProductRecord }[],
  { ids, offset, limit }: ProductQuery,
  view: (record: ProductRecord) => View,
): { items: View[]; total: number } {
  const shown = ids ? matches : matches.slice(offset, offset + limit);
  return { items: shown.map(({ record }) => view(record)), total: matches.length };
}
