import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import { extract } from 'tar';
import { BLANK_DATABASE, databaseFolder } from '../paths';
import { lendCopies } from './copies';
import type { Database } from './database';
import { startEngine } from './engineThread';
import { makeTreePrivate, syncPath, syncTree } from './folders';
import { claimDataDir, explainUnusable } from './ownership';
import { queryThrough } from './pool';
import { bringUpToDate } from './version';

/** A kill during creation would ruin the folder, so it gets its name only once whole. */
async function createDatabase(dataDir: string): Promise<void> {
  const draft = databaseFolder(dataDir, 'draft');
  await rm(draft, { recursive: true, force: true });
  await mkdir(draft, { mode: 0o700 });
  if (BLANK_DATABASE) await extract({ file: BLANK_DATABASE, cwd: draft, strict: true, preserveOwner: false });
  else await (await startEngine(draft)).close();
  syncTree(draft);
  await rename(draft, databaseFolder(dataDir));
  syncPath(dataDir);
}

export async function openEmbedded(dataDir: string): Promise<Database> {
  const ownership = await claimDataDir(dataDir);
  const folder = databaseFolder(dataDir);
  try {
    if (!existsSync(folder)) await createDatabase(dataDir);
    makeTreePrivate(folder);
  } catch (error) {
    explainUnusable(error, dataDir);
  }
  const { pool, failed, close: stop } = await startEngine(folder);
  const close = async (): Promise<void> => {
    await stop();
    await ownership.release();
  };
  try {
    await bringUpToDate(drizzle({ client: pool }), `DATA_DIR ${dataDir}`);
    await lendCopies(dataDir, ownership, pool);
  } catch (error) {
    await close();
    throw error;
  }
  return {
    db: queryThrough(pool),
    failed,
    async maintain() {
      const { rows } = await pool.query<{ name: string }>(
        "select oid::regclass::text as name from pg_class where relkind = 'r'",
      );
      // One table at a time, so that other queries run in between.
      for (const { name } of rows) await pool.query(`vacuum (analyze) ${name}`);
      await pool.query('checkpoint');
    },
    close,
  };
}
