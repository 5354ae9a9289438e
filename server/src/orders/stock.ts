import type { OrderStatus } from '@gold-shop/core/orderStatus';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../runtime/changes';
import type { Wanted } from './shelf';

const FREE = { held: 0, sold: 0 };
const SOLD = { held: 0, sold: 1 };

/** Where an order's pieces are. Stock moves by the difference, so it returns once and only if it was taken. */
const CLAIM: Record<OrderStatus, typeof FREE> = {
  pending_payment: { held: 1, sold: 0 },
  paid: SOLD,
  preparing: SOLD,
  shipped: SOLD,
  delivered: SOLD,
  payment_failed: FREE,
  cancelled: FREE,
};

/** `from` is null for a new order. Products are locked in id order, and before their sizes. */
export async function moveStock(
  tx: Transaction,
  lines: readonly Wanted[],
  from: OrderStatus | null,
  to: OrderStatus,
): Promise<void> {
  const before = from ? CLAIM[from] : FREE;
  const [held, sold] = [CLAIM[to].held - before.held, CLAIM[to].sold - before.sold];
  if (held === 0 && sold === 0) return;

  const productIds = [...new Set(lines.map((line) => line.productId))];
  const moves = lines.map(({ productId, sizeId, qty }) => ({
    productId,
    sizeId,
    held: held * qty,
    sold: sold * qty,
  }));
  await tx.execute(sql`
    with locked as (
      select id from products where id in ${productIds} order by id for no key update
    ), move as (
      select * from json_to_recordset(${JSON.stringify(moves)}::text::json)
        as move("productId" uuid, "sizeId" uuid, held int, sold int)
    ), sized as (
      update product_sizes as size set held = size.held + moved.held, stock = stock - moved.sold
      from (select "sizeId", sum(held) as held, sum(sold) as sold from move group by 1) as moved
      where id = moved."sizeId" and product_id = any(array(select id from locked))
    )
    update products
    set held = products.held + coalesce(moved.held, 0),
      stock = stock - coalesce(moved.sold, 0),
      version = version + ${Math.abs(sold)}::int
    from (
      select "productId",
        sum(held) filter (where "sizeId" is null) as held, sum(sold) filter (where "sizeId" is null) as sold
      from move group by 1
    ) as moved
    where id = moved."productId" and id = any(array(select id from locked))`);
  tx.announce('products', productIds);
}
