import type { SoldLine } from '@gold-shop/core/orders/schemas';
import { and, getTableColumns, lt, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { selectRows, type Queryable } from '../db/database';
import { takeLock } from '../db/locks';
import { orderLines, orders } from '../db/schema/orders';

export type OrderRow = typeof orders.$inferSelect;
export type OrderRecord = OrderRow & { lines: SoldLine[] };
export type StaffRecord = OrderRecord & { customerEmail: string | null };

const ORDER_COLUMNS = getTableColumns(orders);
const INSTANTS = Object.entries(ORDER_COLUMNS).flatMap(([key, { dataType }]) =>
  dataType === 'date' ? key : [],
);
const LINE_KEYS = Object.keys(getTableColumns(orderLines)).filter(
  (key) => key !== 'orderId' && key !== 'position',
);

const pairs = (keys: string[]): string => keys.map((key) => `'${key}', ${toSnakeCase(key)}`).join(', ');

// A checkout reads its order seven times. As one JSON value in ready-made SQL, that costs a fraction of the builder.
const ORDER_PAIRS = pairs(Object.keys(ORDER_COLUMNS));
const LINES = `(select json_agg(json_build_object(${pairs(LINE_KEYS)}) order by position)
  from order_lines where order_id = orders.id)`;
const RECORD = sql.raw(`json_build_object(${ORDER_PAIRS}, 'lines', ${LINES}) as record`);
const STAFF_RECORD = sql.raw(`json_build_object(${ORDER_PAIRS}, 'lines', ${LINES},
  'customerEmail', (select email from users where users.id = user_id)) as record`);

/** An order without its lines, as `readOrders` expects it. */
export const ORDER_ROW = sql.raw(`json_build_object(${ORDER_PAIRS}) as record`);

export async function readOrders<Shape extends OrderRow>(db: Queryable, query: SQL): Promise<Shape[]> {
  const rows = await selectRows<{ record: Record<string, unknown> }>(db, query);
  return rows.map(({ record }) => {
    for (const key of INSTANTS) record[key] &&= new Date(record[key] as string);
    return record as Shape;
  });
}

export async function findOrder(db: Queryable, id: string): Promise<OrderRecord | undefined> {
  return (await readOrders<OrderRecord>(db, sql`select ${RECORD} from orders where id = ${id}`))[0];
}

/** Placing a customer's orders, and detaching them, happen one at a time. */
export function lockCustomer(tx: Queryable, userId: string): Promise<void> {
  return takeLock(tx, `ordering ${userId}`);
}

/** Every change to an order is made under this lock, which comes before any product's. */
export async function lockOrder(tx: Queryable, id: string): Promise<OrderRecord | undefined> {
  return (
    await readOrders<OrderRecord>(tx, sql`select ${RECORD} from orders where id = ${id} for no key update`)
  )[0];
}

/** Newest first. Paged by number, so a late page costs the same as the first. */
export async function listOrders(
  db: Queryable,
  filter: SQL | undefined,
  { limit, before }: { limit: number; before?: number },
): Promise<{ items: StaffRecord[]; next: number | null }> {
  const wanted = and(filter, before ? lt(orders.number, before) : undefined) ?? sql`true`;
  const rows = await readOrders<StaffRecord>(
    db,
    sql`select ${STAFF_RECORD} from orders where ${wanted} order by number desc limit ${limit + 1}`,
  );
  const items = rows.slice(0, limit);
  return { items, next: rows.length > limit ? (items.at(-1)?.number ?? null) : null };
}
