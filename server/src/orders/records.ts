import type { SoldLine } from '@gold-shop/core/orders/schemas';
import { and, desc, eq, getTableColumns, lt, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { takeLock } from '../db/locks';
import { prepared } from '../db/prepared';
import { users } from '../db/schema/accounts';
import { orderLines, orders } from '../db/schema/orders';

export type OrderRow = typeof orders.$inferSelect;
export type OrderRecord = OrderRow & { lines: SoldLine[] };

/** The columns needed to ask the bank about an order. */
export const AT_BANK = {
  id: orders.id,
  gateway: orders.gateway,
  status: orders.status,
  quotedAt: orders.quotedAt,
  createdAt: orders.createdAt,
};
export type OrderAtBank = Pick<OrderRow, keyof typeof AT_BANK>;

const PAYMENT = {
  ...AT_BANK,
  number: orders.number,
  total: orders.total,
  language: orders.language,
  needsReview: orders.needsReview,
};
/** What the payment pages and the bank's results need of an order. A checkout reads it four times. */
export type OrderPayment = Pick<OrderRow, keyof typeof PAYMENT>;

export const awaitsReview = (order: OrderRow): boolean => order.needsReview || order.needsPriceReview;

export interface Page {
  limit: number;
  before?: number;
}

export interface RecordPage {
  items: OrderRecord[];
  next: number | null;
}

const { orderId, position, ...soldLine } = getTableColumns(orderLines);
const linePairs = Object.entries(soldLine).map(([key, column]) => sql`${sql.raw(`'${key}'`)}, ${column}`);
const linesAsJson = sql`select json_agg(json_build_object(${sql.join(linePairs, sql`, `)}) order by ${position})
  from ${orderLines} where ${eq(orderId, orders.id)}`;
const RECORD = { ...getTableColumns(orders), lines: sql<SoldLine[]>`(${linesAsJson})` };

const hasId = eq(orders.id, sql.placeholder('id'));
const selectOrder = prepared('order', (db) => db.select(RECORD).from(orders).where(hasId));
const selectPayment = prepared('order payment', (db) => db.select(PAYMENT).from(orders).where(hasId));
const selectOrderLocked = prepared('order locked', (db) =>
  db.select(RECORD).from(orders).where(hasId).for('no key update'),
);

/** Joins a user to their pending order. The status is a literal so that a prepared plan can use the partial index. */
export const isUsersPendingOrder = sql`${orders.userId} = ${users.id} and ${orders.status} = 'pending_payment'`;

export async function findOrder(db: Queryable, id: string): Promise<OrderRecord | undefined> {
  return (await selectOrder(db).execute({ id }))[0];
}

export async function findPayment(db: Queryable, id: string): Promise<OrderPayment | undefined> {
  return (await selectPayment(db).execute({ id }))[0];
}

/** Placing a customer's orders, and detaching them, happen one at a time. Accounts with one `buyerKey` take turns too. */
export function lockCustomer(tx: Queryable, userId: string, buyerKey = userId): Promise<void> {
  return takeLock(tx, `ordering ${userId}`, `ordering ${buyerKey}`);
}

/** Every change to an order is made under this lock, which comes before any product's. */
export async function lockOrder(tx: Queryable, id: string): Promise<OrderRecord | undefined> {
  return (await selectOrderLocked(tx).execute({ id }))[0];
}

/** Newest first. Paged by number, so a late page costs the same as the first. */
export async function listOrders(
  db: Queryable,
  filter: SQL | undefined,
  { limit, before }: Page,
): Promise<RecordPage> {
  const rows = await db
    .select(RECORD)
    .from(orders)
    .where(and(filter, before ? lt(orders.number, before) : undefined))
    .orderBy(desc(orders.number))
    .limit(limit + 1);
  const items = rows.slice(0, limit);
  return { items, next: rows.length > limit ? (items.at(-1)?.number ?? null) : null };
}
