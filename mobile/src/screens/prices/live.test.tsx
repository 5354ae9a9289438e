import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { gone, launchApp } from '../../../test/app';
import { saveSlice, setAppState } from '../../../test/phone';
import { goOffline, openShop } from '../../../test/shop';
import { sockets } from '../../../test/socket';
import { httpClient } from '../../api/httpClient';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const REFERENCES = { xauUsd: 2600, usdTry: 35, eurTry: 36.5, xagUsd: 30 };
const gramAt = (sell) => ({ references: REFERENCES, overrides: { gram: { buy: sell - 50, sell } } });

async function liveShop() {
  const shop = await openShop({ live: true });
  await shop.setTime('2026-09-04T09:00:00Z');
  await shop.publish(gramAt(3000));
  return shop;
}

/** The app's socket, once it is open. */
const openSocket = () =>
  waitFor(() => {
    const open = [...sockets].filter((socket) => socket.readyState === socket.OPEN);
    expect(open.length).toBe(1);
    return open[0];
  });

// Not Jest's spies, which the testing library would take for fake timers.
const newestTimers = new Map();
for (const kind of ['setTimeout', 'setInterval']) {
  const start = globalThis[kind];
  globalThis[kind] = (run, ...rest) => {
    const timer = start(run, ...rest);
    newestTimers.set(run.name, { run, timer });
    return timer;
  };
}

/** Fires the newest timer of the named function ahead of its time. */
function fireTimer(name) {
  const { run, timer } = newestTimers.get(name);
  clearTimeout(timer);
  return act(async () => run());
}

test.each([
  ['', '₺3,000.00', '₺3,010.00'],
  ['prices/gram', '₺3,000.00', '₺3,010.00'],
  ['catalogue', /₺30,000/, /₺30,100/],
  ['cart', /₺30,000/, /₺30,100/],
  ['tools?tool=calculator', /₺9,000/, /₺9,030/],
])('/%s follows a publish without asking for prices', async (at, before, after) => {
  const shop = await liveShop();
  const fields = { category: 'jewellery', name: 'Külçe', grams: 10, purityMilli: 1000, laborFeeTry: 0 };
  const { id } = await shop.staff.post('/staff/products', { ...fields, stock: 5, visible: true });
  await saveSlice('cart', {
    lines: [{ productId: id, sizeId: null, qty: 1, name: 'Külçe', innerDiameterMm: null }],
  });
  await saveSlice('calculator', { rows: [{ id: 1, itemId: 'gram', qty: 3 }] });
  await launchApp({ at });
  await screen.findAllByText(before);
  httpClient.defaults.adapter = () => new Promise(() => {});
  await shop.publish(gramAt(3010));
  expect((await screen.findAllByText(after))[0]).toBeVisible();
});

test('the socket closes in the background, and a new one opens on return', async () => {
  await liveShop();
  await launchApp();
  const first = await openSocket();
  await setAppState('background');
  await waitFor(() => expect(sockets.size).toBe(0));
  await setAppState('active');
  expect(await openSocket()).not.toBe(first);
});

test('an open socket keeps no price fresh, not even with a message that was held up', async () => {
  const shop = await liveShop();
  await launchApp();
  const socket = await openSocket();
  await shop.publish(gramAt(3010));
  await screen.findByText('₺3,010.00');
  await shop.pass(121_000);
  await screen.findByText('Prices delayed');

  httpClient.defaults.adapter = () => new Promise(() => {});
  await act(async () => socket.emit('message', `{"time":${Date.parse('2026-09-04T09:00:10Z')}}`, false));
  expect(screen.getByText('Prices delayed')).toBeVisible();
});

test('ticks are saved to the device only now and then', async () => {
  const shop = await liveShop();
  await launchApp();
  const socket = await openSocket();
  await shop.publish(gramAt(3010));
  await screen.findByText('₺3,010.00');
  socket.pause();
  await shop.pass(15_000);
  await act(async () =>
    [111.11, 222.22].forEach((gramUsd) => socket.emit('message', JSON.stringify({ gramUsd }), false)),
  );
  await screen.findByText('$222.22');
  await waitFor(async () => expect(await AsyncStorage.getItem('persist:prices')).toContain('111.11'));
});

test('a silent socket gives way to the refresh, and is replaced', async () => {
  const shop = await liveShop();
  await launchApp();
  const silent = await openSocket();
  await screen.findByText('₺3,000.00');
  silent.pause();

  await shop.publish(gramAt(3010));
  await fireTimer('refreshInstead');
  await screen.findByText('₺3,010.00');

  await fireTimer('lose');
  await fireTimer('connect');
  httpClient.defaults.adapter = () => new Promise(() => {});
  await shop.publish(gramAt(3020));
  expect(await screen.findByText('₺3,020.00')).toBeVisible();
});

test('the 1D chart grows with each tick, and shows where the feed was silent', async () => {
  const shop = await liveShop();
  await launchApp({ at: 'prices/gram' });
  await screen.findByText('Today 12:00 · sell');
  for (const [minutes, sell] of [
    [5, 3020],
    [60, 3010],
  ]) {
    await shop.pass(minutes * 60_000);
    await shop.publish(gramAt(sell));
  }
  await screen.findByLabelText(
    /1 day\. From ₺3,000\.00 .* 12:00 to ₺3,010\.00 .* 13:05\. Low ₺3,000\.00, high ₺3,020\.00/,
  );
  expect(screen.getByText('Today 13:05 · sell')).toBeVisible();
  // The hours before the first price, and the silent one.
  expect(screen.getAllByTestId('chart-gap')).toHaveLength(2);
});

test("the shop's window stays awake, offers no way out, warns of an outage and recovers alone", async () => {
  const shop = await liveShop();
  await launchApp({ at: 'board' });
  fireEvent(await screen.findByTestId('window-table'), 'layout', {
    nativeEvent: { layout: { width: 1200, height: 600 } },
  });
  await screen.findByText('3,000.00');
  expect(screen.getAllByTestId('window-row')).toHaveLength(12);
  expect([...screen.queryAllByRole('button'), ...screen.queryAllByRole('tab')]).toHaveLength(0);
  expect(useKeepAwake).toHaveBeenCalled();

  const reconnect = goOffline();
  await fireTimer('refreshInstead');
  await screen.findByText('Offline');
  await shop.publish(gramAt(3010));
  reconnect();
  await screen.findByText('3,010.00');
  await gone('Offline');
});
