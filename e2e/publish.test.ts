import { expect } from 'vitest';
import { ok } from '../server/test/client';
import { control, press, see, type } from './support/actions';
import { test } from './support/fixtures';

const gramOf = async (shop) => (await ok(shop.visitor.get('/prices'))).items.find(({ id }) => id === 'gram');

async function chooseFile(page, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, /Choose (a|another) file/),
  ]);
  await chooser.setFiles({ name: 'rates.csv', mimeType: 'text/csv', buffer });
}

test('a large move is previewed, and published only once it is confirmed', async ({ shop, open }) => {
  const page = await open({ at: 'staff/prices', user: shop.staff, size: 'landscape' });
  await type(page, 'Gold ($/oz)', '2,860');
  await see(page, '₺3,266.24');
  await page.setViewportSize({ width: 600, height: 960 });
  await press(page, 'Publish');
  await see(page, 'These prices move by more than 5%');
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

test('an unclear file is imported after three answers, with a reason for each skipped line', async ({
  shop,
  open,
}) => {
  shop.clock.set('2026-04-10T12:00:00+03:00');
  const aprilCloses = async () =>
    (await ok(shop.visitor.get('/prices/usd/history'))).items.filter(({ date }) => date < '2026-04-10');
  const page = await open({ at: 'staff/history', user: shop.staff });
  await chooseFile(
    page,
    Buffer.from('Date;Bid;Ask\n03/04/2026;34.100;34.200\n04/04/2026;;\n5.042026;34.300;34.400'),
  );
  await press(page, 'Dollar (₺)', 'radio');
  for (const answer of ['Ask', 'Day first: 31/12', 'Point: 1,234.56']) await press(page, answer);

  await see(page, 'Last, 3 April 2026');
  await see(page, 'Line 3: no price for that day');
  await see(page, 'Line 4: the date cannot be read');
  expect(await aprilCloses()).toEqual([]);
  await press(page, 'Import');
  await see(page, 'Days imported: 1');
  expect(await aprilCloses()).toEqual([{ date: '2026-04-03', buy: 34.1145, sell: 34.2855 }]);
});

test('a file of another series is queried, and one too large or of another kind is refused', async ({
  shop,
  open,
}) => {
  const page = await open({ at: 'staff/history', user: shop.staff });
  await press(page, 'Euro (₺)', 'radio');
  await chooseFile(page, Buffer.from('Tarih;Şimdi\n03.04.2026;2.590,50'));
  await see(page, 'The file ends at 2,590.5, but Euro (₺) now stands at 36.5.');
  await chooseFile(page, Buffer.alloc(5 * 1024 * 1024 + 1));
  await see(page, 'The file is too large');
  await chooseFile(page, Buffer.from('%PDF-1.7'));
  await see(page, 'No rows of dates and prices were found');
  expect(await control(page, 'Import').isDisabled()).toBe(true);
});
