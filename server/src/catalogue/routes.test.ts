import { randomUUID } from 'node:crypto';
import { productPageSchema } from '@gold-shop/core/catalogue/schemas';
import { expect, vi } from 'vitest';
import { ok } from '../../test/client';
import { onPostgres } from '../../test/database';
import { test } from '../../test/fixtures';
import { addBracelet, addProduct } from '../../test/ordering';

const namesAt = async (client, path) => (await ok(client.get(path))).items.map(({ name }) => name);
const search = (shop, q) => namesAt(shop.visitor, `/products?${new URLSearchParams({ q })}`);
const edit = (shop, { id, version }, change) =>
  ok(shop.staff.patch(`/staff/products/${id}`, { version, ...change }));
const gramAt = (sell) => ({ overrides: { gram: { buy: sell - 50, sell } } });

test('search ignores case, Turkish letters and word order, and has no wildcards', async ({ shop }) => {
  await addBracelet(shop.staff, undefined, { name: 'İnce Bilezik' });
  await addProduct(shop.staff, { name: 'Çeyrek Altın' });

  for (const q of ['ince', 'BİLEZİK', 'BILEZIK', 'bile'])
    expect(await search(shop, q)).toEqual(['İnce Bilezik']);
  for (const q of ['ALTIN', 'ceyrek altin', ' altın  çeyrek '])
    expect(await search(shop, q)).toEqual(['Çeyrek Altın']);
  for (const q of ['%', '_', '.*', 'ince altın']) expect(await search(shop, q)).toEqual([]);
  expect(await search(shop, '')).toHaveLength(2);
});

test('a search for a plain word finds the name that softens its last letter', async ({ shop }) => {
  await addProduct(shop.staff, { name: 'NİŞAN YÜZÜĞÜ' });
  await addBracelet(shop.staff, undefined, { name: 'Trabzon Bileziği, hasır' });

  for (const q of ['yüzük', 'nisan yuzugu']) expect(await search(shop, q)).toEqual(['NİŞAN YÜZÜĞÜ']);
  for (const q of ['hasır bilezik', 'Bileziği,'])
    expect(await search(shop, q)).toEqual(['Trabzon Bileziği, hasır']);
});

test('pages run newest first, and filters combine', async ({ shop }) => {
  for (const name of ['A', 'B', 'C', 'D', 'E']) {
    shop.clock.advance(1000);
    await addProduct(shop.staff, { name, category: name === 'C' ? 'jewellery' : 'adornment' });
  }
  expect(await ok(shop.visitor.get('/products?limit=2&offset=1'))).toMatchObject({
    items: [{ name: 'D' }, { name: 'C' }],
    total: 5,
  });
  expect(await ok(shop.visitor.get('/products?offset=9'))).toEqual({ items: [], total: 5 });
  expect(await namesAt(shop.visitor, '/products?category=adornment&offset=2')).toEqual(['B', 'A']);
  expect(await namesAt(shop.visitor, '/products?category=adornment&q=c')).toEqual([]);
  expect(await namesAt(shop.visitor, '/products?category=&q=&limit=&offset=&size=')).toHaveLength(5);
});

test('a malformed query names its field', async ({ shop }) => {
  for (const [field, value] of Object.entries({ limit: 101, offset: -1, category: 'watch', size: 'big' })) {
    expect(await shop.visitor.get(`/products?${field}=${value}`)).toMatchObject({
      status: 400,
      body: { fields: [{ field }] },
    });
  }
});

test('prices follow each publish and each size, and are null before the first', async ({ shop }) => {
  const { id } = await addBracelet(shop.staff, [
    { innerDiameterMm: 64, stock: 1, grams: 21.5 },
    { innerDiameterMm: 60, stock: 0, grams: 19 },
    { innerDiameterMm: 62, stock: 2 },
  ]);
  const read = () => ok(shop.visitor.get(`/products/${id}`));
  expect((await read()).price).toBeNull();

  await shop.publish(gramAt(3000));
  expect(await read()).toMatchObject({
    price: 56_460,
    stock: 3,
    sizes: [
      { innerDiameterMm: 60, price: 53_712 },
      { innerDiameterMm: 62, price: 56_460, grams: null },
      { innerDiameterMm: 64, price: 60_582 },
    ],
  });
  await shop.publish(gramAt(3100));
  const page = await ok(shop.visitor.get('/products'));
  expect(page.items[0].price).toBe(58_292);
  // These replies skip the schema on the way out, so nothing else would notice a stray field.
  expect(productPageSchema.parse(page)).toEqual(page);
});

