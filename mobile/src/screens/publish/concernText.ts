import { percentChange } from '@gold-shop/core/common/decimal';
import { rowName, rowOf, type BoardRow } from '@gold-shop/core/prices/items';
import { PLAUSIBLE_RANGES, USUAL_RANGES } from '@gold-shop/core/prices/publishConcerns';
import type { Concern } from '@gold-shop/core/prices/publishSchemas';
import type { Words } from '../../i18n/useWords';

export type Move = Extract<Concern, { movePct: number }>;

export const isMove = (concern: Concern): concern is Move => 'movePct' in concern;

export function moveParts(
  { t, format, language }: Words,
  move: Move,
  rows: BoardRow[],
): Record<'figure' | 'from' | 'to' | 'percent', string> {
  const write = (value: number): string =>
    move.kind === 'large_move' ? format.price(value, move.itemId, move.currency) : format.number(value);
  const figure =
    move.kind === 'large_move'
      ? t(`publish.concerns.figure.${move.side}`, { name: rowName(rowOf(rows, move.itemId), language) })
      : t(`publish.series.${move.reference}`);
  return { figure, from: write(move.from), to: write(move.to), percent: format.percent(move.movePct) };
}

export function concernText(words: Words, concern: Concern, rows: BoardRow[]): string {
  const { t, format } = words;
  if (isMove(concern)) return t('publish.concerns.large_move', moveParts(words, concern, rows));
  if (concern.kind === 'has_try_ratio')
    return t('publish.concerns.has_try_ratio', { percent: format.percent(percentChange(concern.value, 1)) });
  const unusual = concern.kind === 'unusual_reference';
  const range = unusual ? USUAL_RANGES[concern.reference] : PLAUSIBLE_RANGES[concern.kind];
  const [value, low, high] = [concern.value, ...range].map((figure) => format.number(figure));
  const name = unusual && t(`publish.series.${concern.reference}`);
  return t(`publish.concerns.${concern.kind}`, { name, value, low, high });
}
