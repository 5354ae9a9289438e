import { z } from 'zod';
import { idField, pastedField } from '../common/fields';
import { LANGUAGES } from '../common/language';
import { failsAs } from '../common/problems';

export const CODE_LIFE_MINUTES = 10;

export const emailField = pastedField
  .max(254)
  // A Turkish keyboard capitalises i as İ, which plain lower-casing turns into two characters.
  .overwrite((email) => email.replace(/İ/g, 'i').toLowerCase())
  .regex(z.regexes.email, failsAs('email'));

const role = z.enum(['customer', 'staff']);
export type Role = z.infer<typeof role>;

export const codeRequestSchema = z.object({
  email: emailField,
  language: z.enum(LANGUAGES).optional(),
  challenge: idField
    .optional()
    .describe(
      'A random id for this sign-in, made by the server if absent. A resend under it voids the earlier code',
    ),
});
export type CodeRequest = z.input<typeof codeRequestSchema>;

export const codeReplySchema = z.object({
  challenge: idField.describe('Send it with the code, so that signing in survives a change of network'),
  delayed: z.boolean().optional().describe('The mail server is slow, and the code is still on its way'),
});
export type CodeReply = z.infer<typeof codeReplySchema>;

export const verifyRequestSchema = z.object({
  email: emailField,
  code: pastedField.overwrite((code) => code.replace(/[\s-]/g, '')).regex(/^\d{6}$/, failsAs('sign_in_code')),
  challenge: idField.optional(),
});
export type VerifyRequest = z.input<typeof verifyRequestSchema>;

export const signInSchema = z.object({ token: z.string(), role, userId: idField, email: z.string() });
export type SignIn = z.infer<typeof signInSchema>;

const preferences = z.object({
  language: z.enum(LANGUAGES),
  theme: z.enum(['system', 'light', 'dark']),
  alarmEmails: z.boolean(),
});

export const profileSchema = preferences.extend({ userId: idField, email: z.string(), role });
export type Profile = z.infer<typeof profileSchema>;

export const profileChangeSchema = preferences.partial();
export type ProfileChange = z.infer<typeof profileChangeSchema>;
