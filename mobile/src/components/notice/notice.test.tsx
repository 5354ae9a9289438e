import { BUILT_IN_NOTICE } from '@gold-shop/core/prices/notice';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { getAdapter } from 'axios';
import { gone, launchApp, press } from '../../../test/app';
import { leaveAndReturn, phone, saveSlice, setAppState } from '../../../test/phone';
import { goOffline, openShop } from '../../../test/shop';
import { httpClient } from '../../api/httpClient';

const DELAYED = 'Prices delayed';
const PAUSED = 'Ordering is paused until prices are live again.';
const GRAM_SELL = '₺2,969.31';
const TEN_MINUTES = 600_000;

const button = (name, disabled) => screen.findByRole('button', { name, disabled });
const untilCached = (text) =>
  waitFor(async () => expect(await AsyncStorage.getItem('persist:prices')).toContain(text));

async function shopWithCart() {
  const shop = await openShop();
  const fields = { category: 'packaged_gram', name: 'Külçe', grams: 1, purityMilli: 995, laborFeeTry: 0 };
  const { id } = await shop.staff.post('/staff/products', { ...fields, stock: 5, visible: true });
  const lines = [{ productId: id, sizeId: null, qty: 1, name: fields.name, innerDiameterMm: null }];
  await saveSlice('cart', { lines });
  await shop.publish();
  return { shop, lines, user: await shop.customer() };
}

test.each([0, TEN_MINUTES, -TEN_MINUTES])(
  'with the phone %i ms off, Checkout, Cart, Prices and the server agree that 121 s is too old',
  async (clockSkewMs) => {
    phone.clockSkewMs = clockSkewMs;
    const { shop, lines, user } = await shopWithCart();
    await launchApp({ at: 'cart', user });
    await press('Checkout');
    await screen.findByText('This total is fixed for 60 seconds');
    expect(screen.queryByText(DELAYED)).toBeNull();

    await shop.pass(121_000);
    for (const action of ['Pay', 'Checkout']) {
      await button(action, true);
      await screen.findByText(DELAYED);
      await screen.findByText(PAUSED);
      await press('Back');
    }
    await screen.findByText(GRAM_SELL);
    await screen.findByText(DELAYED);
    await expect(user.post('/quotes', { lines })).rejects.toThrow('prices_delayed');

    await shop.publish();
    await leaveAndReturn();
    await gone(DELAYED);
  },
);

test('a reply that arrives late does not make old prices fresh again', async () => {
  const { shop } = await shopWithCart();
  await launchApp();
  await screen.findByText(GRAM_SELL);
  const send = getAdapter(httpClient.defaults.adapter);
  httpClient.defaults.adapter = () => new Promise(() => {});
  const heldUp = async (config) => {
    const reply = await send(config);
    await shop.pass(121_000);
    await screen.findByText(DELAYED);
    return reply;
  };
  await httpClient.get('/prices', { adapter: heldUp });
  await act(async () => {});
  expect(screen.getByText(DELAYED)).toBeVisible();
});

test('when every refresh fails, the prices stay, checkout is off, and they age', async () => {
  const { shop } = await shopWithCart();
  await launchApp({ at: 'cart' });
  await button('Checkout', false);
  const reconnect = goOffline();
  await leaveAndReturn();
  await screen.findByText('Ordering needs a connection to the shop.');
  await button('Checkout', true);

  await shop.pass(121_000);
  await screen.findByText(`Offline · ${DELAYED}`);
  reconnect();
  await press('Try again');
  await screen.findByText(PAUSED);
});

test('polling stops in the background, and on return the prices are asked for and aged at once', async () => {
  const { shop } = await shopWithCart();
  const [started, stopped] = [jest.spyOn(globalThis, 'setInterval'), jest.spyOn(globalThis, 'clearInterval')];
  await launchApp();
  await screen.findByText(GRAM_SELL);
  const poll = started.mock.results[started.mock.calls.findIndex(([, ms]) => ms === 15_000)].value;
  await setAppState('background');
  expect(stopped.mock.calls.some(([timer]) => timer === poll)).toBe(true);

  await shop.pass(121_000);
  const unanswered = jest.fn(() => new Promise(() => {}));
  httpClient.defaults.adapter = unanswered;
  await setAppState('active');
  await screen.findByText(DELAYED);
  expect(unanswered.mock.calls.map(([{ url }]) => url)).toContain('/prices');
});

test("an offline launch shows the cached prices, their date and the shop's notice from the first frame", async () => {
  const shop = await openShop();
  await shop.staff.patch('/staff/store', { disclaimerEn: 'Counter prices may differ.' });
  await shop.publish();
  await launchApp();
  await untilCached('Counter prices');
  screen.unmount();

  await shop.pass(24 * 3_600_000);
  httpClient.defaults.adapter = () => new Promise(() => {});
  await launchApp();
  for (const text of [GRAM_SELL, 'Counter prices may differ.', /^Last updated \d+ \w+ \d{4} \d\d:\d\d$/]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('a first launch with no network has the built-in notice, and an empty shop says so', async () => {
  await openShop();
  const reconnect = goOffline();
  await launchApp({ language: 'tr' });
  await screen.findByRole('button', { name: 'Tekrar dene' });
  expect(screen.getAllByText('Bağlantı yok')).toHaveLength(2);
  expect(screen.getByText(BUILT_IN_NOTICE.tr)).toBeVisible();
  reconnect();
  await press('Tekrar dene');
  await screen.findByText('Henüz fiyat yayımlanmadı');
});

test('an edited notice arrives with the next refresh as plain text, and a blank one falls back', async () => {
  const { shop } = await shopWithCart();
  await launchApp();
  for (const [disclaimerEn, expected] of [
    ['<b>Ask</b> {{us}}', '<b>Ask</b> {{us}}'],
    [' \u200b', BUILT_IN_NOTICE.en],
  ]) {
    await shop.staff.patch('/staff/store', { disclaimerEn });
    await leaveAndReturn();
    expect(await screen.findByText(expected)).toBeVisible();
  }
});

test.each([/^Prices are for information only/, /^For information only/])(
  '%s opens the sheet, which explains the figures and leads to the Store tab',
  async (notice) => {
    await shopWithCart();
    await launchApp({ at: 'cart' });
    await press(notice);
    for (const text of [
      /^Buy is what the shop pays/,
      /^Last updated/,
      'Not investment advice',
      'Only the locked total binds',
    ]) {
      await screen.findByText(text);
    }
    await press('Contact the shop');
    expect(await screen.findByRole('tab', { name: 'Store' })).toBeSelected();
  },
);

test('outside opening hours the banner says when the shop opens', async () => {
  const shop = await openShop();
  await shop.staff.patch('/staff/store', { hours: { mon: { open: '09:30', close: '19:00' } } });
  await shop.setTime('2030-01-05T20:00:00+03:00');
  await shop.publish();
  await shop.pass(TEN_MINUTES);
  await launchApp();
  expect(await screen.findByText('The shop is closed now. Opens on Monday at 09:30.')).toBeVisible();
});
