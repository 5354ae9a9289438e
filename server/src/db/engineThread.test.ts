import { chmod, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { ok } from '../../test/client';
import { onPostgres } from '../../test/database';
import { oneLine, scratchFolder, startShopProcess } from '../../test/process';
import { REFERENCES } from '../../test/shop';
import { prepareDataDir } from '../../test/templates';
import { databaseFolder } from '../paths';
import { openEmbedded } from './embedded';
import { users } from './schema/accounts';

async function open(beforeOpening) {
  const dataDir = await scratchFolder();
  await prepareDataDir(dataDir);
  await beforeOpening?.(databaseFolder(dataDir));
  const database = await openEmbedded(dataDir);
  onTestFinished(database.close);
  return { ...database, folder: databaseFolder(dataDir) };
}

describe.skipIf(onPostgres)("the embedded database's thread", { timeout: 180_000 }, () => {
  test('the main thread carries on during a slow query', async () => {
    const { db } = await open();
    let [done, turns] = [false, 0];
    void db.execute(sql`select pg_sleep(0.5)`).then(() => (done = true));
    for (; !done; turns++) await setImmediate();
    expect(turns).toBeGreaterThan(2);
  });

  test('a failed query harms neither those queued behind it nor prepared statements', async () => {
    const { db } = await open();
    const everyone = db.select().from(users).prepare('everyone');
    const add = (via) => via.insert(users).values({ email: 'a@example.test', createdAt: new Date() });
    const results = await Promise.allSettled([
      everyone.execute(),
      add(db),
      add(db),
      everyone.execute(),
      db.transaction(add),
      db.execute(sql`selekt ${1}`),
      everyone.execute(),
    ]);
    expect(results.flatMap(({ reason }) => reason?.cause.code ?? []).sort()).toEqual([
      '23505',
      '23505',
      '42601',
    ]);
    expect(await everyone.execute()).toHaveLength(1);
  });

  test("old and new files are the owner's alone", async () => {
    const { db, folder, maintain } = await open((old) => chmod(join(old, 'PG_VERSION'), 0o666));
    await db.execute(sql`create table notes as select 1 as n`);
    await maintain();
    const names = await readdir(folder, { recursive: true });
    const modes = await Promise.all(names.map(async (name) => (await stat(join(folder, name))).mode));
    expect(names.filter((_name, index) => modes[index] & 0o077)).toEqual([]);
  });

  test.for(['writeSync', 'fsyncSync'])(
    'when %s finds the disk full, the shop says so and exits, and a restart loses nothing',
    async (call) => {
      const FULL_DISK = join(await scratchFolder(), 'full');
      const NODE_OPTIONS = `--require ${JSON.stringify(join(import.meta.dirname, '../../test/fullDisk.cjs'))}`;
      const shop = await startShopProcess({ FULL_DISK, NODE_OPTIONS, LOG_LEVEL: 'silent' });
      await ok(shop.staff.patch('/staff/store', { name: 'Deneme Kuyumculuk' }));
      await shop.publish();

      await writeFile(FULL_DISK, call);
      await expect(shop.publish({ references: { ...REFERENCES, xauUsd: 2610 } })).rejects.toThrow();
      expect(await shop.exited()).toEqual(oneLine('No space left on device'));

      await rm(FULL_DISK);
      await shop.start();
      expect((await ok(shop.visitor.get('/prices'))).shop.name).toBe('Deneme Kuyumculuk');
      await shop.publish();
    },
  );
});
