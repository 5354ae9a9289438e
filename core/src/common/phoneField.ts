import { pastedField } from './fields';
import { normalisePhone } from './phone';
import { failsAs } from './problems';

/** Accepts an empty text; add `.min(1)` where a number is required. */
export const phoneField = pastedField
  .max(40)
  .refine((typed) => typed === '' || normalisePhone(typed) !== undefined, failsAs('phone'))
  .overwrite((typed) => normalisePhone(typed) ?? typed);
