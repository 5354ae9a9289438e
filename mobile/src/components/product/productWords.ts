import { shopSize, stockLevel } from '@gold-shop/core/catalogue/sizes';
import type { Words } from '../../i18n/useWords';

/** "58–68", or one figure where the ends are the same. */
export function rangeText({ format }: Words, least: number, most: number): string {
  return least === most ? format.number(least) : `${format.number(least)}–${format.number(most)}`;
}

export function mmText(words: Words, least: number, most = least): string {
  return words.t('common.millimetres', { mm: rangeText(words, least, most) });
}

export function gramsText(words: Words, least: number, most = least): string {
  return words.t('common.grams', { grams: rangeText(words, least, most) });
}

/** In millimetres and as shops say it: "62 mm (6,2)". */
export function sizeText(words: Words, mm: number): string {
  return `${mmText(words, mm)} (${shopSize(mm, words.language)})`;
}

export function stockText({ t }: Words, stock: number): string {
  return t(`catalogue.stockLevels.${stockLevel(stock)}`, { stock });
}
