import { useAge, useWithZone } from '../../components/notice/useAge';
import { useWords } from '../../i18n/useWords';
import { useAppSelector } from '../../store/hooks';
import { useFreshness, usePrice, useShopFacts } from '../../store/priceHooks';

/** Without a board, cached or fetched, nothing is known: not even that an item is unpublished. */
export function useBoardState(): 'known' | 'awaited' | 'unreachable' {
  return useAppSelector(({ prices }) => {
    if (prices.board) return 'known';
    return prices.connection === 'down' ? 'unreachable' : 'awaited';
  });
}

/** Whose prices these are, and how fresh, in words. */
export function useBoardStatus(): { shopName: string; live: boolean; status: string } {
  const { t } = useWords();
  const freshness = useFreshness();
  const state = useBoardState() === 'awaited' ? 'connecting' : freshness;
  const moment = useWithZone(useAge(usePrice('gram')?.updatedAt).moment);
  return {
    shopName: useShopFacts()?.name || t('common.appName'),
    live: state === 'live',
    status: [t(`prices.states.${state}`), moment].filter(Boolean).join(' · '),
  };
}
