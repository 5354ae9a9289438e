import { expect } from 'vitest';
import { ok } from '../server/test/client';
import { addBracelet, addProduct } from '../server/test/ordering';
import { REFERENCES } from '../server/test/shop';
import { control, gone, leaveAndReturn, press, see, signIn, type } from './support/actions';
import { test } from './support/fixtures';

const EMAIL = 'customer@example.test';

test('from live prices through an alarm to a paid order', async ({ shop, open }) => {
  await addProduct(shop.staff, { name: 'Külçe Altın' });
  const bracelet = await addBracelet(shop.staff, [{ innerDiameterMm: 62, stock: 3 }]);
  const buyer = await shop.buyer(EMAIL);
  const page = await open();
  await see(page, '₺2,969.31');

  await press(page, /^Gram gold/);
  await press(page, 'Set alarm');
  await signIn(page, shop, EMAIL);
  await type(page, 'Target price', '3,000');
  await press(page, 'Save');
  await see(page, 'Alarm saved');

  await shop.publish({ references: { ...REFERENCES, xauUsd: 2640 } });
  await leaveAndReturn(page);
  await see(page, '₺3,014.99');
  expect((await ok(buyer.get('/alarms'))).items).toMatchObject([{ target: 3000, active: false }]);
  await shop.runJobs();
  expect(shop.mailbox.to(EMAIL).at(-1).text).toContain('₺3,014.99');

  await press(page, 'Back');
  await control(page, 'Set alarm').waitFor();
  await press(page, 'Back');
  await press(page, 'Catalogue', 'tab');
  await see(page, 'Külçe Altın');
  await press(page, 'Bracelet', 'radio');
  await gone(page, 'Külçe Altın');
  await page.getByLabel('Search by name').fill('BİLEZİK');
  await press(page, /^Burma Bilezik/);
  await press(page, /^62 mm/, 'radio');
  await press(page, 'Add to cart');
  await press(page, 'Cart, 1');
  await press(page, 'Checkout');
  await see(page, 'This total is fixed for 60 seconds');
  await press(page, 'Pay');
  await press(page, 'Approve the payment');
  await see(page, 'Payment received');

  // 3,014.99 × 20 g × 0.916 + 1,500 for labour.
  expect((await ok(buyer.get('/orders'))).items).toMatchObject([{ status: 'paid', total: 56_735 }]);
  expect(await shop.stockOf(bracelet)).toEqual({ stock: 2, held: 0 });

  await press(page, 'Back');
  await press(page, 'Store', 'tab');
  await press(page, /My orders/);
  await press(page, /56,735/);
  await see(page, /Size 62 mm/);
});
