import { randomBytes } from 'node:crypto';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { freePort, ok } from '../../test/client';
import { onPostgres } from '../../test/database';
import { addProduct } from '../../test/ordering';
import { oneLine, REQUIRED_SETTINGS, runCommand, scratchFolder, startShopProcess } from '../../test/process';
import { prepareDataDir } from '../../test/templates';
import { openEmbedded } from '../db/embedded';
import { openFolder } from '../db/engine';
import { claimDemoFolder } from '../demo/folder';
import { restoreBackup } from './restore';
import { saveBackup } from './save';

const namesIn = async (shop) =>
  (await ok(shop.visitor.get('/products?q=Bilezik'))).items.map(({ name }) => name);
const download = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());

async function fingerprint(folder) {
  const names = (await readdir(folder, { recursive: true })).sort();
  return Promise.all(names.map(async (name) => [name, (await stat(join(folder, name))).mtimeMs]));
}

/** A stopped shop's folder and a backup of it. */
async function backedUp({ demo = false } = {}) {
  const home = await scratchFolder();
  const [dataDir, file] = [join(home, 'data'), join(home, 'shop.tar.gz')];
  if (demo) await claimDemoFolder(dataDir);
  await prepareDataDir(dataDir);
  await (await openEmbedded(dataDir)).close();
  await saveBackup(dataDir, file);
  return { home, dataDir, file };
}

describe.skipIf(onPostgres)('the embedded database', { timeout: 300_000 }, () => {
  test('a backup taken while the shop works restores its products, images and sessions', async () => {
    const shop = await startShopProcess();
    const noise = sharp(randomBytes(600 * 600 * 3), { raw: { width: 600, height: 600, channels: 3 } });
    const { path } = await ok(shop.staff.post('/staff/images', await noise.png().toBuffer()));
    await addProduct(shop.staff, { name: 'Eski Bilezik', images: [path] });
    const image = await download(shop.url + path);

    let saved;
    void shop.run(['backup', 'shop.tar.gz']).then((result) => (saved = result));
    while (!saved) await shop.publish();
    expect(saved).toEqual({ code: 0, output: expect.stringContaining('Saved') });
    expect((await stat(join(shop.cwd, 'shop.tar.gz'))).mode & 0o077).toBe(0);
    expect(await readdir(join(shop.env.DATA_DIR, 'database.copies'))).toEqual([]);

    await addProduct(shop.staff, { name: 'Yeni Bilezik' });
    expect(await shop.run(['backup', 'shop.tar.gz'])).toEqual(oneLine('--overwrite'));
    expect(await shop.run(['restore', 'shop.tar.gz'])).toEqual(oneLine('in use'));
    expect(await namesIn(shop)).toEqual(['Yeni Bilezik', 'Eski Bilezik']);

    await shop.stop();
    const restored = await shop.run(['restore', 'shop.tar.gz']);
    expect(restored).toMatchObject({ code: 0 });
    await shop.start();
    expect(await namesIn(shop)).toEqual(['Eski Bilezik']);
    expect((await download(shop.url + path)).equals(image)).toBe(true);
    await shop.publish();

    const replaced = await openFolder(/kept in (.+)/.exec(restored.output)[1]);
    expect((await replaced.query('select name from products')).rows).toHaveLength(2);
    await replaced.close();
  });

  test('a damaged, cut-off, foreign or missing file is refused, and nothing is touched', async () => {
    const { home, dataDir, file } = await backedUp();
    const [whole, flipped] = [await readFile(file), await readFile(file)];
    flipped[flipped.length >> 1] ^= 0xff;
    const before = await fingerprint(dataDir);
    const restore = (name) => runCommand(['restore', name], { cwd: home }).exited;

    for (const bytes of [flipped, whole.subarray(0, -100), '', gzipSync('some other file'.repeat(200))]) {
      await writeFile(file, bytes);
      expect(await restore(file)).toEqual(oneLine('not a gold-shop backup'));
    }
    expect(await restore('absent')).toEqual(oneLine('absent cannot be read'));
    expect(await fingerprint(dataDir)).toEqual(before);
  });

  test("a demo's backup never becomes a real shop, nor a real shop's the demo", async () => {
    const [demo, real] = [await backedUp({ demo: true }), await backedUp()];
    await expect(restoreBackup(real.dataDir, demo.file)).rejects.toThrow('is a backup of the demo');
    await expect(restoreBackup(demo.dataDir, real.file)).rejects.toThrow("is a real shop's backup");

    const cwd = await scratchFolder();
    await restoreBackup(join(cwd, 'data'), demo.file);
    const serve = runCommand(['serve'], { cwd, env: { ...REQUIRED_SETTINGS, PORT: await freePort() } });
    expect(await serve.exited).toEqual(oneLine("holds the demo's data"));
  });
});

test('with nothing to save, or on PostgreSQL, one line says so and nothing is written', async () => {
  const cwd = await scratchFolder();
  expect(await runCommand(['backup', 'file'], { cwd }).exited).toEqual(oneLine('holds no shop'));
  const env = { DATABASE_URL: 'postgres://db.example.test/shop' };
  expect(await runCommand(['backup', 'file'], { cwd, env }).exited).toEqual(oneLine('pg_dump'));
  expect(await readdir(cwd)).toEqual([]);
});
