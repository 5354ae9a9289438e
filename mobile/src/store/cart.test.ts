import { MAX_CART_LINES } from '@gold-shop/core/catalogue/catalogue';
import { countPieces, piecesLike } from '@gold-shop/core/orders/cartRules';
import * as fc from 'fast-check';
import { addedToCart, cartSlice, purchased, removalUndone, removedFromCart, sizeChanged } from './cart';

const { reducer } = cartSlice;
const SIZES = [58, 60, 62];

const lineOf = (productId, mm, qty = 1) => ({
  productId,
  sizeId: `${mm}`,
  innerDiameterMm: mm,
  name: productId,
  qty,
});

const anySize = fc.constantFrom(...SIZES);
const anyStep = fc.record({
  kind: fc.constantFrom('add', 'add', 'resize', 'remove', 'pay'),
  line: fc
    .tuple(fc.constantFrom('a', 'b'), anySize, fc.integer({ min: 1, max: 4 }))
    .map((parts) => lineOf(...parts)),
  toMm: anySize,
});

/** Each applies one step, checks what it did to the pieces, and returns the cart after it. */
const STEPS = {
  add(cart, { line }, stocks) {
    const stock = stocks[line.sizeId];
    const after = reducer(cart, addedToCart({ ...line, stock }));
    const added = Math.min(line.qty, stock - piecesLike(line, cart.lines));
    expect(countPieces(after.lines)).toBe(countPieces(cart.lines) + added);
    return after;
  },
  resize(cart, { line, toMm }, stocks) {
    const [target, stock] = [lineOf(line.productId, toMm), stocks[toMm]];
    const after = reducer(
      cart,
      sizeChanged({ from: line, sizeId: target.sizeId, innerDiameterMm: toMm, stock }),
    );
    const moved = piecesLike(line, cart.lines);
    if (moved === 0 || stock === 0 || toMm === line.innerDiameterMm) {
      expect(after).toBe(cart);
      return after;
    }
    const wanted = moved + piecesLike(target, cart.lines);
    expect(piecesLike(line, after.lines)).toBe(0);
    expect(piecesLike(target, after.lines)).toBe(Math.min(wanted, stock));
    expect(countPieces(cart.lines) - countPieces(after.lines)).toBe(Math.max(0, wanted - stock));
    return after;
  },
  remove(cart, { line }) {
    const after = reducer(cart, removedFromCart(line));
    expect(piecesLike(line, after.lines)).toBe(0);
    const index = cart.lines.findIndex((other) => !after.lines.includes(other));
    if (index < 0) return after;
    const undo = removalUndone({ line: cart.lines[index], index });
    expect([undo, undo].reduce(reducer, after)).toEqual(cart);
    return after;
  },
  pay(cart, { line }) {
    const payment = purchased({ id: `after ${cart.lastPurchaseId}`, lines: [line] });
    const after = [payment, payment].reduce(reducer, cart);
    const taken = Math.min(line.qty, piecesLike(line, cart.lines));
    expect(countPieces(after.lines)).toBe(countPieces(cart.lines) - taken);
    return after;
  },
};

test('whatever is done to a cart, it has one line per product and size, each within its stock', () => {
  const anyStocks = fc.record(Object.fromEntries(SIZES.map((mm) => [mm, fc.nat(5)])));
  fc.assert(
    fc.property(anyStocks, fc.array(anyStep, { maxLength: 30, size: 'max' }), (stocks, steps) => {
      let cart = cartSlice.getInitialState();
      for (const step of steps) {
        cart = STEPS[step.kind](cart, step, stocks);
        const broken = cart.lines.filter(
          (line) =>
            line.qty < 1 ||
            line.qty > stocks[line.sizeId] ||
            line.qty !== piecesLike(line, cart.lines) ||
            line.sizeId !== `${line.innerDiameterMm}`,
        );
        expect(broken).toEqual([]);
      }
    }),
    { seed: 62, numRuns: 200 },
  );
});

test('a full cart takes no further line, but more of one that it has', () => {
  const add = (product) => addedToCart({ ...lineOf(`${product}`, 62), stock: 5 });
  const additions = [...Array.from({ length: MAX_CART_LINES + 1 }, (_, product) => add(product)), add(0)];
  const { lines } = additions.reduce(reducer, cartSlice.getInitialState());
  expect(lines).toHaveLength(MAX_CART_LINES);
  expect(lines[0].qty).toBe(2);
});
