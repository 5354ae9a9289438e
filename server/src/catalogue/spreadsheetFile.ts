import type { Language } from '@gold-shop/core/common/language';
import {
  MAX_PRODUCT_ROWS,
  PRODUCT_COLUMNS,
  type BadLine,
  type ProductColumn,
} from '@gold-shop/core/files/productSheet';
import type { BoardRow } from '@gold-shop/core/prices/items';
import { Refusal } from '../http/refusal';
import { inBatches } from '../spreadsheet/batches';
import { decimalMarkOf, readWrittenNumber, type WrittenNumber } from '../spreadsheet/numbers';
import {
  cellAt,
  excerptOf,
  hasBrokenLetters,
  notUtf8,
  openSpreadsheet,
  type Row,
} from '../spreadsheet/reader';
import { CELL_READERS, type CellContext, type SheetValues } from './spreadsheetCells';
import { headingsIn, isHeadingRow, keyOf, meaningOf, type Headings } from './spreadsheetHeadings';

export interface SheetLine {
  line: number;
  /** Without the cells that are blank or bad. */
  values: Partial<SheetValues>;
  faults: BadLine[];
}

export interface ProductSheet {
  headings: Headings;
  lines: SheetLine[];
  ignoredLines: number[];
}

const ROWS_PER_BATCH = 250;
const MAX_TITLE_ROWS = 50;
const FIGURE_COLUMNS = ['grams', 'purityMilli', 'laborFeeTry', 'stock'] as const;
const TEXT_COLUMNS: readonly ProductColumn[] = ['code', 'name', 'description'];
const UNIT = /^[([]?(?:|-|gr?|gram|mm|cm|tl|try|₺|adet|pcs|milyem)[)\]]?$/i;
const TOTAL = /^(?:(?:genel|ara)?toplam|(?:grand|sub)?total)$/;

const cellOf = (row: Row, { indexes }: Headings, column: ProductColumn): string =>
  cellAt(row, indexes[column] ?? -1);

/** A total, a sentence on a line of its own, a row of units, or the headings again. */
function isNoProduct(row: Row, headings: Headings): boolean {
  const [first = '', ...others] = row.cells.filter(Boolean);
  if (TOTAL.test(keyOf(first)) && others.every((cell) => readWrittenNumber(cell))) return true;
  if (row.cells.every((cell) => UNIT.test(cell))) return true;
  if (others.length === 0 && first === row.cells[0] && first.includes(' ')) return true;
  return cellOf(row, headings, 'code') === cellOf(headings.row, headings, 'code') && isHeadingRow(row);
}

/** An unquoted "22,25" in a comma-separated file pushes cells to the right, and a lost cell pulls them left. */
function isShifted({ cells }: Row, { row, indexes }: Headings): boolean {
  const lacksFigure = FIGURE_COLUMNS.some((column) => (indexes[column] ?? -1) >= cells.length);
  return lacksFigure || cells.slice(row.cells.length).some(Boolean);
}

/** By the figures that can be read only one way, or else by the separator, as Excel pairs the two. */
async function numberLanguageOf(rows: Row[], headings: Headings, delimiter: string): Promise<Language> {
  const figures: (WrittenNumber | undefined)[] = [];
  await inBatches(rows, ROWS_PER_BATCH, (batch) => {
    for (const column of ['grams', 'laborFeeTry'] as const) {
      figures.push(...batch.map((row) => readWrittenNumber(cellOf(row, headings, column))));
    }
  });
  const mark = decimalMarkOf(figures) ?? (delimiter === ',' ? 'point' : 'comma');
  return mark === 'comma' ? 'tr' : 'en';
}

function readLine(row: Row, headings: Headings, context: CellContext): SheetLine {
  const { line } = row;
  if (isShifted(row, headings)) return { line, values: {}, faults: [{ line, problem: 'shifted' }] };
  const read: SheetLine = { line, values: {}, faults: [] };
  const readCell = <Column extends ProductColumn>(column: Column): void => {
    const cell = cellOf(row, headings, column);
    if (!cell || (/^[-–—]$/.test(cell) && !TEXT_COLUMNS.includes(column))) return;
    const { value, problem, limit } = CELL_READERS[column](cell, context);
    if (problem) read.faults.push({ line, column, value: excerptOf(cell), problem, limit });
    if (value !== undefined) read.values[column] = value;
  };
  PRODUCT_COLUMNS.forEach(readCell);
  return read;
}

/** Reads each line of a product spreadsheet by itself, without looking at the catalogue. */
export async function readProductSheet(
  file: Buffer,
  sheet: string | undefined,
  boardRows: readonly BoardRow[],
): Promise<ProductSheet> {
  const { rows, delimiter } = await openSpreadsheet(file, sheet, meaningOf);
  let headings: Headings | undefined;
  let titleRows = 0;
  const body: Row[] = [];
  const ignoredLines: number[] = [];
  for await (const row of rows) {
    // A binary file has broken letters too, but no heading of ours.
    if (row.cells.some(hasBrokenLetters) && (headings ?? row.cells.some(meaningOf))) throw notUtf8(row.line);
    if (headings && isNoProduct(row, headings)) ignoredLines.push(row.line);
    else if (headings) body.push(row);
    else if (isHeadingRow(row)) headings = headingsIn(row);
    else if (++titleRows > MAX_TITLE_ROWS) break;
    if (body.length + ignoredLines.length > MAX_PRODUCT_ROWS) {
      throw new Refusal('too_large', `The file has over ${MAX_PRODUCT_ROWS} rows. Import it in parts.`);
    }
  }
  if (!headings) {
    const message =
      'No row of headings names a code column (code, or Stok kodu) and another. Save the file as CSV UTF-8 or .xlsx, with the headings of an export.';
    throw new Refusal('file_unreadable', message);
  }

  const known = headings;
  const context = { numbers: await numberLanguageOf(body, known, delimiter), boardRows };
  const lines: SheetLine[] = [];
  await inBatches(body, ROWS_PER_BATCH, (batch) =>
    lines.push(...batch.map((row) => readLine(row, known, context))),
  );
  return { headings, lines, ignoredLines };
}
