import { z } from 'zod';
import { idField, lineField, textField } from '../common/fields';
import { phoneField } from '../common/phoneField';
import { failsAs } from '../common/problems';
import { findProvince } from './provinces';

/** Refuses what no carrier could deliver to, such as `a` or `---`. */
function worded(field: z.ZodString, leastLength: number): z.ZodString {
  return field
    .min(1, { abort: true })
    .min(leastLength, { abort: true })
    .refine((text) => /\p{L}/u.test(text), failsAs('invalid'));
}

export const addressInputSchema = z.object({
  fullName: worded(lineField(100), 2),
  phone: phoneField.min(1),
  city: lineField(40)
    .min(1)
    .refine((typed) => findProvince(typed) !== undefined, failsAs('province'))
    .overwrite((typed) => findProvince(typed) ?? typed),
  // Of, in Trabzon, has the shortest name.
  district: worded(lineField(60), 2),
  line: worded(textField(300), 5),
  postcode: z
    .string()
    .trim()
    .regex(/^(\d{5})?$/, failsAs('postcode'))
    .default(''),
});
export type AddressFields = z.infer<typeof addressInputSchema>;

export const addressSnapshotSchema = z.object({
  fullName: z.string(),
  phone: z.string(),
  city: z.string(),
  district: z.string(),
  line: z.string(),
  postcode: z.string(),
});

export const addressSchema = addressSnapshotSchema.extend({ id: idField, userId: idField });
export type Address = z.infer<typeof addressSchema>;
