import { IMAGE_MAX_BYTES } from '@gold-shop/core/catalogue/catalogue';
import sharp from 'sharp';
import { expect } from 'vitest';
import { ok } from '../server/test/client';
import { addBracelet, addProduct, lineOf } from '../server/test/ordering';
import { pay } from '../server/test/payer';
import { control, gone, press, see, type } from './support/actions';
import { test } from './support/fixtures';

const size = (innerDiameterMm, stock) => ({ innerDiameterMm, stock });
const productsOf = async (shop) => (await ok(shop.staff.get('/staff/products'))).items;
const editorOf = (shop, { id }) => ({ at: `staff/products/edit?productId=${id}`, user: shop.staff });
const saved = (page) => see(page, /^Saved$/);

async function photo(name, width, bytes) {
  const jpeg = await sharp({ create: { width, height: 200, channels: 3, background: 'gold' } })
    .withExif({ IFD0: { Make: 'A camera' } })
    .jpeg()
    .toBuffer();
  return { name, mimeType: 'image/jpeg', buffer: Buffer.concat([jpeg], bytes) };
}

async function startRing(shop, open) {
  const page = await open({ at: 'staff/products', user: shop.staff });
  await press(page, 'New product');
  await press(page, 'Jewellery', 'radio');
  for (const [label, text] of Object.entries({
    Name: 'Yüzük',
    Weight: '2,5',
    'Labour fee': '1,200',
    Stock: '3',
  }))
    await type(page, label, text);
  await press(page, '14 carat', 'radio');
  return page;
}

test('a new product takes photos of up to 10 MB, in the order chosen and without their metadata', async ({
  shop,
  open,
}) => {
  const page = await startRing(shop, open);
  await see(page, '₺5,543');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Add images')]);
  await chooser.setFiles([
    await photo('first.jpg', 300),
    await photo('huge.jpg', 350, IMAGE_MAX_BYTES + 1),
    { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no picture') },
    await photo('second.jpg', 400),
    await photo('largest.jpg', 500, IMAGE_MAX_BYTES),
  ]);
  await see(page, 'The image is over the limit of 10 MB.');
  await see(page, 'The image could not be read.');
  await press(page, 'Move image 3 earlier');
  await control(page, 'Remove image 1').dblclick();
  await press(page, 'Save');
  await see(page, 'Stock 3');

  const [product] = await productsOf(shop);
  expect(product).toMatchObject({
    name: 'Yüzük',
    grams: 2.5,
    purityMilli: 585,
    laborFeeTry: 1200,
    price: 5543,
  });
  const stored = await Promise.all(
    product.images.map(async (path) => sharp(await (await fetch(shop.url + path)).arrayBuffer()).metadata()),
  );
  expect(stored.map(({ width, exif }) => [width, exif])).toEqual([
    [500, undefined],
    [400, undefined],
  ]);
});

test('saving again after a lost answer makes no second product', async ({ shop, open }) => {
  const page = await startRing(shop, open);
  await page.route('**/staff/products', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, 'Save');
  await see(page, 'Could not reach the shop.');
  await press(page, 'Save');
  await saved(page);
  expect(await productsOf(shop)).toHaveLength(1);
});

test('a held size names its order, and a sale during the edit is never undone', async ({ shop, open }) => {
  const bracelet = await addBracelet(shop.staff, [size(60, 5), size(62, 2)]);
  const buyer = await shop.buyer();
  const order = await buyer.place(lineOf(bracelet, 2), { ...lineOf(bracelet), sizeId: bracelet.sizes[1].id });
  const page = await open(editorOf(shop, bracelet));
  await see(page, '2 held for an order awaiting payment');
  await type(page, 'Name', 'Renamed');
  await press(page, 'Remove 60 mm');
  await press(page, 'Save');
  await see(page, `These pieces are held for a pending order: #${order.number}`);

  await press(page, 'Put back: 60 mm');
  await type(page, 'Stock, 60 mm', '9');
  await pay(order);
  await press(page, 'Save');
  await see(page, 'Was 5, now 3');
  await see(page, 'You typed 9; the form now has 7');
  expect(await control(page, 'Stock, 62 mm', 'textbox').inputValue()).toBe('1');
  await press(page, 'Back');
  await see(page, 'Your changes are not saved');
  await press(page, 'Cancel');
  await press(page, 'Save');
  await saved(page);
  expect(await productsOf(shop)).toMatchObject([{ name: 'Renamed', sizes: [size(60, 7), size(62, 1)] }]);
});

test('a price below the buy-back value is warned of, and asked about before it goes on sale', async ({
  shop,
  open,
}) => {
  await shop.publish({ overrides: { has: { buy: 3200, sell: 3300 } } });
  const page = await open(editorOf(shop, await addProduct(shop.staff)));
  await see(page, 'It sells for ₺3,054, and you would pay ₺3,184 to buy it back.');
  await press(page, 'Save');
  await see(page, 'Customers cannot order it while its price is under the buy-back value.');
  await press(page, 'Cancel');
  await type(page, 'Labour fee', '230');
  await gone(page, 'The price is below the buy-back value');
});

test('a product is found by search and hidden, and only staff still see it', async ({ shop, open }) => {
  await addProduct(shop.staff, { name: 'Çeyrek Altın' });
  await addBracelet(shop.staff);
  const page = await open({ at: 'staff/products', user: shop.staff });
  await see(page, 'Burma Bilezik');
  await type(page, 'Search by name or code', 'ceyrek');
  await gone(page, 'Burma Bilezik');
  await press(page, /^Çeyrek Altın/);
  await press(page, /^Show in the catalogue/, 'switch');
  await press(page, 'Save');
  await control(page, /^Çeyrek Altın.*Hidden/).waitFor();
  expect((await ok(shop.visitor.get('/products'))).items).toMatchObject([{ name: 'Burma Bilezik' }]);
});
