import { useSyncExternalStore } from 'react';

const PUSH_SLACK_MS = 5000;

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

function setServerTime(serverMs: number): void {
  offsetMs = serverMs - Date.now();
  anchor = { serverMs, monotonicMs: performance.now() };
  notify();
}

/**
 * Call as a request sets out, and give the result the time stamp of its reply. A stamp can be as old as the round
 * trip, so a clock that is ahead of it by no more is kept: setting it back would make old prices look fresh.
 */
export function startClockCheck(): (stampMs: number) => void {
  const sent = { wallMs: Date.now(), monotonicMs: performance.now() };
  return (stampMs) => {
    const roundTripMs = Math.max(Date.now() - sent.wallMs, performance.now() - sent.monotonicMs);
    const aheadMs = serverNow() - stampMs;
    if (!anchor || aheadMs < 0 || aheadMs > roundTripMs) setServerTime(stampMs);
  };
}

/**
 * A time that the server pushed may have been held up for any length of time, so it only moves the clock forward.
 * Returns whether the two then agree.
 */
export function notePushedTime(stampMs: number): boolean {
  const aheadMs = serverNow() - stampMs;
  if (aheadMs < 0) setServerTime(stampMs);
  return aheadMs < PUSH_SLACK_MS;
}

/** Server time minus the phone's. */
export function clockOffset(): number {
  return Math.round(serverNow() - Date.now());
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
