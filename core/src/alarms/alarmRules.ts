import { difference, percentChange, raisedByPercent, roundTo } from '../common/decimal';
import { pricePlaces, type ItemId } from '../prices/items';
import { MAX_ACTIVE_ALARMS, type AlarmCondition, type Direction } from './schemas';

interface Threshold {
  direction: Direction;
  target: number;
}

interface Distance {
  /** Target minus price: positive while the price has to rise. */
  amount: number;
  percent: number;
}

export const TARGET_SHORTCUT_PERCENTS = [-5, -1, 1, 5] as const;

export function conditionOf({ itemId, side, direction, currency, target }: AlarmCondition): AlarmCondition {
  return { itemId, side, direction, currency, target };
}

export function isSameCondition(a: AlarmCondition, b: AlarmCondition): boolean {
  return JSON.stringify(conditionOf(a)) === JSON.stringify(conditionOf(b));
}

export function isAtAlarmLimit(alarms: readonly { active: boolean }[]): boolean {
  return alarms.filter(({ active }) => active).length >= MAX_ACTIVE_ALARMS;
}

/** Such an alarm waits until the price has come back and crosses again. A price on the target is not past it. */
export function isPastTarget({ direction, target }: Threshold, price: number): boolean {
  return direction === 'above' ? price > target : price < target;
}

/** Jumping over the target fires; touching it does not. */
export function crosses(alarm: Threshold, previous: number, current: number): boolean {
  return !isPastTarget(alarm, previous) && isPastTarget(alarm, current);
}

export function distanceToTarget(target: number, price: number): Distance {
  return { amount: difference(target, price), percent: percentChange(target, price) };
}

/** The target `percent` away from the price, with the direction that reaches it. */
export function shortcutTarget(itemId: ItemId, price: number, percent: number): Threshold {
  return {
    direction: percent > 0 ? 'above' : 'below',
    target: roundTo(raisedByPercent(price, percent), pricePlaces(itemId)),
  };
}

/** Where a fired alarm is set again: 1% from the current price, in the same direction. */
export function nextTarget({ itemId, direction }: AlarmCondition, price: number): number {
  return shortcutTarget(itemId, price, direction === 'above' ? 1 : -1).target;
}
