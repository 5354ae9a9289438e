import { setImmediate as breathe } from 'node:timers/promises';
import { pipeline } from 'node:stream/promises';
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
const CHUNK_BYTES = 16 * 1024;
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

/** The separator that frees a date from its neighbours on the most lines. */
function delimiterOf(file: Buffer): string {
  const sample = file.subarray(0, CHUNK_BYTES * 2);
  const scores = DELIMITERS.map((delimiter) => {
    const rows = parseAtOnce(sample, {
      ...DIALECT,
      delimiter,
      skip_records_with_error: true,
      to_line: SAMPLE_LINES,
    });
    return rows.filter((cells) => cells.length > 1 && cells.some(readWrittenDate)).length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** The rows that hold anything, parsed in small pieces so that other requests are served in between. */
export async function readRows(file: Buffer): Promise<{ rows: Row[]; delimiter: string }> {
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
      if (parser.info.lines > MAX_LINES)
        throw new Refusal('too_large', `The file has over ${MAX_LINES} lines.`);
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
