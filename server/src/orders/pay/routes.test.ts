import { FROM_WEB_APP } from '@gold-shop/core/orders/payment';
import { expect } from 'vitest';
import { ok } from '../../../test/client';
import { lineOf, MINUTE, pendingOrder, test } from '../../../test/ordering';
import { openPage, pay } from '../../../test/payer';

const fromWebApp = (order) => ({ paymentUrl: order.paymentUrl + FROM_WEB_APP });
const linkOn = ({ html }) => /<a [^>]*href="([^"]*)"/.exec(html)[1];

test('the result page links back to the phone app', async ({ shop }) => {
  const { order } = await pendingOrder(shop);
  expect(linkOn(await pay(order))).toBe(`goldshop://app/orders/${order.id}/result`);
});

test.for([
  ['lost_callback', 'paid'],
  ['fail_3d', 'payment_failed'],
])('after %s, a browser that left the web app returns to it', async ([outcome, status], { shop }) => {
  const { buyer, order } = await pendingOrder(shop);
  expect((await pay(fromWebApp(order), outcome)).url).toBe(`${shop.url}/app/orders/${order.id}/result`);
  expect((await buyer.read(order)).status).toBe(status);
});

test('a return with no result, or an expired link, leads back and changes nothing', async ({ shop }) => {
  const { buyer, order } = await pendingOrder(shop);
  const turnBack = async (payment) => (await openPage(linkOn(await pay(payment, 'abandon')))).url;
  expect(await turnBack(order)).toBe(`${shop.url}/pay/result`);
  expect(await turnBack(fromWebApp(order))).toBe(`${shop.url}/app/`);

  shop.clock.advance(2 * MINUTE);
  expect((await openPage(fromWebApp(order).paymentUrl)).url).toBe(
    `${shop.url}/app/orders/${order.id}/result`,
  );
  expect((await buyer.read(order)).status).toBe('pending_payment');
});

test('an order whose reply was lost is found by its quote, by its owner alone', async ({ shop }) => {
  const { buyer, order, product } = await pendingOrder(shop);
  const find = async (user, quoteId) => (await ok(user.get(`/orders?quoteId=${quoteId}`))).items;
  expect(await find(buyer, order.quoteId)).toEqual([order]);
  expect(await find(buyer, (await ok(buyer.quote(lineOf(product)))).id)).toEqual([]);
  expect(await find(await shop.buyer('other@example.test'), order.quoteId)).toEqual([]);
});

test('a trial shop opened as localhost is returned to there, and a real one at its own address', async ({
  shop,
  openServer,
}) => {
  const { order } = await pendingOrder(shop);
  const path = new URL(fromWebApp(order).paymentUrl).pathname;
  const real = await openServer({ settings: { publicUrl: 'https://shop.example' } });
  expect((await openPage(real.url + path)).form.fields.okUrl).toBe('https://shop.example/pay/return/web');

  const alias = shop.url.replace('127.0.0.1', 'localhost');
  expect((await pay({ paymentUrl: alias + path })).url).toBe(`${alias}/app/orders/${order.id}/result`);
});
