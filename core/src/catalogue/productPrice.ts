import Big from 'big.js';
import { difference, roundTo, sumOf } from '../common/decimal';
import type { PriceItem } from '../prices/schemas';
import type { Category } from './catalogue';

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

/** Whole lira, rounded before any quantity applies. */
export function unitPrice(gramSell: number, piece: Piece, size?: SizeWeight | null): number {
  const gold = new Big(gramSell).times(gramsOf(piece, size)).times(piece.purityMilli).times(0.001);
  return roundTo(gold.plus(piece.laborFeeTry), 0);
}

/** The gold's part of a unit price. It takes the rounding, so that it and the labour fee add up to that price. */
export function goldPartOf(price: number, piece: Pick<Piece, 'laborFeeTry'>): number {
  return difference(price, piece.laborFeeTry);
}

type SizedPiece = Piece & { sizes: readonly (SizeWeight & { stock: number })[] };

/** Until a size is `chosen`: among those in stock, or among all of them once the product has sold out. */
export function weightRange(product: SizedPiece, chosen?: SizeWeight): [lightest: number, heaviest: number] {
  if (chosen || product.sizes.length === 0) return [gramsOf(product, chosen), gramsOf(product, chosen)];
  const inStock = product.sizes.filter((size) => size.stock > 0);
  const weights = (inStock.length > 0 ? inStock : product.sizes).map((size) => gramsOf(product, size));
  return [Math.min(...weights), Math.max(...weights)];
}

/** The lowest price a customer can order at; `varies` calls for a "from" label. */
export function listPrice(
  gramSell: number,
  product: SizedPiece,
  chosen?: SizeWeight,
): { price: number; varies: boolean } {
  const [lightest, heaviest] = weightRange(product, chosen);
  return { price: unitPrice(gramSell, product, { grams: lightest }), varies: heaviest > lightest };
}

/** Coins are listed at 1.75 g as often as at 1.754 g. */
const COIN_WEIGHT_TOLERANCE = 0.005;

/** What this row of the price board pays for the piece, if the shop would buy it as that item. */
function paidAs(
  { group, unitGrams, purityMilli, buy }: PriceItem,
  piece: Piece & { category?: Category },
  grams: number,
): Big | null {
  if (unitGrams === null || purityMilli === null) return null;
  const buysAnyCarat = group === 'gold' && purityMilli === 1000;
  if (!buysAnyCarat && caratOf(purityMilli) !== caratOf(piece.purityMilli)) return null;
  if (group === 'gold')
    return new Big(buy).times(grams).times(piece.purityMilli).div(purityMilli).div(unitGrams);
  const isThatCoin =
    group === 'coin' &&
    piece.category === 'adornment' &&
    Math.abs(grams / unitGrams - 1) <= COIN_WEIGHT_TOLERANCE;
  return isThatCoin ? new Big(buy) : null;
}

/**
 * The most the shop would pay to buy this piece back (as pure gold, by its carat, or as the coin it is)
 * when that is more than it sells for; otherwise null.
 */
export function buyBackAbovePrice(
  board: readonly PriceItem[],
  piece: Piece & { category?: Category },
  size?: SizeWeight | null,
): number | null {
  const gram = board.find((row) => row.id === 'gram');
  if (!gram) return null;
  const offers = board.map((row) => roundTo(paidAs(row, piece, gramsOf(piece, size)) ?? 0, 0));
  const best = Math.max(...offers);
  return best > unitPrice(gram.sell, piece, size) ? best : null;
}

export function totalOfLines(lines: readonly { unitPrice: number; qty: number }[]): number {
  return roundTo(sumOf(lines.map((line) => new Big(line.unitPrice).times(line.qty))), 0);
}

export function caratOf(purityMilli: number): number {
  return Math.round((purityMilli * 24) / 1000);
}
