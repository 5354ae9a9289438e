import { useEffect } from 'react';
import { shopApi } from '../api/shopApi';
import { useForeground } from '../platform/useForeground';
import { selectHasUnansweredQuery, selectIsOffline } from '../store/connection';
import { useAppDispatch, useAppSelector } from '../store/hooks';

const RETRY_MS = 15_000;
const { onOnline, onOffline } = shopApi.internalActions;

/** Reloads what is on screen when the network returns. */
export function QueryRetrier(): null {
  const dispatch = useAppDispatch();
  const offline = useAppSelector(selectIsOffline);
  const wasOffline = useAppSelector((state) => !state.api.config.online);
  const unanswered = useAppSelector(selectHasUnansweredQuery);
  const inFront = useForeground();

  useEffect(() => {
    if (offline !== wasOffline) dispatch(offline ? onOffline() : onOnline());
  }, [dispatch, offline, wasOffline]);

  // An outage can be too short for the prices to notice.
  useEffect(() => {
    if (!unanswered || offline || !inFront) return;
    const timer = setInterval(() => dispatch(onOnline()), RETRY_MS);
    return () => clearInterval(timer);
  }, [dispatch, unanswered, offline, inFront]);

  return null;
}
