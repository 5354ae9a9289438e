import { expect } from 'vitest';
import { ok } from '../../../test/client';
import { ADDRESS, addProduct, lineOf, pendingOrder, test } from '../../../test/ordering';
import { openPage, pay, reachBank, submit } from '../../../test/payer';
import { STAFF_EMAIL } from '../../../test/shop';

const success = (order) => ({
  oid: order.id,
  amount: order.total.toFixed(2),
  mdStatus: '1',
  Response: 'Approved',
  ProcReturnCode: '00',
});
const staffView = (shop, order) => ok(shop.staff.get(`/staff/orders/${order.id}`));
const signedResult = async (order, outcome) => (await (await reachBank(order)).answer(outcome)).form.fields;

test('a forged result is refused, changes nothing and never reaches the bank', async ({ shop }) => {
  const { buyer, order } = await pendingOrder(shop);
  const { hash, ...ownRequest } = (await openPage(order.paymentUrl)).form.fields;
  for (const fields of [
    {},
    success(order),
    { ...success(order), HASH: '' },
    { ...shop.signed({ ...success(order), mdStatus: '0' }), mdStatus: '1' },
    { ...ownRequest, ...success(order), HASH: hash },
    shop.signed({ ...success(order), oid: 'another shop' }),
  ]) {
    const reply = await shop.callback(fields);
    expect([reply.status, JSON.parse(reply.html).code]).toEqual([400, 'callback_invalid']);
    expect((await submit({ action: `${shop.url}/pay/return`, fields })).url).toBe(`${shop.url}/pay/result`);
  }
  expect(
    (await shop.visitor.post('/pay/callback', Buffer.alloc(70_000), { 'content-type': 'text/plain' })).status,
  ).toBe(413);
  expect(await buyer.read(order)).toEqual(order);
  expect(shop.bank.apiCalls).toEqual([]);
});

test('a signed success with no charge, or a callback during the challenge, leaves the order pending', async ({
  shop,
}) => {
  const { buyer, order } = await pendingOrder(shop);
  expect((await shop.callback(shop.signed({ oid: order.id }))).html).toBe('Approved');
  expect((await shop.callback(shop.signed(success(order)))).html).toBe('Approved');
  expect((await buyer.read(order)).status).toBe('pending_payment');
});

test('renaming fields keeps the hash but pays for nothing', async ({ shop }) => {
  const { buyer, order } = await pendingOrder(shop);
  const { oid, amount } = success(order);
  const { HASH } = shop.signed({
    amount,
    maskedCard: '1',
    mdStatus: '0',
    oid,
    ProcNote: '00',
    Remark: 'Approved',
  });
  const renamed = {
    amount,
    mdStatus: '1',
    mdStatusWas: '0',
    oid,
    ProcReturnCode: '00',
    Response: 'Approved',
    HASH,
  };
  expect((await shop.callback(renamed)).status).toBe(200);
  expect((await buyer.read(order)).status).toBe('pending_payment');
});

test("replaying one order's success pays for no other, and is cut off when it floods", async ({ shop }) => {
  const { buyer, order, product } = await pendingOrder(shop);
  const fields = await signedResult(order, 'approve');
  const second = await buyer.place(lineOf(product));
  expect((await shop.callback(fields)).html).toBe('Approved');
  expect((await shop.callback({ ...fields, oid: second.id })).status).toBe(400);

  const flood = await Promise.all(
    Array.from({ length: 31 }, () => shop.callback(shop.signed(success(second)))),
  );
  expect(flood.filter(({ status }) => status === 429)).toHaveLength(1);
  expect((await buyer.read(second)).status).toBe('pending_payment');
  expect(await shop.stockOf(product)).toEqual({ stock: 4, held: 1 });
});

test('a signed result for another amount is refused', async ({ shop }) => {
  const { buyer, order } = await pendingOrder(shop);
  expect((await shop.callback(shop.signed({ ...success(order), amount: '1.00' }))).status).toBe(400);
  expect(await buyer.read(order)).toEqual(order);
});

test.for([
  [{ extraKurus: -1 }, 'wrong_amount'],
  [{ mdStatus: '2' }, 'not_fully_secure'],
  [{ mdStatus: '4', hidesMdStatus: true }, 'not_fully_secure'],
])('a charge with %o is reversed', async ([quirks, endReason], { shop }) => {
  const { buyer, order, product } = await pendingOrder(shop);
  Object.assign(shop.bank.quirks, quirks);
  await pay(order);
  await shop.wait();
  expect(await buyer.read(order)).toMatchObject({ status: 'payment_failed', endReason, refund: 'done' });
  expect(shop.bank.ledger.get(order.id).state).toBe('voided');
  expect(await shop.stockOf(product)).toEqual({ stock: 5, held: 0 });
});

