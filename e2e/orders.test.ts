import { expect } from 'vitest';
import { ok } from '../server/test/client';
import { addBracelet, addProduct, lineOf, MINUTE, pendingOrder } from '../server/test/ordering';
import { pay } from '../server/test/payer';
import { control, gone, leaveAndReturn, press, see, shown, type } from './support/actions';
import { test } from './support/fixtures';

const card = (page, order) => control(page, new RegExp(`^Order #${order.number}`));

test('acceptance check 9: shipping without a tracking number is rejected; with both, the customer sees them', async ({
  shop,
  open,
}) => {
  await ok(shop.staff.patch('/staff/store', { saleTerms: 'The terms of the day.' }));
  const [bracelet, buyer] = [await addBracelet(shop.staff), await shop.buyer()];
  const order = await buyer.place(lineOf(bracelet));
  await pay(order);
  await ok(shop.staff.patch('/staff/store', { saleTerms: 'Later terms.' }));

  const pricing = await open({ at: 'staff/orders', user: shop.staff });
  await card(pricing, order).click();
  await see(pricing, '62 mm (6.2)');
  expect(await control(pricing, 'Mark as shipped').count()).toBe(0);
  await press(pricing, 'Start preparing');
  await press(pricing, 'Aras Kargo', 'radio');
  await press(pricing, 'Mark as shipped');
  await see(pricing, 'This is required');
  expect((await buyer.read(order)).status).toBe('preparing');

  await type(pricing, 'Tracking number', 'AR 123456');
  await press(pricing, 'Mark as shipped');
  await see(pricing, 'Mark as delivered');
  expect(await control(pricing, 'Cancel the order').count()).toBe(0);
  await press(pricing, 'Back');
  await card(pricing, order).getByText('Shipped').waitFor();

  const page = await open({ at: 'orders', user: buyer });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await card(page, order).click();
  await see(page, 'Aras Kargo');
  await see(page, 'AR 123456');
  expect(await page.getByRole('list').innerText()).toMatch(/Order placed.*Paid.*Preparing.*Shipped/s);
  expect(await shown(page, /information only/i).count()).toBe(0);
  await press(page, 'Copy: Tracking number');
  await see(page, 'Copied');
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe('AR 123456');
  await press(page, /^Sale terms/);
  await see(page, 'The terms of the day.');
});

test('a cancelled order shows its refund as due, then done, to staff and customer', async ({
  shop,
  open,
}) => {
  const { buyer, order } = await pendingOrder(shop);
  await pay(order);
  shop.bank.quirks.refusesReversals = true;
  const pricing = await open({ at: 'staff/orders', user: shop.staff, size: 'landscape' });
  await press(pricing, 'Cancel the order');
  await press(pricing, 'Keep the order');
  expect((await buyer.read(order)).status).toBe('paid');
  await press(pricing, 'Cancel the order');
  await press(pricing, 'Yes, cancel it');
  await see(pricing, 'The bank has not confirmed the refund yet, so it is being retried.');
  await press(pricing, 'Refund due', 'radio');
  await card(pricing, order).waitFor();
  const page = await open({ at: 'orders', user: buyer, size: 'tablet' });
  await see(page, 'Everything charged is being returned');

  shop.bank.quirks.refusesReversals = false;
  await shop.wait(MINUTE);
  for (const viewer of [pricing, page]) {
    await leaveAndReturn(viewer);
    await see(viewer, 'The bank has confirmed the refund');
  }
  await see(pricing, 'No orders have this status.');
});

test('a flagged payment ships only after staff have checked it', async ({ shop, open }) => {
  const { buyer, order } = await pendingOrder(shop);
  shop.bank.quirks.hidesMdStatus = true;
  await pay(order, 'lost_callback', { comeBack: false });
  await ok(buyer.post(`/orders/${order.id}/check`, {}));
  await ok(shop.step(order, 'preparing'));

  const pricing = await open({ at: `staff/orders/${order.id}`, user: shop.staff });
  await type(pricing, 'Carrier', 'Courier');
  await type(pricing, 'Tracking number', '77');
  await press(pricing, 'Mark as shipped');
  await see(pricing, 'Check this payment with the bank first.');
  await press(pricing, 'I checked with the bank');
  await press(pricing, 'Yes, it may ship');
  await gone(pricing, 'I checked with the bank');
  await press(pricing, 'Mark as shipped');
  await see(pricing, 'Mark as delivered');
  expect(await buyer.read(order)).toMatchObject({ status: 'shipped', trackingNo: '77' });
});

test('older orders load as the list is scrolled', async ({ shop, open }) => {
  const [product, buyer] = [await addProduct(shop.staff, { stock: 30 }), await shop.buyer()];
  const orders = [];
  while (orders.length < 21) {
    orders.push(await buyer.place(lineOf(product)));
    await pay(orders.at(-1));
  }
  const page = await open({ at: 'orders', user: buyer });
  await card(page, orders.at(-1)).hover();
  const scrollToOldest = () => page.mouse.wheel(0, 1500).then(() => card(page, orders[0]).count());
  await expect.poll(scrollToOldest, { timeout: 30_000 }).toBe(1);
});
