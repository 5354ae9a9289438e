export const DELAYED_AFTER_MS = 120_000;

export type Freshness = 'live' | 'delayed' | 'offline' | 'unpublished';

export function isDelayed(updatedAt: string | Date, nowMs: number): boolean {
  // Written so that an unreadable time counts as delayed.
  return !(nowMs - new Date(updatedAt).getTime() <= DELAYED_AFTER_MS);
}

/** The state every screen shares. It follows gram gold, which prices the catalogue. */
export function freshnessOf(gramUpdatedAt: string | undefined, nowMs: number, reachable: boolean): Freshness {
  if (!reachable) return 'offline';
  if (gramUpdatedAt === undefined) return 'unpublished';
  return isDelayed(gramUpdatedAt, nowMs) ? 'delayed' : 'live';
}
