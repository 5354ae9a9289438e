import type { SoldLine } from '@gold-shop/core/api/orders';
import { and, desc, eq, getTableColumns, lt, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { takeTurn } from '../db/locks';
import { orders } from '../db/schema/orders';

export type OrderRow = typeof orders.$inferSelect;
export type OrderRecord = OrderRow & { lines: SoldLine[] };
export type StaffRecord = OrderRecord & { customerEmail: string | null };

const lines = sql<SoldLine[]>`(
  select json_agg(json_build_object(
    'productId', product_id, 'sizeId', size_id, 'name', name, 'innerDiameterMm', inner_diameter_mm,
    'grams', grams, 'purityMilli', purity_milli, 'qty', qty, 'unitPrice', unit_price
  ) order by position)
  from order_lines where order_id = orders.id)`;

const recordColumns = { ...getTableColumns(orders), lines };
const customerEmail = sql<string | null>`(select email from users where users.id = orders.user_id)`;

export async function findOrder(db: Queryable, id: string): Promise<OrderRecord | undefined> {
  const [order] = await db.select(recordColumns).from(orders).where(eq(orders.id, id));
  return order;
}

/** Placing a customer's orders, and detaching them, happen one at a time. */
export function takeCustomerTurn(tx: Queryable, userId: string): Promise<void> {
  return takeTurn(tx, `ordering ${userId}`);
}

/** Every change to an order is made under this lock, which comes before any product's. */
export async function lockOrder(tx: Queryable, id: string): Promise<OrderRecord | undefined> {
  const [order] = await tx.select(recordColumns).from(orders).where(eq(orders.id, id)).for('no key update');
  return order;
}

/** Newest first. Paged by number, so a late page costs the same as the first. */
export async function listOrders(
  db: Queryable,
  filter: SQL | undefined,
  { limit, before }: { limit: number; before?: number },
): Promise<{ items: StaffRecord[]; next: number | null }> {
  const rows = await db
    .select({ ...recordColumns, customerEmail })
    .from(orders)
    .where(and(filter, before ? lt(orders.number, before) : undefined))
    .orderBy(desc(orders.number))
    .limit(limit + 1);
  const items = rows.slice(0, limit);
  return { items, next: rows.length > limit ? (items.at(-1)?.number ?? null) : null };
}
