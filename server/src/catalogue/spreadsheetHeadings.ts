import { PRODUCT_COLUMNS, PRODUCT_HEADINGS, type ProductColumn } from '@gold-shop/core/files/productSheet';
import { Refusal } from '../http/refusal';
import { excerptOf, wordsOf, type Row } from '../spreadsheet/reader';

export interface Headings {
  row: Row;
  indexes: Partial<Record<ProductColumn, number>>;
  ignored: string[];
}

/** Other headings that shops use, the surest first. */
const SYNONYMS: Partial<Record<ProductColumn, string>> = {
  code: 'kod, kodu, ürün kodu, stok no, product code, item code, sku, barkod, barcode',
  name: 'ad, adı, isim, ürün, ürün ismi, stok adı, product, product name, title, model',
  category: 'kategorisi, ürün grubu, grup, tür, türü, cins, cinsi, type',
  grams: 'ağırlık, gramaj, gramı, gr, weight',
  purityMilli: 'ayarı, karat, purity, fineness, saflık, milyem',
  laborFeeTry: 'işçilik, işçilik ücreti, işçilik bedeli, labour fee, labor fee, labour, labor',
  innerDiameterMm: 'ölçüsü, bilezik ölçüsü, iç çap, çap, inner diameter, diameter, beden',
  stock: 'stok adedi, stok miktarı, adet, miktar, quantity, qty',
  visible: 'satışta, görünür, yayında, aktif, active',
};

/** Only these may follow a heading: a labour fee per gram, or a weight in kilos, is not that column. */
const UNITS: Partial<Record<ProductColumn, string[]>> = {
  grams: ['g', 'gr', 'gram'],
  purityMilli: ['k', 'milyem'],
  laborFeeTry: ['tl', 'try'],
  innerDiameterMm: ['mm', 'cm'],
  stock: ['adet', 'pcs'],
};
const OTHER_UNIT = /[%$€]/;

export const keyOf = (text: string): string => wordsOf(text).replaceAll(' ', '');

const MEANINGS = new Map(
  PRODUCT_COLUMNS.flatMap((column) =>
    [column, ...Object.values(PRODUCT_HEADINGS[column]), ...(SYNONYMS[column]?.split(',') ?? [])].flatMap(
      (heading, rank) =>
        ['', ...(UNITS[column] ?? [])].map((unit) => [keyOf(heading) + unit, { column, rank }] as const),
    ),
  ),
);

export function meaningOf(heading: string): { column: ProductColumn; rank: number } | undefined {
  return OTHER_UNIT.test(heading) ? undefined : MEANINGS.get(keyOf(heading));
}

export function isHeadingRow({ cells }: Row): boolean {
  const columns = new Set(cells.flatMap((cell) => meaningOf(cell)?.column ?? []));
  return columns.has('code') && columns.size > 1;
}

/** Of two headings for one column, such as Ayar and Milyem, the surer is read and the other ignored. */
export function headingsIn(row: Row): Headings {
  const meanings = row.cells.flatMap((cell, index) => {
    const meaning = meaningOf(cell);
    return meaning ? { ...meaning, cell, index } : [];
  });
  const indexes: Headings['indexes'] = {};
  for (const column of PRODUCT_COLUMNS) {
    const [best, second] = meanings
      .filter((meaning) => meaning.column === column)
      .sort((a, b) => a.rank - b.rank);
    if (!best) continue;
    if (best.rank === second?.rank) {
      const value = excerptOf(best.cell);
      const message = `Line ${row.line}: two columns are headed "${value}". Remove or rename one.`;
      throw new Refusal('column_unclear', message, { fileLine: row.line, value });
    }
    indexes[column] = best.index;
  }
  const used = new Set(Object.values(indexes));
  return {
    row,
    indexes,
    ignored: row.cells.filter((cell, index) => cell && !used.has(index)).map(excerptOf),
  };
}
