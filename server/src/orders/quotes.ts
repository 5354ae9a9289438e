import { randomUUID } from 'node:crypto';
import { goodsOf } from '@gold-shop/core/catalogue/goods';
import { piecePrice, priceRowOf, totalOfLines } from '@gold-shop/core/catalogue/productPrice';
import { QUOTE_LIFETIME_MS } from '@gold-shop/core/orders/orderStatus';
import type { Quote, QuoteRequest, SoldLine } from '@gold-shop/core/orders/schemas';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { placeholders, prepared } from '../db/prepared';
import { users } from '../db/schema/accounts';
import { products, productSizes } from '../db/schema/catalogue';
import { orders, quotes } from '../db/schema/orders';
import type { Caller } from '../http/access';
import { found, Refusal } from '../http/refusal';
import type { Services } from '../services';
import { buyerKeyOf, dayBefore, orderedTry } from './dailyLimit';
import { findOrder, isUsersPendingOrder } from './records';
import { assertSellable } from './sellability';
import { idsOf, isWantedProduct, isWantedSize, pickFromStock } from './stockCheck';
import { storeCurrentTerms } from './terms';

const MAX_OPEN_QUOTES = 100;
// Until it is swept, an expired quote answers "expired" and not "no such quote".
const KEPT_AFTER_EXPIRY_MS = 24 * 3_600_000;
const SWEEP_INTERVAL_MS = 10 * 60_000;

/** The customer and the stock in one round trip: a row for each product or size. */
const selectQuoteChecks = prepared('quote checks', (db) =>
  db
    .select({
      product: products,
      size: productSizes,
      pendingId: orders.id,
      orderedTry,
      openQuotes: db.$count(
        quotes,
        and(eq(quotes.userId, sql.placeholder('userId')), gt(quotes.expiresAt, sql.placeholder('quotedAt'))),
      ),
    })
    .from(users)
    .leftJoin(orders, isUsersPendingOrder)
    .leftJoin(products, isWantedProduct)
    .leftJoin(productSizes, and(eq(productSizes.productId, products.id), isWantedSize))
    .where(eq(users.id, sql.placeholder('userId'))),
);

const insertQuote = prepared('insert quote', (db) =>
  db
    .insert(quotes)
    .values(placeholders('id', 'userId', 'lines', 'total', 'earlierOrderId', 'termsHash', 'expiresAt')),
);

export async function createQuote(
  services: Services,
  { id: userId, email }: Caller,
  request: QuoteRequest,
): Promise<Quote> {
  const { db, now, board, settings } = services;
  const prices = await board.get();
  const quotedAt = now();
  assertSellable(prices, quotedAt);

  const wanted = request.lines.map(({ productId, sizeId, qty }) => ({
    productId: productId.toLowerCase(),
    sizeId: sizeId?.toLowerCase() ?? null,
    qty,
  }));
  const [buyerKey, dayAgo] = [buyerKeyOf(settings, email), dayBefore(quotedAt)];
  const rows = await selectQuoteChecks(db).execute({ userId, quotedAt, buyerKey, dayAgo, ...idsOf(wanted) });
  const [customer] = rows;
  if (customer && customer.openQuotes >= MAX_OPEN_QUOTES) {
    throw new Refusal('rate_limited', 'Too many totals were asked for. Wait a minute.');
  }
  const earlier = customer?.pendingId ? await findOrder(db, customer.pendingId) : undefined;
  const ownHold = earlier?.status === 'pending_payment' ? earlier.lines : [];

  const stock = {
    products: rows.flatMap(({ product }) => product ?? []),
    sizes: rows.flatMap(({ size }) => size ?? []),
  };
  const picked = pickFromStock(stock, wanted, ownHold);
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
  const termsHash = await storeCurrentTerms(services);
  await insertQuote(db).execute({
    ...quote,
    userId,
    earlierOrderId: earlier?.id ?? null,
    termsHash,
    expiresAt,
  });
  return { ...quote, termsId: termsHash, expiresAt: expiresAt.toISOString() };
}

export function sweepOldQuotes({ db, now, jobs }: Services): void {
  jobs.every('old quotes', SWEEP_INTERVAL_MS, async () => {
    await db.delete(quotes).where(lt(quotes.expiresAt, new Date(now().getTime() - KEPT_AFTER_EXPIRY_MS)));
  });
}
