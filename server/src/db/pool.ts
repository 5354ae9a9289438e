import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Queryable } from './database';

// A broken connection also fails the query that uses it, which is where it is reported.
export const ignore = (): void => {};

export function createPool(config: pg.PoolConfig): pg.Pool {
  return new pg.Pool(config).on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

/** Drizzle never returns a connection whose BEGIN failed, so outages would drain the pool for good. */
export function queryThrough(pool: pg.Pool): Queryable {
  const sessions = new WeakMap<pg.PoolClient, Queryable>();
  const db: Queryable = drizzle({ client: pool, casing: 'snake_case' });
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const session = sessions.get(client) ?? drizzle({ client, casing: 'snake_case' });
    sessions.set(client, session);
    try {
      return await session.transaction(work, config);
    } finally {
      client.release();
    }
  };
  return db;
}
