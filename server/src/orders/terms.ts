import type { OrderTerms } from '@gold-shop/core/orders/schemas';
import type { ShopInfo } from '@gold-shop/core/shop/schemas';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { orderTerms } from '../db/schema/orders';
import { hashSecret } from '../runtime/secrets';
import type { Services } from '../services';

const storedAs = new WeakMap<ShopInfo, string>();

/** Stores the terms now in force, once per wording, and returns their key. Null while the shop has none. */
export async function storeCurrentTerms({ db, shopInfo }: Services): Promise<string | null> {
  const info = await shopInfo.get();
  const { saleTerms, privacyNotice } = info;
  if (!saleTerms && !privacyNotice) return null;
  let hash = storedAs.get(info);
  if (!hash) {
    hash = hashSecret(JSON.stringify([saleTerms, privacyNotice]));
    await db.insert(orderTerms).values({ hash, saleTerms, privacyNotice }).onConflictDoNothing();
    storedAs.set(info, hash);
  }
  return hash;
}

export async function readTerms(db: Queryable, hash: string | null): Promise<OrderTerms> {
  const [terms] = hash ? await db.select().from(orderTerms).where(eq(orderTerms.hash, hash)) : [];
  return terms ?? { saleTerms: '', privacyNotice: '' };
}
