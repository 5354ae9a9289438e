import { expect } from 'vitest';
import { test } from '../../test/fixtures';
import { Refusal } from './refusal';
import { createHttpServer } from './server';

test('the board, other routes and errors carry the same standard headers', async ({ shop }) => {
  await shop.publish();
  const askedAt = shop.clock.now().getTime();
  // The second /prices finds the board in memory and skips Fastify. The last path fails before routing.
  for (const path of ['/prices', '/prices', '/health', '/alarms', '/nowhere', '/products/%E0%A4%A']) {
    const { headers } = await shop.visitor.get(path);
    expect(headers.get('cache-control'), path).toBe('no-store');
    expect(headers.get('x-content-type-options'), path).toBe('nosniff');
    expect(Number(headers.get('x-server-time')), path).toBeGreaterThanOrEqual(askedAt);
  }
});

test.for([200, 404])('a slow %i carries the time when it was sent', async (status) => {
  let time = 1000;
  const settings = { logLevel: 'silent', trustedProxies: [], publicUrl: 'http://127.0.0.1' };
  const app = createHttpServer(settings, () => new Date(time));
  app.get('/slow', async () => {
    time = 9000;
    if (status === 404) throw new Refusal('not_found', 'No such thing.');
    return {};
  });
  expect(await app.inject('/slow')).toMatchObject({
    statusCode: status,
    headers: { 'x-server-time': '9000' },
  });
});

test.for([
  ['https://shop.example.test', 'max-age=31536000'],
  ['http://127.0.0.1', null],
])('at %s every reply has the HSTS header %s', async ([publicUrl, policy], { openShop }) => {
  const { visitor } = await openShop({ settings: { publicUrl } });
  for (const path of ['/prices', '/prices', '/health', '/nowhere']) {
    expect((await visitor.get(path)).headers.get('strict-transport-security'), path).toBe(policy);
  }
});
