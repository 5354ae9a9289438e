import { hasSizes } from '@gold-shop/core/catalogue/catalogue';
import {
  productInputSchema,
  type NewProduct,
  type ProductChange,
  type ProductInput,
} from '@gold-shop/core/catalogue/schemas';
import { and, eq, exists, inArray, not, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { products, productSizes } from '../db/schema/catalogue';
import { orderLines, orders } from '../db/schema/orders';
import { found, parseInput, Refusal } from '../http/refusal';
import type { Transaction } from '../runtime/changes';
import { claimImages } from './images';
import { offeredSizes, piecesOf, readProducts, type ProductRecord } from './records';

function columnsOf(input: ProductInput): Omit<typeof products.$inferInsert, 'createdAt'> {
  const { category, name, grams, purityMilli, laborFeeTry, visible, images = [] } = input;
  const stock = hasSizes(category) ? 0 : (input.stock ?? 0);
  return { category, name, grams, purityMilli, laborFeeTry, visible, images, stock };
}

/** Sizes are matched by diameter, so a size keeps its id in carts and a retired one is offered again. */
async function offerSizes(tx: Queryable, productId: string, { sizes = [] }: ProductInput): Promise<void> {
  if (sizes.length === 0) return;
  await tx
    .insert(productSizes)
    .values(sizes.map((size) => ({ ...size, productId })))
    .onConflictDoUpdate({
      target: [productSizes.productId, productSizes.innerDiameterMm],
      set: { stock: sql`excluded.stock`, grams: sql`excluded.grams`, retired: false },
    });
}

async function withdrawSizes(tx: Queryable, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const named = inArray(productSizes.id, ids);
  const everOrdered = exists(tx.select().from(orderLines).where(eq(orderLines.sizeId, productSizes.id)));
  await tx.delete(productSizes).where(and(named, not(everOrdered)));
  await tx.update(productSizes).set({ retired: true }).where(named);
}

/** Refuses an edit that would take away pieces that a pending order holds. */
async function protectHeldPieces(tx: Queryable, current: ProductRecord, next: ProductInput): Promise<void> {
  const stockAfter = (diameter: number): number =>
    next.sizes?.find((size) => size.innerDiameterMm === diameter)?.stock ?? 0;
  const shortSizes = current.sizes.filter((size) => stockAfter(size.innerDiameterMm) < size.held);
  const stockedAlike = hasSizes(next.category) === hasSizes(current.category);
  const wholeProduct = stockedAlike ? (next.stock ?? 0) < current.held : piecesOf(current).held > 0;
  if (!wholeProduct && shortSizes.length === 0) return;

  const shortSizeIds = shortSizes.map((size) => size.id);
  const holders = await tx
    .selectDistinct({ number: orders.number })
    .from(orders)
    .innerJoin(orderLines, eq(orderLines.orderId, orders.id))
    .where(
      and(
        eq(orders.status, 'pending_payment'),
        wholeProduct ? eq(orderLines.productId, current.id) : inArray(orderLines.sizeId, shortSizeIds),
      ),
    )
    .orderBy(orders.number);
  const orderNumbers = holders.map((order) => order.number);
  throw new Refusal('stock_held', `Orders awaiting payment hold these pieces: ${orderNumbers.join(', ')}.`, {
    orderNumbers,
  });
}

export async function readProduct(db: Queryable, id: string): Promise<ProductRecord> {
  return found((await readProducts(db, [id]))[0], 'product');
}

/** Waits for any order or edit of this product under way, then reads it. */
export async function lockProduct(tx: Queryable, id: string): Promise<ProductRecord> {
  await tx.select({ id: products.id }).from(products).where(eq(products.id, id)).for('no key update');
  return readProduct(tx, id);
}

/** Undefined when a product with the given id exists already. */
export async function createProduct(
  tx: Transaction,
  input: NewProduct,
  now: Date,
): Promise<ProductRecord | undefined> {
  await claimImages(tx, input.images ?? [], now);
  const [row] = await tx
    .insert(products)
    .values({ ...columnsOf(input), id: input.id, createdAt: now })
    .onConflictDoNothing()
    .returning({ id: products.id });
  if (!row) return undefined;
  const { id } = row;
  await offerSizes(tx, id, input);
  tx.announce('products', [id]);
  return readProduct(tx, id);
}

/** `current` comes from `lockProduct`. The result must pass the same rules as a new product. */
export async function changeProduct(
  tx: Transaction,
  current: ProductRecord,
  change: ProductChange,
  now: Date,
): Promise<ProductRecord> {
  const next = parseInput(productInputSchema, {
    ...current,
    sizes: hasSizes(change.category ?? current.category) ? offeredSizes(current) : [],
    ...change,
  });
  await protectHeldPieces(tx, current, next);
  if (change.images) await claimImages(tx, change.images, now);

  await tx
    .update(products)
    .set({ ...columnsOf(next), version: current.version + 1 })
    .where(eq(products.id, current.id));
  const kept = new Set(next.sizes?.map((size) => size.innerDiameterMm));
  const dropped = offeredSizes(current).filter((size) => !kept.has(size.innerDiameterMm));
  await withdrawSizes(
    tx,
    dropped.map((size) => size.id),
  );
  await offerSizes(tx, current.id, next);
  tx.announce('products', [current.id]);
  return readProduct(tx, current.id);
}
