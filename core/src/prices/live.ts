import { percentChange } from '../common/decimal';
import type { Currency, ItemId } from './items';
import type { PriceBoard, PriceFigures, PriceItem } from './schemas';

export const LIVE_PATH = '/prices/live';
/** With nothing to report for this long, the server sends its time alone. */
export const HEARTBEAT_MS = 10_000;

/** Without the last three, the day's range stretches to the new sell and the previous close stays. */
export type PackedFigures = [
  buy: number,
  sell: number,
  dayLow?: number | null,
  dayHigh?: number | null,
  prevClose?: number,
];

/** Changed items that share a time, by currency. `source` is given only where it changed. */
export type PriceGroup = Pick<PriceItem, 'updatedAt'> &
  Partial<Pick<PriceItem, 'source'> & Record<Currency, Record<ItemId, PackedFigures>>>;

/** Fields of the board that changed, each whole. `prices` is the short form of a change to `items`. */
export type BoardChange = Partial<PriceBoard> & { prices?: PriceGroup[] };

/** Data that the client should fetch again. */
export type LiveSignal = 'inbox' | 'products';

export type LiveMessage = BoardChange & { time?: number; changed?: LiveSignal[] };

export function unpackFigures(before: PriceFigures, packed: PackedFigures): PriceFigures {
  const [
    buy,
    sell,
    dayLow = Math.min(before.dayLow ?? sell, sell),
    dayHigh = Math.max(before.dayHigh ?? sell, sell),
    prevClose = before.prevClose,
  ] = packed;
  return { ...before, buy, sell, prevClose, changePct: percentChange(sell, prevClose), dayLow, dayHigh };
}

function applyGroup(item: PriceItem, { updatedAt, source = item.source, TRY, USD }: PriceGroup): PriceItem {
  const [lira, dollar] = [TRY?.[item.id], USD?.[item.id]];
  // Not a test for presence: a row may have the id `constructor`.
  if (!Array.isArray(lira)) return item;
  return {
    ...item,
    ...unpackFigures(item, lira),
    updatedAt,
    source,
    ...(item.usd && dollar && { usd: unpackFigures(item.usd, dollar) }),
  };
}

export function applyChange(board: PriceBoard, { prices, ...fields }: BoardChange): PriceBoard {
  const items = prices ? board.items.map((item) => prices.reduce(applyGroup, item)) : board.items;
  return { ...board, items, ...fields };
}
