import type { ProductInput } from '@gold-shop/core/catalogue/schemas';
import type { FieldChange, ProductColumn } from '@gold-shop/core/files/productSheet';
import { plainText } from '../spreadsheet/reader';
import { SHARED_COLUMNS } from './spreadsheetMerge';

type Value = FieldChange['to'];
export type ProductRow = Partial<Record<ProductColumn, Value>> & { innerDiameterMm?: number };

/** A product as spreadsheet rows: one a size, or one in all where it has none. */
export function rowsOfProduct({ sizes = [], ...product }: ProductInput): [ProductRow, ...ProductRow[]] {
  const whole = { ...product, priceItemQty: product.priceItemId ? (product.priceItemQty ?? 1) : null };
  const [first = whole, ...others] = sizes.map(({ innerDiameterMm, stock, grams }) => ({
    ...whole,
    innerDiameterMm,
    stock,
    grams: grams ?? product.grams,
  }));
  return [first, ...others];
}

/** Stored text may have invisible marks or line ends that a spreadsheet does not keep. */
const comparable = (value: Value | undefined): Value =>
  typeof value === 'string' ? plainText(value) : (value ?? null);

function differences(
  columns: readonly ProductColumn[],
  before: ProductRow | undefined,
  after: ProductRow,
  mm?: number,
): FieldChange[] {
  return columns
    .map((column) => ({ column, mm, from: comparable(before?.[column]), to: comparable(after[column]) }))
    .filter(({ from, to }) => from !== to);
}

/** The cells in which two states of a product differ. */
export function changesBetween(before: ProductInput | undefined, after: ProductInput): FieldChange[] {
  const [rowsBefore, rowsAfter] = [before ? rowsOfProduct(before) : [], rowsOfProduct(after)];
  return [
    ...differences(SHARED_COLUMNS, rowsBefore[0], rowsAfter[0]),
    ...rowsAfter.flatMap((row) => {
      const sameSize = rowsBefore.find(({ innerDiameterMm }) => innerDiameterMm === row.innerDiameterMm);
      return differences(['grams', 'stock'], sameSize, row, row.innerDiameterMm);
    }),
  ];
}
