import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useLiveSignal } from '../../api/liveSignals';
import { useForeground } from '../../platform/useForeground';

interface Refreshable {
  isUninitialized: boolean;
  isFetching: boolean;
  refetch(): unknown;
}

/**
 * Asks again when the shop's products change. A screen that is out of sight waits until it is back.
 * It then asks in any case, unless `onlyIfChanged`, which spares a list of many pages.
 */
export function useStockRefresh(query: Refreshable, { onlyIfChanged = false } = {}): void {
  const focused = useIsFocused();
  // A request under way may have been answered before the change, and cannot be asked again until it ends.
  const ready = useForeground() && focused && !query.isUninitialized && !query.isFetching;
  const stale = useRef(false);

  const refreshIfStale = (): void => {
    if (!ready || !stale.current) return;
    stale.current = false;
    query.refetch();
  };
  useLiveSignal('products', () => {
    stale.current = true;
    refreshIfStale();
  });
  useEffect(() => {
    if (!focused && !onlyIfChanged) stale.current = true;
  }, [focused, onlyIfChanged]);
  const catchUp = useEffectEvent(refreshIfStale);
  useEffect(() => catchUp(), [ready]);
}
