import { fireEvent, screen } from '@testing-library/react-native';
import { gone, launchApp, press, signInOnScreen } from '../../test/app';
import { leaveAndReturn } from '../../test/phone';
import { goOffline, openShop } from '../../test/shop';
import { i18n } from '../i18n/i18n';
import { refreshPrices } from '../store/prices';

const heading = (name) => screen.findByRole('heading', { name });
const english = (key) => i18n.t(key, { lng: 'en' });
const flipSwitch = () => press(/./, 'switch');

test('a focused field is kept clear of the pinned bar, however tall that is', async () => {
  await openShop();
  await launchApp({ at: 'tools/holding' });
  const bar = await screen.findByTestId('pinned-footer');
  const clearanceAt = (height) => {
    fireEvent(bar, 'layout', { nativeEvent: { layout: { height } } });
    return screen.UNSAFE_root.findAll(({ props }) => props.bottomOffset).at(-1).props.bottomOffset;
  };
  expect([clearanceAt(80), clearanceAt(260)]).toEqual([160, 340]);
});

test('a staff form that was opened by its address leads back through the staff screens', async () => {
  const { staff } = await openShop();
  await launchApp({ at: 'staff/products/edit', user: staff });
  await screen.findByRole('button', { name: 'Save' });
  for (const title of ['productEdit.list.title', 'common.staff']) {
    await press('Back');
    await heading(english(title));
  }
  await press('Back');
  await screen.findByRole('tab', { name: /^Store/, selected: true });
});

test('a failed request is made again when prices show that the network is back', async () => {
  const shop = await openShop();
  const reconnect = goOffline();
  await launchApp({ at: 'alarms', user: await shop.customer() });
  await screen.findAllByText(english('errors.offline'));
  const { store } = screen.UNSAFE_root.findAll(({ props }) => props.store)[0].props;
  await store.dispatch(refreshPrices());
  reconnect();
  await store.dispatch(refreshPrices());
  await screen.findByText('No alarms yet. Set one from a price.');
  await gone(english('errors.offline'));
});

test("a failed save's banner goes when the connection is back", async () => {
  const shop = await openShop();
  await launchApp({ at: 'account', user: await shop.customer() });
  await screen.findByRole('switch', { disabled: false });
  const reconnect = goOffline();
  await flipSwitch();
  await screen.findAllByText(english('errors.offline'));
  await leaveAndReturn();
  await screen.findAllByRole('button', { name: 'Try again' });
  reconnect();
  await leaveAndReturn();
  await screen.findByRole('switch', { disabled: false });
  await gone(english('errors.offline'));
});

test('"sign in again" goes after signing in', async () => {
  const shop = await openShop();
  const user = await shop.customer();
  await launchApp({ at: 'account', user });
  await screen.findByRole('switch', { disabled: false });
  await user.post('/auth/sign-out', {});
  await flipSwitch();
  await signInOnScreen(shop);
  await screen.findByRole('switch', { disabled: false });
  expect(screen.queryAllByText(english('errors.unauthenticated'))).toHaveLength(0);
});
