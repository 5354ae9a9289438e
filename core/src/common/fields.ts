import { z } from 'zod';
import { roundTo } from './decimal';
import { failsAs } from './problems';
import { visibleText } from './visibleText';

export const idField = z.uuid();
export const idParams = z.object({ id: idField });
export const instantField = z.iso.datetime({ offset: true });
export const emptyReply = z.undefined().describe('Done');

// PostgreSQL refuses NUL and half a surrogate pair, and no field has a use for the other control characters.
const UNSTORABLE = /[\u0000-\u0008\u000e-\u001f\u007f\ud800-\udfff]/u;

const pasted = (gap: ' ' | '\n'): z.ZodString =>
  z
    .string()
    .overwrite((text) => visibleText(text, gap))
    .trim();
const isStorable = (text: string): boolean => !UNSTORABLE.test(text);

/** The start of any other one-line field that people type or paste into. */
export const pastedField = pasted(' ');

/** Plain text that may span lines. */
export function textField(max: number): z.ZodString {
  return pasted('\n').max(max).refine(isStorable, failsAs('invalid'));
}

export function lineField(max: number): z.ZodString {
  return pastedField.max(max).refine((text) => isStorable(text) && !/[\r\n]/.test(text), failsAs('invalid'));
}

/** Rounds, because a script's arithmetic gives figures such as 300.29999999999995. */
export function decimalField(places: number): z.ZodNumber {
  return z.number().overwrite((value) => roundTo(value, places));
}

export function listOf<Item extends z.ZodType>(item: Item): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}
