import { openingState, type OpeningHours } from '@gold-shop/core/shop/openingHours';
import { useServerClock } from '../../api/serverClock';
import { useWords } from '../../i18n/useWords';

const MINUTE_MS = 60_000;

/** Whether the shop is open, and when that changes, in words. Null while it has entered no hours. */
export function useOpeningText(hours: OpeningHours | undefined): { open: boolean; next: string } | null {
  const { t } = useWords();
  const minute = useServerClock((now) => now - (now % MINUTE_MS));
  const state = hours && openingState({ hours, closedDays: [] }, minute);
  if (!state) return null;
  if (state.open) return { open: true, next: t('common.opening.closes', { time: state.closesAt }) };
  const when = (['today', 'tomorrow'] as const)[state.inDays] ?? 'later';
  const day = t(`common.weekdays.${state.weekday}`);
  return { open: false, next: t(`common.opening.${when}`, { day, time: state.opensAt }) };
}
