import { fitsPlaces } from './decimal';
import { DECIMAL_MARK, type Language } from './language';

export type NumberReading =
  | { value: number; problem?: undefined }
  | { value?: undefined; problem: 'required' | 'not_a_number' | 'whole_number' | 'too_many_decimals' }
  | { value?: undefined; problem: 'ambiguous'; asDecimal: number; asGrouped: number };

const MONEY_UNIT = '[₺$€%]|tl|try|usd|eur';
const UNIT = new RegExp(`^(?:${MONEY_UNIT}) ?| ?(?:${MONEY_UNIT}|gram|gr?|mm|cm|adet)$`, 'gi');
// Chat apps and web pages wrap copied figures in direction marks and zero-width characters.
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
// Whole digits in groups of three with one kind of separator, then a fraction after another mark.
const GROUPED = /^([1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const ONE_MARK_THREE_DIGITS = /^([1-9]\d{0,2})([.,])(\d{3})$/;
const MAX_DIGITS = 15;

/** Reads a number as people type or paste it, for a field that takes `places` decimals. */
export function readTypedNumber(text: string, places: number, language: Language): NumberReading {
  const trimmed = text.replace(INVISIBLE, '').replace(/\s+/g, ' ').replace(/’/g, "'").trim();
  if (trimmed === '') return { problem: 'required' };

  // The sign may stand on either side of the unit: "-%0,5" or "₺-12".
  const [, signMark, unsigned = ''] = /^([+\-−–])?\s*(.*)$/.exec(trimmed.replace(UNIT, '')) ?? [];
  const body = unsigned.replace(UNIT, '');
  const sign = signMark === undefined || signMark === '+' ? 1 : -1;
  const join = (whole: string, fraction = ''): number => sign * Number(`0${whole}.${fraction}0`) + 0;

  const doubtful = ONE_MARK_THREE_DIGITS.exec(body);
  if (doubtful) {
    const [, whole = '', mark, tail = ''] = doubtful;
    if (places <= 2) return { value: join(whole + tail) };
    if (mark === DECIMAL_MARK[language]) return { value: join(whole, tail) };
    return { problem: 'ambiguous', asDecimal: join(whole, tail), asGrouped: join(whole + tail) };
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
