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

/** `from` is null for a new order, whose products the caller has already locked. */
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
  if (from)
    await tx.execute(sql`select 1 from products where id in ${productIds} order by id for no key update`);
  await tx.execute(sql`
    with line as (
      select * from json_to_recordset(${JSON.stringify(lines)}::text::json) as line("productId" uuid, "sizeId" uuid, qty int)
    ), sized as (
      update product_sizes set held = held + ${held}::int * qty, stock = stock - ${sold}::int * qty
      from (select "sizeId", sum(qty) as qty from line group by 1) as moved
      where id = moved."sizeId"
    )
    update products
    set held = held + ${held}::int * qty, stock = stock - ${sold}::int * qty, version = version + ${Math.abs(sold)}::int
    from (
      select "productId", coalesce(sum(qty) filter (where "sizeId" is null), 0) as qty from line group by 1
    ) as moved
    where id = moved."productId" and id in ${productIds}`);
  tx.announce('products', productIds);
}
