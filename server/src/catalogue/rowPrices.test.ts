import { buyBackAbovePrice } from '@gold-shop/core/catalogue/buyBack';
import fc from 'fast-check';
import { expect } from 'vitest';
import { withFacts } from '../../../core/test/rows';
import { ok } from '../../test/client';
import { addBracelet, addProduct, lineOf, MINUTE, test } from '../../test/ordering';
import { REFERENCES } from '../../test/shop';
import { findUnderBuyBack } from './underBuyBack';

const DEALER = {
  has: { buy: 6601.95, sell: 6624.01 },
  gram: { buy: 6568.94, sell: 6643.88 },
  ayar22: { buy: 6005.77, sell: 6206.56 },
  ceyrek: { buy: 10_761, sell: 10_829 },
};
const QUARTER = { category: 'adornment', grams: 1.754, purityMilli: 916, laborFeeTry: 0 };
const listed = async (client, path, field = 'name') =>
  (await ok(client.get(path))).items.map((item) => item[field]);

test("a product that follows a row costs what the board says, and staff see the coin that doesn't", async ({
  shop,
}) => {
  await shop.publish({ overrides: DEALER, confirm: true });
  const byFormula = await addProduct(shop.staff, { ...QUARTER, name: 'By formula' });
  const coin = await addProduct(shop.staff, { ...QUARTER, priceItemId: 'ceyrek' });
  const pack = await addProduct(shop.staff, {
    ...QUARTER,
    grams: 8.77,
    priceItemId: 'ceyrek',
    priceItemQty: 5,
    laborFeeTry: 55,
  });
  const bracelet = await addBracelet(shop.staff, undefined, { priceItemId: 'ayar22' });
  expect([byFormula, coin, pack, bracelet].map(({ price }) => price)).toEqual([
    10_674, 10_829, 54_200, 125_631,
  ]);

  const buyer = await shop.buyer();
  expect((await ok(buyer.quote(lineOf(coin)))).total).toBe(10_829);
  expect((await buyer.quote(lineOf(byFormula))).body.code).toBe('under_buy_back');
  expect(await listed(shop.staff, '/staff/products?only=unorderable')).toEqual(['By formula']);

  await ok(
    shop.staff.patch(`/staff/products/${byFormula.id}`, {
      version: byFormula.version,
      priceItemId: 'ceyrek',
    }),
  );
  expect((await ok(shop.visitor.get(`/products/${byFormula.id}`))).price).toBe(10_829);
  expect(await listed(shop.staff, '/staff/products?only=unorderable')).toEqual([]);
});

test('staff see a product whose own row has gone late', async ({ shop }) => {
  await addProduct(shop.staff);
  await addProduct(shop.staff, { ...QUARTER, name: 'Quarter', priceItemId: 'ceyrek' });
  await shop.publish({ overrides: { ceyrek: { buy: 4800, sell: 4900 } } });
  shop.clock.advance(3 * MINUTE);
  await shop.publish({ references: { ...REFERENCES, xauUsd: REFERENCES.xauUsd * 1.02 } });
  expect(await listed(shop.staff, '/staff/products?only=unorderable')).toEqual(['Quarter']);
});

test('only a gold or coin row can be followed', async ({ shop }) => {
  const { id, version } = await addProduct(shop.staff);
  for (const priceItemId of ['usd', 'gumus', 'ons', 'nothing']) {
    expect(await shop.staff.patch(`/staff/products/${id}`, { version, priceItemId })).toMatchObject({
      status: 400,
      body: { fields: [{ field: 'priceItemId' }] },
    });
  }
});

test('the order by price follows a tick and an edit, and by weight the filtered size', async ({ shop }) => {
  const size = (innerDiameterMm, grams) => ({ innerDiameterMm, grams, stock: 1 });
  await addBracelet(shop.staff, [size(58, 10), size(62, 13)], { name: 'Steep' });
  await addBracelet(shop.staff, [size(58, 11), size(62, 12)], { name: 'Flat' });
  await addProduct(shop.staff, { ...QUARTER, name: 'Coin', priceItemId: 'ceyrek' });
  const { id, version } = await addProduct(shop.staff, { name: 'Bar', laborFeeTry: 1900 });
  const sorted = (query) => listed(shop.visitor, `/products?sort=${query}`);

  expect(await sorted('price_asc')).toEqual(['Coin', 'Bar', 'Steep', 'Flat']);
  await shop.publish({ overrides: { ceyrek: { buy: 4800, sell: 4950 } } });
  expect(await sorted('price_asc')).toEqual(['Bar', 'Coin', 'Steep', 'Flat']);
  await ok(shop.staff.patch(`/staff/products/${id}`, { version, laborFeeTry: 90_000 }));
  expect(await sorted('price_asc')).toEqual(['Coin', 'Steep', 'Flat', 'Bar']);
  expect(await sorted('price_desc&limit=2&offset=1')).toEqual(['Flat', 'Steep']);
  expect(await sorted('weight_asc')).toEqual(['Bar', 'Coin', 'Steep', 'Flat']);
  expect(await sorted('weight_desc&size=62')).toEqual(['Steep', 'Flat']);
});

test('the quick search for pieces under buy-back agrees with the exact rule', async () => {
  const items = Object.entries(DEALER).map(([id, price]) => withFacts({ id, ...price }));
  const piece = fc.record({
    category: fc.constantFrom('adornment', 'jewellery'),
    grams: fc.constantFrom(1, 1.75, 1.754, 3.508, 20),
    purityMilli: fc.constantFrom(585, 916, 995),
    // A quarter by the formula breaks even at 86.
    laborFeeTry: fc.integer({ min: 8400, max: 8900 }).map((kurus) => kurus / 100),
    priceItemId: fc.constantFrom(null, null, 'ceyrek', 'ayar22', 'tam'),
    priceItemQty: fc.integer({ min: 1, max: 2 }),
    sizes: fc.constant([]),
  });
  const records = fc.sample(piece, { seed: 12, numRuns: 2000 });
  const exact = records.filter((record) => buyBackAbovePrice(items, record) !== null);
  expect(exact.length).toBeGreaterThan(100);
  expect(await findUnderBuyBack(records, items)).toEqual(exact);
});
