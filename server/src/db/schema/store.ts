import type { OpeningHours } from '@gold-shop/core/shop/openingHours';
import { integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

/** One row, with id 1. */
export const shopInfoTable = pgTable('store_info', {
  id: integer().primaryKey(),
  name: text().notNull(),
  iban: text().notNull(),
  phones: jsonb().$type<string[]>().notNull(),
  hours: jsonb().$type<OpeningHours>().notNull(),
  address: text().notNull(),
  whatsapp: text().notNull(),
  disclaimer: text().notNull(),
  disclaimerEn: text().notNull(),
  saleTerms: text().notNull(),
  privacyNotice: text().notNull(),
  version: integer().notNull(),
});
