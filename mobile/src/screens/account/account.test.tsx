import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { deviceBound, loseReplies } from '../../../test/alarms';
import { gone, launchApp, press, signInOnScreen } from '../../../test/app';
import { leaveAndReturn, phone } from '../../../test/phone';
import { goOffline, openShop } from '../../../test/shop';

const OFFLINE = 'Could not reach the shop. Check your connection.';
const signedOutHere = () => waitFor(() => expect([...phone.keychain.keys()]).toEqual([]));

async function openAccount() {
  const shop = await openShop();
  const user = await shop.customer();
  await launchApp({ at: 'account', user });
  await screen.findByRole('switch');
  await deviceBound(shop);
  return { shop, user };
}

async function deleteAccount() {
  await press('Delete account');
  await press('Delete for good');
}

async function restart() {
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('persist:session')).toContain('"deleting":"true"'),
  );
  screen.unmount();
  await launchApp();
}

test('signing out everywhere ends the other sessions, and claims nothing while offline', async () => {
  const { shop } = await openAccount();
  const otherPhone = await shop.customer();
  const reconnect = goOffline();
  await press('Sign out everywhere');
  await press('Sign out on all');
  await screen.findAllByText(OFFLINE);
  expect(phone.keychain.has('session-token')).toBe(true);

  reconnect();
  await press('Sign out everywhere');
  await press('Sign out on all');
  await signedOutHere();
  await expect(otherPhone.get('/account')).rejects.toThrow('unauthenticated');
});

test.each([
  ['a second press', deleteAccount, 'Your account is deleted'],
  ['a return to the app', leaveAndReturn, 'Your account is deleted'],
  ['a restart the next day', (shop) => shop.pass(86_400_000).then(restart), 'You are signed out'],
])('after a deletion whose reply was lost, %s invites no sign-in', async (_, carryOn, farewell) => {
  const { shop, user } = await openAccount();
  const restore = loseReplies('/account');
  await deleteAccount();
  await waitFor(() => expect(user.get('/account')).rejects.toThrow('unauthenticated'));
  await screen.findAllByText(OFFLINE);
  restore();
  await carryOn(shop);
  await screen.findByText(farewell);
  await signedOutHere();
  expect(screen.queryByRole('button', { name: /^(Send code|Sign in)$/ })).toBeNull();
});

test('a deletion on a session that had ended asks for a sign-in, and that message ends with it', async () => {
  const { shop, user } = await openAccount();
  await waitFor(async () => expect((await user.get('/account')).language).toBe('en'));
  await press('Delete account');
  await user.post('/auth/sign-out', {});
  await press('Delete for good');
  await screen.findByText(/Your session has ended/);
  await signInOnScreen(shop);
  await screen.findByRole('button', { name: 'Delete account' });
  await gone('Sign in again to continue.');
});
