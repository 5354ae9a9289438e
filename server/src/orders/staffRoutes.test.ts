import { expect } from 'vitest';
import { ok } from '../../test/client';
import { lineOf, PARCEL, pendingOrder, preparedOrder, test } from '../../test/ordering';
import { pay, reachBank } from '../../test/payer';
import { STAFF_EMAIL } from '../../test/shop';

test('acceptance check 9: shipping needs a carrier and a number, and the customer sees both', async ({
  shop,
}) => {
  const { buyer, order } = await pendingOrder(shop);
  await pay(order);
  await ok(shop.step(order, 'preparing'));
  expect(await shop.step(order, 'shipped', { ...PARCEL, trackingNo: ' ' })).toMatchObject({
    status: 400,
    body: { fields: [{ field: 'trackingNo', problem: 'required' }] },
  });
  expect((await buyer.read(order)).status).toBe('preparing');

  await ok(shop.step(order, 'shipped', PARCEL));
  expect(await buyer.read(order)).toMatchObject({ status: 'shipped', ...PARCEL });
  await shop.wait();
  const message = shop.mailbox.to(buyer.email).find(({ subject }) => subject.endsWith('kargoya verildi'));
  expect(message.text).toContain('Kargo firması: Örnek Kargo\nTakip numarası: TR 0001');
});

test('only the next step is allowed, a repeat changes nothing, and a tracking number can be corrected', async ({
  shop,
}) => {
  const { buyer, order } = await pendingOrder(shop);
  const refuses = async (...statuses) => {
    for (const status of statuses)
      expect((await shop.step(order, status, PARCEL)).body.code).toBe('step_not_allowed');
  };
  await refuses('paid', 'payment_failed', 'preparing', 'shipped');
  await pay(order);
  await refuses('pending_payment', 'payment_failed', 'delivered');
  for (const status of ['preparing', 'preparing', 'shipped', 'shipped'])
    await ok(shop.step(order, status, PARCEL));
  await refuses('cancelled', 'preparing');
  await ok(shop.step(order, 'shipped', { ...PARCEL, trackingNo: 'TR 0002' }));
  await ok(shop.step(order, 'delivered'));
  await refuses('cancelled', 'shipped');

  const { events, trackingNo } = await buyer.read(order);
  expect(events.map(({ status }) => status)).toEqual([
    'pending_payment',
    'paid',
    'preparing',
    'shipped',
    'delivered',
  ]);
  expect(trackingNo).toBe('TR 0002');
  expect((await shop.subjectsFor(buyer.email)).sort()).toEqual([
    'kargoya verildi',
    'kargoya verildi',
    'ödemeniz alındı',
  ]);
});

test('cancelling a paid order returns the stock once and voids the charge', async ({ shop }) => {
  const { buyer, order, product } = await pendingOrder(shop);
  await pay(order);
  await Promise.all([ok(shop.step(order, 'cancelled')), ok(shop.step(order, 'cancelled'))]);
  await shop.wait();
  expect(await buyer.read(order)).toMatchObject({ endReason: 'cancelled_by_shop', refund: 'done' });
  expect(shop.bank.ledger.get(order.id).state).toBe('voided');
  expect(await shop.stockOf(product)).toEqual({ stock: 5, held: 0 });
  expect((await shop.subjectsFor(STAFF_EMAIL)).sort()).toEqual([
    'yeni sipariş, ödemesi alındı',
    'çekim iade ediliyor',
  ]);
  expect(await shop.subjectsFor(buyer.email)).toContain('iptal edildi');
});

test('cancelling a pending order that the bank shows paid is refused with the paid order', async ({
  shop,
}) => {
  const { order } = await pendingOrder(shop);
  await pay(order, 'lost_callback', { comeBack: false });
  expect(await shop.step(order, 'cancelled')).toMatchObject({
    status: 409,
    body: { code: 'record_changed', current: { status: 'paid' } },
  });
});

