import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_MARGINS, ITEM_IDS, ROW } from '../../test/rows';
import { fitsPlaces, movedMoreThan, percentChange, roundTo } from '../common/decimal';
import { pricePlaces } from './items';
import { derivePrice, formulaValue, inForeignCurrency } from './pricing';

const seeded = { seed: 31_1035, numRuns: 500 };
const scaled = (min, max, places) => fc.integer({ min, max }).map((units) => Number(`${units}e-${places}`));
const anyReferences = fc.record({
  xauUsd: scaled(100_00, 20_000_00, 2),
  xagUsd: scaled(1_000, 500_000, 3),
  usdTry: scaled(1_0000, 500_0000, 4),
  eurTry: scaled(1_0000, 500_0000, 4),
});
const anyMargin = fc
  .tuple(scaled(-50_00, 100_00, 2), scaled(-50_00, 100_00, 2))
  .map((pair) => ({ buyPct: Math.min(...pair), sellPct: Math.max(...pair) }));
const anyItem = fc.constantFrom(...ITEM_IDS);

const DEALER = { xauUsd: 4469.55, xagUsd: 66.625, usdTry: 48.4412 };

test("the base on a dealer's board of 4 September 2026", () => {
  expect(roundTo(formulaValue(ROW.has, DEALER), 2)).toBe(6960.96);
});

test.each([
  ['gram', -0.74, 0.46, 6874.77, 6958.35],
  ['ceyrek', 0.25, 1.56, 11_212, 11_358],
  ['gumus', -6.95, 0.02, 96.554, 103.783],
])("%s matches that dealer's quote to 0.01%%", (id, buyPct, sellPct, buy, sell) => {
  const price = derivePrice(ROW[id], DEALER, { buyPct, sellPct });
  expect(Math.abs(price.buy / buy - 1)).toBeLessThan(0.0001);
  expect(Math.abs(price.sell / sell - 1)).toBeLessThan(0.0001);
});

test('every price is the exact fraction rounded half up once', () => {
  const units = (value) => BigInt(value.toFixed(4).replace('.', ''));
  fc.assert(
    fc.property(anyItem, anyReferences, anyMargin, (id, references, margin) => {
      const { unitGrams, purityMilli } = ROW[id];
      const rate = id === 'eur' ? references.eurTry : references.usdTry;
      const metal = id === 'gumus' ? references.xagUsd : references.xauUsd;
      const [above, below] = unitGrams
        ? [
            [metal, unitGrams, purityMilli],
            [31.1035, 1000, 1],
          ]
        : [[], []];
      const product = (factors) => factors.reduce((total, factor) => total * units(factor), 1n);
      const places = pricePlaces(id);
      const top = product([...above, rate, 100 + margin.sellPct]) * 10n ** BigInt(places);
      const bottom = product([...below, 1, 100]);
      const rounded = (2n * top + bottom) / (2n * bottom);
      expect(derivePrice(ROW[id], references, margin).sell).toBe(Number(`${rounded}e-${places}`));
    }),
    seeded,
  );
});

test('0 < buy ≤ sell in every currency, at the precision of the item', () => {
  fc.assert(
    fc.property(anyItem, anyReferences, anyMargin, (id, references, margin) => {
      const price = derivePrice(ROW[id], references, margin);
      for (const { buy, sell } of [price, price.usd ?? price]) {
        expect(buy).toBeGreaterThan(0);
        expect(buy).toBeLessThanOrEqual(sell);
        expect(fitsPlaces(buy, pricePlaces(id)) && fitsPlaces(sell, pricePlaces(id))).toBe(true);
      }
    }),
    seeded,
  );
});

test('halves that binary floats round down go up', () => {
  expect([roundTo(1.005, 2), roundTo(8.345, 2), roundTo(-1.005, 2)]).toEqual([1.01, 8.35, -1.01]);
  expect(derivePrice(ROW.usd, { usdTry: 40.02 }, { buyPct: -0.25, sellPct: 0.25 })).toEqual({
    buy: 39.92,
    sell: 40.1201,
  });
  expect(inForeignCurrency(100.5, 100)).toBe(1.01);
});

test('a change too small to show is 0, never −0, and limits are compared unrounded', () => {
  expect(percentChange(2999.99, 3000)).toBe(0);
  expect([movedMoreThan(105, 100, 5), movedMoreThan(105.001, 100, 5)]).toEqual([false, true]);
});

test('an item whose reference is missing has no price', () => {
  expect(derivePrice(ROW.gumus, { xauUsd: 2600, usdTry: 35 }, DEFAULT_MARGINS.gumus)).toBeNull();
});
