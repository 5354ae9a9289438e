import { expect } from 'vitest';
import { ok } from '../server/test/client';
import { control, press, see, type } from './support/actions';
import { test } from './support/fixtures';

const gramOf = async (shop) => (await ok(shop.visitor.get('/prices'))).items.find(({ id }) => id === 'gram');

test('a large move is previewed, and published only once it is confirmed', async ({ shop, open }) => {
  const page = await open({ at: 'staff/prices', user: shop.staff, size: 'landscape' });
  await type(page, 'Gold ($/oz)', '2,860');
  await see(page, '₺3,266.24');
  await page.setViewportSize({ width: 1280, height: 800 });
  await press(page, 'Publish');
  await see(page, 'These prices move by more than 5%');
  const { y, height } = await control(page, 'Go back and edit').boundingBox();
  expect(y + height).toBeLessThanOrEqual(800);
  await page.setViewportSize({ width: 600, height: 960 });
  await press(page, 'Go back and edit');
  expect((await gramOf(shop)).sell).toBe(2969.31);

  await press(page, 'Publish');
  await press(page, 'Confirm and publish');
  await see(page, 'Nothing changed yet');
  expect((await gramOf(shop)).sell).toBe(3266.24);
});

test('staff set gram sell to 3,010 by hand, which keeps the spread, and clear it again', async ({
  shop,
  open,
}) => {
  const page = await open({ at: 'staff', user: shop.staff });
  await press(page, /Publish prices/);
  await press(page, /^Gram gold /);
  await control(page, 'Manual sell, Gram gold', 'textbox').pressSequentially('3,010');
  await press(page, 'Publish');
  await see(page, 'Nothing changed yet');
  expect(await gramOf(shop)).toMatchObject({ buy: 2937.22, sell: 3010, source: 'manual' });

  await press(page, 'Clear, Gram gold');
  await press(page, 'Publish');
  await see(page, 'Nothing changed yet');
  expect(await gramOf(shop)).toMatchObject({ sell: 2969.31, source: 'derived' });
});