test('staff can free a hold while the bank is down, and a charge found later is reversed', async ({
  shop,
}) => {
  const { buyer, order, product } = await pendingOrder(shop);
  await (await reachBank(order)).answer('lost_callback');
  shop.bank.quirks.down = true;
  expect(await ok(shop.step(order, 'cancelled'))).toMatchObject({ status: 'cancelled', refund: 'none' });
  shop.bank.quirks.down = false;
  await shop.wait(60_000);
  expect((await buyer.read(order)).refund).toBe('done');
  expect(await shop.stockOf(product)).toEqual({ stock: 5, held: 0 });
});

test('lists are newest first, paged and filtered', async ({ shop }) => {
  const { buyer, order, product } = await pendingOrder(shop);
  await pay(order);
  const [second, third] = [await buyer.place(lineOf(product)), await buyer.place(lineOf(product))];

  const page = await ok(buyer.get('/orders?limit=2'));
  expect(page.items.map(({ id }) => id)).toEqual([third.id, second.id]);
  expect(page.items[0]).toEqual(third);
  expect(await ok(buyer.get(`/orders?limit=2&before=${page.next}`))).toMatchObject({
    items: [{ id: order.id }],
    next: null,
  });
  expect((await ok(shop.staff.get('/staff/orders?status=paid'))).items).toMatchObject([
    { id: order.id, customerEmail: buyer.email, lines: order.lines },
  ]);
});

test('a step from a status that the order has left is refused, unless it only repeats', async ({ shop }) => {
  const { order } = await pendingOrder(shop);
  await pay(order);
  expect(await shop.step(order, 'cancelled', { from: 'pending_payment' })).toMatchObject({
    status: 409,
    body: { code: 'record_changed', current: { status: 'paid', refund: 'none' } },
  });
  const prepared = await ok(shop.step(order, 'preparing', { from: 'paid' }));
  expect(await ok(shop.step(order, 'preparing', { from: 'paid' }))).toEqual(prepared);
});

test("of two staff who ship one order, the second is told and sees the first's details", async ({ shop }) => {
  const { buyer, order } = await preparedOrder(shop);
  const ship = (trackingNo, seen = { from: 'preparing' }) =>
    shop.step(order, 'shipped', { ...PARCEL, trackingNo, ...seen });
  const replies = [...(await Promise.all([ship('A'), ship('B')])), await ship('C')];
  const { trackingNo } = await buyer.read(order);
  const told = { status: 409, body: { code: 'record_changed', current: { trackingNo } } };
  expect(replies.toSorted((a, b) => a.status - b.status)).toMatchObject([
    { body: { trackingNo } },
    told,
    told,
  ]);

  expect(await ship('D', { fromShipment: { ...PARCEL, trackingNo: 'older' } })).toMatchObject(told);
  expect((await ship(trackingNo)).status).toBe(200);
  expect((await shop.subjectsFor(buyer.email)).sort()).toEqual(['kargoya verildi', 'ödemeniz alındı']);
});

test('staff lift the block on a customer with ten declined cards', async ({ shop }) => {
  const { buyer, order, product } = await pendingOrder(shop);
  await pay(order, 'decline');
  for (let tried = 1; tried < 10; tried++) await pay(await buyer.place(lineOf(product)), 'decline');
  const quote = await ok(buyer.quote(lineOf(product)));
  expect((await buyer.order(quote)).body.code).toBe('unpaid_order_limit');
  expect((await shop.asStaffSee(order)).customerBlocked).toBe(true);

  expect((await ok(shop.staff.post(`/staff/orders/${order.id}/unblock`))).customerBlocked).toBe(false);
  expect((await ok(buyer.order(quote))).status).toBe('pending_payment');
});

test('staff get a count of waiting orders, and a customer those on their way', async ({ shop }) => {
  const { buyer, order, product } = await preparedOrder(shop);
  await pay(await buyer.place(lineOf(product)), 'decline');
  expect(await ok(shop.staff.get('/staff/orders/counts'))).toEqual({
    paid: 0,
    preparing: 1,
    review: 0,
    refundDue: 0,
  });
  expect((await ok(buyer.get('/orders?open=true'))).items).toMatchObject([{ id: order.id }]);
});
