import { rowName, rowOf, type BoardRow } from '@gold-shop/core/prices/items';
import { PLAUSIBLE_RANGES } from '@gold-shop/core/prices/publishConcerns';
import type { Concern } from '@gold-shop/core/prices/publishSchemas';
import type { Words } from '../../i18n/useWords';

export type LargeMove = Extract<Concern, { kind: 'large_move' }>;

export function moveParts(
  { t, format, language }: Words,
  { itemId, side, currency, from, to, movePct }: LargeMove,
  rows: BoardRow[],
): Record<'figure' | 'from' | 'to' | 'percent', string> {
  return {
    figure: t(`publish.concerns.figure.${side}`, { name: rowName(rowOf(rows, itemId), language) }),
    from: format.price(from, itemId, currency),
    to: format.price(to, itemId, currency),
    percent: format.percent(movePct),
  };
}

export function concernText(words: Words, concern: Concern, rows: BoardRow[]): string {
  const { t, format } = words;
  if (concern.kind === 'large_move') return t('publish.concerns.large_move', moveParts(words, concern, rows));
  const [value, low, high] = [concern.value, ...PLAUSIBLE_RANGES[concern.kind]].map((figure) =>
    format.number(figure),
  );
  return t(`publish.concerns.${concern.kind}`, { value, low, high });
}
