import type { Language } from '../common/language';

export const ITEM_IDS = [
  'has',
  'gram',
  'ayar22',
  'ceyrek',
  'yarim',
  'tam',
  'ata',
  'gremse',
  'ons',
  'gumus',
  'usd',
  'eur',
] as const;
export type ItemId = (typeof ITEM_IDS)[number];

export const ITEM_GROUPS = ['gold', 'coin', 'fx_metal'] as const;
type ItemGroup = (typeof ITEM_GROUPS)[number];

export const CURRENCIES = ['TRY', 'USD'] as const;
export type Currency = (typeof CURRENCIES)[number];

export const SIDES = ['buy', 'sell'] as const;
export type Side = (typeof SIDES)[number];

export const GRAMS_PER_OUNCE = 31.1035;

export interface Margin {
  buyPct: number;
  sellPct: number;
}

interface ItemFacts {
  name: Record<Language, string>;
  group: ItemGroup;
  unitGrams: number | null;
  purityMilli: number | null;
  defaultMargin: Margin;
}

function item(
  [tr, en]: [string, string],
  group: ItemGroup,
  [unitGrams, purityMilli]: [number, number] | [null, null],
  [buyPct, sellPct]: [number, number],
): ItemFacts {
  return { name: { tr, en }, group, unitGrams, purityMilli, defaultMargin: { buyPct, sellPct } };
}

export const ITEMS: Record<ItemId, ItemFacts> = {
  has: item(['Has altın', 'Pure gold'], 'gold', [1, 1000], [-0.5, 1]),
  gram: item(['Gram altın', 'Gram gold'], 'gold', [1, 995], [-0.5, 2]),
  ayar22: item(['22 ayar', '22 carat'], 'gold', [1, 916], [-1, 4]),
  ceyrek: item(['Çeyrek', 'Quarter'], 'coin', [1.754, 916], [-0.5, 2.5]),
  yarim: item(['Yarım', 'Half'], 'coin', [3.508, 916], [-0.5, 2.5]),
  tam: item(['Tam', 'Full'], 'coin', [7.016, 916], [-0.5, 2.5]),
  ata: item(['Ata', 'Ata'], 'coin', [7.216, 916], [-0.5, 2.5]),
  gremse: item(['Gremse', 'Gremse'], 'coin', [17.54, 916], [-0.5, 2.5]),
  ons: item(['Ons altın', 'Gold ounce'], 'fx_metal', [GRAMS_PER_OUNCE, 1000], [-0.01, 0.01]),
  gumus: item(['Gümüş', 'Silver'], 'fx_metal', [1, 1000], [-3, 5]),
  usd: item(['Dolar', 'US dollar'], 'fx_metal', [null, null], [-0.25, 0.25]),
  eur: item(['Euro', 'Euro'], 'fx_metal', [null, null], [-0.25, 0.25]),
};

export function pricePlaces(id: ItemId): number {
  return id === 'usd' || id === 'eur' ? 4 : 2;
}

/** The currencies an item is quoted in, the leading one first. */
export function currenciesOf(id: ItemId): readonly [Currency, ...Currency[]] {
  return id === 'ons' ? ['USD', 'TRY'] : ['TRY'];
}
