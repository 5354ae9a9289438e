import { z } from 'zod';
import { WEEKDAYS } from './openingHours';

export const scheduleSchema = z.object({
  hours: z.partialRecord(z.enum(WEEKDAYS), z.object({ open: z.string(), close: z.string() }).nullable()),
  closedDays: z.array(z.iso.date()),
});

/** Sent with every price, so that an app knows at once whether the shop sells. */
export const boardShopSchema = z.object({
  name: z.string(),
  demo: z.boolean(),
  onlinePayment: z.boolean(),
  salesPaused: z.boolean(),
  sellingHours: scheduleSchema.nullable().describe('null while the shop also sells when it is closed'),
  dailyLimitTry: z.number(),
  version: z.int().describe('The version of `GET /store`'),
});
export type BoardShop = z.infer<typeof boardShopSchema>;
