import { expect, test } from 'vitest';
import { withFacts } from '../../../../core/test/rows';
import { priceDraft } from './draftPrices';
import { addSizes, BLANK_DRAFT, inputOf } from './productDraft';

const size = (innerDiameterMm, stock = 1, grams = null) => ({ innerDiameterMm, stock, grams });
const draft = (fields) => ({ ...BLANK_DRAFT, grams: 10, purityMilli: 1000, laborFeeTry: 500, ...fields });
const board = (pureBuy) =>
  [
    { id: 'gram', buy: 2900, sell: 3000 },
    { id: 'has', buy: pureBuy, sell: 3200 },
  ].map(withFacts);

test('added sizes fall into order, and one already listed keeps its stock', () => {
  expect(addSizes([size(60, 7)], [size(62), size(60), size(58)])).toEqual({
    sizes: [size(58), size(60, 7), size(62)],
    skipped: [60],
  });
  expect(addSizes([size(60)], [size(60)])).toEqual({ problem: 'duplicate_size' });
  const sixty = Array.from({ length: 60 }, (_, index) => size(40 + index / 2));
  expect(addSizes(sixty, [size(90)])).toEqual({ problem: 'too_many' });
});

test('only a bracelet sends sizes, and only the rest send plain stock', () => {
  const both = draft({ stock: 3, sizes: [size(62)] });
  expect(inputOf(both)).not.toHaveProperty('stock');
  expect(inputOf({ ...both, category: 'jewellery' })).toMatchObject({ stock: 3, sizes: [] });
});

test('there is no price without gram gold, a weight and a fineness', () => {
  expect(priceDraft([], draft())).toBeUndefined();
  for (const fields of [{ grams: null }, { grams: NaN }, { grams: -1 }, { purityMilli: null }]) {
    expect(priceDraft(board(2900), draft(fields))).toBeUndefined();
  }
  expect(priceDraft(board(2900), draft({ laborFeeTry: NaN }))).toMatchObject({
    offers: [{ price: 30_000 }],
    loss: undefined,
  });
});

test('the warning names the size that loses most, and ignores a weight that no size is sold at', () => {
  const sizes = [size(58), size(60, 1, 30), size(62, 1, 40)];
  expect(priceDraft(board(3020), draft({ sizes })).loss).toEqual({
    mm: 62,
    price: 120_500,
    buyBack: 120_800,
  });
  expect(priceDraft(board(3020), draft({ grams: 40, sizes: [size(58, 1, 10)] })).loss).toBeUndefined();
});

test('a carat figure typed as fineness is flagged', () => {
  expect(priceDraft(board(2900), draft({ purityMilli: 22 })).oddPurity).toBe(true);
  expect(priceDraft(board(2900), draft({ purityMilli: 333 })).oddPurity).toBe(false);
});
