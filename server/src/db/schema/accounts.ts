import type { Profile } from '@gold-shop/core/api/accounts';
import type { Language } from '@gold-shop/core/language';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

/** The role is not stored: it follows STAFF_EMAILS, so taking someone off that list takes effect at once. */
export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  language: text().$type<Language>().notNull().default('tr'),
  theme: text().$type<Profile['theme']>().notNull().default('system'),
  alarmEmails: boolean().notNull().default(true),
  createdAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: uuid().primaryKey(),
    email: text().notNull(),
    requester: text().notNull(),
    /** Null once used or voided; the row stays for the rate limits. */
    codeHash: text(),
    language: text().$type<Language>().notNull(),
    tries: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.email, table.createdAt), index().on(table.requester, table.createdAt)],
);
