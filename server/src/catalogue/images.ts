import { idField } from '@gold-shop/core/common/fields';
import { and, eq, inArray, lt } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { images, products } from '../db/schema/catalogue';
import { found, invalidInput } from '../http/refusal';
import type { EncodedImage } from './imageEncoding';

const PATH_PREFIX = '/images/';
/** Long enough for a product form left open overnight. */
const UNATTACHED_LIFETIME_MS = 24 * 60 * 60_000;

/** Returns the image's path. */
export async function storeImage(db: Queryable, image: EncodedImage, now: Date): Promise<string> {
  const [row] = await db
    .insert(images)
    .values({ ...image, touchedAt: now })
    .returning({ id: images.id });
  return PATH_PREFIX + found(row, 'image').id;
}

export async function readImage(db: Queryable, id: string, copy: keyof EncodedImage): Promise<Buffer> {
  const [row] = await db.select({ bytes: images[copy] }).from(images).where(eq(images.id, id));
  return found(row, 'image').bytes;
}

/** Refuses a path that was not uploaded. Updates `touchedAt`, so a concurrent cleanup keeps these images. */
export async function claimImages(tx: Queryable, paths: readonly string[], now: Date): Promise<void> {
  if (paths.length === 0) return;
  const ids = paths
    .map((path) => path.slice(PATH_PREFIX.length))
    .filter((id) => idField.safeParse(id).success);
  const rows = await tx
    .update(images)
    .set({ touchedAt: now })
    .where(inArray(images.id, ids))
    .returning({ id: images.id });
  const stored = new Set(rows.map(({ id }) => PATH_PREFIX + id));
  const missing = paths.findIndex((path) => !stored.has(path));
  if (missing >= 0) throw invalidInput({ field: `images.${missing}`, problem: 'unknown' });
}

export async function sweepImages(db: Queryable, now: Date): Promise<void> {
  const isOld = lt(images.touchedAt, new Date(now.getTime() - UNATTACHED_LIFETIME_MS));
  const old = await db.select({ id: images.id }).from(images).where(isOld);
  const rows = await db.select({ paths: products.images }).from(products);
  const attached = new Set(rows.flatMap(({ paths }) => paths));
  for (const { id } of old) {
    // An image that a product claimed meanwhile is no longer old.
    if (!attached.has(PATH_PREFIX + id)) await db.delete(images).where(and(eq(images.id, id), isOld));
  }
}
