import { buyBackOf } from '../catalogue/buyBack';
import { piecePrice, priceRowOf, totalOfLines, type Piece, type SizeWeight } from '../catalogue/productPrice';
import { isDelayed } from '../prices/freshness';
import type { PriceBoard, PriceItem } from '../prices/schemas';
import { isClosed } from '../shop/openingHours';

/** What has gone wrong, as opposed to a pause or closing time. */
export const SALES_FAULTS = ['payments_off', 'prices_unpublished', 'tick_refused', 'prices_delayed'] as const;
type SalesFault = (typeof SALES_FAULTS)[number];
export type ShopStop = SalesFault | 'sales_paused' | 'shop_closed';

/** `price_moved`: the piece is on sale, but its locked price is now under buy-back. */
export type LineStop = 'row_delayed' | 'no_price' | 'under_buy_back' | 'price_moved';

export type SalesStop =
  | { reason: ShopStop }
  | { reason: LineStop; line: number; name: string }
  | { reason: 'daily_limit'; limitTry: number; orderedTry: number };

export interface SaleLine {
  product: Piece & { name: string };
  size?: SizeWeight | null;
  qty: number;
  /** The unit price of an open quote. */
  lockedPrice?: number;
}

export function salesFaults({ shop, items, tickRefused }: PriceBoard, nowMs: number): SalesFault[] {
  const gram = items.find(({ id }) => id === 'gram');
  const holds: Record<SalesFault, boolean> = {
    payments_off: !shop.onlinePayment,
    prices_unpublished: !gram,
    tick_refused: tickRefused,
    prices_delayed: gram !== undefined && isDelayed(gram.updatedAt, nowMs),
  };
  return SALES_FAULTS.filter((fault) => holds[fault]);
}

/** Every reason why nothing can be ordered. Those that new prices would not end come first. */
export function shopStops(board: PriceBoard, nowMs: number): ShopStop[] {
  const { salesPaused, sellingHours } = board.shop;
  const faults = salesFaults(board, nowMs);
  const lasting: ShopStop[] = faults.filter((fault) => fault === 'payments_off');
  if (salesPaused) lasting.push('sales_paused');
  if (sellingHours && isClosed(sellingHours, nowMs)) lasting.push('shop_closed');
  return [...new Set([...lasting, ...faults])];
}

/** The line's unit price, or why it cannot be sold even while the shop sells. */
export function priceLine(items: readonly PriceItem[], nowMs: number, line: SaleLine): number | LineStop {
  const { product, size, lockedPrice } = line;
  const row = priceRowOf(items, product);
  if (!row || isDelayed(row.updatedAt, nowMs)) return 'row_delayed';
  const [price, buyBack] = [piecePrice(row, product, size), buyBackOf(items, product, size)];
  if (price <= 0) return 'no_price';
  if (price < buyBack) return 'under_buy_back';
  if (lockedPrice === undefined) return price;
  return lockedPrice < buyBack ? 'price_moved' : lockedPrice;
}

/**
 * Why these lines cannot be ordered now; undefined if they can.
 * `orderedTry` is the sum of the customer's paid and pending orders of the last 24 hours.
 */
export function salesStop(
  board: PriceBoard,
  nowMs: number,
  lines: readonly SaleLine[] = [],
  orderedTry = 0,
): SalesStop | undefined {
  const [reason] = shopStops(board, nowMs);
  if (reason) return { reason };

  const priced = [];
  for (const [index, line] of lines.entries()) {
    const unitPrice = priceLine(board.items, nowMs, line);
    if (typeof unitPrice !== 'number') return { reason: unitPrice, line: index, name: line.product.name };
    priced.push({ unitPrice, qty: line.qty });
  }

  const limitTry = board.shop.dailyLimitTry;
  return orderedTry + totalOfLines(priced) >= limitTry
    ? { reason: 'daily_limit', limitTry, orderedTry }
    : undefined;
}
