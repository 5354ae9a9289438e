import type { OrderStatus } from '@gold-shop/core/orders/orderStatus';
import { sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../runtime/changes';
import type { Wanted } from './stockCheck';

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

/** `with` clauses that add `held` and `sold` times each line. Products are locked in id order, before their sizes. */
function shift(tx: Transaction, lines: readonly Wanted[], held: number, sold: number): SQL {
  const productIds = [...new Set(lines.map((line) => line.productId))];
  const moves = lines.map(({ productId, sizeId, qty }) => ({
    productId,
    sizeId,
    held: held * qty,
    sold: sold * qty,
  }));
  tx.announce('products', productIds);
  return sql`locked as (
      select id from products where id in ${productIds} order by id for no key update
    ), move as (
      select * from json_to_recordset(${JSON.stringify(moves)}::text::json)
        as move("productId" uuid, "sizeId" uuid, held int, sold int)
    ), moved_sizes as (
      update product_sizes as size set held = size.held + total.held, stock = stock - total.sold
      from (select "sizeId", sum(held) as held, sum(sold) as sold from move group by 1) as total
      where id = total."sizeId" and product_id = any(array(select id from locked))
    ), moved_products as (
      update products
      set held = products.held + coalesce(total.held, 0),
        stock = stock - coalesce(total.sold, 0),
        version = version + ${Math.abs(sold)}::int
      from (
        select "productId",
          sum(held) filter (where "sizeId" is null) as held, sum(sold) filter (where "sizeId" is null) as sold
        from move group by 1
      ) as total
      where id = total."productId" and id = any(array(select id from locked))
    )`;
}

/** For the `with` of the statement that inserts an order: other buyers wait on the lock for one statement fewer. */
export function holdClauses(tx: Transaction, lines: readonly Wanted[]): SQL {
  return shift(tx, lines, 1, 0);
}

export async function moveStock(
  tx: Transaction,
  lines: readonly Wanted[],
  from: OrderStatus,
  to: OrderStatus,
): Promise<void> {
  const [held, sold] = [CLAIM[to].held - CLAIM[from].held, CLAIM[to].sold - CLAIM[from].sold];
  if (held !== 0 || sold !== 0) await tx.execute(sql`with ${shift(tx, lines, held, sold)} select 1`);
}
