import { useWords } from '../../i18n/useWords';
import { usePrice } from '../../store/priceHooks';
import { useAge, useWithZone } from './useAge';

/** When gram gold was last published, in words. It gains its date at midnight. */
export function useLastUpdate(): string | null {
  const { t } = useWords();
  const moment = useWithZone(useAge(usePrice('gram')?.updatedAt).moment);
  return moment && t('notice.lastUpdate', { moment });
}
