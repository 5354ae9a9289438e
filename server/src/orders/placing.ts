import { randomUUID } from 'node:crypto';
import { QUOTE_LIFETIME_MS } from '@gold-shop/core/orders/orderStatus';
import type { OrderEvent, OrderRequest } from '@gold-shop/core/orders/schemas';
import type { PriceBoard } from '@gold-shop/core/prices/schemas';
import { and, eq, getTableColumns, isNotNull, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { placeholders, prepared } from '../db/prepared';
import { users } from '../db/schema/accounts';
import { addresses } from '../db/schema/addresses';
import { orderLines, orders, quotes } from '../db/schema/orders';
import type { Caller } from '../http/access';
import { found, Refusal } from '../http/refusal';
import type { Transaction } from '../runtime/changes';
import type { Services } from '../services';
import { buyerKeyOf, dayBefore, orderedTry } from './dailyLimit';
import { gatewayId } from './gatewayId';
import { findOrder, isUsersPendingOrder, lockCustomer, lockOrder, type OrderRecord } from './records';
import { nextCheck } from './schedule';
import { assertSellable, atLockedPrices } from './sellability';
import { bankUnavailable, type Settled, type Settlement } from './settlement';
import { stockChange, stockUpdates } from './stock';
import { pickFromStock, readStock } from './stockCheck';
import { storeCurrentTerms } from './terms';
import { isLeftUnpaid, MAX_UNPAID_A_DAY } from './unpaidLimit';
import type { OrderUpdates } from './updates';
import { judge } from './verdict';

// Each round asks the bank about the pending order; another can appear only if the customer orders from two places at once.
const MAX_ROUNDS = 3;

/** Everything that decides whether the quote can be ordered, in one round trip. */
const selectOrderChecks = prepared('order checks', (db) => {
  const [placed, earlier] = [alias(orders, 'placed'), alias(orders, 'earlier')];
  const { fullName, phone, city, district, line, postcode } = addresses;
  const quoteId = sql.placeholder('quoteId');
  return db
    .select({
      placedId: placed.id,
      pendingId: orders.id,
      orderedTry,
      paidEarlierId: earlier.id,
      quote: quotes,
      address: { fullName, phone, city, district, line, postcode },
      unpaid: db.$count(orders, and(eq(orders.userId, users.id), isLeftUnpaid(sql.placeholder('dayAgo')))),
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

const DRAFT_COLUMNS = [
  'userId',
  'customerEmail',
  'buyerKey',
  'addressSnapshot',
  'language',
  'quoteId',
  'quotedAt',
  'total',
  'termsHash',
  'gateway',
] as const;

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
      ...placeholders(...DRAFT_COLUMNS),
      ...placeholders('id', 'status', 'events', 'nextCheckAt', 'createdAt', 'updatedAt'),
    })
    .returning();
});

type Draft = Pick<OrderRecord, (typeof DRAFT_COLUMNS)[number] | 'lines'>;

/** Replaces the quote with an order and holds its pieces. The caller has locked and checked the stock. */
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

  const row = { ...draft, id, status, events, nextCheckAt, createdAt, updatedAt: createdAt };
  const hold = stockChange(tx, lineRows, { held: 1, sold: 0 });
  const [order] = await insertOrderRows(tx).execute({ ...row, ...hold });
  return { ...found(order, 'order'), lines };
}

type OrderChecks = Awaited<ReturnType<ReturnType<typeof selectOrderChecks>['execute']>>[number];

function orderableQuote(
  checks: OrderChecks,
  askedAt: Date,
  termsHash: string | null,
): typeof quotes.$inferSelect {
  const quote = found(checks.quote ?? undefined, 'quote');
  if (checks.paidEarlierId) {
    throw new Refusal(
      'earlier_order_paid',
      'Your earlier order was paid after all, so no new one was placed.',
      {
        existingId: checks.paidEarlierId,
      },
    );
  }
  if (askedAt >= quote.expiresAt) {
    throw new Refusal('quote_expired', 'The locked price has expired. Ask for a new total.');
  }
  if (quote.termsHash !== termsHash) {
    throw new Refusal(
      'terms_changed',
      "The shop's terms changed after this quote. Read them, and ask for a new total.",
    );
  }
  if (checks.unpaid >= MAX_UNPAID_A_DAY) {
    throw new Refusal(
      'unpaid_order_limit',
      `${MAX_UNPAID_A_DAY} orders were left unpaid within a day. Try again later, or call the shop.`,
    );
  }
  return quote;
}

/**
 * Turns a quote into a pending order that holds its pieces. Asking again returns the same order.
 * The customer's pending order is cancelled in the same transaction, so a refusal leaves it as it was.
 */
export async function placeOrder(
  services: Services,
  updates: OrderUpdates,
  settlement: Settlement,
  customer: Caller,
  request: OrderRequest,
): Promise<OrderRecord> {
  const { transact, now, settings, board } = services;
  const { id: userId, email: customerEmail } = customer;
  const { quoteId, addressId, language = customer.language } = request;
  const [gateway = null, buyerKey] = [gatewayId(settings), buyerKeyOf(settings, customerEmail)];
  // Time spent waiting for the bank is not counted against the quote.
  const askedAt = now();
  const termsHash = await storeCurrentTerms(services);
  let settled: Settled | undefined;

  const attempt = async (
    tx: Transaction,
    prices: PriceBoard,
  ): Promise<OrderRecord | { pending: OrderRecord }> => {
    await lockCustomer(tx, userId, buyerKey);
    const asked = { userId, buyerKey, quoteId, addressId, dayAgo: dayBefore(askedAt) };
    const checks = found((await selectOrderChecks(tx).execute(asked))[0], 'quote');
    if (checks.placedId) return found(await findOrder(tx, checks.placedId), 'order');
    const { lines, total, expiresAt } = orderableQuote(checks, askedAt, termsHash);
    const addressSnapshot = found(checks.address ?? undefined, 'address');

    const pending = checks.pendingId ? await lockOrder(tx, checks.pendingId) : undefined;
    const ownHold = pending?.lines ?? [];
    // Both orders' products are locked together and in id order, so that two customers cannot deadlock.
    const picked = pickFromStock(await readStock(tx, [...lines, ...ownHold], true), lines, ownHold);
    assertSellable(prices, now(), atLockedPrices(picked, lines), checks.orderedTry);
    if (pending) {
      const record = pending.id === settled?.order.id ? settled.record : undefined;
      if (!record || pending.status !== 'pending_payment') {
        await tx.update(quotes).set({ earlierOrderId: pending.id }).where(eq(quotes.id, quoteId));
        return { pending };
      }
      await updates.apply(tx, pending, judge(pending, record, { endAs: 'replaced' }));
    }
    const quotedAt = new Date(expiresAt.getTime() - QUOTE_LIFETIME_MS);
    const buyer = { userId, customerEmail, buyerKey, addressSnapshot, language };
    return insertOrder(tx, { ...buyer, quoteId, quotedAt, total, lines, termsHash, gateway }, now());
  };

  for (let round = 0; round < MAX_ROUNDS; round++) {
    const prices = await board.get();
    const result = await transact((tx) => attempt(tx, prices));
    if (!('pending' in result)) return result;
    settled = await settlement.settle(result.pending);
    if (!settled.record && settled.order.status === 'pending_payment') throw bankUnavailable();
  }
  throw new Refusal('rate_limited', 'Another order of yours is being placed. Try again.');
}
