import fc from 'fast-check';
import { expect } from 'vitest';
import { ok } from '../../test/client';
import { addBracelet, addProduct, lineOf, MINUTE, test } from '../../test/ordering';
import { REFERENCES } from '../../test/shop';

const QUARTER = { category: 'adornment', name: 'Çeyrek', grams: 1.754, purityMilli: 916, laborFeeTry: 0 };
const DEALERS_BOARD = {
  references: { xauUsd: 4440, usdTry: 46.314, eurTry: 53.5 },
  overrides: {
    has: { buy: 6601.95, sell: 6624.01 },
    gram: { buy: 6568.94, sell: 6643.88 },
    ayar22: { buy: 6005.77, sell: 6206.56 },
    ceyrek: { buy: 10761, sell: 10829 },
  },
};

const refusedAs = (code, details) => ({ status: 409, body: { code, ...details } });
const change = (shop, fields) => ok(shop.staff.patch('/staff/store', fields));

async function openQuote(shop, product) {
  const [line, buyer] = [lineOf(product ?? (await addProduct(shop.staff))), await shop.buyer()];
  return { line, buyer, quote: await ok(buyer.quote(line)) };
}

test('a quarter priced by the formula is under buy-back, and one that follows its row sells', async ({
  shop,
}) => {
  await shop.publish(DEALERS_BOARD);
  const byFormula = await addProduct(shop.staff, QUARTER);
  const byRow = await addProduct(shop.staff, { ...QUARTER, name: 'Yeni çeyrek', priceItemId: 'ceyrek' });
  const buyer = await shop.buyer();

  expect((await ok(buyer.get(`/products/${byFormula.id}`))).price).toBe(10674);
  expect(await buyer.quote(lineOf(byRow), lineOf(byFormula))).toMatchObject(
    refusedAs('under_buy_back', { line: 1, name: 'Çeyrek' }),
  );
  expect((await buyer.place(lineOf(byRow))).total).toBe(10829);
});

test('a product whose row is delayed cannot be ordered while gram gold is live', async ({ shop }) => {
  await shop.publish({ overrides: { ceyrek: { buy: 4700, sell: 4900 } } });
  const [coin, bar] = [
    await addProduct(shop.staff, { ...QUARTER, priceItemId: 'ceyrek' }),
    await addProduct(shop.staff),
  ];
  const buyer = await shop.buyer();
  shop.clock.advance(3 * MINUTE);
  await shop.publish({ references: { ...REFERENCES, xauUsd: 2650 } });

  expect(await buyer.quote(lineOf(coin))).toMatchObject(refusedAs('prices_delayed', { line: 0 }));
  expect((await buyer.quote(lineOf(bar))).status).toBe(200);
});

test('a refused jump stops quotes and open quotes at once, until staff publish references', async ({
  shop,
}) => {
  const { references } = DEALERS_BOARD;
  await shop.publish({ references });
  const { line, buyer, quote } = await openQuote(shop, await addBracelet(shop.staff));

  const jumped = { references: { ...references, usdTry: 51.87 } };
  expect((await shop.feed.post('/staff/prices', jumped)).body.code).toBe('confirmation_needed');
  expect(await buyer.quote(line)).toMatchObject(refusedAs('prices_delayed'));
  expect(await buyer.order(quote)).toMatchObject(refusedAs('prices_delayed'));

  await shop.publish({ margins: { gram: { buyPct: -1, sellPct: 2 } } });
  expect(await buyer.quote(line)).toMatchObject(refusedAs('prices_delayed'));

  await shop.publish(jumped);
  expect(await buyer.order(quote)).toMatchObject(refusedAs('price_moved'));
  expect((await buyer.place(line)).total).toBe(139170);
});

test('a doubtful silver figure does not stop sales', async ({ shop }) => {
  const { buyer, quote } = await openQuote(shop);
  await shop.feed.post('/staff/prices', { references: { ...REFERENCES, xauUsd: 2601, xagUsd: 45 } });
  expect((await ok(buyer.order(quote))).total).toBe(quote.total);
});

