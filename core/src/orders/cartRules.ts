import { hasSizes } from '../catalogue/catalogue';
import { priceRowOf, type Piece, type SizeWeight } from '../catalogue/productPrice';
import type { Product, ProductSize } from '../catalogue/schemas';
import { isDelayed } from '../prices/freshness';
import type { PriceItem } from '../prices/schemas';
import { priceLine, type LineStop, type SaleLine } from './sellability';

export interface LineKey {
  productId: string;
  sizeId: string | null;
}

export interface Pieces extends LineKey {
  qty: number;
}

export const isSameLine = (a: LineKey, b: LineKey): boolean =>
  a.productId === b.productId && a.sizeId === b.sizeId;

export const countPieces = (lines: readonly { qty: number }[]): number =>
  lines.reduce((pieces, line) => pieces + line.qty, 0);

/** How many pieces of one product and size these lines hold. */
export function piecesLike(key: LineKey, lines: readonly Pieces[]): number {
  return countPieces(lines.filter((line) => isSameLine(line, key)));
}

/** The product as one customer can order it: a new order frees what their own pending order holds. */
export function withOwnHold(product: Product, ownHold: readonly Pieces[]): Product {
  const heldIn = (sizeId: string | null): number => piecesLike({ productId: product.id, sizeId }, ownHold);
  return {
    ...product,
    stock: product.stock + countPieces(ownHold.filter((line) => line.productId === product.id)),
    sizes: product.sizes.map((size) => ({ ...size, stock: size.stock + heldIn(size.id) })),
  };
}

export type LineFlag =
  'withdrawn' | 'sold_out' | 'size_needed' | 'size_withdrawn' | 'size_sold_out' | 'too_many';

export interface LineCheck {
  /** Why the line cannot be ordered as it stands. */
  flag?: LineFlag;
  size?: ProductSize;
  /** The most that the line may hold. */
  stock: number;
}

/** Judges a cart line as a quote would. `product` is null once the shop has hidden it. */
export function checkLine({ sizeId, qty }: Pieces, product: Product | null): LineCheck {
  if (!product) return { flag: 'withdrawn', stock: 0 };
  if (sizeId === null && hasSizes(product.category)) return { flag: 'size_needed', stock: 0 };
  const size = product.sizes.find(({ id }) => id === sizeId);
  if (sizeId !== null && !size) return { flag: 'size_withdrawn', stock: 0 };
  const { stock } = size ?? product;
  if (stock <= 0) return { flag: size ? 'size_sold_out' : 'sold_out', size, stock: 0 };
  return { flag: qty > stock ? 'too_many' : undefined, size, stock };
}

/** Whether the row that this piece follows is late or unpublished while gram gold is live. */
export function isOwnRowLate(items: readonly PriceItem[], nowMs: number, piece: Piece): boolean {
  const isLive = (row?: PriceItem): boolean => row !== undefined && !isDelayed(row.updatedAt, nowMs);
  return Boolean(piece.priceItemId) && !isLive(priceRowOf(items, piece)) && isLive(priceRowOf(items, {}));
}

/** What the sellability rule says against this piece's last price, whatever its age. */
export function priceStop(
  items: readonly PriceItem[],
  product: SaleLine['product'],
  size?: SizeWeight,
): LineStop | undefined {
  const row = priceRowOf(items, product);
  const verdict = row && priceLine(items, Date.parse(row.updatedAt), { product, size, qty: 1 });
  return typeof verdict === 'string' ? verdict : undefined;
}

const MAX_ALTERNATIVES = 3;

/** The sizes in stock closest to one that is gone, in order. Of two as close, the larger is sure to go on. */
export function alternativeSizes(sizes: readonly ProductSize[], wantedMm: number): ProductSize[] {
  const distance = (size: ProductSize): number => Math.abs(size.innerDiameterMm - wantedMm);
  return sizes
    .filter((size) => size.stock > 0)
    .sort((a, b) => distance(a) - distance(b) || b.innerDiameterMm - a.innerDiameterMm)
    .slice(0, MAX_ALTERNATIVES)
    .sort((a, b) => a.innerDiameterMm - b.innerDiameterMm);
}
