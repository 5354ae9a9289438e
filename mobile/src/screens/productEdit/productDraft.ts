import { hasSizes, MAX_SIZES, type Category } from '@gold-shop/core/catalogue/catalogue';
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
  code: string;
  description: string;
  grams: TypedNumber;
  purityMilli: TypedNumber;
  laborFeeTry: TypedNumber;
  priceItemId: string | null;
  priceItemQty: TypedNumber;
  stock: TypedNumber;
  visible: boolean;
  images: string[];
  sizes: SizeDraft[];
  /** The server's sales counters, by diameter; null is the product's own. They are merged, never edited. */
  sales: { mm: number | null; sold: number }[];
}

export const BLANK_DRAFT: ProductDraft = {
  category: 'bracelet',
  name: '',
  code: '',
  description: '',
  grams: null,
  purityMilli: 916,
  laborFeeTry: null,
  priceItemId: null,
  priceItemQty: 1,
  stock: null,
  visible: true,
  images: [],
  sizes: [],
  sales: [],
};

export const sizeDraftOf = ({ innerDiameterMm, stock, grams }: SizeDraft): SizeDraft => ({
  innerDiameterMm,
  stock,
  grams,
});

export const offeredSizes = (product: StaffProduct): StaffProduct['sizes'] =>
  product.sizes.filter((size) => !size.retired);

export function draftOf(product: StaffProduct): ProductDraft {
  const { category, name, grams, purityMilli, laborFeeTry, priceItemId, priceItemQty, visible } = product;
  return {
    category,
    name,
    code: product.code ?? '',
    description: product.description ?? '',
    grams,
    purityMilli,
    laborFeeTry,
    priceItemId,
    priceItemQty,
    stock: hasSizes(category) ? null : product.stock,
    visible,
    images: [...product.images],
    sizes: offeredSizes(product).map(sizeDraftOf),
    sales: [
      { mm: null, sold: product.sold },
      ...product.sizes.map(({ innerDiameterMm: mm, sold }) => ({ mm, sold })),
    ],
  };
}

/** A new product like this one. Its stock code and its pieces are the original's alone, so they are left empty. */
export function copyOf(product: StaffProduct): ProductDraft {
  const draft = draftOf(product);
  return {
    ...draft,
    code: '',
    stock: null,
    sizes: draft.sizes.map((size) => ({ ...size, stock: null })),
    sales: [],
  };
}

/** What is checked and sent: sizes for a bracelet, plain stock for the rest. */
export function inputOf(
  draft: ProductDraft,
): Omit<ProductDraft, 'stock' | 'sales'> & { stock?: TypedNumber } {
  const { category, grams, purityMilli, laborFeeTry, priceItemId, priceItemQty, stock, visible, images } =
    draft;
  const texts = { name: draft.name.trim(), code: draft.code.trim(), description: draft.description.trim() };
  const pieces = hasSizes(category) ? { sizes: draft.sizes.map(sizeDraftOf) } : { stock, sizes: [] };
  return {
    category,
    ...texts,
    grams,
    purityMilli,
    laborFeeTry,
    priceItemId,
    priceItemQty,
    visible,
    images,
    ...pieces,
  };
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
