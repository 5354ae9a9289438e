import { screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { gone, launchApp, press, type } from '../../../test/app';
import { editProduct, loseNextReply, ONE_PIXEL, sizesOf } from '../../../test/products';
import { goOffline, openShop } from '../../../test/shop';
import { httpClient } from '../../api/httpClient';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(async () => ({
    assets: [{ uri: 'file:///dot.gif', fileName: 'dot.gif' }],
  })),
}));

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

const BRACELET = {
  ...RING,
  category: 'bracelet',
  grams: 25,
  purityMilli: 916,
  sizes: sizesOf({ 60: 1, 62: 2, 64: 1 }),
};

test("the bar shows the sizes' real prices, and a weight far from what it was is questioned", async () => {
  const { save } = await openEditor(BRACELET);
  await screen.findByText('₺52,578–₺58,018');
  await type('Weight, 62 mm', '2,04');
  await screen.findByText('₺6,449–₺58,018');
  await press('Save');
  await screen.findByText('62 mm: you typed 2.04 g; it was 20 g.');
  await press('Cancel');
  await type('Weight, 62 mm', '20,4');
  expect((await save()).sizes[1].grams).toBe(20.4);
});

test('saving a bracelet under another category asks before its sizes go', async () => {
  const { shop, record } = await openEditor(BRACELET);
  const sizesNow = async () => (await shop.staff.get(`/staff/products/${record.id}`)).sizes;
  await press('Jewellery', 'radio');
  await type('Stock', '1');
  await press('Save');
  await screen.findByText(/Sizes 60 · 62 · 64 mm will go, with their weights and their stock of 4/);
  await press('Cancel');
  expect(await sizesNow()).toEqual(record.sizes);
  await press('Save');
  await press('Delete the sizes and save');
  await screen.findByText('Saved');
  expect(await sizesNow()).toEqual([]);
});

describe('a stock correction', () => {
  test('is stored as typed when its reply is lost and the form is saved again with another change', async () => {
    const { save } = await openEditor({ ...RING, stock: 7 });
    await type('Stock', '4');
    loseNextReply('patch');
    await press('Save');
    await screen.findByText(/did not answer/);
    await type('Name', 'Tektaş');
    await press('Save');
    await screen.findByText('The form keeps yours: 4');
    expect(await save()).toMatchObject({ name: 'Tektaş', stock: 4 });
  });

  test('that a colleague made too is made once', async () => {
    const { shop, record, save } = await openEditor({ ...RING, stock: 9 });
    await type('Stock', '7');
    await editProduct(shop, record, { stock: 7 });
    expect((await save()).stock).toBe(7);
  });

  test('loses a piece that was sold at the counter meanwhile', async () => {
    const { shop, record, save } = await openEditor({ ...RING, stock: 9 });
    await type('Stock', '7');
    await shop.staff.post(`/staff/products/${record.id}/sold`, { qty: 1 });
    await press('Save');
    await screen.findByText('You typed 7; the form now has 6');
    expect((await save()).stock).toBe(6);
  });
});

test("a coin's weight and carat bring a proposal to follow its row, which gives the board's price", async () => {
  const { shop, save } = await openEditor();
  await press('Adornment', 'radio');
  const fields = { Name: 'Çeyrek', 'Stock code': 'Z-1', Weight: '1,75', 'Labour fee': '0', Stock: '3' };
  for (const [label, text] of Object.entries(fields)) await type(label, text);
  await press('Follow Quarter');
  await gone('This looks like a coin');
  await type('Coins in the pack', '5');
  await screen.findAllByText('The product does not match its board row');
  await type('Coins in the pack', '1');

  const { sell } = (await shop.visitor.get('/prices')).items.find(({ id }) => id === 'ceyrek');
  expect(await save()).toMatchObject({ code: 'Z-1', priceItemId: 'ceyrek', price: Math.round(sell) });
});
