import { BUILT_IN_NOTICE } from '@gold-shop/core/prices/notice';
import { expect, vi } from 'vitest';
import { ok } from '../../test/client';
import { onPostgres } from '../../test/database';
import { test } from '../../test/fixtures';

test('store details are saved as people type them', async ({ shop }) => {
  await ok(
    shop.staff.patch('/staff/store', {
      iban: 'tr40 9999 9000 0000 0000 0000 42',
      phones: ['0 (212) 555 00 00', ' ', '+90 212 555 00 00'],
      hours: { mon: { open: '9', close: '18.30' }, sun: null },
    }),
  );
  expect(await ok(shop.visitor.get('/store'))).toMatchObject({
    iban: 'TR409999900000000000000042',
    phones: ['+902125550000'],
    hours: { mon: { open: '09:00', close: '18:30' }, sun: null },
    name: '',
  });
});

test('a wrong IBAN checksum is refused by field and nothing changes', async ({ shop }) => {
  const reply = await shop.staff.patch('/staff/store', {
    name: 'Kuyumcu',
    iban: 'TR409999900000000000000043',
  });
  expect(reply).toMatchObject({
    status: 400,
    body: { code: 'invalid_input', fields: [{ field: 'iban', problem: 'iban' }] },
  });
  expect((await ok(shop.visitor.get('/store'))).name).toBe('');
});

test('a wrong time is blamed on its own field only', async ({ shop }) => {
  const hours = { mon: { open: '25', close: '18' }, tue: { open: '18', close: '18:00' } };
  expect((await shop.staff.patch('/staff/store', { hours })).body.fields).toEqual([
    { field: 'hours.mon.open', problem: 'time_of_day' },
    { field: 'hours.tue.close', problem: 'closes_before_opening' },
  ]);
});

test('an edit that started before another one is refused with the current values', async ({ shop }) => {
  await ok(shop.staff.patch('/staff/store', { name: 'First', version: 0 }));
  const reply = await shop.staff.patch('/staff/store', { name: 'Second', version: 0 });
  expect(reply).toMatchObject({
    status: 409,
    body: { code: 'record_changed', current: { name: 'First', version: 1 } },
  });
});

test('the notice travels with the prices, and blank text falls back', async ({ shop }) => {
  await ok(shop.staff.patch('/staff/store', { disclaimer: '<b>Bilgi</b>', disclaimerEn: ' \u200b ' }));
  expect((await ok(shop.visitor.get('/prices'))).notice).toEqual({
    tr: '<b>Bilgi</b>',
    en: BUILT_IN_NOTICE.en,
  });
});

test.runIf(onPostgres)('an edit on one server shows on another', async ({ shop, openShop }) => {
  const other = await openShop();
  await ok(other.visitor.get('/store'));
  await ok(shop.staff.patch('/staff/store', { name: 'Shared' }));
  await vi.waitFor(async () => expect((await ok(other.visitor.get('/store'))).name).toBe('Shared'), 30_000);
});

test('text pasted from a PDF or a banking app is accepted', async ({ shop }) => {
  const pasted = {
    iban: '\u202aTR40 9999 9000\u200b 0000 0000 0000 42\u202c',
    ibanHolder: '\u200eÖrnek Kuyumculuk ',
    saleTerms: 'Sayfa 1\fSayfa 2',
    taxNumber: '123 456 78 90',
    mersisNumber: '0123-4567-8900-0015',
    kepAddress: 'ornek@hs01.kep.tr',
  };
  expect(await ok(shop.staff.patch('/staff/store', pasted))).toMatchObject({
    iban: 'TR409999900000000000000042',
    ibanHolder: 'Örnek Kuyumculuk',
    saleTerms: 'Sayfa 1\nSayfa 2',
    taxNumber: '1234567890',
    mersisNumber: '0123456789000015',
  });
});

test("the seller's numbers, closed days and the limit are refused by field", async ({ shop }) => {
  const wrong = {
    closedDays: ['2027-02-30'],
    dailyLimitTry: 0,
    taxNumber: '12345',
    mersisNumber: '1',
    kepAddress: 'a@example.test',
  };
  expect((await shop.staff.patch('/staff/store', wrong)).body.fields).toEqual([
    { field: 'closedDays.0', problem: 'invalid' },
    { field: 'dailyLimitTry', problem: 'not_positive' },
    { field: 'taxNumber', problem: 'tax_number' },
    { field: 'mersisNumber', problem: 'mersis_number' },
    { field: 'kepAddress', problem: 'kep_address' },
  ]);
});

test('closed days are kept in order, once each, and travel with the prices when they stop sales', async ({
  shop,
}) => {
  const shopOnBoard = async () => (await ok(shop.visitor.get('/prices'))).shop;
  await ok(shop.staff.patch('/staff/store', { closedDays: ['2027-10-29', '2027-05-19', '2027-10-29'] }));
  expect(await shopOnBoard()).toMatchObject({
    salesPaused: false,
    sellingHours: null,
    dailyLimitTry: 185_000,
  });
  await ok(shop.staff.patch('/staff/store', { sellOnlyWhenOpen: true }));
  expect((await shopOnBoard()).sellingHours).toEqual({ hours: {}, closedDays: ['2027-05-19', '2027-10-29'] });
});
