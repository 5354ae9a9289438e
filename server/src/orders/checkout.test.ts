import { randomUUID } from 'node:crypto';
import { BUILT_IN_NOTICE } from '@gold-shop/core/prices/notice';
import { expect } from 'vitest';
import { ok } from '../../test/client';
import { addBracelet, addProduct, lineOf, MINUTE, test } from '../../test/ordering';
import { openPage, pay, reachBank } from '../../test/payer';
import { REFERENCES, STAFF_EMAIL } from '../../test/shop';
import { orderTerms, quotes } from '../db/schema/orders';

const refusal = (status, code, details = {}) => ({ status, body: { code, ...details } });
const edit = async (shop, product, change) => {
  const { version } = await ok(shop.staff.get(`/staff/products/${product.id}`));
  return shop.staff.patch(`/staff/products/${product.id}`, { version, ...change });
};

test('a checkout holds the pieces, charges the quoted total and then takes them from stock', async ({
  shop,
}) => {
  const gram = await addProduct(shop.staff);
  const bracelet = await addBracelet(shop.staff, [{ innerDiameterMm: 62, stock: 2, grams: 21.5 }]);
  const buyer = await shop.buyer();
  await ok(buyer.patch('/account', { language: 'en' }));

  const quote = await ok(buyer.quote({ ...lineOf(gram, 2), unitPrice: 1 }, lineOf(bracelet)));
  expect(quote).toMatchObject({
    total: 66_086,
    lines: [{ unitPrice: 3054 }, { unitPrice: 59_978, grams: 21.5 }],
  });
  const order = await ok(buyer.order(quote, { total: 1 }));
  expect(order).toMatchObject({ status: 'pending_payment', total: 66_086, lines: quote.lines });
  expect(order).not.toHaveProperty('nextCheckAt');
  expect(await shop.stockOf(gram)).toEqual({ stock: 5, held: 2 });
  expect((await ok(shop.visitor.get(`/products/${gram.id}`))).stock).toBe(3);

  const result = await pay(order);
  expect(result.url).toContain('/pay/result');
  expect(result.html).toContain('Payment received');
  const charge = shop.bank.ledger.get(order.id);
  expect(charge).toMatchObject({ kurus: 6_608_600, state: 'charged' });
  expect(await buyer.read(order)).toMatchObject({
    status: 'paid',
    paymentRef: charge.reference,
    paymentUrl: null,
    addressSnapshot: { phone: '+905320000000' },
    events: [{ status: 'pending_payment' }, { status: 'paid' }],
  });
  expect(await shop.stockOf(gram)).toEqual({ stock: 3, held: 0 });
  expect(await shop.stockOf(bracelet)).toEqual({ stock: 1, held: 0 });

  expect(await shop.subjectsFor(buyer.email)).toEqual(['payment received']);
  expect(await shop.subjectsFor(STAFF_EMAIL)).toEqual(['yeni sipariş, ödemesi alındı']);
  const [{ text }] = shop.mailbox.to(buyer.email);
  expect(text).toMatch(/Burma Bilezik \(size 6.2 · 62 mm · 21.5 g · 22 carat\): 1 × ₺59,978\nTotal: ₺66,086/);
  expect(text).not.toContain(BUILT_IN_NOTICE.en);
});

test('acceptance check 7: after 61 seconds the quote is refused, and a new one has the new total', async ({
  shop,
}) => {
  const product = await addProduct(shop.staff);
  const buyer = await shop.buyer();
  const old = await ok(buyer.quote(lineOf(product)));
  shop.clock.advance(61_000);
  await shop.publish({ references: { ...REFERENCES, xauUsd: 2626 } });

  expect(await buyer.order(old)).toMatchObject(refusal(410, 'quote_expired'));
  expect(await shop.stockOf(product)).toEqual({ stock: 5, held: 0 });
  expect([old.total, (await buyer.place(lineOf(product))).total]).toEqual([3054, 3084]);
});

test('within its minute a quote keeps its price, whatever is published or edited', async ({ shop }) => {
  const product = await addProduct(shop.staff);
  const buyer = await shop.buyer();
  const quote = await ok(buyer.quote(lineOf(product)));
  await shop.publish({ references: { ...REFERENCES, xauUsd: 2700 } });
  await ok(edit(shop, product, { name: 'Renamed', laborFeeTry: 900 }));
  expect(await ok(buyer.order(quote))).toMatchObject({ total: 3054, lines: [{ name: 'Gram Altın' }] });
});

