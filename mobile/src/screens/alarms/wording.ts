import { distanceToTarget, isPastTarget } from '@gold-shop/core/alarmRules';
import type { AlarmCondition } from '@gold-shop/core/api/alarms';
import { ITEMS } from '@gold-shop/core/items';
import type { Words } from '../../i18n/useWords';

export function watchedText(
  { t, language }: Words,
  { itemId, side }: Pick<AlarmCondition, 'itemId' | 'side'>,
): string {
  return `${ITEMS[itemId].name[language]} · ${t(`common.sides.${side}`)}`;
}

export function sentenceText({ t, format, language }: Words, alarm: AlarmCondition): string {
  return t(`alarms.edit.sentence.${alarm.direction}`, {
    subject: t(`alarms.edit.subjects.${alarm.side}`, { item: ITEMS[alarm.itemId].name[language] }),
    target: format.price(alarm.target, alarm.itemId, alarm.currency),
  });
}

export function distanceText({ t, format }: Words, alarm: AlarmCondition, price: number): string {
  if (isPastTarget(alarm, price)) return t('alarms.waitsForCrossing');
  const { amount, percent } = distanceToTarget(alarm.target, price);
  return t('alarms.distance', {
    amount: format.price(Math.abs(amount), alarm.itemId, alarm.currency),
    percent: format.percent(percent),
  });
}
