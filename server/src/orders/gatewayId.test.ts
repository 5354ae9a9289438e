import { expect } from 'vitest';
import { ok } from '../../test/client';
import { test as base, MINUTE, pendingOrder } from '../../test/ordering';
import { openPage, pay } from '../../test/payer';
import { orders } from '../db/schema/orders';
import { startSandboxBank } from '../gateway/sandbox/bank';

const test = base.extend({
  async newBank({ clock }, provide) {
    const bank = await startSandboxBank({ now: clock.now });
    await provide(bank);
    await bank.close();
  },
  async restart({ shop, openServer }, provide) {
    await provide((gateway) => shop.close().then(() => openServer({ settings: { gateway } })));
  },
});

async function paidOrder(shop) {
  const { order } = await pendingOrder(shop);
  await pay(order);
  return order;
}

async function refundAfterCancelling(shop, order) {
  await ok(shop.step(order, 'cancelled'));
  await shop.wait(MINUTE);
  return (await ok(shop.staff.get(`/staff/orders/${order.id}`))).refund;
}

const closeByHand = (shop, order) => shop.staff.post(`/staff/orders/${order.id}/refunded`);
const forgetGateways = (shop) => shop.db.update(orders).set({ gateway: null });

test('an order stores its gateway and payment method', async ({ shop, bank }) => {
  await pendingOrder(shop);
  expect(await shop.db.select().from(orders)).toMatchObject([
    { paymentMethod: 'card', gateway: `nestpay ${bank.settings.url} ${bank.settings.clientId}` },
  ]);
});

test.for([
  ['another bank', (_bank, newBank) => newBank.settings],
  ['another client id', (bank) => ({ ...bank.settings, clientId: '2' })],
  ['no gateway', () => undefined],
])(
  'with %s, no refund is sent and staff close it by hand',
  async ([, next], { shop, bank, newBank, restart }) => {
    const order = await paidOrder(shop);
    const moved = await restart(next(bank, newBank));

    expect(await refundAfterCancelling(moved, order)).toBe('due');
    expect((await ok(closeByHand(moved, order))).refund).toBe('done');
    expect(newBank.apiCalls).toEqual([]);
    expect(bank.ledger.get(order.id).state).toBe('charged');
  },
);

test('a pending order cannot be paid at a new bank, and waits for its own', async ({
  shop,
  newBank,
  restart,
  openServer,
}) => {
  const { order } = await pendingOrder(shop);
  await pay(order, 'lost_callback', { comeBack: false });
  const moved = await restart(newBank.settings);

  expect((await openPage(`${moved.url}/pay/start/${order.id}`)).status).toBe(410);
  await moved.wait(31 * MINUTE);
  expect((await (await moved.buyer()).read(order)).status).toBe('pending_payment');
  expect(newBank.apiCalls).toEqual([]);
  await moved.close();

  const back = await openServer();
  await back.wait(MINUTE);
  expect((await (await back.buyer()).read(order)).status).toBe('paid');
});

test('a new store key is not a change of bank', async ({ shop, bank, restart }) => {
  const order = await paidOrder(shop);
  const restarted = await restart({ ...bank.settings, storeKey: 'renewed' });
  expect(await refundAfterCancelling(restarted, order)).toBe('done');
});

test("the demo refunds at its bank's new port", async ({ bank, newBank, openServer }) => {
  const demo = await openServer({ settings: { demo: true } });
  await demo.publish();
  const order = await paidOrder(demo);
  await demo.close();
  newBank.ledger.set(order.id, bank.ledger.get(order.id));

  const restarted = await openServer({ settings: { demo: true, gateway: newBank.settings } });
  expect(await refundAfterCancelling(restarted, order)).toBe('done');
});

test('an order with no stored gateway is refunded by the bank that shows its charge', async ({
  shop,
  bank,
}) => {
  const order = await paidOrder(shop);
  await forgetGateways(shop);
  bank.quirks.refusesReversals = true;
  expect(await refundAfterCancelling(shop, order)).toBe('due');
  expect((await closeByHand(shop, order)).body.code).toBe('refund_not_at_bank');

  bank.quirks.refusesReversals = false;
  await shop.wait(MINUTE);
  expect(bank.ledger.get(order.id).state).toBe('voided');
});

test('an order with no stored gateway, unknown to the bank, is closed by hand', async ({
  shop,
  newBank,
  restart,
}) => {
  const order = await paidOrder(shop);
  await forgetGateways(shop);
  const moved = await restart(newBank.settings);

  expect(await refundAfterCancelling(moved, order)).toBe('due');
  expect((await ok(closeByHand(moved, order))).refund).toBe('done');
  expect(newBank.apiCalls.filter(({ operation }) => operation !== 'Status')).toEqual([]);
});
