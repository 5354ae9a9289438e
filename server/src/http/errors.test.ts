import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { test } from '../../test/fixtures';
import { REFERENCES } from '../../test/shop';

const shape = (code) => ({ code, message: expect.stringMatching(/\w/) });

test.for([
  ['malformed JSON', '{"email":', 'application/json'],
  ['an empty JSON body', '', 'application/json'],
  ['JSON that is not an object', 'null', 'application/json'],
  ['a __proto__ key', '{"email":"a@example.test","__proto__":{}}', 'application/json'],
  ['a body that is not JSON', '<email/>', 'application/xml'],
])('%s is a 400 in the error shape', async ([, body, type], { shop }) => {
  const reply = await shop.visitor.post('/auth/code', Buffer.from(body), { 'content-type': type });
  expect(reply).toMatchObject({ status: 400, body: shape('invalid_input') });
});

test.for(['application/json', 'application/x-www-form-urlencoded'])(
  'a call that needs no body may still declare %s',
  async (type, { shop }) => {
    const [leaving, deleting] = [
      await shop.signedIn('a@example.test'),
      await shop.signedIn('b@example.test'),
    ];
    const headers = { 'content-type': type };
    expect((await leaving.post('/auth/sign-out', undefined, headers)).status).toBe(204);
    expect((await deleting.delete('/account', undefined, headers)).status).toBe(204);
  },
);

test.for(['text/plain', 'application/x-www-form-urlencoded'])(
  'JSON sent as %s is told which header to set',
  async (type, { shop }) => {
    const reply = await shop.visitor.post(
      '/auth/code',
      { email: 'a@example.test' },
      { 'content-type': type },
    );
    expect([reply.status, reply.body.message]).toEqual([400, expect.stringContaining('application/json')]);
  },
);

test('a refusal says what the field takes', async ({ shop: { staff } }) => {
  const publish = (change) => staff.post('/staff/prices', { references: { ...REFERENCES, ...change } });
  for (const [call, message] of [
    [staff.get('/prices/gram/history?range=2W'), 'range must be one of: 1D, 1W, 1M, 3M, 1Y.'],
    [staff.get('/products/1'), 'id must be a UUID.'],
    [staff.post('/alarms'), 'The request must be a JSON object.'],
    [staff.post('/auth/verify', { code: 123456 }), 'email is required; code must be a string.'],
    [publish({ xagUsd: null }), 'references.xagUsd must be a number.'],
    [publish({ asOf: '2026-12-30T09:30:00' }), 'references.asOf must be a time with its zone'],
  ]) {
    expect((await call).body.message).toContain(message);
  }
});

test('an unknown route or method is a 404 in the error shape', async ({ shop }) => {
  for (const reply of [await shop.visitor.get('/nowhere'), await shop.visitor.delete('/prices')]) {
    expect([reply.status, reply.body]).toEqual([404, shape('not_found')]);
  }
});

test('a broken path or id is a 400 in the error shape', async ({ shop }) => {
  for (const id of ['%E0%A4%A', '42', 'x'.repeat(500)]) {
    expect(await shop.staff.delete(`/alarms/${id}`)).toMatchObject({
      status: 400,
      body: shape('invalid_input'),
    });
  }
});

test('an oversized body is refused by its length, before it is sent', async ({ shop }) => {
  const headers = { 'content-type': 'application/json', 'content-length': 10_000_000 };
  const sending = request(`${shop.url}/auth/code`, { method: 'POST', headers });
  sending.flushHeaders();
  const [response] = await once(sending, 'response');
  expect([response.statusCode, await json(response)]).toEqual([413, shape('too_large')]);
  sending.destroy();
});

test('a failure inside the server is a 500 that tells nothing of it', async ({ shop }) => {
  await shop.db.execute(sql`alter table alarms rename to moved`);
  const reply = await shop.staff.get('/alarms');
  await shop.db.execute(sql`alter table moved rename to alarms`);
  expect([reply.status, reply.body]).toEqual([500, shape('internal')]);
  expect(reply.body.message).not.toContain('alarms');
});
