import { caratOf } from '@gold-shop/core/catalogue/productPrice';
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

/** "Burma, 62 mm", or the name alone for a product without sizes. */
export function lineName(words: Words, name: string, mm: number | null): string {
  return mm === null ? name : `${name}, ${mmText(words, mm)}`;
}

export function caratText({ t }: Words, purityMilli: number): string {
  return t('common.carat', { carat: caratOf(purityMilli) });
}

export function purityText(words: Words, purity: number): string {
  return `${caratText(words, purity)} · ${words.t('catalogue.product.purity', { purity })}`;
}

/** With kuruş only where it has them. */
export function feeText({ format }: Words, amount: number): string {
  return format.money(amount, { places: Number.isInteger(amount) ? 0 : 2 });
}

export function priceRangeText({ format }: Words, prices: readonly number[]): string {
  return [...new Set([Math.min(...prices), Math.max(...prices)])].map(format.lira).join('–');
}

/** A line of facts that breaks only between them. */
export function factsText(facts: readonly (string | null)[]): string {
  return facts.flatMap((fact) => fact?.replace(/ /g, '\u00a0') ?? []).join(' · ');
}
