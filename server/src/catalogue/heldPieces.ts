import { hasSizes } from '@gold-shop/core/catalogue/catalogue';
import type { ProductInput } from '@gold-shop/core/catalogue/schemas';
import { and, eq, inArray } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { orderLines, orders } from '../db/schema/orders';
import { Refusal } from '../http/refusal';
import { piecesOf, type ProductRecord } from './records';

/** Names the pending orders that hold these sizes or, without `sizeIds`, any piece of the product. */
export async function heldRefusal(db: Queryable, productId: string, sizeIds?: string[]): Promise<Refusal> {
  const holders = await db
    .selectDistinct({ number: orders.number })
    .from(orders)
    .innerJoin(orderLines, eq(orderLines.orderId, orders.id))
    .where(
      and(
        eq(orders.status, 'pending_payment'),
        sizeIds ? inArray(orderLines.sizeId, sizeIds) : eq(orderLines.productId, productId),
      ),
    )
    .orderBy(orders.number);
  const orderNumbers = holders.map((order) => order.number);
  return new Refusal('stock_held', `Orders awaiting payment hold these pieces: ${orderNumbers.join(', ')}.`, {
    orderNumbers,
  });
}

/** Refuses an edit that would take away pieces that a pending order holds. Queries only to refuse. */
export async function protectHeldPieces(
  tx: Queryable,
  current: ProductRecord,
  next: ProductInput,
): Promise<void> {
  const stockedAlike = hasSizes(next.category) === hasSizes(current.category);
  if (stockedAlike ? (next.stock ?? 0) < current.held : piecesOf(current).held > 0) {
    throw await heldRefusal(tx, current.id);
  }
  const stockAfter = (diameter: number): number =>
    next.sizes?.find((size) => size.innerDiameterMm === diameter)?.stock ?? 0;
  const short = current.sizes.flatMap((size) =>
    stockAfter(size.innerDiameterMm) < size.held ? size.id : [],
  );
  if (short.length > 0) throw await heldRefusal(tx, current.id, short);
}
