import { DAY_MS } from '@gold-shop/core/common/istanbul';
import { isClosed, openingState } from '@gold-shop/core/shop/openingHours';
import { useServerClock } from '../../api/serverClock';
import { useWords } from '../../i18n/useWords';
import { useShopInfo } from '../../store/shopInfo';

const MINUTE_MS = 60_000;

/** Whether the shop is open, and when that changes, in words. Null while that is not known. */
export function useOpeningText(): { open: boolean; next: string } | null {
  const { t, format } = useWords();
  const info = useShopInfo();
  const minute = useServerClock((now) => now - (now % MINUTE_MS));
  if (!info) return null;
  const state = openingState(info, minute);
  if (!state) return isClosed(info, minute) ? { open: false, next: t('shop.closedToday') } : null;
  if (state.open) return { open: true, next: t('common.opening.closes', { time: state.closesAt }) };
  const { inDays, weekday, opensAt } = state;
  const when = (['today', 'tomorrow'] as const)[inDays] ?? 'later';
  const day = inDays > 7 ? format.date(minute + inDays * DAY_MS, 'short') : t(`common.weekdays.${weekday}`);
  return { open: false, next: t(`common.opening.${when}`, { day, time: opensAt }) };
}
