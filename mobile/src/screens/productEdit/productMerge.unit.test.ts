import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BLANK_DRAFT } from './productDraft';
import { mergeDraft } from './productMerge';

const size = (innerDiameterMm, stock, grams = null) => ({ innerDiameterMm, stock, grams });
/** `sold` pieces of the product, and of its 62 mm size, were sold in between. */
const merged = (field, was, mine, theirs, sold = 0) => {
  const [base, typed, current] = [was, mine, theirs].map((value) => ({ ...BLANK_DRAFT, [field]: value }));
  current.sales = [null, 62].map((mm) => ({ mm, sold }));
  return mergeDraft({ base, typed, current })[field];
};

test('a typed field stays, and an untouched one follows the server', () => {
  expect(merged('name', 'Old', 'Mine', 'Theirs')).toBe('Mine');
  expect(merged('name', 'Old', 'Old', 'Theirs')).toBe('Theirs');
});

test.each([
  ['untouched, one sold', 5, 5, 4, 1, 4],
  ['three added, one sold', 5, 8, 4, 1, 7],
  ['one sold at the counter, one online', 5, 4, 4, 1, 3],
  ['more sold than was typed', 5, 1, 2, 3, 0],
  ['a colleague entered the same delivery, then one sold', 5, 8, 7, 1, 7],
  ['lowered while a piece came back', 5, 2, 6, -1, 2],
  ['the same correction saved twice', 7, 4, 4, 0, 4],
  ['a correction whose reply was lost, then one sold', 7, 4, 3, 1, 3],
  ['a colleague corrected it to another count', 9, 7, 8, 0, 7],
  ['one sold, then a colleague counted the same', 9, 7, 7, 1, 7],
])('stock: %s', (_name, base, typed, current, sold, expected) => {
  expect(merged('stock', base, typed, current, sold)).toBe(expected);
});

test('sizes added and removed on either side are all honoured', () => {
  const base = [size(58, 1), size(60, 1), size(62, 2, 20)];
  const typed = [size(60, 1), size(62, 5, 20), size(66, 1)];
  const current = [size(58, 4), size(64, 1)];
  expect(merged('sizes', base, typed, current, 2)).toEqual([size(62, 3, 20), size(64, 1), size(66, 1)]);
});

test('images keep the typed order, with what was added and removed elsewhere', () => {
  expect(merged('images', ['a', 'b', 'c'], ['mine', 'b', 'a'], ['a', 'c', 'theirs'])).toEqual([
    'mine',
    'a',
    'theirs',
  ]);
});

test('after sales, stock never exceeds what the server has plus what was added in the form', () => {
  const count = fc.nat(12);
  fc.assert(
    fc.property(count, count, count, (current, typed, sold) => {
      const base = current + sold;
      const stock = merged('stock', base, typed, current, sold);
      expect(stock).toBeGreaterThanOrEqual(0);
      expect(stock).toBeLessThanOrEqual(current + Math.max(0, typed - base));
      if (current === base) expect(stock).toBe(typed);
      expect(merged('sizes', [size(62, base)], [size(62, typed)], [size(62, current)], sold)).toEqual([
        size(62, stock),
      ]);
    }),
    { seed: 5, numRuns: 500 },
  );
});

test('without a sale, nothing is subtracted from a typed count', () => {
  const count = fc.nat(12);
  fc.assert(
    fc.property(count, count, count, (base, typed, current) => {
      expect(merged('stock', base, typed, current)).toBe(typed === base ? current : typed);
    }),
    { seed: 5, numRuns: 500 },
  );
});
