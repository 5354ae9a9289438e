import type { BoardRow, Currency, Margin } from '@gold-shop/core/prices/items';
import type { InputChange } from '@gold-shop/core/prices/priceEdits';
import type { BuySell, Series } from '@gold-shop/core/prices/pricing';
import type { Pricing, PublishRequest, References } from '@gold-shop/core/prices/publishSchemas';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { decimal, instant } from '../columns';
import { users } from './accounts';

/** A migration seeds a new shop's rows. None is ever deleted, since holdings on phones refer to them. */
export const boardRows = pgTable('board_rows', {
  id: text().primaryKey(),
  name: text().notNull(),
  nameEn: text(),
  group: text().$type<BoardRow['group']>().notNull(),
  unitGrams: decimal(),
  purityMilli: integer(),
  visible: boolean().notNull().default(true),
  position: integer().notNull(),
  /** Applies while `pricingInputs.margins` has none for the row. */
  defaultMargin: jsonb().$type<Margin>().notNull(),
});

/** One row, since every publish reads and writes all of it. */
export const pricingInputs = pgTable('price_desk', {
  id: integer().primaryKey(),
  references: jsonb().$type<Pricing['references']>().notNull().default({}),
  margins: jsonb().$type<Pricing['margins']>().notNull().default({}),
  overrides: jsonb().$type<Pricing['overrides']>().notNull().default({}),
  feedRefusal: jsonb().$type<Pricing['feedRefusal']>(),
  /** Apart from `feedRefusal`, which a later malformed tick replaces. */
  tickRefused: boolean().notNull().default(false),
  /** The feed's latest tick, if it was accepted. */
  lastTick: jsonb().$type<References>(),
});

export const publishes = pgTable(
  'publishes',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    at: instant().notNull(),
    byFeed: boolean().notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    request: jsonb().$type<PublishRequest>().notNull(),
  },
  (table) => [
    index()
      .on(table.userId)
      .where(sql`user_id is not null`),
    index()
      .on(table.at)
      .where(sql`by_feed`),
  ],
);

/** The current quote of each published item; the ounce has a second row in USD. */
export const prices = pgTable(
  'prices',
  {
    itemId: text().notNull(),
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
    itemId: text().notNull(),
    currency: text().$type<Currency>().notNull(),
    date: date().notNull(),
    buy: decimal().notNull(),
    sell: decimal().notNull(),
    /** `derived`: worked out for a row that was added after that day. */
    origin: text().$type<'published' | 'imported' | 'derived'>().notNull(),
    /** The value of a pure gram at a published close, which prices that day for rows added later. */
    base: decimal(),
  },
  (table) => [primaryKey({ columns: [table.itemId, table.currency, table.date] })],
);

/** The last buy and sell, and the first, lowest and highest sell. */
export type StepFigures = BuySell & Record<'open' | 'low' | 'high', number>;

/**
 * The prices published within five minutes, in one row. A staff edit also starts a row, and so does
 * the publish that replaces it, so that exactly its prices can be withdrawn.
 */
export const priceSteps = pgTable('price_steps', {
  at: instant().primaryKey(),
  base: decimal(),
  figures: jsonb().$type<Partial<Record<string, StepFigures>>>().notNull(),
});

/** A figure that staff changed. Its prices are in the steps from `at` until before `replacedAt`. */
export const priceEdits = pgTable(
  'price_edits',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    at: instant().notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    input: text().notNull(),
    change: jsonb().$type<InputChange>().notNull(),
    itemIds: jsonb().$type<string[]>().notNull(),
    replacedAt: instant(),
    withdrawn: boolean().notNull().default(false),
  },
  (table) => [
    index()
      .on(table.input)
      .where(sql`replaced_at is null`),
  ],
);

/** Imported daily references, kept so that files for different series can come in any order. */
export const referenceHistory = pgTable(
  'reference_history',
  {
    date: date().notNull(),
    series: text().$type<Series>().notNull(),
    value: decimal().notNull(),
  },
  (table) => [primaryKey({ columns: [table.date, table.series] })],
);
