import { addDays } from '@gold-shop/core/common/istanbul';
import { FILE_MAX_BYTES } from '@gold-shop/core/files/uploads';
import { expect } from 'vitest';
import { ok } from '../../test/client';
import { test } from '../../test/fixtures';
import { REFERENCES } from '../../test/shop';
import { upload as send } from '../../test/spreadsheets';

const TODAY = '2026-05-15';
const noonOn = (day) => `${day}T12:00:00+03:00`;
const chart = async (shop, id, query = '') =>
  (await ok(shop.visitor.get(`/prices/${id}/history?${query}`))).items;
const upload = (client, series, text, type) => send(client, `/staff/history?series=${series}`, text, type);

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
    unchanged: 0,
    published: 0,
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
  expect(report).toMatchObject({ imported: 1, unchanged: 0, published: 1 });
  expect(await ok(upload(shop.staff, 'usdTry', DOLLAR_FILE))).toEqual({
    ...report,
    imported: 0,
    unchanged: 1,
  });
  expect(await sells()).toEqual([35.0875, 35.0875]);
  expect((await ok(upload(shop.staff, 'usdTry', DOLLAR_FILE.replace(',35', ',40')))).imported).toBe(1);
  expect(await sells()).toEqual([40.1, 35.0875]);
  expect(await ok(shop.visitor.get('/prices'))).toEqual(board);
});

test('a file that does not suit its series is refused until it is confirmed', async ({ shop }) => {
  shop.clock.set(noonOn(TODAY));
  const misfitOf = async (series, text) => {
    const { status, body } = await upload(shop.staff, series, `Tarih;Kapanış\n${text}`);
    expect([status, body.code]).toEqual([409, 'confirmation_needed']);
    return body.misfit;
  };
  expect(await misfitOf('usdTry', '13.05.2026;2590')).toEqual({ reason: 'level', line: 2, value: 2590 });
  expect(await misfitOf('usdTry', '13.05.2026;1,17')).toMatchObject({ reason: 'level' });

  await shop.publish({ references: { ...REFERENCES, eurTry: 39 } });
  expect(await misfitOf('eurTry', '13.05.2026;35,1')).toEqual({
    reason: 'level',
    line: 2,
    value: 35.1,
    expected: 39,
  });
  expect(await misfitOf('xauUsd', '13.05.2026;3300')).toMatchObject({ expected: 2600 });
  const twoScales = [350, 351, 352, 353, 35.4, 35.3, 35.2, 35.1].map(
    (value, day) => `${day + 1}.05.2026;${value}`,
  );
  expect(await misfitOf('usdTry', twoScales.join('\n'))).toEqual({
    reason: 'jump',
    line: 6,
    value: 35.4,
    expected: 353,
  });
  expect((await ok(upload(shop.staff, 'usdTry&dryRun=true', GOLD_FILE))).misfit.value).toBe(2600);
  expect((await ok(shop.staff.get('/staff/history'))).items).toEqual([]);

  expect((await ok(upload(shop.staff, 'usdTry&confirm=true', GOLD_FILE))).imported).toBe(2);
  expect((await ok(upload(shop.staff, 'eurTry', 'Tarih;Kur\n13.05.2024;24'))).imported).toBe(1);
});

test('an undo takes out what was made from one series, and nothing published', async ({ shop }) => {
  shop.clock.set(noonOn('2026-05-14'));
  await shop.publish();
  shop.clock.set(noonOn(TODAY));
  const days = async (id, query) => (await chart(shop, id, query)).map(({ date }) => Number(date.slice(8)));
  await ok(upload(shop.staff, 'xauUsd', GOLD_FILE));
  await ok(upload(shop.staff, 'usdTry', DOLLAR_FILE));
  expect(await days('gram')).toEqual([13, 14]);

  expect(await ok(shop.staff.delete('/staff/history?series=usdTry'))).toEqual({ removed: 2 });
  expect([await days('usd'), await days('gram'), await days('ons')]).toEqual([[14], [14], [14]]);
  expect(await days('ons', 'currency=USD')).toEqual([12, 13, 14]);
  expect((await ok(shop.staff.get('/staff/history'))).items).toEqual([
    { series: 'xauUsd', days: 2, first: '2026-05-12', last: '2026-05-13' },
  ]);
  expect(await ok(shop.staff.delete('/staff/history?series=usdTry'))).toEqual({ removed: 0 });

  await ok(upload(shop.staff, 'usdTry', DOLLAR_FILE));
  expect(await days('gram')).toEqual([13, 14]);
  await ok(shop.staff.delete('/staff/history?series=xauUsd'));
  expect([await days('usd'), await days('gram'), await days('ons', 'currency=USD')]).toEqual([
    [13, 14],
    [14],
    [14],
  ]);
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
