import { mapVersions, mergeFields, mergeValue, type Versions } from '../../components/form/mergeEdits';
import { sizeAt, type ProductDraft, type SizeDraft, type TypedNumber } from './productDraft';

/** Pieces sold since the form was opened, of one size or, with null, of a product without sizes. */
type SoldSince = (mm: number | null) => number;

/** A typed count stays, less the pieces sold since. Another edit's count is not a sale. */
function mergeStock({ base, typed, current }: Versions<TypedNumber>, sold: number): TypedNumber {
  if (typed === base || typed === null) return mergeValue({ base, typed, current });
  // Someone who counted after the sale found the same number.
  const recounted = typed === current && current !== (base ?? 0) - sold;
  return recounted ? typed : Math.max(0, typed - sold);
}

function mergeSize(mm: number, sizes: Versions<SizeDraft[]>, sold: number): SizeDraft[] {
  const size = mapVersions(sizes, (version) => sizeAt(version, mm));
  const { base, typed, current } = size;
  if (!typed) return current && !base ? [current] : [];
  if (!current && base?.stock === typed.stock && base.grams === typed.grams) return [];
  const stock = mergeStock(
    mapVersions(size, (version) => version?.stock ?? null),
    sold,
  );
  const grams = current ? mergeValue(mapVersions(size, (version) => version?.grams ?? null)) : typed.grams;
  return [{ innerDiameterMm: mm, stock, grams }];
}

function mergeSizes(sizes: Versions<SizeDraft[]>, soldSince: SoldSince): SizeDraft[] {
  const diameters = [...sizes.typed, ...sizes.current].map((size) => size.innerDiameterMm);
  return [...new Set(diameters)].sort((a, b) => a - b).flatMap((mm) => mergeSize(mm, sizes, soldSince(mm)));
}

function mergeImages({ base, typed, current }: Versions<string[]>): string[] {
  if (typed.join() === base.join()) return current;
  const kept = typed.filter((path) => current.includes(path) || !base.includes(path));
  return [...new Set([...kept, ...current.filter((path) => !base.includes(path))])];
}

/** Applies an edit to a product that was sold or edited meanwhile. */
export function mergeDraft(drafts: Versions<ProductDraft>): ProductDraft {
  const soldSince: SoldSince = (mm) => {
    const { base, current } = mapVersions(
      drafts,
      ({ sales }) => sales.find((count) => count.mm === mm)?.sold ?? 0,
    );
    return Math.max(0, current - base);
  };
  return mergeFields(drafts, {
    stock: (stock) => mergeStock(stock, soldSince(null)),
    sizes: (sizes) => mergeSizes(sizes, soldSince),
    images: mergeImages,
  });
}
