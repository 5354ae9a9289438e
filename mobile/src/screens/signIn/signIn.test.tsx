import { act, screen, waitFor } from '@testing-library/react-native';
import { setItemAsync } from 'expo-secure-store';
import { gone, launchApp, press, signInOnScreen, type } from '../../../test/app';
import { phone } from '../../../test/phone';
import { goOffline, openShop } from '../../../test/shop';

const NEEDS_SIGN_IN = 'Sign in to see this.';

test('a visitor signs in by e-mail code, lands where they were, and the token is in the keychain', async () => {
  const shop = await openShop();
  await launchApp({ at: 'orders' });
  await press('Sign in');
  await signInOnScreen(shop);
  await gone(NEEDS_SIGN_IN);
  expect(phone.keychain.get('session-token')).toMatch(/^\S{40,}$/);
});

test('a wrong address, a lost connection and a wrong code each say so and keep what was typed', async () => {
  const shop = await openShop();
  await launchApp({ at: 'sign-in' });
  await type('E-mail', 'customer@example');
  await press('Send code');
  await screen.findByText('Enter a valid e-mail address');

  const reconnect = goOffline();
  await type('E-mail', ' Customer@Example.test ');
  await press('Send code');
  await screen.findByText('Could not reach the shop. Check your connection.');
  reconnect();
  await press('Send code');

  await screen.findByLabelText('6-digit code');
  const wrong = (await shop.codeFor('customer@example.test')) === '000000' ? '000001' : '000000';
  await type('6-digit code', wrong);
  await press('Continue');
  await screen.findByText('The code is wrong or has expired.');
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(wrong);
});

test('a sign-in that ends after its screen was left closes no other screen', async () => {
  const shop = await openShop();
  await launchApp({ at: 'orders' });
  await press('Sign in');
  await type('E-mail', 'customer@example.test');
  await press('Send code');
  await screen.findByLabelText('6-digit code');
  await type('6-digit code', await shop.codeFor('customer@example.test'));
  let keepToken;
  setItemAsync.mockImplementationOnce(
    (key, value) => new Promise((kept) => (keepToken = () => kept(phone.keychain.set(key, value)))),
  );
  await press('Continue');
  await waitFor(() => expect(keepToken).toBeDefined());
  await press('Back');
  await screen.findByText(NEEDS_SIGN_IN);

  await act(async () => keepToken());
  await gone(NEEDS_SIGN_IN);
  expect(await screen.findByRole('heading', { name: /orders/i })).toBeVisible();
});

test('a 401 leads to sign-in and back', async () => {
  const shop = await openShop();
  await launchApp({ at: 'orders', user: { ...(await shop.customer()), token: 'revoked' } });
  await screen.findByText(/Your session has ended/);
  await signInOnScreen(shop);
  expect(screen.queryByText(NEEDS_SIGN_IN)).toBeNull();
  expect(phone.keychain.get('session-token')).not.toBe('revoked');
});

test('turning back from that sign-in signs the user out', async () => {
  const shop = await openShop();
  await launchApp({ at: 'orders', user: { ...(await shop.customer()), token: 'revoked' } });
  await screen.findByText(/Your session has ended/);
  await press('Back');
  await screen.findByText(NEEDS_SIGN_IN);
  await waitFor(() => expect(phone.keychain.has('session-token')).toBe(false));
});
