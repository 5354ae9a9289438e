import type { ItemId } from '@gold-shop/core/prices/items';
import type { PriceItem } from '@gold-shop/core/prices/schemas';
import { useAge } from '../../components/notice/useAge';
import { useWords } from '../../i18n/useWords';
import { useAppSelector } from '../../store/hooks';
import { useFreshness, usePrice } from '../../store/priceHooks';

/** The published items, from the device's cache while the shop cannot be reached. */
export function usePriceList(): PriceItem[] {
  return useAppSelector((state) => state.prices.board?.items) ?? [];
}

/** What the banner does not say: that this one item has no price, or an old one among live ones. */
export function usePriceWarning(itemId: ItemId): string | undefined {
  const { t } = useWords();
  const price = usePrice(itemId);
  const othersLive = useFreshness() === 'live';
  const { moment, late } = useAge(price?.updatedAt);
  if (!price) return t('tools.noPrice');
  if (!late || !othersLive) return undefined;
  return t('tools.latePrice', { moment });
}
