import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import '../../index';
import { ABOVE_3000, deviceBound, inboxOf, intercept, shopWithAlarms } from '../../test/alarms';
import { launchApp, press, signInOnScreen, type } from '../../test/app';
import { runBackgroundTasks, system, tapNotification, TASK_RESULT } from '../../test/notifications';
import { leaveAndReturn, phone, saveSlice, setAppState } from '../../test/phone';
import { goOffline, openShop } from '../../test/shop';

const ROSE = 'Gram gold rose above ₺3,000.00';
const titles = () => system.raised.map(({ content }) => content.title);
const inboxEmptied = (shop) => waitFor(async () => expect(await inboxOf(shop)).toEqual([]));
const keychainEmptied = () => waitFor(() => expect([...phone.keychain.keys()]).toEqual([]));

/** The app open on a phone that is bound to a customer with an alarm. */
async function launchWithAlarm({ at = 'alarms', permission = 'granted' } = {}) {
  const world = await shopWithAlarms(ABOVE_3000);
  system.permission = permission;
  await launchApp({ at, user: world.user });
  await deviceBound(world.shop);
  return { ...world, deviceToken: phone.keychain.get('device-token') };
}

async function closeApp() {
  await setAppState('background');
  screen.unmount();
  // Takes its turn after the app's last drain, so nothing of the app runs afterwards.
  await runBackgroundTasks();
}

test('acceptance check 3: with the app closed, the background task notifies and the e-mail arrives', async () => {
  const { shop, user, sellGramAt } = await shopWithAlarms();
  await launchApp({ at: 'alarms/edit?itemId=gram', user });
  await type('Target price', '3,000');
  await press('Save');
  await screen.findByRole('switch', { name: /Gram gold/, checked: true });
  await deviceBound(shop);
  await waitFor(async () => expect(await user.get('/account')).toMatchObject({ language: 'en' }));
  await closeApp();

  await sellGramAt(3010);
  expect(titles()).toEqual([]);
  expect([...system.scheduledTasks.values()]).toEqual([{ minimumInterval: 15 }]);
  expect(await runBackgroundTasks()).toEqual([TASK_RESULT.Success]);
  expect(titles()).toEqual([ROSE]);
  expect(system.raised[0].content.body).toMatch(/^The sell price reached ₺3,010\.00 \(.*\d\d:\d\d\)\.$/);
  await shop.runJobs();
  expect(await shop.mailTo(user.email)).toMatchObject([{ subject: `Price alarm: ${ROSE}` }]);

  await setAppState('active');
  await launchApp({ at: 'alarms' });
  await screen.findByRole('switch', { name: /Gram gold/, checked: false });
  expect(titles()).toEqual([ROSE]);
});

test('while the socket is up, the inbox is read only when the server says that it has something', async () => {
  const shop = await openShop({ live: true });
  await shop.publish();
  const user = await shop.customer();
  await user.post('/alarms', ABOVE_3000);
  const read = jest.fn((send) => send());
  intercept('/inbox', read);
  system.permission = 'granted';
  await launchApp({ at: 'alarms', user });
  await waitFor(() => expect(read).toHaveBeenCalledTimes(1));

  for (const sell of [2980, 2990]) {
    await shop.publish({ overrides: { gram: { buy: 2800, sell } } });
    await screen.findByText(new RegExp(`^Now ₺2,${sell - 2000}`));
  }
  expect(read).toHaveBeenCalledTimes(1);
  await shop.publish({ overrides: { gram: { buy: 2800, sell: 3010 } } });
  await waitFor(() => expect(titles()).toEqual([ROSE]));
});

test('without the socket the open app notifies with its next price refresh, and the list shows the firing', async () => {
  const { shop, sellGramAt } = await launchWithAlarm();
  await screen.findByRole('switch', { name: /Gram gold/, checked: true });
  await sellGramAt(3010);
  await screen.findByText(/^Fired .* at ₺3,010\.00$/, {}, { timeout: 60_000, interval: 500 });
  expect(screen.getByRole('switch', { name: /Gram gold/ })).not.toBeChecked();
  await inboxEmptied(shop);
  expect(titles()).toEqual([ROSE]);
});

test("the task writes in the language chosen in the app, not the phone's", async () => {
  await saveSlice('preferences', { language: 'tr' });
  const { sellGramAt } = await launchWithAlarm();
  await closeApp();
  await sellGramAt(3010);
  await runBackgroundTasks();
  expect(titles()).toEqual(['Gram altın ₺3.000,00 üzerine çıktı']);
});

test('the task and the open app draining together notify once, also when acknowledgements are lost', async () => {
  const { shop, sellGramAt } = await launchWithAlarm();
  const restore = intercept('/inbox/ack', (_send, fail) => fail());
  await sellGramAt(3010);
  await Promise.all([runBackgroundTasks(), leaveAndReturn(), runBackgroundTasks()]);
  await closeApp();
  expect(await inboxOf(shop)).toHaveLength(1);

  restore();
  await runBackgroundTasks();
  expect(await inboxOf(shop)).toEqual([]);
  expect(titles()).toEqual([ROSE]);
});

