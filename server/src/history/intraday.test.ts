import { expect } from 'vitest';
import { ok } from '../../test/client';
import { test } from '../../test/fixtures';
import { chartOf, tick } from '../../test/pricing';
import { REFERENCES } from '../../test/shop';
import { priceEdits, priceSteps } from '../db/schema/prices';
import { seedIntraday } from './intraday';

const at = (time) => `2026-05-15T${time}:00.000Z`;

test('1D has the last price of each five minutes, and a gap where a reference was silent', async ({
  shop,
}) => {
  const ticks = {
    '09:01': { xauUsd: 2590 },
    '09:04': { xauUsd: 2600 },
    '09:06': { xauUsd: 2610, xagUsd: undefined },
    '09:12': { xauUsd: 2610, xagUsd: undefined },
    '09:21': { xauUsd: 2620 },
  };
  for (const [time, change] of Object.entries(ticks)) {
    shop.clock.set(at(time));
    await ok(tick(shop, change));
    expect((await chartOf(shop, 'ons', '1D', 'USD')).at(-1).sell).toBeCloseTo(change.xauUsd, 0);
  }
  expect(await chartOf(shop, 'ons', '1D')).toEqual([
    { date: at('09:00'), buy: 90_990.9, sell: 91_009.1 },
    { date: at('09:05'), buy: 91_340.87, sell: 91_359.14 },
    { date: at('09:20'), buy: 91_690.83, sell: 91_709.17 },
  ]);
  expect((await chartOf(shop, 'gumus', '1D')).map(({ date }) => date)).toEqual([at('09:00'), at('09:20')]);
  expect(await shop.db.$count(priceSteps)).toBe(3);

  shop.clock.set('2026-05-16T09:02:00Z');
  expect((await chartOf(shop, 'gram', '1D')).map(({ date }) => date)).toEqual([at('09:05'), at('09:20')]);
});

test('steps and edits are deleted after a week', async ({ shop }) => {
  shop.clock.set(at('09:00'));
  await shop.publish();
  const keptAfter = async (days) => {
    shop.clock.advance(days * 86_400_000);
    await shop.runJobs();
    return [await shop.db.$count(priceSteps), await shop.db.$count(priceEdits)];
  };
  expect(await keptAfter(7)).toEqual([1, 4]);
  expect(await keptAfter(1)).toEqual([0, 0]);
});

test('simulated points fill only the steps that have none', async ({ shop }) => {
  shop.clock.set(at('09:06'));
  await shop.publish();
  const references = { ...REFERENCES, xauUsd: 2626 };
  await seedIntraday(
    shop.services,
    ['09:00', '09:05'].map((time) => ({ at: new Date(at(time)), references })),
  );
  expect((await chartOf(shop, 'gram', '1D')).map(({ sell }) => sell)).toEqual([2999, 2969.31]);
});
