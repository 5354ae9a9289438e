import { electronicFormatIBAN, isValidIBAN } from 'ibantools';
import { z } from 'zod';
import { decimalField, lineField, pastedField, textField } from '../common/fields';
import { phoneField } from '../common/phoneField';
import { failsAs, type Problem } from '../common/problems';
import { scheduleSchema } from './boardShop';
import { WEEKDAYS } from './openingHours';

export const MAX_SHOP_PHONES = 5;
export const NOTICE_MAX_LENGTH = 500;
const MAX_CLOSED_DAYS = 400;

const timeOfDay = pastedField
  .overwrite((typed) =>
    typed.replace(
      /^(\d{1,2})(?:[:.,]?(\d\d))?$/,
      (_, hour: string, minute = '00') => `${hour.padStart(2, '0')}:${minute}`,
    ),
  )
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, failsAs('time_of_day'));

export const openingDaySchema = z
  .object({ open: timeOfDay, close: timeOfDay })
  .refine(({ open, close }) => open !== close, {
    ...failsAs('closes_before_opening', 'close'),
    when: ({ issues }) => issues.length === 0,
  });

const iban = pastedField
  .max(60)
  .overwrite((typed) => electronicFormatIBAN(typed.replace(/\s/g, '')) ?? '')
  .refine((compact) => compact === '' || (compact.startsWith('TR') && isValidIBAN(compact)), failsAs('iban'));

/** Blank, or a registry number, which people write in groups. */
const registryNumber = (pattern: RegExp, problem: Problem): z.ZodString =>
  lineField(40)
    .overwrite((typed) => typed.replace(/[\s.-]/g, ''))
    .refine((digits) => digits === '' || pattern.test(digits), failsAs(problem));

const kepAddress = lineField(120).refine(
  (typed) => typed === '' || /^[^\s@]+@[\w.-]+\.kep\.tr$/i.test(typed),
  failsAs('kep_address'),
);

export const shopChangeSchema = z
  .object({
    name: lineField(80),
    iban,
    ibanHolder: lineField(200),
    phones: z
      .array(phoneField)
      .max(MAX_SHOP_PHONES)
      .overwrite((phones) => [...new Set(phones)].filter(Boolean))
      .describe('Blank and repeated numbers are dropped'),
    hours: z
      .partialRecord(z.enum(WEEKDAYS), openingDaySchema.nullable())
      .describe('Istanbul time; null or left out is closed; a `close` before `open` is on the next day'),
    closedDays: z
      .array(z.iso.date())
      .max(MAX_CLOSED_DAYS)
      .overwrite((days) => [...new Set(days)].sort()),
    salesPaused: z.boolean(),
    sellOnlyWhenOpen: z.boolean(),
    dailyLimitTry: decimalField(2)
      .positive()
      .max(1e12)
      .describe("A customer's orders of the last 24 hours stay under this sum"),
    tradeName: lineField(200),
    taxOffice: lineField(80),
    taxNumber: registryNumber(/^\d{10,11}$/, 'tax_number'),
    mersisNumber: registryNumber(/^\d{16}$/, 'mersis_number'),
    kepAddress,
    etbisRecord: lineField(200),
    address: textField(300),
    whatsapp: phoneField,
    disclaimer: textField(NOTICE_MAX_LENGTH),
    disclaimerEn: textField(NOTICE_MAX_LENGTH),
    saleTerms: textField(50_000),
    privacyNotice: textField(50_000),
    version: z.int().describe('The version the edit started from'),
  })
  .partial();
export type ShopChange = z.infer<typeof shopChangeSchema>;

export const shopInfoSchema = z
  .object({
    name: z.string(),
    iban: z.string(),
    ibanHolder: z.string(),
    phones: z.array(z.string()),
    ...scheduleSchema.shape,
    salesPaused: z.boolean(),
    sellOnlyWhenOpen: z.boolean(),
    dailyLimitTry: z.number(),
    tradeName: z.string(),
    taxOffice: z.string(),
    taxNumber: z.string(),
    mersisNumber: z.string(),
    kepAddress: z.string(),
    etbisRecord: z.string(),
    address: z.string(),
    whatsapp: z.string(),
    disclaimer: z.string(),
    disclaimerEn: z.string(),
    saleTerms: z.string(),
    privacyNotice: z.string(),
    version: z.int(),
  })
  .describe('What the shop has not entered is empty');
export type ShopInfo = z.infer<typeof shopInfoSchema>;
