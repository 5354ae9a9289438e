import { derivePrice, SERIES } from '@gold-shop/core/prices/pricing';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_MARGINS, ROW, ROWS } from '../../../core/test/rows';
import { ALARM_LINE, nextTick, OPENING, simulatedPrices } from './market';

const pricing = { rows: ROWS, margins: DEFAULT_MARGINS };
const gramSell = (market) => derivePrice(ROW.gram, market, DEFAULT_MARGINS.gram).sell;

test('the market opens just under the alarm line', () => {
  expect(gramSell(OPENING)).toBeGreaterThan(ALARM_LINE * 0.99);
  expect(gramSell(OPENING)).toBeLessThan(ALARM_LINE);
});

test('whatever the dice and however close the line, ticks stay near their centre and on their side', () => {
  const dice = fc.array(fc.constantFrom(0, 0.3, 0.7, 1), { minLength: 1, maxLength: 7 });
  fc.assert(
    fc.property(fc.integer({ min: 2595, max: 2630 }), dice, (xauUsd, throws) => {
      const centre = { ...OPENING, xauUsd };
      let [market, thrown] = [centre, 0];
      for (let tick = 0; tick < 40; tick++) {
        market = nextTick(market, centre, pricing, () => throws[thrown++ % throws.length]);
        expect(gramSell(market) > ALARM_LINE).toBe(gramSell(centre) > ALARM_LINE);
        for (const series of SERIES)
          expect(Math.abs(market[series] / centre[series] - 1)).toBeLessThan(0.004);
      }
    }),
    { seed: 3000, numRuns: 100 },
  );
});

test('simulated closes rise and fall, and end on the given price', () => {
  const closes = simulatedPrices('xauUsd', 2000, 2600, 366);
  const falls = closes.filter((close, day) => close < closes[day - 1]).length;
  expect([closes.length, closes.at(-1)]).toEqual([366, 2600]);
  expect(falls).toBeGreaterThan(100);
  expect(falls).toBeLessThan(266);
});
