import { sql } from 'drizzle-orm';
import { bigserial, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { users } from './accounts';

export const ALARM_MAIL = 'alarm';

/** Sorts alarm mail last: one publish can queue thousands. A literal, so that queries match the index. */
export const ALARMS_LAST = sql.raw(`(kind = '${ALARM_MAIL}')`);

/** Mail waiting to be sent, to a user or to a plain address. A row is deleted once sent. */
export const outbox = pgTable(
  'outbox',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    kind: text().notNull(),
    payload: jsonb().notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    address: text(),
    attempts: integer().notNull().default(0),
    queuedAt: instant().notNull(),
    dueAt: instant().notNull(),
    /** Set while a server is sending it. */
    leasedUntil: instant(),
  },
  (table) => [index('outbox_sending_order').on(ALARMS_LAST, table.dueAt, table.id), index().on(table.userId)],
);
