import { Readable } from 'node:stream';
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { foldForSearch } from '@gold-shop/core/common/language';
import { visibleText } from '@gold-shop/core/common/visibleText';
import { CsvError, parse, type Info, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { Refusal } from '../http/refusal';
import { isWorkbook, sheetAsText } from './workbook';

export interface Row {
  /** The row's number as a spreadsheet shows it: a line break inside a cell does not count. */
  line: number;
  cells: string[];
}

interface Spreadsheet {
  delimiter: string;
  /** The rows that hold anything. They are parsed as they are asked for, between other requests. */
  rows: AsyncGenerator<Row>;
}

const DELIMITERS = [';', '\t', ',', '|'];
const SAMPLE_LINES = 200;
const SAMPLE_BYTES = 32 * 1024;
const CHUNK_BYTES = 4 * 1024;
const MAX_LINES = 500_000;
const MAX_COLUMNS = 100;
const MAX_ROW_BYTES = 16 * 1024;
const EXCERPT_LENGTH = 120;
const DIALECT: Options = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  trim: true,
};

export const cellAt = ({ cells }: Row, index: number): string => cells[index] ?? '';

/** A file's text as it is quoted in a reply: on one line, and cut short. */
export const excerptOf = (text: string): string =>
  text
    .slice(0, EXCERPT_LENGTH)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** A heading as lower-case words without accents, with one space between them. */
export const wordsOf = (heading: string): string =>
  foldForSearch(heading)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

/** Whether the text came from bytes that are not UTF-8, such as Turkish letters in Windows-1254. */
export const hasBrokenLetters = (text: string): boolean => text.includes('\ufffd');

export function notUtf8(fileLine: number): Refusal {
  const message = `Line ${fileLine} has letters that are not UTF-8. In Excel, use Save As and choose CSV UTF-8 or .xlsx.`;
  return new Refusal('file_not_utf8', message, { fileLine });
}

function hasTooManyLines(text: Buffer): boolean {
  return ['\n', '\r'].some((lineEnd) => {
    let at = -1;
    for (let lines = 0; lines <= MAX_LINES; lines++) {
      at = text.indexOf(lineEnd.charCodeAt(0), at + 1);
      if (at < 0) return false;
    }
    return true;
  });
}

/** The separator that gives the most cells of the expected kind, or else splits the most lines. */
function delimiterOf(text: Buffer, isExpected: (cell: string) => unknown): string {
  const sample = text.subarray(0, SAMPLE_BYTES);
  const scores = DELIMITERS.map((delimiter) => {
    const options = { ...DIALECT, delimiter, skip_records_with_error: true, to_line: SAMPLE_LINES };
    const split = parseAtOnce(sample, options).filter((cells) => cells.length > 1);
    const expected = split.flatMap((cells) => cells.slice(0, MAX_COLUMNS)).filter(isExpected);
    return expected.length + split.length / (SAMPLE_LINES + 1);
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

async function* chunksOf(text: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < text.length; start += CHUNK_BYTES) {
    yield text.subarray(start, start + CHUNK_BYTES);
    await yieldToRequests();
  }
}

export const plainText = (text: string): string =>
  visibleText(text).replace(/\r\n?/g, '\n').replaceAll('\u00a0', ' ').trim();

/** A leading apostrophe is a spreadsheet's mark for "keep this as text", and no part of the value. */
const valueOf = (cell: string): string => plainText(cell.replace(/^'/, ''));

async function* rowsOf(text: Buffer, delimiter: string): AsyncGenerator<Row> {
  const parser = parse({ ...DIALECT, delimiter, max_record_size: MAX_ROW_BYTES, info: true });
  const records: AsyncIterable<{ record: string[]; info: Info }> = Readable.from(chunksOf(text)).pipe(parser);
  const lineOf = (info: Info): number => info.records + info.empty_lines;
  try {
    for await (const { record, info } of records) {
      if (record.findLastIndex(Boolean) >= MAX_COLUMNS) {
        throw new Refusal('file_unreadable', `The file has over ${MAX_COLUMNS} columns.`);
      }
      const cells = record.slice(0, MAX_COLUMNS).map(valueOf);
      if (cells.some(Boolean)) yield { line: lineOf(info), cells };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const fileLine = lineOf(parser.info) + 1;
    const message = `The file is not valid CSV from line ${fileLine}. Check its quotes, or save it as CSV UTF-8 or .xlsx.`;
    throw new Refusal('file_unreadable', message, { fileLine });
  }
}

/** Opens a CSV or .xlsx file. `isExpected` knows a cell of the wanted table, such as a date or a heading. */
export async function openSpreadsheet(
  file: Buffer,
  sheet: string | undefined,
  isExpected: (cell: string) => unknown,
): Promise<Spreadsheet> {
  const text = isWorkbook(file) ? await sheetAsText(file, sheet) : file;
  if (hasTooManyLines(text)) throw new Refusal('too_large', `The file has over ${MAX_LINES} lines.`);
  const delimiter = isWorkbook(file) ? '\t' : delimiterOf(text, isExpected);
  return { delimiter, rows: rowsOf(text, delimiter) };
}
