import { NO_TERMS } from '@gold-shop/core/orders/saleCopy';
import { soldBySchema, type OrderTerms } from '@gold-shop/core/orders/schemas';
import type { ShopInfo } from '@gold-shop/core/shop/schemas';
import { eq } from 'drizzle-orm';
import { orderTerms } from '../db/schema/orders';
import { found } from '../http/refusal';
import { hashSecret } from '../runtime/secrets';
import type { Services } from '../services';

type Shop = Pick<Services, 'db' | 'shopInfo'>;

const stored = new WeakMap<ShopInfo, OrderTerms & { hash: string | null }>();

/** Stores the terms now in force with the seller's details, once per wording, and returns their key. Null while the shop has neither. */
export async function storeCurrentTerms({ db, shopInfo }: Shop): Promise<string | null> {
  const info = await shopInfo.get();
  const known = stored.get(info);
  if (known) return known.hash;

  const { saleTerms, privacyNotice } = info;
  const seller = soldBySchema.parse(info);
  const terms = { saleTerms, privacyNotice, seller };
  const isEmpty = [saleTerms, privacyNotice, ...Object.values(seller)].every(({ length }) => length === 0);
  const hash = isEmpty ? null : hashSecret(JSON.stringify(terms));
  if (hash)
    await db
      .insert(orderTerms)
      .values({ hash, ...terms })
      .onConflictDoNothing();
  stored.set(info, { hash, ...terms });
  return hash;
}

export async function readTerms({ db, shopInfo }: Shop, hash: string | null): Promise<OrderTerms> {
  if (!hash) return NO_TERMS;
  const current = stored.get(await shopInfo.get());
  if (current?.hash === hash) return current;
  return found((await db.select().from(orderTerms).where(eq(orderTerms.hash, hash)))[0], 'terms');
}
