import { buyBackAbovePrice, matchesCoin, matchingCoins } from '@gold-shop/core/catalogue/buyBack';
import { hasSizes, USUAL_PURITIES } from '@gold-shop/core/catalogue/catalogue';
import { caratOf, piecePrice, priceRowOf, type Piece } from '@gold-shop/core/catalogue/productPrice';
import type { BoardRow } from '@gold-shop/core/prices/items';
import type { PriceItem } from '@gold-shop/core/prices/schemas';
import { inputOf, type ProductDraft, type TypedNumber } from './productDraft';

export interface DraftPrices {
  row: PriceItem;
  /** At the lightest weight that it is sold at. */
  piece: Piece;
  /** Each size or, without `mm`, the product itself: the prices that customers pay. */
  offers: { mm?: number; grams: number; price: number }[];
  /** Where the shop would lose most by buying the piece back. */
  loss?: { mm?: number; price: number; buyBack: number };
  /** Below any gold that shops sell: probably a carat figure typed as fineness. */
  oddPurity: boolean;
  /** The row that it follows is of another carat, or its coins have another weight. */
  oddRow: boolean;
}

const isPositive = (value: TypedNumber): value is number => value !== null && value > 0;

function pieceOf(draft: ProductDraft): Piece | undefined {
  const { category, grams, purityMilli, laborFeeTry, priceItemId, priceItemQty } = draft;
  if (!isPositive(grams) || !isPositive(purityMilli) || !isPositive(priceItemQty)) return undefined;
  const fee = isPositive(laborFeeTry) ? laborFeeTry : 0;
  return { category, grams, purityMilli, laborFeeTry: fee, priceItemId, priceItemQty };
}

function suitsRow(row: BoardRow, piece: Piece): boolean {
  return row.group === 'coin'
    ? matchesCoin(row, piece, piece.priceItemQty)
    : caratOf(row.purityMilli ?? 0) === caratOf(piece.purityMilli);
}

/** Undefined until the draft has a weight and a fineness, and its row is published. */
export function priceDraft(items: readonly PriceItem[], draft: ProductDraft): DraftPrices | undefined {
  const [piece, row] = [pieceOf(draft), priceRowOf(items, draft)];
  if (!piece || !row) return undefined;

  const sizes = inputOf(draft).sizes.map((size) => ({
    mm: size.innerDiameterMm,
    grams: isPositive(size.grams) ? size.grams : piece.grams,
  }));
  const weights: { mm?: number; grams: number }[] = sizes.length > 0 ? sizes : [{ grams: piece.grams }];
  const offers = weights.map((weight) => ({ ...weight, price: piecePrice(row, piece, weight) }));
  const [loss] = offers
    .map(({ mm, grams, price }) => ({ mm, price, buyBack: buyBackAbovePrice(items, piece, { grams }) ?? 0 }))
    .filter(({ buyBack }) => buyBack > 0)
    .sort((a, b) => b.buyBack - b.price - (a.buyBack - a.price));

  return {
    row,
    piece: { ...piece, grams: Math.min(...weights.map(({ grams }) => grams)) },
    offers,
    loss,
    oddPurity: piece.purityMilli < Math.min(...USUAL_PURITIES),
    oddRow: draft.priceItemId !== null && !suitsRow(row, piece),
  };
}

/** The coins that this product seems to be, while it follows no row. */
export function proposedRows(rows: readonly BoardRow[], draft: ProductDraft): BoardRow[] {
  const piece = pieceOf(draft);
  if (!piece || draft.priceItemId || hasSizes(draft.category)) return [];
  return matchingCoins(rows, piece).filter((row) => row.visible);
}

/** How many of this row's coins the draft's weight makes; 1 for any other row. */
export function coinsIn(row: BoardRow | undefined, { grams }: ProductDraft): number {
  return (
    (row?.group === 'coin' && row.unitGrams && isPositive(grams) && Math.round(grams / row.unitGrams)) || 1
  );
}
