import { gramsOf } from './productPrice';

interface Weighed {
  grams: number;
  sizes?: readonly { innerDiameterMm: number; grams?: number | null }[];
}

/** A weight that looks mistyped. */
interface WeightDoubt {
  /** Absent for the product's own weight. */
  mm?: number;
  grams: number;
  /** What it was, or what a typical other size weighs. */
  expected: number;
  against: 'previous' | 'neighbours';
}

/** Sizes 2 mm apart differ by about 3%. */
const FAR_RATIO = 1.25;

const isFar = (a: number, b: number): boolean => Math.max(a, b) > FAR_RATIO * Math.min(a, b);

function weightAt(product: Weighed, mm: number): number | undefined {
  const size = product.sizes?.find(({ innerDiameterMm }) => innerDiameterMm === mm);
  return size && gramsOf(product, { grams: size.grams ?? null });
}

/** Against the median size, allowing for a wider bangle being heavier. */
function neighbourDoubt(product: Weighed, mm: number, grams: number): WeightDoubt[] {
  const sizes = (product.sizes ?? []).map((size) => ({
    grams: size.grams ?? product.grams,
    mm: size.innerDiameterMm,
  }));
  // The product's own weight breaks a tie, and stands in where there is no other size.
  const own = { grams: product.grams, mm };
  if (sizes.length % 2 === 0) sizes.push(own);
  sizes.sort((a, b) => a.grams / a.mm - b.grams / b.mm);
  const median = (sizes.length > 1 && sizes[(sizes.length - 1) / 2]) || own;
  const far = isFar(grams, median.grams) && isFar(grams / mm, median.grams / median.mm);
  return far ? [{ mm, grams, expected: median.grams, against: 'neighbours' }] : [];
}

/** The weights on sale that are new or changed, and far from what they were or from the other sizes'. */
export function weightDoubts(product: Weighed, previous?: Weighed): WeightDoubt[] {
  const { grams: own, sizes = [] } = product;
  const ownIsSold = sizes.length === 0 || sizes.some((size) => !size.grams);
  const doubts: WeightDoubt[] =
    ownIsSold && previous && isFar(own, previous.grams)
      ? [{ grams: own, expected: previous.grams, against: 'previous' }]
      : [];

  for (const { innerDiameterMm: mm, grams } of sizes) {
    const was = previous && weightAt(previous, mm);
    const now = grams ?? own;
    if (now === was || (!grams && previous && was === previous.grams)) continue;
    if (was !== undefined && isFar(now, was))
      doubts.push({ mm, grams: now, expected: was, against: 'previous' });
    else doubts.push(...neighbourDoubt(product, mm, now));
  }
  return doubts;
}
