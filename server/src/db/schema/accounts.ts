import type { Profile } from '@gold-shop/core/accounts/schemas';
import type { Language } from '@gold-shop/core/common/language';
import { bigserial, boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
    /** Accurate to an hour. The default gives sessions older than this column their full idle time. */
    lastUsedAt: instant().notNull().defaultNow(),
    /** Opened with REVIEW_CODE. It ends with that setting, so it can never become a staff session. */
    forReview: boolean().notNull().default(false),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: uuid().primaryKey(),
    /** Known only to the requester, and the same for each resend. Null where the id serves as the challenge. */
    challenge: uuid(),
    /** Orders codes without comparing the clocks of different servers. */
    serial: bigserial({ mode: 'number' }),
    email: text().notNull(),
    requester: text().notNull(),
    /** Null once used or voided; the row stays for the rate limits. */
    codeHash: text(),
    language: text().$type<Language>(),
    wrongTries: integer().notNull().default(0),
    /** The key in the e-mail's link, sent only while the address is being guessed at. */
    unlockHash: text().unique('sign_in_codes_unlock'),
    unlocked: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.email, table.createdAt), index().on(table.requester, table.createdAt)],
);
