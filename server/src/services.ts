import type { PriceBoard } from '@gold-shop/core/prices/schemas';
import type { ShopInfo } from '@gold-shop/core/shop/schemas';
import { watchCatalogue, type ReadCatalogue } from './catalogue/pricedCatalogue';
import type { Context } from './context';
import { createOutbox, type Outbox } from './mail/outbox';
import { watchPriceBoard } from './prices/board';
import type { Snapshot } from './runtime/snapshot';
import { watchShopInfo } from './shopInfo/queries';

/** The context, with the parts that several features share. */
export interface Services extends Context {
  outbox: Outbox;
  shopInfo: Snapshot<ShopInfo>;
  board: Snapshot<PriceBoard>;
  catalogue: ReadCatalogue;
}

export function createServices(ctx: Context): Services {
  const shopInfo = watchShopInfo(ctx);
  const board = watchPriceBoard(ctx, shopInfo);
  return { ...ctx, outbox: createOutbox(ctx), shopInfo, board, catalogue: watchCatalogue(ctx, board) };
}
