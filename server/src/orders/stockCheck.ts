import type { ErrorCode } from '@gold-shop/core/api/errors';
import { hasSizes } from '@gold-shop/core/catalogue/catalogue';
import { piecesLike } from '@gold-shop/core/orders/cartRules';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { prepared } from '../db/prepared';
import { products, productSizes } from '../db/schema/catalogue';
import { Refusal } from '../http/refusal';

export interface Wanted {
  productId: string;
  sizeId: string | null;
  qty: number;
}

type ProductRow = typeof products.$inferSelect;
type SizeRow = typeof productSizes.$inferSelect;

/** The products and sizes asked for, hidden ones too. */
interface StockLevels {
  products: ProductRow[];
  sizes: SizeRow[];
}

export const isWantedProduct = sql`${products.id} = any(${sql.placeholder('productIds')})`;
export const isWantedSize = sql`${productSizes.id} = any(${sql.placeholder('sizeIds')})`;

/** The parameters of `isWantedProduct` and `isWantedSize`. */
export const idsOf = (lines: readonly Wanted[]): Record<'productIds' | 'sizeIds', string[]> => ({
  productIds: lines.map((line) => line.productId),
  sizeIds: lines.flatMap((line) => line.sizeId ?? []),
});

const selectProducts = prepared('stock', (db) => db.select().from(products).where(isWantedProduct));
const selectProductsLocked = prepared('stock locked', (db) =>
  db.select().from(products).where(isWantedProduct).orderBy(products.id).for('no key update'),
);

const selectSizes = prepared('stock sizes', (db) => db.select().from(productSizes).where(isWantedSize));

/** With `lock`, the products stay as read until the transaction ends, and their sizes with them. */
export async function readStock(db: Queryable, lines: readonly Wanted[], lock = false): Promise<StockLevels> {
  const { productIds, sizeIds } = idsOf(lines);
  return {
    products: await (lock ? selectProductsLocked : selectProducts)(db).execute({ productIds }),
    sizes: sizeIds.length > 0 ? await selectSizes(db).execute({ sizeIds }) : [],
  };
}

function refuseLine(code: ErrorCode, problem: string, line: number, name?: string, available = 0): Refusal {
  const subject = name === undefined ? `Line ${line + 1}` : `Line ${line + 1} (${name})`;
  return new Refusal(code, `${subject} ${problem}.`, { line, name, available });
}

/**
 * Finds each line's product and size, or refuses the first line that cannot be sold.
 * `ownHold` is what the customer's pending order holds, which a new order would free.
 */
export function pickFromStock(
  levels: StockLevels,
  lines: readonly Wanted[],
  ownHold: readonly Wanted[] = [],
): { product: ProductRow; size?: SizeRow; qty: number }[] {
  return lines.map((line, index) => {
    const product = levels.products.find(({ id }) => id === line.productId);
    if (!product?.visible) {
      // A hidden product's name may be a draft, so only the name that the customer was quoted is given.
      const name = 'name' in line ? String(line.name) : undefined;
      throw refuseLine('product_unavailable', 'is no longer on sale', index, name);
    }
    if (hasSizes(product.category) && line.sizeId === null) {
      throw refuseLine('size_required', 'needs a size', index, product.name);
    }
    const size = levels.sizes.find(({ id, productId }) => id === line.sizeId && productId === product.id);
    if (line.sizeId !== null && (!size || size.retired)) {
      throw refuseLine('size_unavailable', 'is not offered in this size', index, product.name);
    }
    const { stock, held } = size ?? product;
    const available = stock - held + piecesLike(line, ownHold);
    if (piecesLike(line, lines) > available) {
      const problem = available > 0 ? `has only ${available} left` : 'is sold out';
      throw refuseLine('out_of_stock', problem, index, product.name, available);
    }
    return { product, size, qty: line.qty };
  });
}
