import type { AlarmCondition } from '@gold-shop/core/api/alarms';
import { quoteIn } from '@gold-shop/core/publishConcerns';
import { usePrice } from '../../store/priceHooks';

export type Watched = Pick<AlarmCondition, 'itemId' | 'side' | 'currency'>;

/** The live figure that an alarm is compared with. Undefined while the item is not published. */
export function useWatchedPrice({ itemId, side, currency }: Watched): number | undefined {
  return quoteIn(usePrice(itemId), currency)?.[side];
}