test('a pause stops quotes and open quotes, but an order already placed is still returned', async ({
  shop,
}) => {
  const { line, buyer, quote } = await openQuote(shop);
  await change(shop, { salesPaused: true });
  expect(await buyer.quote(line)).toMatchObject(refusedAs('sales_paused'));
  expect(await buyer.order(quote)).toMatchObject(refusedAs('sales_paused'));

  await change(shop, { salesPaused: false });
  const { id } = await ok(buyer.order(quote));
  const next = await ok(buyer.quote(line));
  await change(shop, { salesPaused: true });
  expect(await buyer.order(next)).toMatchObject(refusedAs('sales_paused'));
  expect(await ok(buyer.order(quote))).toMatchObject({ id, status: 'pending_payment' });
});

test('hours and closed days stop sales only when the shop asks for that', async ({ shop }) => {
  const { line, buyer } = await openQuote(shop);
  const quoteAt = async (time) => {
    shop.clock.set(`${time}+03:00`);
    await shop.publish();
    return buyer.quote(line);
  };
  await change(shop, { hours: { mon: { open: '18:00', close: '01:00' } }, closedDays: ['2036-03-10'] });
  expect((await quoteAt('2036-03-03T12:00:00')).status).toBe(200);

  await change(shop, { sellOnlyWhenOpen: true });
  expect(await quoteAt('2036-03-03T17:00:00')).toMatchObject(refusedAs('shop_closed'));
  const lastQuote = await ok(quoteAt('2036-03-04T00:59:30'));
  shop.clock.advance(30_000);
  expect(await buyer.order(lastQuote)).toMatchObject(refusedAs('shop_closed'));
  expect(await quoteAt('2036-03-10T19:00:00')).toMatchObject(refusedAs('shop_closed'));
  expect((await quoteAt('2036-03-17T19:00:00')).status).toBe(200);
});

test('whatever the margins and however gold moves after the quote, no order is under buy-back', async ({
  shop,
}) => {
  const COINS = { ceyrek: 1.754, tam: 7.016, ata: 7.216 };
  const percent = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
  const margin = fc
    .tuple(fc.integer({ min: -20, max: 20 }), fc.nat(40))
    .map(([buy, spread]) => ({ buyPct: buy / 10, sellPct: (buy + spread) / 10 }));
  // Each piece comes with what the counter would pay for it, worked out here from the board's buy prices.
  const coin = fc.tuple(fc.constantFrom(...Object.keys(COINS)), fc.boolean()).map(([id, follows]) => ({
    fields: { category: 'adornment', grams: COINS[id], purityMilli: 916, priceItemId: follows ? id : null },
    offers: (buy) => [buy[id], buy.ayar22 * COINS[id], buy.has * COINS[id] * 0.916],
  }));
  const byWeight = fc
    .tuple(fc.constantFrom(['gram', 995], ['ayar22', 916]), fc.integer({ min: 1, max: 40 }), fc.boolean())
    .map(([[id, purityMilli], grams, follows]) => ({
      fields: { category: 'jewellery', grams, purityMilli, priceItemId: follows ? id : null },
      offers: (buy) => [buy[id] * grams, (buy.has * grams * purityMilli) / 1000],
    }));
  const sale = fc.record({
    piece: fc.oneof(coin, byWeight),
    laborFeeTry: fc.constantFrom(0, 0, 40, 900),
    margins: fc.record(
      Object.fromEntries(['has', 'gram', 'ayar22', ...Object.keys(COINS)].map((id) => [id, margin])),
    ),
    movePct: percent(-2, 4),
  });

  const outcomes = new Set();
  for (const [run, { piece, laborFeeTry, margins, movePct }] of fc
    .sample(sale, { seed: 12, numRuns: 40 })
    .entries()) {
    await shop.publish({ references: REFERENCES, margins });
    const product = await addProduct(shop.staff, { ...piece.fields, name: `Parça ${run}`, laborFeeTry });
    const buyer = await shop.buyer(`buyer${run}@example.test`);
    const quote = await buyer.quote(lineOf(product));
    const { items } = await shop.publish({ references: { ...REFERENCES, xauUsd: 2600 + 26 * movePct } });
    const { body } = quote.status === 200 ? await buyer.order(quote.body) : quote;

    outcomes.add(body.code ?? 'accepted');
    const buyBack = Math.max(...piece.offers(Object.fromEntries(items.map(({ id, buy }) => [id, buy]))));
    if (!body.code) expect(body.total).toBeGreaterThanOrEqual(Math.round(buyBack));
    if (body.code === 'price_moved') expect(quote.body.total).toBeLessThan(buyBack);
  }
  expect(outcomes).toEqual(new Set(['accepted', 'under_buy_back', 'price_moved']));
});
