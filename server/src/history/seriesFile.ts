import { setImmediate as breathe } from 'node:timers/promises';
import type {
  HistoryImportQuery,
  HistoryImportReply,
  SeriesPoint,
} from '@gold-shop/core/files/historyImport';
import { referenceField } from '@gold-shop/core/prices/publishSchemas';
import { Refusal } from '../http/refusal';
import { readRows, type Row } from './csvRows';
import {
  calendarDay,
  orderOf,
  readsBothWays,
  readWrittenDate,
  type DateOrder,
  type WrittenDate,
} from './dates';
import { layoutOf, type Layout } from './layout';
import { decimalMarkOf, isBlank, readWrittenNumber, type DecimalMark, type WrittenNumber } from './numbers';

type SkipReason = HistoryImportReply['skippedLines'][number]['reason'];

interface Entry {
  row: Row;
  date?: WrittenDate;
  number?: WrittenNumber;
}
type Reading = SeriesPoint & { seconds: number };

const ROWS_PER_TURN = 2000;
const MAX_SKIPS_LISTED = 10_000;
const MAX_QUOTED_LENGTH = 120;

async function mapInTurns<From, To>(items: readonly From[], convert: (item: From) => To): Promise<To[]> {
  const converted: To[] = [];
  for (const item of items) if (converted.push(convert(item)) % ROWS_PER_TURN === 0) await breathe();
  return converted;
}

const cellOf = ({ cells }: Row, { index }: { index: number }): string => cells[index] ?? '';

const lacksCell = ({ cells }: Row, { leastCells }: Layout): boolean => cells.length < leastCells;

/** Some files give the time of day a column of its own, next to the date. */
function momentOf(row: Row, { dateColumn }: Layout): string {
  const next = cellOf(row, { index: dateColumn.index + 1 });
  return cellOf(row, dateColumn) + (/^\d\d?(?::\d\d){1,2}(?: ?[ap]m)?$/i.test(next) ? ` ${next}` : '');
}

/** Unquoted in a comma-separated file, "50,18" becomes two cells and pushes the row past its headings. */
function hasSplitNumber({ cells }: Row, { headings, valueColumn }: Layout): boolean {
  const namedWidth = headings.map(Boolean).lastIndexOf(true) + 1;
  const overflows = cells.length > headings.length || cells.slice(namedWidth).some(Boolean);
  const joinsNext = (cell: string, index: number): unknown =>
    cell && cells[index + 1] && readWrittenNumber(`${cell},${cells[index + 1]}`);
  return namedWidth > 0 && overflows && cells.slice(0, valueColumn.index + 1).some(joinsNext);
}

/** A footnote or a total, as opposed to a day whose date is damaged or missing. */
function isNote(dateCell: string, number: WrittenNumber | undefined): boolean {
  return number ? /^\D+$/.test(dateCell) : !/^\d/.test(dateCell);
}

/** Decided per separator: a spreadsheet rewrites only the dates it understands, in its own form. */
function dateOrders(
  entries: readonly Entry[],
  { dateColumn }: Layout,
  chosen?: DateOrder,
): Map<string | undefined, DateOrder> {
  const dates = entries.map(({ date }) => date).filter((date) => date !== undefined);
  const orders = new Map<string | undefined, DateOrder>();
  for (const separator of ['.', '-', '/']) {
    const alike = dates.filter((date) => date.separator === separator);
    const order = chosen ?? orderOf(alike, dateColumn.words.includes('tarih'));
    if (order) {
      orders.set(separator, order);
      continue;
    }
    const example = entries.find(({ date }) => date?.separator === separator && readsBothWays(date))?.row;
    const [fileLine, value] = [example?.line, example && cellOf(example, dateColumn)];
    const message = `Line ${fileLine}: in "${value}" the order of day and month is unclear. Set dateOrder to dmy or mdy.`;
    throw new Refusal('dates_unclear', message, { fileLine, value });
  }
  return orders;
}

