import type { PriceBoard } from '@gold-shop/core/api/prices';
import type { StoreInfo } from '@gold-shop/core/api/store';
import type { Context } from './context';
import { createOutbox, type Outbox } from './mail/outbox';
import { watchPriceBoard } from './prices/board';
import type { Snapshot } from './runtime/snapshot';
import { watchStoreInfo } from './store/info';

/** The context, with the parts that several features share. */
export interface Services extends Context {
  outbox: Outbox;
  store: Snapshot<StoreInfo>;
  board: Snapshot<PriceBoard>;
}

export function createServices(ctx: Context): Services {
  const store = watchStoreInfo(ctx);
  return { ...ctx, outbox: createOutbox(ctx), store, board: watchPriceBoard(ctx, store) };
}
