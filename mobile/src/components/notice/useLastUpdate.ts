import { useWords } from '../../i18n/useWords';
import { usePrice } from '../../store/priceHooks';
import { useAge } from './useAge';

/** When gram gold was last published, in words. It gains its date at midnight. */
export function useLastUpdate(): string | null {
  const { t } = useWords();
  const { moment } = useAge(usePrice('gram')?.updatedAt);
  return moment && t('notice.lastUpdate', { moment });
}
