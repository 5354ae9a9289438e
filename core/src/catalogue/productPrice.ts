import Big from 'big.js';
import { difference, roundTo, sumOf } from '../common/decimal';
import type { BoardRow, ItemId } from '../prices/items';
import type { Category } from './catalogue';

/** What a product's price is worked out from. */
export interface Piece {
  category?: Category;
  grams: number;
  purityMilli: number;
  laborFeeTry: number;
  /** The board row that it follows. Without one, the gram gold formula applies. */
  priceItemId?: ItemId | null;
  /** The coins in the pack, where it follows a coin row. */
  priceItemQty?: number;
}

export interface SizeWeight {
  grams: number | null;
}

export type RowFacts = Pick<BoardRow, 'id' | 'group' | 'unitGrams' | 'purityMilli'>;
export type RowPrice = RowFacts & { buy: number; sell: number };

export function gramsOf(piece: Pick<Piece, 'grams'>, size?: SizeWeight | null): number {
  return size?.grams ?? piece.grams;
}

/** Products are gold, so the ounce, silver and currency rows cannot price them. */
export const canPriceProducts = (row: Pick<BoardRow, 'group'>): boolean => row.group !== 'fx_metal';

export const priceRowId = (piece: Pick<Piece, 'priceItemId'>): ItemId => piece.priceItemId ?? 'gram';

/** The row that prices this piece; undefined while it is not published. */
export function priceRowOf<Row extends { id: ItemId }>(
  items: readonly Row[],
  piece: Pick<Piece, 'priceItemId'>,
): Row | undefined {
  const id = priceRowId(piece);
  return items.find((item) => item.id === id);
}

/** The piece's price before labour and rounding. `row` is its `priceRowOf`. */
export function goldValue(row: RowFacts & { sell: number }, piece: Piece, size?: SizeWeight | null): Big {
  const sell = new Big(row.sell);
  if (!piece.priceItemId) return sell.times(gramsOf(piece, size)).times(piece.purityMilli).times(0.001);
  if (row.group === 'coin') return sell.times(piece.priceItemQty ?? 1);
  return sell.times(gramsOf(piece, size)).div(row.unitGrams ?? 1);
}

/** Whole lira, rounded before any quantity applies. `row` is the piece's `priceRowOf`. */
export function piecePrice(row: RowPrice, piece: Piece, size?: SizeWeight | null): number {
  return roundTo(goldValue(row, piece, size).plus(piece.laborFeeTry), 0);
}

/** The gold's part of a unit price. It takes the rounding, so that it and the labour fee add up to that price. */
export function goldPartOf(price: number, piece: Pick<Piece, 'laborFeeTry'>): number {
  return difference(price, piece.laborFeeTry);
}

type Sized = Pick<Piece, 'grams'> & { sizes: readonly (SizeWeight & { stock: number })[] };

/** Until a size is `chosen`: among those in stock, or among all of them once the product has sold out. */
export function weightRange(product: Sized, chosen?: SizeWeight): [lightest: number, heaviest: number] {
  if (chosen || product.sizes.length === 0) return [gramsOf(product, chosen), gramsOf(product, chosen)];
  const inStock = product.sizes.filter((size) => size.stock > 0);
  const weights = (inStock.length > 0 ? inStock : product.sizes).map((size) => gramsOf(product, size));
  return [Math.min(...weights), Math.max(...weights)];
}

export function weightsDiffer(product: Sized): boolean {
  return new Set(product.sizes.map((size) => gramsOf(product, size))).size > 1;
}

/** The lowest price a customer can order at; `varies` calls for a "from" label. */
export function listPrice(
  row: RowPrice,
  product: Piece & Sized,
  chosen?: SizeWeight,
): { price: number; varies: boolean } {
  const [lightest, heaviest] = weightRange(product, chosen);
  return {
    price: piecePrice(row, product, { grams: lightest }),
    varies: heaviest > lightest && row.group !== 'coin',
  };
}

export function totalOfLines(lines: readonly { unitPrice: number; qty: number }[]): number {
  return roundTo(sumOf(lines.map((line) => new Big(line.unitPrice).times(line.qty))), 0);
}

export function caratOf(purityMilli: number): number {
  return Math.round((purityMilli * 24) / 1000);
}
