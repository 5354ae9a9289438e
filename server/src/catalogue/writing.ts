import { codeKey, hasSizes } from '@gold-shop/core/catalogue/catalogue';
import type { ProductInput } from '@gold-shop/core/catalogue/schemas';
import { eq, getTableColumns, inArray, notExists, sql, type SQL, type SQLChunk } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Queryable } from '../db/database';
import { products, productSizes } from '../db/schema/catalogue';
import { orderLines } from '../db/schema/orders';
import type { Transaction } from '../runtime/changes';
import { inBatches } from '../spreadsheet/batches';
import { offeredSizes, type ProductRecord } from './records';

/** A product as it is to be. */
export interface ProductWrite {
  id: string;
  input: ProductInput;
  /** From `lockProducts`; absent for a new product. */
  current?: ProductRecord;
}

/** Small enough that building and running one statement does not hold up other requests. */
const ROWS_PER_STATEMENT = 200;

function rowOf({ id, input, current }: ProductWrite, now: Date): typeof products.$inferInsert {
  const { category, name, grams, purityMilli, laborFeeTry, visible, images = [] } = input;
  return {
    id,
    category,
    name,
    grams,
    purityMilli,
    laborFeeTry,
    visible,
    images,
    code: input.code || null,
    codeKey: input.code ? codeKey(input.code) : null,
    description: input.description || null,
    priceItemId: input.priceItemId ?? null,
    priceItemQty: (input.priceItemId && input.priceItemQty) || 1,
    stock: hasSizes(category) ? 0 : (input.stock ?? 0),
    version: (current?.version ?? 0) + 1,
    createdAt: now,
  };
}

/**
 * Inserts rows that all have the same keys, or updates all but `createdAt` where `target` is taken. They travel
 * as one JSON parameter, since a parameter for each value makes a large import slow.
 */
function upsert<Table extends PgTable>(
  tx: Queryable,
  table: Table,
  target: (keyof Table['$inferInsert'] & string)[],
  rows: Table['$inferInsert'][],
): Promise<void> {
  const given = Object.entries(getTableColumns(table)).filter(([key]) => key in (rows[0] ?? {}));
  const keys = given.map(([key]) => key);
  const list = (parts: SQLChunk[]): SQL => sql.join(parts, sql`, `);
  const column = (key: string): SQLChunk => sql.identifier(toSnakeCase(key));
  const typed = given.map(([key, type]) => sql`${sql.identifier(key)} ${sql.raw(type.getSQLType())}`);
  const updates = keys
    .filter((key) => key !== 'createdAt')
    .map((key) => sql`${column(key)} = excluded.${column(key)}`);
  return inBatches(rows, ROWS_PER_STATEMENT, (batch) =>
    tx.execute(sql`
      insert into ${table} (${list(keys.map(column))})
      select * from jsonb_to_recordset(${JSON.stringify(batch)}::text::jsonb) as (${list(typed)})
      on conflict (${list(target.map(column))}) do update set ${list(updates)}`),
  );
}

function droppedSizeIds({ input, current }: ProductWrite): string[] {
  const kept = new Set(input.sizes?.map((size) => size.innerDiameterMm));
  return current
    ? offeredSizes(current).flatMap((size) => (kept.has(size.innerDiameterMm) ? [] : size.id))
    : [];
}

/** Sizes are matched by diameter and never deleted, so one that comes back has the id that carts know. */
async function writeSizes(tx: Queryable, writes: ProductWrite[]): Promise<void> {
  const neverOrdered = notExists(tx.select().from(orderLines).where(eq(orderLines.sizeId, productSizes.id)));
  await inBatches(writes.flatMap(droppedSizeIds), ROWS_PER_STATEMENT, (ids) =>
    tx
      .update(productSizes)
      .set({ retired: true, removed: neverOrdered })
      .where(inArray(productSizes.id, ids)),
  );
  const offered = writes.flatMap(({ id: productId, input: { sizes = [] } }) =>
    sizes.map(({ innerDiameterMm, stock, grams = null }) => ({
      productId,
      innerDiameterMm,
      stock,
      grams,
      retired: false,
      removed: false,
    })),
  );
  await upsert(tx, productSizes, ['productId', 'innerDiameterMm'], offered);
}

/** Stores any number of products with their sizes. The caller has checked them, as `editing.ts` does. */
export async function writeProducts(tx: Transaction, writes: ProductWrite[], now: Date): Promise<void> {
  if (writes.length === 0) return;
  await upsert(
    tx,
    products,
    ['id'],
    writes.map((write) => rowOf(write, now)),
  );
  await writeSizes(tx, writes);
  tx.announce(
    'products',
    writes.map(({ id }) => id),
  );
}
