import { z } from 'zod';
import { MAX_CART_LINES } from '../catalogue/catalogue';
import { idField, instantField, lineField } from '../common/fields';
import { LANGUAGES } from '../common/language';
import { failsAs } from '../common/problems';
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
  lines: z.array(soldLine),
  events: z.array(orderEvent),
  createdAt: instantField,
  updatedAt: instantField,
});
export type Order = z.infer<typeof orderSchema>;

export const staffOrderSchema = orderSchema.extend({
  customerEmail: z.string().nullable(),
  needsReview: z.boolean().describe('Charged, but the bank did not confirm full 3D Secure'),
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
});

export const staffOrderQuerySchema = orderQuerySchema.extend({
  status: status.optional(),
  refund: z.literal('due').optional(),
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
    reviewed: z.boolean().optional().describe('Staff checked a flagged payment with the bank'),
  })
  .refine((step) => step.status !== 'shipped' || Boolean(step.carrier), failsAs('required', 'carrier'))
  .refine((step) => step.status !== 'shipped' || Boolean(step.trackingNo), failsAs('required', 'trackingNo'));
export type OrderStep = z.infer<typeof orderStepSchema>;

export const orderTermsSchema = z.object({ saleTerms: z.string(), privacyNotice: z.string() });
export type OrderTerms = z.infer<typeof orderTermsSchema>;
