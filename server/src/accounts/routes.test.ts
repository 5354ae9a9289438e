import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { ABOVE_3000, publishGramSell, registerDevice } from '../../test/alarms';
import { ok } from '../../test/client';
import { tableNames } from '../../test/database';
import { test } from '../../test/fixtures';
import { signInByMail } from '../../test/signIn';
import { selectRows } from '../db/database';
import { orders } from '../db/schema/orders';

const email = 'customer@example.test';
const address = {
  fullName: 'Test Recipient',
  phone: '+905550000000',
  city: 'Ankara',
  district: 'Çankaya',
  line: 'Test Street 1, flat 2',
  postcode: '06000',
};

async function tablesHolding(db, texts) {
  const holding = [];
  for (const name of await tableNames(db)) {
    const rows = JSON.stringify(await selectRows(db, sql`select t::text from ${sql.identifier(name)} t`));
    if (texts.some((text) => rows.includes(text))) holding.push(name);
  }
  return holding;
}

test('preferences are saved, and nothing else can be changed', async ({ shop }) => {
  const user = await shop.signedIn(email);
  const profile = {
    userId: user.userId,
    email,
    role: 'customer',
    language: 'tr',
    theme: 'system',
    alarmEmails: true,
  };
  expect(await ok(user.patch('/account', { role: 'staff', email: shop.staff.email }))).toEqual(profile);
  const change = { language: 'en', theme: 'dark', alarmEmails: false };
  expect(await ok(user.patch('/account', change))).toEqual({ ...profile, ...change });
  expect((await user.patch('/account', { theme: 'sepia' })).status).toBe(400);
  expect(await ok(user.get('/account'))).toEqual({ ...profile, ...change });
});

test('signing out ends that session only', async ({ shop }) => {
  const [phone, tablet] = [await shop.signedIn(email), await shop.signedIn(email)];
  expect((await phone.post('/auth/sign-out')).status).toBe(204);
  expect((await phone.get('/account')).status).toBe(401);
  await ok(tablet.get('/account'));
});

test('a deleted account leaves nothing personal in any table, and its order is kept', async ({ shop }) => {
  const user = await signInByMail(shop, email);
  const tablet = await shop.signedIn(email);
  const device = await registerDevice(shop, user);
  await ok(user.post('/addresses', address));
  await ok(user.post('/alarms', ABOVE_3000));
  const at = shop.clock.now();
  const order = { quoteId: randomUUID(), total: 5000, status: 'delivered', createdAt: at, updatedAt: at };
  await shop.db.insert(orders).values({ ...order, userId: user.userId, addressSnapshot: address });
  shop.mailbox.refusing = true;
  await publishGramSell(shop, 2990);
  await publishGramSell(shop, 3010);

  const personal = [email, user.userId, address.fullName, address.phone, address.line];
  expect(await tablesHolding(shop.db, personal)).toEqual(
    expect.arrayContaining(['users', 'sign_in_codes', 'addresses', 'alarms', 'outbox', 'orders']),
  );
  expect((await user.delete('/account')).status).toBe(204);
  expect(await tablesHolding(shop.db, personal)).toEqual([]);
  expect(await shop.db.select().from(orders)).toMatchObject([{ total: 5000, userId: null }]);
  expect((await tablet.get('/account')).status).toBe(401);
  expect((await device.get('/inbox')).status).toBe(401);

  shop.mailbox.refusing = false;
  const returning = await signInByMail(shop, email);
  expect(await ok(returning.get('/orders'))).toMatchObject({ items: [] });
});
