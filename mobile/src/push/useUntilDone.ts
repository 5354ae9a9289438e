import { useEffect, useEffectEvent, useReducer } from 'react';
import { useForeground } from '../platform/useForeground';
import { selectIsOffline } from '../store/connection';
import { useAppSelector } from '../store/hooks';

const RETRY_MS = 15_000;

/**
 * Runs `work` on launch, on resume and when the connection changes, and again after each failure.
 * Returns the way to run it now.
 */
export function useUntilDone(work: () => Promise<void>): () => void {
  const inFront = useForeground();
  const offline = useAppSelector(selectIsOffline);
  const [round, runAgain] = useReducer((count: number) => count + 1, 0);
  const run = useEffectEvent(work);

  useEffect(() => {
    if (!inFront) return;
    const retry = setTimeout(runAgain, RETRY_MS);
    run().then(
      () => clearTimeout(retry),
      () => {},
    );
    return () => clearTimeout(retry);
  }, [inFront, offline, round]);

  return runAgain;
}
