export const DELAYED_AFTER_MS = 120_000;

export type Freshness = 'live' | 'delayed' | 'offline' | 'unpublished';

/** How far a source's or another server's clock may run ahead of this one. */
export const MAX_CLOCK_LEAD_MS = 30_000;

export function isInFuture(time: string | Date, nowMs: number): boolean {
  return new Date(time).getTime() > nowMs + MAX_CLOCK_LEAD_MS;
}

/** A time in the future was stored by a clock that has been put back since, so its true age is unknown. */
export function isDelayed(updatedAt: string | Date, nowMs: number): boolean {
  // Written so that an unreadable time counts as delayed.
  return !(nowMs - new Date(updatedAt).getTime() <= DELAYED_AFTER_MS) || isInFuture(updatedAt, nowMs);
}

/** A time that counts as delayed on every server. */
export function delayedTime(nowMs: number): Date {
  return new Date(nowMs - DELAYED_AFTER_MS - MAX_CLOCK_LEAD_MS);
}

export function oldIfInFuture(time: string, nowMs: number): string {
  return isInFuture(time, nowMs) ? delayedTime(nowMs).toISOString() : time;
}

/** The state every screen shares. It follows gram gold, which prices the catalogue. */
export function freshnessOf(gramUpdatedAt: string | undefined, nowMs: number, reachable: boolean): Freshness {
  if (!reachable) return 'offline';
  if (gramUpdatedAt === undefined) return 'unpublished';
  return isDelayed(gramUpdatedAt, nowMs) ? 'delayed' : 'live';
}
