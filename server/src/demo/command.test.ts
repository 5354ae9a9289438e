import { once } from 'node:events';
import { mkdir, readdir } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { clientFor, freePort, ok } from '../../test/client';
import { test as base } from '../../test/fixtures';
import { oneLine, REQUIRED_SETTINGS, runCommand, scratchFolder } from '../../test/process';
import { claimDemoFolder } from './folder';
import { SAMPLE_PRODUCTS } from './sampleProducts';

const test = base.extend({ cwd: async ({}, provide) => provide(await scratchFolder()) });

test('a real shop has no demo routes and no sample data', async ({ shop }) => {
  expect(shop.routes.filter(({ url }) => url.startsWith('/demo'))).toEqual([]);
  expect((await shop.visitor.get('/demo/mail')).status).toBe(404);
  expect(await ok(shop.visitor.get('/products'))).toEqual({ items: [], total: 0 });
});

test('a taken or malformed port gives one line, and leaves no folder', async ({ cwd }) => {
  const occupant = createServer().listen(0, '127.0.0.1');
  await once(occupant, 'listening');
  onTestFinished(() => void occupant.close());
  const { port } = occupant.address();

  expect(await runCommand(['demo', '--port', `${port}`], { cwd }).exited).toEqual(
    oneLine(`Port ${port} is in use`),
  );
  expect(await runCommand(['demo', '--port', 'many'], { cwd }).exited).toEqual(oneLine('--port'));
  const serve = runCommand(['serve'], { cwd, env: { ...REQUIRED_SETTINGS, PORT: `${port}` } });
  expect(await serve.exited).toEqual(oneLine(`Port ${port} is in use.*PORT`));
  expect(await readdir(cwd)).toEqual([]);
});

test("the demo and a real shop refuse each other's folder", async ({ cwd }) => {
  await mkdir(join(cwd, 'real', 'database'), { recursive: true });
  await claimDemoFolder(join(cwd, 'trial'));

  const demo = runCommand(['demo', '--port', '0', '--data-dir', 'real'], { cwd });
  expect(await demo.exited).toEqual(oneLine("not the demo's"));
  expect(await readdir(join(cwd, 'real'))).toEqual(['database']);
  const serve = runCommand(['serve'], {
    cwd,
    env: { ...REQUIRED_SETTINGS, DATA_DIR: 'trial', PORT: `${await freePort()}` },
  });
  expect(await serve.exited).toEqual(oneLine("DATA_DIR .* holds the demo's data"));
});

test(
  "killed while seeding, it starts whole, and ignores a real shop's settings",
  { timeout: 300_000 },
  async ({ cwd }) => {
    const port = await freePort();
    const env = {
      ...REQUIRED_SETTINGS,
      DATA_DIR: 'real',
      DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/shop`,
    };
    const start = () => runCommand(['demo', '--port', `${port}`], { cwd, env });

    const killed = start();
    await killed.printed('First start');
    // Long enough for some of the history to be written; the outcome is the same wherever the kill lands.
    await new Promise((resolve) => setTimeout(resolve, 2500));
    killed.child.kill('SIGKILL');
    await killed.exited;

    const demo = start();
    await demo.printed('Ctrl-C');
    const url = `http://127.0.0.1:${port}`;
    for (const text of [`${url}/demo`, 'staff@example.test', 'npm start -- --lan'])
      expect(demo.output()).toContain(text);
    const visitor = clientFor(url);
    expect((await ok(visitor.get('/products'))).total).toBe(SAMPLE_PRODUCTS.length);
    expect((await ok(visitor.get('/prices/gram/history?range=1Y'))).items.length).toBeGreaterThanOrEqual(365);
    expect((await ok(visitor.get('/demo/status'))).feedPaused).toBe(false);
    expect(await readdir(cwd)).toEqual(['data-demo']);

    demo.child.kill('SIGTERM');
    expect((await demo.exited).code).toBe(0);
  },
);
