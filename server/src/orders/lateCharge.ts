import { piecePrice, priceRowOf, totalOfLines } from '@gold-shop/core/catalogue/productPrice';
import { isLateCharge, lateChargeNeedsReview } from '@gold-shop/core/orders/lateCharge';
import type { SoldLine } from '@gold-shop/core/orders/schemas';
import { isDelayed } from '@gold-shop/core/prices/freshness';
import { found } from '../http/refusal';
import type { Services } from '../services';
import { findOrder, type OrderAtBank } from './records';
import { readStock } from './stockCheck';
import type { OrderChange } from './verdict';

/** With the weight and labour fee as sold. Null when there is no price to trust. */
async function totalNow({ db, board, now }: Services, lines: SoldLine[]): Promise<number | null> {
  const { items, tickRefused } = await board.get();
  const { products } = await readStock(db, lines);
  const priced = lines.flatMap((line) => {
    const product = found(
      products.find(({ id }) => id === line.productId),
      'product',
    );
    const row = priceRowOf(items, product);
    if (!row || tickRefused || isDelayed(row.updatedAt, now().getTime())) return [];
    const piece = { ...product, ...line, laborFeeTry: line.laborFeeTry ?? product.laborFeeTry };
    return { qty: line.qty, unitPrice: piecePrice(row, piece) };
  });
  return priced.length === lines.length ? totalOfLines(priced) : null;
}

/**
 * The review that a pending order needs if it becomes paid now. A charge counts from when the server
 * finds it: the status query is the only proof of it, also after the bank was down.
 */
export async function lateChargeReview(services: Services, order: OrderAtBank): Promise<OrderChange> {
  const { id, status, quotedAt, createdAt } = order;
  if (status !== 'pending_payment' || !isLateCharge(quotedAt ?? createdAt, services.now())) return {};
  const { lines, total } = found(await findOrder(services.db, id), 'order');
  const totalWhenPaid = await totalNow(services, lines);
  return lateChargeNeedsReview(total, totalWhenPaid) ? { needsPriceReview: true, totalWhenPaid } : {};
}
