import { DAY_MS } from '@gold-shop/core/common/istanbul';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { registerDevice } from '../../test/alarms';
import { clientFor, ok } from '../../test/client';
import { test } from '../../test/fixtures';
import { STAFF_EMAIL } from '../../test/shop';
import { signInByMail } from '../../test/signIn';
import { sessions } from '../db/schema/accounts';
import { hashSecret } from '../runtime/secrets';

const HOUR_MS = 3_600_000;
const email = 'customer@example.test';
const statusOf = async (client, path = '/account') => (await client.get(path)).status;

test.for([
  [STAFF_EMAIL, 14],
  [email, 180],
])('the session of %s ends after %i idle days, and use keeps it open', async ([address, days], { shop }) => {
  const user = await signInByMail(shop, address);
  const device = await registerDevice(shop, user);
  for (let n = 0; n < 2; n++) {
    shop.clock.advance(days * DAY_MS - HOUR_MS);
    await shop.runJobs();
    expect(await statusOf(user)).toBe(200);
  }
  shop.clock.advance(days * DAY_MS);
  expect(await statusOf(user)).toBe(401);
  await shop.runJobs();
  expect(await statusOf(device, '/inbox')).toBe(401);
});

test('use is recorded once an hour, not with each request', async ({ shop }) => {
  const user = await signInByMail(shop, email);
  const lastUseAfter = async (ms) => {
    shop.clock.advance(ms);
    await ok(user.get('/account'));
    return (await shop.db.select().from(sessions).where(eq(sessions.userId, user.userId)))[0].lastUsedAt;
  };
  const first = await lastUseAfter(0);
  expect(await lastUseAfter(HOUR_MS / 2)).toEqual(first);
  expect((await lastUseAfter(HOUR_MS / 2)) - first).toBeGreaterThanOrEqual(HOUR_MS);
});

test('an old session with no record of its last use gets its full idle time', async ({ shop }) => {
  const createdAt = new Date(Date.now() - 400 * DAY_MS);
  await shop.db
    .insert(sessions)
    .values({ tokenHash: hashSecret('old'), userId: shop.staff.userId, createdAt });
  shop.clock.advance(13 * DAY_MS);
  await shop.runJobs();
  expect(await statusOf(clientFor(shop.url, 'old'))).toBe(200);
});

test("signing out everywhere ends the user's sessions and devices, and nobody else's", async ({ shop }) => {
  const [phone, tablet] = [await shop.signedIn(email), await shop.signedIn(email)];
  const device = await registerDevice(shop, tablet);
  await ok(phone.post('/auth/sign-out-everywhere'));
  const statuses = [statusOf(phone), statusOf(tablet), statusOf(device, '/inbox'), statusOf(shop.staff)];
  expect(await Promise.all(statuses)).toEqual([401, 401, 401, 200]);
});