test('a hidden product is there for staff only', async ({ shop }) => {
  const shown = await addProduct(shop.staff, { name: 'Shown' });
  const hidden = await addProduct(shop.staff, { name: 'Hidden' });
  expect(await namesAt(shop.visitor, '/products')).toHaveLength(2);
  await edit(shop, hidden, { visible: false });

  expect(await namesAt(shop.visitor, '/products')).toEqual(['Shown']);
  expect((await shop.visitor.get(`/products/${hidden.id}`)).status).toBe(404);
  const ids = [hidden.id, shown.id, shown.id, randomUUID(), 'nonsense'].join();
  expect(await namesAt(shop.visitor, `/products?ids=${ids}`)).toEqual(['Shown']);
  expect(await namesAt(shop.staff, '/staff/products?q=hid')).toEqual(['Hidden']);
  expect((await shop.staff.get(`/staff/products/${randomUUID()}`)).status).toBe(404);
});

test('the size filter and its choices follow the stock', async ({ shop }) => {
  const sizes = (stock) => [
    { innerDiameterMm: 62, stock },
    { innerDiameterMm: 58, stock: 1 },
  ];
  const bracelet = await addBracelet(shop.staff, sizes(0));
  await addBracelet(shop.staff, [{ innerDiameterMm: 70, stock: 1 }], { visible: false });
  expect(await ok(shop.visitor.get('/product-sizes'))).toEqual({ items: [58] });
  expect(await namesAt(shop.visitor, '/products?size=62')).toEqual([]);

  await edit(shop, bracelet, { sizes: sizes(1) });
  expect(await ok(shop.visitor.get('/product-sizes'))).toEqual({ items: [58, 62] });
  expect(await namesAt(shop.visitor, '/products?size=62')).toEqual([bracelet.name]);
});

test('a hand is offered every size that goes on with under 2 mm to spare', async ({ shop }) => {
  for (const mm of [60, 61, 62, 63])
    await addBracelet(shop.staff, [{ innerDiameterMm: mm, stock: 1 }], { name: `${mm}` });
  expect((await namesAt(shop.visitor, '/products?fits=60.5')).sort()).toEqual(['61', '62']);
});

test('staff filter by sold out and hidden, together with a search by code', async ({ shop }) => {
  await addProduct(shop.staff, { name: 'On sale', code: 'A-1' });
  await addProduct(shop.staff, { name: 'Gone', code: 'A-2', stock: 0 });
  await addBracelet(shop.staff, undefined, { name: 'Hidden', visible: false });
  expect(await namesAt(shop.staff, '/staff/products?only=sold_out')).toEqual(['Gone']);
  expect(await namesAt(shop.staff, '/staff/products?only=hidden')).toEqual(['Hidden']);
  expect(await namesAt(shop.staff, '/staff/products?only=sold_out&q=a1')).toEqual([]);
  expect(await search(shop, 'a1')).toEqual(['On sale']);
});

test("favourites are each customer's own, latest first, and safe to repeat", async ({ shop }) => {
  const [first, second] = [
    await addProduct(shop.staff, { name: 'First' }),
    await addProduct(shop.staff, { name: 'Second' }),
  ];
  const [customer, other] = [
    await shop.signedIn('one@example.test'),
    await shop.signedIn('two@example.test'),
  ];
  for (const { id } of [first, second, first]) {
    shop.clock.advance(1000);
    expect((await customer.put(`/favourites/${id}`)).status).toBe(204);
  }
  expect((await customer.put(`/favourites/${randomUUID()}`)).status).toBe(404);
  expect((await other.delete(`/favourites/${first.id}`)).status).toBe(204);
  expect(await namesAt(customer, '/favourites')).toEqual(['Second', 'First']);
  expect(await namesAt(other, '/favourites')).toEqual([]);

  await ok(customer.delete(`/favourites/${first.id}`));
  const hidden = await edit(shop, second, { visible: false });
  expect(await namesAt(customer, '/favourites')).toEqual([]);
  await edit(shop, hidden, { visible: true });
  expect(await namesAt(customer, '/favourites')).toEqual(['Second']);

  await ok(customer.delete('/account'));
  expect(await namesAt(await shop.signedIn('one@example.test'), '/favourites')).toEqual([]);
});

test.runIf(onPostgres)('a new product and an edit show on another server', async ({ shop, openShop }) => {
  const other = await openShop();
  expect(await namesAt(other.visitor, '/products')).toEqual([]);
  const product = await addProduct(shop.staff, { name: 'Old' });
  await vi.waitFor(
    async () => expect(await namesAt(other.visitor, '/products?q=old')).toEqual(['Old']),
    10_000,
  );
  await edit(shop, product, { name: 'New' });
  await vi.waitFor(async () => expect(await namesAt(other.visitor, '/products?q=old')).toEqual([]), 10_000);
  expect((await ok(other.visitor.get(`/products/${product.id}`))).name).toBe('New');
});
