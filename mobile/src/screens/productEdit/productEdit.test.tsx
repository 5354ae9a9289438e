import { screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { gone, launchApp, press, type } from '../../../test/app';
import { goOffline, openShop } from '../../../test/shop';
import { httpClient } from '../../api/httpClient';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(async () => ({
    assets: [{ uri: 'file:///dot.gif', fileName: 'dot.gif' }],
  })),
}));

const ONE_PIXEL = Buffer.from(
  '47494638396101000100800000ffd7000000002c00000000010001000002024401003b',
  'hex',
);

afterEach(() => jest.spyOn(globalThis, 'fetch').mockRestore());

async function openEditor(product) {
  const shop = await openShop();
  await shop.publish();
  const record = product && (await shop.staff.post('/staff/products', product));
  await launchApp({ at: `staff/products/edit${record ? `?productId=${record.id}` : ''}`, user: shop.staff });
  const save = async () => {
    await press('Save');
    await screen.findByText('Saved');
    return (await shop.staff.get('/staff/products')).items[0];
  };
  return { shop, record, save };
}

const RING = {
  category: 'jewellery',
  name: 'Yüzük',
  grams: 3,
  purityMilli: 585,
  laborFeeTry: 900,
  stock: 5,
  visible: true,
};

test('a bracelet needs a size; sizes are read as shops say them, and none is listed twice', async () => {
  const { save } = await openEditor();
  await type('Name', 'Burma');
  await type('Weight', '20');
  await type('Labour fee', '1500');
  await press('Save');
  await screen.findAllByText('A visible bracelet needs at least one size');

  await type('Size', '95');
  await press('Add the size');
  await screen.findByText('Must be 40–90 mm');
  await type('Size', '6,2');
  await screen.findByText('= 62 mm (6.2)');
  await press('Add the size');
  await type('Stock, 62 mm', '4');
  await type('Weight, 62 mm', '21,5');
  await type('Size', '62');
  await press('Add the size');
  await screen.findByText('This size is already listed');
  await press('Save');
  await screen.findByText('The size you typed is not added');
  await press('Cancel');

  await press('Range', 'radio');
  await type('First size', '60');
  await type('Last size', '6,4');
  await press('Add the sizes');
  await screen.findByText(/Already listed, left as it was: 62 mm/);
  expect((await save()).sizes).toMatchObject([
    { innerDiameterMm: 60, stock: 1, grams: null },
    { innerDiameterMm: 62, stock: 4, grams: 21.5 },
    { innerDiameterMm: 64, stock: 1, grams: null },
  ]);
});

test("a photo's bytes reach the server, with time to spare, and a failed upload can be tried again", async () => {
  const { save } = await openEditor(RING);
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ arrayBuffer: async () => new Uint8Array(ONE_PIXEL).buffer });
  const request = jest.spyOn(httpClient, 'request');
  await screen.findByText('Add images');
  const reconnect = goOffline();
  await press('Add images');
  await screen.findByText('dot.gif');
  reconnect();
  await press('Try again');
  await screen.findByLabelText('Image 1');
  await gone('dot.gif');

  expect((await save()).images).toHaveLength(1);
  const [[upload]] = request.mock.calls.filter(([{ url }]) => url === '/staff/images');
  expect(upload.timeout).toBeGreaterThan(120_000);
  const [[options]] = launchImageLibraryAsync.mock.calls;
  expect([options.preferredAssetRepresentationMode, options.quality < 1]).toEqual(['compatible', true]);
});

test('a save after another edit shows the current values and keeps what was typed', async () => {
  const { shop, record, save } = await openEditor(RING);
  await type('Name', 'Tektaş');
  await shop.staff.patch(`/staff/products/${record.id}`, {
    version: record.version,
    name: 'Alyans',
    stock: 4,
  });
  await press('Save');
  await screen.findByText('Was Yüzük, now Alyans');
  expect(screen.getByLabelText('Stock')).toHaveDisplayValue('4');
  expect(await save()).toMatchObject({ name: 'Tektaş', stock: 4 });
});

test('a size that was added but not saved is not lost without a question', async () => {
  await openEditor({ ...RING, category: 'bracelet', sizes: [{ innerDiameterMm: 60, stock: 1 }] });
  await type('Size', '64');
  await press('Add the size');
  await screen.findByLabelText('Stock, 64 mm');
  await press('Back');
  expect(await screen.findByText('Your changes are not saved')).toBeOnTheScreen();
});

test('a doubtful price and a size that was not added share one question', async () => {
  await openEditor({ ...RING, category: 'bracelet', sizes: [{ innerDiameterMm: 60, stock: 1 }] });
  await type('Fineness', '22');
  await type('Size', '64');
  await press('Save');
  await screen.findByText(/as soon as you save\. The size you typed is not added\./);
  await press('Sell it anyway');
  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});
