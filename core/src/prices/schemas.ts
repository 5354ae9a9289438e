import { z } from 'zod';
import { instantField } from '../common/fields';
import { failsAs } from '../common/problems';
import { boardShopSchema } from '../shop/boardShop';
import { CHART_RANGES } from './historyRanges';
import { CURRENCIES, ITEM_GROUPS, ITEM_ID_PATTERN, type BoardRow } from './items';

export const itemIdField = z
  .string()
  .regex(ITEM_ID_PATTERN, failsAs('unknown'))
  .describe("A board row's id, such as `gram`");

export const itemParams = z.object({ id: z.string().describe("A board row's id, such as `gram`") });

export const boardRowSchema = z.object({
  id: itemIdField,
  name: z.string(),
  nameEn: z.string().nullable().describe('null: the same as `name`'),
  group: z.enum(ITEM_GROUPS),
  unitGrams: z.number().nullable(),
  purityMilli: z.number().nullable(),
  visible: z.boolean().describe('A hidden row is still priced; lists and pickers leave it out'),
  position: z.int(),
}) satisfies z.ZodType<BoardRow>;

const figures = z.object({
  buy: z.number().describe('What the shop pays'),
  sell: z.number().describe('What the customer pays'),
  prevClose: z.number(),
  changePct: z.number(),
  dayLow: z.number().nullable().describe("Today's lowest sell; null before today's first publish"),
  dayHigh: z.number().nullable(),
});
export type PriceFigures = z.infer<typeof figures>;

const priceItem = boardRowSchema.extend({
  ...figures.shape,
  updatedAt: instantField,
  source: z.enum(['derived', 'manual']),
  usd: figures.optional().describe('The ounce only'),
});
export type PriceItem = z.infer<typeof priceItem>;

export const priceBoardSchema = z.object({
  rows: z.array(boardRowSchema).describe('Every row in order, priced or not'),
  items: z.array(priceItem).describe('The rows that have a price'),
  gramUsd: z.number().nullable(),
  gramEur: z.number().nullable(),
  notice: z.object({ tr: z.string(), en: z.string() }),
  tickRefused: z.boolean().describe('A feed tick awaits confirmation, so these prices may be wrong'),
  shop: boardShopSchema,
});
export type PriceBoard = z.infer<typeof priceBoardSchema>;

export const historyQuerySchema = z.object({
  range: z.enum(CHART_RANGES).default('1M'),
  currency: z.enum(CURRENCIES).default('TRY'),
});

export const chartPointSchema = z.object({
  date: z.string().describe('An Istanbul day; for `1D`, the instant at which a five-minute step starts'),
  buy: z.number(),
  sell: z.number(),
});
export type ChartPoint = z.infer<typeof chartPointSchema>;
