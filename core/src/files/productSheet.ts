import { z } from 'zod';
import type { Language } from '../common/language';
import type { Problem } from '../common/problems';
import { uploadQuerySchema } from './uploads';

export const MAX_PRODUCT_ROWS = 20_000;

/** The spreadsheet's columns in order, each with its heading in both languages. */
export const PRODUCT_HEADINGS = {
  code: { tr: 'Stok kodu', en: 'Stock code' },
  name: { tr: 'Ürün adı', en: 'Name' },
  category: { tr: 'Kategori', en: 'Category' },
  grams: { tr: 'Gram', en: 'Grams' },
  purityMilli: { tr: 'Ayar', en: 'Carat' },
  laborFeeTry: { tr: 'İşçilik (TL)', en: 'Labour fee (TRY)' },
  innerDiameterMm: { tr: 'Ölçü', en: 'Size' },
  stock: { tr: 'Stok', en: 'Stock' },
  visible: { tr: 'Katalogda', en: 'Visible' },
  description: { tr: 'Açıklama', en: 'Description' },
  priceItemId: { tr: 'Fiyat satırı', en: 'Price row' },
  priceItemQty: { tr: 'Paketteki adet', en: 'Coins in the pack' },
  id: { tr: 'Kayıt kimliği', en: 'Id' },
  version: { tr: 'Kayıt sürümü', en: 'Version' },
} satisfies Record<string, Record<Language, string>>;
export type ProductColumn = keyof typeof PRODUCT_HEADINGS;
export const PRODUCT_COLUMNS = Object.keys(PRODUCT_HEADINGS) as ProductColumn[];

/** What can be wrong with a line, besides the problems of a form's fields. */
export const SHEET_PROBLEM_TEXTS = {
  ambiguous:
    'has a mark that may be for decimals or thousands; use the decimal mark of the other lines, and no thousands mark',
  not_a_category: 'must be bracelet, adornment, packaged_gram or jewellery',
  not_a_carat: 'must be a carat such as 22, or a purity such as 916',
  not_a_size: 'must be a size from 40 to 90 mm, such as 62 or 6,2',
  not_yes_or_no: 'must be yes or no',
  not_a_price_row: 'must be a gold or coin row of the board',
  altered_code:
    'looks like a code that Excel turned into a number; format the column as Text and type it again',
  differs: 'differs from line {otherLine}, which is the same product',
  repeated: 'repeats line {otherLine}',
  shifted: 'has more or fewer cells than there are headings',
  stock_held: 'is under what orders awaiting payment hold: {orderNumbers}',
} as const;
export type SheetProblem = keyof typeof SHEET_PROBLEM_TEXTS;
export const isSheetProblem = (problem: string): problem is SheetProblem =>
  Object.hasOwn(SHEET_PROBLEM_TEXTS, problem);

const column = z.enum(PRODUCT_COLUMNS);

export const badLineSchema = z.object({
  line: z.int(),
  column: column.optional(),
  value: z.string().optional(),
  problem: z.string() as z.ZodType<Problem | SheetProblem>,
  limit: z.number().optional(),
  otherLine: z.int().optional(),
  orderNumbers: z.array(z.int()).optional(),
});
export type BadLine = z.infer<typeof badLineSchema>;

const cellValue = z.union([z.string(), z.number(), z.boolean()]).nullable();
const fieldChange = z.object({
  column,
  mm: z.number().optional().describe('The size that it concerns'),
  from: cellValue,
  to: cellValue,
});
export type FieldChange = z.infer<typeof fieldChange>;

export const sheetChangeSchema = z.object({
  line: z.int(),
  code: z.string().nullable(),
  name: z.string(),
  isNew: z.boolean(),
  fields: z.array(fieldChange),
});
export type SheetChange = z.infer<typeof sheetChangeSchema>;

export const productImportQuerySchema = uploadQuerySchema.extend({
  skipOutdated: z.stringbool().optional().describe('Leaves out the products sold or edited since the export'),
});
export type ProductImportQuery = z.infer<typeof productImportQuerySchema>;

export const productImportReplySchema = z.object({
  added: z.int(),
  changed: z.int(),
  unchanged: z.int(),
  skipped: z.int().describe('Products left out by `skipOutdated`'),
  changes: z.array(sheetChangeSchema).describe('The first 1,000, changed products before new ones'),
  doubtfulWeights: z
    .array(z.object({ line: z.int(), name: z.string(), grams: z.number(), expected: z.number() }))
    .describe('Far from what they were, or from the other sizes'),
  ignoredColumns: z.array(z.string()),
  ignoredLines: z.array(z.int()).describe('Totals, notes and repeated headings'),
});
export type ProductImportReply = z.infer<typeof productImportReplySchema>;
