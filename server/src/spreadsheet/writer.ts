import { Readable } from 'node:stream';
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { istanbulWallClock } from '@gold-shop/core/common/istanbul';
import { foldForSearch, type Language } from '@gold-shop/core/common/language';
import { stringify, type Options } from 'csv-stringify/sync';
import type { FastifyReply } from 'fastify';
import { monthNamed } from './dates';

export type Cell = string | number | boolean | Date | null | undefined;

// Excel shows a longer one as 1,23457E+11, and saves what it shows.
const SAFE_INTEGER = /^(?:0|[1-9]\d{0,10})$/;
const WORDS_IN_NUMBERS = new Set(['e', 'tl', 'am', 'pm']);
const TRUTH_WORD = /^(?:true|false|doğru|yanl[ıi]ş)$/i;
const LONGEST_CONVERTED = 40;

/** Whether Excel would turn this text into a number or a date, as it does with 00123, 1E5, 3-12 and MAR-22. */
function excelConverts(text: string): boolean {
  if (text.length > LONGEST_CONVERTED || SAFE_INTEGER.test(text)) return false;
  if (!/\d/.test(text)) return TRUTH_WORD.test(text);
  const words = foldForSearch(text).match(/[a-z]+/g) ?? [];
  return words.every((word) => WORDS_IN_NUMBERS.has(word) || monthNamed(word));
}

/** What Turkish Excel opens with a double click: semicolons, decimal commas, and UTF-8 with a BOM. */
const DIALECT: Options = {
  delimiter: ';',
  record_delimiter: '\r\n',
  escape_formulas: true,
  // Some programs split at commas and tabs too, and could start a cell with a formula there.
  quoted_match: /[\t\r\n]|,\D/,
  cast: {
    boolean: String,
    number: (value) => String(value).replace('.', ','),
    date: (value) => istanbulWallClock(value).toISOString().slice(0, 19).replace('T', ' '),
    string: (text) => (text.startsWith("'") || excelConverts(text) ? `'${text}` : text),
  },
};

/** Headings for people in a language, or else the columns' own names, which scripts rely on. */
export function headingsFor(
  columns: Record<string, Record<Language, string>>,
  language?: Language,
): string[] {
  return Object.entries(columns).map(([name, words]) => (language ? words[language] : name));
}

async function* textOf(headings: string[], batches: AsyncIterable<Cell[][]>): AsyncGenerator<string> {
  // Held back until the first batch is read, so that an early failure is still sent as an error reply.
  let start = stringify([headings], { ...DIALECT, bom: true });
  for await (const rows of batches) {
    yield start + stringify(rows, DIALECT);
    start = '';
    await yieldToRequests();
  }
  if (start) yield start;
}

/** Sends a CSV file batch by batch, reading the next only as fast as the client takes them. */
export function sendSpreadsheet(
  reply: FastifyReply,
  fileName: string,
  headings: string[],
  batches: AsyncIterable<Cell[][]>,
): FastifyReply {
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(Readable.from(textOf(headings, batches), { objectMode: false }));
}
