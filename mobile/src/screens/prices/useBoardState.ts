import { useAppSelector } from '../../store/hooks';

/** Without a board, cached or fetched, nothing is known: not even that an item is unpublished. */
export function useBoardState(): 'known' | 'awaited' | 'unreachable' {
  return useAppSelector(({ prices }) => {
    if (prices.board) return 'known';
    return prices.connection === 'down' ? 'unreachable' : 'awaited';
  });
}
