import { expect } from 'vitest';
import { clientFor, ok } from '../../test/client';
import { test } from '../../test/fixtures';
import { STAFF_EMAIL } from '../../test/shop';

const reviewAccount = { email: 'review@example.test', code: '048213' };
const settings = { reviewAccount };

async function tryCode(shop, { email, code }) {
  await ok(shop.visitor.post('/auth/code', { email }));
  return shop.visitor.post('/auth/verify', { email, code });
}

test('the review account signs in as a customer with its fixed code, and gets no mail', async ({
  openShop,
}) => {
  const shop = await openShop({ settings });
  for (let n = 0; n < 2; n++) expect((await ok(tryCode(shop, reviewAccount))).role).toBe('customer');
  expect(shop.mailbox.messages).toEqual([]);
  expect((await tryCode(shop, { ...reviewAccount, email: STAFF_EMAIL })).status).toBe(400);
});

test('the usual limits on tries and on codes hold for it', async ({ openShop }) => {
  const shop = await openShop({ settings });
  const ask = () => shop.visitor.post('/auth/code', { email: reviewAccount.email });
  const verify = (code) => shop.visitor.post('/auth/verify', { ...reviewAccount, code });
  for (let n = 0; n < 5; n++) await ok(ask());
  for (let n = 0; n < 5; n++) await verify('000000');
  expect((await verify(reviewAccount.code)).body.code).toBe('code_invalid');
  expect((await ask()).body.code).toBe('rate_limited');
});

test('without the setting its code and its sessions stop working, even if the address becomes staff', async ({
  openShop,
}) => {
  const { token } = await ok(tryCode(await openShop({ settings }), reviewAccount));
  const shop = await openShop({ settings: { staffEmails: [reviewAccount.email] } });
  expect((await clientFor(shop.url, token).get('/account')).status).toBe(401);
  expect((await tryCode(shop, reviewAccount)).status).toBe(400);
});
