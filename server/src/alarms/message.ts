import type { AlarmMessage, FiredAlarm } from '@gold-shop/core/alarms/schemas';
import { rowOf } from '@gold-shop/core/prices/items';
import type { PriceBoard } from '@gold-shop/core/prices/schemas';

/** A message names its row, so that a phone can show it without having seen that row on the board. */
export function toMessage(fired: FiredAlarm, { rows }: PriceBoard): AlarmMessage {
  const { name, nameEn } = rowOf(rows, fired.itemId);
  return { ...fired, name, nameEn };
}
