import { addDays } from '../common/istanbul';
import { z } from 'zod';
import { LANGUAGES } from '../common/language';
import { failsAs } from '../common/problems';
import { typedDayField } from '../common/typedDay';

export const downloadQuerySchema = z.object({
  language: z
    .enum(LANGUAGES)
    .optional()
    .describe("Headings and words for people; without it, the API's names"),
});

const periodDay = z
  .preprocess((text) => text || undefined, typedDayField.regex(/^(?:19|2\d)/, failsAs('day')).optional())
  .describe('A day in Istanbul, which is included');

export const orderExportQuerySchema = downloadQuerySchema
  .extend({ from: periodDay, to: periodDay })
  .refine(({ from, to }) => !from || !to || from <= to, failsAs('ends_before_start', 'to'));
export type OrderExportQuery = z.infer<typeof orderExportQuerySchema>;

export const EXPORT_PERIODS = ['lastMonth', 'thisMonth', 'lastYear', 'thisYear', 'all'] as const;
export type ExportPeriod = (typeof EXPORT_PERIODS)[number];

/** The first and last day of a period. An open end is blank. */
export function daysOfPeriod(period: ExportPeriod, today: string): [from: string, to: string] {
  if (period === 'all') return ['', ''];
  const startOf = (day: string): string =>
    period.endsWith('Month') ? `${day.slice(0, 7)}-01` : `${day.slice(0, 4)}-01-01`;
  const lastDay = period.startsWith('last') ? addDays(startOf(today), -1) : today;
  return [startOf(lastDay), lastDay];
}
