import { z } from 'zod';
import { idField, lineField, textField } from '../common/fields';
import { phoneField } from '../common/phoneField';
import { failsAs } from '../common/problems';
import { findProvince } from './provinces';

export const addressInputSchema = z.object({
  fullName: lineField(100).min(1),
  phone: phoneField.min(1),
  city: lineField(40)
    .min(1)
    .refine((typed) => findProvince(typed) !== undefined, failsAs('province'))
    .overwrite((typed) => findProvince(typed) ?? typed),
  district: lineField(60).min(1),
  line: textField(300).min(1),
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
