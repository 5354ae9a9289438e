import { hasSizes } from '@gold-shop/core/catalogue/catalogue';
import {
  listPrice,
  piecePrice,
  priceRowOf,
  weightRange,
  type RowPrice,
} from '@gold-shop/core/catalogue/productPrice';
import type { Product, StaffProduct } from '@gold-shop/core/catalogue/schemas';
import { and, eq, inArray, not } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { products, productSizes } from '../db/schema/catalogue';

export type SizeRow = typeof productSizes.$inferSelect;

/** A product as stored, with its sizes smallest first, retired ones included. */
export type ProductRecord = typeof products.$inferSelect & { sizes: SizeRow[] };

/** One statement, so a product and its sizes are always from the same moment. */
export async function readProducts(db: Queryable, ids?: readonly string[]): Promise<ProductRecord[]> {
  const rows = await db
    .select({ product: products, size: productSizes })
    .from(products)
    .leftJoin(productSizes, and(eq(productSizes.productId, products.id), not(productSizes.removed)))
    .where(ids && inArray(products.id, ids))
    .orderBy(productSizes.innerDiameterMm);
  const records = new Map<string, ProductRecord>();
  for (const { product, size } of rows) {
    const record = records.get(product.id) ?? { ...product, sizes: [] };
    if (size) record.sizes.push(size);
    records.set(product.id, record);
  }
  return [...records.values()];
}

export async function readProductIds(db: Queryable): Promise<string[]> {
  const rows = await db.select({ id: products.id }).from(products);
  return rows.map(({ id }) => id);
}

export const offeredSizes = (record: ProductRecord): SizeRow[] =>
  record.sizes.filter((size) => !size.retired);

export type AvailableSize = Pick<SizeRow, 'innerDiameterMm' | 'grams' | 'stock'>;

/** The sizes on offer, with the stock that pending orders leave free. */
export function availableSizes(record: ProductRecord): AvailableSize[] {
  return offeredSizes(record).map(({ innerDiameterMm, grams, stock, held }) => ({
    innerDiameterMm,
    grams,
    stock: stock - held,
  }));
}

export function weightsOnSale(record: ProductRecord): [lightest: number, heaviest: number] {
  return weightRange({ grams: record.grams, sizes: availableSizes(record) });
}

export function piecesOf(record: ProductRecord): Record<'stock' | 'held' | 'sold', number> {
  const rows = hasSizes(record.category) ? offeredSizes(record) : [record];
  return {
    stock: rows.reduce((total, row) => total + row.stock, 0),
    held: rows.reduce((total, row) => total + row.held, 0),
    sold: rows.reduce((total, row) => total + row.sold, 0),
  };
}

export const isOnSale = (record: ProductRecord): boolean => record.visible && piecesOf(record).stock > 0;

function sizeView(record: ProductRecord, size: SizeRow, row: RowPrice | undefined): Product['sizes'][number] {
  return {
    id: size.id,
    innerDiameterMm: size.innerDiameterMm,
    stock: size.stock - size.held,
    grams: size.grams,
    price: row ? piecePrice(row, record, size) : null,
  };
}

export function customerView(record: ProductRecord, items: readonly RowPrice[]): Product {
  const row = priceRowOf(items, record);
  const { stock, held } = piecesOf(record);
  const sizes = offeredSizes(record).map((size) => sizeView(record, size, row));
  return {
    id: record.id,
    category: record.category,
    name: record.name,
    code: record.code,
    description: record.description,
    images: record.images,
    grams: record.grams,
    purityMilli: record.purityMilli,
    laborFeeTry: record.laborFeeTry,
    priceItemId: record.priceItemId,
    priceItemQty: record.priceItemQty,
    stock: stock - held,
    visible: record.visible,
    price: row ? listPrice(row, { ...record, sizes }).price : null,
    sizes,
  };
}

export function staffView(record: ProductRecord, items: readonly RowPrice[]): StaffProduct {
  return {
    ...customerView(record, items),
    ...piecesOf(record),
    version: record.version,
    sizes: record.sizes.map((size) => ({
      ...sizeView(record, size, priceRowOf(items, record)),
      stock: size.stock,
      held: size.held,
      sold: size.sold,
      retired: size.retired,
    })),
  };
}