test.for([
  ['fail_3d', 'authentication_failed'],
  ['decline', 'declined'],
])(
  'acceptance check 8: %s fails the order, and the same cart can be ordered again',
  async ([outcome, endReason], { shop }) => {
    const product = await addProduct(shop.staff, { stock: 1 });
    const buyer = await shop.buyer();
    const order = await buyer.place(lineOf(product));
    expect((await pay(order, outcome)).html).toContain('Ödeme tamamlanmadı');
    expect(await buyer.read(order)).toMatchObject({ status: 'payment_failed', endReason, refund: 'none' });
    expect(await shop.stockOf(product)).toEqual({ stock: 1, held: 0 });
    expect((await buyer.place(lineOf(product))).status).toBe('pending_payment');
  },
);

test('no quote is given on delayed prices, or without a gateway', async ({ shop, openServer }) => {
  const line = lineOf(await addProduct(shop.staff));
  const offline = await openServer({ settings: { gateway: undefined } });
  expect(await (await offline.buyer()).quote(line)).toMatchObject(refusal(409, 'payments_off'));
  shop.clock.advance(121_000);
  expect(await (await shop.buyer()).quote(line)).toMatchObject(refusal(409, 'prices_delayed'));
});

test('a line that cannot be sold is refused by its index and name', async ({ shop }) => {
  const gram = await addProduct(shop.staff);
  const hidden = await addProduct(shop.staff, { visible: false });
  const bracelet = await addBracelet(shop.staff);
  const foreignSize = (await addBracelet(shop.staff)).sizes[0].id;
  const buyer = await shop.buyer();
  const named = { line: 1, name: bracelet.name };

  for (const [line, expected] of [
    [{ ...lineOf(bracelet), sizeId: null }, refusal(400, 'size_required', named)],
    [{ ...lineOf(bracelet), sizeId: foreignSize }, refusal(409, 'size_unavailable', named)],
    [{ ...lineOf(gram), sizeId: foreignSize }, refusal(409, 'size_unavailable', { line: 1 })],
    [lineOf(bracelet, 2), refusal(409, 'out_of_stock', { ...named, available: 1 })],
    [
      { ...lineOf(gram, 5), productId: gram.id.toUpperCase() },
      refusal(409, 'out_of_stock', { available: 5 }),
    ],
    [lineOf(hidden), refusal(409, 'product_unavailable', { line: 1 })],
    [{ productId: randomUUID(), qty: 1 }, refusal(409, 'product_unavailable', { line: 1 })],
    ...[0, -1, 1.5, '1'].map((qty) => [
      lineOf(gram, qty),
      refusal(400, 'invalid_input', { fields: [{ field: 'lines.1.qty' }] }),
    ]),
  ]) {
    expect(await buyer.quote(lineOf(gram), line)).toMatchObject(expected);
  }
});

test('a size retired or a product hidden after the quote is refused at the order', async ({ shop }) => {
  const [bracelet, gram] = [
    await addBracelet(shop.staff, [{ innerDiameterMm: 62, stock: 3 }]),
    await addProduct(shop.staff),
  ];
  const buyer = await shop.buyer();
  const sold = await buyer.place(lineOf(bracelet));
  await pay(sold);
  const [sized, plain] = [await ok(buyer.quote(lineOf(bracelet))), await ok(buyer.quote(lineOf(gram)))];
  await ok(edit(shop, bracelet, { sizes: [{ innerDiameterMm: 64, stock: 1 }] }));
  await ok(edit(shop, gram, { visible: false }));

  expect(await buyer.order(sized)).toMatchObject(refusal(409, 'size_unavailable', { line: 0 }));
  expect(await buyer.quote(lineOf(bracelet))).toMatchObject(refusal(409, 'size_unavailable'));
  expect(await buyer.order(plain)).toMatchObject(refusal(409, 'product_unavailable', { name: gram.name }));
  expect((await buyer.read(sold)).lines).toMatchObject([{ innerDiameterMm: 62 }]);
});

test('a hold stops staff lowering the stock, and a sale outdates their form', async ({ shop }) => {
  const product = await addProduct(shop.staff);
  const order = await (await shop.buyer()).place(lineOf(product, 2), lineOf(product, 1));
  const save = (stock) =>
    shop.staff.patch(`/staff/products/${product.id}`, { version: product.version, stock });
  expect(await save(2)).toMatchObject(refusal(409, 'stock_held', { orderNumbers: [order.number] }));
  await pay(order);
  expect(await save(5)).toMatchObject(refusal(409, 'record_changed', { current: { stock: 2 } }));
});

test("someone else's quote, address or order does not exist", async ({ shop }) => {
  const line = lineOf(await addProduct(shop.staff));
  const [owner, other] = [await shop.buyer(), await shop.buyer('other@example.test')];
  const quote = await ok(owner.quote(line));
  const replies = [await other.order(quote), await owner.order(quote, { addressId: other.addressId })];
  const { id } = await ok(owner.order(quote));
  replies.push(
    await other.order(quote),
    await other.get(`/orders/${id}`),
    await other.get(`/orders/${id}/terms`),
  );
  replies.push(await other.post(`/orders/${id}/check`), await other.post(`/orders/${id}/abandon`));
  expect(replies.map(({ status }) => status)).toEqual(Array(7).fill(404));
  expect((await ok(other.get('/orders'))).items).toEqual([]);
});

