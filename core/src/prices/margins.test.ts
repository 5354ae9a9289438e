import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ROW, ROWS } from '../../test/rows';
import { roundTo } from '../common/decimal';
import { pricePlaces, SIDES } from './items';
import { MARGIN_UNITS, marginForPrice } from './margins';
import { ROW_PRESETS, rowFor } from './ownRows';
import { derivePrice, formulaValue, sidePrice } from './pricing';

const NONE = { buyPct: 0, sellPct: 0 };
const REFERENCES = { xauUsd: 4469.55, usdTry: 48.4412, eurTry: 56.31, xagUsd: 66.625, hasTry: 6624.01 };

test.each([
  [{ buyTry: -20, sellTry: 20 }, 6604.01, 6644.01],
  [{ buyPct: -1, sellPct: 1, sellTry: 20 }, 6557.77, 6710.25],
  [{ roundTo: 5 }, 6620, 6625],
  [{ buyTry: -4.01, sellTry: 0.99, roundTo: 5 }, 6620, 6625],
  [{ roundTo: 0.05 }, 6624, 6624.05],
])('pure gold at 6,624.01 with %j is %d / %d', (margin, buy, sell) => {
  expect(derivePrice(ROW.has, REFERENCES, { ...NONE, ...margin })).toEqual({ buy, sell });
});

test("a step rounds neither a manual price nor the ounce's dollar price", () => {
  const margin = { ...NONE, roundTo: 100 };
  expect(derivePrice(ROW.has, REFERENCES, margin, { buy: 6601, sell: 6624 })).toEqual({
    buy: 6601,
    sell: 6624,
  });
  expect(derivePrice(ROW.ons, REFERENCES, margin).usd).toEqual({ buy: 4469.55, sell: 4469.55 });
});

test.each(MARGIN_UNITS)("margins in %s copy a dealer's board, which then follows pure gold", (unit) => {
  const board = [
    [ROW.has, { buy: 6601.95, sell: 6624.01 }],
    [ROW.gram, { buy: 6568.94, sell: 6643.88 }],
    [ROW.ayar22, { buy: 6005.77, sell: 6206.56 }],
    [ROW.ceyrek, { buy: 10_761, sell: 10_829 }],
    [rowFor(ROWS, ROW_PRESETS[0]), { buy: 10_550, sell: 10_637 }],
  ];
  for (const [row, wanted] of board) {
    const margin = { ...NONE };
    for (const side of SIDES)
      margin[side + unit] = marginForPrice(row, REFERENCES, margin, { side, unit, price: wanted[side] });
    expect(derivePrice(row, REFERENCES, margin)).toEqual(wanted);
    expect(derivePrice(row, { ...REFERENCES, hasTry: 6690.25 }, margin).sell / wanted.sell).toBeCloseTo(
      1.01,
      3,
    );
  }
});

const hundredths = (max) => fc.integer({ min: -max * 100, max: max * 100 }).map((units) => units / 100);
const anyMargin = fc.record({
  buyPct: hundredths(10),
  sellPct: hundredths(10),
  buyTry: hundredths(20),
  sellTry: hundredths(20),
  roundTo: fc.constantFrom(undefined, 0.05, 1, 5),
});

test('buy never exceeds sell, and a step moves each by less than itself, in the shop’s favour', () => {
  fc.assert(
    fc.property(fc.constantFrom(...ROWS), anyMargin, (row, margin) => {
      const { buy, sell } = derivePrice(row, REFERENCES, margin);
      const plain = derivePrice(row, REFERENCES, { ...margin, roundTo: undefined });
      expect(buy).toBeLessThanOrEqual(sell);
      for (const gain of [plain.buy - buy, sell - plain.sell]) {
        expect(gain).toBeGreaterThanOrEqual(0);
        expect(roundTo(gain, 4)).toBeLessThanOrEqual(margin.roundTo ?? 0);
      }
    }),
    { seed: 17 },
  );
});

test('the margin worked out for a price gives exactly that price', () => {
  const anyWish = fc.record({ side: fc.constantFrom(...SIDES), unit: fc.constantFrom(...MARGIN_UNITS) });
  fc.assert(
    fc.property(
      fc.constantFrom(...ROWS),
      anyMargin,
      anyWish,
      fc.nat(1e6),
      (row, margin, { side, unit }, offset) => {
        const step = margin.roundTo ?? 10 ** -pricePlaces(row.id);
        const near = formulaValue(row, REFERENCES).toNumber() * (0.9 + offset / 4_999_999);
        const price = roundTo(Math.round(near / step) * step, 4);
        const found = marginForPrice(row, REFERENCES, margin, { side, unit, price });
        expect(sidePrice(row, REFERENCES, { ...margin, [side + unit]: found }, side)).toBe(price);
      },
    ),
    { seed: 10, numRuns: 300 },
  );
});
