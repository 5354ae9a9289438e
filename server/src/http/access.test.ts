import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { registerDevice } from '../../test/alarms';
import { clientFor } from '../../test/client';
import { test } from '../../test/fixtures';

const nameOf = ({ method, url }) => `${method} ${url}`;
const guardedBy = (shop, ...kinds) => shop.routes.filter(({ access }) => kinds.includes(access));

async function expectAll(routes, client, status, code) {
  expect(routes.length).toBeGreaterThan(0);
  for (const route of routes) {
    const reply = await client[route.method.toLowerCase()](route.url.replace(/:\w+/g, randomUUID()));
    expect(reply, nameOf(route)).toMatchObject({ status, body: { code } });
  }
}

test('every private route answers 401 to a visitor', async ({ shop }) => {
  await expectAll(
    guardedBy(shop, 'user', 'staff', 'publisher', 'device'),
    shop.visitor,
    401,
    'unauthenticated',
  );
});

test('an unknown, signed-out or device token is no session on any route', async ({ shop }) => {
  const device = await registerDevice(shop, shop.staff);
  const former = await shop.signedIn(shop.staff.email);
  await former.post('/auth/sign-out');
  for (const client of [clientFor(shop.url, 'unknown'), former, device]) {
    await expectAll(guardedBy(shop, 'user', 'staff', 'publisher'), client, 401, 'unauthenticated');
  }
});

test('every staff route answers 403 to a customer', async ({ shop }) => {
  const customer = await shop.signedIn('customer@example.test');
  await expectAll(guardedBy(shop, 'staff', 'publisher'), customer, 403, 'forbidden');
});

test('the publish key opens publishing and nothing else', async ({ shop }) => {
  expect(guardedBy(shop, 'publisher').map(nameOf)).toEqual(['POST /staff/prices']);
  await expectAll(guardedBy(shop, 'user', 'staff'), shop.feed, 401, 'unauthenticated');
});

test('the routes under /staff are exactly those guarded for staff', ({ shop }) => {
  expect(shop.routes.filter(({ url }) => url.startsWith('/staff'))).toEqual(
    guardedBy(shop, 'staff', 'publisher'),
  );
});

test("no route to a customer's own data is public", ({ shop }) => {
  const personal = /^\/(account|alarms|device-token|inbox|favourites|addresses|quotes|orders)\b/;
  expect(guardedBy(shop, 'public').filter(({ url }) => personal.test(url))).toEqual([]);
});

test('HEAD is guarded like GET', async ({ shop }) => {
  expect((await fetch(`${shop.url}/alarms`, { method: 'HEAD' })).status).toBe(401);
});
