import { BUILT_IN_NOTICE } from '@gold-shop/core/prices/notice';
import { expect } from 'vitest';
import { ABOVE_3000, alarmMailsTo, publishGramSell, registerDevice } from '../../test/alarms';
import { clientFor, ok } from '../../test/client';
import { test as base } from '../../test/fixtures';
import { REFERENCES } from '../../test/shop';
import { inbox } from '../db/schema/alarms';
import { outbox } from '../db/schema/mail';
import { INBOX_LIFE_MS, MAX_DEVICES } from './devices';

const test = base.extend({
  async user({ shop }, provide) {
    const user = await shop.signedIn('customer@example.test');
    await shop.publish();
    await ok(user.post('/alarms', ABOVE_3000));
    await provide(user);
  },
});

test('each device keeps the message until it acknowledges it', async ({ shop, user }) => {
  const [phone, tablet] = [await registerDevice(shop, user), await registerDevice(shop, user)];
  await publishGramSell(shop, 3010);
  const [message] = await phone.messages();
  await registerDevice(shop, user, phone.token);
  await ok(phone.post('/inbox/ack', { ids: [] }));
  expect(await phone.messages()).toEqual([message]);

  for (let n = 0; n < 2; n++)
    expect((await phone.post('/inbox/ack', { ids: [message.id] })).status).toBe(204);
  expect(await phone.messages()).toEqual([]);
  expect(await tablet.messages()).toEqual([message]);
});

test('a device token opens its inbox and nothing else', async ({ shop, user }) => {
  const phone = await registerDevice(shop, user);
  expect((await phone.get('/alarms')).status).toBe(401);
  expect((await user.get('/inbox')).status).toBe(401);
  expect((await clientFor(shop.url, 'unknown').post('/inbox/ack', { ids: [] })).status).toBe(401);
  expect((await user.put('/device-token', { token: 'two words', platform: 'ios' })).status).toBe(400);
});

test('signing out unbinds that device and drops its messages', async ({ shop, user }) => {
  const otherSession = await shop.signedIn(user.email);
  const [phone, tablet] = [await registerDevice(shop, user), await registerDevice(shop, otherSession)];
  await publishGramSell(shop, 3010);
  await ok(user.post('/auth/sign-out'));
  expect((await phone.get('/inbox')).status).toBe(401);
  expect(await tablet.messages()).toHaveLength(1);
  expect(await shop.db.$count(inbox)).toBe(1);
});

test("the phone's next user gets none of the first user's alarms, old or new", async ({ shop, user }) => {
  const phone = await registerDevice(shop, user);
  await publishGramSell(shop, 3010);
  await ok(user.post('/alarms', { ...ABOVE_3000, direction: 'below' }));
  const next = await shop.signedIn('next@example.test');
  await ok(next.post('/alarms', { ...ABOVE_3000, direction: 'below', target: 2995 }));
  await registerDevice(shop, next, phone.token);
  await publishGramSell(shop, 2990);
  await ok(user.post('/auth/sign-out'));
  expect(await phone.messages()).toMatchObject([{ target: 2995 }]);
});

test('past the device limit, the one unseen for longest is unbound', async ({ shop, user }) => {
  const register = (n) => {
    shop.clock.advance(1000);
    return registerDevice(shop, user, `device-${n}`);
  };
  const devices = [];
  for (let n = 0; n < MAX_DEVICES; n++) devices.push(await register(n));
  await register(0);
  devices.push(await register(MAX_DEVICES));
  const statuses = await Promise.all(devices.map(async (device) => (await device.get('/inbox')).status));
  expect(statuses).toEqual(devices.map((_, n) => (n === 1 ? 401 : 200)));
});

test('a message that nobody fetched expires', async ({ shop, user }) => {
  const phone = await registerDevice(shop, user);
  await publishGramSell(shop, 3010);
  shop.clock.advance(INBOX_LIFE_MS - 60_000);
  await shop.runJobs();
  expect(await phone.messages()).toHaveLength(1);
  shop.clock.advance(60_000);
  expect(await phone.messages()).toEqual([]);
  await shop.runJobs();
  expect(await shop.db.$count(inbox)).toBe(0);
});

test("the e-mail has the item, price, time and notice in the user's language", async ({ shop, user }) => {
  const english = await shop.signedIn('english@example.test');
  await ok(english.patch('/account', { language: 'en' }));
  await ok(english.post('/alarms', { ...ABOVE_3000, itemId: 'usd', target: 35.1 }));
  shop.clock.set('2099-03-02T11:05:00Z');
  await shop.publish({ references: { ...REFERENCES, usdTry: 35.5 } });
  await shop.runJobs();

  const [turkishMail] = alarmMailsTo(shop, user.email);
  expect(turkishMail.subject).toBe('Fiyat alarmı: Gram altın ₺3.000,00 üzerine çıktı');
  for (const part of ['₺3.011,73', '2 Mar 2099 14:05', BUILT_IN_NOTICE.tr])
    expect(turkishMail.text).toContain(part);
  const [englishMail] = alarmMailsTo(shop, english.email);
  expect(englishMail.subject).toBe('Price alarm: US dollar rose above ₺35.1000');
  for (const part of ['₺35.5888', BUILT_IN_NOTICE.en]) expect(englishMail.text).toContain(part);
});

