import { expect } from 'vitest';
import { ok } from '../../test/client';
import { onPostgres } from '../../test/database';
import { addProduct, lineOf, MINUTE, test } from '../../test/ordering';
import { pay } from '../../test/payer';
import { orders } from '../db/schema/orders';

const PRICE = 100_552;
const HOUR = 60 * MINUTE;
const OVER_LIMIT = { status: 409, body: { code: 'daily_limit', limitTry: 185_000, orderedTry: PRICE } };

/** One is under the default limit, and two are over it. */
const addBar = async (shop) => lineOf(await addProduct(shop.staff, { grams: 34, stock: 50 }));

test('an order must stay under the limit, and a lowered limit holds for an open quote', async ({ shop }) => {
  const [bar, buyer] = [await addBar(shop), await shop.buyer()];
  expect((await buyer.quote({ ...bar, qty: 2 })).body).toMatchObject({ ...OVER_LIMIT.body, orderedTry: 0 });

  const quote = await ok(buyer.quote(bar));
  await ok(shop.staff.patch('/staff/store', { dailyLimitTry: PRICE }));
  expect((await buyer.order(quote)).body.code).toBe('daily_limit');
  await ok(shop.staff.patch('/staff/store', { dailyLimitTry: PRICE + 1 }));
  expect((await ok(buyer.order(quote))).total).toBe(PRICE);
});

test('a paid order counts for 24 hours, and only against its own customer', async ({ shop }) => {
  const [bar, buyer, other] = [await addBar(shop), await shop.buyer(), await shop.buyer('b@example.test')];
  const earlyQuote = await ok(buyer.quote(bar));
  await pay(await buyer.place(bar));
  expect(await buyer.order(earlyQuote)).toMatchObject(OVER_LIMIT);
  expect((await other.quote(bar)).status).toBe(200);

  await shop.wait(23 * HOUR);
  await shop.publish();
  expect(await buyer.quote(bar)).toMatchObject(OVER_LIMIT);
  await shop.wait(HOUR);
  await shop.publish();
  expect((await buyer.quote(bar)).status).toBe(200);
});

test('orders that were replaced, declined or cancelled do not count', async ({ shop }) => {
  const [bar, buyer] = [await addBar(shop), await shop.buyer()];
  await buyer.place(bar);
  await pay(await buyer.place(bar), 'decline');
  const cancelled = await buyer.place(bar);
  await pay(cancelled);
  await ok(shop.step(cancelled, 'cancelled'));
  expect((await buyer.place(bar)).status).toBe('pending_payment');
});

test('plus-addresses that order at the same moment get one order between them', async ({
  shop,
  openServer,
}) => {
  const bar = await addBar(shop);
  const servers = [shop, onPostgres ? await openServer() : shop];
  const emails = ['a@example.test', ...[1, 2, 3, 4, 5].map((tag) => `a+${tag}@example.test`)];
  const buyers = await Promise.all(emails.map((email, index) => servers[index % 2].buyer(email)));
  const quotes = await Promise.all(buyers.map((buyer) => ok(buyer.quote(bar))));

  const replies = await Promise.all(buyers.map((buyer, index) => buyer.order(quotes[index])));
  expect(replies.filter(({ status }) => status !== 200)).toMatchObject(Array(5).fill(OVER_LIMIT));
});

test('deleting the account does not reset the limit, and its key is gone a day later', async ({ shop }) => {
  const [bar, buyer] = [await addBar(shop), await shop.buyer()];
  await pay(await buyer.place(bar));
  await ok(buyer.delete('/account'));
  expect(JSON.stringify(await shop.db.select().from(orders))).not.toContain(buyer.email);
  expect(await (await shop.buyer()).quote(bar)).toMatchObject(OVER_LIMIT);

  await shop.wait(24 * HOUR);
  expect(await shop.db.select().from(orders)).toMatchObject([{ buyerKey: null }]);
});
