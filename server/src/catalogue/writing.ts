import { codeKey, hasSizes } from '@gold-shop/core/catalogue/catalogue';
import type { ProductInput } from '@gold-shop/core/catalogue/schemas';
import { eq, inArray, notExists, sql } from 'drizzle-orm';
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

const EDITED_COLUMNS = {
  category: sql`excluded.category`,
  name: sql`excluded.name`,
  grams: sql`excluded.grams`,
  purityMilli: sql`excluded.purity_milli`,
  laborFeeTry: sql`excluded.labor_fee_try`,
  visible: sql`excluded.visible`,
  images: sql`excluded.images`,
  code: sql`excluded.code`,
  codeKey: sql`excluded.code_key`,
  description: sql`excluded.description`,
  priceItemId: sql`excluded.price_item_id`,
  priceItemQty: sql`excluded.price_item_qty`,
  stock: sql`excluded.stock`,
  version: sql`excluded.version`,
};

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
  const offered = writes.flatMap(
    ({ id, input }) => input.sizes?.map((size) => ({ ...size, productId: id })) ?? [],
  );
  await inBatches(offered, ROWS_PER_STATEMENT, (sizes) =>
    tx
      .insert(productSizes)
      .values(sizes)
      .onConflictDoUpdate({
        target: [productSizes.productId, productSizes.innerDiameterMm],
        set: { stock: sql`excluded.stock`, grams: sql`excluded.grams`, retired: false, removed: false },
      }),
  );
}

/** Stores any number of products with their sizes. The caller has checked them, as `editing.ts` does. */
export async function writeProducts(tx: Transaction, writes: ProductWrite[], now: Date): Promise<void> {
  if (writes.length === 0) return;
  await inBatches(writes, ROWS_PER_STATEMENT, (batch) =>
    tx
      .insert(products)
      .values(batch.map((write) => rowOf(write, now)))
      .onConflictDoUpdate({ target: products.id, set: EDITED_COLUMNS }),
  );
  await writeSizes(tx, writes);
  tx.announce(
    'products',
    writes.map(({ id }) => id),
  );
}
