import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { isUnanswered, toFailure } from '../api/failure';
import { selectHasUnansweredQuery, selectIsOffline } from '../store/connection';
import type { RootState } from '../store/createAppStore';
import { useAppSelector } from '../store/hooks';

function commonCauseHolds(state: RootState, error: unknown): boolean {
  if (isUnanswered(error)) return selectIsOffline(state) || selectHasUnansweredQuery(state);
  const { user, expired } = state.session;
  const { code } = toFailure(error);
  if (code === 'unauthenticated') return expired || user === null;
  return code === 'forbidden' && user?.role !== 'staff';
}

const seenWithCause = new WeakSet<object>();

/** Notes each failed write while its cause holds, for a banner that is not on screen at that time. */
export function FailureWatcher(): null {
  const store = useStore<RootState>();
  useEffect(
    () =>
      store.subscribe(() => {
        const state = store.getState();
        for (const write of Object.values(state.api.mutations))
          if (write?.error && commonCauseHolds(state, write.error)) seenWithCause.add(write.error);
      }),
    [store],
  );
  return null;
}

/**
 * A request's error, until its cause has been seen to end. It knows the causes that any request can have: no
 * connection, no session and no right. `causeHolds` adds the caller's own, such as a limit that is still reached.
 */
export function useStandingFailure<Failed>(error: Failed, causeHolds = false): Failed | undefined {
  const holds = useAppSelector((state) => Boolean(error) && (causeHolds || commonCauseHolds(state, error)));
  const [caused, setCaused] = useState<Failed>();
  const [ended, setEnded] = useState<Failed>();
  if (holds && caused !== error) setCaused(error);
  const hadCause = caused === error || seenWithCause.has(toFailure(error));
  if (!holds && hadCause && ended !== error) setEnded(error);
  return ended === error ? undefined : error;
}
