import { expect } from 'vitest';
import { gone, press, see, signIn, type } from './support/actions';
import { test } from './support/fixtures';

test('a visitor signs in by e-mail code and lands back where they were', async ({ shop, open }) => {
  const page = await open({ at: 'orders' });
  await press(page, 'Sign in');
  await signIn(page, shop);
  await gone(page, 'Sign in to see this.');
  await expect.poll(() => page.url()).toBe(`${shop.url}/app/orders`);
});

test('the code step survives a reload', async ({ shop, open }) => {
  const page = await open({ at: 'sign-in' });
  await type(page, 'E-mail', 'customer@example.test');
  await press(page, 'Send code');
  await see(page, 'We sent the code to customer@example.test');
  await page.reload();
  await type(page, '6-digit code', shop.mailbox.codeFor('customer@example.test'));
  await press(page, 'Continue');
  await gone(page, '6-digit code');
  expect(await page.evaluate("localStorage.getItem('session-token')")).toMatch(/^\S{40,}$/);
});
