import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withFacts } from '../../test/rows';
import { calculate } from './calculator';

const prices = [
  { id: 'gram', buy: 6874.77, sell: 6958.35 },
  { id: 'yarim', buy: 22_452.1, sell: 22_688.2 },
].map(withFacts);
const row = (itemId, qty) => ({ itemId, qty });

test('the totals are the sums of the buy and of the sell prices', () => {
  expect(calculate([row('gram', 3), row('yarim', 1), row('gram', null)], prices)).toEqual({
    totals: { buy: 43_076.41, sell: 43_563.25 },
    leftOut: 0,
  });
});

test('rows without a price or outside the limits are reported, never counted as zero', () => {
  const uncountable = [row('gumus', 10), row('yarim', 1.5), row('gram', 100_001), row('gram', NaN)];
  expect(calculate(uncountable, prices)).toEqual({ totals: undefined, leftOut: 4 });
  expect(calculate([...uncountable, row('gram', 1)], prices)).toEqual({
    totals: { buy: 6874.77, sell: 6958.35 },
    leftOut: 4,
  });
});

test('the total agrees with whole-number arithmetic in kuruş', () => {
  const milligrams = fc.array(fc.bigInt({ min: 0n, max: 100_000_000n }), { minLength: 1, maxLength: 30 });
  fc.assert(
    fc.property(milligrams, (weights) => {
      const rows = weights.map((weight) => row('gram', Number(weight) / 1000));
      const kurus = weights.reduce((sum, weight) => sum + (weight * 695_835n + 500n) / 1000n, 0n);
      expect(calculate(rows, prices).totals.sell).toBe(Number(kurus) / 100);
    }),
    { seed: 3508, numRuns: 500 },
  );
});
