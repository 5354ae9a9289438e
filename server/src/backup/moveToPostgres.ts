import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { startEngine } from '../db/engineThread';
import { withSchemaLock } from '../db/postgres';
import { MIGRATIONS } from '../db/version';
import { isDemoFolder } from '../demo/folder';
import { StartupError } from '../startupError';
import { checkArchive, unpack } from './archive';

const TABLES = `
  select class.oid::regclass::text as name,
    string_agg(quote_ident(attname), ', ') filter (where attnum > 0 and not attisdropped and attgenerated = '') as columns,
    bool_or(atttypid = 'bytea'::regtype) as "holdsFiles"
  from pg_class class join pg_attribute on attrelid = class.oid
  where relkind in ('r', 'p') and relnamespace::regnamespace::text not in ('pg_catalog', 'information_schema')
  group by class.oid`;
const FOREIGN_KEYS = `
  select conrelid::regclass::text as owner, quote_ident(conname) as name, pg_get_constraintdef(oid) as definition
  from pg_constraint where contype = 'f'`;
const SEQUENCES = `
  select format('%I.%I', schemaname, sequencename) as name, last_value as value
  from pg_sequences where last_value is not null`;

interface Table {
  name: string;
  columns: string;
  holdsFiles: boolean;
}

/** Drizzle's migrator would commit, and a move that failed later would leave a database that is not empty. */
async function createTables(target: pg.Client): Promise<void> {
  await target.query(`
    create schema drizzle;
    create table drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint)`);
  for (const statement of readMigrationFiles(MIGRATIONS).flatMap(({ sql }) => sql))
    await target.query(statement);
}

/** Rows travel in PostgreSQL's own text form, so no value passes through a JavaScript type. */
async function copyTable(
  source: pg.Pool,
  target: pg.Client,
  { name, columns, holdsFiles }: Table,
): Promise<number> {
  let copied = 0;
  // The migrations seed some tables.
  await target.query(`delete from ${name}`);
  await source.query(`begin; declare unread cursor for select whole::text as record from ${name} whole`);
  for (;;) {
    const { rows } = await source.query<{ record: string }>(`fetch ${holdsFiles ? 10 : 2000} from unread`);
    if (rows.length === 0) break;
    await target.query(
      `insert into ${name} (${columns}) overriding system value select ${columns} from unnest($1::${name}[])`,
      [rows.map(({ record }) => record)],
    );
    copied += rows.length;
  }
  await source.query('commit');
  return copied;
}

async function copyDatabase(source: pg.Pool, target: pg.Client): Promise<number> {
  if ((await target.query(TABLES)).rows.length > 0) {
    throw new StartupError(
      'DATABASE_URL names a database that is not empty. Create a new one to restore into.',
    );
  }
  await target.query('begin');
  await createTables(target);

  // Without foreign keys the tables can be filled in any order. Adding them again checks every row.
  const { rows: keys } = await target.query<Record<'owner' | 'name' | 'definition', string>>(FOREIGN_KEYS);
  for (const { owner, name } of keys) await target.query(`alter table ${owner} drop constraint ${name}`);
  let copied = 0;
  for (const table of (await source.query<Table>(TABLES)).rows)
    copied += await copyTable(source, target, table);
  for (const { owner, name, definition } of keys) {
    await target.query(`alter table ${owner} add constraint ${name} ${definition}`);
  }

  for (const { name, value } of (await source.query<Record<'name' | 'value', string>>(SEQUENCES)).rows) {
    await target.query('select setval($1, $2)', [name, value]);
  }
  await target.query('analyze; commit');
  return copied;
}

/** Fills an empty PostgreSQL database from a backup, in one transaction. Resolves to the number of rows. */
export async function moveToPostgres(file: string, databaseUrl: string): Promise<number> {
  await checkArchive(file);
  const folder = await mkdtemp(join(tmpdir(), 'gold-shop-'));
  try {
    await unpack(file, folder);
    if (isDemoFolder(folder)) throw new StartupError(`${file} is a backup of the demo, not of a real shop.`);
    const { pool, close } = await startEngine(folder);
    return await withSchemaLock(databaseUrl, (target) => copyDatabase(pool, target)).finally(close);
  } catch (cause) {
    if (!(cause instanceof pg.DatabaseError)) throw cause;
    throw new StartupError(`Nothing was written to DATABASE_URL: ${cause.message}.`, { cause });
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
