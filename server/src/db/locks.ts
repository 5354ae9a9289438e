import { sql } from 'drizzle-orm';
import type { Queryable } from './database';

/** Transactions that name the same thing take turns, across servers too. */
export async function takeLock(tx: Queryable, name: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}
