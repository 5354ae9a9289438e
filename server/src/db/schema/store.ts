import type { OpeningHours } from '@gold-shop/core/shop/openingHours';
import { boolean, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { decimal } from '../columns';

/** By trade sources, the sum from which a jeweller must identify the buyer. */
export const DEFAULT_DAILY_LIMIT_TRY = 185_000;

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
  ibanHolder: text().notNull().default(''),
  closedDays: jsonb().$type<string[]>().notNull().default([]),
  salesPaused: boolean().notNull().default(false),
  sellOnlyWhenOpen: boolean().notNull().default(false),
  dailyLimitTry: decimal().notNull().default(DEFAULT_DAILY_LIMIT_TRY),
  tradeName: text().notNull().default(''),
  taxOffice: text().notNull().default(''),
  taxNumber: text().notNull().default(''),
  mersisNumber: text().notNull().default(''),
  kepAddress: text().notNull().default(''),
  etbisRecord: text().notNull().default(''),
  version: integer().notNull(),
});
