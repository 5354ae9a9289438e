import Big from 'big.js';
import { roundTo, sumOf } from './decimal';

interface Piece {
  grams: number;
  purityMilli: number;
  laborFeeTry: number;
}

interface SizeWeight {
  grams: number | null;
}

export function gramsOf(piece: Pick<Piece, 'grams'>, size?: SizeWeight | null): number {
  return size?.grams ?? piece.grams;
}

export function goldValue(gramPrice: number, grams: number, purityMilli: number): Big {
  return new Big(gramPrice).times(grams).times(purityMilli).times(0.001);
}

/** Whole lira, rounded before any quantity applies. */
export function unitPrice(gramSell: number, piece: Piece, size?: SizeWeight | null): number {
  return roundTo(goldValue(gramSell, gramsOf(piece, size), piece.purityMilli).plus(piece.laborFeeTry), 0);
}

/** The lowest price a customer can order at; `varies` calls for a "from" label. */
export function listPrice(
  gramSell: number,
  product: Piece & { sizes: readonly (SizeWeight & { stock: number })[] },
): { price: number; varies: boolean } {
  const inStock = product.sizes.filter((size) => size.stock > 0);
  const weights = (inStock.length > 0 ? inStock : product.sizes).map((size) => gramsOf(product, size));
  const lightest = weights.length > 0 ? Math.min(...weights) : product.grams;
  return {
    price: unitPrice(gramSell, product, { grams: lightest }),
    varies: weights.some((grams) => grams !== lightest),
  };
}

/**
 * What the shop would pay to buy this piece's gold back, when that is more than it sells for; else null.
 * Gram gold is itself 995 fine, so the pure gold in a piece is valued at the buy price of pure gold.
 */
export function buyBackAbovePrice(
  prices: { gramSell: number; pureGoldBuy: number },
  piece: Piece,
  size?: SizeWeight | null,
): number | null {
  const buyBack = roundTo(goldValue(prices.pureGoldBuy, gramsOf(piece, size), piece.purityMilli), 0);
  return buyBack > unitPrice(prices.gramSell, piece, size) ? buyBack : null;
}

export function totalOfLines(lines: readonly { unitPrice: number; qty: number }[]): number {
  return roundTo(sumOf(lines.map((line) => new Big(line.unitPrice).times(line.qty))), 0);
}

export function caratOf(purityMilli: number): number {
  return Math.round((purityMilli * 24) / 1000);
}
