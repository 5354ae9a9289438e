// Shops' scripts rely on these routes and fields. They are spelled out here, apart from the schemas, so that
// renaming or dropping one fails a test. Adding more is free.
import { expect } from 'vitest';
import { ok } from '../../test/client';
import { addProduct, ADDRESS, pendingOrder, test } from '../../test/ordering';
import { pay } from '../../test/payer';
import { REFERENCES } from '../../test/shop';
import { signInByMail } from '../../test/signIn';

const [text, number] = [expect.any(String), expect.any(Number)];
const instant = expect.stringMatching(/^\d{4}-\d\d-\d\dT/);
const figures = { buy: number, sell: number, prevClose: number, changePct: number };
const gives = (call, shape) => expect(ok(call)).resolves.toMatchObject(shape);

test('prices, publishing and history keep their shapes', async ({
  shop: { visitor, staff, feed, clock },
}) => {
  await ok(visitor.get('/health'));
  await ok(feed.post('/staff/prices', { references: { ...REFERENCES, asOf: clock.now().toISOString() } }));
  await ok(
    staff.post('/staff/prices', {
      margins: { gram: { buyPct: -1, sellPct: 1 } },
      overrides: { ata: { buy: 20_000, sell: 21_000 }, tam: null },
      confirm: true,
    }),
  );

  const board = await ok(visitor.get('/prices'));
  const items = Object.fromEntries(board.items.map((item) => [item.id, item]));
  expect(board).toMatchObject({ gramUsd: number, gramEur: number, notice: { tr: text, en: text } });
  expect(Object.keys(items).join(' ')).toBe('has gram ayar22 ceyrek yarim tam ata gremse ons gumus usd eur');
  expect(items).toMatchObject({
    gram: { ...figures, name: text, group: 'gold', unitGrams: 1, purityMilli: 995, updatedAt: instant },
    ata: { group: 'coin', source: 'manual', sell: 21_000 },
    ons: { group: 'fx_metal', source: 'derived', usd: figures },
    usd: { unitGrams: null, purityMilli: null },
  });

  const date = new Date(clock.now() - 3 * 86_400_000).toISOString().slice(0, 10);
  for (const series of ['xauUsd', 'xagUsd', 'usdTry', 'eurTry']) {
    const file = Buffer.from(`date,close\n${date},${REFERENCES[series]}\nnever,1\n`);
    const path = `/staff/history?series=${series}&column=close`;
    await gives(staff.post(path, file, { 'content-type': 'text/csv' }), {
      imported: 1,
      skipped: 1,
      column: 'close',
    });
  }
  for (const range of ['1W', '1M', '3M', '1Y', '1Y&currency=USD']) {
    const history = await ok(visitor.get(`/prices/ons/history?range=${range}`));
    expect(history.items[0]).toMatchObject({ date, buy: number, sell: number });
  }
});

test('accounts and alarms keep their shapes', async ({ shop }) => {
  const user = await signInByMail(shop, 'customer@example.test');
  expect(user).toMatchObject({ token: text, role: 'customer' });
  await ok(user.put('/device-token', { token: 'a-device-token', platform: 'ios' }));

  const wanted = {
    itemId: 'ons',
    side: 'sell',
    direction: 'above',
    target: 2700,
    currency: 'USD',
    active: true,
  };
  const alarm = await ok(user.post('/alarms', wanted));
  expect(alarm).toMatchObject({ ...wanted, id: text, userId: text, lastFiredAt: null, createdAt: instant });
  await gives(user.get('/alarms'), { items: [alarm] });
  expect(await user.post('/alarms', wanted)).toMatchObject({
    status: 409,
    body: { code: text, message: text },
  });
  await gives(user.patch(`/alarms/${alarm.id}`, { active: false }), { id: alarm.id, active: false });
  await ok(user.delete(`/alarms/${alarm.id}`));

  await ok(user.delete('/account'));
  expect((await user.get('/alarms')).status).toBe(401);
});

