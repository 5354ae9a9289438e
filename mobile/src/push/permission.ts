import { useEffect, useState } from 'react';
import { notifier } from '../platform/notifier';
import type { PushPermission } from '../platform/notifierTypes';
import { useForeground } from '../platform/useForeground';
import { useAppSelector } from '../store/hooks';

const answerListeners = new Set<() => void>();

/** Puts the system's question, unless it was answered before. */
export async function askPermissionOnce(): Promise<PushPermission> {
  if ((await notifier.permission()) === 'unasked') await notifier.askPermission();
  answerListeners.forEach((listener) => listener());
  return notifier.permission();
}

/** Read again after the question, on return from the settings, and with each price refresh. */
export function usePushPermission(): PushPermission | undefined {
  const [permission, setPermission] = useState<PushPermission>();
  const inFront = useForeground();
  const refreshedAt = useAppSelector((state) => state.prices.answeredAt);

  useEffect(() => {
    const read = (): void => void notifier.permission().then(setPermission, () => setPermission(undefined));
    read();
    answerListeners.add(read);
    return () => void answerListeners.delete(read);
  }, [inFront, refreshedAt]);

  return permission;
}
