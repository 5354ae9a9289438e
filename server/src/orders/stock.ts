import type { OrderStatus } from '@gold-shop/core/orders/orderStatus';
import { and, sql, type SQL, type WithSubquery } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { prepared } from '../db/prepared';
import { products, productSizes } from '../db/schema/catalogue';
import type { Transaction } from '../runtime/changes';
import type { OrderRow } from './records';
import type { Wanted } from './stockCheck';

const FREE = { held: 0, sold: 0 };
const SOLD = { held: 0, sold: 1 };

/** Stock moves by the difference between two statuses, so it returns once and only if it was taken. */
const STOCK_USE: Record<OrderStatus, typeof FREE> = {
  pending_payment: { held: 1, sold: 0 },
  paid: SOLD,
  preparing: SOLD,
  shipped: SOLD,
  delivered: SOLD,
  payment_failed: FREE,
  cancelled: FREE,
};

/**
 * `with` clauses that add `held` and `sold` times each of `lines`, for the values of `stockChange`.
 * Products are locked in id order before anything is updated, so two orders cannot deadlock.
 */
export function stockUpdates(db: Queryable): WithSubquery[] {
  const [held, sold] = [sql.placeholder('held'), sql.placeholder('sold')];
  const lines = sql`json_to_recordset(${sql.placeholder('lines')}::text::json)
    as line("productId" uuid, "sizeId" uuid, qty int)`;
  const change = (
    table: typeof products | typeof productSizes,
    isItsLine: SQL,
  ): Record<'held' | 'stock' | 'sold', SQL> => {
    const qty = sql`(select coalesce(sum(qty), 0) from ${lines} where ${isItsLine})`;
    return {
      held: sql`${table.held} + ${held} * ${qty}`,
      stock: sql`${table.stock} - ${sold} * ${qty}`,
      sold: sql`${table.sold} + ${sold} * ${qty}`,
    };
  };
  const locked = db.$with('locked').as(
    db
      .select({ id: products.id })
      .from(products)
      .where(sql`${products.id} = any(array(select "productId" from ${lines}))`)
      .orderBy(products.id)
      .for('no key update'),
  );
  const lockedIds = sql`array(select id from ${locked})`;
  const updateProducts = db
    .update(products)
    .set({
      ...change(products, sql`"productId" = ${products.id} and "sizeId" is null`),
      version: sql`${products.version} + abs(${sold}::int)`,
    })
    .where(sql`${products.id} = any(${lockedIds})`);
  const updateSizes = db
    .update(productSizes)
    .set(change(productSizes, sql`"sizeId" = ${productSizes.id}`))
    .where(
      and(
        sql`${productSizes.productId} = any(${lockedIds})`,
        sql`${productSizes.id} = any(array(select "sizeId" from ${lines}))`,
      ),
    );
  return [locked, db.$with('moved_products').as(updateProducts), db.$with('moved_sizes').as(updateSizes)];
}

/** Announces the products as changed, and returns the parameters of `stockUpdates`. */
export function stockChange(
  tx: Transaction,
  lines: readonly Wanted[],
  by: typeof FREE,
): Record<string, unknown> {
  tx.announce('products', [...new Set(lines.map((line) => line.productId))]);
  return { ...by, lines: JSON.stringify(lines) };
}

const updateStock = prepared('update stock', (db) =>
  db
    .with(...stockUpdates(db))
    .select({})
    .from(sql`locked`),
);

type StockUser = Pick<OrderRow, 'status' | 'restocked'>;

const stockUsedBy = ({ status, restocked }: StockUser): typeof FREE =>
  restocked === false ? SOLD : STOCK_USE[status];

export async function moveStock(
  tx: Transaction,
  lines: readonly Wanted[],
  before: StockUser,
  after: StockUser,
): Promise<void> {
  const [from, to] = [stockUsedBy(before), stockUsedBy(after)];
  const [held, sold] = [to.held - from.held, to.sold - from.sold];
  if (held !== 0 || sold !== 0) await updateStock(tx).execute(stockChange(tx, lines, { held, sold }));
}
