import type { Language } from '@gold-shop/core/common/language';
import { PRODUCT_COLUMNS } from '@gold-shop/core/files/productSheet';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { products } from '../db/schema/catalogue';
import type { Cell } from '../spreadsheet/writer';
import { offeredSizes, readProducts, type ProductRecord } from './records';
import { CATEGORY_WORDS, TRUTH_WORDS } from './spreadsheetCells';
import { rowsOfProduct, type ProductRow } from './spreadsheetChanges';

const PRODUCTS_PER_STATEMENT = 200;

function cellsOf(record: ProductRecord, language: Language | undefined): Cell[][] {
  const words: ProductRow = language
    ? {
        category: CATEGORY_WORDS[record.category][language],
        visible: TRUTH_WORDS[`${record.visible}`][language],
      }
    : {};
  return rowsOfProduct({ ...record, sizes: offeredSizes(record) }).map((row) =>
    PRODUCT_COLUMNS.map((column) => words[column] ?? row[column]),
  );
}

/** Every product, hidden ones too, by category and code. */
export async function* productBatches(
  db: Queryable,
  language: Language | undefined,
): AsyncGenerator<Cell[][]> {
  const { id, category, codeKey, name } = products;
  const ordered = sql<string[] | null>`json_agg(${id} order by ${category}, ${codeKey}, ${name}, ${id})`;
  const ids = (await db.select({ ordered }).from(products))[0]?.ordered ?? [];
  while (ids.length > 0) {
    const batch = ids.splice(0, PRODUCTS_PER_STATEMENT);
    const records = await readProducts(db, batch);
    records.sort((one, other) => batch.indexOf(one.id) - batch.indexOf(other.id));
    yield records.flatMap((record) => cellsOf(record, language));
  }
}