test('a repeated request returns the same order, also after the quote and the link have expired', async ({
  shop,
}) => {
  const product = await addProduct(shop.staff, { stock: 1 });
  const buyer = await shop.buyer();
  const quote = await ok(buyer.quote(lineOf(product)));
  const [order, twin] = await Promise.all([ok(buyer.order(quote)), ok(buyer.order(quote))]);
  expect(twin).toEqual(order);

  shop.clock.advance(2 * MINUTE);
  expect(await ok(buyer.order(quote))).toEqual({ ...order, paymentUrl: null });
  expect(await openPage(order.paymentUrl)).toMatchObject({ status: 410, form: undefined });
});

test("a new order replaces the customer's pending one, even for the last piece", async ({ shop }) => {
  const bracelet = await addBracelet(shop.staff);
  const buyer = await shop.buyer();
  const first = await buyer.place(lineOf(bracelet));
  await buyer.place(lineOf(bracelet));
  expect(await buyer.read(first)).toMatchObject({ status: 'cancelled', endReason: 'replaced' });
  expect(await shop.stockOf(bracelet)).toEqual({ stock: 1, held: 1 });
  expect((await openPage(first.paymentUrl)).status).toBe(410);
});

test('a refused order leaves the pending one before it as it was', async ({ shop }) => {
  const [gram, bracelet] = [await addProduct(shop.staff), await addBracelet(shop.staff)];
  const buyer = await shop.buyer();
  const first = await buyer.place(lineOf(gram));
  const quote = await ok(buyer.quote(lineOf(bracelet)));
  await (await shop.buyer('other@example.test')).place(lineOf(bracelet));

  expect(await buyer.order(quote)).toMatchObject(refusal(409, 'out_of_stock'));
  expect(await buyer.read(first)).toEqual(first);
  expect(await shop.stockOf(gram)).toEqual({ stock: 5, held: 1 });
});

test.for(['lost_callback', 'approve'])(
  'an earlier order that turns out paid (%s) stops a second charge',
  async (outcome, { shop }) => {
    const product = await addProduct(shop.staff);
    const buyer = await shop.buyer();
    const first = await buyer.place(lineOf(product));
    const challenge = await reachBank(first);
    const quote = await ok(buyer.quote(lineOf(product)));
    await challenge.answer(outcome);

    for (let tries = 0; tries < 2; tries++) {
      expect(await buyer.order(quote)).toMatchObject(
        refusal(409, 'earlier_order_paid', { existingId: first.id }),
      );
    }
    expect((await ok(buyer.get('/orders'))).items).toMatchObject([{ status: 'paid' }]);
    expect((await buyer.place(lineOf(product))).status).toBe('pending_payment');
  },
);

test('the eleventh unpaid order in a day is refused', async ({ shop }) => {
  const line = lineOf(await addProduct(shop.staff));
  const buyer = await shop.buyer();
  await pay(await buyer.place(line));
  for (let placed = 0; placed < 10; placed++) await buyer.place(line);
  expect(await buyer.order(await ok(buyer.quote(line)))).toMatchObject(refusal(429, 'unpaid_order_limit'));

  shop.clock.advance(24 * 60 * MINUTE);
  await shop.publish();
  expect((await buyer.place(line)).status).toBe('pending_payment');
});

test('unused quotes are limited, and swept a day after they expire', async ({ shop }) => {
  const line = lineOf(await addProduct(shop.staff));
  const buyer = await shop.buyer();
  for (let asked = 0; asked < 100; asked++) await ok(buyer.quote(line));
  expect(await buyer.quote(line)).toMatchObject(refusal(429, 'rate_limited'));
  await shop.wait(60 * MINUTE);
  expect(await shop.db.$count(quotes)).toBe(100);
  await shop.wait(24 * 60 * MINUTE);
  expect(await shop.db.$count(quotes)).toBe(0);
});

test('an order keeps the terms it was sold under, and each wording is stored once', async ({ shop }) => {
  const line = lineOf(await addProduct(shop.staff));
  const buyer = await shop.buyer();
  const placed = [await buyer.place(line)];
  for (const saleTerms of ['First', 'Second', 'First']) {
    await ok(shop.staff.patch('/staff/store', { saleTerms }));
    placed.push(await buyer.place(line));
  }
  const terms = await Promise.all(placed.map(({ id }) => ok(buyer.get(`/orders/${id}/terms`))));
  expect(terms.map(({ saleTerms }) => saleTerms)).toEqual(['', 'First', 'Second', 'First']);
  expect(placed.map(({ hasTerms }) => hasTerms)).toEqual([false, true, true, true]);
  expect(await shop.db.$count(orderTerms)).toBe(2);
});
