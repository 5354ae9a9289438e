import { istanbulDay } from '@gold-shop/core/common/istanbul';
import { useServerClock } from '../../api/serverClock';
import { useWords } from '../../i18n/useWords';

/** "Today", or the date. */
export function useDayName(day: string): string {
  const { t, format } = useWords();
  return useServerClock(istanbulDay) === day ? t('prices.today') : format.date(day);
}
