import { expect, test } from 'vitest';
import { gapsIn, hourMarks, lastDayUpTo } from './dayAxis';

const at = (time) => Date.parse(`2026-09-0${time}:00+03:00`);
const span = lastDayUpTo(new Date(at('4T12:00')).toISOString());
const gapsAmong = (...times) =>
  gapsIn(
    times.map((time) => ({ date: new Date(at(time)).toISOString() })),
    span,
  );
const gap = (from, to) => ({ from: at(from), to: at(to) });

test('a missing step is a gap, before the first price and after the last one too', () => {
  expect(gapsAmong('3T19:00', '3T19:05', '3T19:15', '4T11:50')).toEqual([
    gap('3T12:05', '3T19:00'),
    gap('3T19:05', '3T19:15'),
    gap('3T19:15', '4T11:50'),
    gap('4T11:50', '4T12:00'),
  ]);
});

test('a step that has only just begun is no gap', () => {
  expect(gapsAmong('3T12:05', '4T11:55')).toEqual([gap('3T12:05', '4T11:55')]);
});

test("the axis marks Istanbul's hours", () => {
  expect(hourMarks(span)).toEqual(['3T18:00', '4T00:00', '4T06:00', '4T12:00'].map(at));
});