test('a result in ISO-8859-9 is read by what it declares', async ({ shop }) => {
  const { buyer, order } = await pendingOrder(shop);
  shop.bank.quirks.latin5 = true;
  await pay(order, 'approve', { comeBack: false });
  expect((await buyer.read(order)).status).toBe('paid');
});

test.for(['lost_callback', 'repeated_callback', 'late_callback'])(
  'with a %s the order is paid once',
  async (outcome, { shop }) => {
    const { buyer, order, product } = await pendingOrder(shop);
    await pay(order, outcome);
    await shop.bank.sendLateCallbacks();
    expect((await buyer.read(order)).events).toMatchObject([
      { status: 'pending_payment' },
      { status: 'paid' },
    ]);
    expect(await shop.stockOf(product)).toEqual({ stock: 4, held: 0 });
    expect(await shop.subjectsFor(buyer.email)).toEqual(['ödemeniz alındı']);
  },
);

test('a payment that nothing shows as fully secure must be reviewed before it ships', async ({ shop }) => {
  const { buyer, order } = await pendingOrder(shop);
  shop.bank.quirks.hidesMdStatus = true;
  await pay(order, 'lost_callback', { comeBack: false });
  await ok(buyer.post(`/orders/${order.id}/check`));
  expect(await ok(shop.step(order, 'preparing'))).toMatchObject({ needsReview: true });
  await shop.wait();
  expect(shop.mailbox.to(STAFF_EMAIL)[0].text).toContain('bankayla kontrol edin');

  const parcel = { carrier: 'Kargo', trackingNo: '1' };
  expect((await shop.step(order, 'shipped', parcel)).body.code).toBe('review_needed');
  expect(await ok(shop.step(order, 'shipped', { ...parcel, reviewed: true }))).toMatchObject({
    needsReview: false,
  });
});

test.for([
  ['1', { status: 'paid', needsReview: false }],
  ['3', { status: 'cancelled', endReason: 'not_fully_secure', refund: 'done' }],
])('a late result with mdStatus %s settles the review', async ([mdStatus, expected], { shop }) => {
  const { buyer, order } = await pendingOrder(shop);
  Object.assign(shop.bank.quirks, { hidesMdStatus: true, mdStatus });
  await pay(order, 'late_callback', { comeBack: false });
  await ok(buyer.post(`/orders/${order.id}/check`));
  await shop.bank.sendLateCallbacks();
  await shop.wait();
  expect(await staffView(shop, order)).toMatchObject(expected);
});

test('a result that contradicts an earlier one raises a review, and cannot cancel a paid order', async ({
  shop,
}) => {
  const { order } = await pendingOrder(shop);
  shop.bank.quirks.hidesMdStatus = true;
  await pay(order);
  for (const mdStatus of ['2', '2', '1']) await shop.callback(shop.signed({ ...success(order), mdStatus }));
  expect(await staffView(shop, order)).toMatchObject({ status: 'paid', needsReview: true, refund: 'none' });
});

test('markup stays text in pages and e-mails, and nothing the customer typed goes to the bank', async ({
  shop,
}) => {
  const markup = '<script>alert("x")</script>';
  await ok(shop.staff.patch('/staff/store', { name: markup }));
  const product = await addProduct(shop.staff, { name: markup });
  const buyer = await shop.buyer('buyer@example.test', {
    ...ADDRESS,
    fullName: markup,
    line: `'; ${markup}`,
  });
  const order = await ok(buyer.order(await ok(buyer.quote(lineOf(product))), { language: 'en' }));

  const page = await openPage(order.paymentUrl);
  expect(page.headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
  expect(Object.values(page.form.fields).join('')).toMatch(/^[\w+/=:.-]+$/);
  expect((await reachBank(order)).page.html).toContain('This is a sandbox');
  for (const { html } of [page, await pay(order)]) {
    expect(html).toContain('&lt;SCRIPT&gt;');
    expect(html).not.toMatch(/<script>alert/i);
  }
  await shop.wait();
  expect(shop.mailbox.to(buyer.email)).toMatchObject([
    { html: false, text: expect.stringContaining(markup) },
  ]);
  expect((await staffView(shop, order)).addressSnapshot.fullName).toBe(markup);
});
