// format1.tar.gz is a backup that commit c89edf0 wrote, and format1.json holds that shop's replies just before it.
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { clientFor, ok } from '../../test/client';
import { createPostgresDatabase, onPostgres, tableNames } from '../../test/database';
import { asBuyer, lineOf } from '../../test/ordering';
import { oneLine, runCommand, scratchFolder } from '../../test/process';
import released from '../../test/released/format1.json';
import { createClock, REFERENCES, startShop } from '../../test/shop';
import { openDatabase } from '../db/open';
import { withSchemaLock } from '../db/postgres';
import { startSandboxBank } from '../gateway/sandbox/bank';
import { restoreBackup } from './restore';
import { saveBackup } from './save';

const BACKUP = join(import.meta.dirname, '../../test/released/format1.tar.gz');
const SLOW = { timeout: 300_000 };

async function emptyTarget() {
  const dataDir = await scratchFolder();
  const postgres = onPostgres ? await createPostgresDatabase() : undefined;
  onTestFinished(() => postgres?.drop());
  const env = { DATA_DIR: dataDir, DATABASE_URL: postgres?.url };
  return {
    dataDir,
    databaseUrl: postgres?.url,
    restore: (file = BACKUP) => runCommand(['restore', file], { env, cwd: dataDir }).exited,
  };
}

test("the first release's data opens whole, and the shop carries on from it", SLOW, async () => {
  const target = await emptyTarget();
  expect(await target.restore()).toMatchObject({ code: 0 });
  const clock = { ...createClock(), now: () => new Date(released.at) };
  const bank = await startSandboxBank({ now: clock.now });
  onTestFinished(bank.close);
  const shop = await startShop(
    { connect: () => openDatabase(target) },
    { clock, settings: { gateway: bank.settings } },
  );
  onTestFinished(shop.close);

  for (const { who, path, body } of released.replies) {
    expect(await ok(clientFor(shop.url, released.tokens[who]).get(path)), path).toMatchObject(body);
  }
  const image = await (await fetch(shop.url + released.image)).arrayBuffer();
  expect(await sharp(image).metadata()).toMatchObject({ width: 64, height: 48 });
  expect((await ok(shop.staff.get('/staff/orders?q=tk123456'))).items).toMatchObject([{ number: 1001 }]);

  await shop.publish({ references: { ...REFERENCES, xauUsd: 2655 } });
  const { items } = await ok(shop.visitor.get('/products?category=packaged_gram'));
  const newcomer = await asBuyer(await shop.signedIn('newcomer@example.test'));
  expect(await newcomer.place(lineOf(items[0]))).toMatchObject({ number: 1006 });

  // The mail server was down when the backup was made.
  await shop.db.execute("update outbox set due_at = 'epoch'");
  await shop.runJobs();
  expect(shop.mailbox.to('buyer@example.test').map(({ subject }) => subject)).toEqual(
    expect.arrayContaining([expect.stringContaining('1004'), expect.stringContaining('Has altın')]),
  );
});

test.runIf(onPostgres)('every row of a backup arrives in PostgreSQL', SLOW, async () => {
  const { dataDir, databaseUrl, restore } = await emptyTarget();
  const file = join(await scratchFolder(), 'shop.tar.gz');
  await restoreBackup(dataDir, BACKUP);
  await saveBackup(dataDir, file);
  expect(await restore(file)).toEqual({ code: 0, output: expect.stringMatching(/^Moved \d+ rows/) });

  const contents = async (settings) => {
    const { db, close } = await openDatabase(settings);
    await db.execute("set timezone to 'UTC'");
    const tables = {};
    for (const name of await tableNames(db)) {
      const { rows } = await db.execute(`select whole::text as record from "${name}" whole`);
      tables[name] = rows.map(({ record }) => record).sort();
    }
    await close();
    return tables;
  };
  const moved = await contents({ databaseUrl });
  expect(moved.orders).toHaveLength(5);
  expect(moved).toEqual(await contents({ dataDir }));
});

test.runIf(onPostgres)('a database that is not empty is refused and left as it is', SLOW, async () => {
  const { databaseUrl, restore } = await emptyTarget();
  const query = (text) => withSchemaLock(databaseUrl, (client) => client.query(text));
  await query('create table notes (n int)');
  expect(await restore()).toEqual(oneLine('not empty'));
  expect((await query("select tablename from pg_tables where schemaname = 'public'")).rows).toEqual([
    { tablename: 'notes' },
  ]);
});
