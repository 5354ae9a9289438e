import type { AlarmCondition } from '@gold-shop/core/alarms/schemas';
import { figuresIn } from '@gold-shop/core/prices/publishConcerns';
import { usePrice } from '../../store/priceHooks';

export type Watched = Pick<AlarmCondition, 'itemId' | 'side' | 'currency'>;

/** The live figure that an alarm is compared with. Undefined while the item is not published. */
export function useWatchedPrice({ itemId, side, currency }: Watched): number | undefined {
  return figuresIn(usePrice(itemId), currency)?.[side];
}
