import type { DecimalMark, HistoryImportQuery } from '@gold-shop/core/files/historyImport';
import { Refusal } from '../http/refusal';
import { readWrittenDate } from '../spreadsheet/dates';
import { decimalMarkOf, readWrittenNumber } from '../spreadsheet/numbers';
import { cellAt, excerptOf, type Row } from '../spreadsheet/reader';
import { columnsUnder, headingRowsIn, isDateHeading } from './headings';
import { chooseColumn, seriesNamedBy, type Column } from './seriesColumn';

export interface Layout {
  /** The last line of the headings, or 0. */
  headingLine: number;
  dateColumn: Column;
  valueColumn: Column;
  /** Empty in a file without any. */
  headings: string[];
  /** In a row with fewer cells, another column's number may stand in the value's place. */
  leastCells: number;
  /** The decimal mark of the table as a whole. */
  decimalMark?: DecimalMark;
}

const SAMPLE_ROWS = 100;
const DATE_FORMS = 'like 30.12.2026 or 2026-12-30';

function leastCellsOf(rows: readonly Row[], headings: readonly string[], numeric: readonly Column[]): number {
  if (numeric.length < 2) return 0;
  const widths = rows.map(({ cells }) => cells.length).sort((one, other) => one - other);
  const usual = widths[widths.length >> 1] ?? 0;
  if (headings.length === 0) return usual;
  const headed = numeric.filter(({ index }) => headings[index]).map(({ index }) => index + 1);
  return Math.max(Math.min(usual, headings.length), ...headed);
}

const unreadable = (lack: string): Refusal =>
  new Refusal(
    'file_unreadable',
    `The file has no ${lack}. Save it as CSV UTF-8 or .xlsx, with a date and a value in each row.`,
  );

/** Names the first cell that stands where a date should, if the file has a table at all. */
function noDatesIn(rows: readonly Row[]): Refusal {
  const headedAt = rows
    .filter(({ cells }) => !cells.some(readWrittenNumber))
    .map(({ cells }) => cells.findIndex(isDateHeading))
    .findLast((index) => index >= 0);
  for (const row of rows) {
    const dateIndex = headedAt ?? row.cells.findIndex(Boolean);
    const value = excerptOf(cellAt(row, dateIndex));
    if (/\d/.test(value) && row.cells.some((cell, index) => index !== dateIndex && readWrittenNumber(cell))) {
      const message = `Line ${row.line}: "${value}" is not a date. Write the dates ${DATE_FORMS}.`;
      return new Refusal('file_unreadable', message, { fileLine: row.line, value });
    }
  }
  return unreadable(`column of dates written ${DATE_FORMS}`);
}

/** Finds the headings, the dates and the series' column from a file's first rows. */
export function layoutOf(rows: readonly Row[], query: HistoryImportQuery): Layout {
  const sample = [...new Set([...rows.slice(0, SAMPLE_ROWS), ...rows.slice(-SAMPLE_ROWS)])];
  const width = Math.max(0, ...sample.map(({ cells }) => cells.length));
  const datedBy = Array.from({ length: width }, (_, index) =>
    sample.filter((row) => readWrittenDate(cellAt(row, index))),
  );
  const mostDates = Math.max(0, ...datedBy.map((dated) => dated.length));
  if (mostDates === 0) throw noDatesIn(sample);
  const dateIndex = datedBy.findIndex((dated) => dated.length === mostDates);

  const numbersIn = ({ cells }: Row): ReturnType<typeof readWrittenNumber>[] =>
    cells.map((cell, index) => (index === dateIndex ? undefined : readWrittenNumber(cell)));
  const dataRows = (datedBy[dateIndex] ?? []).filter((row) => numbersIn(row).some(Boolean));
  if (!dataRows[0]) throw unreadable('number beside a date');
  const numbers = dataRows.map(numbersIn);

  const above = sample.slice(0, Math.min(sample.indexOf(dataRows[0]), SAMPLE_ROWS));
  const isNumeric = (index: number): boolean => numbers.some((row) => row[index]);
  const headingRows = headingRowsIn(above, dateIndex, isNumeric);
  const columnAt = columnsUnder(headingRows, dateIndex, isNumeric);
  const columns = Array.from({ length: width }, (_, index) => columnAt(index));
  // A named series counts even when empty, so that its neighbour is never read in its place.
  const candidates = columns
    .filter(({ index }) => index !== dateIndex)
    .filter((column) => isNumeric(column.index) || seriesNamedBy(column) || column.name === query.column);
  const headedWidth = Math.max(0, ...headingRows.map(({ cells }) => cells.length));
  const headings = Array.from({ length: headedWidth }, (_, index) =>
    headingRows.map((row) => cellAt(row, index)).join(''),
  );
  return {
    headingLine: headingRows.at(-1)?.line ?? 0,
    dateColumn: columnAt(dateIndex),
    valueColumn: chooseColumn(candidates, query),
    headings,
    leastCells: leastCellsOf(dataRows, headings, candidates),
    decimalMark: decimalMarkOf(numbers.flat()),
  };
}
