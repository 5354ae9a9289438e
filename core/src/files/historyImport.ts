import { z } from 'zod';
import { lineField } from '../common/fields';
import type { Series } from '../prices/pricing';
import { uploadQuerySchema } from './uploads';

export const HISTORY_SERIES = ['xauUsd', 'xagUsd', 'usdTry', 'eurTry'] as const satisfies Series[];
export type HistorySeries = (typeof HISTORY_SERIES)[number];

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DECIMAL_MARKS = ['comma', 'point'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

export const seriesQuerySchema = z.object({ series: z.enum(HISTORY_SERIES) });

export const historyImportQuerySchema = seriesQuerySchema.extend({
  column: lineField(200).optional().describe('The heading of the column to read, where the file has several'),
  dateOrder: z.enum(DATE_ORDERS).optional().describe('Where the file leaves day and month unclear'),
  decimalMark: z.enum(DECIMAL_MARKS).optional().describe('Where the file leaves its numbers unclear'),
  confirm: z.stringbool().optional().describe('Imports a file whose values do not seem to suit the series'),
  ...uploadQuerySchema.shape,
});
export type HistoryImportQuery = z.infer<typeof historyImportQuerySchema>;

const seriesPoint = z.object({ date: z.iso.date(), value: z.number() });
export type SeriesPoint = z.infer<typeof seriesPoint>;

const misfit = z.object({
  reason: z
    .enum(['level', 'jump'])
    .describe('level: the file ends far from where the series stands. jump: it changes scale midway.'),
  line: z.int(),
  value: z.number(),
  expected: z.number().optional().describe("The shop's reference, or the value of the day before the jump"),
});
export type Misfit = z.infer<typeof misfit>;

const skippedLine = z.object({
  line: z.int(),
  reason: z.enum([
    'no_value',
    'not_data',
    'missing_cell',
    'bad_date',
    'bad_number',
    'not_past',
    'repeated_day',
    'outlier',
  ]),
  text: z.string(),
});
export type SkippedLine = z.infer<typeof skippedLine>;

const dayCounts = z.object({
  imported: z.int().describe('Days added or changed'),
  unchanged: z.int().describe('Days imported before with the same value'),
  published: z.int().describe("Days that keep the shop's own published price"),
});
export type DayCounts = z.infer<typeof dayCounts>;

export const historyImportReplySchema = dayCounts.extend({
  skipped: z.int(),
  column: z.string(),
  first: seriesPoint.optional().describe('The earliest day read'),
  last: seriesPoint.optional().describe('The latest day read'),
  low: z.number().optional(),
  high: z.number().optional(),
  misfit: misfit.optional().describe('Why the import needs `confirm`'),
  skippedLines: z.array(skippedLine),
});
export type HistoryImportReply = z.infer<typeof historyImportReplySchema>;

export const importedSeriesSchema = seriesQuerySchema.extend({
  days: z.int(),
  first: z.iso.date(),
  last: z.iso.date(),
});
export type ImportedSeries = z.infer<typeof importedSeriesSchema>;

export const removedDaysSchema = z.object({ removed: z.int() });
export type RemovedDays = z.infer<typeof removedDaysSchema>;
