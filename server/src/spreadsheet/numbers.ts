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
// Nearly every cell is this plain, and the full parser is much slower.
const PLAIN = /^\d{1,9}(?:[.,](?:\d{1,2}|\d{4,6}))?$/;
const BLANK = /^(?:|[-–—.]+|nd|n\/?a|#n\/a|#yok|null|nan|none)$/i;

export const isBlank = (cell: string): boolean => BLANK.test(cell);

/** Programs export figures such as 22.249999999999996 or 2.225E+01 for 22.25. */
export function plainFigure(cell: string): string {
  if (EXPONENT.test(cell)) {
    const figure = Number(cell.replace(',', '.')).toFixed(READ_PLACES);
    return cell.includes(',') ? figure.replace('.', ',') : figure;
  }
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
  if (PLAIN.test(cell)) {
    const value = Number(cell.replace(',', '.'));
    return { comma: value, point: value, proves: markProvedBy(cell) };
  }
  if (cell.length > MAX_LENGTH || cell.includes('%')) return undefined;
  const text = plainFigure(cell);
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
