import { randomInt, randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import { clientFor, freePort, ok } from '../../test/client';
import { test } from '../../test/fixtures';
import { STAFF_EMAIL } from '../../test/shop';
import { signInByMail } from '../../test/signIn';
import { gate, startScriptedSmtp } from '../../test/smtp';
import { sessions, signInCodes, users } from '../db/schema/accounts';

vi.mock('node:crypto', async (original) => {
  const crypto = await original();
  return { ...crypto, randomInt: vi.fn(crypto.randomInt) };
});

const email = 'irmak@example.com';
const INVALID = { status: 400, body: { code: 'code_invalid' } };
const ask = (shop, body = {}) => shop.visitor.post('/auth/code', { email, ...body });
const verify = (shop, code, body = {}) => shop.visitor.post('/auth/verify', { email, code, ...body });
const nextCodes = (...codes) => codes.forEach((code) => randomInt.mockReturnValueOnce(code));

test('after a resend the new code works once, the old one fails, and there is one account', async ({
  shop,
}) => {
  nextCodes(999_999, 12_345);
  await ok(ask(shop, { email: ' Irmak@Example.com ' }));
  await ok(ask(shop, { email: 'İRMAK@EXAMPLE.COM' }));
  expect(shop.mailbox.codeFor(email)).toBe('012345');

  expect(await verify(shop, '999999')).toMatchObject(INVALID);
  const { token, role, userId } = await ok(verify(shop, '012 345'));
  expect(role).toBe('customer');
  expect(await ok(clientFor(shop.url, token).get('/account'))).toMatchObject({ email, userId });
  expect(await verify(shop, '012345')).toMatchObject(INVALID);
  expect(await verify(shop, '999999')).toMatchObject(INVALID);

  expect((await signInByMail(shop, email)).userId).toBe(userId);
  expect((await shop.db.select().from(users)).map((user) => user.email).sort()).toEqual([email, STAFF_EMAIL]);
});

test('a resend voids the old code under its own challenge too', async ({ shop }) => {
  nextCodes(111_111);
  const first = await ok(ask(shop));
  await ok(ask(shop));
  expect(await verify(shop, '111111', first)).toMatchObject(INVALID);
});

test("one address's challenge and code do not sign in another", async ({ shop }) => {
  const reply = await ok(ask(shop));
  expect(await verify(shop, shop.mailbox.codeFor(email), { ...reply, email: STAFF_EMAIL })).toMatchObject(
    INVALID,
  );
});

test('the role follows STAFF_EMAILS, also for a session that is already open', async ({ shop, openShop }) => {
  const { role, token } = await signInByMail(shop, STAFF_EMAIL);
  expect(role).toBe('staff');
  const restarted = await openShop({ settings: { staffEmails: [email] } });
  expect((await clientFor(restarted.url, token).patch('/staff/store', {})).status).toBe(403);
});

test.for([
  [595, 200],
  [601, 400],
])('a code typed after %i seconds gets %i', async ([seconds, status], { shop }) => {
  await ok(ask(shop));
  const [{ createdAt }] = await shop.db.select().from(signInCodes);
  shop.clock.set(createdAt.getTime() + seconds * 1000);
  expect((await verify(shop, shop.mailbox.codeFor(email))).status).toBe(status);
});

test.for([
  [4, 200],
  [20, 400],
])('after %i wrong tries at once, the right code gets %i', async ([tries, status], { shop, openShop }) => {
  const servers = [shop, await openShop()];
  nextCodes(111_111);
  await ok(ask(shop));
  await Promise.all(Array.from({ length: tries }, (_, n) => verify(servers[n % 2], '222222')));
  expect((await shop.db.select().from(signInCodes))[0].wrongTries).toBe(Math.min(tries, 5));
  expect((await verify(shop, '111111')).status).toBe(status);
});

test('a code sent to two servers at once signs in once', async ({ shop, openShop }) => {
  const other = await openShop();
  await ok(ask(shop));
  const code = shop.mailbox.codeFor(email);
  const replies = await Promise.all([shop, other, shop, other].map((server) => verify(server, code)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
});

test('codes and tokens are stored only as hashes', async ({ shop }) => {
  await ok(ask(shop));
  const code = shop.mailbox.codeFor(email);
  expect(JSON.stringify(await shop.db.select().from(signInCodes))).not.toMatch(new RegExp(`\\b${code}\\b`));
  const { token } = await ok(verify(shop, code));
  expect(JSON.stringify(await shop.db.select().from(sessions))).not.toContain(token);
});

test('replies are the same with and without an account', async ({ shop }) => {
  const replies = async (address) => {
    nextCodes(111_111);
    const asked = await ask(shop, { email: address });
    const wrong = await verify(shop, '222222', { email: address });
    return [asked.status, Object.keys(asked.body), wrong.status, wrong.body];
  };
  expect(await replies(STAFF_EMAIL)).toEqual(await replies(email));
});

test('the mail and the account take the requested language', async ({ shop }) => {
  await ok(ask(shop, { language: 'en' }));
  const { token } = await ok(verify(shop, shop.mailbox.codeFor(email)));
  await signInByMail(shop, email);
  expect(shop.mailbox.to(email).map(({ subject }) => subject.slice(7))).toEqual([
    'is your sign-in code',
    'giriş kodunuz',
  ]);
  expect((await ok(clientFor(shop.url, token).get('/account'))).language).toBe('en');
});

test('a refusing mail server costs no request and leaves the earlier code working', async ({ shop }) => {
  await ok(ask(shop));
  shop.mailbox.refusing = true;
  for (let n = 0; n < 6; n++) {
    expect(await ask(shop)).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
  }
  await ok(verify(shop, shop.mailbox.codeFor(email)));
  shop.mailbox.refusing = false;
  await ok(ask(shop));
});

test('a mail server that is not running is reported', async ({ openShop }) => {
  const shop = await openShop({ settings: { smtpUrl: `smtp://127.0.0.1:${await freePort()}` } });
  expect(await ask(shop)).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
});

test('an address that the mail server does not know is a field error', async ({ openShop }) => {
  const smtp = await startScriptedSmtp(() => '550 5.1.1 No such user');
  const shop = await openShop({ settings: { smtpUrl: smtp.url } });
  expect((await ask(shop)).body).toMatchObject({ code: 'invalid_input', fields: [{ field: 'email' }] });
});

test('text that is not one address sends nothing', async ({ shop }) => {
  for (const typed of ['', 'irmak', `${email},b@example.com`, `${email}\r\nBcc: b@example.com`]) {
    expect((await ask(shop, { email: typed })).body.code).toBe('invalid_input');
  }
  expect(shop.mailbox.messages).toEqual([]);
});

test('a resend whose reply is lost leaves a new code that works under the first challenge', async ({
  shop,
}) => {
  const first = await ok(ask(shop));
  await ask(shop, first);
  await ok(verify(shop, shop.mailbox.codeFor(email), first));
});

test('a caller that names the challenge needs no reply at all', async ({ shop }) => {
  const challenge = randomUUID();
  await ask(shop, { challenge });
  expect(await verify(shop, shop.mailbox.codeFor(email), { challenge: randomUUID() })).toMatchObject(INVALID);
  await ok(verify(shop, shop.mailbox.codeFor(email), { challenge }));
});

test('with a slow mail server the reply does not wait, and the code works when it comes', async ({
  openShop,
}) => {
  const { open, opened } = gate();
  const smtp = await startScriptedSmtp(() => opened);
  const shop = await openShop({ settings: { smtpUrl: smtp.url } });
  const { challenge, delayed } = await ok(ask(shop));
  expect(delayed).toBe(true);
  open();
  await expect.poll(() => smtp.messages, { timeout: 20_000 }).toHaveLength(1);
  await ok(verify(shop, smtp.messages[0].subject.slice(0, 6), { challenge }));
});

test('each wrong code says how many tries are left', async ({ shop }) => {
  nextCodes(111_111);
  await ok(ask(shop));
  const left = [];
  for (let n = 0; n < 6; n++) left.push((await verify(shop, '222222')).body.triesLeft);
  expect(left).toEqual([4, 3, 2, 1, 0, 0]);
});
