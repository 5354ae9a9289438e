import type { ProductQuery } from '@gold-shop/core/catalogue/schemas';
import { foldForSearch } from '@gold-shop/core/common/language';
import { LRUCache } from 'lru-cache';
import { diametersInStock, type ProductRecord } from './records';

export type Audience = 'customer' | 'staff';

interface Entry {
  record: ProductRecord;
  searchText: string;
  diameters: number[];
}

/** The whole catalogue in memory, newest product first. */
export interface ProductCache {
  /** Adds these products, or replaces those with the same ids. */
  put(records: readonly ProductRecord[]): void;
  all(): ProductRecord[];
  /** Undefined for a hidden product too. */
  visibleProduct(id: string): ProductRecord | undefined;
  page(audience: Audience, query: ProductQuery): { records: ProductRecord[]; total: number };
  diametersOnOffer(): number[];
}

/** Bounds the cached filter results by their total length: about 4 MB. */
const MAX_CACHED_MATCHES = 500_000;

/** A final k softens before a suffix, so "Nişan Yüzüğü" is also listed under "yüzük". */
function searchTextOf(name: string): string {
  return foldForSearch(name).replace(/\b([a-z]*[aeiou])g[iu]\b/g, '$1k $&');
}

function toEntry(record: ProductRecord): Entry {
  return { record, searchText: searchTextOf(record.name), diameters: diametersInStock(record) };
}

function filtersAlike(a: Entry, b: Entry): boolean {
  return (
    a.searchText === b.searchText &&
    a.record.category === b.record.category &&
    a.record.visible === b.record.visible &&
    a.diameters.join() === b.diameters.join()
  );
}

function newestFirst({ record: a }: Entry, { record: b }: Entry): number {
  return b.createdAt.getTime() - a.createdAt.getTime() || (a.id < b.id ? -1 : 1);
}

function filterFor(audience: Audience, { category, size, q = '' }: ProductQuery): (entry: Entry) => boolean {
  const words = [...new Set(foldForSearch(q).split(' '))];
  return ({ record, searchText, diameters }) =>
    (record.visible || audience === 'staff') &&
    (!category || record.category === category) &&
    (!size || diameters.includes(size)) &&
    words.every((word) => searchText.includes(word));
}

export function createProductCache(): ProductCache {
  const byId = new Map<string, Entry>();
  const ordered: Entry[] = [];
  const results = new LRUCache<string, Entry[]>({
    max: 500,
    maxSize: MAX_CACHED_MATCHES,
    sizeCalculation: (entries) => entries.length + 1,
  });
  let diameters: number[] | undefined;

  const entryOf = (id: string): Entry | undefined => byId.get(id.trim().toLowerCase());

  const matching = (audience: Audience, query: ProductQuery): Entry[] => {
    if (query.ids !== undefined) {
      const named = new Set(query.ids.split(',').flatMap((id) => entryOf(id) ?? []));
      return [...named].filter(filterFor(audience, query));
    }
    const key = [audience, query.category, query.size, query.q].join('|');
    const known = results.get(key);
    if (known) return known;
    const entries = ordered.filter(filterFor(audience, query));
    results.set(key, entries);
    return entries;
  };

  return {
    put(records) {
      const countBefore = ordered.length;
      let filtersChanged = false;
      for (const entry of records.map(toEntry)) {
        const known = byId.get(entry.record.id);
        filtersChanged ||= !known || !filtersAlike(known, entry);
        // Updated in place, so most sales leave the cached results valid.
        if (known) Object.assign(known, entry);
        else {
          byId.set(entry.record.id, entry);
          ordered.push(entry);
        }
      }
      if (ordered.length > countBefore) ordered.sort(newestFirst);
      if (!filtersChanged) return;
      results.clear();
      diameters = undefined;
    },
    all: () => ordered.map((entry) => entry.record),
    visibleProduct(id) {
      const record = entryOf(id)?.record;
      return record?.visible ? record : undefined;
    },
    page(audience, query) {
      const entries = matching(audience, query);
      const shown = query.ids ? entries : entries.slice(query.offset, query.offset + query.limit);
      return { records: shown.map((entry) => entry.record), total: entries.length };
    },
    diametersOnOffer() {
      diameters ??= [
        ...new Set(ordered.flatMap((entry) => (entry.record.visible ? entry.diameters : []))),
      ].sort((a, b) => a - b);
      return diameters;
    },
  };
}
