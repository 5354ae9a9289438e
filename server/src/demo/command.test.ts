import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, vi } from 'vitest';
import { clientFor, freePort, ok } from '../../test/client';
import { test as base } from '../../test/fixtures';
import { runCommand } from '../../test/process';
import { claimDemoFolder } from './folder';
import { SAMPLE_PRODUCTS } from './sampleProducts';

const REAL_SHOP = {
  PUBLIC_URL: 'http://127.0.0.1:3000',
  STAFF_EMAILS: 'owner@example.test',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'shop@example.test',
};

const test = base.extend({
  async cwd({}, provide) {
    const folder = await mkdtemp(join(tmpdir(), 'gold-shop-demo-'));
    await provide(folder);
    await rm(folder, { recursive: true, force: true });
  },
});

function run(args, options) {
  const command = runCommand(args, options);
  onTestFinished(() => void command.child.kill('SIGKILL'));
  const printed = (text) => vi.waitFor(() => expect(command.output()).toContain(text), 200_000);
  return { ...command, printed };
}

const oneLine = (text) => ({ code: 1, output: expect.stringMatching(new RegExp(`^.*${text}.*\n$`)) });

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

  expect(await run(['demo', '--port', `${port}`], { cwd }).exited).toEqual(oneLine(`Port ${port} is in use`));
  expect(await run(['demo', '--port', 'many'], { cwd }).exited).toEqual(oneLine('--port'));
  expect(await readdir(cwd)).toEqual([]);
});

test("the demo and a real shop refuse each other's folder", async ({ cwd }) => {
  await mkdir(join(cwd, 'real', 'database'), { recursive: true });
  await claimDemoFolder(join(cwd, 'trial'));

  const demo = run(['demo', '--port', '0', '--data-dir', 'real'], { cwd });
  expect(await demo.exited).toEqual(oneLine("not the demo's"));
  expect(await readdir(join(cwd, 'real'))).toEqual(['database']);
  const serve = run(['serve'], {
    cwd,
    env: { ...REAL_SHOP, DATA_DIR: 'trial', PORT: `${await freePort()}` },
  });
  expect(await serve.exited).toEqual(oneLine("DATA_DIR .* holds the demo's data"));
});

test(
  "killed while seeding, it starts whole, and ignores a real shop's settings",
  { timeout: 300_000 },
  async ({ cwd }) => {
    const port = await freePort();
    const env = {
      ...REAL_SHOP,
      DATA_DIR: 'real',
      DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/shop`,
    };
    const start = () => run(['demo', '--port', `${port}`], { cwd, env });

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
