import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { expect, onTestFinished, vi } from 'vitest';
import { ok } from '../../test/client';
import { test } from '../../test/fixtures';
import { PUBLISH_KEY, REFERENCES } from '../../test/shop';
import { publishes } from '../db/schema/prices';

const CLI = fileURLToPath(new URL('../cli.ts', import.meta.url));
const TSX = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
const lineOf = (change) => `${JSON.stringify({ ...REFERENCES, ...change })}\n`;

/** The real command, run away from any .env file. */
function startFeed(url, env) {
  const child = spawn(process.execPath, ['--import', TSX, CLI, 'feed'], {
    cwd: tmpdir(),
    env: { ...process.env, PUBLIC_URL: url, PUBLISH_KEY, ...env },
  });
  onTestFinished(() => void child.kill());
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  return {
    input: child.stdin,
    says: (text) => vi.waitFor(() => expect(output).toContain(text), 60_000),
    finished: once(child, 'close').then(([code]) => ({ code, lines: output.trim().split('\n').sort() })),
  };
}

async function publishedGold(shop) {
  const records = await shop.db.select().from(publishes).orderBy(publishes.id);
  return records.map(({ request }) => request.references.xauUsd);
}

test('each line is published in order, and a bad one is reported and passed over', async ({ shop }) => {
  // The feed's own clock is then ten minutes behind, which must not make its ticks look old.
  shop.clock.advance(600_000);
  const startedAt = shop.clock.now().getTime();
  const feed = startFeed(shop.url);
  feed.input.end(
    [
      `\ufeff${lineOf({ xauUsd: 2601 })}`,
      '<html>Bad Gateway</html>\n',
      '\r\n',
      lineOf({ usdTry: 0 }),
      lineOf({ xauUsd: 2900 }),
      lineOf({ asOf: '2020-01-01T00:00:00Z' }),
      lineOf({ xauUsd: 2602, xagUsd: null }),
      lineOf({ xauUsd: 2603, xagUsd: 300 }).trim(),
    ].join(''),
  );

  expect(await feed.finished).toEqual({
    code: 0,
    lines: [
      'line 1: published',
      'line 2: not a JSON object',
      'line 4: refused: references.usdTry must be above zero.',
      expect.stringMatching(/^line 5: refused: A person must confirm/),
      expect.stringMatching(/^line 6: refused: references.asOf is before/),
      'line 7: published',
      expect.stringMatching(/^line 7: silver refused: references.xagUsd/),
      'line 8: published',
      expect.stringMatching(/^line 8: silver refused: Gold\/silver/),
    ],
  });
  expect(await publishedGold(shop)).toEqual([2601, 2602, 2603]);
  const [{ updatedAt }] = (await ok(shop.visitor.get('/prices'))).items;
  expect(Date.parse(updatedAt)).toBeGreaterThanOrEqual(startedAt);
});

test('after a server restart only the newest waiting tick is sent, with the time it was read', async ({
  shop,
  openShop,
}) => {
  const feed = startFeed(shop.url);
  feed.input.write(lineOf({ xauUsd: 2601 }));
  await feed.says('line 1: published');

  await shop.close();
  feed.input.write(lineOf({ xauUsd: 2602 }));
  await feed.says('line 2: the server is not answering');
  feed.input.write(lineOf({ xauUsd: 2603 }));
  await feed.says('line 3: the server is not answering');
  shop.clock.advance(300_000);
  const restartedAt = shop.clock.now().getTime();
  const restarted = await openShop({ clock: shop.clock, settings: { port: Number(new URL(shop.url).port) } });
  await feed.says('line 3: published');

  const [{ updatedAt }] = (await ok(restarted.visitor.get('/prices'))).items;
  expect(restartedAt - Date.parse(updatedAt)).toBeGreaterThan(240_000);
  feed.input.end(lineOf({ xauUsd: 2604 }));
  expect((await feed.finished).lines).toContain('line 2: dropped for a newer line');
  expect(await publishedGold(restarted)).toEqual([2601, 2603, 2604]);
});

test('a wrong setting stops it with one line that names the setting', async ({ shop }) => {
  const cases = [
    [{ PUBLISH_KEY: '' }, /^PUBLISH_KEY is not set/],
    [{ PUBLISH_KEY: 'not-the-key-of-this-shop' }, /^PUBLISH_KEY is not the key/],
    [{ PUBLIC_URL: shop.url.replace('http', 'ftp') }, /^PUBLIC_URL must use https/],
  ];
  for (const [env, message] of cases) {
    const feed = startFeed(shop.url, env);
    feed.input.write(lineOf());
    expect(await feed.finished).toEqual({ code: 1, lines: [expect.stringMatching(message)] });
  }
});

test('it fails when not one line could be published', async ({ shop }) => {
  const feed = startFeed(shop.url);
  feed.input.end('[2600, 35, 36.5]\n');
  expect(await feed.finished).toEqual({ code: 1, lines: ['line 1: not a JSON object'] });
});
