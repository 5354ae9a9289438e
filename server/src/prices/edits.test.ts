import { expect } from 'vitest';
import { ok } from '../../test/client';
import { test } from '../../test/fixtures';
import { boardOf, chartOf, tick, withReferences } from '../../test/pricing';
import { STAFF_EMAIL } from '../../test/shop';
import { itemOn } from './board';

const NOON = '2026-05-15T12:00:00+03:00';
const editsOf = async (shop, query = '') => (await ok(shop.staff.get(`/staff/prices/edits?${query}`))).items;
const withdraw = (shop, { id }) => shop.staff.post(`/staff/prices/edits/${id}/withdraw`);
const sellsOf = async (...chart) => (await chartOf(...chart)).map(({ sell }) => sell);

async function tenMinutesApart(shop, ...steps) {
  for (const step of steps) {
    shop.clock.advance(600_000);
    await step();
  }
}

test("correcting a first publish of 446955 repairs the day's change, high and chart", async ({ shop }) => {
  shop.clock.set(NOON);
  const gold = (xauUsd) => withReferences({ xauUsd, xagUsd: undefined });
  expect((await shop.staff.post('/staff/prices', gold(446_955))).body.code).toBe('confirmation_needed');
  await shop.publish(gold(446_955));
  await tenMinutesApart(
    shop,
    () => shop.publish(gold(446_955)),
    () => shop.publish(gold(4469.55)),
  );

  const { items } = await boardOf(shop);
  for (const { sell, changePct, dayHigh } of [...items, itemOn({ items }, 'ons').usd])
    expect([changePct, dayHigh]).toEqual([0, sell]);
  expect(await sellsOf(shop, 'ons', '1D', 'USD')).toEqual([4470]);
});

test("a typo is withdrawn from the day's high once it is corrected, and the prices around it stay", async ({
  shop,
}) => {
  shop.clock.set(NOON);
  for (const xauUsd of [2600, 2626, 2574]) await ok(tick(shop, { xauUsd }));
  await shop.publish(withReferences({ xauUsd: 2700 }));
  const [typo, ...others] = await editsOf(shop);
  expect([typo, others]).toMatchObject([
    { author: STAFF_EMAIL, change: { name: 'xauUsd', from: 2574, to: 2700 }, replacedAt: null },
    [],
  ]);
  expect((await withdraw(shop, typo)).body.code).toBe('edit_in_force');

  const corrected = itemOn(await ok(tick(shop)), 'gram');
  expect(corrected.dayHigh).toBe(3083.51);
  await ok(withdraw(shop, typo));
  await ok(withdraw(shop, typo));
  expect(itemOn(await boardOf(shop), 'gram')).toEqual({ ...corrected, dayLow: 2939.62, dayHigh: 2999 });
  expect(await editsOf(shop)).toMatchObject([{ withdrawn: true }]);
  expect((await withdraw(shop, { id: 99 })).status).toBe(404);
});

test('a mistyped margin leaves with every tick that carried it, on its own row alone', async ({ shop }) => {
  shop.clock.set(NOON);
  const margin = (sellPct) => () => shop.publish({ margins: { gram: { buyPct: -0.5, sellPct } } });
  const gold = (xauUsd) => () => ok(tick(shop, { xauUsd }));
  await tenMinutesApart(shop, gold(2600), margin(20), gold(2610), gold(2626), margin(2));
  const others = await chartOf(shop, 'tam', '1D');

  await ok(withdraw(shop, (await editsOf(shop))[1]));
  expect(await sellsOf(shop, 'gram', '1D')).toEqual([2969.31, 2999]);
  expect(itemOn(await boardOf(shop), 'gram').dayHigh).toBe(2999);
  expect(await chartOf(shop, 'tam', '1D')).toEqual(others);
});

test('a typo that stood for days leaves the closes and the previous close, also of a row added meanwhile', async ({
  shop,
}) => {
  shop.clock.set(NOON);
  await shop.publish();
  for (const xauUsd of [6200, 6200]) {
    await shop.publish(withReferences({ xauUsd }));
    shop.clock.advance(86_400_000);
  }
  const row = { name: '14 ayar', group: 'gold', unitGrams: 1, purityMilli: 585, buyPct: 0, sellPct: 0 };
  const { id } = await ok(shop.staff.post('/staff/items', row));
  await shop.publish(withReferences({ xauUsd: 2626 }));

  await ok(withdraw(shop, (await editsOf(shop))[1]));
  expect(itemOn(await boardOf(shop), 'gram')).toMatchObject({ prevClose: 2969.31, changePct: 1 });
  expect(await sellsOf(shop, 'gram', '1W')).toEqual([2969.31, 2999]);
  expect(await sellsOf(shop, id, '1W')).toEqual([1728.66]);
});

test('edits are listed a page at a time', async ({ shop }) => {
  for (let step = 0; step < 8; step++)
    await shop.publish({
      references: { xauUsd: 2600 + step, usdTry: 35 + step, eurTry: 36 + step, xagUsd: 30 + step },
    });
  const first = await editsOf(shop);
  expect(first).toHaveLength(30);
  expect((await editsOf(shop, `before=${first.at(-1).id}`)).map(({ change }) => change.to)).toEqual([
    30, 2600,
  ]);
});
