import { z } from 'zod';
import { instantField } from '../common/fields';
import { HISTORY_RANGES } from './historyRanges';
import { CURRENCIES, ITEM_GROUPS, ITEM_IDS } from './items';

const figures = z.object({
  buy: z.number().describe('What the shop pays'),
  sell: z.number().describe('What the customer pays'),
  prevClose: z.number(),
  changePct: z.number(),
  dayLow: z.number().nullable().describe("Today's lowest sell; null before today's first publish"),
  dayHigh: z.number().nullable(),
});
export type PriceFigures = z.infer<typeof figures>;

const priceItem = figures.extend({
  id: z.enum(ITEM_IDS),
  name: z.string(),
  group: z.enum(ITEM_GROUPS),
  unitGrams: z.number().nullable(),
  purityMilli: z.number().nullable(),
  updatedAt: instantField,
  source: z.enum(['derived', 'manual']),
  usd: figures.optional().describe('The ounce only'),
});
export type PriceItem = z.infer<typeof priceItem>;

export const priceBoardSchema = z.object({
  items: z.array(priceItem),
  gramUsd: z.number().nullable(),
  gramEur: z.number().nullable(),
  notice: z.object({ tr: z.string(), en: z.string() }),
  shop: z.object({ name: z.string(), demo: z.boolean(), onlinePayment: z.boolean() }),
});
export type PriceBoard = z.infer<typeof priceBoardSchema>;

export const historyQuerySchema = z.object({
  range: z.enum(HISTORY_RANGES).default('1M'),
  currency: z.enum(CURRENCIES).default('TRY'),
});

export const dailyCloseSchema = z.object({ date: z.iso.date(), buy: z.number(), sell: z.number() });
export type DailyClose = z.infer<typeof dailyCloseSchema>;
