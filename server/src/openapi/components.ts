import { alarmSchema } from '@gold-shop/core/alarms/schemas';
import { ERROR_STATUS, type ErrorReply } from '@gold-shop/core/api/errors';
import { productSchema, staffProductSchema } from '@gold-shop/core/catalogue/schemas';
import { fileRefusalSchema } from '@gold-shop/core/files/refusals';
import { addressSchema } from '@gold-shop/core/orders/addressSchemas';
import { orderSchema, quoteSchema, staffOrderSchema } from '@gold-shop/core/orders/schemas';
import { publishReplySchema } from '@gold-shop/core/prices/publishSchemas';
import { priceBoardSchema } from '@gold-shop/core/prices/schemas';
import { shopInfoSchema } from '@gold-shop/core/shop/schemas';
import { z } from 'zod';
import type { RouteEntry } from '../http/access';

const concernSchema = publishReplySchema.shape.silverRefused.unwrap().element;
const detail = (schema: z.ZodType, meaning: string): z.ZodType => schema.optional().describe(meaning);

export const errorSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS)),
  message: z.string().describe('In English. An app translates by `code`.'),
  fields: detail(
    z.array(z.object({ field: z.string(), problem: z.string(), limit: z.number().optional() })),
    '`invalid_input`: each refused field, as a dotted path',
  ),
  concerns: detail(z.array(concernSchema), '`confirmation_needed`: what looks wrong'),
  current: detail(z.unknown(), '`record_changed`: the record as it now stands'),
  existingId: detail(z.string(), '`alarm_twin`, `earlier_order_paid`: that alarm or order'),
  line: detail(z.int(), "A refused line's index in `lines`"),
  name: detail(z.string(), "A refused line's product"),
  available: detail(z.int(), "How many of a refused line's pieces can be had"),
  orderNumbers: detail(z.array(z.int()), '`stock_held`: the orders that hold the pieces'),
  ...fileRefusalSchema.shape,
  limitTry: detail(z.number(), '`daily_limit`: the limit'),
  orderedTry: detail(z.number(), '`daily_limit`: what was ordered in the last 24 hours'),
  triesLeft: detail(z.int(), '`code_invalid`: how many more tries the code allows'),
} satisfies Record<keyof ErrorReply, z.ZodType>);

const NAMED_SCHEMAS = {
  Address: addressSchema,
  Alarm: alarmSchema,
  Concern: concernSchema,
  Error: errorSchema,
  Order: orderSchema,
  PriceBoard: priceBoardSchema,
  PriceItem: priceBoardSchema.shape.items.element,
  Product: productSchema,
  Quote: quoteSchema,
  StaffOrder: staffOrderSchema,
  StaffProduct: staffProductSchema,
  ShopInfo: shopInfoSchema,
};

for (const [id, schema] of Object.entries(NAMED_SCHEMAS))
  z.globalRegistry.add(schema, { ...schema.meta(), id });

export const SECURITY_SCHEMES = {
  session: { type: 'http', scheme: 'bearer', description: 'The `token` from POST /auth/verify' },
  staffSession: { type: 'http', scheme: 'bearer', description: 'The same, of an address in STAFF_EMAILS' },
  publishKey: {
    type: 'http',
    scheme: 'bearer',
    description: 'PUBLISH_KEY, which may send `references` only',
  },
  deviceToken: { type: 'http', scheme: 'bearer', description: 'The `token` given to PUT /device-token' },
} as const;

export const ACCEPTED_BEARERS: Record<RouteEntry['access'], (keyof typeof SECURITY_SCHEMES)[]> = {
  public: [],
  user: ['session'],
  staff: ['staffSession'],
  publisher: ['staffSession', 'publishKey'],
  device: ['deviceToken'],
};
