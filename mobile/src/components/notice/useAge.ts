import { isDelayed } from '@gold-shop/core/prices/freshness';
import { useServerClock } from '../../api/serverClock';
import { useWords } from '../../i18n/useWords';

/** When a price was published, in words, and whether that is too long ago. Both follow the server's clock. */
export function useAge(updatedAt: string | undefined): { moment: string | null; late: boolean } {
  const { format } = useWords();
  return {
    moment: useServerClock((now) => (updatedAt ? format.moment(updatedAt, now) : null)),
    late: useServerClock((now) => updatedAt !== undefined && isDelayed(updatedAt, now)),
  };
}
