import { MAX_CART_LINES } from '@gold-shop/core/catalogue/catalogue';
import { expect } from 'vitest';
import { orders as orderRows } from '../server/src/db/schema/orders';
import { ok } from '../server/test/client';
import { ADDRESS, addBracelet, addProduct, lineOf, MINUTE, pendingOrder } from '../server/test/ordering';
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

  const desk = await open({ at: 'staff/orders', user: shop.staff });
  await card(desk, order).click();
  await see(desk, '62 mm (6.2)');
  expect(await control(desk, 'Mark as shipped').count()).toBe(0);
  await press(desk, 'Start preparing');
  await press(desk, 'Aras Kargo', 'radio');
  await press(desk, 'Mark as shipped');
  await see(desk, 'This is required');
  expect((await buyer.read(order)).status).toBe('preparing');

  await type(desk, 'Tracking number', 'AR 123456');
  await press(desk, 'Mark as shipped');
  await see(desk, 'Mark as delivered');
  expect(await control(desk, 'Cancel the order').count()).toBe(0);
  await press(desk, 'Back');
  await card(desk, order).getByText('Shipped').waitFor();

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
  const desk = await open({ at: 'staff/orders', user: shop.staff, size: 'landscape' });
  await press(desk, 'Cancel the order');
  await press(desk, 'Keep the order');
  expect((await buyer.read(order)).status).toBe('paid');
  await press(desk, 'Cancel the order');
  await press(desk, 'Yes, cancel it');
  await see(desk, 'The bank has not confirmed the refund yet, so it is being retried.');
  await press(desk, 'Refund due (1)', 'radio');
  await card(desk, order).waitFor();
  const page = await open({ at: 'orders', user: buyer, size: 'tablet' });
  await see(page, 'Everything charged is being returned');

  shop.bank.quirks.refusesReversals = false;
  await shop.wait(MINUTE);
  for (const viewer of [desk, page]) {
    await leaveAndReturn(viewer);
    await see(viewer, 'The bank has confirmed the refund');
  }
  await see(desk, 'No orders have this status.');
});

test('a flagged payment ships only after staff have checked it', async ({ shop, open }) => {
  const { buyer, order } = await pendingOrder(shop);
  shop.bank.quirks.hidesMdStatus = true;
  await pay(order, 'lost_callback', { comeBack: false });
  await ok(buyer.post(`/orders/${order.id}/check`, {}));
  await ok(shop.step(order, 'preparing'));

  const desk = await open({ at: `staff/orders/${order.id}`, user: shop.staff });
  await type(desk, 'Carrier', 'Courier');
  await type(desk, 'Tracking number', '77');
  await press(desk, 'Mark as shipped');
  await see(desk, 'Review this order before you ship it.');
  await press(desk, 'I checked with the bank');
  await press(desk, 'Yes, it may ship');
  await gone(desk, 'I checked with the bank');
  await press(desk, 'Mark as shipped');
  await see(desk, 'Mark as delivered');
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

test.for([8, MAX_CART_LINES])(
  'a packing slip of %i long lines prints on one page',
  async (count, { shop, open }) => {
    await ok(
      shop.staff.patch('/staff/store', { dailyLimitTry: 10_000_000, address: 'Kapalıçarşı '.repeat(25) }),
    );
    const sizes = [{ innerDiameterMm: 62, stock: count }];
    const bracelet = await addBracelet(shop.staff, sizes, {
      name: 'Burma Bilezik '.repeat(8),
      code: 'BRM-2026-0001',
    });
    const buyer = await shop.buyer(undefined, { ...ADDRESS, line: 'Uzun Sokak\n'.repeat(27) });
    const order = await buyer.place(...Array(count).fill(lineOf(bracelet)));
    await pay(order);

    const desk = await open({ at: `staff/orders/${order.id}`, user: shop.staff });
    await desk.addInitScript('window.print = () => (parent.printed = document.documentElement.outerHTML)');
    await press(desk, 'Print the packing slip');
    await expect
      .poll(() => desk.evaluate('window.printed'), { timeout: 10_000 })
      .toContain(`#${order.number}`);
    const paper = await desk.context().newPage();
    await paper.setContent(`<!doctype html>${await desk.evaluate('window.printed')}`);
    for (const format of ['A4', 'Letter']) {
      expect(String(await paper.pdf({ format })).match(/\/Type \/Page\b/g)).toHaveLength(1);
    }
  },
);

test("a former bank's order asks staff to refund it there, and promises no retry", async ({ shop, open }) => {
  const { order } = await pendingOrder(shop);
  await pay(order);
  await shop.db.update(orderRows).set({ gateway: 'a former bank' });
  await ok(shop.step(order, 'cancelled'));
  const desk = await open({ at: `staff/orders/${order.id}`, user: shop.staff });
  await see(desk, 'so no refund is sent from here');
  expect(await shown(desk, /being retried/).count()).toBe(0);
});
