import { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { codeOf, StartupError } from '../startupError';
import type { ChangeListener, Database } from './database';
import { createPool, ignore, queryThrough } from './pool';
import { bringUpToDate } from './version';

const HEARTBEAT_MS = 250;
const CONNECT_TIMEOUT_MS = 5000;
const SILENCE_LIMIT_MS = 20_000;
// PostgreSQL would otherwise keep the session of a vanished host, and its locks, for over two hours.
const PROBE_CLIENTS = '-c tcp_keepalives_idle=10 -c tcp_keepalives_interval=5 -c tcp_keepalives_count=3';

/** pg's own query_timeout leaves the connection open, so the rollback and every later user would wait on it. */
function socketEndedBySilence(limitMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(limitMs, () =>
    socket.destroy(Object.assign(new Error('The database went silent'), { code: 'ETIMEDOUT' })),
  );
}

const patientConfig = (url: string): pg.ClientConfig => ({
  connectionString: url,
  connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  options: PROBE_CLIENTS,
});

/** Runs `work` while no other process changes the tables, on a connection that may be silent for long. */
export async function withSchemaLock<Result>(
  url: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(patientConfig(url)).on('error', ignore);
  await client.connect().catch((cause: Error) => {
    throw new StartupError(`DATABASE_URL cannot be reached: ${cause.message || codeOf(cause)}`, { cause });
  });
  try {
    // The lock ends with the connection.
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    return await work(client);
  } finally {
    await client.end();
  }
}

async function keepListening(
  connection: pg.ClientConfig,
  channel: string,
  listener: ChangeListener,
  stop: AbortSignal,
): Promise<void> {
  while (!stop.aborted) {
    const client = new pg.Client({
      ...connection,
      connectionTimeoutMillis: 2000,
      query_timeout: 2000,
    });
    client.on('error', ignore).on('notification', ({ payload = '' }) => listener.onNotice(payload));
    try {
      await client.connect();
      await client.query(`listen ${client.escapeIdentifier(channel)}`);
      listener.onGap();
      for (;;) {
        await sleep(HEARTBEAT_MS, undefined, { signal: stop });
        await client.query('select 1');
      }
    } catch {
      await client.end().catch(ignore);
      await sleep(HEARTBEAT_MS, undefined, { signal: stop }).catch(ignore);
    }
  }
}

export async function openPostgres(url: string, silenceLimitMs = SILENCE_LIMIT_MS): Promise<Database> {
  await withSchemaLock(url, (client) => bringUpToDate(drizzle({ client }), 'DATABASE_URL'));

  const connection: pg.ClientConfig = {
    ...patientConfig(url),
    stream: () => socketEndedBySilence(silenceLimitMs),
    // A server that vanishes in mid-transaction loses its locks before those who wait for them give up.
    options: `${PROBE_CLIENTS} -c jit=off -c idle_in_transaction_session_timeout=${silenceLimitMs / 2}`,
  };
  const pool = createPool({ ...connection, max: 16 });

  const closing = new AbortController();
  const listeners: Promise<void>[] = [];
  return {
    db: queryThrough(pool),
    listen: (channel, listener) =>
      new Promise((listening) => {
        const onGap = (): void => {
          listener.onGap();
          listening();
        };
        listeners.push(keepListening(connection, channel, { ...listener, onGap }, closing.signal));
      }),
    async close() {
      closing.abort();
      await Promise.all(listeners);
      await pool.end();
    },
  };
}
