import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError } from 'axios';
import { setItemAsync } from 'expo-secure-store';
import { intercept, loseReplies } from '../../../test/alarms';
import { gone, launchApp, press, signInOnScreen, type } from '../../../test/app';
import { phone } from '../../../test/phone';
import { goOffline, openShop } from '../../../test/shop';

const NEEDS_SIGN_IN = 'Sign in to see this.';
const OFFLINE = 'Could not reach the shop. Check your connection.';
const EMAIL = 'customer@example.test';

async function askForCode() {
  await launchApp({ at: 'sign-in' });
  await type('E-mail', EMAIL);
  await press('Send code');
}

async function enterCode(code) {
  await type('6-digit code', code);
  await press('Continue');
}

async function expectMailedCodeToWork(shop) {
  await screen.findByLabelText('6-digit code');
  await enterCode(await shop.codeFor(EMAIL));
  await waitFor(() => expect(phone.keychain.has('session-token')).toBe(true));
}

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

test('pressing send twice, and again after a lost reply, mails one code', async () => {
  const shop = await openShop();
  const restore = loseReplies('/auth/code');
  await askForCode();
  fireEvent(screen.getByLabelText('E-mail'), 'submitEditing');
  await screen.findByText(OFFLINE);
  restore();
  await press('Send code');
  await expectMailedCodeToWork(shop);
  expect(await shop.mailTo(EMAIL)).toHaveLength(1);
});

test('a code that came although the reply was lost can be typed', async () => {
  const shop = await openShop();
  loseReplies('/auth/code');
  await askForCode();
  await press('I got the code');
  await expectMailedCodeToWork(shop);
});

test('a request that times out leads to the field for the code', async () => {
  const shop = await openShop();
  intercept('/auth/code', (send) => send().then(() => Promise.reject(new AxiosError('', 'ETIMEDOUT'))));
  await askForCode();
  await screen.findByText(/may take a little longer/);
  await expectMailedCodeToWork(shop);
});

test('a new code works although its reply was lost, and also when its own first reply is lost', async () => {
  const shop = await openShop();
  await askForCode();
  await screen.findByLabelText('6-digit code');
  loseReplies('/auth/code');
  await press('Send a new code');
  await screen.findByText(OFFLINE);
  expect(await shop.mailTo(EMAIL)).toHaveLength(2);

  const lose = jest.fn((send, fail) => send().then(fail));
  const restore = intercept('/auth/verify', lose);
  await enterCode(await shop.codeFor(EMAIL));
  await waitFor(() => expect(lose).toHaveBeenCalled());
  restore();
  await expectMailedCodeToWork(shop);
});

test.each([
  [9, 1],
  [11, 0],
])('after a restart %i minutes later, the app shows %i field for the code', async (minutes, fields) => {
  const shop = await openShop();
  await askForCode();
  await waitFor(async () => expect(await AsyncStorage.getItem('persist:session')).toMatch(/mailed.{3}true/));
  screen.unmount();
  await shop.pass(minutes * 60_000);
  await launchApp();
  if (fields) await expectMailedCodeToWork(shop);
  await waitFor(async () => expect(await AsyncStorage.getItem('persist:session')).not.toContain('challenge'));
  await waitFor(() => expect(screen.queryAllByLabelText('6-digit code').length).toBe(0));
});

test('the fifth wrong code says to ask for a new one, which cannot be asked for twice', async () => {
  const shop = await openShop();
  await askForCode();
  await screen.findByLabelText('6-digit code');
  const wrong = (await shop.codeFor(EMAIL)) === '000000' ? '000001' : '000000';
  const verify = jest.fn((send) => send());
  intercept('/auth/verify', verify);
  for (let tries = 1; tries <= 5; tries++) {
    await enterCode(wrong);
    await waitFor(() => expect(verify).toHaveBeenCalledTimes(tries));
  }
  await screen.findByText(/Ask for a new one/);
  await press('Send a new code');
  await screen.findByRole('button', { name: /^New code in \d+ s$/, disabled: true });
  await gone(/Ask for a new one/);
  await expectMailedCodeToWork(shop);
});

test('the sign-in link, opened while signed in, says so, and a switch ends the old session', async () => {
  const shop = await openShop();
  const user = await shop.customer();
  await launchApp({ at: 'sign-in', user });
  await screen.findByText(/^You are signed in as customer@example.test/);
  await signInOnScreen(shop, 'next@example.test');
  await waitFor(() => expect(user.get('/account')).rejects.toThrow('unauthenticated'));
});
