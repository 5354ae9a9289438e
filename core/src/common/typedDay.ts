import { z } from 'zod';
import { pastedField } from './fields';
import { failsAs } from './problems';

// A phone's number pad may have only a comma, or no mark at all.
const DAY_FIRST = [/^(\d\d?)[.,/ -](\d\d?)[.,/ -](\d{4})$/, /^(\d\d)(\d\d)(\d{4})$/];

function toIsoDay(text: string): string {
  const [, day, month = '', year] = DAY_FIRST.map((pattern) => pattern.exec(text)).find(Boolean) ?? [];
  return day ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : text;
}

/** A day typed as 31.12.2026, or sent as 2026-12-31, which is what it gives. */
export const typedDayField = pastedField.overwrite(toIsoDay).check(z.iso.date(failsAs('day')));
