import type { BoardRow } from '@gold-shop/core/prices/items';
import type { Gain } from '@gold-shop/core/tools/portfolio';
import { unitOf } from '@gold-shop/core/tools/quantities';
import type { Words } from '../../i18n/useWords';
import type { Tone } from '../../theme/palettes';

/** A dash where there is no figure, since a zero would read as a price. */
export function liraText({ format }: Words, lira: number | undefined): string {
  return lira === undefined ? '—' : format.money(lira);
}

export function unitText({ t }: Words, row: BoardRow): string {
  return t(`tools.units.${unitOf(row)}`);
}

export function quantityText(words: Words, row: BoardRow, qty: number): string {
  return `${words.format.number(qty)} ${unitText(words, row)}`;
}

export function gainTexts(
  { t, format }: Words,
  { profit }: Gain,
): { label: string; value: string; tone: Tone } {
  const value = format.money(profit, { signed: true });
  if (profit < 0) return { label: t('tools.portfolio.loss'), value, tone: 'down' };
  return { label: t('tools.portfolio.profit'), value, tone: profit > 0 ? 'up' : 'text' };
}
