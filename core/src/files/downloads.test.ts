import { expect, test } from 'vitest';
import { daysOfPeriod } from './downloads';

test.each([
  ['lastMonth', '2027-01-01', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['thisMonth', '2027-05-09', '2027-05-01', '2027-05-09'],
  ['lastYear', '2027-05-09', '2026-01-01', '2026-12-31'],
  ['thisYear', '2027-05-09', '2027-01-01', '2027-05-09'],
  ['all', '2027-05-09', '', ''],
])('%s on %s runs from %j to %j', (period, today, from, to) => {
  expect(daysOfPeriod(period, today)).toEqual([from, to]);
});
