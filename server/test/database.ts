import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { selectRows } from '../src/db/database';
import { answer } from '../src/db/engine';
import { enginePool } from '../src/db/enginePool';
import { queryThrough } from '../src/db/pool';
import { openPostgres } from '../src/db/postgres';
import { migratedInMemory, migrationsHash } from './templates';

/** Set TEST_DATABASE_URL to run the suite on PostgreSQL; each test worker then gets a database of its own. */
export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

async function asAdmin(work) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

const urlOf = (name) => Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name }).href;

/** By default it has no tables. */
export async function createPostgresDatabase(template = 'template1') {
  const name = `shop_${randomUUID().replaceAll('-', '')}`;
  await asAdmin((admin) => admin.query(`create database ${name} template ${template}`));
  const drop = () => asAdmin((admin) => admin.query(`drop database ${name} with (force)`));
  return { url: urlOf(name), name, drop };
}

/** The name of a migrated database to copy. It stays on the server for later runs. */
const postgresTemplate = () =>
  asAdmin(async (admin) => {
    const name = `shop_template_${migrationsHash()}`;
    await admin.query('select pg_advisory_lock(hashtext($1))', [name]);
    const { rowCount } = await admin.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) {
      const draft = await createPostgresDatabase();
      await (await openPostgres(draft.url)).close();
      await admin.query(`alter database ${draft.name} rename to ${name}`);
    }
    return name;
  });

export async function tableNames(db) {
  const rows = await selectRows(db, sql`select tablename from pg_tables where schemaname = 'public'`);
  return rows.map((row) => row.tablename);
}

const list = (parts) => sql.join(parts, sql`, `);

/** One statement, so that foreign keys are checked only after the last change. */
const together = (changes) =>
  sql`with ${list(changes.map((change, at) => sql`${sql.identifier(`step_${at}`)} as (${change})`))} select`;

/** Returns a function that puts the tables and sequences back as they are now. */
async function restorePoint(db) {
  const tables = (await tableNames(db)).map((name) => sql.identifier(name));
  const inserts = [];
  for (const table of tables) {
    const [{ rows }] = await selectRows(db, sql`select json_agg(seed)::text as rows from ${table} seed`);
    const records = sql`json_populate_recordset(null::${table}, ${rows}::text::json)`;
    if (rows) inserts.push(sql`insert into ${table} overriding system value select * from ${records}`);
  }
  const sequences = await selectRows(
    db,
    sql`select sequencename as name, coalesce(last_value, start_value)::text as value,
        last_value is not null as used from pg_sequences where schemaname = 'public'`,
  );
  // TRUNCATE would write new files for every table and index, which is many times slower.
  const statements = [
    together(tables.map((table) => sql`delete from ${table}`)),
    sql`vacuum (truncate off, process_toast off) ${list(tables)}`,
    ...(inserts.length > 0 ? [together(inserts)] : []),
    sql`select ${list(sequences.map(({ name, value, used }) => sql`setval(${name}, ${value}, ${used})`))}`,
  ];
  return async () => {
    for (const statement of statements) await db.execute(statement);
  };
}

/**
 * `connect` gives a server its own connections to the one database.
 * `empty` leaves only the rows that the migrations seed.
 */
export async function createTestDatabase() {
  if (onPostgres) {
    const { url, drop } = await createPostgresDatabase(await postgresTemplate());
    const own = await openPostgres(url);
    const destroy = () => own.close().then(drop);
    return { url, connect: () => openPostgres(url), empty: await restorePoint(own.db), destroy };
  }
  const engine = await migratedInMemory();
  const pool = enginePool((messages) => answer(engine, messages));
  const db = queryThrough(pool);
  return {
    connect: async () => ({ db, close: async () => {} }),
    empty: await restorePoint(db),
    destroy: () => pool.end().then(() => engine.close()),
  };
}
