import { mapVersions, mergeFields, mergeValue, type Versions } from '../../components/form/mergeEdits';
import { sizeAt, type ProductDraft, type SizeDraft, type TypedNumber } from './productDraft';

/** Pieces sold since are subtracted from the typed count. A rise may include a sale, so the lower count is used. */
function mergeStock({ base, typed, current }: Versions<TypedNumber>): TypedNumber {
  if (typed === base || current === base || typed === null) return mergeValue({ base, typed, current });
  const gone = (base ?? 0) - (current ?? 0);
  return gone > 0 || current === null ? Math.max(0, typed - gone) : Math.min(typed, current);
}

function mergeSize(mm: number, sizes: Versions<SizeDraft[]>): SizeDraft[] {
  const size = mapVersions(sizes, (version) => sizeAt(version, mm));
  const { base, typed, current } = size;
  if (!typed) return current && !base ? [current] : [];
  if (!current && base?.stock === typed.stock && base.grams === typed.grams) return [];
  const stock = mergeStock(mapVersions(size, (version) => version?.stock ?? null));
  const grams = current ? mergeValue(mapVersions(size, (version) => version?.grams ?? null)) : typed.grams;
  return [{ innerDiameterMm: mm, stock, grams }];
}

function mergeSizes(sizes: Versions<SizeDraft[]>): SizeDraft[] {
  const diameters = [...sizes.typed, ...sizes.current].map((size) => size.innerDiameterMm);
  return [...new Set(diameters)].sort((a, b) => a - b).flatMap((mm) => mergeSize(mm, sizes));
}

function mergeImages({ base, typed, current }: Versions<string[]>): string[] {
  if (typed.join() === base.join()) return current;
  const kept = typed.filter((path) => current.includes(path) || !base.includes(path));
  return [...new Set([...kept, ...current.filter((path) => !base.includes(path))])];
}

/** Applies an edit to a product that was sold or edited meanwhile. */
export function mergeDraft(drafts: Versions<ProductDraft>): ProductDraft {
  return mergeFields(drafts, { stock: mergeStock, sizes: mergeSizes, images: mergeImages });
}