test('a task that finds no network or a locked keychain loses nothing', async () => {
  const { sellGramAt } = await launchWithAlarm();
  await closeApp();
  await sellGramAt(3010);
  const reconnect = goOffline();
  expect(await runBackgroundTasks()).toEqual([TASK_RESULT.Failed]);
  reconnect();
  getItemAsync.mockRejectedValueOnce(new Error('Locked'));
  expect(await runBackgroundTasks()).toEqual([TASK_RESULT.Failed]);
  await runBackgroundTasks();
  expect(titles()).toEqual([ROSE]);
});

test('a device that could not be bound at launch is bound later', async () => {
  const { shop, user } = await shopWithAlarms();
  const refuse = jest.fn((_send, fail) => fail());
  const restore = intercept('/device-token', refuse);
  await launchApp({ at: 'account', user });
  await waitFor(() => expect(refuse).toHaveBeenCalled());
  await expect(inboxOf(shop)).rejects.toThrow('401');
  restore();
  await leaveAndReturn();
  await deviceBound(shop);
});

test('without permission the task leaves the alarm, and the open app tells of it', async () => {
  const { shop, sellGramAt } = await launchWithAlarm({ permission: 'denied' });
  await setAppState('background');
  await sellGramAt(3010);
  await runBackgroundTasks();
  expect(await inboxOf(shop)).toHaveLength(1);
  await setAppState('active');
  await screen.findByText(`${ROSE}. The sell price reached ₺3,010.00`, { exact: false });
  await inboxEmptied(shop);
});

test.each(['open', 'closed'])('a tap opens that price with the app %s', async (state) => {
  const { sellGramAt } = await launchWithAlarm();
  if (state === 'closed') await closeApp();
  await sellGramAt(3010);
  await runBackgroundTasks();
  tapNotification(system.raised[0]);
  await setAppState('active');
  if (state === 'closed') await launchApp();
  await screen.findByRole('heading', { name: 'Gram gold' });
  await screen.findByRole('button', { name: 'Back' });
  expect(system.lastTap).toBeNull();
});

test('signing out revokes the session, unbinds the device and clears its notifications', async () => {
  const { shop, user, sellGramAt, deviceToken } = await launchWithAlarm({ at: 'account' });
  await sellGramAt(3010);
  await runBackgroundTasks();
  expect(system.tray).toHaveLength(1);
  await press('Sign out');
  await keychainEmptied();
  await waitFor(() => expect(user.get('/account')).rejects.toThrow('unauthenticated'));
  await expect(inboxOf(shop, deviceToken)).rejects.toThrow('401');
  expect([system.tray.length, system.scheduledTasks.size]).toEqual([0, 0]);
});

test('an offline sign-out is sent later, and nothing arrives meanwhile, not even a message on its way', async () => {
  const { shop, sellGramAt, deviceToken } = await launchWithAlarm({ at: 'account' });
  await runBackgroundTasks();
  let release;
  intercept('/inbox', async (send) => {
    const reply = await send();
    if (reply.data.includes('gram')) await new Promise((resume) => (release = resume));
    return reply;
  });
  await sellGramAt(3010);
  const task = runBackgroundTasks();
  await waitFor(() => expect(release).toBeDefined());

  const reconnect = goOffline();
  await press('Sign out');
  await waitFor(() => expect(phone.keychain.has('session-token')).toBe(false));
  reconnect();
  release();
  await task;
  await waitFor(() => expect([...phone.keychain.keys()]).toEqual(['signed-out-tokens']));
  expect(await inboxOf(shop, deviceToken)).toHaveLength(1);
  expect(await runBackgroundTasks()).toEqual([]);

  screen.unmount();
  await launchApp();
  await keychainEmptied();
  await expect(inboxOf(shop, deviceToken)).rejects.toThrow('401');
  expect(titles()).toEqual([]);
});

test('deleting the account asks first, reports a failure, and leaves nothing on the phone', async () => {
  const { shop, user, deviceToken } = await launchWithAlarm({ at: 'account' });
  await press('Delete account');
  await screen.findByText(
    /An order still on its way keeps your name, phone and address until it is delivered or cancelled/,
  );
  const restore = intercept('/account', (_send, fail) => fail());
  await press('Delete for good');
  await screen.findAllByText('Could not reach the shop. Check your connection.');
  expect(await inboxOf(shop)).toEqual([]);

  restore();
  await press('Delete account');
  await press('Delete for good');
  await keychainEmptied();
  await expect(user.get('/alarms')).rejects.toThrow('unauthenticated');
  await expect(inboxOf(shop, deviceToken)).rejects.toThrow('401');
});

test('after a reinstall the tokens left in the keychain fetch nothing and are dropped', async () => {
  const { sellGramAt } = await launchWithAlarm();
  await closeApp();
  await AsyncStorage.clear();
  await sellGramAt(3010);
  await runBackgroundTasks();
  await setAppState('active');
  await launchApp();
  await keychainEmptied();
  expect(titles()).toEqual([]);
});

test("the phone's next user gets their own alarms and none of the first user's", async () => {
  const { shop, sellGramAt, deviceToken } = await launchWithAlarm({ at: 'sign-in' });
  const next = await shop.customer('next@example.test');
  await next.post('/alarms', { ...ABOVE_3000, target: 3005 });
  await signInOnScreen(shop, next.email);
  await deviceBound(shop);
  expect(phone.keychain.get('device-token')).not.toBe(deviceToken);
  await sellGramAt(3010);
  await runBackgroundTasks();
  expect(titles()).toEqual(['Gram gold rose above ₺3,005.00']);
});