test('products, quotes and orders keep their shapes', async ({ shop }) => {
  const { visitor, staff } = shop;
  const fields = {
    category: 'bracelet',
    name: 'Burma',
    grams: 20,
    purityMilli: 916,
    laborFeeTry: 1500,
    visible: true,
    sizes: [{ innerDiameterMm: 62, stock: 2, grams: 21 }],
  };
  const { id, sizes } = await ok(staff.post('/staff/products', fields));
  const product = { ...fields, id, images: [], stock: 2, price: number };
  await gives(visitor.get('/products?category=&q=&limit=&offset='), { items: [product] });
  await gives(visitor.get('/products?category=bracelet&q=burma&limit=1&offset=0'), { items: [product] });
  await gives(visitor.get(`/products/${id}`), product);

  const user = await shop.signedIn('customer@example.test');
  const address = await ok(user.post('/addresses', ADDRESS));
  await gives(user.get('/addresses'), { items: [{ ...ADDRESS, id: address.id, phone: text }] });
  const line = { productId: id, sizeId: sizes[0].id, qty: 1 };
  const lines = [{ ...line, name: 'Burma', unitPrice: number }];
  const quote = await ok(user.post('/quotes', { lines: [line] }));
  expect(quote).toMatchObject({ id: text, lines, total: number, expiresAt: instant });

  const order = await ok(user.post('/orders', { quoteId: quote.id, addressId: address.id }));
  expect(order).toMatchObject({ status: 'pending_payment', paymentUrl: text, paymentRef: null });
  await pay(order);
  const shipping = { status: 'shipped', carrier: 'Kargo', trackingNo: '123' };
  for (const step of [{ status: 'preparing' }, shipping])
    await ok(staff.patch(`/staff/orders/${order.id}`, step));

  const shipped = {
    ...shipping,
    lines,
    total: quote.total,
    quoteId: quote.id,
    paymentRef: text,
    addressSnapshot: { fullName: ADDRESS.fullName },
    events: ['pending_payment', 'paid', 'preparing', 'shipped'].map((status) => ({ status })),
    createdAt: instant,
    updatedAt: instant,
  };
  await gives(user.get(`/orders/${order.id}`), shipped);
  await gives(user.get('/orders'), { items: [shipped] });
  await gives(staff.get('/staff/orders'), { items: [shipped] });
});

test('store details keep their shape', async ({ shop: { visitor, staff } }) => {
  const details = {
    name: 'Örnek Kuyumcu',
    iban: 'TR330006100519786457841326',
    phones: ['+902120000000'],
    hours: { mon: { open: '09:00', close: '19:00' } },
    address: 'Örnek Sokak No: 1',
    whatsapp: '+905320000000',
    disclaimer: 'Bilgi içindir.',
    disclaimerEn: 'For information.',
  };
  await ok(staff.patch('/staff/store', details));
  await gives(visitor.get('/store'), details);
  await gives(visitor.get('/prices'), { notice: { tr: details.disclaimer, en: details.disclaimerEn } });
});

test("figures straight from a script's arithmetic are taken", async ({ shop: { staff, publish } }) => {
  const { items } = await publish({
    margins: { gremse: { buyPct: 0.1 + 0.2, sellPct: 2.123449 } },
    overrides: { gram: { buy: 2900.1 + 0.2, sell: 2999.005 }, usd: { buy: 35.00004, sell: 35.12345 } },
  });
  expect(Object.fromEntries(items.map((item) => [item.id, item]))).toMatchObject({
    gremse: { sell: Number(((2600 / 31.1035) * 35 * 17.54 * 0.916 * 1.02123449).toFixed(2)) },
    gram: { buy: 2900.3, sell: 2999.01 },
    usd: { buy: 35, sell: 35.1235 },
  });
  const alarm = await ok(
    staff.post('/alarms', { itemId: 'gram', side: 'sell', direction: 'above', target: 2999.01 * 1.01 }),
  );
  expect(alarm.target).toBe(3029);
  await gives(staff.patch(`/alarms/${alarm.id}`, { target: 3100.125 }), { target: 3100.13 });
  expect(await addProduct(staff, { grams: 31.1035, laborFeeTry: 100.1 * 3 })).toMatchObject({
    grams: 31.1035,
    laborFeeTry: 300.3,
  });
});

test('orders and addresses name their user, and an order can be sent back with a new status', async ({
  shop,
}) => {
  const { buyer, order } = await pendingOrder(shop);
  await pay(order);
  const { userId } = buyer;
  await gives(buyer.get('/addresses'), { items: [{ userId }] });
  await gives(shop.staff.patch(`/staff/orders/${order.id}`, { ...order, status: 'preparing' }), {
    userId,
    status: 'preparing',
  });
});
