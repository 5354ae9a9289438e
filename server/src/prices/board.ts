import { percentChange } from '@gold-shop/core/common/decimal';
import { DAY_MS, istanbulDay, startOfIstanbulDay } from '@gold-shop/core/common/istanbul';
import type { BoardRow, Currency, ItemId } from '@gold-shop/core/prices/items';
import { noticeText } from '@gold-shop/core/prices/notice';
import { inForeignCurrency } from '@gold-shop/core/prices/pricing';
import type { PriceBoard, PriceFigures, PriceItem } from '@gold-shop/core/prices/schemas';
import type { ShopInfo } from '@gold-shop/core/shop/schemas';
import type { Context } from '../context';
import { prices } from '../db/schema/prices';
import { createSnapshot, type Snapshot } from '../runtime/snapshot';
import { toBoardShop } from '../shopInfo/boardShop';
import { readPricing } from './pricingQueries';

export type StoredPrice = typeof prices.$inferSelect;

function figuresOn(today: string, row: StoredPrice): PriceFigures {
  // Past midnight with no publish yet, the last sell is the previous close.
  const { prevClose, dayLow, dayHigh } =
    row.day >= today ? row : { prevClose: row.sell, dayLow: null, dayHigh: null };
  return {
    buy: row.buy,
    sell: row.sell,
    prevClose,
    changePct: percentChange(row.sell, prevClose),
    dayLow,
    dayHigh,
  };
}

export function toItems(rows: BoardRow[], stored: StoredPrice[], today: string): PriceItem[] {
  const priceOf = (id: ItemId, currency: Currency): StoredPrice | undefined =>
    stored.find((price) => price.itemId === id && price.currency === currency);
  return rows.flatMap((row) => {
    const [lira, dollar] = [priceOf(row.id, 'TRY'), priceOf(row.id, 'USD')];
    if (!lira) return [];
    return {
      ...row,
      ...figuresOn(today, lira),
      updatedAt: lira.updatedAt.toISOString(),
      source: lira.source,
      ...(dollar && { usd: figuresOn(today, dollar) }),
    };
  });
}

export function itemOn(board: Pick<PriceBoard, 'items'>, id: ItemId): PriceItem | undefined {
  return board.items.find((item) => item.id === id);
}

/** The reply of GET /prices, rebuilt after a publish, an edit of the shop's details or Istanbul's midnight. */
export function watchPriceBoard(ctx: Context, shopInfo: Snapshot<ShopInfo>): Snapshot<PriceBoard> {
  let dayStartMs = 0;
  const snapshot = createSnapshot<PriceBoard>(async () => {
    const { rows, tickRefused } = await readPricing(ctx.db, ctx.settings);
    const items = toItems(rows, await ctx.db.select().from(prices), istanbulDay(ctx.now()));
    const info = await shopInfo.get();
    const gramIn = (id: ItemId): number | null => {
      const [gram, currency] = [itemOn({ items }, 'gram'), itemOn({ items }, id)];
      return gram && currency ? inForeignCurrency(gram.sell, currency.sell) : null;
    };
    return {
      rows,
      items,
      gramUsd: gramIn('usd'),
      gramEur: gramIn('eur'),
      notice: { tr: noticeText(info.disclaimer, 'tr'), en: noticeText(info.disclaimerEn, 'en') },
      tickRefused,
      shop: toBoardShop(info, ctx.settings),
    };
  });
  ctx.onChange('prices', snapshot.invalidate);
  ctx.onChange('shopInfo', snapshot.invalidate);

  const rollOver = (): Snapshot<PriceBoard> => {
    const nowMs = ctx.now().getTime();
    if (nowMs < dayStartMs || nowMs >= dayStartMs + DAY_MS) {
      dayStartMs = startOfIstanbulDay(istanbulDay(nowMs)).getTime();
      snapshot.invalidate();
    }
    return snapshot;
  };
  return { ...snapshot, peek: () => rollOver().peek(), get: () => rollOver().get() };
}
