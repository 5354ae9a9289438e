import { useEffect, useState } from 'react';
import { notifier } from '../platform/notifier';
import type { PushPermission } from '../platform/notifierTypes';
import { useForeground } from '../platform/useForeground';

const RECHECK_MS = 15_000;
const answerListeners = new Set<() => void>();

/** Puts the system's question, unless it was answered before. */
export async function askPermissionOnce(): Promise<PushPermission> {
  if ((await notifier.permission()) === 'unasked') await notifier.askPermission();
  answerListeners.forEach((listener) => listener());
  return notifier.permission();
}

/** Read again after the question and on return from the settings. A browser's settings open in place, hence the timer. */
export function usePushPermission(): PushPermission | undefined {
  const [permission, setPermission] = useState<PushPermission>();
  const inFront = useForeground();

  useEffect(() => {
    const read = (): void => void notifier.permission().then(setPermission, () => setPermission(undefined));
    read();
    answerListeners.add(read);
    const timer = setInterval(read, RECHECK_MS);
    return () => {
      answerListeners.delete(read);
      clearInterval(timer);
    };
  }, [inFront]);

  return permission;
}
