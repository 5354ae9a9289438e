import type { ItemId } from '@gold-shop/core/prices/items';
import { usePrompts } from '../../components/Prompts';
import { useWords } from '../../i18n/useWords';
import { tick } from '../../platform/feedback';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { pinToggled } from '../../store/pinnedRows';

/** Whether a row is pinned to the top of Prices, and the action that changes it. */
export function usePin(id: ItemId): { pinned: boolean; label: string; toggle(): void } {
  const { t } = useWords();
  const { toast } = usePrompts();
  const dispatch = useAppDispatch();
  const pinned = useAppSelector((state) => state.pinnedRows.ids.includes(id));
  const change = pinned ? 'unpin' : 'pin';
  return {
    pinned,
    label: t(`prices.${change}.action`),
    toggle() {
      dispatch(pinToggled(id));
      tick();
      toast(t(`prices.${change}.done`));
    },
  };
}
