import type { Product } from '@gold-shop/core/api/products';
import { itemOn } from '../prices/board';
import { createSnapshot, type Snapshot } from '../runtime/snapshot';
import type { Services } from '../services';
import { createListing, type Listing } from './listing';
import { customerView, readProducts, type ProductRecord } from './records';

/** The catalogue at the current price of gram gold. */
export interface Showcase {
  listing: Listing;
  gramSell: number | null;
  /** The same object for as long as the product and the price stay the same. */
  priced(record: ProductRecord): Product;
}

export type OpenShowcase = () => Promise<Showcase>;

/** Beyond this, reading everything is cheaper than naming each product. */
const MAX_IDS_PER_REFRESH = 1000;

function watchListing({ db, onChange }: Services): Snapshot<Listing> {
  let changed: Set<string> | 'all' = 'all';
  const snapshot = createSnapshot<Listing>(async (listing = createListing()) => {
    const ids = changed === 'all' ? undefined : [...changed];
    changed = new Set();
    try {
      listing.put(await readProducts(db, ids));
    } catch (error) {
      changed = 'all';
      throw error;
    }
    return listing;
  });
  onChange('products', (ids) => {
    if (!ids || changed === 'all' || changed.size > MAX_IDS_PER_REFRESH) changed = 'all';
    else for (const id of ids) changed.add(id);
    snapshot.invalidate();
  });
  return snapshot;
}

export function watchShowcase(services: Services): OpenShowcase {
  const listings = watchListing(services);
  const views = new WeakMap<ProductRecord, { gramSell: number | null; view: Product }>();

  return async () => {
    const listing = listings.peek() ?? (await listings.get());
    const board = services.board.peek() ?? (await services.board.get());
    const gramSell = itemOn(board, 'gram')?.sell ?? null;
    const priced = (record: ProductRecord): Product => {
      const known = views.get(record);
      if (known?.gramSell === gramSell) return known.view;
      const view = customerView(record, gramSell);
      views.set(record, { gramSell, view });
      return view;
    };
    return { listing, gramSell, priced };
  };
}
