import fc from 'fast-check';
import { expect, test } from 'vitest';
import { indexNames } from './nameIndex';

test('searching through the index finds what reading every name finds, in order, also after renames', () => {
  const text = (maxLength) => fc.string({ unit: fc.constantFrom('a', 'b', 'c', ' '), maxLength });
  fc.assert(
    fc.property(fc.array(text(14), { minLength: 10, maxLength: 30 }), text(6), (names, query) => {
      const entries = names.map((searchText, position) => ({ searchText, position }));
      const index = indexNames(entries, (a, b) => a.position - b.position);
      for (const position of [7, 0, 3])
        index.add(Object.assign(entries[position], { searchText: names[position + 1] }));
      const words = query.split(' ');
      const matches = ({ searchText }) => words.every((word) => searchText.includes(word));
      expect(index.candidatesFor(words).filter(matches)).toEqual(entries.filter(matches));
    }),
    { seed: 24, numRuns: 500 },
  );
});
