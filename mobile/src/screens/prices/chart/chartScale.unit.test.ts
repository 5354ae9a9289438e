import { fitsPlaces } from '@gold-shop/core/common/decimal';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chartScale, heightOn, sideBeyond } from './chartScale';

test('a small move fills the height, and the labels are true prices', () => {
  const scale = chartScale([3000, 3004, 3010], [], 2);
  expect(heightOn(scale, 3010) - heightOn(scale, 3000)).toBeGreaterThan(0.8);
  expect(scale.ticks).toEqual([3000, 3005, 3010]);
  expect(chartScale([48.4412, 48.4413], [], 4).ticks).toEqual([48.4412, 48.4413]);
});

test.each([1, 7])('%i equal values lie across the middle', (count) => {
  const scale = chartScale(Array(count).fill(3000), [], 2);
  expect(heightOn(scale, 3000)).toBeCloseTo(0.5);
  expect(scale.ticks).toContain(3000);
});

test('the axis stretches to a near alarm, and a far one leaves it alone', () => {
  const prices = [3000, 3100];
  expect(sideBeyond(chartScale(prices, [3150], 2), 3150)).toBeUndefined();
  const scale = chartScale(prices, [9000, 100], 2);
  expect(scale).toEqual(chartScale(prices, [], 2));
  expect([sideBeyond(scale, 9000), heightOn(scale, 9000)]).toEqual(['up', 1]);
  expect([sideBeyond(scale, 100), heightOn(scale, 100)]).toEqual(['down', 0]);
});

test('any prices lie inside their axis, whose labels are distinct prices on it', () => {
  const offsets = fc.constantFrom(3, 1000, 1e8).chain((max) => fc.array(fc.nat(max), { minLength: 1 }));
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e9 }), offsets, fc.constantFrom(2, 4), (base, moves, places) => {
      const prices = moves.map((move) => (base + move) / 10 ** places);
      const scale = chartScale(prices, [], places);
      for (const price of prices) expect(Math.abs(heightOn(scale, price) - 0.5)).toBeLessThan(0.45);
      expect(scale.ticks.length).toBeGreaterThan(0);
      expect(new Set(scale.ticks).size).toBe(scale.ticks.length);
      for (const tick of scale.ticks)
        expect(tick > 0 && fitsPlaces(tick, places) && !sideBeyond(scale, tick)).toBe(true);
    }),
    { seed: 365, numRuns: 2000 },
  );
});
