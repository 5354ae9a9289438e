import { derivePrice } from '@gold-shop/core/prices/pricing';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ROW } from '../../../../../core/test/rows';
import { euroDollarParity, goldSilverRatio, perKilo, perOunceInDollars } from './relatedFigures';

test("a dealer's silver and currencies in other units", () => {
  expect(perKilo(103.78)).toBe(103_780);
  expect(perOunceInDollars(103.78, 48.4412)).toBe(66.64);
  expect(goldSilverRatio(6960.96, 103.78)).toBe(67.07);
  expect(euroDollarParity(56.433, 48.5139)).toBe(1.1632);
});

test('figures are exact where binary floats are not, and a half rounds up', () => {
  expect(perKilo(32.02)).toBe(32_020);
  expect(goldSilverRatio(100.5, 100)).toBe(1.01);
  expect(euroDollarParity(40.002, 40)).toBe(1.0001);
});

test('without margins, silver per ounce gives back its reference', () => {
  const flat = { buyPct: 0, sellPct: 0 };
  fc.assert(
    fc.property(
      fc.integer({ min: 10_00, max: 200_00 }),
      fc.integer({ min: 32_0000, max: 200_0000 }),
      (cents, rate) => {
        const references = { xagUsd: cents / 100, usdTry: rate / 10_000 };
        const [silver, dollar] = ['gumus', 'usd'].map((id) => derivePrice(ROW[id], references, flat).sell);
        expect(perOunceInDollars(silver, dollar)).toBe(references.xagUsd);
      },
    ),
    { seed: 66_625, numRuns: 300 },
  );
});
