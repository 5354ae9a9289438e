import { expect } from 'vitest';
import { clientFor, ok } from '../../test/client';
import { addBracelet, addProduct, asBuyer, lineOf, pendingOrder, test } from '../../test/ordering';
import { pay, reachBank } from '../../test/payer';

// On PostgreSQL the two servers have connections of their own, so these race for real.
const twoServers = async (shop, openServer) => [shop, await openServer({ mailbox: shop.mailbox })];
const buyersOn = (servers, count) =>
  Promise.all(Array.from({ length: count }, (_, n) => servers[n % 2].buyer(`buyer${n}@example.test`)));

test('twenty customers pay for the last bracelet together, and one reaches the bank', async ({
  shop,
  openServer,
}) => {
  const bracelet = await addBracelet(shop.staff);
  const buyers = await buyersOn(await twoServers(shop, openServer), 20);
  const quotes = await Promise.all(buyers.map((buyer) => ok(buyer.quote(lineOf(bracelet)))));
  const replies = await Promise.all(buyers.map((buyer, n) => buyer.order(quotes[n])));

  expect(replies.filter(({ body }) => body.paymentUrl)).toHaveLength(1);
  expect(replies.filter(({ body }) => body.code === 'out_of_stock')).toHaveLength(19);
  expect(await shop.stockOf(bracelet)).toEqual({ stock: 1, held: 1 });
  expect(shop.bank.ledger.size).toBe(0);
});

test('two successes at once and then a failure leave one paid order', async ({ shop, openServer }) => {
  const servers = await twoServers(shop, openServer);
  const product = await addProduct(shop.staff);
  const buyer = await shop.buyer();
  const order = await buyer.place(lineOf(product, 2));
  const { fields } = (await (await reachBank(order)).answer('lost_callback')).form;

  const replies = await Promise.all(servers.map((server) => server.callback(fields)));
  replies.push(await shop.callback(shop.signed({ oid: order.id, mdStatus: '0', Response: 'Declined' })));
  expect(replies.map(({ html }) => html)).toEqual(['Approved', 'Approved', 'Approved']);
  expect(await buyer.read(order)).toMatchObject({ status: 'paid', events: [{}, { status: 'paid' }] });
  expect(await shop.stockOf(product)).toEqual({ stock: 3, held: 0 });
});

test('one customer ordering on two servers at once has one order per quote, and one pending', async ({
  shop,
  openServer,
}) => {
  const [, other] = await twoServers(shop, openServer);
  const product = await addProduct(shop.staff);
  const here = await shop.buyer();
  const there = await asBuyer(clientFor(other.url, here.token));
  const quotes = [await ok(here.quote(lineOf(product))), await ok(here.quote(lineOf(product)))];

  const placed = await Promise.all(
    quotes.flatMap((quote) => [ok(here.order(quote)), ok(there.order(quote))]),
  );
  expect(new Set(placed.map(({ id }) => id)).size).toBe(2);
  expect((await ok(here.get('/orders'))).items.map(({ status }) => status)).toEqual([
    'pending_payment',
    'cancelled',
  ]);
  expect(await shop.stockOf(product)).toEqual({ stock: 5, held: 1 });
});

test('carts that list the same products in opposite orders all get through', async ({ shop, openServer }) => {
  const products = [
    await addProduct(shop.staff, { stock: 12 }),
    await addBracelet(shop.staff, [{ innerDiameterMm: 60, stock: 12 }]),
  ];
  const lines = products.map((product) => lineOf(product));
  const buyers = await buyersOn(await twoServers(shop, openServer), 12);
  await Promise.all(
    buyers.map(async (buyer, n) => pay(await buyer.place(...(n % 3 ? lines : lines.toReversed())))),
  );

  expect((await ok(shop.staff.get('/staff/orders?status=paid'))).items).toHaveLength(12);
  await expect
    .poll(() => Promise.all(products.map(shop.stockOf)))
    .toEqual(Array(2).fill({ stock: 0, held: 0 }));
});

test("both servers' timers together reverse a charge once", async ({ shop, openServer }) => {
  const servers = await twoServers(shop, openServer);
  const { buyer, order } = await pendingOrder(shop);
  await pay(order);
  await Promise.all(servers.map((server) => ok(server.step(order, 'cancelled'))));
  await Promise.all(servers.map((server) => server.runJobs()));
  expect((await buyer.read(order)).refund).toBe('done');
  expect(shop.bank.apiCalls.filter(({ operation }) => operation !== 'Status')).toHaveLength(1);
});
