import fc from 'fast-check';
import { expect, test } from 'vitest';
import { indexNames } from './nameIndex';

test('searching through the index finds what reading every name finds, in the same order', () => {
  const text = (maxLength) => fc.string({ unit: fc.constantFrom('a', 'b', 'c', ' '), maxLength });
  fc.assert(
    fc.property(fc.array(text(14), { minLength: 10, maxLength: 30 }), text(6), (names, query) => {
      const entries = names.map((searchText) => ({ searchText }));
      const words = query.split(' ');
      const matches = ({ searchText }) => words.every((word) => searchText.includes(word));
      expect(indexNames(entries)(words).filter(matches)).toEqual(entries.filter(matches));
    }),
    { seed: 24, numRuns: 500 },
  );
});
