import { z } from 'zod';
import { lineField } from '../common/fields';
import type { Series } from '../prices/pricing';

export const HISTORY_SERIES = ['xauUsd', 'xagUsd', 'usdTry', 'eurTry'] as const satisfies Series[];
export type HistorySeries = (typeof HISTORY_SERIES)[number];

export const historyImportQuerySchema = z.object({
  series: z.enum(HISTORY_SERIES),
  column: lineField(200).optional().describe('The heading of the column to read, where the file has several'),
  dateOrder: z.enum(['dmy', 'mdy']).optional().describe('Where the file leaves day and month unclear'),
  decimalMark: z.enum(['comma', 'point']).optional().describe('Where the file leaves its numbers unclear'),
  dryRun: z.stringbool().optional().describe('Reads the file and reports, but writes nothing'),
});
export type HistoryImportQuery = z.infer<typeof historyImportQuerySchema>;

const seriesPoint = z.object({ date: z.iso.date(), value: z.number() });
export type SeriesPoint = z.infer<typeof seriesPoint>;

export const historyImportReplySchema = z.object({
  imported: z.int(),
  skipped: z.int(),
  column: z.string(),
  first: seriesPoint.optional().describe('The earliest day read'),
  last: seriesPoint.optional().describe('The latest day read'),
  low: z.number().optional(),
  high: z.number().optional(),
  skippedLines: z.array(
    z.object({
      line: z.int(),
      reason: z.enum([
        'no_value',
        'not_data',
        'missing_cell',
        'bad_date',
        'bad_number',
        'not_past',
        'repeated_day',
      ]),
      text: z.string(),
    }),
  ),
});
export type HistoryImportReply = z.infer<typeof historyImportReplySchema>;
