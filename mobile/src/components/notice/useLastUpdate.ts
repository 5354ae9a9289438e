import { useServerClock } from '../../api/serverClock';
import { useWords } from '../../i18n/useWords';
import { usePrice } from '../../store/priceHooks';

/** When gram gold was last published, in words. It gains its date at midnight. */
export function useLastUpdate(): string | null {
  const { t, format } = useWords();
  const updatedAt = usePrice('gram')?.updatedAt;
  const moment = useServerClock((now) => (updatedAt ? format.moment(updatedAt, now) : null));
  return moment && t('notice.lastUpdate', { moment });
}
