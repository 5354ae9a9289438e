import { sql } from 'drizzle-orm';
import type { Queryable } from './database';
import { prepared } from './prepared';

const selectLocks = prepared('take locks', (db) =>
  db
    .select({ taken: sql`pg_advisory_xact_lock(hashtextextended(name, 0))` })
    .from(sql`unnest(${sql.placeholder('names')}::text[]) as name`),
);

/** Locks each name, in the order given, on every server until the transaction ends. */
export async function takeLock(tx: Queryable, ...names: string[]): Promise<void> {
  await selectLocks(tx).execute({ names });
}
