import { useSyncExternalStore } from 'react';

let offsetMs = 0;
let anchor: { serverMs: number; monotonicMs: number } | undefined;
let ticker: ReturnType<typeof setInterval> | undefined;
const listeners = new Set<() => void>();

const notify = (): void => listeners.forEach((listener) => listener());

/** The server's time, whatever the phone's clock says. */
export function serverNow(): number {
  // The wall clock can be set back and the monotonic one stops in sleep; the later never makes a price look fresh.
  const byMonotonic = anchor ? anchor.serverMs + performance.now() - anchor.monotonicMs : 0;
  return Math.max(Date.now() + offsetMs, byMonotonic);
}

export function setServerTime(serverMs: number): void {
  offsetMs = serverMs - Date.now();
  anchor = { serverMs, monotonicMs: performance.now() };
  notify();
}

/** The offset of an earlier run, which serves until the first reply of this one. */
export function assumeClockOffset(savedOffsetMs: number): void {
  if (anchor) return;
  offsetMs = savedOffsetMs;
  notify();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  ticker ??= setInterval(notify, 500);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearInterval(ticker);
    ticker = undefined;
  };
}

/** Something that follows the server's time. The component renders again only when that value changes. */
export function useServerClock<Value extends string | number | boolean | null>(
  read: (nowMs: number) => Value,
): Value {
  return useSyncExternalStore(subscribe, () => read(serverNow()));
}
