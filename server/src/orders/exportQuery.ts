import { addDays, startOfIstanbulDay } from '@gold-shop/core/common/istanbul';
import type { OrderExportQuery } from '@gold-shop/core/files/downloads';
import type { AddressFields } from '@gold-shop/core/orders/addressSchemas';
import { and, between, eq, isNotNull, max, min, ne, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { orderLines, orders } from '../db/schema/orders';

type OrderFacts =
  'id' | 'number' | 'status' | 'createdAt' | 'paidAt' | 'paymentRef' | 'refund' | 'refundedAt';

export interface ExportedLine
  extends
    Pick<typeof orders.$inferSelect, OrderFacts>,
    Omit<typeof orderLines.$inferSelect, 'orderId' | 'productId' | 'sizeId'> {
  /** Both are null once the buyer's account is deleted. */
  email: string | null;
  address: AddressFields | null;
  returned: boolean;
  soldInPeriod: boolean;
  refundedInPeriod: boolean;
}

// By number and not by matches, so that no statement scans far for a short period's few orders.
const NUMBERS_PER_STATEMENT = 100;

function inPeriod(instant: SQLWrapper, { from, to }: OrderExportQuery): SQL<boolean> {
  const start = from ? startOfIstanbulDay(from).toISOString() : '-infinity';
  const end = to ? startOfIstanbulDay(addDays(to, 1)).toISOString() : 'infinity';
  return sql`(${instant} >= ${start}::text::timestamptz and ${instant} < ${end}::text::timestamptz) is true`;
}

function readLines(db: Queryable, firstNumber: number, period: OrderExportQuery): Promise<ExportedLine[]> {
  const { id, number, status, createdAt, paidAt, paymentRef, refund, refundedAt } = orders;
  // A charge that came after its order had ended has no time of payment.
  const wasCharged = or(isNotNull(paidAt), ne(refund, 'none'));
  const soldInPeriod = inPeriod(sql`coalesce(${paidAt}, ${createdAt})`, period);
  const refundedInPeriod = inPeriod(refundedAt, period);
  // Lateral, so that each order's lines are found by their key whatever the planner's statistics say.
  const lines = db
    .select()
    .from(orderLines)
    .where(eq(orderLines.orderId, id))
    .orderBy(orderLines.position)
    .as('lines');
  const { position, code, name, innerDiameterMm, grams, purityMilli, qty, unitPrice, laborFeeTry } = lines;
  return db
    .select({
      ...{ id, number, status, createdAt, paidAt, paymentRef, refund, refundedAt },
      ...{ position, code, name, innerDiameterMm, grams, purityMilli, qty, unitPrice, laborFeeTry },
      email: orders.customerEmail,
      // A deleted account's parcel keeps its address while it is on its way.
      address: sql<AddressFields | null>`case when ${orders.userId} is not null then ${orders.addressSnapshot} end`,
      returned: sql<boolean>`${orders.restocked} is not null`,
      soldInPeriod,
      refundedInPeriod,
    })
    .from(orders)
    .crossJoinLateral(lines)
    .where(
      and(
        between(number, firstNumber, firstNumber + NUMBERS_PER_STATEMENT - 1),
        wasCharged,
        or(soldInPeriod, refundedInPeriod),
      ),
    )
    .orderBy(number, position);
}

/** The lines of the orders charged or refunded in a period, oldest order first, a hundred orders at a time. */
export async function* chargedLines(db: Queryable, period: OrderExportQuery): AsyncGenerator<ExportedLine[]> {
  const [numbers] = await db.select({ first: min(orders.number), last: max(orders.number) }).from(orders);
  for (let next = numbers?.first ?? 1; next <= (numbers?.last ?? 0); next += NUMBERS_PER_STATEMENT) {
    yield await readLines(db, next, period);
  }
}
