import { z } from 'zod';
import { MAX_CART_LINES } from '../catalogue/catalogue';
import { idField, instantField, lineField } from '../common/fields';
import { LANGUAGES } from '../common/language';
import { failsAs } from '../common/problems';
import { shopInfoSchema } from '../shop/schemas';
import { addressSnapshotSchema } from './addressSchemas';
import { ORDER_STATUSES } from './orderStatus';

const status = z.enum(ORDER_STATUSES);

export const quoteRequestSchema = z.object({
  lines: z
    .array(z.object({ productId: idField, sizeId: idField.nullish(), qty: z.int().min(1).max(1_000_000) }))
    .min(1)
    .max(MAX_CART_LINES),
});
export type QuoteRequest = z.infer<typeof quoteRequestSchema>;

const soldLine = z.object({
  productId: idField,
  sizeId: idField.nullable(),
  name: z.string(),
  innerDiameterMm: z.number().nullable(),
  grams: z.number(),
  purityMilli: z.int(),
  qty: z.int(),
  unitPrice: z.number(),
  laborFeeTry: z.number().nullish().describe('Of one piece, and part of unitPrice; null on older orders'),
  code: z.string().nullish().describe("The shop's own code for the product"),
});
export type SoldLine = z.infer<typeof soldLine>;

export const quoteSchema = z.object({
  id: idField,
  lines: z.array(soldLine),
  total: z.number(),
  termsId: z
    .string()
    .nullable()
    .describe('The terms that it can be ordered under; null if the shop has none'),
  expiresAt: instantField,
});
export type Quote = z.infer<typeof quoteSchema>;

export const orderRequestSchema = z.object({
  quoteId: idField,
  addressId: idField,
  language: z.enum(LANGUAGES).optional().describe("Of the bank's page; the account's by default"),
});
export type OrderRequest = z.infer<typeof orderRequestSchema>;

const endReason = z.enum([
  'authentication_failed',
  'declined',
  'bank_error',
  'not_fully_secure',
  'wrong_amount',
  'timed_out',
  'replaced',
  'abandoned',
  'cancelled_by_shop',
  'reversed_at_bank',
  'returned',
]);
export type EndReason = z.infer<typeof endReason>;

const orderEvent = z.object({
  status: z.enum([...ORDER_STATUSES, 'refund_due', 'refunded']),
  at: instantField,
});
export type OrderEvent = z.infer<typeof orderEvent>;

export const orderSchema = z.object({
  id: idField,
  number: z.int().describe('The short number people quote'),
  userId: idField.nullable().describe('null once the account is deleted'),
  customerEmail: z.string().nullable(),
  status,
  endReason: endReason.nullable().describe('Why it failed or was cancelled'),
  refund: z.enum(['none', 'due', 'done']),
  total: z.number(),
  quoteId: idField,
  addressSnapshot: addressSnapshotSchema.nullable(),
  paymentRef: z.string().nullable(),
  paymentUrl: z.string().nullable().describe('While pending, for two minutes'),
  carrier: z.string().nullable(),
  trackingNo: z.string().nullable(),
  hasTerms: z.boolean(),
  awaitingBank: z.boolean().describe('Pending, and it stays so until the bank can be asked about it'),
  lines: z.array(soldLine),
  events: z.array(orderEvent),
  createdAt: instantField,
  updatedAt: instantField,
});
export type Order = z.infer<typeof orderSchema>;

export const staffOrderSchema = orderSchema.extend({
  needsReview: z.boolean().describe('It cannot ship until staff have reviewed it'),
  reviewReasons: z
    .array(z.enum(['security', 'late_charge']))
    .describe(
      'The bank did not confirm full 3D Secure; the charge came late, when the lines may have cost more',
    ),
  totalWhenPaid: z
    .number()
    .nullable()
    .describe('What the lines cost when a late charge was found; null if prices were delayed'),
  unknownBankState: z
    .string()
    .nullable()
    .describe("The bank's code for a state that the server does not know"),
  atFormerBank: z
    .boolean()
    .describe('Placed under other gateway settings, so the server cannot check or refund it'),
  restocked: z.boolean().nullable().describe("Whether a returned order's pieces went back into stock"),
  customerBlocked: z.boolean().describe('The customer left too many orders unpaid to place another'),
});
export type StaffOrder = z.infer<typeof staffOrderSchema>;

const orderQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(100).default(20),
  before: z.coerce
    .number()
    .int()
    .min(1)
    .max(2 ** 31 - 1)
    .optional()
    .describe("The previous page's `next`"),
});

export const ownOrderQuerySchema = orderQuerySchema.extend({
  quoteId: idField.optional().describe('Only the order that this quote became, if it became one'),
  open: z.literal('true').optional().describe('Only orders that are pending or on their way'),
});

const MAX_SEARCH_LENGTH = 254;

export const staffOrderQuerySchema = orderQuerySchema.extend({
  status: status.optional(),
  refund: z.literal('due').optional(),
  review: z.literal('needed').optional(),
  q: lineField(MAX_SEARCH_LENGTH)
    .optional()
    .describe('An order number, name, e-mail, phone or tracking number'),
});
export type StaffOrderQuery = z.infer<typeof staffOrderQuerySchema>;

export const orderPageSchema = z.object({ items: z.array(orderSchema), next: z.int().nullable() });
export type OrderPage = z.infer<typeof orderPageSchema>;

export const staffOrderPageSchema = orderPageSchema.extend({ items: z.array(staffOrderSchema) });
export type StaffOrderPage = z.infer<typeof staffOrderPageSchema>;

export const orderCountsSchema = z.object({
  paid: z.int(),
  preparing: z.int(),
  review: z.int(),
  refundDue: z.int(),
});
export type OrderCounts = z.infer<typeof orderCountsSchema>;

export const orderStepSchema = z
  .object({
    status,
    carrier: lineField(60).nullish(),
    trackingNo: lineField(60).nullish(),
    reviewed: z.boolean().optional().describe('Staff reviewed a flagged order'),
    confirm: z.boolean().optional().describe('Ship although the bank did not confirm the whole charge'),
    from: status.optional().describe('The status that staff saw; refused if the order has changed since'),
    fromShipment: z
      .object({ carrier: z.string().nullable(), trackingNo: z.string().nullable() })
      .optional()
      .describe('The shipment that staff saw, likewise'),
  })
  .refine((step) => step.status !== 'shipped' || Boolean(step.carrier), failsAs('required', 'carrier'))
  .refine((step) => step.status !== 'shipped' || Boolean(step.trackingNo), failsAs('required', 'trackingNo'));
export type OrderStep = z.infer<typeof orderStepSchema>;

export const orderReturnSchema = z.object({
  restock: z.boolean().describe('Whether the pieces go back into stock'),
});

export const soldBySchema = shopInfoSchema.pick({
  name: true,
  address: true,
  phones: true,
  tradeName: true,
  taxOffice: true,
  taxNumber: true,
  mersisNumber: true,
  kepAddress: true,
  etbisRecord: true,
});
export type SoldBy = z.infer<typeof soldBySchema>;

export const orderTermsSchema = z.object({
  saleTerms: z.string(),
  privacyNotice: z.string(),
  seller: soldBySchema.nullish().describe('null on older orders'),
});
export type OrderTerms = z.infer<typeof orderTermsSchema>;
