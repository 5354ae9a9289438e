import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@gold-shop/core/common/istanbul';
import type { OrderEvent, OrderRequest } from '@gold-shop/core/orders/schemas';
import { and, eq, getTableColumns, gt, isNotNull, isNull, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { placeholders, prepared } from '../db/prepared';
import { users } from '../db/schema/accounts';
import { addresses } from '../db/schema/addresses';
import { orderLines, orders, quotes } from '../db/schema/orders';
import type { Caller } from '../http/access';
import { found, Refusal } from '../http/refusal';
import type { Transaction } from '../runtime/changes';
import type { Services } from '../services';
import { gatewayId } from './gatewayId';
import { paymentsOff } from './quotes';
import { findOrder, isUsersPendingOrder, lockCustomer, type OrderRecord } from './records';
import { nextCheck } from './schedule';
import type { OrderAtBank, Settlement } from './settlement';
import { stockChange, stockUpdates } from './stock';
import { pickFromStock, readStock } from './stockCheck';
import { storeCurrentTerms } from './terms';

const MAX_UNPAID_A_DAY = 10;
// Each round ends the pending order; another can appear only if the customer orders from two places at once.
const MAX_ROUNDS = 3;

/** Everything that decides whether the quote can be ordered, in one round trip. */
const selectOrderChecks = prepared('order checks', (db) => {
  const [placed, earlier] = [alias(orders, 'placed'), alias(orders, 'earlier')];
  const { fullName, phone, city, district, line, postcode } = addresses;
  const quoteId = sql.placeholder('quoteId');
  const isRecent = gt(orders.createdAt, sql.placeholder('dayAgo'));
  return db
    .select({
      placedId: placed.id,
      pending: { id: orders.id, gateway: orders.gateway },
      paidEarlierId: earlier.id,
      quote: quotes,
      address: { fullName, phone, city, district, line, postcode },
      unpaid: db.$count(orders, and(eq(orders.userId, users.id), isNull(orders.paidAt), isRecent)),
    })
    .from(users)
    .leftJoin(orders, isUsersPendingOrder)
    .leftJoin(placed, and(eq(placed.quoteId, quoteId), eq(placed.userId, users.id)))
    .leftJoin(quotes, and(eq(quotes.id, quoteId), eq(quotes.userId, users.id)))
    .leftJoin(
      earlier,
      and(eq(earlier.id, quotes.earlierOrderId), isNotNull(earlier.paidAt), ne(earlier.status, 'cancelled')),
    )
    .leftJoin(addresses, and(eq(addresses.id, sql.placeholder('addressId')), eq(addresses.userId, users.id)))
    .where(eq(users.id, sql.placeholder('userId')));
});

/** One statement, to shorten the time that the products stay locked. */
const insertOrderRows = prepared('insert order', (db) => {
  const lineColumns = Object.entries(getTableColumns(orderLines)).map(
    ([key, column]) => `"${key}" ${column.getSQLType()}`,
  );
  const lines = sql`select * from json_to_recordset(${sql.placeholder('lines')}::text::json)
    as line(${sql.raw(lineColumns.join(', '))})`;
  return db
    .with(
      ...stockUpdates(db),
      db.$with('used_quote').as(db.delete(quotes).where(eq(quotes.id, sql.placeholder('quoteId')))),
      db.$with('new_lines').as(db.insert(orderLines).select(lines)),
    )
    .insert(orders)
    .values({
      ...placeholders('userId', 'quoteId', 'total', 'addressSnapshot', 'language', 'termsHash', 'gateway'),
      ...placeholders('id', 'status', 'events', 'nextCheckAt', 'createdAt', 'updatedAt'),
    })
    .returning();
});

type Draft = Pick<
  OrderRecord,
  'userId' | 'quoteId' | 'total' | 'lines' | 'addressSnapshot' | 'language' | 'termsHash' | 'gateway'
>;

/** Replaces the quote with an order and holds its pieces. */
async function insertOrder(
  tx: Transaction,
  { lines, ...draft }: Draft,
  createdAt: Date,
): Promise<OrderRecord> {
  const id = randomUUID();
  const status = 'pending_payment';
  const events: OrderEvent[] = [{ status, at: createdAt.toISOString() }];
  const nextCheckAt = nextCheck({ status, refund: 'none', events, createdAt }, createdAt);
  const lineRows = lines.map((line, position) => ({ ...line, orderId: id, position }));

  pickFromStock(await readStock(tx, lines, true), lines);
  const row = { ...draft, id, status, events, nextCheckAt, createdAt, updatedAt: createdAt };
  const hold = stockChange(tx, lineRows, { held: 1, sold: 0 });
  const [order] = await insertOrderRows(tx).execute({ ...row, ...hold });
  return { ...found(order, 'order'), lines };
}

/** Turns a quote into a pending order that holds its pieces. Asking again returns the same order. */
export async function placeOrder(
  services: Services,
  settlement: Settlement,
  customer: Caller,
  request: OrderRequest,
): Promise<OrderRecord> {
  const { transact, now, settings } = services;
  const { id: userId } = customer;
  const { quoteId, addressId, language = customer.language } = request;
  const gateway = gatewayId(settings);
  if (!gateway) throw paymentsOff();
  // Time spent waiting for the bank is not counted against the quote.
  const askedAt = now();
  const termsHash = await storeCurrentTerms(services);

  const attempt = async (tx: Transaction): Promise<OrderRecord | { pending: OrderAtBank }> => {
    await lockCustomer(tx, userId);
    const dayAgo = new Date(askedAt.getTime() - DAY_MS);
    const [checks] = await selectOrderChecks(tx).execute({ userId, quoteId, addressId, dayAgo });
    const { placedId, pending, paidEarlierId, quote, address, unpaid } = found(checks, 'quote');
    if (placedId) return found(await findOrder(tx, placedId), 'order');

    const { lines, total, expiresAt } = found(quote ?? undefined, 'quote');
    const addressSnapshot = found(address ?? undefined, 'address');
    if (paidEarlierId) {
      throw new Refusal(
        'earlier_order_paid',
        'Your earlier order was paid after all, so no new one was placed.',
        { existingId: paidEarlierId },
      );
    }
    if (askedAt >= expiresAt) {
      throw new Refusal('quote_expired', 'The locked price has expired. Ask for a new total.');
    }
    if (unpaid >= MAX_UNPAID_A_DAY) {
      throw new Refusal(
        'unpaid_order_limit',
        `${MAX_UNPAID_A_DAY} orders were left unpaid within a day. Try again later.`,
      );
    }
    if (pending) {
      await tx.update(quotes).set({ earlierOrderId: pending.id }).where(eq(quotes.id, quoteId));
      return { pending };
    }
    const draft = { userId, quoteId, total, lines, addressSnapshot, language, termsHash, gateway };
    return insertOrder(tx, draft, now());
  };

  for (let round = 0; round < MAX_ROUNDS; round++) {
    const result = await transact(attempt);
    if (!('pending' in result)) return result;
    await settlement.end(result.pending, 'replaced');
  }
  throw new Refusal('rate_limited', 'Another order of yours is being placed. Try again.');
}
