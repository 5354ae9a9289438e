import { DATE_ORDERS, type SkippedLine } from '@gold-shop/core/files/historyImport';
import { referenceField } from '@gold-shop/core/prices/publishSchemas';
import { calendarDay, readWrittenDate } from '../spreadsheet/dates';
import { isBlank, readWrittenNumber, type WrittenNumber } from '../spreadsheet/numbers';
import { cellAt, type Row } from '../spreadsheet/reader';
import type { DatedRow } from './dateOrder';
import type { Layout } from './layout';

/** A row's date and number as written, before the file's date order and decimal mark are known. */
export type Reading = DatedRow & { number: WrittenNumber };

/** Some files give the time of day a column of its own, next to the date. */
function momentOf(row: Row, { dateColumn }: Layout): string {
  const next = cellAt(row, dateColumn.index + 1);
  return cellAt(row, dateColumn.index) + (/^\d\d?(?::\d\d){1,2}(?: ?[ap]m)?$/i.test(next) ? ` ${next}` : '');
}

/** Unquoted in a comma-separated file, "50,18" becomes two cells and pushes the row past its headings. */
function hasSplitNumber({ cells }: Row, { headings, valueColumn }: Layout): boolean {
  const namedWidth = headings.findLastIndex(Boolean) + 1;
  const overflows = cells.length > headings.length || cells.slice(namedWidth).some(Boolean);
  const joinsNext = (cell: string, index: number): unknown =>
    cell && cells[index + 1] && readWrittenNumber(`${cell},${cells[index + 1]}`);
  return namedWidth > 0 && overflows && cells.slice(0, valueColumn.index + 1).some(joinsNext);
}

/** A footnote or a total, as opposed to a day whose date is damaged or missing. */
function isNote(dateCell: string, number: WrittenNumber | undefined): boolean {
  return number ? /^\D+$/.test(dateCell) : !/^\d/.test(dateCell);
}

/** What a row says, or why it is skipped. */
export function readSeriesRow(
  row: Row,
  layout: Layout,
  delimiter: string,
): Reading | (Partial<DatedRow> & { reason: SkippedLine['reason'] }) {
  const [dateCell, valueCell] = [cellAt(row, layout.dateColumn.index), cellAt(row, layout.valueColumn.index)];
  const date = readWrittenDate(momentOf(row, layout)) ?? readWrittenDate(dateCell);
  const number = readWrittenNumber(valueCell);
  if (!date) return { reason: isNote(dateCell, number) ? 'not_data' : 'bad_date' };
  if (!DATE_ORDERS.some((order) => calendarDay(date, order))) return { reason: 'bad_date' };
  if (isBlank(valueCell)) return { date, reason: 'no_value' };
  if (row.cells.length < layout.leastCells) return { date, reason: 'missing_cell' };
  const isSplit = delimiter === ',' && hasSplitNumber(row, layout);
  if (isSplit || !number || !referenceField.safeParse(number.point).success)
    return { date, reason: 'bad_number' };
  return { row, date, number };
}
