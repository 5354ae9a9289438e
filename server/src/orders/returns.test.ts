import { expect } from 'vitest';
import { ok } from '../../test/client';
import { MINUTE, PARCEL, preparedOrder, test } from '../../test/ordering';

const takeBack = (shop, { id }, restock) => shop.staff.post(`/staff/orders/${id}/return`, { restock });

test.for([
  [['shipped'], true, 5],
  [['shipped', 'delivered'], false, 4],
])(
  'after %s, a return with restock %s refunds once and leaves %i in stock',
  async ([steps, restock, stock], { shop }) => {
    const { buyer, order, product } = await preparedOrder(shop);
    for (const status of steps) await ok(shop.step(order, status, PARCEL));
    await shop.wait(3 * 24 * 60 * MINUTE);
    await Promise.all([ok(takeBack(shop, order, restock)), ok(takeBack(shop, order, restock))]);
    expect((await takeBack(shop, order, !restock)).body).toMatchObject({
      code: 'record_changed',
      current: { restocked: restock },
    });
    await shop.wait(MINUTE);

    const returned = await buyer.read(order);
    expect(returned).toMatchObject({ status: 'cancelled', endReason: 'returned', refund: 'done', ...PARCEL });
    expect(returned.events.slice(-3).map(({ status }) => status)).toEqual([
      'cancelled',
      'refund_due',
      'refunded',
    ]);
    expect(shop.bank.apiCalls.filter(({ operation }) => operation !== 'Status')).toMatchObject([
      { operation: 'Credit' },
    ]);
    expect(await shop.stockOf(product)).toEqual({ stock, held: 0 });
    expect((await shop.subjectsFor(buyer.email)).slice(2).sort()).toEqual([
      'iadeniz kabul edildi',
      'ödemeniz iade edildi',
    ]);
  },
);

test('an order that has not shipped cannot be returned, and restock has no default', async ({ shop }) => {
  const { order } = await preparedOrder(shop);
  expect((await takeBack(shop, order, true)).body.code).toBe('step_not_allowed');
  await ok(shop.step(order, 'shipped', PARCEL));
  expect((await takeBack(shop, order)).body.fields).toEqual([{ field: 'restock', problem: 'required' }]);
});

test("a return of a charge already refunded in the bank's panel sends nothing more", async ({ shop }) => {
  const { buyer, order } = await preparedOrder(shop);
  await ok(shop.step(order, 'shipped', PARCEL));
  shop.bank.ledger.get(order.id).state = 'refunded';
  await ok(takeBack(shop, order, true));
  await shop.wait();
  expect((await buyer.read(order)).refund).toBe('done');
  expect(shop.bank.apiCalls.filter(({ operation }) => operation !== 'Status')).toEqual([]);
});
