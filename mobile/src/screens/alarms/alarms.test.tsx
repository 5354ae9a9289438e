import { BUILT_IN_NOTICE } from '@gold-shop/core/prices/notice';
import { screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { ITEM_IDS } from '../../../../core/test/rows';
import { ABOVE_3000, intercept, loseReplies, shopWithAlarms } from '../../../test/alarms';
import { gone, launchApp, press, type } from '../../../test/app';
import { system } from '../../../test/notifications';
import { leaveAndReturn } from '../../../test/phone';
import { goOffline } from '../../../test/shop';

const LIMIT = 'You can have at most 10 active alarms. Turn one off first.';
const TWIN = 'You already have an alarm for this price and direction.';
const OFFLINE = 'Could not reach the shop. Check your connection.';
const NOTIFICATIONS_OFF = 'Notifications are off';
const GRAM_SWITCH = 'Gram gold · Sell, Above ₺3,000.00';
const TEN = ITEM_IDS.slice(0, 10).map((itemId) => ({ itemId, side: 'buy', direction: 'below', target: 1 }));

const alarmsOf = async (user) => (await user.get('/alarms')).items;
const expectTarget = (text) =>
  waitFor(() => expect(screen.getByLabelText('Target price')).toHaveDisplayValue(text));

async function saveTarget(text) {
  await type('Target price', text);
  await press('Save');
}

test('an alarm is set from an empty list, edited and deleted', async () => {
  const { user } = await shopWithAlarms();
  await launchApp({ at: 'alarms', user });
  await screen.findByText('No alarms yet. Set one from a price.');
  await press('New alarm');
  await screen.findByText('₺2,969.31');
  await screen.findByText('What the shop pays you');
  await screen.findByText(BUILT_IN_NOTICE.en, { exact: false });
  await type('Target price', '3.010,50');
  await screen.findByText('Tell me when the sell price of Gram gold rises above ₺3,010.50.');
  await screen.findByText('Now ₺2,969.31 · ₺41.19 to go (+1.39%)');
  expect(system.questions).toBe(0);
  await press('Save');

  await screen.findByText('Above ₺3,010.50');
  await screen.findByText('Now ₺2,969.31 · ₺41.19 to go (+1.39%)');
  expect(await alarmsOf(user)).toMatchObject([{ ...ABOVE_3000, target: 3010.5, active: true }]);
  await press(/Above ₺3,010.50/);
  await press('Target −5% from the price');
  await expectTarget('2820.84');
  await press('Save');
  await press(/Below ₺2,820.84/);
  expect(system.questions).toBe(1);

  await press('Delete alarm');
  await press('Delete');
  await screen.findByText('No alarms yet. Set one from a price.');
  expect(await alarmsOf(user)).toEqual([]);
});

test('a bad target and a lost connection each say so, and leaving asks first', async () => {
  const { user } = await shopWithAlarms();
  await launchApp({ at: 'alarms/edit', user });
  await press('Save');
  await screen.findByText('This is required');
  await saveTarget('0');
  await screen.findByText('Must be above zero');
  await saveTarget('3000.1234');
  await screen.findByText('At most 2 decimals');

  goOffline();
  await saveTarget('3000');
  await screen.findByText(OFFLINE);
  await press('Back');
  await press('Cancel');
  await expectTarget('3000');
  expect(await alarmsOf(user)).toEqual([]);
  expect(system.questions).toBe(0);
});

test('acceptance check 4: an eleventh active alarm is refused with the limit message', async () => {
  const { user } = await shopWithAlarms(...TEN);
  await launchApp({ at: 'alarms/edit', user });
  await saveTarget('3000');
  await screen.findByText(LIMIT);
  expect(await alarmsOf(user)).toHaveLength(10);

  await press('See my alarms');
  await press('Silver · Buy, Below ₺1.00', 'switch');
  await waitFor(async () => expect((await alarmsOf(user)).filter(({ active }) => active)).toHaveLength(9));
  await press('Back');
  await expectTarget('3000');
  await gone(LIMIT);
  await press('Save');
  await screen.findByRole('switch', { name: GRAM_SWITCH, checked: true });
});

test('the limit also stops an alarm from being turned on again, until a slot is free', async () => {
  const { user } = await shopWithAlarms(...TEN, { ...ABOVE_3000, active: false });
  await launchApp({ at: 'alarms', user });
  await press(GRAM_SWITCH, 'switch');
  await screen.findByText(LIMIT);
  await screen.findByRole('switch', { name: GRAM_SWITCH, checked: false });

  await user.delete(`/alarms/${(await alarmsOf(user)).at(-1).id}`);
  await leaveAndReturn();
  await gone(LIMIT);
});

test('a twin is refused, and the alarm that exists can be opened or given the new target', async () => {
  const { user } = await shopWithAlarms({ ...ABOVE_3000, active: false });
  await launchApp({ at: 'alarms', user });
  await press('New alarm');
  await saveTarget('3100');
  await screen.findByText(TWIN);
  await press('Open that alarm');
  await press('Cancel');
  await expectTarget('3100');
  await press('Open that alarm');
  await press('Leave without saving');
  await screen.findByRole('button', { name: 'Save and turn on' });
  await expectTarget('3000');

  await press('Back');
  await press('New alarm');
  await saveTarget('3100');
  await press('Give it this target');
  await screen.findByText('Above ₺3,100.00');
  expect(await alarmsOf(user)).toMatchObject([{ target: 3100, active: true }]);
});

test('a target already passed offers the other direction, and still saves', async () => {
  const { user } = await shopWithAlarms();
  await launchApp({ at: 'alarms/edit', user });
  await type('Target price', '2900');
  await screen.findByText(/already above this target. The alarm waits for the next crossing/);
  await press('Tell me when it falls below');
  await screen.findByText('Tell me when the sell price of Gram gold falls below ₺2,900.00.');
  await gone(/already above/);

  await press('Rises above', 'radio');
  await press('Save');
  await screen.findByText('Above ₺2,900.00');
  await screen.findByText('Now ₺2,969.31 · Already past the target');
  expect(await alarmsOf(user)).toMatchObject([{ direction: 'above', target: 2900 }]);
});

test('the ounce takes dollars or lira, a currency four decimals, and no target changes its meaning', async () => {
  const { user } = await shopWithAlarms();
  await launchApp({ at: 'alarms/edit?itemId=ons', user });
  await screen.findByText('$2,600.26');
  await type('Target price', '2700');
  await press('TRY', 'radio');
  await screen.findByText('₺91,009.10');
  await expectTarget('');
  await press('USD', 'radio');
  await expectTarget('2700');
  await press('Save');
  await screen.findByText('Above $2,700.00');

  await press('New alarm');
  await press('Item: Gram gold');
  await press('US dollar', 'radio');
  await press(/What the shop pays you/, 'radio');
  await saveTarget('35,1234');
  await screen.findByText('Above ₺35.1234');
  expect(await alarmsOf(user)).toMatchObject([
    { itemId: 'usd', side: 'buy', currency: 'TRY', target: 35.1234 },
    { itemId: 'ons', side: 'sell', currency: 'USD', target: 2700 },
  ]);
});

test('with permission denied the alarm is saved, and a banner leads to the settings until it is given', async () => {
  const { user } = await shopWithAlarms();
  system.answer = 'denied';
  await launchApp({ at: 'alarms/edit', user });
  await saveTarget('3000');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(await alarmsOf(user)).toHaveLength(1);
  await press('Send a test notification');
  await screen.findByText('This device could not show the notification.');
  expect(system.questions).toBe(1);

  system.permission = 'granted';
  await leaveAndReturn();
  await gone(NOTIFICATIONS_OFF);
  await press('Send a test notification');
  await waitFor(() => expect(system.raised).toMatchObject([{ content: { title: 'Test notification' } }]));
});

test('a second device is offered the question, and a muted Android channel counts as off', async () => {
  const { user } = await shopWithAlarms(ABOVE_3000);
  await launchApp({ at: 'alarms', user });
  await press('Allow notifications');
  await gone(NOTIFICATIONS_OFF);
  expect(system.permission).toBe('granted');
  if (Platform.OS !== 'android') return;

  system.channels.set('price-alarms', { importance: 2 });
  await leaveAndReturn();
  await screen.findByRole('button', { name: 'Open settings' });
});

test('the e-mail switch is saved, and moves back when it cannot be', async () => {
  const { user } = await shopWithAlarms();
  await launchApp({ at: 'account', user });
  await screen.findByText(user.email);
  await press(/Alarm e-mails/, 'switch');
  await waitFor(async () => expect(await user.get('/account')).toMatchObject({ alarmEmails: false }));
  await screen.findByRole('switch', { checked: false });

  goOffline();
  await press(/Alarm e-mails/, 'switch');
  await screen.findByText(OFFLINE);
  await screen.findByRole('switch', { checked: false });
});

test('a twin in another currency is named before it is replaced', async () => {
  const { user } = await shopWithAlarms({ ...ABOVE_3000, itemId: 'ons', currency: 'USD', target: 2700 });
  await launchApp({ at: 'alarms/edit?itemId=ons&currency=TRY', user });
  await saveTarget('95000');
  await screen.findByText('This would replace: Gold ounce · Sell, Above $2,700.00');
  await press('Give it this target');
  await screen.findByText('Above ₺95,000.00');
});

test('while the list is slow to reload, it and the editor already have the saved target', async () => {
  const { user } = await shopWithAlarms(ABOVE_3000);
  await launchApp({ at: 'alarms', user });
  await screen.findByText('Above ₺3,000.00');
  intercept('/alarms', () => new Promise(() => {}));
  await press(/Above ₺3,000.00/);
  await saveTarget('3200');
  await press(/Above ₺3,200.00/);
  await expectTarget('3200');
  await press('Save');
  await screen.findByRole('heading', { name: 'Alarms' });
  expect(await alarmsOf(user)).toMatchObject([{ target: 3200 }]);
});

test("another device's new target is never saved over", async () => {
  const { user } = await shopWithAlarms(ABOVE_3000);
  const [{ id }] = await alarmsOf(user);
  await launchApp({ at: `alarms/edit?alarmId=${id}`, user });
  await expectTarget('3000');
  await user.patch(`/alarms/${id}`, { target: 3100 });
  await leaveAndReturn();
  await expectTarget('3100');

  await press(/What the shop pays you/, 'radio');
  await user.patch(`/alarms/${id}`, { target: 3200 });
  await press('Save');
  await screen.findByText('Gram gold · Sell, Above ₺3,200.00');
  await expectTarget('3200');
  await press('Save');
  await screen.findByRole('heading', { name: 'Alarms' });
  expect(await alarmsOf(user)).toMatchObject([{ target: 3200, side: 'buy' }]);
});

test('a save and a delete whose replies were lost both succeed when pressed again', async () => {
  const { user } = await shopWithAlarms();
  await launchApp({ at: 'alarms/edit', user });
  let restore = loseReplies('/alarms');
  await saveTarget('3000');
  await screen.findByText(OFFLINE);
  restore();
  await press('Save');
  await press(/Above ₺3,000.00/);

  restore = loseReplies(`/alarms/${(await alarmsOf(user))[0].id}`);
  await press('Delete alarm');
  await press('Delete');
  await screen.findByText(OFFLINE);
  restore();
  await press('Delete alarm');
  await press('Delete');
  await screen.findByText('No alarms yet. Set one from a price.');
});

test('a fired alarm stays marked until the list has shown it, and one tap sets it again', async () => {
  const { user, sellGramAt } = await shopWithAlarms(ABOVE_3000, TEN[0]);
  await sellGramAt(3010);
  await launchApp({ user });
  await press('Alarms, 1');
  await screen.findByText('New');
  expect(screen.getAllByRole('switch')[0]).toHaveAccessibleName(GRAM_SWITCH);
  await waitFor(async () => expect((await alarmsOf(user))[1].fired).toBe('seen'));
  await press('Back');
  await press('Alarms');
  await screen.findByText(/^Fired .* at ₺3,010\.00$/);
  expect(screen.queryByText('New')).toBeNull();

  await press('Set again at ₺3,040.10');
  await screen.findByRole('switch', { name: 'Gram gold · Sell, Above ₺3,040.10', checked: true });
  await gone(/^Fired/);
});

test('a fired alarm that is edited no longer says that it fired', async () => {
  const { user, sellGramAt } = await shopWithAlarms(ABOVE_3000);
  await sellGramAt(3010);
  await launchApp({ at: 'alarms', user });
  await press(/Above ₺3,000.00/);
  await type('Target price', '3200');
  await press('Save and turn on');
  await screen.findByText('Above ₺3,200.00');
  expect(screen.queryByText(/^Fired/)).toBeNull();
});
