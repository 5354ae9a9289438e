import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS } from '@gold-shop/core/common/istanbul';
import { expect } from 'vitest';
import { freePort, ok } from '../../test/client';
import { test } from '../../test/fixtures';
import { startMailbox } from '../../test/mailbox';
import { gate, startScriptedSmtp } from '../../test/smtp';
import { ALARM_MAIL, outbox } from '../db/schema/mail';
import { FIRST_CONNECTIONS } from './delivery';
import { LEASE_MS, leaseNext, retryLater } from './queue';

const PATIENCE = { timeout: 20_000 };
const names = (count) => Array.from({ length: count }, (_, n) => `user${n}`);
const queued = (shop) => shop.db.select().from(outbox);

function queue(shop, ...recipients) {
  const note = shop.services.outbox.define('note', async ({ subject }) => ({ subject, text: 'Hello' }));
  return shop.services.transact(async (tx) => {
    for (const name of recipients)
      await note.queue(tx, { address: `${name}@example.test` }, { subject: name });
  });
}

/** A clock that moves only when told, so that a pause can be measured exactly. */
function stoppedClock() {
  let time = Date.now();
  return { now: () => new Date(time), advance: (ms) => void (time += ms) };
}

async function shopOn(openShop, answer, settings) {
  const smtp = await startScriptedSmtp(answer);
  return {
    ...(await openShop({ settings: { smtpUrl: smtp.url, ...settings }, clock: stoppedClock() })),
    smtp,
  };
}

test('mail waits while the mail server is down and goes once when it is back', async ({ openShop }) => {
  const port = await freePort();
  const shop = await openShop({ settings: { smtpUrl: `smtp://127.0.0.1:${port}` } });
  await queue(shop, ...names(30));
  await shop.runJobs();
  const waiting = await queued(shop);
  expect(waiting).toHaveLength(30);
  expect(waiting.some(({ attempts }) => attempts > 0)).toBe(true);

  const mailbox = await startMailbox(port);
  await expect.poll(() => queued(shop), PATIENCE).toEqual([]);
  expect(mailbox.messages.map(({ subject }) => subject).sort()).toEqual(names(30).sort());
  await mailbox.close();
});

test('a mail server in trouble is not tried with the whole backlog', async ({ shop }) => {
  shop.mailbox.refusing = true;
  await queue(shop, ...names(200));
  await shop.runJobs();
  expect((await queued(shop)).filter(({ attempts }) => attempts === 0).length).toBeGreaterThan(100);
});

test('the pause doubles up to five minutes, and after three days the mail is given up', async ({
  openShop,
}) => {
  const shop = await shopOn(openShop, () => '451 Try later');
  await queue(shop, 'busy');
  const pauses = [];
  while (pauses.length < 10) {
    await shop.runJobs();
    const [{ dueAt }] = await queued(shop);
    pauses.push((dueAt - shop.clock.now()) / 1000);
    shop.clock.advance(pauses.length < 10 ? dueAt - shop.clock.now() : 3 * DAY_MS);
  }
  expect(pauses).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  await shop.runJobs();
  expect(await queued(shop)).toEqual([]);
});

test("an unknown address is dropped at once; a refusal of the shop's own set-up is retried", async ({
  openShop,
}) => {
  const replies = {
    gone: '550 5.1.1 No such user',
    full: '452 4.2.2 Mailbox full',
    relay: '550 Relay not permitted',
    policy: '554 5.7.1 Sender blocked',
  };
  const shop = await shopOn(openShop, (address) => replies[address.split('@')[0]]);
  await queue(shop, ...Object.keys(replies), 'fine');
  await shop.runJobs();
  expect((await queued(shop)).map(({ payload }) => payload.subject).sort()).toEqual([
    'full',
    'policy',
    'relay',
  ]);
  expect(shop.smtp.messages).toMatchObject([{ subject: 'fine' }]);
});

test('an e-mail that cannot be written is kept and holds up no other', async ({ shop }) => {
  const at = shop.clock.now();
  const unknown = { kind: 'unknown', payload: {}, address: 'a@example.test', queuedAt: at, dueAt: at };
  await shop.db.insert(outbox).values(Array(20).fill(unknown));
  await queue(shop, 'fine');
  await shop.runJobs();
  expect(shop.mailbox.messages).toMatchObject([{ subject: 'fine' }]);
  expect(await queued(shop)).toHaveLength(20);
});

