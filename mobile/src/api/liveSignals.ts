import type { LiveSignal } from '@gold-shop/core/prices/live';
import { useEffect, useEffectEvent } from 'react';

const listeners = new Set<(signal: LiveSignal) => void>();
const deviceListeners = new Set<(deviceToken: string | null) => void>();
let watchedDevice: string | null = null;

export function raiseSignal(signal: LiveSignal): void {
  listeners.forEach((listener) => listener(signal));
}

/**
 * Calls `fetchAgain` when the server says that the data changed, and when the app may have missed that:
 * with each 15 s refresh while the socket is down.
 */
export function useLiveSignal(wanted: LiveSignal, fetchAgain: () => unknown): void {
  const onSignal = useEffectEvent((signal: LiveSignal) => signal === wanted && fetchAgain());
  useEffect(() => {
    const listener = (signal: LiveSignal): void => void onSignal(signal);
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, []);
}

/** Asks for this device's `inbox` signals, on this socket and every later one. Null stops them. */
export function watchInbox(deviceToken: string | null): void {
  if (deviceToken === watchedDevice) return;
  watchedDevice = deviceToken;
  deviceListeners.forEach((listener) => listener(deviceToken));
}

/** Reports the watched device now, if there is one, and whenever it changes. */
export function onWatchedDevice(listener: (deviceToken: string | null) => void): () => void {
  if (watchedDevice) listener(watchedDevice);
  deviceListeners.add(listener);
  return () => deviceListeners.delete(listener);
}
