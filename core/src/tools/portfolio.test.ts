import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ROWS } from '../../test/rows';
import { problemOf } from '../common/problems';
import { holdingSchemaFor } from './holding';
import { valueHolding, valuePortfolio } from './portfolio';

const prices = [
  { id: 'gram', buy: 6874.77 },
  { id: 'ceyrek', buy: 11_212 },
];
const holding = (itemId, qty, unitCost = null) => ({ itemId, qty, unitCost });

test('a holding is valued at the buy price, against its cost per piece', () => {
  expect(valueHolding(holding('ceyrek', 2, 5000), prices)).toEqual({
    value: 22_424,
    gain: { cost: 10_000, profit: 12_424, percent: 124.24 },
  });
  expect(valueHolding(holding('gram', 2.5, 7000), prices)).toEqual({
    value: 17_186.93,
    gain: { cost: 17_500, profit: -313.07, percent: -1.79 },
  });
});

test('a gift is all profit and has no percentage', () => {
  expect(valueHolding(holding('ceyrek', 1, 0), prices).gain).toEqual({ cost: 0, profit: 11_212 });
});

test('a holding without a cost adds to the value and stays out of the profit', () => {
  expect(valuePortfolio([holding('ceyrek', 2, 5000), holding('gram', 1)], prices)).toEqual({
    total: { value: 29_298.77, gain: { cost: 10_000, profit: 12_424, percent: 124.24 } },
    unpriced: 0,
    costedValue: 22_424,
  });
  expect(valuePortfolio([holding('gram', 1)], prices).total).toEqual({ value: 6874.77 });
});

test('a holding without a price is neither worth zero nor a loss', () => {
  const silver = holding('gumus', 100, 90);
  expect(valuePortfolio([silver], prices)).toEqual({ total: undefined, unpriced: 1 });
  expect(valuePortfolio([silver, holding('ceyrek', 1, 11_000)], prices).total.gain.profit).toBe(212);
});

test('the totals are the sums of the rows, to the kuruş', () => {
  const anyHolding = fc.record({
    itemId: fc.constantFrom('gram', 'gumus'),
    qty: fc.integer({ min: 1, max: 100_000_000 }).map((milligrams) => milligrams / 1000),
    unitCost: fc.option(fc.nat(2_000_000).map((kurus) => kurus / 100)),
  });
  const kurus = (lira = 0) => Math.round(lira * 100);
  fc.assert(
    fc.property(fc.array(anyHolding), (holdings) => {
      const rows = holdings.map((one) => valueHolding(one, prices));
      const { total } = valuePortfolio(holdings, prices);
      for (const figure of [(row) => row?.value, (row) => row?.gain?.profit]) {
        expect(kurus(figure(total))).toBe(rows.reduce((sum, row) => sum + kurus(figure(row)), 0));
      }
    }),
    { seed: 7016, numRuns: 500 },
  );
});

test.each([
  [holding('gram', null), { field: 'qty', problem: 'required' }],
  [holding('gram', 0), { field: 'qty', problem: 'not_positive' }],
  [holding('gram', 100_001), { field: 'qty', problem: 'too_big', limit: 100_000 }],
  [holding('ceyrek', 1.5), { field: 'qty', problem: 'whole_number' }],
  [holding('gram', 1, -1), { field: 'unitCost', problem: 'too_small', limit: 0 }],
  [holding('gram', 1, NaN), { field: 'unitCost', problem: 'not_a_number' }],
  [holding('gram', 1, 48.4412), { field: 'unitCost', problem: 'too_many_decimals', limit: 2 }],
])('%o is refused', (input, problem) => {
  expect(problemOf(holdingSchemaFor(ROWS).safeParse(input).error.issues[0])).toEqual(problem);
});
