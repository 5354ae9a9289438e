import { fitsPlaces } from './decimal';
import { formatterFor } from './format';
import { DECIMAL_MARK, type Language } from './language';
import { visibleText } from './visibleText';

export type NumberReading =
  | { value: number; problem?: undefined }
  | { value?: undefined; problem: 'required' | 'not_a_number' | 'whole_number' | 'too_many_decimals' }
  | { value?: undefined; problem: 'ambiguous'; asDecimal: number; asGrouped: number };

const MONEY_UNIT = '[₺$€%]|tl|try|usd|eur';
const UNIT = new RegExp(`^(?:${MONEY_UNIT}) ?| ?(?:${MONEY_UNIT}|gram|gr?|mm|cm|adet)$`, 'gi');
// Whole digits in groups of three with one kind of separator, then a fraction after another mark.
const GROUPED = /^([1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const ONE_MARK_THREE_DIGITS = /^([1-9]\d{0,2})([.,])(\d{3})$/;
// A sign, then a lone mark or the first groups of a grouped number.
const UNFINISHED = /^\s*[-−+]?(?:[.,]?|[1-9]\d{0,2}([., '])(?:\d{3}\1)*\d{0,3})$/;
const MAX_DIGITS = 15;

/** Reads a number as people type or paste it, for a field that takes `places` decimals. */
export function readTypedNumber(text: string, places: number, language: Language): NumberReading {
  const trimmed = visibleText(text).replace(/\s+/g, ' ').replace(/’/g, "'").trim();
  if (trimmed === '') return { problem: 'required' };

  // The sign may stand on either side of the unit: "-%0,5" or "₺-12".
  const [, signMark, unsigned = ''] = /^([+\-−–])?\s*(.*)$/.exec(trimmed.replace(UNIT, '')) ?? [];
  const body = unsigned.replace(UNIT, '');
  const sign = signMark === undefined || signMark === '+' ? 1 : -1;
  const join = (whole: string, fraction = ''): number => sign * Number(`0${whole}.${fraction}0`) + 0;

  const doubtful = ONE_MARK_THREE_DIGITS.exec(body);
  if (doubtful) {
    const [, whole = '', mark, tail = ''] = doubtful;
    const [asDecimal, asGrouped] = [join(whole, tail), join(whole + tail)];
    const isDecimalMark = mark === DECIMAL_MARK[language];
    if (places <= 2 && !isDecimalMark) return { value: asGrouped };
    if (places >= 3 && isDecimalMark) return { value: asDecimal };
    if (fitsPlaces(asDecimal, places)) return { problem: 'ambiguous', asDecimal, asGrouped };
  }

  const plain = PLAIN.exec(body);
  const grouped = plain ? null : GROUPED.exec(body);
  const whole = (plain ?? grouped)?.[1]?.replace(/\D/g, '') ?? '';
  const fraction = (plain ? plain[2] : grouped?.[3]) ?? '';
  const digits = whole.length + fraction.length;
  if (digits === 0 || digits > MAX_DIGITS) return { problem: 'not_a_number' };

  const value = join(whole, fraction);
  if (fitsPlaces(value, places)) return { value };
  return { problem: places === 0 ? 'whole_number' : 'too_many_decimals' };
}

/** Whether the text is a step on the way to a number such as -0,5 or 1.250.000. */
export function mayBeUnfinished(text: string): boolean {
  return UNFINISHED.test(text);
}

/** Groups a value's digits, unless a field with these decimals would then ask what was meant. Two are money's. */
export function groupedForTyping(value: number, places: number, language: Language): string {
  const format = formatterFor(language);
  const text = format.number(value, places === 2 ? places : undefined);
  return readTypedNumber(text, places, language).value === value ? text : format.editable(value);
}
