import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, createSlice } from '@reduxjs/toolkit';
import { screen, waitFor } from '@testing-library/react-native';
import { persistStore } from 'redux-persist';
import { ITEM_IDS } from '../../../core/test/rows';
import { launchApp, press, type } from '../../test/app';
import { phone, saveSlice } from '../../test/phone';
import { openShop } from '../../test/shop';
import { httpClient } from '../api/httpClient';
import { keptOnDevice } from './deviceStorage';

const PORTFOLIO = { holdings: [{ id: 'a', itemId: 'ceyrek', qty: 2, unitCost: 5000 }] };
const HOLDING = 'Quarter · 2 pc';
const AT_PORTFOLIO = { at: 'tools?tool=portfolio' };

const [read, write] = [AsyncStorage.getItem, AsyncStorage.setItem].map((call) =>
  call.getMockImplementation(),
);
const bytesOf = (slice) => read(`persist:${slice}`);
const stored = (slice, text) => waitFor(async () => expect(await bytesOf(slice)).toContain(text));
const writesTo = (slice) =>
  AsyncStorage.setItem.mock.calls.filter(([key]) => key === `persist:${slice}`).map(([, value]) => value);

/** Runs `step` ahead of each read of a slice, to delay it or make it fail. */
function beforeReading(slice, step) {
  AsyncStorage.getItem.mockImplementation(async (key) => {
    if (key === `persist:${slice}`) await step();
    return read(key);
  });
}

function gate() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  return { open, opened };
}

afterEach(() => {
  AsyncStorage.getItem.mockImplementation(read);
  AsyncStorage.setItem.mockImplementation(write);
});

describe('with a saved holding', () => {
  let shop, savedBytes;
  beforeEach(async () => {
    shop = await openShop();
    await shop.publish();
    await saveSlice('portfolio', PORTFOLIO);
    savedBytes = await bytesOf('portfolio');
  });
  const holdingReturnsUnchanged = async () => {
    await screen.findByText(HOLDING);
    await waitFor(() => expect(writesTo('portfolio').length).toBeGreaterThan(1));
    expect(new Set(writesTo('portfolio'))).toEqual(new Set([savedBytes]));
  };

  test('a 6 s read allows no edit meanwhile, and changes no stored byte', async () => {
    const { open, opened } = gate();
    beforeReading('portfolio', () => Promise.all([opened, new Promise((done) => setTimeout(done, 6000))]));
    await launchApp(AT_PORTFOLIO);
    await screen.findByText(/^Reading what is saved/);
    expect(screen.queryByText('Add holding')).toBeNull();
    open();
    await holdingReturnsUnchanged();
  });

  test('a read that fails once changes no stored byte', async () => {
    beforeReading('portfolio', jest.fn().mockRejectedValueOnce(new Error('Database is locked')));
    await launchApp(AT_PORTFOLIO);
    await holdingReturnsUnchanged();
  });

  test('browsing every chart and product stores none of it, so a 2 MB row limit loses nothing', async () => {
    AsyncStorage.getItem.mockImplementation(async (key) => {
      const row = await read(key);
      if (row?.length > 2 * 1024 * 1024) throw new Error('Row too big to fit into CursorWindow');
      return row;
    });
    const bar = {
      category: 'packaged_gram',
      grams: 1,
      purityMilli: 995,
      laborFeeTry: 0,
      stock: 5,
      visible: true,
    };
    const products = [];
    for (const name of ['Bar A', 'Bar B'])
      products.push(await shop.staff.post('/staff/products', { ...bar, name }));
    const line = { productId: products[0].id, sizeId: null, qty: 3, name: 'Bar A', innerDiameterMm: null };
    await saveSlice('cart', { lines: [line], lastPurchaseId: null });

    const charts = new Set();
    const counter = httpClient.interceptors.response.use((reply) => {
      charts.add(`${reply.config.url} ${reply.config.params?.range}`);
      return reply;
    });
    const ranges = { '1W': '1 week', '1M': '1 month', '3M': '3 months', '1Y': '1 year' };
    for (const id of ITEM_IDS) {
      await launchApp({ at: `prices/${id}` });
      for (const [range, name] of Object.entries(ranges)) {
        await press(name, 'radio');
        await waitFor(() => expect(charts).toContain(`/prices/${id}/history ${range}`));
      }
      screen.unmount();
    }
    httpClient.interceptors.response.eject(counter);
    for (const { id, name } of products) {
      await launchApp({ at: `products/${id}` });
      await screen.findAllByText(name);
      screen.unmount();
    }

    const everWritten = AsyncStorage.setItem.mock.calls.map(([, value]) => value);
    expect(everWritten.filter((row) => row.length > 20_000 || /\bdate\b|laborFeeTry/.test(row))).toEqual([]);
    await launchApp(AT_PORTFOLIO);
    await holdingReturnsUnchanged();
    screen.unmount();
    await launchApp({ at: 'cart' });
    await screen.findByDisplayValue('3');
  });
});

