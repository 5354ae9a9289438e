import { expect } from 'vitest';
import { ok } from '../../test/client';
import { lineOf, MINUTE, PARCEL, pendingOrder, preparedOrder, test } from '../../test/ordering';
import { pay } from '../../test/payer';
import { STAFF_EMAIL } from '../../test/shop';
import { readOrderAttention } from './attention';

const reversals = (bank) =>
  bank.apiCalls.map(({ operation }) => operation).filter((name) => name !== 'Status');
const attention = (shop) => readOrderAttention({ db: shop.db, now: shop.clock.now });

test.for([
  ['ERR', 'none', []],
  ['CNCL', 'none', []],
  ['R', 'done', ['Void']],
])('the state %s fails the order and frees its pieces', async ([state, refund, sent], { shop }) => {
  const { buyer, order, product } = await pendingOrder(shop);
  shop.bank.quirks.chargeState = state;
  await pay(order, 'lost_callback', { comeBack: false });
  await shop.wait(MINUTE);
  expect(await buyer.read(order)).toMatchObject({
    status: 'payment_failed',
    endReason: 'bank_error',
    refund,
  });
  expect(reversals(shop.bank)).toEqual(sent);
  expect(await shop.stockOf(product)).toEqual({ stock: 5, held: 0 });
  expect((await buyer.place(lineOf(product))).status).toBe('pending_payment');
});

test('a payment that broke off is never refunded in place of a void, and staff can close it', async ({
  shop,
}) => {
  const { order } = await pendingOrder(shop);
  Object.assign(shop.bank.quirks, { chargeState: 'R', refusesReversals: true });
  await pay(order);
  await shop.wait(61 * MINUTE);
  expect(new Set(reversals(shop.bank))).toEqual(new Set(['Void']));
  expect((await attention(shop)).stuckRefunds).toEqual([order.number]);
  expect((await ok(shop.staff.post(`/staff/orders/${order.id}/refunded`))).refund).toBe('done');
});

test('an unknown state is shown to staff, holds stock for 30 minutes, and is reversed if it turns into a charge', async ({
  shop,
}) => {
  const { order, product } = await pendingOrder(shop);
  shop.bank.quirks.chargeState = 'ZZ';
  await pay(order);
  const unknownBankState = expect.stringContaining('ZZ');
  expect(await shop.asStaffSee(order)).toMatchObject({ status: 'pending_payment', unknownBankState });

  await shop.wait(30 * MINUTE);
  expect(await shop.asStaffSee(order)).toMatchObject({ status: 'cancelled', unknownBankState });
  expect(await shop.stockOf(product)).toEqual({ stock: 5, held: 0 });
  expect(
    (await shop.subjectsFor(STAFF_EMAIL)).filter((subject) => subject === 'bankada tanınmayan durum'),
  ).toHaveLength(1);

  delete shop.bank.quirks.chargeState;
  await shop.wait(MINUTE);
  expect(await shop.asStaffSee(order)).toMatchObject({ refund: 'done', unknownBankState: null });
});

test('while the bank is down, the order says that it waits for it, and so does the report to staff', async ({
  shop,
}) => {
  const { buyer, order } = await pendingOrder(shop);
  expect(order.awaitingBank).toBe(false);
  shop.bank.quirks.down = true;
  await shop.wait(MINUTE);
  expect((await attention(shop)).bankDown).toBe(false);
  await shop.wait(120 * MINUTE);
  expect(await buyer.read(order)).toMatchObject({ status: 'pending_payment', awaitingBank: true });
  expect((await attention(shop)).bankDown).toBe(true);

  shop.bank.quirks.down = false;
  await shop.wait(MINUTE);
  expect(await buyer.read(order)).toMatchObject({ status: 'cancelled', awaitingBank: false });
  expect((await attention(shop)).bankDown).toBe(false);
});

test.for(['voided', 'refunded'])("a charge %s in the bank's panel does not ship", async (state, { shop }) => {
  const { buyer, order, product } = await preparedOrder(shop);
  shop.bank.ledger.get(order.id).state = state;
  expect(await shop.step(order, 'shipped', { ...PARCEL, confirm: true })).toMatchObject({
    status: 409,
    body: { code: 'charge_reversed' },
  });
  await shop.wait(MINUTE);
  expect(await buyer.read(order)).toMatchObject({ status: 'cancelled', refund: 'done', trackingNo: null });
  expect(await shop.stockOf(product)).toEqual({ stock: 5, held: 0 });
  expect(reversals(shop.bank)).toEqual([]);
  expect((await shop.subjectsFor(buyer.email)).sort()).toEqual(['iptal edildi', 'ödemeniz alındı']);
});

test.for([
  ['is down', 'payment_unconfirmed', (bank) => (bank.quirks.down = true)],
  ['does not know the order', 'payment_unconfirmed', (bank) => bank.ledger.clear()],
  [
    'shows a part refund',
    'charge_part_refunded',
    (bank, { id }) => Object.assign(bank.ledger.get(id), { state: 'refunded', kurus: 5000 }),
  ],
])('when the bank %s, the order ships only after staff confirm', async ([, code, arrange], { shop }) => {
  const { buyer, order } = await preparedOrder(shop);
  arrange(shop.bank, order);
  expect(await shop.step(order, 'shipped', PARCEL)).toMatchObject({ status: 409, body: { code } });
  expect((await buyer.read(order)).status).toBe('preparing');
  expect((await ok(shop.step(order, 'shipped', { ...PARCEL, confirm: true }))).status).toBe('shipped');
});
