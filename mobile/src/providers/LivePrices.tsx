import { useEffect } from 'react';
import { assumeClockOffset } from '../api/serverClock';
import { shopApi } from '../api/shopApi';
import { useForeground } from '../platform/useForeground';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { followPrices } from '../store/pricesFollower';

/** Follows prices while the app is in front. In the background it holds no connection. */
export function LivePrices(): null {
  const dispatch = useAppDispatch();
  const inFront = useForeground();
  const clockOffsetMs = useAppSelector((state) => state.prices.clockOffsetMs);

  useEffect(() => assumeClockOffset(clockOffsetMs), [clockOffsetMs]);

  useEffect(() => {
    dispatch(inFront ? shopApi.internalActions.onFocus() : shopApi.internalActions.onFocusLost());
    if (inFront) return dispatch(followPrices());
  }, [dispatch, inFront]);

  return null;
}
