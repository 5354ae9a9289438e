import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { withFacts } from '../../test/rows';
import { buyBackAbovePrice } from './buyBack';
import { caratOf, goldPartOf, listPrice, piecePrice, totalOfLines, weightRange } from './productPrice';

const seeded = { seed: 916, numRuns: 500 };
const gramAt = (sell) => withFacts({ id: 'gram', sell });
const BANGLE = { grams: 20, purityMilli: 916, laborFeeTry: 1500 };

test('a price is the gold plus the labour, to the nearest lira', () => {
  expect(piecePrice(gramAt(3000), BANGLE)).toBe(56_460);
  expect(piecePrice(gramAt(3000), BANGLE, { grams: 21.5 })).toBe(60_582);
  expect(piecePrice(gramAt(3000), BANGLE, { grams: null })).toBe(56_460);
});

test('half a lira rounds up where binary floats would round it down', () => {
  expect(piecePrice(gramAt(100), { grams: 1.005, purityMilli: 1000, laborFeeTry: 0 })).toBe(101);
});

test('the price agrees with whole-number arithmetic, and is rounded before the quantity', () => {
  const upTo = (max) => fc.integer({ min: 1, max });
  fc.assert(
    fc.property(
      upTo(2_000_000),
      upTo(500_000),
      upTo(1000),
      fc.nat(5_000_000),
      upTo(100),
      (kurus, milligrams, purityMilli, feeKurus, qty) => {
        const exact =
          BigInt(kurus) * BigInt(milligrams) * BigInt(purityMilli) + BigInt(feeKurus) * 1_000_000n;
        const lira = Number((exact + 50_000_000n) / 100_000_000n);
        const price = piecePrice(gramAt(kurus / 100), {
          grams: milligrams / 1000,
          purityMilli,
          laborFeeTry: feeKurus / 100,
        });
        expect(price).toBe(lira);
        expect(totalOfLines([{ unitPrice: price, qty }])).toBe(lira * qty);
      },
    ),
    seeded,
  );
});

test('the list price is the lowest that can be ordered', () => {
  const size = fc.record({ grams: fc.option(fc.integer({ min: 10, max: 30 })), stock: fc.nat(2) });
  fc.assert(
    fc.property(fc.array(size, { minLength: 1 }), (sizes) => {
      const inStock = sizes.filter(({ stock }) => stock > 0);
      const prices = (inStock.length > 0 ? inStock : sizes).map((each) =>
        piecePrice(gramAt(3000), BANGLE, each),
      );
      expect(listPrice(gramAt(3000), { ...BANGLE, sizes })).toEqual({
        price: Math.min(...prices),
        varies: new Set(prices).size > 1,
      });
    }),
    seeded,
  );
});

test('purity reads as carats', () => {
  expect([333, 585, 750, 916, 995].map(caratOf)).toEqual([8, 14, 18, 22, 24]);
});

describe('selling below the buy-back price', () => {
  const board = [
    { id: 'has', buy: 2985, sell: 3030 },
    { id: 'gram', buy: 2970, sell: 3000 },
    { id: 'ayar22', buy: 2720, sell: 2860 },
    { id: 'ceyrek', buy: 4900, sell: 4990 },
    { id: 'gumus', buy: 9000, sell: 9000 },
  ].map(withFacts);
  const quarter = { category: 'adornment', grams: 1.75, purityMilli: 916, laborFeeTry: 0 };

  test('a coin is compared with what the shop pays for that coin', () => {
    expect(buyBackAbovePrice(board, quarter)).toBe(4900);
    expect(buyBackAbovePrice(board, { ...quarter, laborFeeTry: 91 })).toBeNull();
    expect(buyBackAbovePrice(board, { ...quarter, category: 'jewellery' })).toBeNull();
  });

  test('other pieces are compared by their gold, in the chosen size', () => {
    const piece = { ...BANGLE, laborFeeTry: 0 };
    expect(buyBackAbovePrice(board, piece)).toBeNull();
    expect(
      buyBackAbovePrice([...board, withFacts({ id: 'ayar22', buy: 2800, sell: 2860 })], piece, { grams: 10 }),
    ).toBe(28_000);
    expect(buyBackAbovePrice([board[0], withFacts({ id: 'gram', buy: 2800, sell: 2900 })], piece)).toBe(
      54_685,
    );
  });

  test('nothing is said before gram gold is published', () => {
    expect(buyBackAbovePrice([], quarter)).toBeNull();
  });
});

test('weight and price follow the chosen size, and the sizes in stock until then', () => {
  const sizes = [
    { grams: 18, stock: 0 },
    { grams: null, stock: 1 },
    { grams: 22, stock: 1 },
  ];
  const product = { grams: 20, purityMilli: 916, laborFeeTry: 1500, sizes };
  expect(weightRange(product)).toEqual([20, 22]);
  expect(weightRange(product, sizes[2])).toEqual([22, 22]);
  expect(listPrice(gramAt(3000), product, sizes[2])).toEqual({ price: 61_956, varies: false });
});

test('the gold and a labour fee with kuruş add up to the unit price', () => {
  expect(goldPartOf(3085, { laborFeeTry: 99.9 })).toBe(2985.1);
});

describe('a product that follows a board row', () => {
  const newQuarter = withFacts({ id: 'ceyrek', buy: 10_761, sell: 10_829 });
  const oldQuarter = { ...newQuarter, id: 'old', buy: 10_550, sell: 10_637 };
  const carat22 = withFacts({ id: 'ayar22', buy: 6005.77, sell: 6206.56 });
  const board = [withFacts({ id: 'has', buy: 6601.95, sell: 6624.01 }), carat22, newQuarter, oldQuarter];
  const coin = { category: 'adornment', grams: 1.754, purityMilli: 916, laborFeeTry: 0 };

  test('costs the coins in its pack, or its grams, with no second factor for fineness', () => {
    expect(piecePrice(newQuarter, { ...coin, priceItemId: 'ceyrek', priceItemQty: 3, laborFeeTry: 13 })).toBe(
      32_500,
    );
    expect(piecePrice(carat22, { ...BANGLE, priceItemId: 'ayar22' }, { grams: 10 })).toBe(63_566);
    expect(piecePrice({ ...carat22, unitGrams: 5, sell: 31_000 }, { ...BANGLE, priceItemId: 'ayar22' })).toBe(
      125_500,
    );
  });

  test('is bought back as that coin, not as a dearer one of the same weight', () => {
    expect(buyBackAbovePrice(board, { ...coin, priceItemId: 'old' })).toBeNull();
  });

  test('is under buy-back when its pack holds more gold than is paid for', () => {
    expect(buyBackAbovePrice(board, { ...coin, grams: 8.77, priceItemId: 'ceyrek' })).toBe(53_036);
  });
});
