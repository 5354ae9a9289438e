import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { ok } from '../../test/client';
import {
  addBracelet,
  addProduct,
  ADDRESS,
  lineOf,
  PARCEL,
  pendingOrder,
  preparedOrder,
  test,
} from '../../test/ordering';
import { pay } from '../../test/payer';
import { download } from '../../test/spreadsheets';
import { orderLines } from '../db/schema/orders';

const exported = (shop, query = '') => download(shop.staff, `/staff/orders.csv?${query}`);

async function moveTo(shop, istanbulTime) {
  shop.clock.set(`${istanbulTime}+03:00`);
  await shop.publish();
}

test('each line of a paid order has its gold part and labour fee as sold', async ({ shop }) => {
  await moveTo(shop, '2031-05-14T00:30:00');
  const bracelet = await addBracelet(shop.staff, [{ innerDiameterMm: 62, stock: 1, grams: 20.25 }], {
    code: '007',
  });
  const bar = await addProduct(shop.staff, { laborFeeTry: 99.5 });
  const buyer = await shop.buyer();
  const order = await buyer.place(lineOf(bracelet), lineOf(bar, 3));
  await pay(order);
  const { version } = await ok(shop.staff.get(`/staff/products/${bar.id}`));
  await ok(shop.staff.patch(`/staff/products/${bar.id}`, { version, laborFeeTry: 500 }));
  await pendingOrder(shop, 'unpaid@example.test');

  const rows = await exported(shop);
  expect(rows[0]).toEqual({
    orderedAt: expect.stringMatching(/^2031-05-14 00:\d\d:\d\d$/),
    paidAt: expect.stringMatching(/^2031-05-14 00:/),
    orderNumber: String(order.number),
    status: 'paid',
    buyer: 'Deneme Müşterisi',
    email: 'buyer@example.test',
    phone: "'+905320000000",
    address: 'Örnek Sokak No: 1, Fatih / İstanbul',
    line: '1',
    code: "'007",
    name: 'Burma Bilezik',
    innerDiameterMm: '62',
    grams: '20,25',
    carat: '22',
    purityMilli: '916',
    unitPrice: '56578',
    qty: '1',
    totalGrams: '20,25',
    goldPart: '55078',
    laborFee: '1500',
    total: '56578',
    paymentRef: expect.stringContaining((await buyer.read(order)).paymentRef),
    bankOrderId: order.id,
    refundStatus: '',
    refundedAt: '',
    refund: '',
  });
  expect(rows.slice(1)).toMatchObject([
    { line: '2', totalGrams: '3', goldPart: '8863,5', laborFee: '298,5', total: '9162' },
  ]);
  expect(order.total).toBe(56578 + 9162);
  expect((await exported(shop, 'language=tr'))[0]).toMatchObject({ Durum: 'Ödendi', 'İşçilik (TL)': '1500' });
});

test('a line sold before labour fees were stored leaves both parts blank', async ({ shop }) => {
  const { order } = await pendingOrder(shop);
  await pay(order);
  await shop.db.update(orderLines).set({ laborFeeTry: null }).where(eq(orderLines.orderId, order.id));
  expect(await exported(shop)).toMatchObject([{ goldPart: '', laborFee: '', total: String(order.total) }]);
});

test('a sale and its refund each count once, on their own Istanbul day', async ({ shop }) => {
  await moveTo(shop, '2031-05-31T23:30:00');
  const { order } = await pendingOrder(shop);
  await pay(order);
  await moveTo(shop, '2031-06-01T00:30:00');
  await ok(shop.step(order, 'cancelled'));
  await shop.wait();

  const sums = async (query) =>
    (await exported(shop, query)).map((row) => [row.total, row.refund, row.refundStatus]);
  const total = String(order.total);
  expect(await sums('from=2031-05-31&to=2031-05-31')).toEqual([[total, '', 'done']]);
  expect(await sums('from=2031-06-01')).toEqual([['', total, 'done']]);
  expect(await sums('from=&to=')).toEqual([[total, total, 'done']]);
  expect([await sums('to=2031-05-30'), await sums('from=2031-06-02')]).toEqual([[], []]);
});

test("a customer's text stays text, and goes with their account though the parcel is on its way", async ({
  shop,
}) => {
  const buyer = await shop.buyer('buyer@example.test', {
    ...ADDRESS,
    fullName: '=SUM(A1);"Ayşe" Kaya',
    line: '@Sokak\n=No: 1',
  });
  await pay(await buyer.place(lineOf(await addProduct(shop.staff))));
  expect(await exported(shop)).toMatchObject([
    { buyer: `'=SUM(A1);"Ayşe" Kaya`, address: "'@Sokak =No: 1, Fatih / İstanbul" },
  ]);
  await ok(buyer.delete('/account'));
  expect(await exported(shop)).toMatchObject([
    { status: 'paid', buyer: '', email: '', phone: '', address: '' },
  ]);
});

test('a returned order is told from a cancelled one', async ({ shop }) => {
  const { order } = await preparedOrder(shop);
  await ok(shop.step(order, 'shipped', PARCEL));
  await ok(shop.staff.post(`/staff/orders/${order.id}/return`, { restock: false }));
  await shop.wait();
  expect(await exported(shop)).toMatchObject([{ status: 'returned', refund: String(order.total) }]);
});

test('a shop without orders gets the headings, and a bad period is refused', async ({ shop }) => {
  const { body, headers } = await shop.staff.get('/staff/orders.csv?from=2026-01-01');
  expect(body).toMatch(/^orderedAt;paidAt;.*;refund\r\n$/);
  expect(headers.get('content-disposition')).toBe('attachment; filename="orders_2026-01-01.csv"');
  for (const query of ['from=2026-02-30', 'to=9999-12-31', 'from=2026-02-02&to=2026-02-01']) {
    expect((await shop.staff.get(`/staff/orders.csv?${query}`)).body.code).toBe('invalid_input');
  }
});
