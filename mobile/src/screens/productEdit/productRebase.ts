import { sizeAt, type ProductDraft, type SizeDraft, type TypedNumber } from './productDraft';

/** A value when the form was opened, as typed since, and on the server now. */
interface Versions<Value> {
  base: Value;
  typed: Value;
  current: Value;
}

function part<Whole, Value>(whole: Versions<Whole>, read: (version: Whole) => Value): Versions<Value> {
  return { base: read(whole.base), typed: read(whole.typed), current: read(whole.current) };
}

function rebaseValue<Value>({ base, typed, current }: Versions<Value>): Value {
  return Object.is(typed, base) ? current : typed;
}

/** Pieces that have left since come off the typed count. A rise may hide a sale, so then the lower count wins. */
function rebaseStock({ base, typed, current }: Versions<TypedNumber>): TypedNumber {
  if (typed === base || current === base || typed === null) return rebaseValue({ base, typed, current });
  const gone = (base ?? 0) - (current ?? 0);
  return gone > 0 || current === null ? Math.max(0, typed - gone) : Math.min(typed, current);
}

function rebaseSize(mm: number, sizes: Versions<SizeDraft[]>): SizeDraft[] {
  const size = part(sizes, (version) => sizeAt(version, mm));
  const { base, typed, current } = size;
  if (!typed) return current && !base ? [current] : [];
  if (!current && base?.stock === typed.stock && base.grams === typed.grams) return [];
  const stock = rebaseStock(part(size, (version) => version?.stock ?? null));
  const grams = current ? rebaseValue(part(size, (version) => version?.grams ?? null)) : typed.grams;
  return [{ innerDiameterMm: mm, stock, grams }];
}

function rebaseImages({ base, typed, current }: Versions<string[]>): string[] {
  if (typed.join() === base.join()) return current;
  const kept = typed.filter((path) => current.includes(path) || !base.includes(path));
  return [...new Set([...kept, ...current.filter((path) => !base.includes(path))])];
}

/** Carries an edit over to a product that was sold or edited meanwhile. Untouched fields follow the server. */
export function rebaseDraft(drafts: Versions<ProductDraft>): ProductDraft {
  const field = <Key extends keyof ProductDraft>(key: Key): Versions<ProductDraft[Key]> =>
    part(drafts, (draft) => draft[key]);
  const diameters = [...drafts.typed.sizes, ...drafts.current.sizes].map((size) => size.innerDiameterMm);
  return {
    category: rebaseValue(field('category')),
    name: rebaseValue(field('name')),
    grams: rebaseValue(field('grams')),
    purityMilli: rebaseValue(field('purityMilli')),
    laborFeeTry: rebaseValue(field('laborFeeTry')),
    stock: rebaseStock(field('stock')),
    visible: rebaseValue(field('visible')),
    images: rebaseImages(field('images')),
    sizes: [...new Set(diameters)].sort((a, b) => a - b).flatMap((mm) => rebaseSize(mm, field('sizes'))),
  };
}
