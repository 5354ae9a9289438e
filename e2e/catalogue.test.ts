import { expect } from 'vitest';
import { ok } from '../server/test/client';
import { addBracelet, addProduct, lineOf } from '../server/test/ordering';
import { control, press, see, shown, signIn, type } from './support/actions';
import { test } from './support/fixtures';

const PATIENT = { timeout: 30_000 };
const SIZES = [60, 62].map((innerDiameterMm) => ({ innerDiameterMm, stock: 5 }));

test('acceptance check 5: a signed-out heart opens sign-in, and the product is then in Favourites', async ({
  shop,
  open,
}) => {
  await addProduct(shop.staff, { name: 'Tektaş Yüzük' });
  await addBracelet(shop.staff);
  const page = await open({ at: 'catalogue' });
  await press(page, /^Burma Bilezik/);
  await press(page, 'Add to favourites');
  await signIn(page, shop);
  await control(page, 'Remove from favourites').waitFor();

  await press(page, 'Back');
  await press(page, 'Favourites');
  await control(page, 'Favourites', 'heading').waitFor();
  await see(page, 'Burma Bilezik');
  expect(await shown(page, 'Tektaş Yüzük').count()).toBe(0);

  await press(page, 'Remove from favourites: Burma Bilezik');
  await see(page, 'No favourites yet');
  await press(page, 'Undo');
  await see(page, 'Burma Bilezik');
});

test('acceptance check 6: a bracelet without a size shows the error in view, and the cart stays empty', async ({
  shop,
  open,
}) => {
  const bracelet = await addBracelet(shop.staff, SIZES);
  const page = await open({ at: `products/${bracelet.id}`, size: 'small' });
  await press(page, 'Add to cart');
  const error = page.getByRole('alert').filter({ hasText: 'Choose a size before adding' });
  const [tile, button] = [control(page, /^62 mm/, 'radio'), control(page, 'Add to cart')];
  const isAbove = async (upper, lower) => {
    const { y, height } = await upper.boundingBox();
    return y + height <= (await lower.boundingBox()).y;
  };
  await expect.poll(() => isAbove(tile, button), PATIENT).toBe(true);
  expect(await isAbove(control(page, 'Back'), error)).toBe(true);

  await press(page, 'Cart');
  await see(page, 'Your cart is empty');
  await press(page, 'Back');
  await tile.click();
  await error.waitFor({ state: 'hidden' });
  await button.click();
  await press(page, 'Cart, 1');
  await see(page, '62 mm (6.2)');
});

test('the guide chooses the size on the product that it was opened from', async ({ shop, open }) => {
  await addBracelet(shop.staff, SIZES);
  const page = await open({ at: 'catalogue' });
  await press(page, /^Burma Bilezik/);
  await press(page, 'Find my size');
  await type(page, 'Inside of the bangle', '6,1');
  await press(page, 'Choose 62 mm');
  await page.getByRole('radio', { name: /^62 mm/, checked: true }).waitFor();
  await press(page, 'Back');
  await expect.poll(() => page.url(), PATIENT).toBe(`${shop.url}/app/catalogue`);
});

test('search ignores case and Turkish letters, and % finds nothing', async ({ shop, open }) => {
  const [bracelet, coin] = ['İnce Bilezik', 'Çeyrek Altın'];
  await addBracelet(shop.staff, SIZES, { name: bracelet });
  await addProduct(shop.staff, { name: coin });
  const page = await open({ at: 'catalogue' });
  const found = () => shown(page, new RegExp(`^(${bracelet}|${coin})$`)).allTextContents();

  for (const [search, name] of [
    ['ince', bracelet],
    ['ALTIN', coin],
    ['BİLEZİK', bracelet],
    ['ceyrek altin', coin],
  ]) {
    await type(page, 'Search by name or code', search);
    await expect.poll(found, PATIENT).toEqual([name]);
  }
  await type(page, 'Search by name or code', '%');
  await see(page, 'No product matches that.');
});

test('a long catalogue comes in pages, follows prices without fetching a product, and keeps its place when products change', async ({
  shop,
  open,
}) => {
  const oldest = await addProduct(shop.staff, { name: 'Oldest', grams: 10, laborFeeTry: 0 });
  shop.clock.advance(1000);
  for (let number = 0; number < 70; number++) await addProduct(shop.staff, { name: `Bar ${number}` });
  shop.clock.advance(1000);
  await addProduct(shop.staff, { name: 'Newest' });

  const page = await open();
  const offsets = [];
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/products') offsets.push(searchParams.get('offset'));
  });
  await press(page, 'Catalogue', 'tab');
  await shown(page, /^Newest$/).hover();
  await expect
    .poll(() => page.mouse.wheel(0, 3000).then(() => shown(page, 'Oldest').count()), PATIENT)
    .toBe(1);
  expect(await shown(page, /^Bar \d+$/).count()).toBeLessThan(70);

  await ok(shop.staff.post('/staff/prices', { overrides: { gram: { buy: 2950, sell: 3000 } } }));
  await see(page, '₺29,850');
  expect(offsets).toEqual(['0', '60']);

  const top = async () => (await shown(page, /^Oldest/).boundingBox()).y;
  const before = await top();
  await ok(shop.staff.patch(`/staff/products/${oldest.id}`, { version: oldest.version, name: 'Oldest bar' }));
  await see(page, 'Oldest bar');
  expect(await top()).toBe(before);

  // A new product moves the others on by one place, which is at most one row.
  shop.clock.advance(1000);
  await addProduct(shop.staff, { name: 'Newer still' });
  await see(page, 'Products: 73');
  await page.waitForTimeout(500);
  expect(Math.abs((await top()) - before)).toBeLessThan(350);
});

test('a double tap adds one bracelet, and removes one cart line', async ({ shop, open }) => {
  const bracelet = await addBracelet(shop.staff, SIZES);
  const lines = [];
  for (const name of ['First', 'Second']) {
    lines.push({ ...lineOf(await addProduct(shop.staff, { name })), name, innerDiameterMm: null });
  }
  const page = await open({ at: `products/${bracelet.id}`, saved: { cart: { lines } } });
  await press(page, /^62 mm/, 'radio');
  await control(page, 'Add to cart').dblclick();
  await press(page, 'Cart, 3');
  await see(page, '₺3,054 each');
  await control(page, 'Remove: First').dblclick();
  await see(page, 'First is out of your cart');
  expect(await page.getByRole('button', { name: /^Remove: / }).count()).toBe(2);
});
