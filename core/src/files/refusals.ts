import { z } from 'zod';
import { historyImportReplySchema } from './historyImport';
import { badLineSchema, sheetChangeSchema } from './productSheet';

/** What the refusal of an uploaded file adds to `{code, message}`. */
export const fileRefusalSchema = z
  .object({
    columns: z.array(z.string()).describe('`column_unclear`: the columns to choose from'),
    sheets: z.array(z.string()).describe('`sheet_unclear`: the sheets to choose from'),
    fileLine: z.int().describe('Where a file was refused'),
    value: z.string().describe('What stands on that line'),
    misfit: historyImportReplySchema.shape.misfit,
    badLines: z.array(badLineSchema).describe('`lines_invalid`: the first 1,000 faults'),
    outdated: z
      .array(sheetChangeSchema)
      .describe('`record_changed`: products sold or edited since the export'),
  })
  .partial();
export type FileRefusalDetails = z.infer<typeof fileRefusalSchema>;
