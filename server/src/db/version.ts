import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { MIGRATIONS_DIR } from '../paths';
import { StartupError } from '../startupError';
import { selectRows, type Queryable } from './database';

export const MIGRATIONS = { migrationsFolder: MIGRATIONS_DIR };

/** The time stamp of the last migration applied, or 0 in an empty database. */
async function schemaVersion(db: Queryable): Promise<number> {
  const journal = await selectRows(
    db,
    sql`select 1 where to_regclass('drizzle.__drizzle_migrations') is not null`,
  );
  if (journal.length === 0) return 0;
  const [row] = await selectRows<{ version: string | null }>(
    db,
    sql`select max(created_at)::text as version from drizzle.__drizzle_migrations`,
  );
  return Number(row?.version);
}

/** Runs the migrations, or refuses a newer release's database. `subject` starts the refusal. */
export async function bringUpToDate(db: NodePgDatabase, subject: string): Promise<void> {
  const known = Math.max(...readMigrationFiles(MIGRATIONS).map(({ folderMillis }) => folderMillis));
  if ((await schemaVersion(db)) > known) {
    throw new StartupError(`${subject} holds a database from a newer release. Install that release.`);
  }
  await migrate(db, MIGRATIONS);
}
