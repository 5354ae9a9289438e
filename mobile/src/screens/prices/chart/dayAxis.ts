import { DAY_MS, istanbulDay, startOfIstanbulDay } from '@gold-shop/core/common/istanbul';
import { INTRADAY_STEP_MS } from '@gold-shop/core/prices/historyRanges';
import type { TimeSpan } from './geometry';

const MARK_EVERY_MS = DAY_MS / 4;

/** The five-minute steps of the last 24 hours, by their starts. */
export function lastDayUpTo(presentStep: string): TimeSpan {
  const to = Date.parse(presentStep);
  return { from: to - DAY_MS + INTRADAY_STEP_MS, to };
}

/** Where steps have no price: each from the point before the silence, or the span's start, to the next. */
export function gapsIn(points: readonly { date: string }[], { from, to }: TimeSpan): TimeSpan[] {
  const times = [from - INTRADAY_STEP_MS, ...points.map(({ date }) => Date.parse(date)), to];
  return times.flatMap((time, index) => {
    const next = times[index + 1] ?? time;
    return next - time > INTRADAY_STEP_MS ? { from: Math.max(time, from), to: next } : [];
  });
}

/** Every sixth hour in Istanbul, midnight included. */
export function hourMarks({ from, to }: TimeSpan): number[] {
  const midnight = startOfIstanbulDay(istanbulDay(from)).getTime();
  return Array.from({ length: 8 }, (_, index) => midnight + index * MARK_EVERY_MS).filter(
    (time) => time >= from && time <= to,
  );
}
