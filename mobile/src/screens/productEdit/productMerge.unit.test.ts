import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BLANK_DRAFT } from './productDraft';
import { mergeDraft } from './productMerge';

const size = (innerDiameterMm, stock, grams = null) => ({ innerDiameterMm, stock, grams });
const merged = (field, ...values) => {
  const [base, typed, current] = values.map((value) => ({ ...BLANK_DRAFT, [field]: value }));
  return mergeDraft({ base, typed, current })[field];
};

test('a typed field stays, and an untouched one follows the server', () => {
  expect(merged('name', 'Old', 'Mine', 'Theirs')).toBe('Mine');
  expect(merged('name', 'Old', 'Old', 'Theirs')).toBe('Theirs');
});

test.each([
  ['untouched, one sold', 5, 5, 4, 4],
  ['three added, one sold', 5, 8, 4, 7],
  ['one sold at the counter, one online', 5, 4, 4, 3],
  ['more sold than was typed', 5, 1, 2, 0],
  ['a colleague entered the same delivery, then one sold', 5, 8, 7, 7],
  ['lowered while a piece came back', 5, 2, 6, 2],
])('stock: %s', (_name, base, typed, current, expected) => {
  expect(merged('stock', base, typed, current)).toBe(expected);
});

test('sizes added and removed on either side are all honoured', () => {
  const base = [size(58, 1), size(60, 1), size(62, 2, 20)];
  const typed = [size(60, 1), size(62, 5, 20), size(66, 1)];
  const current = [size(58, 4), size(64, 1)];
  expect(merged('sizes', base, typed, current)).toEqual([size(62, 3, 20), size(64, 1), size(66, 1)]);
});

test('images keep the typed order, with what was added and removed elsewhere', () => {
  expect(merged('images', ['a', 'b', 'c'], ['mine', 'b', 'a'], ['a', 'c', 'theirs'])).toEqual([
    'mine',
    'a',
    'theirs',
  ]);
});

test('stock never exceeds what the server has plus what was added in the form', () => {
  const count = fc.nat(12);
  fc.assert(
    fc.property(count, count, count, (base, typed, current) => {
      const stock = merged('stock', base, typed, current);
      expect(stock).toBeGreaterThanOrEqual(0);
      expect(stock).toBeLessThanOrEqual(current + Math.max(0, typed - base));
      if (current === base) expect(stock).toBe(typed);
      expect(merged('sizes', [size(62, base)], [size(62, typed)], [size(62, current)])).toEqual([
        size(62, stock),
      ]);
    }),
    { seed: 5, numRuns: 500 },
  );
});
