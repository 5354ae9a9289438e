import { z } from 'zod';
import { roundTo } from '../common/decimal';
import { idField, instantField } from '../common/fields';
import { failsAs } from '../common/problems';
import { CURRENCIES, currenciesOf, pricePlaces, SIDES } from '../prices/items';
import { boardRowSchema, itemIdField } from '../prices/schemas';

export const MAX_ACTIVE_ALARMS = 10;

export const DIRECTIONS = ['above', 'below'] as const;
export type Direction = (typeof DIRECTIONS)[number];

const condition = z.object({
  itemId: itemIdField,
  side: z.enum(SIDES),
  direction: z.enum(DIRECTIONS),
  target: z.number().positive().max(1_000_000_000),
  currency: z.enum(CURRENCIES),
});
export type AlarmCondition = z.infer<typeof condition>;

export const alarmInputSchema = condition
  .extend({ currency: condition.shape.currency.default('TRY'), active: z.boolean().default(true) })
  .refine(
    (alarm) => currenciesOf(alarm.itemId).includes(alarm.currency),
    failsAs('currency_not_quoted', 'currency'),
  )
  .overwrite((alarm) => ({ ...alarm, target: roundTo(alarm.target, pricePlaces(alarm.itemId)) }))
  .refine(({ target }) => target > 0, {
    ...failsAs('not_positive', 'target'),
    when: ({ issues }) => issues.length === 0,
  });
export type AlarmInput = z.input<typeof alarmInputSchema>;

export const alarmChangeSchema = condition
  .extend({
    active: z.boolean(),
    from: condition.describe('The alarm as you last saw it; refused if it was edited since'),
  })
  .partial();
export type AlarmChange = z.infer<typeof alarmChangeSchema>;

export const alarmSchema = condition.extend({
  id: idField,
  userId: idField,
  active: z.boolean(),
  fired: z
    .enum(['unseen', 'seen'])
    .nullable()
    .describe('Set by a firing, until the alarm is edited or turned on'),
  lastFiredAt: instantField.nullable(),
  lastFiredPrice: z.number().nullable(),
  createdAt: instantField,
});
export type Alarm = z.infer<typeof alarmSchema>;

export const deviceTokenSchema = z.object({
  token: z
    .string()
    .min(1)
    .max(512)
    .regex(/^[!-~]*$/)
    .describe('A random secret in printable ASCII without spaces: it is the bearer token of the inbox'),
  platform: z.enum(['ios', 'android', 'web']),
});
export type DeviceTokenInput = z.infer<typeof deviceTokenSchema>;

export const alarmMessageSchema = condition.extend({
  id: idField,
  ...boardRowSchema.pick({ name: true, nameEn: true }).shape,
  price: z.number().describe('The price that crossed the target'),
  firedAt: instantField,
});
export type AlarmMessage = z.infer<typeof alarmMessageSchema>;

/** A message as the inbox and the outbox store it. The row's names are added when it is delivered. */
export type FiredAlarm = Omit<AlarmMessage, 'name' | 'nameEn'>;

export const MAX_INBOX_PAGE = 200;

export const acknowledgementSchema = z.object({ ids: z.array(idField).max(MAX_INBOX_PAGE) });
