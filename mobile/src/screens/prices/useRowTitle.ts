import type { ItemId } from '@gold-shop/core/prices/items';
import { useWords } from '../../i18n/useWords';
import { useRowNames } from '../../store/priceHooks';

/** A row's name in a list of prices. Silver is also traded by the ounce and the kilo, so it names its unit. */
export function useRowTitle(id: ItemId): string {
  const { t } = useWords();
  const name = useRowNames()(id);
  return id === 'gumus' ? t('prices.perGram', { name }) : name;
}
