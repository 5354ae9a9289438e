import { z } from 'zod';
import { lineField } from '../common/fields';

export const FILE_MAX_BYTES = 5 * 1024 * 1024;

export const uploadQuerySchema = z.object({
  sheet: lineField(100).optional().describe('The sheet to read, where an .xlsx has several'),
  dryRun: z.stringbool().optional().describe('Reads the file and reports, but writes nothing'),
});
