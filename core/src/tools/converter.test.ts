import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ITEM_IDS, ROW } from '../../test/rows';
import { convert } from './converter';
import { quantityPlaces } from './quantities';

const fromQuantity = (itemId, amount, sell) =>
  convert({ itemId, from: 'quantity', amount }, ROW[itemId], sell);
const fromLira = (itemId, amount, sell) => convert({ itemId, from: 'lira', amount }, ROW[itemId], sell);

test('a quantity is priced in decimals and rounded half up', () => {
  expect(fromQuantity('gram', 2.5, 2969.3).result.lira).toBe(7423.25);
  expect(fromQuantity('gram', 1.005, 1).result.lira).toBe(1.01);
  expect(fromQuantity('gremse', 100_000, 112_345.67).result.lira).toBe(11_234_567_000);
  expect(fromQuantity('ceyrek', 0, 11_358).result.lira).toBe(0);
});

test('lira buy whole coins, and the rest is the remainder', () => {
  expect(fromLira('ceyrek', 25_000, 11_358).result).toEqual({ qty: 2, lira: 22_716, remainder: 2284 });
  expect(fromLira('ceyrek', 11_357.99, 11_358).result).toEqual({ qty: 0, lira: 0, remainder: 11_357.99 });
  expect(fromLira('ceyrek', 0.3, 0.1).result).toEqual({ qty: 3, lira: 0.3, remainder: 0 });
});

test.each([
  ['gram', -1, { problem: 'too_small', limit: 0 }],
  ['gram', 100_000.001, { problem: 'too_big', limit: 100_000 }],
  ['gram', 1.0005, { problem: 'too_many_decimals', limit: 3 }],
  ['usd', 1.005, { problem: 'too_many_decimals', limit: 2 }],
  ['ceyrek', 1.5, { problem: 'whole_number' }],
  ['ceyrek', NaN, { problem: 'not_a_number' }],
])('%s × %d is refused', (itemId, qty, problem) => {
  expect(fromQuantity(itemId, qty, 3000)).toEqual({ problem });
});

test('lira are limited to what the largest quantity costs', () => {
  expect(fromLira('gram', 300_000_000, 3000).result.qty).toBe(100_000);
  expect(fromLira('gram', 300_000_000.01, 3000).problem).toEqual({ problem: 'too_big', limit: 300_000_000 });
});

test('nothing typed, or no price, gives no result', () => {
  expect(fromQuantity('gram', null, 3000)).toEqual({});
  expect(fromQuantity('gumus', 5, undefined)).toEqual({});
  expect(fromLira('gumus', 5, undefined)).toEqual({});
});

test('lira buy the most that they cover, and not a kuruş goes missing', () => {
  const kurus = (min, max) => fc.bigInt({ min, max });
  fc.assert(
    fc.property(
      fc.constantFrom(...ITEM_IDS),
      kurus(0n, 100_000_000n),
      kurus(1000n, 30_000_000n),
      (itemId, money, sell) => {
        const { qty, lira, remainder } = fromLira(itemId, Number(money) / 100, Number(sell) / 100).result;
        const steps = 10 ** quantityPlaces(ROW[itemId]);
        expect(qty).toBe(Number((money * BigInt(steps)) / sell) / steps);
        expect(remainder).toBeGreaterThanOrEqual(0);
        expect(Math.round(lira * 100) + Math.round(remainder * 100)).toBe(Number(money));
      },
    ),
    { seed: 1754, numRuns: 1000 },
  );
});
