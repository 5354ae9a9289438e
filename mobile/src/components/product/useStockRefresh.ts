import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useForeground } from '../../platform/useForeground';
import { useAppSelector } from '../../store/hooks';

const REFRESH_MS = 60_000;

/** Stock moves unseen: asks again on coming back to the screen or back online, and each minute it is watched. */
export function useStockRefresh(query: { isUninitialized: boolean; refetch(): unknown }): void {
  const focused = useIsFocused();
  const inFront = useForeground();
  const online = useAppSelector((state) => state.prices.connection !== 'down');
  const watching = focused && inFront && online;
  const wasAway = useRef(false);
  const refresh = useEffectEvent(() => {
    if (!query.isUninitialized) query.refetch();
  });

  useEffect(() => {
    if (watching && wasAway.current) refresh();
    wasAway.current = !watching;
    if (!watching) return;
    const timer = setInterval(() => refresh(), REFRESH_MS);
    return () => clearInterval(timer);
  }, [watching]);
}
