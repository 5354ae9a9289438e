import { expect } from 'vitest';
import { gone, press, signIn } from './support/actions';
import { test } from './support/fixtures';

test('a visitor signs in by e-mail code and lands back where they were', async ({ shop, open }) => {
  const page = await open({ at: 'orders' });
  await press(page, 'Sign in');
  await signIn(page, shop);
  await gone(page, 'Sign in to see this.');
  await expect.poll(() => page.url()).toBe(`${shop.url}/app/orders`);
});
