import type { Alarm, DeviceTokenInput, Direction, FiredAlarm } from '@gold-shop/core/alarms/schemas';
import type { Currency, Side } from '@gold-shop/core/prices/items';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { decimal, instant } from '../columns';
import { sessions, users } from './accounts';

export const alarms = pgTable(
  'alarms',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    itemId: text().notNull(),
    side: text().$type<Side>().notNull(),
    direction: text().$type<Direction>().notNull(),
    currency: text().$type<Currency>().notNull(),
    target: decimal().notNull(),
    active: boolean().notNull(),
    fired: text().$type<Alarm['fired']>(),
    lastFiredAt: instant(),
    lastFiredPrice: decimal(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('alarms_twin').on(table.userId, table.itemId, table.side, table.direction),
    index('alarms_waiting')
      .on(table.itemId, table.currency, table.side, table.direction, table.target)
      .where(sql`${table.active}`),
  ],
);

/** Bound to the session that registered it, so signing out unbinds it. */
export const deviceTokens = pgTable(
  'device_tokens',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    sessionHash: text()
      .notNull()
      .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
    platform: text().$type<DeviceTokenInput['platform']>().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.sessionHash)],
);

/** A fired alarm's message, once for each of the user's devices, until that device acknowledges it. */
export const inbox = pgTable(
  'inbox',
  {
    tokenHash: text()
      .notNull()
      .references(() => deviceTokens.tokenHash, { onDelete: 'cascade' }),
    messageId: uuid().notNull(),
    message: jsonb().$type<FiredAlarm>().notNull(),
    firedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tokenHash, table.messageId] }), index().on(table.firedAt)],
);
