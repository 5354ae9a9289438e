import { codeKey, hasSizes, USUAL_PURITIES } from '@gold-shop/core/catalogue/catalogue';
import { caratOf, gramsOf } from '@gold-shop/core/catalogue/productPrice';
import { productInputSchema, type ProductInput } from '@gold-shop/core/catalogue/schemas';
import { problemOf } from '@gold-shop/core/common/problems';
import { PRODUCT_COLUMNS, type BadLine, type ProductColumn } from '@gold-shop/core/files/productSheet';
import type { z } from 'zod';
import { offeredSizes, piecesOf, type ProductRecord } from './records';
import { MAX_CARAT, type SheetValues } from './spreadsheetCells';
import type { SheetLine } from './spreadsheetFile';
import type { Headings } from './spreadsheetHeadings';
import type { LineGroup } from './spreadsheetMatching';

type Size = NonNullable<ProductInput['sizes']>[number];

/** The columns that hold one value for all of a product's sizes. */
export const SHARED_COLUMNS = [
  'code',
  'name',
  'category',
  'purityMilli',
  'laborFeeTry',
  'visible',
  'description',
  'priceItemId',
  'priceItemQty',
] as const satisfies ProductColumn[];

/** A carat that the product has already keeps its exact purity: 24 stays 999. */
function purityOf(written: number, current: ProductRecord | undefined): number {
  if (written > MAX_CARAT) return written;
  const purities = current ? [current.purityMilli, ...USUAL_PURITIES] : USUAL_PURITIES;
  return purities.find((purity) => caratOf(purity) === written) ?? Math.floor((written * 1000) / MAX_CARAT);
}

/** What the lines say of the whole product. They may leave a value to each other, but not disagree. */
function sharedValues(
  lines: SheetLine[],
  current: ProductRecord | undefined,
  faults: BadLine[],
): Partial<SheetValues> {
  const valueOf = ({ values }: SheetLine, column: ProductColumn): unknown =>
    column === 'purityMilli' && values.purityMilli ? purityOf(values.purityMilli, current) : values[column];
  const comparable = (line: SheetLine, column: ProductColumn): unknown =>
    column === 'code' ? codeKey(line.values.code ?? '') : valueOf(line, column);

  const entries = SHARED_COLUMNS.flatMap((column) => {
    const [first, ...others] = lines.filter(({ values }) => column in values);
    if (!first) return [];
    const other = others.find((line) => comparable(line, column) !== comparable(first, column));
    if (other) faults.push({ line: other.line, column, problem: 'differs', otherLine: first.line });
    return [[column, valueOf(first, column)]];
  });
  return Object.fromEntries(entries) as Partial<SheetValues>;
}

function linesBySize(lines: SheetLine[], faults: BadLine[]): Map<number | undefined, SheetLine> {
  const bySize = new Map<number | undefined, SheetLine>();
  for (const line of lines) {
    const earlier = bySize.get(line.values.innerDiameterMm);
    if (earlier) faults.push({ line: line.line, problem: 'repeated', otherLine: earlier.line });
    else bySize.set(line.values.innerDiameterMm, line);
  }
  return bySize;
}

/** A line gives what its size weighs, but a size stores a weight only where it is not the product's own. */
function weightsAndSizes(
  bySize: Map<number | undefined, SheetLine>,
  current: ProductRecord | undefined,
): { grams?: number; sizes: Size[] } {
  const sizes = new Map<number, Size>(
    (current ? offeredSizes(current) : []).map((size) => [size.innerDiameterMm, size]),
  );
  const firstWeight = [...bySize.values()].find(({ values }) => 'grams' in values)?.values.grams;
  const own = bySize.get(undefined)?.values.grams ?? current?.grams ?? firstWeight;
  if (own === undefined) return { sizes: [] };

  let reweighed = false;
  for (const [mm, { values }] of bySize) {
    if (mm === undefined) continue;
    const { stock = 0, grams = null } = sizes.get(mm) ?? {};
    const isNewWeight = 'grams' in values && values.grams !== gramsOf({ grams: own }, { grams });
    const newGrams = values.grams === own ? null : values.grams;
    sizes.set(mm, {
      innerDiameterMm: mm,
      stock: values.stock ?? stock,
      grams: isNewWeight ? newGrams : grams,
    });
    reweighed ||= isNewWeight;
  }
  const weights = new Set([...sizes.values()].map(({ grams }) => grams ?? own));
  if (!reweighed || weights.size > 1) return { grams: own, sizes: [...sizes.values()] };
  return { grams: [...weights][0], sizes: [...sizes.values()].map((size) => ({ ...size, grams: null })) };
}

/** A new size may leave its weight blank only where the sizes before it all weigh the same. */
function unweighedSizes(lines: SheetLine[], current: ProductRecord | undefined): BadLine[] {
  const weights = new Map<number | undefined, number>(
    current && offeredSizes(current).map((size) => [size.innerDiameterMm, gramsOf(current, size)]),
  );
  if (current && weights.size === 0) weights.set(undefined, current.grams);
  return lines.flatMap(({ line, values: { innerDiameterMm: mm, grams } }) => {
    if (grams !== undefined) weights.set(mm, grams);
    const isKnown = !mm || weights.has(mm) || new Set(weights.values()).size === 1;
    return isKnown ? [] : { line, column: 'grams', problem: 'required' };
  });
}

function faultOf(issue: z.core.$ZodIssue, { lines }: LineGroup, sizes: Size[]): BadLine {
  const [field, index, sizeField] = issue.path;
  const column = PRODUCT_COLUMNS.find((name) => name === (sizeField ?? field)) ?? 'innerDiameterMm';
  const mm = sizes[Number(index)]?.innerDiameterMm;
  const { line } =
    lines.find(({ values }) => (mm ? values.innerDiameterMm === mm : column in values)) ?? lines[0];
  const { problem, limit } = problemOf(issue);
  return { line, column, problem: column === 'category' ? 'required' : problem, limit };
}

/**
 * The product as its lines would leave it, checked by the rules of Product Edit. A blank cell, a missing
 * column and a size without a line change nothing; only a description or a price row is cleared by a blank.
 */
export function mergeLines(
  group: LineGroup,
  current: ProductRecord | undefined,
  { indexes }: Headings,
): { input?: ProductInput; faults: BadLine[] } {
  const faults = unweighedSizes(group.lines, current);
  const shared = sharedValues(group.lines, current, faults);
  const bySize = linesBySize(group.lines, faults);
  const { grams, sizes } = weightsAndSizes(bySize, current);
  const unsized = bySize.get(undefined);
  const category = shared.category ?? current?.category ?? (unsized ? undefined : 'bracelet');
  const stockNow = current ? piecesOf(current).stock : 0;
  const stock = unsized?.values.stock ?? stockNow;
  if (unsized && hasSizes(category) && stock !== stockNow) {
    faults.push({ line: unsized.line, column: 'innerDiameterMm', problem: 'required' });
  }
  if (faults.length > 0) return { faults };

  const { data: input, error } = productInputSchema.safeParse({
    visible: true,
    ...current,
    ...('description' in indexes && { description: null }),
    ...('priceItemId' in indexes && { priceItemId: null }),
    ...shared,
    category,
    grams,
    stock: hasSizes(category) ? 0 : stock,
    sizes,
  });
  return { input, faults: error?.issues.map((issue) => faultOf(issue, group, sizes)) ?? [] };
}
