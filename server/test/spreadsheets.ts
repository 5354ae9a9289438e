import { parse } from 'csv-parse/sync';
import writeXlsx from 'write-excel-file/node';
import { ok } from './client';

const toCell = (value) =>
  value instanceof Date ? { value, format: 'dd.mm.yyyy' } : value === '' ? null : value;

/** A real .xlsx, from `{sheet name: rows}`. Numbers and dates are stored as such. */
export function workbookOf(sheets) {
  const all = Object.entries(sheets).map(([sheet, rows]) => ({
    sheet,
    data: rows.map((row) => row.map(toCell)),
  }));
  return writeXlsx(all).toBuffer();
}

const WINDOWS_1254 = { Ğ: 0xd0, İ: 0xdd, Ş: 0xde, ğ: 0xf0, ı: 0xfd, ş: 0xfe };

/** What Turkish Excel's plain "CSV" writes. */
export const inWindows1254 = (text) =>
  Buffer.from([...text].map((letter) => WINDOWS_1254[letter] ?? letter.charCodeAt(0)));

/** An export's rows, as objects keyed by heading. */
export const rowsOfExport = (text) => parse(text, { delimiter: ';', columns: true, bom: true });

export const download = async (client, path) => rowsOfExport(await ok(client.get(path)));

export const upload = (client, path, file, type = 'text/csv') =>
  client.post(path, Buffer.from(file), { 'content-type': type });
