import { DAY_MS } from '@gold-shop/core/common/istanbul';
import type { AddressFields } from '@gold-shop/core/orders/addressSchemas';
import type { OrderEvent, OrderRequest, SoldLine } from '@gold-shop/core/orders/schemas';
import { eq, sql } from 'drizzle-orm';
import { selectRows, type Queryable } from '../db/database';
import { quotes } from '../db/schema/orders';
import type { Caller } from '../http/access';
import { found, Refusal } from '../http/refusal';
import type { Transaction } from '../runtime/changes';
import type { Services } from '../services';
import { paymentsOff } from './quotes';
import { findOrder, ORDER_ROW, readOrders, lockCustomer, type OrderRecord } from './records';
import { nextCheck } from './schedule';
import type { Settlement } from './settlement';
import { holdClauses } from './stock';
import { pickFromStock, readStock } from './stockCheck';
import { keepCurrentTerms } from './terms';

const MAX_UNPAID_A_DAY = 10;
// Each round ends the pending order; another can appear only if the customer orders from two places at once.
const MAX_ROUNDS = 3;

interface Standing {
  /** The order that this quote has already become. */
  placedId: string | null;
  pendingId: string | null;
  quote: { lines: SoldLine[]; expiresAt: string; paidEarlierId: string | null } | null;
  address: AddressFields | null;
  unpaid: number;
}

async function readStanding(
  tx: Queryable,
  userId: string,
  request: OrderRequest,
  at: Date,
): Promise<Standing> {
  const dayAgo = new Date(at.getTime() - DAY_MS).toISOString();
  const [standing] = await selectRows<Standing>(
    tx,
    sql`select
      (select id from orders where quote_id = ${request.quoteId} and user_id = ${userId}) as "placedId",
      (select id from orders where user_id = ${userId} and status = 'pending_payment') as "pendingId",
      (select json_build_object('lines', lines, 'expiresAt', expires_at, 'paidEarlierId', (
          select id from orders where id = earlier_order_id and paid_at is not null and status <> 'cancelled'))
        from quotes where id = ${request.quoteId} and user_id = ${userId}) as quote,
      (select json_build_object(
          'fullName', full_name, 'phone', phone, 'city', city, 'district', district, 'line', line, 'postcode', postcode)
        from addresses where id = ${request.addressId} and user_id = ${userId}) as address,
      (select count(*)::int from orders where user_id = ${userId} and paid_at is null and created_at > ${dayAgo}) as unpaid`,
  );
  return found(standing, 'quote');
}

type Draft = Pick<OrderRecord, 'quoteId' | 'addressSnapshot' | 'language' | 'termsHash' | 'lines'>;

/** Moves the quote into a new order, and holds its pieces. */
async function insertOrder(tx: Transaction, draft: Draft, createdAt: Date): Promise<OrderRecord> {
  const { quoteId, addressSnapshot, language, termsHash, lines } = draft;
  const status = 'pending_payment';
  const at = createdAt.toISOString();
  const events: OrderEvent[] = [{ status, at }];
  const firstCheck = nextCheck({ status, refund: 'none', events, createdAt }, createdAt)?.toISOString();

  pickFromStock(await readStock(tx, lines, true), lines);
  const [order] = await readOrders(
    tx,
    sql`with ${holdClauses(tx, lines)}, quote as (
      delete from quotes where id = ${quoteId} returning *
    ), placed as (
      insert into orders (user_id, quote_id, total, address_snapshot, language, terms_hash, status, events,
        next_check_at, created_at, updated_at)
      select user_id, id, total, ${JSON.stringify(addressSnapshot)}::text::jsonb, ${language}, ${termsHash}, ${status},
        ${JSON.stringify(events)}::text::jsonb, ${firstCheck}, ${at}, ${at}
      from quote returning *
    ), sold as (
      insert into order_lines (order_id, position, product_id, size_id, name, inner_diameter_mm, grams, purity_milli,
        qty, unit_price)
      select placed.id, ordinality - 1, "productId", "sizeId", name, "innerDiameterMm", grams, "purityMilli",
        qty, "unitPrice"
      from placed, quote, rows from (jsonb_to_recordset(quote.lines) as ("productId" uuid, "sizeId" uuid, name text,
        "innerDiameterMm" numeric, grams numeric, "purityMilli" int, qty int, "unitPrice" numeric)) with ordinality
    )
    select ${ORDER_ROW} from placed`,
  );
  return { ...found(order, 'quote'), lines };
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
  const { quoteId, language = customer.language } = request;
  if (!settings.gateway) throw paymentsOff();
  // Time spent waiting for the bank is not counted against the quote.
  const askedAt = now();
  const termsHash = await keepCurrentTerms(services);

  const attempt = async (tx: Transaction): Promise<OrderRecord | { pendingId: string }> => {
    await lockCustomer(tx, userId);
    const { placedId, pendingId, unpaid, ...standing } = await readStanding(tx, userId, request, askedAt);
    if (placedId) return found(await findOrder(tx, placedId), 'order');

    const { lines, expiresAt, paidEarlierId } = found(standing.quote ?? undefined, 'quote');
    const addressSnapshot = found(standing.address ?? undefined, 'address');
    if (paidEarlierId) {
      throw new Refusal(
        'earlier_order_paid',
        'Your earlier order was paid after all, so no new one was placed.',
        {
          existingId: paidEarlierId,
        },
      );
    }
    if (askedAt.getTime() >= Date.parse(expiresAt)) {
      throw new Refusal('quote_expired', 'The locked price has expired. Ask for a new total.');
    }
    if (unpaid >= MAX_UNPAID_A_DAY) {
      throw new Refusal(
        'unpaid_order_limit',
        `${MAX_UNPAID_A_DAY} orders were left unpaid within a day. Try again later.`,
      );
    }
    if (pendingId) {
      await tx.update(quotes).set({ earlierOrderId: pendingId }).where(eq(quotes.id, quoteId));
      return { pendingId };
    }
    return insertOrder(tx, { quoteId, addressSnapshot, language, termsHash, lines }, now());
  };

  for (let round = 0; round < MAX_ROUNDS; round++) {
    const outcome = await transact(attempt);
    if (!('pendingId' in outcome)) return outcome;
    await settlement.end(outcome.pendingId, 'replaced');
  }
  throw new Refusal('rate_limited', 'Another order of yours is being placed. Try again.');
}
