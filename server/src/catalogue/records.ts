import { hasSizes } from '@gold-shop/core/catalogue/catalogue';
import { listPrice, unitPrice } from '@gold-shop/core/catalogue/productPrice';
import type { Product, StaffProduct } from '@gold-shop/core/catalogue/schemas';
import { eq, inArray } from 'drizzle-orm';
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
    .leftJoin(productSizes, eq(productSizes.productId, products.id))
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

export const offeredSizes = (record: ProductRecord): SizeRow[] =>
  record.sizes.filter((size) => !size.retired);

export function diametersInStock(record: ProductRecord): number[] {
  return offeredSizes(record)
    .filter((size) => size.stock > size.held)
    .map((size) => size.innerDiameterMm);
}

export function piecesOf(record: ProductRecord): { stock: number; held: number } {
  const rows = hasSizes(record.category) ? offeredSizes(record) : [record];
  return {
    stock: rows.reduce((total, row) => total + row.stock, 0),
    held: rows.reduce((total, row) => total + row.held, 0),
  };
}

function sizeView(record: ProductRecord, size: SizeRow, gramSell: number | null): Product['sizes'][number] {
  return {
    id: size.id,
    innerDiameterMm: size.innerDiameterMm,
    stock: size.stock - size.held,
    grams: size.grams,
    price: gramSell === null ? null : unitPrice(gramSell, record, size),
  };
}

export function customerView(record: ProductRecord, gramSell: number | null): Product {
  const { id, category, name, images, grams, purityMilli, laborFeeTry, visible } = record;
  const { stock, held } = piecesOf(record);
  const sizes = offeredSizes(record).map((size) => sizeView(record, size, gramSell));
  const price = gramSell === null ? null : listPrice(gramSell, { ...record, sizes }).price;
  return {
    id,
    category,
    name,
    images,
    grams,
    purityMilli,
    laborFeeTry,
    stock: stock - held,
    visible,
    price,
    sizes,
  };
}

export function staffView(record: ProductRecord, gramSell: number | null): StaffProduct {
  return {
    ...customerView(record, gramSell),
    ...piecesOf(record),
    version: record.version,
    sizes: record.sizes.map((size) => ({
      ...sizeView(record, size, gramSell),
      stock: size.stock,
      held: size.held,
      retired: size.retired,
    })),
  };
}
