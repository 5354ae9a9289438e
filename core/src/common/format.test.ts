import { expect, test } from 'vitest';
import { formatterFor } from './format';

const [tr, en] = [formatterFor('tr'), formatterFor('en')];

test("figures follow the app's language", () => {
  expect([tr.price(6958.35, 'gram'), en.price(6958.35, 'gram')]).toEqual(['₺6.958,35', '₺6,958.35']);
  expect([tr.percent(0.5), en.percent(-1.256)]).toEqual(['+%0,50', '−1.26%']);
  expect([tr.number(1.754), en.lira(12_500)]).toEqual(['1,754', '₺12,500']);
});

test('the dollar and euro keep four decimals, and the ounce its dollar sign', () => {
  expect([tr.price(48.5, 'usd'), en.price(56.1234, 'eur')]).toEqual(['₺48,5000', '₺56.1234']);
  expect(tr.price(4469.55, 'ons', 'USD')).toBe('$4.469,55');
});

test('a figure that rounds to nothing has no sign', () => {
  expect([en.percent(-0.004), en.money(-0.001, { signed: true })]).toEqual(['0.00%', '₺0.00']);
});

test("times are Istanbul's, with the date unless it is today there", () => {
  const justPastMidnight = '2026-03-01T21:00:05Z';
  expect(tr.moment(justPastMidnight, '2026-03-02T20:59:59Z')).toBe('00:00:05');
  expect(tr.moment(justPastMidnight, '2026-03-02T21:00:00Z')).toBe('2 Mar 2026 00:00');
  expect([tr.date('2026-02-28', 'long'), en.date('2026-02-28', 'long')]).toEqual([
    '28 Şubat 2026',
    '28 February 2026',
  ]);
});
