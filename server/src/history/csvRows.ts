import { pipeline } from 'node:stream/promises';
import { setImmediate as breathe } from 'node:timers/promises';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { Refusal } from '../http/refusal';
import { readWrittenDate } from './dates';

export interface Row {
  line: number;
  cells: string[];
}

const DELIMITERS = [';', '\t', ',', '|'];
const SAMPLE_LINES = 200;
const SAMPLE_BYTES = 32 * 1024;
const CHUNK_BYTES = 4 * 1024;
const MAX_LINES = 500_000;
const MAX_ROW_BYTES = 16 * 1024;
const DIALECT: Options = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  skip_records_with_empty_values: true,
  trim: true,
};

function hasTooManyLines(file: Buffer): boolean {
  return ['\n', '\r'].some((lineEnd) => {
    let at = -1;
    for (let lines = 0; lines <= MAX_LINES; lines++) {
      at = file.indexOf(lineEnd, at + 1);
      if (at < 0) return false;
    }
    return true;
  });
}

/** The separator that frees a date from its neighbours on the most lines. */
function delimiterOf(file: Buffer): string {
  const sample = file.subarray(0, SAMPLE_BYTES);
  const scores = DELIMITERS.map((delimiter) => {
    const rows = parseAtOnce(sample, {
      ...DIALECT,
      delimiter,
      skip_records_with_error: true,
      to_line: SAMPLE_LINES,
    });
    const split = rows.filter((cells) => cells.length > 1);
    // Splitting anything at all settles a file without dates, which is then refused for that lack.
    return split.filter((cells) => cells.some(readWrittenDate)).length + Math.sign(split.length);
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** The rows that hold anything, parsed in small pieces so that other requests are served in between. */
export async function readRows(file: Buffer): Promise<{ rows: Row[]; delimiter: string }> {
  if (hasTooManyLines(file)) throw new Refusal('too_large', `The file has over ${MAX_LINES} lines.`);
  const rows: Row[] = [];
  const delimiter = delimiterOf(file);
  const parser = parse({
    ...DIALECT,
    delimiter,
    max_record_size: MAX_ROW_BYTES,
    on_record(cells: string[], { lines }) {
      rows.push({ line: lines, cells: cells.map((cell) => cell.trim()) });
      return null;
    },
  });
  async function* pieces(): AsyncGenerator<Buffer> {
    for (let start = 0; start < file.length; start += CHUNK_BYTES) {
      yield file.subarray(start, start + CHUNK_BYTES);
      await breathe();
    }
  }
  try {
    await pipeline(pieces, parser.resume());
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const fileLine = (rows.at(-1)?.line ?? 0) + 1;
    const message = `The file is not valid CSV from line ${fileLine}. Check its quotes, or save it as CSV UTF-8.`;
    throw new Refusal('file_unreadable', message, { fileLine });
  }
  return { rows, delimiter };
}
