import type { Currency, ItemId } from '@gold-shop/core/items';
import type { Series } from '@gold-shop/core/pricing';
import { date, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { decimal, instant } from '../columns';

export const priceReferences = pgTable('price_references', {
  series: text().$type<Series>().primaryKey(),
  value: decimal().notNull(),
  asOf: instant().notNull(),
});

/** The current quote of each published item; the ounce has a second row in USD. */
export const prices = pgTable(
  'prices',
  {
    itemId: text().$type<ItemId>().notNull(),
    currency: text().$type<Currency>().notNull(),
    buy: decimal().notNull(),
    sell: decimal().notNull(),
    /** The Istanbul day that prevClose, dayLow and dayHigh belong to. */
    day: date().notNull(),
    prevClose: decimal().notNull(),
    dayLow: decimal().notNull(),
    dayHigh: decimal().notNull(),
    source: text().$type<'derived' | 'manual'>().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.itemId, table.currency] })],
);

export const priceHistory = pgTable(
  'price_history',
  {
    itemId: text().$type<ItemId>().notNull(),
    currency: text().$type<Currency>().notNull(),
    date: date().notNull(),
    buy: decimal().notNull(),
    sell: decimal().notNull(),
    origin: text().$type<'published' | 'imported'>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.itemId, table.currency, table.date] })],
);
