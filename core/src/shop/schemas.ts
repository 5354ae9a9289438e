import { electronicFormatIBAN, isValidIBAN } from 'ibantools';
import { z } from 'zod';
import { lineField, textField } from '../common/fields';
import { phoneField } from '../common/phoneField';
import { failsAs } from '../common/problems';
import { NOTICE_MAX_LENGTH } from '../prices/notice';
import { WEEKDAYS } from './openingHours';

export const MAX_SHOP_PHONES = 5;

const weekday = z.enum(WEEKDAYS);

const timeOfDay = z
  .string()
  .trim()
  .overwrite((typed) =>
    typed.replace(
      /^(\d{1,2})(?:[:.,]?(\d\d))?$/,
      (_, hour: string, minute = '00') => `${hour.padStart(2, '0')}:${minute}`,
    ),
  )
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, failsAs('time_of_day'));

const openingDay = z.object({ open: timeOfDay, close: timeOfDay }).refine(({ open, close }) => open < close, {
  ...failsAs('closes_before_opening', 'close'),
  when: ({ issues }) => issues.length === 0,
});

const iban = z
  .string()
  .max(60)
  .overwrite((typed) => electronicFormatIBAN(typed.replace(/\s/g, '')) ?? '')
  .refine((compact) => compact === '' || (compact.startsWith('TR') && isValidIBAN(compact)), failsAs('iban'));

export const shopChangeSchema = z
  .object({
    name: lineField(80),
    iban,
    phones: z
      .array(phoneField)
      .max(MAX_SHOP_PHONES)
      .overwrite((phones) => [...new Set(phones)].filter(Boolean))
      .describe('Blank and repeated numbers are dropped'),
    hours: z
      .partialRecord(weekday, openingDay.nullable())
      .describe('Istanbul time; null or left out is closed'),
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
    phones: z.array(z.string()),
    hours: z.partialRecord(weekday, z.object({ open: z.string(), close: z.string() }).nullable()),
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
