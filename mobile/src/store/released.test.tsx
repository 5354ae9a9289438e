// storage1.json is a device's storage as commit c89edf0 wrote it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { launchApp } from '../../test/app';
import storage from '../../test/released/storage1.json';
import { goOffline, openShop } from '../../test/shop';
import { createAppStore } from './createAppStore';

const fieldsOf = (saved) =>
  Object.fromEntries(
    Object.entries(JSON.parse(saved))
      .filter(([name]) => name !== '_persist')
      .map(([name, value]) => [name, JSON.parse(value)]),
  );

beforeEach(() => AsyncStorage.multiSet(Object.entries(storage)));

test("every field of the first release's storage is read back", async () => {
  const slices = Object.entries(storage).map(([key, saved]) => [
    key.replace('persist:', ''),
    fieldsOf(saved),
  ]);
  expect(slices).toHaveLength(7);
  const store = createAppStore();
  await waitFor(() => expect(store.getState()).toMatchObject(Object.fromEntries(slices)));
});

test.each([
  ['', /3,026\.41/],
  ['cart', /Burma Bilezik/],
  ['tools?tool=portfolio', /10\.5 g/],
  ['tools?tool=calculator', /Yarım|Half/],
])('offline, /%s shows what the first release saved', async (at, text) => {
  await openShop();
  goOffline();
  await launchApp({ at });
  expect(await screen.findAllByText(text)).not.toEqual([]);
});
