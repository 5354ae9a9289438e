import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

/** A write that came with an idempotency key. Nothing here can be read or traced without that request. */
export const idempotentWrites = pgTable(
  'idempotent_writes',
  {
    id: text().primaryKey(),
    /** Null while the write is under way. */
    status: integer(),
    contentType: text(),
    encryptedBody: text(),
    /** Renewed while the write is under way. If it runs out, the server stopped in the middle. */
    leasedUntil: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.createdAt)],
);