test('a slow read of cached prices does not replace newer ones', async () => {
  const shop = await openShop();
  await shop.publish();
  await saveSlice('prices', { board: await shop.visitor.get('/prices') });
  await shop.publish({ overrides: { gram: { buy: 2900, sell: 3012.34 } } });
  const { open, opened } = gate();
  beforeReading('prices', () => opened);
  await launchApp({ at: 'tools' });
  await screen.findAllByText('₺3,012.34');
  open();
  await stored('prices', '3012.34');
});

test('a failed write is shown, and goes through once the device has room', async () => {
  await openShop();
  await launchApp({ at: 'tools/holding' });
  await type('Quantity', '12.75');
  AsyncStorage.setItem.mockImplementation(() => Promise.reject(new Error('Disk full')));
  const complaint = jest.spyOn(console, 'error').mockImplementation(() => {});
  await press('Save');
  await screen.findByText(/^Could not save on this device/);
  AsyncStorage.setItem.mockImplementation(write);
  await stored('portfolio', '12.75');
  complaint.mockRestore();
});

test("after a reinstall, an earlier install's staff token is deleted and opens nothing", async () => {
  phone.keychain.set('session-token', (await openShop()).staff.token);
  await launchApp({ at: 'staff/store' });
  await waitFor(() => expect(phone.keychain.has('session-token')).toBe(false));
  expect(screen.getByText('Sign in to see this.')).toBeVisible();
});

test('a storage error is no reinstall', async () => {
  const { staff } = await openShop();
  const failing = jest.fn().mockRejectedValue(new Error('I/O error'));
  beforeReading('session', failing);
  await launchApp({ at: 'store', user: staff });
  const readsAtLaunch = failing.mock.calls.length;
  await waitFor(() => expect(failing.mock.calls.length).toBeGreaterThan(readsAtLaunch));
  failing.mockResolvedValue(undefined);
  await screen.findByText('Staff area');
  expect(phone.keychain.get('session-token')).toBe(staff.token);
});

describe('a change of format', () => {
  const slice = createSlice({ name: 'weights', initialState: { grams: [] }, reducers: {} });
  const inGrams = ({ milligrams, ...rest }) => ({
    ...rest,
    grams: milligrams.map((weight) => weight / 1000),
  });

  async function start(migrations) {
    const store = configureStore({ reducer: keptOnDevice(slice, { migrations }), middleware: () => [] });
    const persistor = persistStore(store);
    await new Promise(setImmediate);
    await persistor.flush();
    return store.getState();
  }

  test('runs its step on saved data once', async () => {
    await saveSlice('weights', { milligrams: [2500] });
    const step = jest.fn(inGrams);
    expect((await start({ 2: step })).grams).toEqual([2.5]);
    expect((await start({ 2: step })).grams).toEqual([2.5]);
    expect(step).toHaveBeenCalledTimes(1);
  });

  test('leaves the data alone when its step fails, and when an older app starts', async () => {
    await saveSlice('weights', { milligrams: [2500] });
    await start({ 2: ({ misspelt }) => inGrams(misspelt) });
    expect((await start({ 2: inGrams })).grams).toEqual([2.5]);
    const newer = await bytesOf('weights');
    await start({});
    expect(await bytesOf('weights')).toBe(newer);
  });

  test('sets damaged data aside before starting afresh', async () => {
    await write('persist:weights', '{"grams":"[2.');
    expect(await start({})).toMatchObject({ grams: [], _persist: { rehydrated: true } });
    expect(await bytesOf('weights:unreadable')).toBe('{"grams":"[2.');
  });
});
