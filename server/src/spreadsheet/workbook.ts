import { execFile, type ExecFileException } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { Refusal } from '../http/refusal';

interface Sheet {
  name: string;
  csv: string;
}

const CONVERTER = fileURLToPath(new URL('./xlsxToCsv.mjs', import.meta.url));
const MAX_UNPACKED_MB = 16;
const MAX_UNPACKED_BYTES = MAX_UNPACKED_MB * 1024 * 1024;
const MAX_HEAP_MB = 96;
const TIMEOUT_MS = 60_000;
const UNREADABLE_EXIT_CODE = 1;
const TOO_LARGE_EXIT_CODE = 2;
const MAX_SHEETS_LISTED = 50;

/** An .xlsx is a zip archive. */
export const isWorkbook = (file: Buffer): boolean => file.subarray(0, 4).toString('latin1') === 'PK\x03\x04';

/** In a process of its own, because the library parses without yielding and with no bound on memory. */
async function convert(file: Buffer): Promise<Sheet[]> {
  const limits = [`--max-old-space-size=${MAX_HEAP_MB}`, '--max-semi-space-size=2'];
  const running = promisify(execFile)(
    process.execPath,
    [...limits, CONVERTER, String(MAX_UNPACKED_BYTES), String(TOO_LARGE_EXIT_CODE)],
    { env: {}, timeout: TIMEOUT_MS, maxBuffer: MAX_UNPACKED_BYTES },
  );
  // If the process ends before it has read everything, its exit says why.
  running.child.stdin?.on('error', () => undefined).end(file);
  try {
    return JSON.parse((await running).stdout) as Sheet[];
  } catch (error) {
    const { code, syscall } = error as ExecFileException;
    if (syscall) throw error;
    throw code === UNREADABLE_EXIT_CODE
      ? new Refusal('file_unreadable', 'The file is not a whole .xlsx. Save it again, as .xlsx or CSV UTF-8.')
      : new Refusal(
          'too_large',
          `The workbook unpacks to over ${MAX_UNPACKED_MB} MB. Save the one sheet as CSV UTF-8.`,
        );
  }
}

let lastConversion: Promise<unknown> = Promise.resolve();

/** The named sheet, or the only one that holds anything, as tab-separated text. */
export async function sheetAsText(file: Buffer, wanted: string | undefined): Promise<Buffer> {
  // One at a time, so that several uploads need no more memory than one.
  const conversion = lastConversion.then(() => convert(file));
  lastConversion = conversion.then(
    () => undefined,
    () => undefined,
  );
  const all = await conversion;
  const chosen = all.length > 1 ? all.find(({ name }) => name.trim() === wanted) : (all[0] ?? { csv: '' });
  if (chosen) return Buffer.from(chosen.csv);
  const sheets = all.slice(0, MAX_SHEETS_LISTED).map(({ name }) => name.trim());
  const message = `The workbook has several sheets. Set sheet to one of: ${sheets.join(', ')}.`;
  throw new Refusal('sheet_unclear', message, { sheets });
}
