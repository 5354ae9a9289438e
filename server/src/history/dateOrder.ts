import type { DateOrder } from '@gold-shop/core/files/historyImport';
import { Refusal } from '../http/refusal';
import { calendarDay, readsBothWays, type WrittenDate } from '../spreadsheet/dates';
import { cellAt, type Row } from '../spreadsheet/reader';
import type { Column } from './seriesColumn';

export interface DatedRow {
  row: Row;
  date: WrittenDate;
}

/** By separator, because a spreadsheet rewrites only the dates that it understands, in its own form. */
type Orders = Partial<Record<string, DateOrder>>;

// A few dates that contradict many are typing errors; more than that is a file in two orders.
const DECISIVE_MAJORITY = 4;

const dayUnder = (orders: Orders, date: WrittenDate): Date | undefined =>
  calendarDay(date, orders[date.separator ?? ''] ?? 'dmy');

const isDayFirst = ({ day, month }: WrittenDate): boolean => day > 12 && month <= 12;
const isMonthFirst = ({ day, month }: WrittenDate): boolean => month > 12 && day <= 12;

/** Dots are Türkiye's own form and dashes its central bank's; only slashes are common in both orders. */
function isDayFirstByCustom(separator: string, dates: readonly WrittenDate[], { words }: Column): boolean {
  const customary = separator === '.' || (separator === '-' && words.includes('tarih'));
  return customary && dates.filter(isMonthFirst).length * 2 < dates.length;
}

/** The time from each row to the next, summed. It is least when the rows run in the order of their days. */
function totalGap(rows: readonly DatedRow[], orders: Orders): number {
  const days = rows.flatMap(({ date }) => dayUnder(orders, date)?.getTime() ?? []);
  return days.reduce((total, day, index) => total + Math.abs(day - (days[index - 1] ?? day)), 0);
}

function unclear(rows: readonly DatedRow[], { index }: Column): Refusal {
  const example = (rows.find(({ date }) => readsBothWays(date)) ?? rows[0])?.row;
  const [fileLine, value] = [example?.line, example && cellAt(example, index)];
  const message = `Line ${fileLine}: in "${value}" the order of day and month is unclear. Set dateOrder to dmy or mdy.`;
  return new Refusal('dates_unclear', message, { fileLine, value });
}

/** Settles the order of day and month in a file's dates, or refuses the file where that would take a guess. */
export function dayReaderFor(
  rows: readonly DatedRow[],
  dateColumn: Column,
  chosen: DateOrder | undefined,
): (date: WrittenDate) => Date | undefined {
  const rowsWith = (separator: string): DatedRow[] => rows.filter(({ date }) => date.separator === separator);
  const hasSeveralForms = rows.some(({ date }) => date.separator !== rows[0]?.date.separator);
  const orders: Orders = {};
  const assumed: string[] = [];

  for (const separator of ['.', '-', '/']) {
    const dates = rowsWith(separator).map(({ date }) => date);
    const [dayFirst, monthFirst] = [dates.filter(isDayFirst).length, dates.filter(isMonthFirst).length];
    const customary = isDayFirstByCustom(separator, dates, dateColumn);
    if (chosen && !hasSeveralForms) orders[separator] = chosen;
    else if (dayFirst > monthFirst * DECISIVE_MAJORITY) orders[separator] = 'dmy';
    else if (!customary && monthFirst > dayFirst * DECISIVE_MAJORITY) orders[separator] = 'mdy';
    else if (chosen) orders[separator] = chosen;
    else if (customary) assumed.push(separator);
    else if (dates.some(({ day, month }) => day !== month)) throw unclear(rowsWith(separator), dateColumn);
  }

  // Turkish Excel reads an American 07/02/2026 as 7 February and saves 07.02.2026, but leaves 06/30/2026 alone.
  for (const separator of hasSeveralForms ? assumed : []) {
    if (totalGap(rows, { ...orders, [separator]: 'mdy' }) < totalGap(rows, orders)) {
      throw unclear(rowsWith(separator), dateColumn);
    }
  }
  return (date) => dayUnder(orders, date);
}
