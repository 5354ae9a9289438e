import { randomUUID } from 'node:crypto';
import { IDEMPOTENCY_KEY_LIFE_MS } from '@gold-shop/core/api/headers';
import { expect } from 'vitest';
import { ABOVE_3000 } from '../../test/alarms';
import { clientFor, ok } from '../../test/client';
import { test } from '../../test/fixtures';
import { gate, startScriptedSmtp } from '../../test/smtp';
import { idempotentWrites } from '../db/schema/idempotency';
import { WRITE_LEASE_MS } from './idempotency';

const email = 'customer@example.test';
const PATIENCE = { timeout: 20_000 };
const newKey = () => ({ 'idempotency-key': randomUUID() });
const alarmsOf = async (client) => (await ok(client.get('/alarms'))).items;

test('copies of a write sent to two servers at once are one write, with one reply', async ({
  shop,
  openShop,
}) => {
  const clients = [shop.staff, clientFor((await openShop()).url, shop.staff.token)];
  const key = newKey();
  const replies = await Promise.all([0, 1, 0, 1].map((n) => ok(clients[n].post('/alarms', ABOVE_3000, key))));
  const alarms = await alarmsOf(shop.staff);
  expect(alarms).toHaveLength(1);
  expect(replies).toEqual(Array(4).fill(alarms[0]));
});

test('a repeat waits for a first request whose sender has hung up', async ({ openShop }) => {
  const { open, opened } = gate();
  const smtp = await startScriptedSmtp(() => opened);
  const shop = await openShop({ settings: { smtpUrl: smtp.url } });
  const [key, line] = [newKey(), new AbortController()];
  const headers = { ...key, 'content-type': 'application/json' };
  const first = fetch(`${shop.url}/auth/code`, {
    method: 'POST',
    headers,
    body: JSON.stringify({ email }),
    signal: line.signal,
  });
  await expect.poll(() => smtp.tried, PATIENCE).toEqual([email]);
  line.abort();
  await expect(first).rejects.toThrow();

  shop.clock.advance(WRITE_LEASE_MS);
  await shop.runJobs();
  const repeat = shop.visitor.post('/auth/code', { email }, key);
  open();
  await ok(repeat);
  expect(smtp.tried).toEqual([email]);
});

test('without a key nothing is stored, and a repeat is a new request', async ({ shop }) => {
  await ok(shop.staff.post('/alarms', ABOVE_3000));
  expect((await shop.staff.post('/alarms', ABOVE_3000)).body.code).toBe('alarm_twin');
  expect(await shop.db.$count(idempotentWrites)).toBe(0);
});

test('a key gives its reply to no other user and for no other body', async ({ shop }) => {
  const [key, customer] = [newKey(), await shop.signedIn(email)];
  await ok(shop.staff.post('/alarms', ABOVE_3000, key));
  expect((await ok(customer.post('/alarms', ABOVE_3000, key))).userId).toBe(customer.userId);
  expect((await ok(shop.staff.post('/alarms', { ...ABOVE_3000, side: 'buy' }, key))).side).toBe('buy');
  expect((await shop.visitor.post('/alarms', ABOVE_3000, key)).status).toBe(401);
});

test('a session that has ended gets no stored reply', async ({ shop }) => {
  const key = newKey();
  await ok(shop.staff.post('/alarms', ABOVE_3000, key));
  await ok(shop.staff.post('/auth/sign-out'));
  expect((await shop.staff.post('/alarms', ABOVE_3000, key)).status).toBe(401);
  expect((await shop.staff.delete('/account', undefined, key)).status).toBe(401);
});

test('a refused write runs afresh when it is repeated', async ({ shop }) => {
  const [key, twin] = [newKey(), await ok(shop.staff.post('/alarms', ABOVE_3000))];
  expect((await shop.staff.post('/alarms', ABOVE_3000, key)).body.code).toBe('alarm_twin');
  await ok(shop.staff.delete(`/alarms/${twin.id}`));
  await ok(shop.staff.post('/alarms', ABOVE_3000, key));
});

test('a stored sign-in shows no token, address or key, and is gone after an hour', async ({ shop }) => {
  await ok(shop.visitor.post('/auth/code', { email }));
  const key = newKey();
  const verify = () => shop.visitor.post('/auth/verify', { email, code: shop.mailbox.codeFor(email) }, key);
  const session = await ok(verify());
  expect(await ok(verify())).toEqual(session);

  const [row] = await shop.db.select().from(idempotentWrites);
  const stored = JSON.stringify(row) + Buffer.from(row.encryptedBody, 'base64').toString('latin1');
  for (const secret of [session.token, session.userId, email, key['idempotency-key']]) {
    expect(stored).not.toContain(secret);
  }
  shop.clock.advance(IDEMPOTENCY_KEY_LIFE_MS);
  await shop.runJobs();
  expect(await shop.db.$count(idempotentWrites)).toBe(0);
  expect((await verify()).body.code).toBe('code_invalid');
});

test('a write whose server stopped in the middle is not repeated without a warning', async ({ shop }) => {
  const key = newKey();
  await ok(shop.staff.patch('/account', { theme: 'dark' }, key));
  await shop.db.update(idempotentWrites).set({ status: null });
  shop.clock.advance(WRITE_LEASE_MS);
  const repeat = () => shop.staff.patch('/account', { theme: 'dark' }, key);
  expect(await repeat()).toMatchObject({ status: 409, body: { code: 'outcome_unknown' } });
  await ok(repeat());
});

test('a key that could be guessed is refused before anything is written', async ({ shop }) => {
  const { body } = await shop.staff.post('/alarms', ABOVE_3000, { 'idempotency-key': '1' });
  expect(body).toMatchObject({ code: 'invalid_input', fields: [{ field: 'idempotency-key' }] });
  expect(await alarmsOf(shop.staff)).toEqual([]);
});
