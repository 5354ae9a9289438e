import { expect, test } from 'vitest';
import { problemOf } from './problems';
import { typedDayField } from './typedDay';

test.each(['01.02.2026', '1.2.2026', '1/2/2026', '1,2,2026', '01022026', ' \u202a2026-02-01'])(
  '%j is the first of February',
  (typed) => {
    expect(typedDayField.parse(typed)).toBe('2026-02-01');
  },
);

test.each(['29.02.2026', '12.31.2026', '1.2.26', '1122026', 'yarın', ''])('%j is no day', (typed) => {
  expect(typedDayField.safeParse(typed).error.issues.map(problemOf)).toEqual([{ field: '', problem: 'day' }]);
});
