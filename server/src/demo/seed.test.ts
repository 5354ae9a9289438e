import { expect } from 'vitest';
import { ok } from '../../test/client';
import { test } from '../../test/fixtures';
import { OPENING } from './market';
import { matchDayRangesToChart, seedDemo, simulateMissedTime } from './seed';

test("the last day's chart is whole and agrees with the board, also after hours of rest", async ({
  shop,
}) => {
  const expectWholeDay = async () => {
    await matchDayRangesToChart(shop.services);
    const { items } = await ok(shop.visitor.get('/prices/ons/history?range=1D&currency=USD'));
    const { usd } = (await ok(shop.visitor.get('/prices'))).items.find(({ id }) => id === 'ons');
    const today = items.filter(({ date }) => date >= '2026-03-09T21:00').map(({ sell }) => sell);
    expect(items).toHaveLength(288);
    expect(usd).toMatchObject({
      sell: today.at(-1),
      prevClose: items.at(-today.length - 1).sell,
      dayLow: Math.min(...today),
      dayHigh: Math.max(...today),
    });
  };

  shop.clock.set('2026-03-10T09:00:00Z');
  await seedDemo(shop.services);
  await expectWholeDay();

  shop.clock.set('2026-03-10T15:00:00Z');
  await simulateMissedTime(shop.services);
  await shop.publish({ references: OPENING });
  await expectWholeDay();
});
