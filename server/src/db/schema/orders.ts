import type { AddressFields } from '@gold-shop/core/api/addresses';
import type { SoldLine } from '@gold-shop/core/api/orders';
import type { OrderStatus } from '@gold-shop/core/orderStatus';
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { decimal, instant } from '../columns';
import { users } from './accounts';
import { products, productSizes } from './catalogue';

export const quotes = pgTable(
  'quotes',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lines: jsonb().$type<SoldLine[]>().notNull(),
    total: decimal().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey().defaultRandom(),
    number: integer().notNull().unique().generatedAlwaysAsIdentity({ startWith: 1001 }),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    quoteId: uuid().notNull().unique(),
    addressSnapshot: jsonb().$type<AddressFields>(),
    total: decimal().notNull(),
    status: text().$type<OrderStatus>().notNull(),
    paymentRef: text(),
    carrier: text(),
    trackingNo: text(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.number), index().on(table.status, table.number)],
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
  },
  (table) => [primaryKey({ columns: [table.orderId, table.position] }), index().on(table.sizeId)],
);
