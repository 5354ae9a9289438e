import { z } from 'zod';
import { CURRENCIES, ITEM_IDS, SIDES } from '../items';
import { SERIES } from '../pricing';
import { decimalField, instantField, lineField } from './fields';
import { priceBoardSchema } from './prices';
import { failsAs } from './problems';

const itemId = z.enum(ITEM_IDS);
export const referenceField = z.number().positive().max(1_000_000);
const marginPct = decimalField(4).min(-50).max(100);
const overridePrice = decimalField(4).positive().max(1_000_000_000);

// Strict, because a misspelt `asOf` would let an old tick pass as new.
export const referencesSchema = z.strictObject({
  xauUsd: referenceField,
  usdTry: referenceField,
  eurTry: referenceField,
  xagUsd: referenceField.optional(),
  asOf: instantField.optional().describe("The source's own time"),
});
export type References = z.infer<typeof referencesSchema>;

export const marginSchema = z
  .object({ buyPct: marginPct, sellPct: marginPct })
  .refine(({ buyPct, sellPct }) => buyPct <= sellPct, failsAs('buy_above_sell', 'buyPct'));

export const overrideSchema = z
  .object({ buy: overridePrice, sell: overridePrice })
  .refine(({ buy, sell }) => buy <= sell, failsAs('buy_above_sell', 'buy'));

export const publishRequestSchema = z.strictObject({
  references: referencesSchema.optional(),
  margins: z.partialRecord(itemId, marginSchema).optional(),
  overrides: z
    .partialRecord(itemId, overrideSchema.nullable())
    .optional()
    .describe('null clears an override; sending it again reconfirms it'),
  confirm: z.boolean().optional(),
});
export type PublishRequest = z.infer<typeof publishRequestSchema>;

const concern = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('large_move'),
    itemId,
    side: z.enum(SIDES),
    currency: z.enum(CURRENCIES),
    from: z.number(),
    to: z.number(),
    movePct: z.number(),
  }),
  z.object({ kind: z.literal('euro_dollar_parity'), value: z.number() }),
  z.object({ kind: z.literal('gold_silver_ratio'), value: z.number() }),
]);
export type Concern = z.infer<typeof concern>;

export const publishReplySchema = priceBoardSchema.extend({
  silverRefused: z.array(concern).optional().describe('Set when the tick went through without its silver'),
});
export type PublishReply = z.infer<typeof publishReplySchema>;

const publishRecord = z.object({
  at: instantField,
  author: z
    .string()
    .nullable()
    .describe("A staff member's e-mail, 'feed', or null once that account is deleted"),
});

export const priceDeskSchema = z.object({
  references: z.partialRecord(
    z.enum(SERIES),
    z.object({ value: z.number(), asOf: instantField, receivedAt: instantField }),
  ),
  margins: z.record(itemId, z.object({ buyPct: z.number(), sellPct: z.number() })),
  overrides: z.partialRecord(
    itemId,
    z.object({
      buy: z.number(),
      sell: z.number(),
      setAt: instantField,
      basis: z.partialRecord(z.enum(SERIES), z.number()).describe('The references when it was set'),
      driftPct: z.number().nullable().describe('How far the formula has moved since'),
      ageing: z.boolean().describe('Drifted past 1%, so new references no longer renew it'),
    }),
  ),
  maxMovePct: z.number(),
  lastPublish: publishRecord.nullable(),
  feedRefusal: z
    .object({
      at: instantField,
      silverOnly: z.boolean(),
      concerns: z.array(concern),
      message: z.string(),
      references: referencesSchema.optional().describe('The refused figures, for a person to confirm'),
    })
    .nullable()
    .describe('Why the latest feed tick was refused; null once later references go through'),
});
export type PriceDesk = z.infer<typeof priceDeskSchema>;

export const HISTORY_FILE_MAX_BYTES = 5 * 1024 * 1024;

export const historyImportQuerySchema = z.object({
  series: z.enum(SERIES),
  column: lineField(200).optional().describe('The heading of the column to read, where the file has several'),
  dateOrder: z.enum(['dmy', 'mdy']).optional().describe('Where the file leaves day and month unclear'),
  decimalMark: z.enum(['comma', 'point']).optional().describe('Where the file leaves its numbers unclear'),
});
export type HistoryImportQuery = z.infer<typeof historyImportQuerySchema>;

export const historyImportReplySchema = z.object({
  imported: z.int(),
  skipped: z.int(),
  column: z.string(),
  skippedLines: z.array(
    z.object({
      line: z.int(),
      reason: z.enum(['no_value', 'not_data', 'bad_date', 'bad_number', 'not_past', 'repeated_day']),
      text: z.string(),
    }),
  ),
});
export type HistoryImportReply = z.infer<typeof historyImportReplySchema>;
