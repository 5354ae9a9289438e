import { addDays, istanbulDay, istanbulWallClock, type Instant } from '../common/istanbul';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export type OpeningHours = Partial<Record<Weekday, { open: string; close: string } | null>>;

type OpeningState =
  { open: true; closesAt: string } | { open: false; opensAt: string; weekday: Weekday; inDays: number };

export function weekdayOf(day: string): Weekday {
  return WEEKDAYS[(new Date(day).getUTCDay() + 6) % 7] ?? 'mon';
}

/** By the clock in Istanbul, wherever the phone is; null while the shop has entered no hours. */
export function openingState(hours: OpeningHours, now: Instant): OpeningState | null {
  const time = istanbulWallClock(now).toISOString().slice(11, 16);
  for (let inDays = 0; inDays <= 7; inDays++) {
    const weekday = weekdayOf(addDays(istanbulDay(now), inDays));
    const day = hours[weekday];
    if (!day) continue;
    if (inDays > 0 || time < day.open) return { open: false, opensAt: day.open, weekday, inDays };
    if (time < day.close) return { open: true, closesAt: day.close };
  }
  return null;
}