test("markup in the shop's name and notice stays text in e-mails", async ({ shop, user }) => {
  const [name, disclaimer] = ['<b>Altın</b> & Co', '<img src=x>\n.\nBcc: other@example.test'];
  await ok(shop.staff.patch('/staff/store', { name, disclaimer }));
  await publishGramSell(shop, 3010);
  await shop.runJobs();
  await ok(shop.visitor.post('/auth/code', { email: user.email }));
  expect(shop.mailbox.messages).toMatchObject([
    { to: user.email, html: false, text: expect.stringContaining(`${disclaimer}\n\n${name}`) },
    { to: user.email, html: false, subject: expect.stringContaining(name) },
  ]);
});

test('with alarm e-mails off, only the device is told', async ({ shop, user }) => {
  const phone = await registerDevice(shop, user);
  await ok(user.patch('/account', { alarmEmails: false }));
  await publishGramSell(shop, 3010);
  await shop.runJobs();
  expect(await phone.messages()).toHaveLength(1);
  expect(shop.mailbox.messages).toEqual([]);
});

test('turning alarm e-mails off withdraws those still waiting, and no other mail', async ({ shop, user }) => {
  const other = await shop.signedIn('other@example.test');
  await ok(other.post('/alarms', ABOVE_3000));
  shop.mailbox.refusing = true;
  const note = shop.services.outbox.define('note', async () => ({ subject: 'Note', text: 'Hello' }));
  await shop.services.transact((tx) => note.queue(tx, { userId: user.userId }, {}));
  await publishGramSell(shop, 3010);
  await ok(user.patch('/account', { alarmEmails: false }));
  expect(await shop.db.select().from(outbox).orderBy(outbox.id)).toMatchObject([
    { kind: 'note', userId: user.userId },
    { kind: 'alarm', userId: other.userId },
  ]);
});

test("one user's alarms from one publish make one e-mail", async ({ shop, user }) => {
  const other = await shop.signedIn('other@example.test');
  await ok(other.post('/alarms', ABOVE_3000));
  await ok(user.post('/alarms', { ...ABOVE_3000, itemId: 'usd', target: 35.1 }));
  await ok(user.post('/alarms', { ...ABOVE_3000, itemId: 'usd', side: 'buy', target: 35.2 }));
  await shop.publish({ references: { ...REFERENCES, usdTry: 35.5 } });
  await shop.runJobs();

  expect(alarmMailsTo(shop, user.email)).toMatchObject([
    { subject: expect.stringMatching(/ ve 2 alarm daha$/) },
  ]);
  for (const target of ['₺3.000,00', '₺35,1000', '₺35,2000']) {
    expect(alarmMailsTo(shop, user.email)[0].text).toContain(`${target} üzerine çıktı`);
  }
  expect(alarmMailsTo(shop, other.email)).toMatchObject([{ text: expect.not.stringContaining('Dolar') }]);
});

test('an e-mail that goes out late says so, with the time at which the alarm fired', async ({
  shop,
  user,
}) => {
  shop.mailbox.refusing = true;
  shop.clock.set('2099-03-02T11:05:00Z');
  await publishGramSell(shop, 3010);
  await shop.runJobs();
  shop.clock.advance(25 * 60_000);
  shop.mailbox.refusing = false;
  await expect
    .poll(() => shop.runJobs().then(() => alarmMailsTo(shop, user.email)), { timeout: 20_000 })
    .toMatchObject([
      {
        subject: 'Fiyat alarmı: Gram altın ₺3.000,00 üzerine çıktı (2 Mar 2099 14:05)',
        text: expect.stringContaining('gecikmeli'),
      },
    ]);
});

test('an e-mail that version 1.0 queued for one alarm is still sent', async ({ shop, user }) => {
  const at = shop.clock.now();
  const payload = { ...ABOVE_3000, currency: 'TRY', price: 3010, firedAt: at.toISOString() };
  await shop.db
    .insert(outbox)
    .values({ kind: 'alarm', payload, userId: user.userId, queuedAt: at, dueAt: at });
  await shop.runJobs();
  expect(shop.mailbox.messages).toMatchObject([
    { subject: 'Fiyat alarmı: Gram altın ₺3.000,00 üzerine çıktı' },
  ]);
});
