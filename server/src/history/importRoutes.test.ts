import { addDays } from '@gold-shop/core/common/istanbul';
import { FILE_MAX_BYTES } from '@gold-shop/core/files/limits';
import { expect } from 'vitest';
import { ok } from '../../test/client';
import { test } from '../../test/fixtures';

const TODAY = '2026-05-15';
const noonOn = (day) => `${day}T12:00:00+03:00`;
const chart = async (shop, id, query = '') =>
  (await ok(shop.visitor.get(`/prices/${id}/history?${query}`))).items;
const upload = (client, series, text, type = 'text/csv') =>
  client.post(`/staff/history?series=${series}`, Buffer.from(text), { 'content-type': type });

const GOLD_FILE = 'Tarih;Şimdi\n12.05.2026;2.590,00\n13.05.2026;2.600,00\n';
const DOLLAR_FILE = 'Tarih,Dolar\n13-05-2026,35\n14-05-2026,36\n';

test('past days are derived from the series they need, in whichever order those come', async ({ shop }) => {
  shop.clock.set(noonOn(TODAY));
  await shop.publish({
    margins: { gram: { buyPct: 0, sellPct: 2 } },
    overrides: { has: { buy: 1, sell: 2 } },
  });
  expect(await ok(upload(shop.staff, 'xauUsd', GOLD_FILE))).toEqual({
    imported: 2,
    skipped: 0,
    column: 'Şimdi',
    first: { date: '2026-05-12', value: 2590 },
    last: { date: '2026-05-13', value: 2600 },
    low: 2590,
    high: 2600,
    skippedLines: [],
  });
  expect(await chart(shop, 'gram')).toEqual([]);
  expect((await chart(shop, 'ons', 'currency=USD')).map(({ sell }) => sell)).toEqual([2590.26, 2600.26]);

  await ok(upload(shop.staff, 'usdTry', DOLLAR_FILE, 'application/vnd.ms-excel'));
  expect(await chart(shop, 'gram')).toEqual([{ date: '2026-05-13', buy: 2911.09, sell: 2969.31 }]);
  expect((await chart(shop, 'has'))[0].sell).toBe(2954.97);
  expect((await chart(shop, 'usd')).map(({ sell }) => sell)).toEqual([35.0875, 36.09]);
  expect([await chart(shop, 'gumus'), await chart(shop, 'eur')]).toEqual([[], []]);
});

test('a dry run reports what an import would, and writes nothing', async ({ shop }) => {
  shop.clock.set(noonOn(TODAY));
  const report = await ok(upload(shop.staff, 'usdTry&dryRun=true', DOLLAR_FILE));
  expect(await chart(shop, 'usd')).toEqual([]);
  expect(await ok(upload(shop.staff, 'usdTry&dryRun=false', DOLLAR_FILE))).toEqual(report);
  expect(await chart(shop, 'usd')).toHaveLength(2);
});

test('series imported at the same moment still meet', async ({ shop }) => {
  shop.clock.set(noonOn(TODAY));
  await Promise.all([
    ok(upload(shop.staff, 'xauUsd', GOLD_FILE)),
    ok(upload(shop.staff, 'usdTry', DOLLAR_FILE)),
  ]);
  expect(await chart(shop, 'gram')).toHaveLength(1);
});

test('an import repeats harmlessly, corrects an earlier one, and never touches what was published', async ({
  shop,
}) => {
  shop.clock.set(noonOn('2026-05-14'));
  await shop.publish();
  shop.clock.set(noonOn(TODAY));
  const board = await ok(shop.visitor.get('/prices'));
  const sells = async () => (await chart(shop, 'usd')).map(({ sell }) => sell);

  const report = await ok(upload(shop.staff, 'usdTry', DOLLAR_FILE));
  expect(await ok(upload(shop.staff, 'usdTry', DOLLAR_FILE))).toEqual(report);
  expect(await sells()).toEqual([35.0875, 35.0875]);
  await ok(upload(shop.staff, 'usdTry', DOLLAR_FILE.replace(',35', ',40')));
  expect(await sells()).toEqual([40.1, 35.0875]);
  expect(await ok(shop.visitor.get('/prices'))).toEqual(board);
});

test('bad requests are refused and write nothing', async ({ shop }) => {
  shop.clock.set(noonOn(TODAY));
  const customer = await shop.signedIn('customer@example.test');
  const replies = [
    await upload(customer, 'usdTry', DOLLAR_FILE),
    await upload(shop.staff, 'gbpTry', DOLLAR_FILE),
    await upload(shop.staff, 'usdTry', ''),
    await upload(shop.staff, 'usdTry', 'Date,Close\n2026-05-13,35\n03/04/2026,34'),
  ];
  expect(replies.map(({ body }) => body.code)).toEqual([
    'forbidden',
    'invalid_input',
    'file_unreadable',
    'dates_unclear',
  ]);
  expect(await chart(shop, 'usd')).toEqual([]);
});

test('a file of the full 5 MB is read', async ({ shop }) => {
  shop.clock.set(noonOn(TODAY));
  const rows = Array.from(
    { length: 5000 },
    (_, age) => `${addDays(TODAY, -1 - age)},35.5,${'x'.repeat(1000)}`,
  );
  const file = ['Date,Close,Note', ...rows].join('\n').padEnd(FILE_MAX_BYTES, '\n');
  expect(await ok(upload(shop.staff, 'usdTry', file))).toMatchObject({ imported: 5000, skipped: 0 });
});
