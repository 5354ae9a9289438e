import { expect, test } from 'vitest';
import { alternativeSizes, checkLine, withOwnHold } from './cartRules';

const sizesOf = (stocks) =>
  Object.entries(stocks).map(([mm, stock]) => ({ id: mm, innerDiameterMm: Number(mm), stock }));
const bracelet = { id: 'bracelet', category: 'bracelet', stock: 2, sizes: sizesOf({ 60: 0, 62: 2 }) };
const coin = { id: 'coin', category: 'adornment', stock: 1, sizes: [] };

test.each([
  [undefined, bracelet, '62', 2],
  [undefined, coin, null, 1],
  ['too_many', bracelet, '62', 3],
  ['too_many', coin, null, 2],
  ['size_sold_out', bracelet, '60', 1],
  ['size_withdrawn', bracelet, '64', 1],
  ['size_withdrawn', coin, '62', 1],
  ['size_needed', bracelet, null, 1],
  ['sold_out', { ...coin, stock: 0 }, null, 1],
  ['withdrawn', null, null, 1],
])('line %# is flagged as %s', (flag, product, sizeId, qty) => {
  expect(checkLine({ productId: product?.id, sizeId, qty }, product).flag).toBe(flag);
});

test("a customer's own hold counts as stock, for that product and size alone", () => {
  const hold = [{ productId: 'bracelet', sizeId: '60', qty: 1 }];
  expect(withOwnHold(bracelet, hold)).toMatchObject({ stock: 3, sizes: [{ stock: 1 }, { stock: 2 }] });
  expect(withOwnHold(coin, hold)).toEqual(coin);
});

test('the alternatives are the three nearest sizes in stock, with the larger of two as near', () => {
  const sizes = sizesOf({ 56: 1, 58: 1, 60: 1, 62: 0, 64: 1, 66: 1 });
  expect(alternativeSizes(sizes, 62).map((size) => size.innerDiameterMm)).toEqual([60, 64, 66]);
  expect(alternativeSizes(sizesOf({ 62: 0 }), 62)).toEqual([]);
});
