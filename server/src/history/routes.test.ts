import { addDays } from '@gold-shop/core/common/istanbul';
import { expect } from 'vitest';
import { ok } from '../../test/client';
import { test } from '../../test/fixtures';
import { REFERENCES } from '../../test/shop';
import { importSeries } from './importSeries';

const TODAY = '2026-05-15';
const noonOn = (day) => `${day}T12:00:00+03:00`;
const chart = async (shop, id, query = '') =>
  (await ok(shop.visitor.get(`/prices/${id}/history?${query}`))).items;

test("each range ends with today's live price", async ({ shop }) => {
  shop.clock.set(noonOn(TODAY));
  const points = Array.from({ length: 2500 }, (_, age) => ({ date: addDays(TODAY, -age), value: 30 }));
  await importSeries(shop.services, 'usdTry', points);
  expect((await chart(shop, 'usd', 'range=1W')).at(-1).date).toBe('2026-05-14');

  await shop.publish();
  await shop.publish({ references: { ...REFERENCES, usdTry: 36 } });
  for (const [range, days] of Object.entries({ '1W': 7, '1M': 30, '3M': 90, '1Y': 365 })) {
    const items = await chart(shop, 'usd', `range=${range}`);
    expect([items.length, items[0].date]).toEqual([days, addDays(TODAY, 1 - days)]);
    expect(items.at(-1)).toEqual({ date: TODAY, buy: 35.91, sell: 36.09 });
  }
});

test("one item's edit adds no day to another's chart", async ({ shop }) => {
  await shop.publish();
  shop.clock.advance(86_400_000);
  await shop.publish({ margins: { gram: { buyPct: 0, sellPct: 1 } } });
  expect([(await chart(shop, 'gram')).length, (await chart(shop, 'tam')).length]).toEqual([2, 1]);
});

test('an unknown item, range or currency is refused', async ({ shop }) => {
  const paths = ['platin/history', 'gram/history?range=5Y', 'gram/history?currency=USD'];
  const replies = await Promise.all(paths.map((path) => shop.visitor.get(`/prices/${path}`)));
  expect(replies.map(({ body }) => body.code)).toEqual(['not_found', 'invalid_input', 'invalid_input']);
});
