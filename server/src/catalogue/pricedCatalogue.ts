import { priceRowOf } from '@gold-shop/core/catalogue/productPrice';
import type { Product } from '@gold-shop/core/catalogue/schemas';
import type { PriceBoard, PriceItem } from '@gold-shop/core/prices/schemas';
import type { Context } from '../context';
import { createSnapshot, type Snapshot } from '../runtime/snapshot';
import { inBatches } from '../spreadsheet/batches';
import { createProductCache, type ProductCache } from './productCache';
import { customerView, isOnSale, readProductIds, readProducts, type ProductRecord } from './records';
import { findUnderBuyBack } from './underBuyBack';

/** The catalogue at the board's current prices. */
export interface PricedCatalogue {
  cache: ProductCache;
  items: readonly PriceItem[];
  /** The same object for as long as the product and the price stay the same. */
  priced(record: ProductRecord): Product;
  /** The visible products in stock that cost less than the board pays for them. */
  underBuyBack(): Promise<ProductRecord[]>;
}

export type ReadCatalogue = () => Promise<PricedCatalogue>;

/** Small enough that reading one batch does not hold up other requests. */
const PRODUCTS_PER_READ = 100;

function watchProductCache({ db, onChange }: Context): Snapshot<ProductCache> {
  let changed: Set<string> | 'all' = 'all';
  const snapshot = createSnapshot<ProductCache>(async (cache = createProductCache()) => {
    const ids = changed === 'all' ? undefined : [...changed];
    changed = new Set();
    try {
      await inBatches(ids ?? (await readProductIds(db)), PRODUCTS_PER_READ, async (batch) =>
        cache.put(await readProducts(db, batch)),
      );
    } catch (error) {
      changed = 'all';
      throw error;
    }
    return cache;
  });
  onChange('products', (ids) => {
    if (!ids || changed === 'all') changed = 'all';
    else for (const id of ids) changed.add(id);
    snapshot.invalidate();
  });
  return snapshot;
}

export function watchCatalogue(ctx: Context, board: Snapshot<PriceBoard>): ReadCatalogue {
  const snapshot = watchProductCache(ctx);
  const views = new WeakMap<ProductRecord, { sell?: number; view: Product }>();

  return async () => {
    const cache = snapshot.peek() ?? (await snapshot.get());
    const { items } = board.peek() ?? (await board.get());
    const priced = (record: ProductRecord): Product => {
      const sell = priceRowOf(items, record)?.sell;
      const known = views.get(record);
      if (known && known.sell === sell) return known.view;
      const view = customerView(record, items);
      views.set(record, { sell, view });
      return view;
    };
    return {
      cache,
      items,
      priced,
      underBuyBack: () => findUnderBuyBack(cache.all().filter(isOnSale), items),
    };
  };
}
