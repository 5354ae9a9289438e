import { useEffect } from 'react';
import { assumeClockOffset } from '../api/serverClock';
import { shopApi } from '../api/shopApi';
import { useForeground } from '../platform/useForeground';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { refreshPrices } from '../store/prices';

const REFRESH_MS = 15_000;

/** Refreshes prices while the app is in front, and at once when it returns there. */
export function PricePoller(): null {
  const dispatch = useAppDispatch();
  const inFront = useForeground();
  const clockOffsetMs = useAppSelector((state) => state.prices.clockOffsetMs);

  useEffect(() => assumeClockOffset(clockOffsetMs), [clockOffsetMs]);

  useEffect(() => {
    dispatch(inFront ? shopApi.internalActions.onFocus() : shopApi.internalActions.onFocusLost());
    if (!inFront) return;
    const refresh = (): void => void dispatch(refreshPrices());
    refresh();
    const timer = setInterval(refresh, REFRESH_MS);
    return () => clearInterval(timer);
  }, [dispatch, inFront]);

  return null;
}
