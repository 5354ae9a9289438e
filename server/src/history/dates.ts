import { foldForSearch } from '@gold-shop/core/common/language';
import type { HistoryImportQuery } from '@gold-shop/core/files/historyImport';

export type DateOrder = NonNullable<HistoryImportQuery['dateOrder']>;

/** A date as a file writes it. Where `separator` is set, `day` and `month` may be the other way round. */
export interface WrittenDate {
  year: number;
  month: number;
  day: number;
  seconds: number;
  separator?: string;
}

const MONTHS = [
  'january ocak',
  'february subat',
  'march mart',
  'april nisan',
  'may mayis',
  'june haziran',
  'july temmuz',
  'august agustos',
  'september eylul',
  'october ekim',
  'november kasim',
  'december aralik',
].map((names) => names.split(' '));

const MAX_LENGTH = 48;
const TIME = /(?:t|,? +)(\d{1,2}):(\d\d)(?::(\d\d)(?:\.\d+)?)? ?(am|pm)? ?(?:z|utc|[+-]\d\d(?::?\d\d)?)?$/i;
const YEAR_FIRST = /^((?:19|20)\d\d)(?:([-./])(\d\d?)\2(\d\d?)|(0[1-9]|1[0-2])([0-3]\d))$/;
const YEAR_LAST = /^(\d\d?)([-./])(\d\d?)\2((?:19|20)?\d\d)$/;
const DAY_THEN_NAME =
  /^(?:[a-z]+,? )?(?<day>\d\d?)\.?[ -](?<name>[a-z]{3,})\.?,?[ -](?<year>(?:19|20)?\d\d)(?: [a-z]+)?$/;
const NAME_THEN_DAY = /^(?:[a-z]+,? )?(?<name>[a-z]{3,})\.? (?<day>\d\d?),? (?<year>(?:19|20)\d\d)$/;

function fullYear(digits = ''): number {
  const year = Number(digits);
  if (digits.length > 2) return year;
  return year + (year < 70 ? 2000 : 1900);
}

function secondsOf([, hours, minutes, seconds = '0', half]: RegExpExecArray): number {
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  return hour * 3600 + Number(minutes) * 60 + Number(seconds);
}

export function readWrittenDate(cell: string): WrittenDate | undefined {
  if (cell.length > MAX_LENGTH) return undefined;
  const time = TIME.exec(cell);
  const text = cell.slice(0, time?.index).trim();
  const seconds = time ? secondsOf(time) : 0;

  const iso = YEAR_FIRST.exec(text);
  if (iso) {
    return { year: Number(iso[1]), month: Number(iso[3] ?? iso[5]), day: Number(iso[4] ?? iso[6]), seconds };
  }
  const [, first, separator, second, year] = YEAR_LAST.exec(text) ?? [];
  if (separator)
    return { year: fullYear(year), month: Number(second), day: Number(first), seconds, separator };

  const words = foldForSearch(text);
  const named = (DAY_THEN_NAME.exec(words) ?? NAME_THEN_DAY.exec(words))?.groups;
  if (!named) return undefined;
  const month = MONTHS.findIndex((names) => names.some((name) => name.startsWith(String(named.name)))) + 1;
  return month > 0 ? { year: fullYear(named.year), month, day: Number(named.day), seconds } : undefined;
}

/** YYYY-MM-DD, or undefined for a day the calendar does not have. */
export function calendarDay(date: WrittenDate, order: DateOrder): string | undefined {
  const [day, month] = date.separator && order === 'mdy' ? [date.month, date.day] : [date.day, date.month];
  const instant = new Date(Date.UTC(date.year, month - 1, day));
  const exists = instant.getUTCMonth() === month - 1 && instant.getUTCDate() === day;
  return exists ? instant.toISOString().slice(0, 10) : undefined;
}

// A few dates that contradict many are typing errors; more than that is a file in two orders.
const DECISIVE_MAJORITY = 4;

/** The order that dates with one separator follow, or undefined where they leave it open. */
export function orderOf(dates: readonly WrittenDate[], headingIsTurkish: boolean): DateOrder | undefined {
  const dayFirst = dates.filter(({ day, month }) => day > 12 && month <= 12).length;
  const monthFirst = dates.filter(({ day, month }) => month > 12 && day <= 12).length;
  if (dayFirst > monthFirst * DECISIVE_MAJORITY) return 'dmy';

  // Dots are Türkiye's own form and dashes its central bank's; only slashes are common in both orders.
  const separator = dates[0]?.separator;
  const customary = separator === '.' || (separator === '-' && headingIsTurkish);
  if (customary && monthFirst * 2 < dates.length) return 'dmy';
  if (monthFirst > dayFirst * DECISIVE_MAJORITY) return 'mdy';
  return dates.some(readsBothWays) ? undefined : 'dmy';
}

export function readsBothWays({ day, month }: WrittenDate): boolean {
  return day !== month && Math.min(day, month) <= 12;
}
