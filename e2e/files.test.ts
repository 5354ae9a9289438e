import { readFile } from 'node:fs/promises';
import { expect } from 'vitest';
import { ok } from '../server/test/client';
import { addBracelet, addProduct, pendingOrder } from '../server/test/ordering';
import { pay } from '../server/test/payer';
import { rowsOfExport, workbookOf } from '../server/test/spreadsheets';
import { control, gone, press, see, type } from './support/actions';
import { test } from './support/fixtures';

async function chooseFile(page, content) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, /Choose (a|another) file/),
  ]);
  await chooser.setFiles({ name: 'table.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

async function downloadBy(page, button) {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, button)]);
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
}

test('an unclear history file is imported after three answers, and can be taken out again', async ({
  shop,
  open,
}) => {
  shop.clock.set('2026-04-10T12:00:00+03:00');
  const aprilCloses = async () =>
    (await ok(shop.visitor.get('/prices/usd/history'))).items.filter(({ date }) => date < '2026-04-10');
  const page = await open({ at: 'staff/history', user: shop.staff });
  await chooseFile(page, 'Date;Bid;Ask\n03/04/2026;34.100;34.200\n04/04/2026;;\n5.042026;34.300;34.400');
  await press(page, 'Dollar (₺)', 'radio');
  for (const answer of ['Ask', 'Day first: 31/12', 'Point: 1,234.56']) await press(page, answer);

  await see(page, 'Last, 3 April 2026');
  await see(page, 'Line 3: no price for that day');
  await see(page, 'Line 4: the date cannot be read');
  expect(await aprilCloses()).toEqual([]);
  await press(page, 'Import');
  await see(page, 'Days imported: 1');
  expect(await aprilCloses()).toEqual([{ date: '2026-04-03', buy: 34.1145, sell: 34.2855 }]);

  await press(page, 'Remove Dollar (₺)');
  await press(page, 'Remove the days');
  await see(page, 'Days removed: 1');
  await gone(page, 'Days imported: 1');
  expect(await aprilCloses()).toEqual([]);
});

test('a file of another series is queried, and one too large or of another kind is refused', async ({
  shop,
  open,
}) => {
  const page = await open({ at: 'staff/history', user: shop.staff });
  await press(page, 'Euro (₺)', 'radio');
  await chooseFile(page, Buffer.alloc(5 * 1024 * 1024 + 1));
  await see(page, 'The file is too large');
  await chooseFile(page, '%PDF-1.7');
  await see(page, 'No rows of dates and prices were found');
  expect(await control(page, 'Import').isDisabled()).toBe(true);

  await chooseFile(page, 'Tarih;Şimdi\n03.04.2026;2.590,50');
  await see(page, 'The file ends at 2,590.5, but Euro (₺) now stands at 36.5.');
  await press(page, 'Import');
  await control(page, 'Import anyway').waitFor();
  expect((await ok(shop.staff.get('/staff/history'))).items).toEqual([]);
  await press(page, 'Import anyway');
  await see(page, 'Days imported: 1');
});

test('products are downloaded, edited and imported, around a sale made meanwhile', async ({ shop, open }) => {
  const bracelet = await addBracelet(shop.staff, [{ innerDiameterMm: 62, stock: 3 }]);
  const bar = await addProduct(shop.staff);
  const page = await open({ at: 'staff/products', user: shop.staff });
  await press(page, 'Product spreadsheet');
  const { text } = await downloadBy(page, 'Download the products');
  expect(text).toMatch(/^\ufeffStock code;Name;/);
  await chooseFile(page, text);
  await see(page, 'This file changes nothing');

  await chooseFile(page, `${text}Y1;Ring;Jewellery;2,5;41;300;;1`);
  await see(page, 'Line 4: Carat “41”');
  await chooseFile(page, `${text.replace(';1500;', ';1750;')}Y1;Ring;Jewellery;2,5;14;300;;1`);
  await see(page, 'Labour fee (TRY): 1,750, in place of 1,500');

  await ok(shop.staff.post(`/staff/products/${bar.id}/sold`, { qty: 1 }));
  await press(page, 'Import');
  await see(page, 'Stock: 5, in place of 4');
  await press(page, 'Go on without them');
  await press(page, 'Import');
  await see(page, 'Saved: 1 new, 1 changed');
  expect((await ok(shop.visitor.get(`/products/${bracelet.id}`))).laborFeeTry).toBe(1750);
  expect((await shop.stockOf(bar)).stock).toBe(4);
  await press(page, 'Back');
  await see(page, 'Ring');
});

test('a workbook asks for its sheet, and a doubtful weight for a second look', async ({ shop, open }) => {
  const { id } = await addBracelet(shop.staff, undefined, { code: 'B1' });
  const page = await open({ at: 'staff/products/spreadsheet', user: shop.staff });
  await chooseFile(
    page,
    await workbookOf({
      Notlar: [['Sayım']],
      Vitrin: [
        ['Kod', 'Ölçü', 'Gram'],
        ['B1', 6.2, 2.04],
      ],
    }),
  );
  await press(page, 'Vitrin');
  await see(page, 'It says 2.04 g, where about 20 g was expected.');
  await press(page, 'Import');
  await press(page, 'Import anyway');
  await see(page, 'Saved: 0 new, 1 changed');
  expect((await ok(shop.visitor.get(`/products/${id}`))).grams).toBe(2.04);
});

test("the accountant's file is downloaded for a chosen period", async ({ shop, open }) => {
  const { order } = await pendingOrder(shop);
  await pay(order);
  const page = await open({ at: 'staff/orders', user: shop.staff });
  await press(page, 'Export for the accountant');
  await type(page, 'Last day', '1.1.2020');
  await press(page, 'Download for Excel');
  await see(page, 'Cannot be before the first day');

  await type(page, 'First day', '1.12.2019');
  const empty = await downloadBy(page, 'Download for Excel');
  expect([empty.name, rowsOfExport(empty.text)]).toEqual(['orders_2019-12-01_2020-01-01.csv', []]);
  await press(page, 'All', 'radio');
  const { text } = await downloadBy(page, 'Download for Excel');
  expect(rowsOfExport(text)).toMatchObject([{ Order: String(order.number), Buyer: 'Deneme Müşterisi' }]);
});
