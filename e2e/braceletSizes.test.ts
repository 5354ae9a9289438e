import { expect } from 'vitest';
import { ok } from '../server/test/client';
import { control, leaveAndReturn, press, see, type } from './support/actions';
import { test } from './support/fixtures';

test('a size goes from staff, through the guide, onto a paid order that no later edit changes', async ({
  shop,
  open,
}) => {
  const pricing = await open({ at: 'staff/products', user: shop.staff, size: 'landscape' });
  await press(pricing, 'New product');
  await type(pricing, 'Name', 'Ajda Bilezik');
  await type(pricing, 'Weight', '10');
  await type(pricing, 'Labour fee', '500');
  await press(pricing, 'Range', 'radio');
  await type(pricing, 'First size', '5,8');
  await see(pricing, '= 58 mm');
  await type(pricing, 'Last size', '68');
  await type(pricing, 'Pieces of each', '2');
  await press(pricing, 'Add the sizes');
  await type(pricing, 'Weight, 62 mm', '11');
  await press(pricing, 'Save');
  await see(pricing, 'Stock 12');

  const page = await open({ at: 'catalogue', user: await shop.buyer() });
  await press(page, /^Ajda Bilezik/);
  await press(page, 'Find my size');
  await press(page, 'From my hand', 'radio');
  await press(page, 'cm', 'radio');
  await type(page, /^Round the hand/, '19');
  await press(page, /^Choose 62 mm/);
  await press(page, 'Add to cart');
  await press(page, /^Cart/);
  await press(page, 'Checkout');
  await see(page, 'This total is fixed for 60 seconds');
  await see(page, 'Size 62 mm (6.2)');
  await press(page, 'Pay');
  await press(page, 'Approve the payment');
  await see(page, 'Payment received');

  await leaveAndReturn(pricing);
  await press(pricing, /^Ajda Bilezik.*Stock 11/);
  expect(await control(pricing, 'Stock, 62 mm', 'textbox').inputValue()).toBe('1');
  await type(pricing, 'Name', 'Yeni Bilezik');
  await press(pricing, '18 carat', 'radio');
  await press(pricing, 'Remove 62 mm');
  await press(pricing, 'Save');
  await press(pricing, /^Yeni Bilezik.*Stock 10/);
  await see(pricing, 'Retired; earlier orders still show it.');
  const [{ sizes }] = (await ok(shop.visitor.get('/products'))).items;
  expect(sizes.map(({ innerDiameterMm, grams }) => [innerDiameterMm, grams])).toEqual(
    [58, 60, 64, 66, 68].map((mm) => [mm, null]),
  );

  await press(page, 'View order');
  await see(page, 'Order placed');
  await page.reload();
  for (const asSold of ['Paid total', 'Ajda Bilezik', 'Size 62 mm (6.2)', '11 g · 22 carat', '1 × ₺30,419'])
    await see(page, asSold);
});
