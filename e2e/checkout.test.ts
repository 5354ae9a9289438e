import { formatterFor } from '@gold-shop/core/common/format';
import { expect } from 'vitest';
import { ok } from '../server/test/client';
import { addBracelet, lineOf } from '../server/test/ordering';
import { REFERENCES } from '../server/test/shop';
import { control, gone, leaveAndReturn, press, see, shown, type } from './support/actions';
import { test } from './support/fixtures';

const { lira } = formatterFor('en');
const CHALLENGE = '3D Secure verification';

const ordersOf = async (buyer) => (await ok(buyer.get('/orders'))).items;
const savedCart = (page) =>
  page.evaluate(`JSON.parse(JSON.parse(localStorage.getItem('persist:cart')).lines)`);

/** Checkout, with the shop's only 62 mm bracelet in the cart. */
async function openCheckout(shop, open, user) {
  const [bracelet, buyer] = [await addBracelet(shop.staff), user ?? (await shop.buyer())];
  const lines = [{ ...lineOf(bracelet), name: bracelet.name, innerDiameterMm: 62 }];
  const page = await open({ at: 'checkout', user: buyer, saved: { cart: { lines } } });
  await see(page, 'This total is fixed for 60 seconds');
  return { page, buyer, bracelet, lines };
}

test('a first order: an address, the terms, the bank, and a paid order that empties the cart', async ({
  shop,
  open,
}) => {
  await ok(shop.staff.patch('/staff/store', { saleTerms: 'Gold is sold as weighed.' }));
  const { page, buyer, bracelet } = await openCheckout(shop, open, await shop.signedIn('new@example.test'));
  await see(page, 'Add a delivery address to pay.');
  await see(page, /Size 62 mm/);

  await press(page, 'Add address');
  await type(page, "Recipient's full name", 'Deneme Müşterisi');
  await type(page, 'Phone', '0 (532) 000-00-00');
  await press(page, 'Province: Choose');
  await type(page, 'Search', 'izmir');
  await press(page, 'İzmir', 'radio');
  await type(page, 'District', 'Konak');
  await type(page, 'Street address', 'Örnek Sokak No: 1');
  await press(page, 'Save');
  await press(page, 'Sale terms');
  await see(page, 'Gold is sold as weighed.');
  await press(page, 'Back');
  await see(page, 'Placing this order obliges you to pay.');
  expect(await shown(page, /information only/i).count()).toBe(0);

  await press(page, 'Pay');
  await see(page, CHALLENGE);
  expect(page.url()).toContain(shop.bank.settings.url);
  await press(page, 'Approve the payment');
  await see(page, 'Payment received');

  const orders = await ordersOf(buyer);
  expect(orders).toMatchObject([
    { status: 'paid', total: bracelet.price, addressSnapshot: { city: 'İzmir', phone: '+905320000000' } },
  ]);
  expect(page.url()).toBe(`${shop.url}/app/orders/${orders[0].id}/result`);
  expect([...shop.bank.ledger.values()]).toMatchObject([{ state: 'charged', kurus: bracelet.price * 100 }]);
  await expect.poll(() => savedCart(page)).toEqual([]);
});

test('acceptance check 7: after 61 seconds, Pay shows a new total for confirmation', async ({
  shop,
  open,
}) => {
  const { page, buyer, bracelet } = await openCheckout(shop, open);
  shop.clock.advance(61_000);
  await shop.publish({ references: { ...REFERENCES, xauUsd: 2626 } });
  const { price } = await ok(shop.visitor.get(`/products/${bracelet.id}`));
  await leaveAndReturn(page);
  await see(page, 'Time is up.');

  await press(page, 'Pay');
  await see(page, 'Confirm the new total');
  const sheet = await page.getByRole('dialog').textContent();
  expect(price).toBeGreaterThan(bracelet.price);
  expect(sheet).toContain(`Old total${lira(bracelet.price)}`);
  expect(sheet).toContain(`New total${lira(price)}`);
  expect(await ordersOf(buyer)).toEqual([]);

  await press(page, 'Confirm and pay');
  await see(page, CHALLENGE);
  expect(await ordersOf(buyer)).toMatchObject([{ total: price }]);
});

test('acceptance check 8: when 3D Secure fails the order shows it, and the cart is kept', async ({
  shop,
  open,
}) => {
  const { page, buyer, lines } = await openCheckout(shop, open);
  await press(page, 'Pay');
  await press(page, 'Fail 3D Secure');
  await see(page, 'Payment failed');
  await see(page, "Your bank's 3D Secure check did not succeed.");
  await see(page, 'Your cart is kept.');
  expect(await ordersOf(buyer)).toMatchObject([{ status: 'payment_failed' }]);
  expect(await savedCart(page)).toEqual(lines);

  await press(page, 'Try again');
  await press(page, 'Pay');
  await press(page, 'Approve the payment');
  await see(page, 'Payment received');
  expect(await ordersOf(buyer)).toMatchObject([{ status: 'paid' }, { status: 'payment_failed' }]);
});

test("a double click on Pay, a reload on the bank's page and a lost callback make one charge", async ({
  shop,
  open,
}) => {
  const { page, buyer } = await openCheckout(shop, open);
  await control(page, 'Pay').dblclick();
  await see(page, CHALLENGE);
  await page.reload();
  await press(page, 'Callback is lost');
  await see(page, 'Payment received');
  expect(await ordersOf(buyer)).toMatchObject([{ status: 'paid' }]);
  expect(shop.bank.ledger.size).toBe(1);
});

test("going back from the bank's page, or opening the app anew, picks the order up", async ({
  shop,
  open,
}) => {
  const { page, buyer, lines } = await openCheckout(shop, open);
  await press(page, 'Pay');
  await see(page, CHALLENGE);
  await page.goBack();
  await see(page, 'The bank has not reported a payment yet.');
  await page.goto(`${shop.url}/app/`);
  await see(page, 'The bank has not reported a payment yet.');

  await press(page, 'Cancel the payment');
  await press(page, 'Yes, cancel it');
  await see(page, 'You cancelled the payment.');
  await gone(page, 'Checking your payment');
  expect(await ordersOf(buyer)).toMatchObject([{ status: 'cancelled', endReason: 'abandoned' }]);
  expect(await savedCart(page)).toEqual(lines);
});
