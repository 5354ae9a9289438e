import { expect, test } from 'vitest';
import { weightDoubts } from './weightDoubts';

const bracelet = (weights, grams = 20) => ({
  grams,
  sizes: Object.entries(weights).map(([mm, own]) => ({ innerDiameterMm: Number(mm), grams: own })),
});
const doubted = (...products) => weightDoubts(...products).map(({ mm, against }) => [mm, against]);

test('only the mistyped size is questioned, among few sizes or many', () => {
  for (const others of [{}, { 60: 19.8 }, { 60: 19.8, 64: 21 }, { 58: null, 60: 19.8, 64: 21 }]) {
    for (const typo of [2.04, 204])
      expect(doubted(bracelet({ ...others, 62: typo }))).toEqual([[62, 'neighbours']]);
  }
});

test("a size that takes the product's mistyped weight is questioned", () => {
  expect(doubted(bracelet({ 58: 19.2, 60: 19.8, 62: null, 64: 21 }, 2))).toEqual([[62, 'neighbours']]);
});

test("a child's size and a large one may differ, and the product's unused weight does not matter", () => {
  expect(doubted(bracelet({ 44: 14, 62: 20, 76: 25.5 }))).toEqual([]);
  expect(doubted(bracelet({ 60: 30, 62: 31, 64: 32 }, 1), bracelet({}, 30))).toEqual([]);
});

test('a weight far from what it was is questioned once', () => {
  const [before, after] = [bracelet({ 60: 19.8, 62: 20.4 }), bracelet({ 60: 19.8, 62: 2.04 })];
  expect(weightDoubts(after, before)).toEqual([{ mm: 62, grams: 2.04, expected: 20.4, against: 'previous' }]);
  expect(doubted(after, after)).toEqual([]);
  expect(doubted({ grams: 43.5 }, { grams: 4.35 })).toEqual([[undefined, 'previous']]);
  expect(doubted(bracelet({ 60: null, 62: null }, 2), bracelet({ 60: null, 62: null }))).toEqual([
    [undefined, 'previous'],
  ]);
  expect(doubted({ grams: 4.5 }, { grams: 4.35 })).toEqual([]);
});
