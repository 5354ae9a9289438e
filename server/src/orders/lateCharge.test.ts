import { formatterFor } from '@gold-shop/core/common/format';
import { expect } from 'vitest';
import { ok } from '../../test/client';
import { addProduct, lineOf, MINUTE, PARCEL, pendingOrder, test } from '../../test/ordering';
import { reachBank } from '../../test/payer';
import { REFERENCES, STAFF_EMAIL } from '../../test/shop';

const goldUp = (shop, percent) =>
  shop.publish({ references: { ...REFERENCES, xauUsd: REFERENCES.xauUsd * (1 + percent / 100) } });

test('a charge half an hour late, after a rise of 4%, ships only after a review that shows both totals', async ({
  shop,
}) => {
  const { order } = await pendingOrder(shop);
  const challenge = await reachBank(order);
  await shop.wait(29 * MINUTE);
  await goldUp(shop, 4);
  const { form } = await challenge.answer('approve');
  await shop.callback(form.fields);

  expect(await shop.asStaffSee(order)).toMatchObject({
    status: 'paid',
    needsReview: true,
    reviewReasons: ['late_charge'],
    total: 3054,
    totalWhenPaid: 3173,
  });
  expect((await ok(shop.staff.get('/staff/orders?review=needed'))).items).toMatchObject([{ id: order.id }]);
  await shop.wait();
  const mails = shop.mailbox.to(STAFF_EMAIL).filter(({ subject }) => subject.includes(order.number));
  expect(mails).toMatchObject([{ subject: expect.stringContaining('inceleme bekliyor') }]);
  for (const total of [3054, 3173]) expect(mails[0].text).toContain(formatterFor('tr').lira(total));

  await ok(shop.step(order, 'preparing'));
  expect((await shop.step(order, 'shipped', { ...PARCEL, confirm: true })).body.code).toBe('review_needed');
  expect(await ok(shop.step(order, 'shipped', { ...PARCEL, reviewed: true }))).toMatchObject({
    needsReview: false,
  });
});

test.for([
  [5 * MINUTE - 30_000, 4, false],
  [5 * MINUTE + 1000, 4, true],
  [20 * MINUTE, 1, false],
  [20 * MINUTE, 1.1, true],
  [20 * MINUTE, -4, false],
])(
  '%i ms after its quote, with gold moved by %d per cent, a charge needs review: %s',
  async ([ms, percent, needsReview], { shop }) => {
    const [product, buyer] = [await addProduct(shop.staff), await shop.buyer()];
    const quote = await ok(buyer.quote(lineOf(product)));
    shop.clock.advance(30_000);
    const order = await ok(buyer.order(quote));
    const challenge = await reachBank(order);
    shop.clock.set(new Date(Date.parse(quote.expiresAt) - MINUTE + ms).toISOString());
    await goldUp(shop, percent);
    await challenge.answer('approve');
    expect(await shop.asStaffSee(order)).toMatchObject({ status: 'paid', needsReview });
  },
);

test.for([
  ['risen', 3173],
  ['delayed', null],
])(
  'a charge found after the status query was down for five hours, with prices %s, needs review',
  async ([prices, totalWhenPaid], { shop }) => {
    const { order, product } = await pendingOrder(shop);
    await (await reachBank(order)).answer('lost_callback');
    shop.bank.quirks.down = true;
    await ok(shop.staff.patch(`/staff/products/${product.id}`, { version: product.version, visible: false }));
    await shop.wait(300 * MINUTE);
    if (prices === 'risen') await goldUp(shop, 4);
    shop.bank.quirks.down = false;
    await shop.wait(MINUTE);
    expect(await shop.asStaffSee(order)).toMatchObject({ status: 'paid', needsReview: true, totalWhenPaid });
    expect(await ok(shop.step(order, 'cancelled'))).toMatchObject({ needsReview: false });
  },
);
