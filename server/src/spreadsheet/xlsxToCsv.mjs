// Reads an .xlsx from standard input and prints its sheets as JSON: [{name, csv}]. Started by workbook.ts.
import { buffer } from 'node:stream/consumers';
import { stringify } from 'csv-stringify/sync';
import { unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';

const [maxUnpackedBytes, tooLargeExitCode] = process.argv.slice(2).map(Number);

/** The reader unpacks no more than the sizes that the archive declares, even if they are false. */
function unpackedBytes(file) {
  let total = 0;
  unzipSync(file, { filter: ({ originalSize }) => void (total += originalSize) });
  return total;
}

const cast = {
  boolean: String,
  // Excel shows 15 digits. A fourth decimal keeps 45.125 from reading as 45 thousand.
  number: (value) => String(Number(value.toPrecision(15))).replace(/\.\d{3}$/, '$&0'),
  date(value) {
    const [year, month, day, time] = new Date(Math.round(value / 1000) * 1000).toISOString().split(/[-T.]/);
    // Excel stores a time of day as a moment in 1899.
    return year < 1900 ? time : `${day}.${month}.${year} ${time}`.replace(' 00:00:00', '');
  },
};

const file = await buffer(process.stdin);
if (unpackedBytes(file) > maxUnpackedBytes) process.exit(tooLargeExitCode);
const sheets = (await readWorkbook(file))
  .filter(({ data }) => data.length > 0)
  .map(({ sheet, data }) => ({ name: sheet, csv: stringify(data, { cast, delimiter: '\t' }) }));
process.stdout.write(JSON.stringify(sheets));
