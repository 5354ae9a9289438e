import type { ItemId } from '@gold-shop/core/prices/items';

/** The palette role of an item's chart line and mark. */
export function colourOf(id: ItemId): 'gold' | 'silver' | 'link' {
  if (id === 'usd' || id === 'eur') return 'link';
  return id === 'gumus' ? 'silver' : 'gold';
}
