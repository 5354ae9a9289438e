import { movedMoreThan } from '@gold-shop/core/common/decimal';
import { DAY_MS } from '@gold-shop/core/common/istanbul';
import {
  HISTORY_SERIES,
  type HistorySeries,
  type Misfit,
  type SeriesPoint,
} from '@gold-shop/core/files/historyImport';
import { USUAL_RANGES } from '@gold-shop/core/prices/publishConcerns';
import type { Pricing } from '@gold-shop/core/prices/publishSchemas';

interface Level {
  time: number;
  value: number;
}

/** A day's close, and the line that it was read from. */
export type FilePoint = SeriesPoint & Level & { line: number };

const NEIGHBOURS_EACH_SIDE = 3;
// The lira and silver have each moved by about a third in one day.
const MAX_DAILY_RATIO = 1.5;
const MAX_RATIO_TO_REFERENCE = 1.15;
// The euro and the dollar can be under 15% apart, so a file that matches the other one is doubted sooner.
const MATCH_PCT = 3;
const MISMATCH_PCT = 7;
const MATCH_WITHIN_MS = 30 * DAY_MS;

/** On top of `ratio`, a price may double or halve in each year between the two. */
function areFarApart(one: Level, other: Level, ratio: number): boolean {
  const years = Math.abs(one.time - other.time) / (365 * DAY_MS);
  return Math.max(one.value / other.value, other.value / one.value) > ratio * 2 ** years;
}

/** Whether a point is far from most of the days around it. `points` are oldest first. */
export function isOutlier(point: Level, index: number, points: readonly Level[]): boolean {
  const around = points.slice(Math.max(0, index - NEIGHBOURS_EACH_SIDE), index + NEIGHBOURS_EACH_SIDE + 1);
  const far = around.filter((other) => areFarApart(point, other, MAX_DAILY_RATIO));
  return far.length * 2 > around.length - 1;
}

function endsAtAnotherLevel(
  last: Level,
  series: HistorySeries,
  references: Pricing['references'],
  now: Date,
): boolean {
  const own = references[series];
  if (!own) {
    const [low, high] = USUAL_RANGES[series];
    const nearestUsual = Math.min(Math.max(last.value, low), high);
    return areFarApart(last, { time: now.getTime(), value: nearestUsual }, 1);
  }
  const time = Date.parse(own.asOf);
  const matches = (other: HistorySeries): boolean =>
    !movedMoreThan(last.value, references[other]?.value ?? 0, MATCH_PCT);
  const isAnotherSeries =
    Math.abs(time - last.time) < MATCH_WITHIN_MS &&
    movedMoreThan(last.value, own.value, MISMATCH_PCT) &&
    HISTORY_SERIES.some(matches);
  return isAnotherSeries || areFarApart(last, { time, value: own.value }, MAX_RATIO_TO_REFERENCE);
}

/** Why these points do not seem to be the series' own, if they do not. */
export function misfitOf(
  points: readonly FilePoint[],
  series: HistorySeries,
  references: Pricing['references'],
  now: Date,
): Misfit | undefined {
  for (const [index, point] of points.entries()) {
    const before = points[index - 1];
    if (before && areFarApart(point, before, MAX_DAILY_RATIO)) {
      return { reason: 'jump', line: point.line, value: point.value, expected: before.value };
    }
  }
  const last = points.at(-1);
  if (!last || !endsAtAnotherLevel(last, series, references, now)) return undefined;
  return { reason: 'level', line: last.line, value: last.value, expected: references[series]?.value };
}

export function describeMisfit({ reason, line, value, expected }: Misfit, series: HistorySeries): string {
  if (reason === 'jump') return `Line ${line}: the file jumps from ${expected} to ${value}.`;
  const contrast =
    expected === undefined ? `which is unusual for ${series}` : `but ${series} stands at ${expected}`;
  return `Line ${line}: the file ends at ${value}, ${contrast}.`;
}
