import { expect, test } from 'vitest';
import { foldForSearch, toCapitals } from './language';

test("capitals follow the app's language, not the phone's", () => {
  expect(toCapitals('Bilezik, gram altın', 'tr')).toBe('BİLEZİK, GRAM ALTIN');
  expect(toCapitals('Prices', 'en')).toBe('PRICES');
});

test.each([
  ['Çiğdem Kuyumcu İzmir', 'ÇİĞDEM KUYUMCU İZMİR'],
  ['Bilgin Kuyumculuk', 'BİLGİN KUYUMCULUK'],
  ['Price in lira · İnce bilezik', 'PRICE IN LIRA · İNCE BİLEZİK'],
])('in English, %j in capitals is %j', (text, capitals) => {
  expect(toCapitals(text, 'en')).toBe(capitals);
});

test('search ignores case, accents and both kinds of i', () => {
  expect(['İnce  BİLEZİK ', 'ÇEYREK ALTIN', 'Gümüş'].map(foldForSearch)).toEqual([
    'ince bilezik',
    'ceyrek altin',
    'gumus',
  ]);
});
