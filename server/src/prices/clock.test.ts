import { isDelayed } from '@gold-shop/core/prices/freshness';
import { gt } from 'drizzle-orm';
import { expect } from 'vitest';
import { ok } from '../../test/client';
import { test } from '../../test/fixtures';
import { boardOf, chartOf, secondsFromNow, tick } from '../../test/pricing';
import { priceHistory } from '../db/schema/prices';
import { itemOn } from './board';

const HOUR = 3_600_000;
const isLate = (shop, item) => isDelayed(item.updatedAt, shop.clock.now().getTime());

async function whileFast(shop, hours, act) {
  shop.clock.advance(hours * HOUR);
  await act();
  shop.clock.advance(-hours * HOUR);
}

test.for([3, 15, 365 * 24])('the next tick heals a clock that ran %d hours fast', async (hours, { shop }) => {
  shop.clock.set('2026-05-14T11:00:00+03:00');
  await ok(tick(shop));
  shop.clock.set('2026-05-15T12:00:00+03:00');
  await ok(tick(shop, { xauUsd: 2574 }));
  await whileFast(shop, hours, async () => {
    await ok(tick(shop, { xauUsd: 2610 }));
    await chartOf(shop, 'gram', '1D');
  });
  expect(isLate(shop, itemOn(await boardOf(shop), 'gram'))).toBe(true);

  shop.clock.advance(HOUR / 2);
  const asOf = secondsFromNow(shop, -5);
  expect(itemOn(await ok(tick(shop, { xauUsd: 2626, asOf })), 'gram')).toMatchObject({
    updatedAt: asOf,
    prevClose: 2969.31,
    changePct: 1,
    dayLow: 2939.62,
  });
  expect(await shop.db.$count(priceHistory, gt(priceHistory.date, '2026-05-15'))).toBe(0);

  shop.clock.set('2026-05-16T11:00:00+03:00');
  expect((await chartOf(shop, 'gram', '1D')).map(({ sell }) => sell)).toEqual([2939.62, 2999]);
  expect(itemOn(await ok(tick(shop)), 'gram').prevClose).toBe(2999);
  expect((await chartOf(shop, 'gram', '1W')).map(({ sell }) => sell)).toEqual([2969.31, 2999, 2969.31]);
});

test('what a fast clock stamped stays old until it is renewed, overrides and silver included', async ({
  shop,
}) => {
  await whileFast(shop, 3, async () => {
    await shop.publish();
    await shop.publish({ overrides: { gram: { buy: 2900, sell: 2970 } } });
  });
  const edited = await shop.publish({ margins: { tam: { buyPct: 0, sellPct: 2 } } });
  expect(edited.items.filter((item) => !isLate(shop, item))).toEqual([]);
  const { items } = await ok(tick(shop, { xauUsd: 2601, xagUsd: undefined }));
  expect(items.filter((item) => isLate(shop, item)).map(({ id }) => id)).toEqual(['gumus']);
});

test('with no publish, a price does not turn fresh when the clock reaches its time', async ({ shop }) => {
  await whileFast(shop, 3, () => shop.publish());
  await shop.runJobs();
  shop.clock.advance(3 * HOUR);
  expect(isLate(shop, itemOn(await boardOf(shop), 'gram'))).toBe(true);
  const edited = await shop.publish({ margins: { gram: { buyPct: 0, sellPct: 2 } } });
  expect(isLate(shop, itemOn(edited, 'gram'))).toBe(true);
});

test('a clock that is wrongly put back a year loses no earlier close', async ({ shop }) => {
  for (const [index, day] of [
    '2026-05-13',
    '2026-05-14',
    '2026-05-15',
    '2025-05-15',
    '2026-05-15',
  ].entries()) {
    shop.clock.set(`${day}T12:00:00+03:00`);
    await ok(tick(shop, { xauUsd: 2600 + index }));
  }
  expect(await chartOf(shop, 'gram', '1W')).toHaveLength(3);
});
