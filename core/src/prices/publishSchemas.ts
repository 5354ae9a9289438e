import { z } from 'zod';
import { roundTo } from '../common/decimal';
import { decimalField, instantField } from '../common/fields';
import { failsAs } from '../common/problems';
import { CURRENCIES, pricePlaces, SIDES, type Margin } from './items';
import { REFERENCES } from './pricing';
import { boardRowSchema, itemIdField, priceBoardSchema } from './schemas';

const MAX_CONCERNS = 200;

export const referenceField = z.number().positive().max(1_000_000);
const marginPct = z.number().min(-50).max(100);
const marginTry = decimalField(4).min(-1_000_000).max(1_000_000).describe('Lira added after the percentage');
const overridePrice = z.number().positive().max(1_000_000_000);

// Strict, because a misspelt `asOf` would let an old tick pass as new.
export const referencesSchema = z.strictObject({
  xauUsd: referenceField,
  usdTry: referenceField,
  eurTry: referenceField,
  xagUsd: referenceField.optional(),
  hasTry: referenceField
    .nullable()
    .optional()
    .describe(
      'The lira price of a pure gram, for gold and coin rows. Staff return to the formula with null.',
    ),
  asOf: instantField.optional().describe("The source's own time"),
  readAt: instantField.optional().describe('When a source that gives no time was read, if not just now'),
});
export type References = z.infer<typeof referencesSchema>;

/** False if buy would be above sell at any value. `planPublish` checks the current one. */
export function canBuyUnderSell({ buyPct, sellPct, buyTry = 0, sellTry = 0 }: Margin): boolean {
  return buyPct < sellPct || buyTry < sellTry || (buyPct === sellPct && buyTry === sellTry);
}

export const marginSchema = z
  .object({
    buyPct: marginPct,
    sellPct: marginPct,
    buyTry: marginTry.optional(),
    sellTry: marginTry.optional(),
    roundTo: decimalField(4)
      .min(0)
      .max(10_000)
      .optional()
      .describe('Rounds buy down and sell up to this step'),
  })
  .refine(canBuyUnderSell, failsAs('buy_above_sell', 'buyPct'));

export const overrideSchema = z
  .object({ buy: overridePrice, sell: overridePrice })
  .refine(({ buy, sell }) => buy <= sell, failsAs('buy_above_sell', 'buy'));

const concern = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('large_move'),
    itemId: itemIdField,
    side: z.enum(SIDES),
    currency: z.enum(CURRENCIES),
    from: z.number().positive(),
    to: z.number(),
    movePct: z.number(),
  }),
  z.object({
    kind: z.literal('reference_move'),
    reference: z.enum(REFERENCES),
    from: z.number().positive(),
    to: z.number(),
    movePct: z.number(),
  }),
  z.object({ kind: z.literal('unusual_reference'), reference: z.enum(REFERENCES), value: z.number() }),
  z.object({ kind: z.literal('has_try_ratio'), value: z.number().describe("`hasTry` ÷ the formula's base") }),
  z.object({ kind: z.literal('euro_dollar_parity'), value: z.number() }),
  z.object({ kind: z.literal('gold_silver_ratio'), value: z.number() }),
]);
export type Concern = z.infer<typeof concern>;

export const publishRequestSchema = z.strictObject({
  references: referencesSchema.optional(),
  prefilled: z
    .array(z.enum(REFERENCES))
    .max(REFERENCES.length)
    .optional()
    .describe('References sent back untouched: each is renewed if it still stands, and left alone if not'),
  margins: z.record(itemIdField, marginSchema).optional(),
  overrides: z
    .record(itemIdField, overrideSchema.nullable())
    .overwrite((overrides) => {
      for (const [id, override] of Object.entries(overrides)) {
        const places = pricePlaces(id);
        if (override)
          overrides[id] = { buy: roundTo(override.buy, places), sell: roundTo(override.sell, places) };
      }
      return overrides;
    })
    .optional()
    .describe('null clears an override; sending it again reconfirms it'),
  expected: z
    .strictObject({
      margins: z.record(itemIdField, marginSchema),
      overrides: z.record(itemIdField, overrideSchema.nullable()),
    })
    .partial()
    .optional()
    .describe('What the sender saw. If someone has changed it since, the reply is `record_changed`.'),
  confirm: z.boolean().optional().describe('Accepts whatever needs confirmation'),
  confirmedConcerns: z
    .array(concern)
    .max(MAX_CONCERNS)
    .optional()
    .describe('Accepts only these `concerns` of an earlier refusal'),
});
export type PublishRequest = z.infer<typeof publishRequestSchema>;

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

export const pricingSchema = z.object({
  rows: z.array(boardRowSchema),
  references: z.partialRecord(
    z.enum(REFERENCES),
    z.object({
      value: z.number(),
      asOf: instantField,
      receivedAt: instantField,
      quotedAt: instantField.optional().describe('Its `asOf` before it was reconfirmed'),
    }),
  ),
  margins: z.record(itemIdField, marginSchema),
  overrides: z.record(
    itemIdField,
    z.object({
      buy: z.number(),
      sell: z.number(),
      setAt: instantField,
      basis: z.partialRecord(z.enum(REFERENCES), z.number()).describe('The references when it was set'),
      driftPct: z.number().nullable().describe('How far the formula has moved since'),
      ageing: z.boolean().describe('Drifted past 1%, so new references no longer renew it'),
    }),
  ),
  maxMovePct: z.number(),
  lastPublish: publishRecord.nullable(),
  tickRefused: priceBoardSchema.shape.tickRefused,
  feedRefusal: z
    .object({
      at: instantField,
      silverOnly: z.boolean(),
      concerns: z.array(concern),
      fields: z.array(z.object({ field: z.string(), problem: z.string(), limit: z.number().optional() })),
      message: z.string(),
      references: referencesSchema.optional().describe('The refused figures, for a person to confirm'),
    })
    .nullable()
    .describe('Why the latest feed tick was refused; null once later references go through'),
});
export type Pricing = z.infer<typeof pricingSchema>;
