import { z } from 'zod';
import { normalisePhone } from './phone';
import { failsAs } from './problems';

/** Accepts an empty text; add `.min(1)` where a number is required. */
export const phoneField = z
  .string()
  .trim()
  .max(40)
  .refine((typed) => typed === '' || normalisePhone(typed) !== undefined, failsAs('phone'))
  .overwrite((typed) => normalisePhone(typed) ?? typed);
