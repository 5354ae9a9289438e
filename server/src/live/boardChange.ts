import { isDeepStrictEqual } from 'node:util';
import {
  applyChange,
  unpackFigures,
  type BoardChange,
  type PackedFigures,
  type PriceGroup,
} from '@gold-shop/core/prices/live';
import type { PriceBoard, PriceFigures, PriceItem } from '@gold-shop/core/prices/schemas';

/** The shortest form that unpacks to `after`. */
function packFigures(before: PriceFigures, after: PriceFigures): PackedFigures {
  const { buy, sell, dayLow, dayHigh, prevClose } = after;
  if (prevClose !== before.prevClose) return [buy, sell, dayLow, dayHigh, prevClose];
  const implied = unpackFigures(before, [buy, sell]);
  return implied.dayLow === dayLow && implied.dayHigh === dayHigh
    ? [buy, sell]
    : [buy, sell, dayLow, dayHigh];
}

function groupChangedPrices(before: PriceItem[], after: PriceItem[]): PriceGroup[] {
  const groups = new Map<string, PriceGroup>();
  for (const item of after) {
    const old = before.find(({ id }) => id === item.id);
    if (!old || isDeepStrictEqual(old, item)) continue;
    const shared = { updatedAt: item.updatedAt, ...(item.source !== old.source && { source: item.source }) };
    const key = JSON.stringify(shared);
    const group: PriceGroup = groups.get(key) ?? shared;
    group.TRY = { ...group.TRY, [item.id]: packFigures(old, item) };
    if (old.usd && item.usd) group.USD = { ...group.USD, [item.id]: packFigures(old.usd, item.usd) };
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** What `applyChange` needs to turn one board into the other. */
export function changeBetween(before: PriceBoard, after: PriceBoard): BoardChange {
  const prices = groupChangedPrices(before.items, after.items);
  const priced = applyChange(before, { prices });
  const fields: Partial<PriceBoard> = Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) => !isDeepStrictEqual(value, priced[name as keyof PriceBoard]),
    ),
  );
  return fields.items || prices.length === 0 ? fields : { prices, ...fields };
}
