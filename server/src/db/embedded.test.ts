import { fsyncSync } from 'node:fs';
import { readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/pglite';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { freePort, ok } from '../../test/client';
import { onPostgres } from '../../test/database';
import { oneLine, scratchFolder, startShopProcess } from '../../test/process';
import { prepareDataDir } from '../../test/templates';
import { databaseFolder } from '../paths';
import { openEmbedded } from './embedded';
import { openFolder } from './engine';
import { claimDataDir } from './ownership';

vi.mock('node:fs', async (original) => {
  const fs = await original();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

describe.skipIf(onPostgres)('the embedded database', { timeout: 180_000 }, () => {
  test('every commit reaches fsync before it is acknowledged, and a read does not', async () => {
    const dataDir = await scratchFolder();
    await prepareDataDir(dataDir);
    // In this thread, where the mock can see it.
    const client = await openFolder(databaseFolder(dataDir));
    onTestFinished(() => client.close());
    const db = drizzle({ client });
    await db.execute(sql`create table notes (n int)`);
    for (let n = 0; n < 10; n++) {
      await db.transaction(async (tx) => {
        await tx.execute(sql`insert into notes values (${n})`);
        fsyncSync.mockClear();
      });
      expect(fsyncSync).toHaveBeenCalled();
    }
    fsyncSync.mockClear();
    await db.execute(sql`select 1`);
    expect(fsyncSync).not.toHaveBeenCalled();
  });

  test('a second process is refused, however long the first has been blocked', async () => {
    const shop = await startShopProcess();
    const { DATA_DIR } = shop.env;
    // A stopped process runs no timer, like one in a long query. Its files say that it has been so for years.
    shop.signal('SIGSTOP');
    for (const name of await readdir(DATA_DIR)) await utimes(join(DATA_DIR, name), 1, 1);
    expect(await shop.run(['serve'], { PORT: await freePort() })).toEqual(oneLine('DATA_DIR .* is in use'));
    shop.signal('SIGCONT');
    const { items } = await shop.publish();

    await shop.kill();
    await shop.start();
    expect((await ok(shop.visitor.get('/prices'))).items).toHaveLength(items.length);
  });

  test.for([
    ['short', 'data'],
    ['long', 'a-name-too-long-for-a-socket-'.repeat(5)],
  ])('of several claims at once on a folder with a %s path, one succeeds', async ([, name]) => {
    const home = await scratchFolder();
    const claims = await Promise.allSettled([1, 2, 3].map(() => claimDataDir(join(home, name))));
    expect(claims.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected', 'rejected']);
    expect(await readdir(home, { recursive: true })).toEqual([name, join(name, 'owner.sock')]);

    await claims.find(({ value }) => value).value.release();
    await (await claimDataDir(join(home, name))).release();
  });

  test('a folder that cannot be made is named', async () => {
    const file = join(await scratchFolder(), 'file');
    await writeFile(file, '');
    await expect(openEmbedded(join(file, 'data'))).rejects.toThrow(/^DATA_DIR .* cannot be used/);
  });
});
