import { expect, test } from 'vitest';
import { ROW } from '../../test/rows';
import { alarmNotice } from './alarmText';

const firedAt = '2026-03-02T11:05:09Z';
const gram = {
  ...ROW.gram,
  itemId: 'gram',
  side: 'sell',
  direction: 'above',
  currency: 'TRY',
  target: 3000,
  price: 3010,
  firedAt,
};

test('a notice names the item, target, side, price and Istanbul time', () => {
  expect(alarmNotice(gram, 'tr', firedAt)).toEqual({
    title: 'Gram altın ₺3.000,00 üzerine çıktı',
    body: 'Satış fiyatı ₺3.010,00 oldu (14:05:09).',
  });
  expect(alarmNotice(gram, 'en', firedAt)).toEqual({
    title: 'Gram gold rose above ₺3,000.00',
    body: 'The sell price reached ₺3,010.00 (14:05:09).',
  });
});

test('a notice shown on a later day carries the date', () => {
  expect(alarmNotice(gram, 'en', '2026-03-02T21:00:00Z').body).toContain('2 Mar 2026 14:05');
});

test('currencies have four decimals, and a dollar alarm on the ounce is in dollars', () => {
  const euro = {
    ...gram,
    ...ROW.eur,
    itemId: 'eur',
    side: 'buy',
    direction: 'below',
    target: 36.4,
    price: 36.3999,
  };
  expect(alarmNotice(euro, 'tr', firedAt)).toEqual({
    title: 'Euro ₺36,4000 altına indi',
    body: 'Alış fiyatı ₺36,3999 oldu (14:05:09).',
  });
  const ounce = { ...gram, ...ROW.ons, itemId: 'ons', currency: 'USD' };
  expect(alarmNotice(ounce, 'en', firedAt).title).toBe('Gold ounce rose above $3,000.00');
});
