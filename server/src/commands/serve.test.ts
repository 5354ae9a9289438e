import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { expect, test, vi } from 'vitest';
import { ok } from '../../test/client';
import { startShopProcess } from '../../test/process';
import { REFERENCES } from '../../test/shop';

const SLOW = { timeout: 180_000 };

test('on SIGTERM a request under way is finished and kept, and the process ends cleanly', SLOW, async () => {
  const shop = await startShopProcess();
  expect(shop.output()).toContain('Online payment is off');
  // Like a proxy's, this connection would stay open after the reply.
  const sending = request(`${shop.url}/staff/prices`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${shop.staff.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(sending, 'continue');

  const stopped = shop.stop();
  await vi.waitFor(() => expect(shop.visitor.get('/health')).rejects.toThrow(), 10_000);
  shop.signal('SIGINT');
  const [response] = await once(sending.end(JSON.stringify({ references: REFERENCES })), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect((await stopped).code).toBe(0);

  await shop.start();
  expect((await ok(shop.visitor.get('/prices'))).items).not.toEqual([]);
});

test('behind a TLS proxy each customer has a limit, which a forged address does not lift', SLOW, async () => {
  const shop = await startShopProcess({ PUBLIC_URL: 'https://shop.example.test' });
  const statuses = async (email, chainOf) => {
    const seen = [];
    for (let n = 1; n <= 6; n++) {
      seen.push((await shop.visitor.post('/auth/code', { email }, { 'x-forwarded-for': chainOf(n) })).status);
    }
    return seen;
  };
  const limited = [200, 200, 200, 200, 200, 429];
  // The proxy adds the address that it sees to whatever the client sent.
  expect(await statuses('a@example.test', (n) => `203.0.113.${n}, 192.0.2.1`)).toEqual(limited);
  expect(await statuses('a@example.test', (n) => `198.51.100.${n}`)).not.toContain(429);
  expect(shop.output()).not.toContain('TRUSTED_PROXIES');

  await shop.stop();
  shop.env.TRUSTED_PROXIES = '192.0.2.200';
  await shop.start();
  expect(await statuses('b@example.test', (n) => `198.51.100.${n}`)).toEqual(limited);
  expect((await shop.stop()).output.match(/TRUSTED_PROXIES/g)).toHaveLength(1);
});
