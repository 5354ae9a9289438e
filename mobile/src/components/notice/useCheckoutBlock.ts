import { useWords } from '../../i18n/useWords';
import { useFreshness, useShopFacts } from '../../store/priceHooks';

/** Why no order can be placed now, in words; undefined while one can. */
export function useCheckoutBlock(): string | undefined {
  const { t } = useWords();
  const freshness = useFreshness();
  if (useShopFacts()?.onlinePayment === false) return t('errors.payments_off');
  return freshness === 'live' ? undefined : t(`notice.checkoutOff.${freshness}`);
}
