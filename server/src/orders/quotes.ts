import { randomUUID } from 'node:crypto';
import { goodsOf } from '@gold-shop/core/catalogue/goods';
import { piecePrice, priceRowOf, totalOfLines } from '@gold-shop/core/catalogue/productPrice';
import { QUOTE_LIFETIME_MS } from '@gold-shop/core/orders/orderStatus';
import type { Quote, QuoteRequest, SoldLine } from '@gold-shop/core/orders/schemas';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { placeholders, prepared } from '../db/prepared';
import { users } from '../db/schema/accounts';
import { orders, quotes } from '../db/schema/orders';
import { found, Refusal } from '../http/refusal';
import type { Services } from '../services';
import { buyerKeyOf, dayBefore, orderedTry } from './dailyLimit';
import { findOrder, isUsersPendingOrder } from './records';
import { assertSellable } from './sellability';
import { pickFromStock, readStock } from './stockCheck';

const MAX_OPEN_QUOTES = 100;
// Until it is swept, an expired quote answers "expired" and not "no such quote".
const KEPT_AFTER_EXPIRY_MS = 24 * 3_600_000;
const SWEEP_INTERVAL_MS = 10 * 60_000;

const selectCustomer = prepared('quote checks', (db) =>
  db
    .select({
      pendingId: orders.id,
      orderedTry,
      openQuotes: db.$count(
        quotes,
        and(eq(quotes.userId, users.id), gt(quotes.expiresAt, sql.placeholder('quotedAt'))),
      ),
    })
    .from(users)
    .leftJoin(orders, isUsersPendingOrder)
    .where(eq(users.id, sql.placeholder('userId'))),
);

const insertQuote = prepared('insert quote', (db) =>
  db.insert(quotes).values(placeholders('id', 'userId', 'lines', 'total', 'earlierOrderId', 'expiresAt')),
);

export const paymentsOff = (): Refusal =>
  new Refusal('payments_off', 'This shop does not take online payments.');

export async function createQuote(
  { db, now, board, settings }: Services,
  userId: string,
  request: QuoteRequest,
  email = '',
): Promise<Quote> {
  const prices = await board.get();
  const quotedAt = now();
  assertSellable(prices, quotedAt);

  const [buyerKey, dayAgo] = [buyerKeyOf(settings, email), dayBefore(quotedAt)];
  const [customer] = await selectCustomer(db).execute({ userId, quotedAt, buyerKey, dayAgo });
  if (customer && customer.openQuotes >= MAX_OPEN_QUOTES) {
    throw new Refusal('rate_limited', 'Too many totals were asked for. Wait a minute.');
  }
  const earlier = customer?.pendingId ? await findOrder(db, customer.pendingId) : undefined;
  const ownHold = earlier?.status === 'pending_payment' ? earlier.lines : [];

  const wanted = request.lines.map(({ productId, sizeId, qty }) => ({
    productId: productId.toLowerCase(),
    sizeId: sizeId?.toLowerCase() ?? null,
    qty,
  }));
  const picked = pickFromStock(await readStock(db, wanted), wanted, ownHold);
  assertSellable(prices, quotedAt, picked, customer?.orderedTry);
  const lines = picked.map(({ product, size, qty }): SoldLine => ({
    productId: product.id,
    sizeId: size?.id ?? null,
    ...goodsOf(product, size),
    innerDiameterMm: size?.innerDiameterMm ?? null,
    qty,
    unitPrice: piecePrice(found(priceRowOf(prices.items, product), 'price'), product, size),
    code: product.code,
  }));

  const quote = { id: randomUUID(), lines, total: totalOfLines(lines) };
  const expiresAt = new Date(quotedAt.getTime() + QUOTE_LIFETIME_MS);
  await insertQuote(db).execute({ ...quote, userId, earlierOrderId: earlier?.id ?? null, expiresAt });
  return { ...quote, expiresAt: expiresAt.toISOString() };
}

export function sweepOldQuotes({ db, now, jobs }: Services): void {
  jobs.every('old quotes', SWEEP_INTERVAL_MS, async () => {
    await db.delete(quotes).where(lt(quotes.expiresAt, new Date(now().getTime() - KEPT_AFTER_EXPIRY_MS)));
  });
}
