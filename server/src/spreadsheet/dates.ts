import { foldForSearch } from '@gold-shop/core/common/language';
import type { DateOrder } from '@gold-shop/core/files/historyImport';

/** A date as a file writes it. Where `separator` is set, `day` and `month` may be the other way round. */
export interface WrittenDate {
  year: number;
  month: number;
  day: number;
  seconds: number;
  separator?: string;
  /** How far the time's own zone is ahead of UTC, where it names one. */
  offsetMinutes?: number;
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
const TIME =
  /(?:t|,? +)([01]?\d|2[0-4]):([0-5]\d)(?::(\d\d(?:\.\d+)?))? ?(am|pm)? ?(z|utc|gmt)?(?:([+-])(\d\d?)(?::?(\d\d))?)?$/i;
const YEAR_FIRST = /^((?:19|20)\d\d)(?:([-./])(\d\d?)\2(\d\d?)|(0[1-9]|1[0-2])([0-3]\d))$/;
const YEAR_LAST = /^(\d\d?)([-./])(\d\d?)\2((?:19|20)?\d\d)$/;
const DAY_THEN_NAME =
  /^(?:[a-z]+,? )?(?<day>\d\d?)[ ./-]{0,2}(?<name>[a-z]{3,})[ .,/-]{0,3}(?<year>(?:19|20)?\d\d)(?:,? [a-z]+)?$/;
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

function offsetOf([, , , , , utc, sign, hours, minutes = '0']: RegExpExecArray): number | undefined {
  if (!sign) return utc ? 0 : undefined;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** 1 to 12 for a month's Turkish or English name, folded and cut to three letters or more. */
export function monthNamed(word: string): number | undefined {
  if (word.length < 3) return undefined;
  return MONTHS.findIndex((names) => names.some((name) => name.startsWith(word))) + 1 || undefined;
}

function readDay(text: string): WrittenDate | undefined {
  const iso = YEAR_FIRST.exec(text);
  if (iso) {
    return {
      year: Number(iso[1]),
      month: Number(iso[3] ?? iso[5]),
      day: Number(iso[4] ?? iso[6]),
      seconds: 0,
    };
  }
  const [, first, separator, second, year] = YEAR_LAST.exec(text) ?? [];
  if (separator)
    return { year: fullYear(year), month: Number(second), day: Number(first), seconds: 0, separator };

  const words = foldForSearch(text);
  const named = (DAY_THEN_NAME.exec(words) ?? NAME_THEN_DAY.exec(words))?.groups;
  const month = monthNamed(named?.name ?? '');
  return named && month
    ? { year: fullYear(named.year), month, day: Number(named.day), seconds: 0 }
    : undefined;
}

export function readWrittenDate(cell: string): WrittenDate | undefined {
  if (cell.length > MAX_LENGTH) return undefined;
  const time = TIME.exec(cell);
  const date = readDay(cell.slice(0, time?.index).trim());
  return date && time
    ? Object.assign(date, { seconds: secondsOf(time), offsetMinutes: offsetOf(time) })
    : date;
}

/** Midnight UTC of that day, or undefined for a day that the calendar does not have. */
export function calendarDay(date: WrittenDate, order: DateOrder): Date | undefined {
  const [day, month] = date.separator && order === 'mdy' ? [date.month, date.day] : [date.day, date.month];
  const instant = new Date(Date.UTC(date.year, month - 1, day));
  const exists = instant.getUTCMonth() === month - 1 && instant.getUTCDate() === day;
  return exists ? instant : undefined;
}

export function readsBothWays({ day, month }: WrittenDate): boolean {
  return day !== month && Math.max(day, month) <= 12;
}