function decimalMarkFor(entries: readonly Entry[], layout: Layout): DecimalMark {
  const dated = entries.filter(({ date, row }) => date && !lacksCell(row, layout));
  const numbers = dated.map(({ number }) => number);
  const mark = numbers.some((number) => number?.proves) ? decimalMarkOf(numbers) : layout.decimalMark;
  const doubtful = dated.find(({ number }) => number?.comma !== number?.point)?.row;
  if (mark ?? !doubtful) return mark ?? 'point';
  const [fileLine, value] = [doubtful?.line, doubtful && cellOf(doubtful, layout.valueColumn)];
  const message = `Line ${fileLine}: the mark in "${value}" may be a decimal or a thousands mark. Set decimalMark to comma or point.`;
  throw new Refusal('numbers_unclear', message, { fileLine, value });
}

/** A day's close is its latest reading. Where readings of the same moment disagree, none is believed. */
function closesOf(readings: readonly (Reading | SkipReason)[]): Set<Reading> {
  const latest = new Map<string, Reading>();
  const disputed = new Set<Reading>();
  for (const reading of readings) {
    if (typeof reading === 'string') continue;
    const held = latest.get(reading.date);
    if (!held || reading.seconds > held.seconds) latest.set(reading.date, reading);
    else if (reading.seconds === held.seconds && reading.value !== held.value) disputed.add(held);
  }
  return new Set([...latest.values()].filter((reading) => !disputed.has(reading)));
}

/** Reads one series' daily closes from a CSV file, and refuses the file where that would take a guess. */
export async function readSeriesFile(
  file: Buffer,
  query: HistoryImportQuery,
  today: string,
): Promise<{ points: SeriesPoint[]; report: HistoryImportReply }> {
  const { rows, delimiter } = await readRows(file);
  const layout = layoutOf(rows, query);
  const { body, dateColumn, valueColumn } = layout;
  const entries = await mapInTurns(body, (row): Entry => ({
    row,
    date: readWrittenDate(momentOf(row, layout)) ?? readWrittenDate(cellOf(row, dateColumn)),
    number: readWrittenNumber(cellOf(row, valueColumn)),
  }));
  const orders = dateOrders(entries, layout, query.dateOrder);
  const mark = query.decimalMark ?? decimalMarkFor(entries, layout);

  const readings = await mapInTurns(entries, ({ row, date, number }): Reading | SkipReason => {
    if (!date) return isNote(cellOf(row, dateColumn), number) ? 'not_data' : 'bad_date';
    const day = calendarDay(date, orders.get(date.separator) ?? 'dmy');
    if (!day) return 'bad_date';
    if (isBlank(cellOf(row, valueColumn))) return 'no_value';
    if (lacksCell(row, layout)) return 'missing_cell';
    if (delimiter === ',' && hasSplitNumber(row, layout)) return 'bad_number';
    if (!number || !referenceField.safeParse(number[mark]).success) return 'bad_number';
    return day < today ? { date: day, value: number[mark], seconds: date.seconds } : 'not_past';
  });

  const closes = closesOf(readings);
  const skippedLines: HistoryImportReply['skippedLines'] = [];
  for (const [index, { line, cells }] of body.entries()) {
    const reading = readings[index];
    if (!reading || (typeof reading !== 'string' && closes.has(reading))) continue;
    const reason = typeof reading === 'string' ? reading : 'repeated_day';
    const text = cells.filter(Boolean).join(' | ').slice(0, MAX_QUOTED_LENGTH);
    if (skippedLines.push({ line, reason, text }) === MAX_SKIPS_LISTED) break;
  }
  const points = [...closes].map(({ date, value }) => ({ date, value }));
  points.sort((one, other) => (one.date < other.date ? -1 : 1));
  const values = Float64Array.from(points, ({ value }) => value).sort();
  return {
    points,
    report: {
      imported: closes.size,
      skipped: body.length - closes.size,
      column: valueColumn.name,
      first: points[0],
      last: points.at(-1),
      low: values[0],
      high: values.at(-1),
      skippedLines,
    },
  };
}
