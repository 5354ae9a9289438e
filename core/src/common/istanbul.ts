export const DAY_MS = 86_400_000;

// Türkiye has kept UTC+3 all year since 2016, so no time-zone database is needed on the phone.
const OFFSET_MS = 3 * 3_600_000;

export type Instant = Date | number | string;

/** A Date whose UTC fields read as the clock in Istanbul. */
export function istanbulWallClock(instant: Instant): Date {
  return new Date(new Date(instant).getTime() + OFFSET_MS);
}

/** The calendar day in Istanbul, as YYYY-MM-DD. */
export function istanbulDay(instant: Instant): string {
  return istanbulWallClock(instant).toISOString().slice(0, 10);
}

export function startOfIstanbulDay(day: string): Date {
  return new Date(Date.parse(day) - OFFSET_MS);
}

export function addDays(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}
