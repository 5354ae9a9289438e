import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../test/client';
import { createPostgresDatabase, onPostgres } from '../../test/database';
import { oneLine, REQUIRED_SETTINGS, runCommand, scratchFolder } from '../../test/process';
import { prepareDataDir } from '../../test/templates';
import { openDatabase } from './open';

test('a database from a newer release is refused', { timeout: 180_000 }, async () => {
  const dataDir = await scratchFolder();
  const postgres = onPostgres ? await createPostgresDatabase() : undefined;
  onTestFinished(() => postgres?.drop());
  if (!postgres) await prepareDataDir(dataDir);
  const { db, close } = await openDatabase({ databaseUrl: postgres?.url, dataDir });
  await db.execute(sql`
    insert into drizzle.__drizzle_migrations (hash, created_at)
    select 'next', max(created_at) + 1 from drizzle.__drizzle_migrations`);
  await close();

  const env = {
    ...REQUIRED_SETTINGS,
    PORT: await freePort(),
    DATABASE_URL: postgres?.url,
    DATA_DIR: dataDir,
  };
  expect(await runCommand(['serve'], { cwd: dataDir, env }).exited).toEqual(oneLine('from a newer release'));
});
