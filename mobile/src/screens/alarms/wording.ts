import { distanceToTarget, isPastTarget } from '@gold-shop/core/alarms/alarmRules';
import type { AlarmCondition } from '@gold-shop/core/alarms/schemas';
import type { Words } from '../../i18n/useWords';
import type { Watched } from './useWatchedPrice';

export function watchedText({ t }: Words, { side }: Watched, name: string): string {
  return `${name} · ${t(`common.sides.${side}`)}`;
}

export function thresholdText({ t, format }: Words, alarm: AlarmCondition): string {
  return t(`alarms.threshold.${alarm.direction}`, {
    target: format.price(alarm.target, alarm.itemId, alarm.currency),
  });
}

export function alarmName(words: Words, alarm: AlarmCondition, name: string): string {
  return `${watchedText(words, alarm, name)}, ${thresholdText(words, alarm)}`;
}

export function sentenceText({ t, format }: Words, alarm: AlarmCondition, name: string): string {
  return t(`alarms.edit.sentence.${alarm.direction}`, {
    subject: t(`alarms.edit.subjects.${alarm.side}`, { item: name }),
    target: format.price(alarm.target, alarm.itemId, alarm.currency),
  });
}

function distanceText({ t, format }: Words, alarm: AlarmCondition, price: number): string {
  if (isPastTarget(alarm, price)) return t('alarms.pastTarget');
  const { amount, percent } = distanceToTarget(alarm.target, price);
  return t('alarms.distance', {
    amount: format.price(Math.abs(amount), alarm.itemId, alarm.currency),
    percent: format.percent(percent),
  });
}

export function priceNowText({ t, format }: Words, watched: Watched, price: number | undefined): string {
  if (price === undefined) return t('alarms.unpublished');
  return t('alarms.priceNow', { price: format.price(price, watched.itemId, watched.currency) });
}

/** The live price, and how far it is from the target. */
export function standingText(words: Words, alarm: AlarmCondition, price: number | undefined): string {
  const now = priceNowText(words, alarm, price);
  return price === undefined ? now : `${now} · ${distanceText(words, alarm, price)}`;
}
