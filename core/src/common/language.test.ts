import { expect, test } from 'vitest';
import { foldForSearch, toCapitals } from './language';

test("capitals follow the app's language, not the phone's", () => {
  expect(toCapitals('Bilezik, gram altın', 'tr')).toBe('BİLEZİK, GRAM ALTIN');
  expect(toCapitals('Prices', 'en')).toBe('PRICES');
});

test('search ignores case, accents and both kinds of i', () => {
  expect(['İnce  BİLEZİK ', 'ÇEYREK ALTIN', 'Gümüş'].map(foldForSearch)).toEqual([
    'ince bilezik',
    'ceyrek altin',
    'gumus',
  ]);
});
