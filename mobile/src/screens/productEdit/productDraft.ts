import { buyBackAbovePrice } from '@gold-shop/core/catalogue/buyBack';
import { hasSizes, MAX_SIZES, USUAL_PURITIES, type Category } from '@gold-shop/core/catalogue/catalogue';
import { goldPartOf, unitPrice } from '@gold-shop/core/catalogue/productPrice';
import type { StaffProduct } from '@gold-shop/core/catalogue/schemas';

/** Null while its field is empty, NaN while the text cannot be read. */
export type TypedNumber = number | null;

export interface SizeDraft {
  innerDiameterMm: number;
  stock: TypedNumber;
  grams: TypedNumber;
}

/** A product as its form holds it. Both `stock` and `sizes` are kept, so trying another category loses nothing. */
export interface ProductDraft {
  category: Category;
  name: string;
  grams: TypedNumber;
  purityMilli: TypedNumber;
  laborFeeTry: TypedNumber;
  stock: TypedNumber;
  visible: boolean;
  images: string[];
  sizes: SizeDraft[];
}

export const BLANK_DRAFT: ProductDraft = {
  category: 'bracelet',
  name: '',
  grams: null,
  purityMilli: 916,
  laborFeeTry: null,
  stock: null,
  visible: true,
  images: [],
  sizes: [],
};

export const sizeDraftOf = ({ innerDiameterMm, stock, grams }: SizeDraft): SizeDraft => ({
  innerDiameterMm,
  stock,
  grams,
});

export function draftOf(product: StaffProduct): ProductDraft {
  const { category, name, grams, purityMilli, laborFeeTry, visible, images } = product;
  const stock = hasSizes(category) ? null : product.stock;
  const sizes = product.sizes.filter((size) => !size.retired).map(sizeDraftOf);
  return { category, name, grams, purityMilli, laborFeeTry, stock, visible, images: [...images], sizes };
}

/** What is checked and sent: sizes for a bracelet, plain stock for the rest. */
export function inputOf(draft: ProductDraft): Omit<ProductDraft, 'stock'> & { stock?: TypedNumber } {
  const { category, grams, purityMilli, laborFeeTry, stock, visible, images, sizes } = draft;
  const pieces = hasSizes(category) ? { sizes: sizes.map(sizeDraftOf) } : { stock, sizes: [] };
  return { category, name: draft.name.trim(), grams, purityMilli, laborFeeTry, visible, images, ...pieces };
}

export function savesAlike(a: ProductDraft, b: ProductDraft): boolean {
  return JSON.stringify(inputOf(a)) === JSON.stringify(inputOf(b));
}

export function sizeAt<Size extends SizeDraft>(sizes: readonly Size[], mm: number): Size | undefined {
  return sizes.find((size) => size.innerDiameterMm === mm);
}

export type SizesAdded =
  | { sizes: SizeDraft[]; skipped: number[]; problem?: undefined }
  | { sizes?: undefined; problem: 'duplicate_size' | 'too_many' };

/** Smallest first. A size already listed keeps its stock and weight, and is named in `skipped`. */
export function addSizes(listed: readonly SizeDraft[], wanted: readonly SizeDraft[]): SizesAdded {
  const fresh = wanted.filter((size) => !sizeAt(listed, size.innerDiameterMm));
  if (fresh.length === 0) return { problem: 'duplicate_size' };
  if (listed.length + fresh.length > MAX_SIZES) return { problem: 'too_many' };
  return {
    sizes: [...listed, ...fresh].sort((a, b) => a.innerDiameterMm - b.innerDiameterMm),
    skipped: wanted.filter((size) => !fresh.includes(size)).map((size) => size.innerDiameterMm),
  };
}

export interface DraftPrices {
  gramSell: number;
  /** Of the product's own weight. */
  gold: number;
  labour: number;
  price: number;
  /** The sizes that have a weight of their own. */
  sizes: { mm: number; price: number }[];
  /** Where the shop would lose most by buying the piece back; no `mm` means at the product's own weight. */
  loss?: { mm?: number; price: number; buyBack: number };
  /** Below any gold that shops sell: probably a carat figure typed as fineness. */
  oddPurity: boolean;
}

const isPositive = (value: TypedNumber): value is number => value !== null && value > 0;

/** Undefined until gram gold is published and the draft has a weight and a fineness. */
export function priceDraft(
  board: Parameters<typeof buyBackAbovePrice>[0],
  draft: ProductDraft,
): DraftPrices | undefined {
  const { category, grams, purityMilli, laborFeeTry, sizes } = inputOf(draft);
  const gramSell = board.find((row) => row.id === 'gram')?.sell;
  if (gramSell === undefined || !isPositive(grams) || !isPositive(purityMilli)) return undefined;

  const piece = { category, grams, purityMilli, laborFeeTry: isPositive(laborFeeTry) ? laborFeeTry : 0 };
  const priced = (weight: number): { price: number; buyBack: number } => ({
    price: unitPrice(gramSell, piece, { grams: weight }),
    buyBack: buyBackAbovePrice(board, piece, { grams: weight }) ?? 0,
  });
  const own = priced(grams);
  const weighed = sizes.flatMap((size) =>
    isPositive(size.grams) ? { mm: size.innerDiameterMm, ...priced(size.grams) } : [],
  );
  const onSale = sizes.length > 0 && weighed.length === sizes.length ? weighed : [own, ...weighed];
  const [loss] = onSale
    .filter(({ buyBack }) => buyBack > 0)
    .sort((a, b) => b.buyBack - b.price - (a.buyBack - a.price));

  return {
    gramSell,
    gold: goldPartOf(own.price, piece),
    labour: piece.laborFeeTry,
    price: own.price,
    sizes: weighed,
    loss,
    oddPurity: purityMilli < Math.min(...USUAL_PURITIES),
  };
}
