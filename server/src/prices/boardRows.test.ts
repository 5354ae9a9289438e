import { expect } from 'vitest';
import { DEFAULT_MARGINS, RESAT, ROWS } from '../../../core/test/rows';
import { alarmMailsTo, registerDevice } from '../../test/alarms';
import { ok } from '../../test/client';
import { test } from '../../test/fixtures';
import { REFERENCES } from '../../test/shop';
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
