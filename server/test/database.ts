import { randomUUID } from 'node:crypto';
import { PGlite } from '@electric-sql/pglite';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import pg from 'pg';
import { selectRows } from '../src/db/database';
import { openPostgres } from '../src/db/postgres';
import { MIGRATIONS_DIR } from '../src/paths';

/** Set TEST_DATABASE_URL to run the suite on PostgreSQL; each test file then gets a database of its own. */
export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

async function adminQuery(text, values = []) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createPostgresDatabase() {
  const name = `shop_${randomUUID().replaceAll('-', '')}`;
  await adminQuery(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return { url: url.href, name, drop: () => adminQuery(`drop database ${name} with (force)`) };
}

export async function tableNames(db) {
  const rows = await selectRows(db, sql`select tablename from pg_tables where schemaname = 'public'`);
  return rows.map((row) => row.tablename);
}

async function emptyTables(db) {
  const tables = (await tableNames(db)).map((name) => `"${name}"`).join(', ');
  await db.execute(sql.raw(`truncate ${tables} restart identity cascade`));
}

/** `connect` gives a server its own connections to the one database. */
export async function createTestDatabase() {
  if (onPostgres) {
    const { url, drop } = await createPostgresDatabase();
    const own = await openPostgres(url);
    const destroy = () => own.close().then(drop);
    return { url, connect: () => openPostgres(url), empty: () => emptyTables(own.db), destroy };
  }
  const client = await PGlite.create();
  const db = drizzle({ client, casing: 'snake_case' });
  await migrate(db, { migrationsFolder: MIGRATIONS_DIR });
  return {
    connect: async () => ({ db, close: async () => {} }),
    empty: () => emptyTables(db),
    destroy: () => client.close(),
  };
}
