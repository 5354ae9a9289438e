import { shopStops, type ShopStop } from '@gold-shop/core/orders/sellability';
import { useServerClock } from '../../api/serverClock';
import { useAppSelector } from '../../store/hooks';

export type StaffStop = ShopStop | 'bank_down';

/** Every reason why the shop is not selling. Undefined while the app cannot know, as when it is offline. */
export function useStaffStops(bankDown = false): StaffStop[] | undefined {
  const board = useAppSelector(({ prices }) => (prices.connection === 'up' ? prices.board : null));
  // As text, so that the clock renders again only when the answer changes.
  const joined = useServerClock((nowMs) => board && shopStops(board, nowMs).join());
  if (joined === null) return undefined;
  const stops = joined.split(',').filter(Boolean) as ShopStop[];
  return bankDown ? [...stops, 'bank_down'] : stops;
}
