import { roundTo } from '@gold-shop/core/common/decimal';
import { readTypedNumber } from '@gold-shop/core/common/typedNumber';
import type { DecimalMark } from '@gold-shop/core/files/historyImport';

/** What a cell is worth under each decimal mark. The two differ only for a form such as `4.512`. */
export type WrittenNumber = Record<DecimalMark, number> & {
  /** The mark that this cell shows the file to use. */
  proves?: DecimalMark;
};

const KEPT_PLACES = 6;
const READ_PLACES = 8;
const MAX_LENGTH = 40;
const EXPONENT = /^\d+(?:[.,]\d+)?e[+-]?\d\d?$/i;
const BLANK = /^(?:|[-–—.]+|nd|n\/?a|#n\/a|#yok|null|nan|none)$/i;

export const isBlank = (cell: string): boolean => BLANK.test(cell);

/** Programs export figures such as 22.249999999999996 for 22.25. */
export function withoutBinaryNoise(cell: string): string {
  return cell.replace(
    /(?<!\d)(\d{1,7})([.,])(\d{9,})/,
    (_noisy, whole: string, mark: string, fraction: string) => {
      const rounded = Number(`${whole}.${fraction}`).toFixed(READ_PLACES).replace('.', mark);
      // `whole` may be a last group such as the 050 of 4,050.25.
      return rounded.padStart(whole.length + 1 + READ_PLACES, '0');
    },
  );
}

function markProvedBy(text: string): DecimalMark | undefined {
  const marks = text.match(/[.,]/g) ?? [];
  const last = marks.at(-1);
  if (!last || (marks.length > 1 && marks[0] === last)) return undefined;
  return last === ',' ? 'comma' : 'point';
}

export function readWrittenNumber(cell: string): WrittenNumber | undefined {
  if (cell.length > MAX_LENGTH || cell.includes('%')) return undefined;
  if (EXPONENT.test(cell)) {
    const value = roundTo(Number(cell.replace(',', '.')), KEPT_PLACES);
    return { comma: value, point: value };
  }
  const text = withoutBinaryNoise(cell);
  // Read in the language that would take this cell's mark for grouping, so that any doubt shows.
  const hasComma = text.includes(',');
  const reading = readTypedNumber(text, READ_PLACES, hasComma ? 'en' : 'tr');
  if (reading.problem === 'ambiguous') {
    const { asDecimal, asGrouped } = reading;
    return hasComma ? { comma: asDecimal, point: asGrouped } : { comma: asGrouped, point: asDecimal };
  }
  if (reading.problem) return undefined;
  const value = roundTo(reading.value, KEPT_PLACES);
  return { comma: value, point: value, proves: markProvedBy(text) };
}

/** The one mark that these numbers prove, if they agree. */
export function decimalMarkOf(numbers: readonly (WrittenNumber | undefined)[]): DecimalMark | undefined {
  const marks = new Set(numbers.map((number) => number?.proves).filter(Boolean));
  return marks.size === 1 ? [...marks][0] : undefined;
}
