import { hasSizes } from '@gold-shop/core/catalogue/catalogue';
import type { CounterSale } from '@gold-shop/core/catalogue/schemas';
import { eq } from 'drizzle-orm';
import { products, productSizes } from '../db/schema/catalogue';
import { Refusal } from '../http/refusal';
import type { Transaction } from '../runtime/changes';
import { lockProduct, readProduct } from './editing';
import { heldRefusal } from './heldPieces';
import { offeredSizes, type ProductRecord } from './records';

/** Takes pieces out of stock, as a paid order does. A negative quantity undoes a sale. */
export async function sellAtCounter(
  tx: Transaction,
  productId: string,
  { sizeId, qty }: CounterSale,
): Promise<ProductRecord> {
  const product = await lockProduct(tx, productId);
  const { id, name } = product;
  const size = offeredSizes(product).find((offered) => offered.id === sizeId?.toLowerCase());
  if (sizeId && !size)
    throw new Refusal('size_unavailable', `${name} is not offered in this size.`, { name });
  if (!size && hasSizes(product.category))
    throw new Refusal('size_required', `${name} needs a size.`, { name });

  const { stock, held, sold } = size ?? product;
  if (qty > stock) {
    throw new Refusal('out_of_stock', `${name} has ${stock} in stock.`, { name, available: stock - held });
  }
  if (qty > stock - held) throw await heldRefusal(tx, id, size && [size.id]);

  const counts = { stock: stock - qty, sold: sold + qty };
  if (size) await tx.update(productSizes).set(counts).where(eq(productSizes.id, size.id));
  await tx
    .update(products)
    .set({ ...(!size && counts), version: product.version + 1 })
    .where(eq(products.id, id));
  tx.announce('products', [id]);
  return readProduct(tx, id);
}
