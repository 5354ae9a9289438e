import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ITEM_IDS } from '../../test/rows';
import {
  crosses,
  distanceToTarget,
  isPastTarget,
  shortcutTarget,
  TARGET_SHORTCUT_PERCENTS,
} from './alarmRules';
import { alarmInputSchema } from './schemas';

test.each([
  ['above', 2990, 3010, true],
  ['above', 3000, 3000.01, true],
  ['above', 2990, 3000, false],
  ['above', 3005, 3010, false],
  ['above', 3010, 2990, false],
  ['below', 3010, 2990, true],
  ['below', 3000, 2999.99, true],
  ['below', 3010, 3000, false],
  ['below', 2995, 2990, false],
  ['below', 2990, 3010, false],
])('%s 3000, from %d to %d: fires is %s', (direction, previous, current, fires) => {
  expect(crosses({ direction, target: 3000 }, previous, current)).toBe(fires);
});

test('a price on the target is not past it', () => {
  const past = (direction) =>
    [2999, 3000, 3001].map((price) => isPastTarget({ direction, target: 3000 }, price));
  expect(past('above')).toEqual([false, false, true]);
  expect(past('below')).toEqual([true, false, false]);
});

test('the distance is signed and free of binary noise', () => {
  expect(distanceToTarget(3000, 2969.3)).toEqual({ amount: 30.7, percent: 1.03 });
  expect(distanceToTarget(35, 35.0875)).toEqual({ amount: -0.0875, percent: -0.25 });
});

test("shortcuts round half up to the item's places", () => {
  expect(shortcutTarget('gram', 2969.5, 1)).toEqual({ direction: 'above', target: 2999.2 });
  expect(shortcutTarget('usd', 35.0875, -5)).toEqual({ direction: 'below', target: 33.3331 });
});

test('every shortcut can be saved and still lies ahead of the price', () => {
  const prices = fc.integer({ min: 100, max: 100_000_000 }).map((kurus) => kurus / 100);
  const percents = fc.constantFrom(...TARGET_SHORTCUT_PERCENTS);
  fc.assert(
    fc.property(fc.constantFrom(...ITEM_IDS), prices, percents, (itemId, price, percent) => {
      const alarm = { itemId, side: 'sell', ...shortcutTarget(itemId, price, percent) };
      expect(alarmInputSchema.safeParse(alarm).success).toBe(true);
      expect(isPastTarget(alarm, price)).toBe(false);
    }),
    { seed: 1 },
  );
});
