import type { Language } from '@gold-shop/core/common/language';
import type { AddressFields } from '@gold-shop/core/orders/addressSchemas';
import type { OrderStatus } from '@gold-shop/core/orders/orderStatus';
import type { Security } from '@gold-shop/core/orders/payment';
import type { EndReason, Order, OrderEvent, SoldBy, SoldLine } from '@gold-shop/core/orders/schemas';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { decimal, instant } from '../columns';
import { users } from './accounts';
import { products, productSizes } from './catalogue';
import { searchWords } from './ordersSearch';

/** A quote is deleted when it is ordered. */
export const quotes = pgTable(
  'quotes',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lines: jsonb().$type<SoldLine[]>().notNull(),
    total: decimal().notNull(),
    /** The pending order this quote would replace. If that turns out paid, the quote cannot be ordered. */
    earlierOrderId: uuid(),
    /** The terms in force when it was made. It cannot be ordered under others. */
    termsHash: text(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.expiresAt)],
);

/** Each wording of the terms and the seller's details, once. */
export const orderTerms = pgTable('order_terms', {
  hash: text().primaryKey(),
  saleTerms: text().notNull(),
  privacyNotice: text().notNull(),
  /** Null for terms stored before the seller's details were. */
  seller: jsonb().$type<SoldBy>(),
});

/** The id is also the order number at the bank. */
export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey().defaultRandom(),
    number: integer().notNull().unique().generatedAlwaysAsIdentity({ startWith: 1001 }),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Kept here so that one index serves the search. Erased with the account. */
    customerEmail: text(),
    /** Groups a customer's orders for the daily limit. Cleared after a day. */
    buyerKey: text(),
    quoteId: uuid().notNull().unique(),
    /** Null on orders placed before this was stored. */
    quotedAt: instant(),
    addressSnapshot: jsonb().$type<AddressFields>(),
    total: decimal().notNull(),
    language: text().$type<Language>().notNull().default('tr'),
    termsHash: text().references(() => orderTerms.hash),
    status: text().$type<OrderStatus>().notNull(),
    endReason: text().$type<EndReason>(),
    events: jsonb().$type<OrderEvent[]>().notNull().default([]),
    paymentMethod: text().$type<'card'>().notNull().default('card'),
    /** The bank and merchant account that take the payment. Null on orders placed before this was stored. */
    gateway: text(),
    paymentRef: text(),
    /** `by_hand` shows as done, and is final: whatever the bank says later, nothing more is sent back. */
    refund: text().$type<Order['refund'] | 'by_hand'>().notNull().default('none'),
    refundedAt: instant(),
    /** Whether a returned order's pieces went back into stock. Null unless it was returned. */
    restocked: boolean(),
    /** Charged, but the bank did not confirm full 3D Secure. */
    needsReview: boolean().notNull().default(false),
    /** Charged late, when its lines cost more or prices were delayed. */
    needsPriceReview: boolean().notNull().default(false),
    /** What the lines cost when a late charge was found. Null if prices were delayed. */
    totalWhenPaid: decimal(),
    /** Staff lifted the customer's block, so this order no longer counts as one left unpaid. */
    unpaidExcused: boolean().notNull().default(false),
    /** The bank's code for a state that the server does not know. */
    unknownBankState: text(),
    /** Set while the bank gives no answer about an order that is waiting for one. */
    bankSilentSince: instant(),
    /** What the bank's signed results have said, kept for the status query that decides. */
    postedSecurity: text().$type<Security>(),
    postedFailure: text().$type<EndReason>(),
    /** When the timer next asks the bank; null once there is nothing to watch for. */
    nextCheckAt: instant(),
    /** One server at a time works on an order, so a refund is never sent twice. */
    leasedUntil: instant(),
    customerCheckedAt: instant(),
    carrier: text(),
    trackingNo: text(),
    paidAt: instant(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.number),
    index().on(table.status, table.number),
    uniqueIndex('orders_one_pending')
      .on(table.userId)
      .where(sql`${table.status} = 'pending_payment'`),
    index('orders_unpaid')
      .on(table.userId, table.createdAt)
      .where(sql`${table.paidAt} is null`),
    index('orders_buyer')
      .on(table.buyerKey)
      .where(sql`${table.buyerKey} is not null`),
    index('orders_refund_due')
      .on(table.number)
      .where(sql`${table.refund} = 'due'`),
    index('orders_to_review')
      .on(table.number)
      .where(sql`${table.needsReview} or ${table.needsPriceReview}`),
    index('orders_bank_silent')
      .on(table.bankSilentSince)
      .where(sql`${table.bankSilentSince} is not null`),
    index('orders_search').using('gin', searchWords(table)).with({ gin_pending_list_limit: 64 }),
    index('orders_watched')
      .on(table.nextCheckAt)
      .where(sql`${table.nextCheckAt} is not null`),
  ],
);

export const orderLines = pgTable(
  'order_lines',
  {
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    position: integer().notNull(),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    sizeId: uuid().references(() => productSizes.id),
    name: text().notNull(),
    innerDiameterMm: decimal(),
    grams: decimal().notNull(),
    purityMilli: integer().notNull(),
    qty: integer().notNull(),
    unitPrice: decimal().notNull(),
    /** Of one piece, and part of `unitPrice`. Null on lines sold before this was stored. */
    laborFeeTry: decimal(),
    code: text(),
  },
  (table) => [primaryKey({ columns: [table.orderId, table.position] }), index().on(table.sizeId)],
);
