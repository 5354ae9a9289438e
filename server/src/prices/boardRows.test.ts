import { expect } from 'vitest';
import { DEFAULT_MARGINS, RESAT, ROWS } from '../../../core/test/rows';
import { alarmMailsTo, registerDevice } from '../../test/alarms';
import { ok } from '../../test/client';
import { test } from '../../test/fixtures';
import { boardOf, chartOf, tick } from '../../test/pricing';
import { REFERENCES } from '../../test/shop';
import { priceHistory } from '../db/schema/prices';
import { importSeries } from '../history/importSeries';
import { itemOn } from './board';

test('a new shop has twelve rows with their margins, before any has a price', async ({ shop }) => {
  const { rows, items } = await ok(shop.visitor.get('/prices'));
  expect([rows, items]).toEqual([ROWS, []]);
  expect((await ok(shop.staff.get('/staff/prices'))).margins).toEqual(DEFAULT_MARGINS);
});

test('a thirteenth row is priced in its place, takes a margin and has a history', async ({ shop }) => {
  await shop.saveRow(RESAT);
  const { items } = await shop.publish();
  expect(items).toHaveLength(13);
  expect(items[3]).toMatchObject({
    id: 'resat',
    name: 'Reşat',
    group: 'coin',
    buy: 19_102.72,
    sell: 19_874.55,
  });

  const board = await shop.publish({ margins: { resat: { buyPct: -1, sellPct: 0 } } });
  expect(itemOn(board, 'resat').sell).toBe(19_295.68);
  expect((await ok(shop.visitor.get('/prices/resat/history'))).items.at(-1).sell).toBe(19_295.68);
});

test('an alarm on a hidden thirteenth row fires, and its messages name the row', async ({ shop }) => {
  await shop.saveRow({ ...RESAT, visible: false });
  await shop.publish();
  const user = await shop.signedIn('customer@example.test');
  const device = await registerDevice(shop, user);
  await ok(user.post('/alarms', { itemId: 'resat', side: 'sell', direction: 'above', target: 20_000 }));

  await shop.publish({ references: { ...REFERENCES, xauUsd: 2650 } });
  await shop.runJobs();
  expect(await device.messages()).toMatchObject([{ itemId: 'resat', name: 'Reşat', nameEn: 'Reshad' }]);
  expect(alarmMailsTo(shop, user.email)).toMatchObject([
    { subject: 'Fiyat alarmı: Reşat ₺20.000,00 üzerine çıktı' },
  ]);
});

const OLD_QUARTER = {
  name: 'Eski çeyrek',
  group: 'coin',
  unitGrams: 1.754,
  purityMilli: 916,
  ...DEFAULT_MARGINS.ceyrek,
};
const addRow = (shop, change) => shop.staff.post('/staff/items', { ...OLD_QUARTER, ...change });

test('an added row is priced last in its group, is as old as its references and renews nothing', async ({
  shop,
}) => {
  const before = await shop.publish();
  shop.clock.advance(1000);
  const added = await ok(addRow(shop));
  expect(added).toEqual({
    ...itemOn(before, 'ceyrek'),
    id: 'eski-ceyrek-13',
    name: 'Eski çeyrek',
    nameEn: null,
    position: 8,
  });
  const { items } = await boardOf(shop);
  expect(items.slice(0, 9)).toEqual([...before.items.slice(0, 8), added]);
  expect(items.map(({ position }) => position)).toEqual([...items.keys()]);
});

test('an added row has charts from imported days, published days and the last 24 hours', async ({ shop }) => {
  shop.clock.set('2026-05-13T12:00:00+03:00');
  for (const series of ['xauUsd', 'usdTry'])
    await importSeries(shop.services, series, [{ date: '2026-05-12', value: REFERENCES[series] }]);
  await ok(tick(shop, { xauUsd: 2610 }));
  // As the first release stored them.
  await shop.db.update(priceHistory).set({ base: null });
  for (const change of [{ xauUsd: 2620 }, { hasTry: 2900 }]) {
    shop.clock.advance(23 * 3_600_000);
    await ok(tick(shop, change));
  }
  await chartOf(shop, 'gram', '1D');

  const { id } = await ok(addRow(shop));
  for (const [range, length] of Object.entries({ '1D': 2, '1W': 4 })) {
    const twin = await chartOf(shop, 'ceyrek', range);
    expect(twin).toHaveLength(length);
    expect(await chartOf(shop, id, range)).toEqual(twin);
  }
});

test('any row but gram gold is renamed, moved and hidden, and stays priced', async ({ shop }) => {
  await shop.publish();
  const change = { name: 'Yeni çeyrek', nameEn: 'New quarter', visible: false, position: 5 };
  expect(await ok(shop.staff.patch('/staff/items/ceyrek', change))).toMatchObject({
    ...change,
    sell: 4818.16,
  });
  await ok(shop.staff.patch('/staff/items/has', { position: 99, nameEn: '' }));
  const { rows } = await boardOf(shop);
  expect(rows.map(({ id }) => id).join(' ')).toBe(
    'gram ayar22 yarim tam ceyrek ata gremse ons gumus usd eur has',
  );
  expect(rows.at(-1)).toMatchObject({ name: 'Has altın', nameEn: null, position: 11 });

  expect((await shop.staff.patch('/staff/items/gram', { visible: false })).body.code).toBe('row_fixed');
  expect((await shop.staff.patch('/staff/items/platin', { visible: false })).status).toBe(404);
  expect((await shop.staff.patch('/staff/items/tam', { unitGrams: 8 })).status).toBe(400);
  expect((await boardOf(shop)).rows).toEqual(rows);
});

test('a bad row is refused by field and leaves nothing behind', async ({ shop }) => {
  const before = await shop.publish();
  for (const [change, field] of [
    [{ name: ' ' }, 'name'],
    [{ group: 'fx_metal' }, 'group'],
    [{ unitGrams: 0 }, 'unitGrams'],
    [{ purityMilli: 22 }, 'purityMilli'],
    [{ buyPct: 5 }, 'buyPct'],
    [{ buyTry: -9000 }, 'buyTry'],
  ]) {
    expect((await addRow(shop, change)).body.fields).toMatchObject([{ field }]);
  }
  expect(await boardOf(shop)).toEqual(before);
});

test('the board stops at 60 rows, also under parallel requests, each with its own id', async ({ shop }) => {
  const replies = await Promise.all(Array.from({ length: 50 }, () => addRow(shop, { name: '₺' })));
  expect(replies.flatMap(({ body }) => body.code ?? [])).toEqual(['row_limit', 'row_limit']);
  expect(new Set((await shop.publish()).items.map(({ id }) => id)).size).toBe(60);
});
