import { readWrittenDate } from '../spreadsheet/dates';
import { readWrittenNumber } from '../spreadsheet/numbers';
import { cellAt, excerptOf, wordsOf, type Row } from '../spreadsheet/reader';
import type { Column } from './seriesColumn';

type IsNumeric = (index: number) => boolean;

const MAX_HEADING_ROWS = 3;

export const isDateHeading = (cell: string): boolean =>
  /\b(?:tarih|tarihi|date|datetime|gun|day|time|zaman)\b/.test(wordsOf(cell));

/** A merged cell is saved in its first column only, so an upper heading also covers the blanks to its right. */
function labelsOf(rows: readonly Row[], dateIndex: number, isNumeric: IsNumeric): string[][] {
  const width = Math.max(0, ...rows.map(({ cells }) => cells.length));
  return Array.from({ length: width }, (_, index) =>
    rows.map((row) => {
      if (row === rows.at(-1) || !isNumeric(index)) return cellAt(row, index);
      return row.cells.findLast((cell, at) => cell && at <= index && at !== dateIndex) ?? '';
    }),
  );
}

/** The headings among the rows above the first day. Titles may stand over them, and damaged days under them. */
export function headingRowsIn(above: readonly Row[], dateIndex: number, isNumeric: IsNumeric): Row[] {
  const rows = above.filter(
    ({ cells }) => !cells.some((cell) => readWrittenDate(cell) ?? readWrittenNumber(cell)),
  );
  const namesValues = ({ cells }: Row): boolean => cells.some((cell, index) => cell && index !== dateIndex);
  // A lone "Date" is a heading; a title such as "Prices by date" is not.
  const namesDates = (row: Row): boolean =>
    isDateHeading(cellAt(row, dateIndex)) && (namesValues(row) || !cellAt(row, dateIndex).includes(' '));
  const main = rows.findLast(namesDates) ?? rows.findLast(namesValues);
  if (!main) return [];

  const headings = [main];
  const under = rows.find((row) => row.line === main.line + 1 && !cellAt(row, dateIndex));
  if (under) headings.push(under);
  const tellColumnsApart = (): boolean => {
    const names = labelsOf(headings, dateIndex, isNumeric)
      .filter((_, index) => isNumeric(index))
      .map((labels) => labels.join(''))
      .filter(Boolean);
    return names.length > 0 && new Set(names).size === names.length;
  };
  for (const over of rows.slice(0, rows.indexOf(main)).reverse()) {
    if (tellColumnsApart() || !namesValues(over) || headings.length === MAX_HEADING_ROWS) break;
    headings.unshift(over);
  }
  return headings;
}

/** Names each column by its headings. A repeated or missing name gets the column's number. */
export function columnsUnder(
  headingRows: readonly Row[],
  dateIndex: number,
  isNumeric: IsNumeric,
): (index: number) => Column {
  const labels = labelsOf(headingRows, dateIndex, isNumeric);
  const numeric = labels.filter((_, index) => isNumeric(index));
  // A row that is the same over every column, such as a ticker, is left out of the names.
  const differs = headingRows.map((_, level) => new Set(numeric.map((column) => column[level])).size > 1);
  const names = labels.map((column) =>
    excerptOf(column.filter((_, level) => differs[level] || !differs.includes(true)).join(' ')),
  );
  return (index) => {
    const name = names[index] ?? '';
    const isUnique = name !== '' && names.indexOf(name) === names.lastIndexOf(name);
    const words = wordsOf(labels[index]?.join(' ') ?? '');
    return { index, name: isUnique ? name : `${name} #${index + 1}`.trim(), words };
  };
}
