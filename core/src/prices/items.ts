import type { Currency } from '../common/currencies';
import type { Language } from '../common/language';

/** A board row's id. Only `gram`, `ons`, `gumus`, `usd` and `eur` have rules of their own. */
export type ItemId = string;
export const ITEM_ID_PATTERN = /^[\w-]{1,40}$/;

export const ITEM_GROUPS = ['gold', 'coin', 'fx_metal'] as const;

export { CURRENCIES, pricePlaces, type Currency } from '../common/currencies';

export const SIDES = ['buy', 'sell'] as const;
export type Side = (typeof SIDES)[number];

export const GRAMS_PER_OUNCE = 31.1035;

export interface Margin {
  buyPct: number;
  sellPct: number;
  /** Lira added after the percentage. */
  buyTry?: number;
  sellTry?: number;
  /** The step that buy is rounded down to and sell up to. */
  roundTo?: number;
}

/** What the board says about an item, whether or not it has a price. */
export interface BoardRow {
  id: ItemId;
  name: string;
  nameEn: string | null;
  group: (typeof ITEM_GROUPS)[number];
  unitGrams: number | null;
  purityMilli: number | null;
  visible: boolean;
  position: number;
}

/** An id that is not among the rows gets a hidden row, named by that id. */
export function rowOf(rows: readonly BoardRow[], id: ItemId): BoardRow {
  const unknown = { nameEn: null, unitGrams: null, purityMilli: null, visible: false, position: rows.length };
  return rows.find((row) => row.id === id) ?? { id, name: id, group: 'fx_metal', ...unknown };
}

export function rowName({ name, nameEn }: Pick<BoardRow, 'name' | 'nameEn'>, language: Language): string {
  return (language === 'en' && nameEn) || name;
}

/** The currencies an item is quoted in, the leading one first. */
export function currenciesOf(id: ItemId): readonly [Currency, ...Currency[]] {
  return id === 'ons' ? ['USD', 'TRY'] : ['TRY'];
}
