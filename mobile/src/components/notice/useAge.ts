import { istanbulWallClock } from '@gold-shop/core/common/istanbul';
import { isDelayed } from '@gold-shop/core/prices/freshness';
import { useServerClock } from '../../api/serverClock';
import { useWords } from '../../i18n/useWords';
import { useFreshness } from '../../store/priceHooks';

const ISTANBUL_OFFSET_MINUTES = -istanbulWallClock(0).getTime() / 60_000;

export function useIsLate(updatedAt: string | undefined): boolean {
  return useServerClock((now) => updatedAt !== undefined && isDelayed(updatedAt, now));
}

/** When a price was published, in words, and whether that is too long ago. Both follow the server's clock. */
export function useAge(updatedAt: string | undefined): { moment: string | null; late: boolean } {
  const { format } = useWords();
  return {
    moment: useServerClock((now) => (updatedAt ? format.moment(updatedAt, now) : null)),
    late: useIsLate(updatedAt),
  };
}

/** Whether a price needs a mark of its own. When the whole board is late, the banner says so. */
export function useLateAlone(updatedAt: string | undefined): boolean {
  const late = useIsLate(updatedAt);
  return useFreshness() === 'live' && late;
}

/** Says that a written time is Istanbul's, on a device that keeps another. */
export function useWithZone(time: string | null): string | null {
  const { t } = useWords();
  const elsewhere = useServerClock((now) => new Date(now).getTimezoneOffset() !== ISTANBUL_OFFSET_MINUTES);
  return time && elsewhere ? t('notice.istanbulTime', { time }) : time;
}
