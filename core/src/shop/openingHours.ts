import { addDays, istanbulDay, istanbulWallClock, type Instant } from '../common/istanbul';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

interface DayHours {
  open: string;
  close: string;
}

export type OpeningHours = Partial<Record<Weekday, DayHours | null>>;

export interface Schedule {
  hours: OpeningHours;
  closedDays: readonly string[];
}

type OpeningState =
  { open: true; closesAt: string } | { open: false; opensAt: string; weekday: Weekday; inDays: number };

export function weekdayOf(day: string): Weekday {
  return WEEKDAYS[(new Date(day).getUTCDay() + 6) % 7] ?? 'mon';
}

export const hasHours = (hours: OpeningHours): boolean => Object.values(hours).some(Boolean);

export const closesNextDay = ({ open, close }: DayHours): boolean => close < open;

/**
 * By the clock in Istanbul, wherever the phone is; null while the shop has entered no hours.
 * A closed day is closed from midnight to midnight, so it also cuts short the night before.
 */
export function openingState({ hours, closedDays }: Schedule, now: Instant): OpeningState | null {
  const time = istanbulWallClock(now).toISOString().slice(11, 16);
  const dateIn = (days: number): string => addDays(istanbulDay(now), days);
  const isClosedIn = (days: number): boolean => closedDays.includes(dateIn(days));
  const hoursIn = (days: number): DayHours | null | undefined =>
    isClosedIn(days) ? null : hours[weekdayOf(dateIn(days))];

  if (!hasHours(hours)) return null;
  const yesterday = hoursIn(-1);
  if (yesterday && closesNextDay(yesterday) && time < yesterday.close && !isClosedIn(0)) {
    return { open: true, closesAt: yesterday.close };
  }
  for (let inDays = 0; ; inDays++) {
    const day = hoursIn(inDays);
    if (!day) continue;
    if (inDays > 0 || time < day.open) {
      return { open: false, opensAt: day.open, weekday: weekdayOf(dateIn(inDays)), inDays };
    }
    if (closesNextDay(day)) return { open: true, closesAt: isClosedIn(1) ? '00:00' : day.close };
    if (time < day.close) return { open: true, closesAt: day.close };
  }
}

/** A shop without hours is closed only on its closed days. */
export function isClosed(schedule: Schedule, now: Instant): boolean {
  return schedule.closedDays.includes(istanbulDay(now)) || openingState(schedule, now)?.open === false;
}

export interface DaySpan {
  from: string;
  to: string;
}

/** The closed days from `today` on, with days that follow each other joined. `closedDays` is in order. */
export function closedSpans(closedDays: readonly string[], today = ''): DaySpan[] {
  const spans: DaySpan[] = [];
  for (const day of closedDays.filter((closed) => closed >= today)) {
    const last = spans.at(-1);
    if (last && addDays(last.to, 1) === day) last.to = day;
    else spans.push({ from: day, to: day });
  }
  return spans;
}
