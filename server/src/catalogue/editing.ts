import { randomUUID } from 'node:crypto';
import { codeKey, hasSizes } from '@gold-shop/core/catalogue/catalogue';
import { canPriceProducts } from '@gold-shop/core/catalogue/productPrice';
import {
  productInputSchema,
  type NewProduct,
  type ProductChange,
  type ProductInput,
} from '@gold-shop/core/catalogue/schemas';
import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { takeLock } from '../db/locks';
import { products } from '../db/schema/catalogue';
import { boardRows } from '../db/schema/prices';
import { found, invalidInput, parseInput, Refusal } from '../http/refusal';
import type { Transaction } from '../runtime/changes';
import { protectHeldPieces } from './heldPieces';
import { claimImages } from './images';
import { offeredSizes, readProducts, type ProductRecord } from './records';
import { writeProducts, type ProductWrite } from './writing';

export async function readProduct(db: Queryable, id: string): Promise<ProductRecord> {
  return found((await readProducts(db, [id]))[0], 'product');
}

/** Staff writes take turns, so that no two give out one id or stock code. Taken before any product's lock. */
export const lockCatalogue = (tx: Queryable): Promise<void> => takeLock(tx, 'catalogue');

/** Waits for any order or edit of these products under way, then reads them. */
export async function lockProducts(tx: Queryable, ids: readonly string[]): Promise<ProductRecord[]> {
  await lockCatalogue(tx);
  await tx
    .select({ id: products.id })
    .from(products)
    .where(inArray(products.id, ids))
    .orderBy(products.id)
    .for('no key update');
  return readProducts(tx, ids);
}

export async function lockProduct(tx: Queryable, id: string): Promise<ProductRecord> {
  return found((await lockProducts(tx, [id]))[0], 'product');
}

async function checkPriceRow(tx: Queryable, { priceItemId }: ProductInput): Promise<void> {
  if (!priceItemId) return;
  const [row] = await tx.select().from(boardRows).where(eq(boardRows.id, priceItemId));
  if (!row || !canPriceProducts(row))
    throw invalidInput({ field: 'priceItemId', problem: row ? 'invalid' : 'unknown' });
}

async function checkCode(tx: Queryable, { id, input: { code } }: ProductWrite): Promise<void> {
  if (!code) return;
  const [other] = await tx
    .select({ name: products.name })
    .from(products)
    .where(and(eq(products.codeKey, codeKey(code)), ne(products.id, id)));
  if (other)
    throw new Refusal('stock_code_taken', `Another product has this stock code: ${other.name}.`, other);
}

async function saveProduct(tx: Transaction, write: ProductWrite, now: Date): Promise<ProductRecord> {
  await checkPriceRow(tx, write.input);
  await checkCode(tx, write);
  await writeProducts(tx, [write], now);
  return readProduct(tx, write.id);
}

/** Undefined when a product with the given id exists already. */
export async function createProduct(
  tx: Transaction,
  { id = randomUUID(), ...input }: NewProduct,
  now: Date,
): Promise<ProductRecord | undefined> {
  await lockCatalogue(tx);
  if (await tx.$count(products, eq(products.id, id))) return undefined;
  await claimImages(tx, input.images ?? [], now);
  return saveProduct(tx, { id: id.toLowerCase(), input }, now);
}

/** `current` comes from `lockProduct`. The result must pass the same rules as a new product. */
export async function changeProduct(
  tx: Transaction,
  current: ProductRecord,
  change: ProductChange,
  now: Date,
): Promise<ProductRecord> {
  const input = parseInput(productInputSchema, {
    ...current,
    sizes: hasSizes(change.category ?? current.category) ? offeredSizes(current) : [],
    ...change,
  });
  await protectHeldPieces(tx, current, input);
  if (change.images) await claimImages(tx, change.images, now);
  return saveProduct(tx, { id: current.id, input, current }, now);
}
