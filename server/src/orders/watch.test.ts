import { expect } from 'vitest';
import { ok } from '../../test/client';
import { lineOf, MINUTE, pendingOrder, test } from '../../test/ordering';
import { pay, reachBank } from '../../test/payer';
import { STAFF_EMAIL } from '../../test/shop';

const DAY = 24 * 60 * MINUTE;
const timeline = (order) => order.events.map(({ status }) => status);
const reversals = (bank) =>
  bank.apiCalls.map(({ operation }) => operation).filter((name) => name !== 'Status');

test('an unpaid order is cancelled at 30 minutes, across a restart', async ({ shop, openServer }) => {
  const { order, product } = await pendingOrder(shop);
  await pay(order, 'abandon');
  await shop.wait(28 * MINUTE);
  expect(await shop.stockOf(product)).toEqual({ stock: 5, held: 1 });
  await shop.close();

  const restarted = await openServer();
  await restarted.wait(2 * MINUTE);
  const buyer = await restarted.buyer();
  expect(await buyer.read(order)).toMatchObject({
    status: 'cancelled',
    endReason: 'timed_out',
    refund: 'none',
  });
  expect(await restarted.stockOf(product)).toEqual({ stock: 5, held: 0 });
  expect(await restarted.subjectsFor(buyer.email)).toEqual(['iptal edildi']);
});

test('a payment that nobody reports is found by the timer, even at the deadline', async ({ shop }) => {
  const { buyer, order } = await pendingOrder(shop);
  await pay(order, 'lost_callback', { comeBack: false });
  await shop.wait(30 * MINUTE);
  expect((await buyer.read(order)).status).toBe('paid');
});

test.for(['approve', 'lost_callback'])(
  'a charge at minute 31 (%s) is reversed and both sides are told',
  async (outcome, { shop }) => {
    const { buyer, order, product } = await pendingOrder(shop);
    const challenge = await reachBank(order);
    await shop.wait(30 * MINUTE);
    await challenge.answer(outcome);
    await shop.wait(MINUTE);

    const ended = await buyer.read(order);
    expect(ended).toMatchObject({ status: 'cancelled', refund: 'done' });
    expect(timeline(ended)).toEqual(['pending_payment', 'cancelled', 'refund_due', 'refunded']);
    expect(shop.bank.ledger.get(order.id).state).toBe('voided');
    expect(await shop.stockOf(product)).toEqual({ stock: 5, held: 0 });
    expect((await shop.subjectsFor(buyer.email)).sort()).toEqual([
      'iptal edildi',
      'ödemeniz iade edildi',
      'ödemeniz iade ediliyor',
    ]);
    expect(await shop.subjectsFor(STAFF_EMAIL)).toEqual(['çekim iade ediliyor']);
  },
);

test('an ended order is watched for a week, and longer only while the bank is silent', async ({ shop }) => {
  const { order } = await pendingOrder(shop);
  await pay(order, 'fail_3d');
  shop.bank.quirks.down = true;
  await shop.wait(8 * DAY);
  shop.bank.quirks.down = false;
  const asked = shop.bank.apiCalls.length;
  await shop.wait(DAY);
  await shop.wait(DAY);
  expect(shop.bank.apiCalls).toHaveLength(asked + 1);
});

test('while the bank is down nothing is decided; when it is back, everything is', async ({ shop }) => {
  const charged = await pendingOrder(shop);
  const failed = await pendingOrder(shop, 'other@example.test');
  await pay(charged.order, 'late_callback', { comeBack: false });
  const failure = await (await reachBank(failed.order)).answer('abandon');
  expect(failure.form).toBeUndefined();
  shop.bank.quirks.down = true;
  await shop.bank.sendLateCallbacks();
  await shop.callback(shop.signed({ oid: failed.order.id, mdStatus: '0' }));

  const { buyer, order, product } = charged;
  const unavailable = { status: 503, body: { code: 'bank_unavailable' } };
  expect(await buyer.post(`/orders/${order.id}/abandon`)).toMatchObject(unavailable);
  expect(await buyer.order(await ok(buyer.quote(lineOf(product))))).toMatchObject(unavailable);
  await shop.wait(45 * MINUTE);
  expect((await ok(buyer.post(`/orders/${order.id}/check`))).status).toBe('pending_payment');
  expect((await failed.buyer.read(failed.order)).status).toBe('pending_payment');

  shop.bank.quirks.down = false;
  await shop.wait(MINUTE);
  expect((await buyer.read(order)).status).toBe('paid');
  expect((await failed.buyer.read(failed.order)).endReason).toBe('authentication_failed');
});

test('a wrong API password reads as an unreachable bank, not as an unpaid order', async ({
  openServer,
  bank,
}) => {
  const shop = await openServer({ settings: { gateway: { ...bank.settings, apiPassword: 'wrong' } } });
  await shop.publish();
  const { buyer, order } = await pendingOrder(shop);
  await pay(order);
  await shop.wait(31 * MINUTE);
  expect((await buyer.read(order)).status).toBe('pending_payment');
});

test('check asks the bank, at most every two seconds', async ({ shop }) => {
  const { buyer, order } = await pendingOrder(shop);
  const check = () => ok(buyer.post(`/orders/${order.id}/check`));
  await Promise.all([check(), check(), check()]);
  expect(shop.bank.apiCalls).toHaveLength(1);
  await pay(order, 'lost_callback', { comeBack: false });
  shop.clock.advance(2000);
  expect((await check()).status).toBe('paid');
});

