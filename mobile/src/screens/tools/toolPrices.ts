import type { PriceItem } from '@gold-shop/core/api/prices';
import { isDelayed } from '@gold-shop/core/freshness';
import type { ItemId } from '@gold-shop/core/items';
import { serverNow, useServerClock } from '../../api/serverClock';
import { useWords } from '../../i18n/useWords';
import { useAppSelector } from '../../store/hooks';
import { useFreshness, usePrice } from '../../store/priceHooks';

/** The published items, from the device's cache while the shop cannot be reached. */
export function usePriceList(): PriceItem[] {
  return useAppSelector((state) => state.prices.board?.items) ?? [];
}

/** What the banner does not say: that this one item has no price, or an old one among live ones. */
export function usePriceWarning(itemId: ItemId): string | undefined {
  const { t, format } = useWords();
  const price = usePrice(itemId);
  const othersLive = useFreshness() === 'live';
  const late = useServerClock((now) => price !== undefined && isDelayed(price.updatedAt, now));
  if (!price) return t('tools.noPrice');
  if (!late || !othersLive) return undefined;
  return t('tools.latePrice', { moment: format.moment(price.updatedAt, serverNow()) });
}
