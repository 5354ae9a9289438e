import { expect, test } from 'vitest';
import { closedSpans, isClosed, openingState, weekdayOf } from './openingHours';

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

const late = { mon: { open: '10:00', close: '00:00' }, sun: { open: '18:00', close: '01:00' } };

test.each([
  ['2026-03-01T23:00', [], { open: true, closesAt: '01:00' }],
  ['2026-03-02T00:30', [], { open: true, closesAt: '01:00' }],
  ['2026-03-02T01:00', [], closedUntil('mon', '10:00', 0)],
  ['2026-03-02T23:59', [], { open: true, closesAt: '00:00' }],
  ['2026-03-03T00:00', [], closedUntil('sun', '18:00', 5)],
  ['2026-03-02T00:30', ['2026-03-01'], closedUntil('mon', '10:00', 0)],
  ['2026-03-01T23:00', ['2026-03-02'], { open: true, closesAt: '00:00' }],
  ['2026-03-02T00:30', ['2026-03-02'], closedUntil('sun', '18:00', 6)],
  ['2026-03-02T12:00', ['2026-03-02', '2026-03-08', '2026-03-09'], closedUntil('sun', '18:00', 13)],
])('with hours past midnight, at %s, closed on %j', (time, closedDays, expected) => {
  expect(openingState({ hours: late, closedDays }, `${time}:00+03:00`)).toEqual(expected);
});

test('without hours, only a closed day in Istanbul is closed', () => {
  const schedule = { hours: {}, closedDays: ['2026-03-02'] };
  expect(['2026-03-01T20:59:00Z', '2026-03-01T21:00:00Z'].map((now) => isClosed(schedule, now))).toEqual([
    false,
    true,
  ]);
});

test('closed days that follow each other are one span, and past ones are left out', () => {
  expect(closedSpans(['2026-12-29', '2026-12-31', '2027-01-01', '2027-01-03'], '2026-12-30')).toEqual([
    { from: '2026-12-31', to: '2027-01-01' },
    { from: '2027-01-03', to: '2027-01-03' },
  ]);
});
