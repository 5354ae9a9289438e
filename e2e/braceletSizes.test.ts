import { expect } from 'vitest';
import { ok } from '../server/test/client';
import { control, leaveAndReturn, press, see, type } from './support/actions';
import { test } from './support/fixtures';

test('a size goes from staff, through the guide, onto a paid order that no later edit changes', async ({
  shop,
  open,
}) => {
  const desk = await open({ at: 'staff/products', user: shop.staff, size: 'landscape' });
  await press(desk, 'New product');
  await type(desk, 'Name', 'Ajda Bilezik');
  await type(desk, 'Weight', '10');
  await type(desk, 'Labour fee', '500');
  await press(desk, 'Range', 'radio');
  await type(desk, 'First size', '5,8');
  await see(desk, '= 58 mm');
  await type(desk, 'Last size', '68');
  await type(desk, 'Pieces of each', '2');
  await press(desk, 'Add the sizes');
  await type(desk, 'Weight, 62 mm', '11');
  await press(desk, 'Save');
  await see(desk, 'Stock 12');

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

  await leaveAndReturn(desk);
  await press(desk, /^Ajda Bilezik.*Stock 11/);
  expect(await control(desk, 'Stock, 62 mm', 'textbox').inputValue()).toBe('1');
  await type(desk, 'Name', 'Yeni Bilezik');
  await press(desk, '18 carat', 'radio');
  await press(desk, 'Remove 62 mm');
  await press(desk, 'Save');
  await press(desk, /^Yeni Bilezik.*Stock 10/);
  await see(desk, 'Retired; earlier orders still show it.');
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
