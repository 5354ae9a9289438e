import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatterFor } from './format';
import { LANGUAGES } from './language';
import { groupedForTyping, mayBeUnfinished, readTypedNumber } from './typedNumber';

const seeded = { seed: 3010, numRuns: 1000 };
const anyLanguage = fc.constantFrom(...LANGUAGES);
const valueWith = (places) =>
  fc.integer({ min: -1e11, max: 1e11 }).map((units) => Number(`${units}e-${places}`));

test.each([
  ['2,5', 3, 2.5],
  ['2.5', 3, 2.5],
  ['3.010,50', 2, 3010.5],
  ['3,010.50', 2, 3010.5],
  ['3 010,5', 2, 3010.5],
  ['3\u202f010,5', 2, 3010.5],
  ['3’010.50', 2, 3010.5],
  ['₺3010,50', 2, 3010.5],
  ['\u200e3.010,50\u00a0TL\n', 2, 3010.5],
  ['\ufeff3\u00ad010', 2, 3010],
  ['1.234.567', 3, 1_234_567],
  ['0.500', 2, 0.5],
  ['0.125', 3, 0.125],
  ['0,125', 3, 0.125],
  [',5', 2, 0.5],
  ['12,', 0, 12],
  ['2,0', 0, 2],
  ['2,5 gr', 3, 2.5],
  ['−%0,5', 4, -0.5],
  ['%-0,5', 4, -0.5],
  ['+1.25%', 4, 1.25],
  ['-0', 2, 0],
])('%j in a field of %d decimals is %d in both languages', (text, places, value) => {
  for (const language of LANGUAGES) expect(readTypedNumber(text, places, language)).toEqual({ value });
});

test.each([
  [' ', 2, 'required'],
  ['1,5', 0, 'whole_number'],
  ['0.125', 2, 'too_many_decimals'],
  ['3010.505', 2, 'too_many_decimals'],
  ...[
    'abc',
    '-',
    ',',
    '₺',
    '1e3',
    '0x10',
    '1,2,3',
    '1.000.5',
    '1.000.',
    '30.10,50',
    '2 5',
    '--1',
    '5-',
    '2 kg',
    '1'.repeat(16),
  ].map((text) => [text, 4, 'not_a_number']),
])('%j in a field of %d decimals is refused as %s', (text, places, problem) => {
  expect(readTypedNumber(text, places, 'tr')).toEqual({ problem });
});

test("three digits after the language's own mark are decimals; after the other, the field asks", () => {
  const ambiguous = { problem: 'ambiguous', asDecimal: 3.01, asGrouped: 3010 };
  expect(readTypedNumber('3,010', 3, 'tr')).toEqual({ value: 3.01 });
  expect(readTypedNumber('3.010', 3, 'en')).toEqual({ value: 3.01 });
  expect(readTypedNumber('3.010', 3, 'tr')).toEqual(ambiguous);
  expect(readTypedNumber('3,010', 4, 'en')).toEqual(ambiguous);
});

const either = (asDecimal, asGrouped) => ({ problem: 'ambiguous', asDecimal, asGrouped });

test.each([
  ['3.010', 2, { value: 3010 }],
  ['3.010', 0, { value: 3010 }],
  ['36,500', 2, either(36.5, 36_500)],
  ['5,000', 0, either(5, 5000)],
  ['32,125', 2, { problem: 'too_many_decimals' }],
  ['₺32,125', 1, { problem: 'too_many_decimals' }],
  ['1,500', 0, { problem: 'whole_number' }],
])(
  'in Turkish, %j in a field of %d decimals is %j, as it is in English with the other mark',
  (text, places, reading) => {
    const english = text.replace(/[.,]/, (mark) => (mark === ',' ? '.' : ','));
    expect(readTypedNumber(text, places, 'tr')).toEqual(reading);
    expect(readTypedNumber(english, places, 'en')).toEqual(reading);
  },
);

test("a figure with the language's decimal mark is never read a thousand times too high", () => {
  const thousandths = fc.integer({ min: 1, max: 999_999 });
  fc.assert(
    fc.property(thousandths, fc.integer({ min: 0, max: 4 }), anyLanguage, (units, places, language) => {
      const { value } = readTypedNumber(formatterFor(language).number(units / 1000, 3), places, language);
      expect([undefined, units / 1000]).toContain(value);
    }),
    seeded,
  );
});

test('every step on the way to a grouped sum is a number or unfinished', () => {
  fc.assert(
    fc.property(valueWith(2), anyLanguage, anyLanguage, (value, written, read) => {
      const text = formatterFor(written).number(value, 2);
      const steps = [...text].map((_key, index) => text.slice(0, index + 1));
      expect(
        steps.filter((step) => readTypedNumber(step, 2, read).problem && !mayBeUnfinished(step)),
      ).toEqual([]);
    }),
    seeded,
  );
  expect(['1..', '1.25.0', '1250.000.', 'abc'].filter(mayBeUnfinished)).toEqual([]);
});

test.each([
  [3_731_992.2, 2, '3.731.992,20'],
  [1250.5, 3, '1.250,5'],
  [1250, 3, '1250'],
  [1250, 0, '1.250'],
])('%d is grouped for a field of %d decimals as %j', (value, places, text) => {
  expect(groupedForTyping(value, places, 'tr')).toBe(text);
});

test('a prefilled field reads back unchanged', () => {
  const anyField = fc
    .integer({ min: 0, max: 4 })
    .chain((places) => fc.tuple(fc.constant(places), valueWith(places)));
  fc.assert(
    fc.property(anyField, anyLanguage, ([places, value], language) => {
      expect(readTypedNumber(formatterFor(language).editable(value), places, language)).toEqual({ value });
    }),
    seeded,
  );
});

test('money copied from the app in one language reads the same in either', () => {
  fc.assert(
    fc.property(valueWith(2), anyLanguage, anyLanguage, (value, written, read) => {
      expect(readTypedNumber(formatterFor(written).money(value), 2, read)).toEqual({ value });
    }),
    seeded,
  );
});

test('no digit typed is ever dropped or invented', () => {
  const significant = (text) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  const anyText = fc.string({ unit: fc.constantFrom(...'0012345789.., -₺'), maxLength: 12 });
  fc.assert(
    fc.property(anyText, fc.integer({ min: 0, max: 4 }), anyLanguage, (text, places, language) => {
      const { value } = readTypedNumber(text, places, language);
      fc.pre(value !== undefined);
      expect(significant(String(value))).toBe(significant(text));
    }),
    seeded,
  );
});