test('leaving the bank frees the hold, unless the card was charged', async ({ shop }) => {
  const { buyer, order, product } = await pendingOrder(shop);
  const abandon = ({ id }) => ok(buyer.post(`/orders/${id}/abandon`));
  expect(await abandon(order)).toMatchObject({ status: 'cancelled', endReason: 'abandoned' });
  expect(await shop.stockOf(product)).toEqual({ stock: 5, held: 0 });
  expect(await shop.subjectsFor(buyer.email)).toEqual([]);

  const second = await buyer.place(lineOf(product));
  await pay(second, 'lost_callback', { comeBack: false });
  expect([(await abandon(second)).status, (await abandon(second)).status]).toEqual(['paid', 'paid']);
});

test("after the bank's day-end a cancelled order is refunded, not voided", async ({ shop }) => {
  const { buyer, order } = await pendingOrder(shop);
  await pay(order);
  shop.clock.advance(DAY);
  await ok(shop.step(order, 'cancelled'));
  await shop.wait();
  expect((await buyer.read(order)).refund).toBe('done');
  expect(reversals(shop.bank)).toEqual(['Credit']);
});

test('a refused reversal stays due for both sides, and is retried until it succeeds', async ({ shop }) => {
  const { buyer, order, product } = await pendingOrder(shop);
  await pay(order);
  shop.bank.quirks.refusesReversals = true;
  await ok(shop.step(order, 'cancelled'));
  await shop.wait();
  expect(reversals(shop.bank).slice(0, 2)).toEqual(['Void', 'Credit']);
  await shop.wait(30 * DAY);
  expect((await buyer.read(order)).refund).toBe('due');
  expect((await ok(shop.staff.get('/staff/orders?refund=due'))).items).toMatchObject([{ id: order.id }]);

  shop.bank.quirks.refusesReversals = false;
  await shop.wait(60 * MINUTE);
  expect(timeline(await buyer.read(order))).toEqual([
    'pending_payment',
    'paid',
    'cancelled',
    'refund_due',
    'refunded',
  ]);
  expect(await shop.stockOf(product)).toEqual({ stock: 5, held: 0 });
});

test('a reversal whose reply is lost is looked up, not sent again', async ({ shop }) => {
  const { buyer, order } = await pendingOrder(shop);
  await pay(order);
  shop.bank.quirks.dropsReversalReplies = true;
  await ok(shop.step(order, 'cancelled'));
  await shop.wait();
  await shop.wait(MINUTE);
  expect((await buyer.read(order)).refund).toBe('done');
  expect(reversals(shop.bank)).toEqual(['Void']);
});

test("a refund made in the bank's own panel counts only if it is whole", async ({ shop }) => {
  const { buyer, order } = await pendingOrder(shop);
  await pay(order);
  const atBank = Object.assign(shop.bank.ledger.get(order.id), { state: 'refunded', kurus: 10_000 });
  await ok(shop.step(order, 'cancelled'));
  await shop.wait(MINUTE);
  expect((await buyer.read(order)).refund).toBe('due');
  expect(await shop.subjectsFor(buyer.email)).not.toContain('ödemeniz iade edildi');

  atBank.kurus = order.total * 100;
  await shop.wait(MINUTE);
  expect((await buyer.read(order)).refund).toBe('done');
  expect(reversals(shop.bank)).toEqual([]);
});

test('staff close a refund made in parts, and nothing is ever sent back on top of it', async ({ shop }) => {
  const { buyer, order } = await pendingOrder(shop);
  await pay(order);
  const atBank = Object.assign(shop.bank.ledger.get(order.id), { state: 'refunded', kurus: 10_000 });
  await ok(shop.step(order, 'cancelled'));
  const record = () => ok(shop.staff.post(`/staff/orders/${order.id}/refunded`));
  expect(await Promise.all([record(), record()])).toMatchObject([{ refund: 'done' }, { refund: 'done' }]);
  expect((await ok(shop.staff.get('/staff/orders?refund=due'))).items).toEqual([]);

  Object.assign(atBank, { state: 'charged', reference: 'another', kurus: order.total * 100 });
  await shop.wait(DAY);
  expect(reversals(shop.bank)).toEqual([]);
  expect(timeline(await buyer.read(order)).slice(2)).toEqual(['cancelled', 'refund_due', 'refunded']);
  expect(
    (await shop.subjectsFor(buyer.email)).filter((subject) => subject === 'ödemeniz iade edildi'),
  ).toHaveLength(1);
});

test('staff cannot close a refund that is not due, or that the bank does not show', async ({ shop }) => {
  const { buyer, order } = await pendingOrder(shop);
  const refusal = async () => (await shop.staff.post(`/staff/orders/${order.id}/refunded`)).body.code;
  await pay(order);
  expect(await refusal()).toBe('step_not_allowed');
  shop.bank.quirks.refusesReversals = true;
  await ok(shop.step(order, 'cancelled'));
  expect(await refusal()).toBe('refund_not_at_bank');
  shop.bank.quirks.down = true;
  expect(await refusal()).toBe('bank_unavailable');
  expect((await buyer.read(order)).refund).toBe('due');
});
