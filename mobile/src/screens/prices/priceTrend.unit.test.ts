import { expect, test } from 'vitest';
import { changesNewestFirst, trendOf, withLivePrice, withLiveStep } from './priceTrend';

const close = (day, sell) => ({ date: `2026-09-0${day}`, buy: sell - 50, sell });
const [THURSDAY, FRIDAY, MONDAY] = [close(3, 3000), close(4, 2990.1), close(7, 3010.3)];
const live = (updatedAt) => ({ buy: MONDAY.buy, sell: MONDAY.sell, updatedAt });

test("today's point is the live price, and the weekend before it stays empty", () => {
  const justPastMidnight = live('2026-09-06T21:00:00Z');
  expect(withLivePrice([FRIDAY], justPastMidnight, MONDAY.date)).toEqual([FRIDAY, MONDAY]);
  expect(withLivePrice([FRIDAY, close(7, 2900)], justPastMidnight, MONDAY.date)).toEqual([FRIDAY, MONDAY]);
  expect(withLivePrice([], justPastMidnight, MONDAY.date)).toEqual([MONDAY]);
});

test('an old price makes no point for today, unless a margin edit published one', () => {
  const old = live('2026-09-04T15:00:00Z');
  expect(withLivePrice([FRIDAY], old, MONDAY.date)).toEqual([FRIDAY]);
  expect(withLivePrice([FRIDAY, close(7, 2900)], old, MONDAY.date)).toEqual([FRIDAY, MONDAY]);
});

test('a trend has its ends, its low and high, and an exact change', () => {
  expect(trendOf([THURSDAY, FRIDAY, MONDAY])).toEqual({
    first: THURSDAY,
    last: MONDAY,
    low: FRIDAY,
    high: MONDAY,
    change: 10.3,
    changePct: 0.34,
  });
  expect(trendOf([FRIDAY])).toMatchObject({ low: FRIDAY, high: FRIDAY, change: 0, changePct: 0 });
  expect(trendOf([])).toBeUndefined();
});

test('each close is compared with the one before it, however long ago', () => {
  expect(changesNewestFirst([THURSDAY, FRIDAY, MONDAY])).toEqual([
    { ...MONDAY, changePct: 0.68 },
    { ...FRIDAY, changePct: -0.33 },
    THURSDAY,
  ]);
});

test('the last 24 hours end in the live price, and an old price starts no new step', () => {
  const step = (time, sell) => ({ date: `2026-09-0${time}:00.000Z`, buy: sell - 50, sell });
  const saved = [step('6T09:05', 2900), step('6T09:10', 2950), step('7T09:00', 3000)];
  const present = '2026-09-07T09:05:00.000Z';
  expect(withLiveStep(saved, live('2026-09-07T09:06:10Z'), present)).toEqual([
    ...saved.slice(1),
    step('7T09:05', 3010.3),
  ]);
  for (const old of ['2026-09-07T09:04:59Z', '2026-09-07T08:00:00Z'])
    expect(withLiveStep(saved, live(old), present)).toEqual([saved[1], step('7T09:00', 3010.3)]);
  expect(withLiveStep([], live('2026-09-04T15:00:00Z'), present)).toEqual([]);
});
