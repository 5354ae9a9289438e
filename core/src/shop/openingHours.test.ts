import { expect, test } from 'vitest';
import { openingState, weekdayOf } from './openingHours';

const day = { open: '09:00', close: '18:30' };
const hours = { mon: day, tue: day, sat: { open: '10:00', close: '14:00' }, sun: null };
const closedUntil = (weekday, opensAt, inDays) => ({ open: false, weekday, opensAt, inDays });

test('the week starts on Monday', () => {
  expect(['2026-03-01', '2026-03-02', '2026-03-07'].map(weekdayOf)).toEqual(['sun', 'mon', 'sat']);
});

test.each([
  ['a second before opening', '2026-03-02T08:59:59+03:00', closedUntil('mon', '09:00', 0)],
  ['at opening', '2026-03-02T09:00:00+03:00', { open: true, closesAt: '18:30' }],
  ['a second before closing', '2026-03-02T18:29:59+03:00', { open: true, closesAt: '18:30' }],
  ['at closing', '2026-03-02T18:30:00+03:00', closedUntil('tue', '09:00', 1)],
  ['before days with no hours', '2026-03-03T19:00:00+03:00', closedUntil('sat', '10:00', 4)],
  ['before a closed Sunday', '2026-03-07T15:00:00+03:00', closedUntil('mon', '09:00', 2)],
  ['on Monday in Istanbul while Sunday in UTC', '2026-03-01T21:30:00Z', closedUntil('mon', '09:00', 0)],
  ['on a Sunday night in California', '2026-03-01T23:00:00-08:00', { open: true, closesAt: '18:30' }],
])('%s', (_when, now, expected) => {
  expect(openingState({ hours, closedDays: [] }, now)).toEqual(expected);
});

test('a shop open one day a week opens again in seven', () => {
  expect(openingState({ hours: { mon: day }, closedDays: [] }, '2026-03-02T20:00:00+03:00')).toEqual(
    closedUntil('mon', '09:00', 7),
  );
});

test('without hours the shop is neither open nor closed', () => {
  expect(openingState({ hours: { sun: null }, closedDays: [] }, '2026-03-02T12:00:00+03:00')).toBeNull();
});