test("a dead server's mail is taken up when its lease ends, and a late report changes nothing", async ({
  openShop,
}) => {
  const shop = await shopOn(openShop, () => undefined);
  await queue(shop);
  const now = shop.clock.now();
  const mail = {
    kind: 'note',
    payload: { subject: 'left' },
    address: 'a@example.test',
    queuedAt: now,
    dueAt: now,
  };
  const [abandoned] = await shop.services.transact(async (tx) => {
    await tx.insert(outbox).values(mail);
    return leaseNext(tx, now, 1);
  });
  shop.clock.advance(LEASE_MS - 1);
  await shop.runJobs();
  expect(shop.smtp.tried).toEqual([]);

  await leaseNext(shop.db, new Date(now.getTime() + LEASE_MS), 1);
  const takenOver = await queued(shop);
  await retryLater(shop.db, abandoned, now);
  expect(await queued(shop)).toEqual(takenOver);

  shop.clock.advance(LEASE_MS + 1);
  await shop.runJobs();
  expect(shop.smtp.messages).toMatchObject([{ messageId: `<${abandoned.id}.${now.getTime()}@127.0.0.1>` }]);
});

test('a slow e-mail keeps its lease and is sent once', async ({ openShop }) => {
  const { open, opened } = gate();
  const shop = await shopOn(openShop, () => opened);
  await queue(shop, 'slow');
  await expect.poll(() => shop.smtp.tried, PATIENCE).toHaveLength(1);
  shop.clock.advance(LEASE_MS - 1);
  await expect
    .poll(async () => (await queued(shop))[0].leasedUntil - shop.clock.now(), PATIENCE)
    .toBe(LEASE_MS);
  shop.clock.advance(LEASE_MS - 1);
  expect(await leaseNext(shop.db, shop.clock.now(), 1)).toEqual([]);
  open();
  await shop.runJobs();
  expect(shop.smtp.messages).toHaveLength(1);
});

test('a stalled burst holds up neither a sign-in code nor a publish', async ({ openShop }) => {
  const { open, opened } = gate();
  const shop = await shopOn(openShop, (address) => (address.startsWith('user') ? opened : undefined));
  await queue(shop, ...names(50));
  await expect.poll(() => shop.smtp.tried, PATIENCE).toHaveLength(FIRST_CONNECTIONS);

  await ok(shop.visitor.post('/auth/code', { email: 'customer@example.test' }));
  await shop.publish();
  expect(shop.smtp.messages).toMatchObject([{ subject: expect.stringMatching(/^\d{6}/) }]);
  open();
  await shop.runJobs();
  expect(shop.smtp.messages).toHaveLength(51);
});

test('order mail goes before alarm mail that was queued earlier', async ({ shop }) => {
  const now = shop.clock.now();
  const mail = (kind, dueAt) => ({ kind, payload: {}, queuedAt: dueAt, dueAt });
  const burst = Array(50).fill(mail(ALARM_MAIL, new Date(now.getTime() - 60_000)));
  const leased = await shop.services.transact(async (tx) => {
    await tx.insert(outbox).values([...burst, mail('order', now)]);
    return [...(await leaseNext(tx, now, 1)), ...(await leaseNext(tx, now, 1))];
  });
  expect(leased.map(({ kind }) => kind)).toEqual(['order', ALARM_MAIL]);
});

test('a burst grows to the set number of connections, and no further', async ({ openShop }) => {
  const { open, opened } = gate();
  const shop = await shopOn(openShop, () => (shop.smtp.tried.length > 20 ? opened : undefined), {
    smtpConnections: 9,
  });
  await queue(shop, ...names(60));
  await expect.poll(() => queued(shop), PATIENCE).toHaveLength(40);
  await expect.poll(() => shop.smtp.tried, PATIENCE).toHaveLength(29);
  expect((await queued(shop)).filter(({ leasedUntil }) => leasedUntil)).toHaveLength(9);
  open();
  await shop.runJobs();
  expect(shop.smtp.messages).toHaveLength(60);
});

const QUOTA = '550 Domain example.test has exceeded the max emails per hour (200/200) allowed';

test("mail refused for the sender's quota is sent later, and sign-in says that mail is down", async ({
  openShop,
}) => {
  let reply = QUOTA;
  const shop = await shopOn(openShop, () => reply);
  await queue(shop, 'waiting');
  await expect.poll(() => queued(shop), PATIENCE).toMatchObject([{ attempts: 1, leasedUntil: null }]);
  expect(await shop.visitor.post('/auth/code', { email: 'customer@example.test' })).toMatchObject({
    status: 503,
    body: { code: 'mail_unavailable' },
  });

  reply = undefined;
  shop.clock.advance(60_000);
  await shop.runJobs();
  expect(shop.smtp.messages).toMatchObject([{ subject: 'waiting' }]);
});

test('a code that meets the rate limit is tried again, and the backlog waits for it', async ({
  openShop,
}) => {
  const email = 'customer@example.test';
  const codeTries = () => shop.smtp.tried.filter((address) => address === email).length;
  const shop = await shopOn(openShop, async (address) => {
    if (address !== email) return;
    if (codeTries() === 1) return '451 4.7.1 Rate limit exceeded';
    await queue(shop, 'user0');
    await sleep(1500);
  });
  await ok(shop.visitor.post('/auth/code', { email }));
  await expect
    .poll(() => shop.smtp.messages, PATIENCE)
    .toMatchObject([{ subject: expect.stringMatching(/^\d{6}/) }, { subject: 'user0' }]);
});
