import type { Product } from '@gold-shop/core/catalogue/schemas';
import { itemOn } from '../prices/board';
import { createSnapshot, type Snapshot } from '../runtime/snapshot';
import type { Services } from '../services';
import { createProductCache, type ProductCache } from './productCache';
import { customerView, readProducts, type ProductRecord } from './records';

/** The catalogue at the current price of gram gold. */
export interface PricedCatalogue {
  cache: ProductCache;
  gramSell: number | null;
  /** The same object for as long as the product and the price stay the same. */
  priced(record: ProductRecord): Product;
}

export type ReadCatalogue = () => Promise<PricedCatalogue>;

/** Beyond this, reading everything is cheaper than naming each product. */
const MAX_IDS_PER_REFRESH = 1000;

function watchProductCache({ db, onChange }: Services): Snapshot<ProductCache> {
  let changed: Set<string> | 'all' = 'all';
  const snapshot = createSnapshot<ProductCache>(async (cache = createProductCache()) => {
    const ids = changed === 'all' ? undefined : [...changed];
    changed = new Set();
    try {
      cache.put(await readProducts(db, ids));
    } catch (error) {
      changed = 'all';
      throw error;
    }
    return cache;
  });
  onChange('products', (ids) => {
    if (!ids || changed === 'all' || changed.size > MAX_IDS_PER_REFRESH) changed = 'all';
    else for (const id of ids) changed.add(id);
    snapshot.invalidate();
  });
  return snapshot;
}

export function watchCatalogue(services: Services): ReadCatalogue {
  const snapshot = watchProductCache(services);
  const views = new WeakMap<ProductRecord, { gramSell: number | null; view: Product }>();

  return async () => {
    const cache = snapshot.peek() ?? (await snapshot.get());
    const board = services.board.peek() ?? (await services.board.get());
    const gramSell = itemOn(board, 'gram')?.sell ?? null;
    const priced = (record: ProductRecord): Product => {
      const known = views.get(record);
      if (known?.gramSell === gramSell) return known.view;
      const view = customerView(record, gramSell);
      views.set(record, { gramSell, view });
      return view;
    };
    return { cache, gramSell, priced };
  };
}
