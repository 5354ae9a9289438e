import type { StoreInfo } from '@gold-shop/core/api/store';
import type { Context } from '../context';
import type { Queryable } from '../db/database';
import { storeInfo } from '../db/schema/store';
import { createSnapshot, type Snapshot } from '../runtime/snapshot';

const NOTHING_ENTERED: StoreInfo = {
  name: '',
  iban: '',
  phones: [],
  hours: {},
  address: '',
  whatsapp: '',
  disclaimer: '',
  disclaimerEn: '',
  saleTerms: '',
  privacyNotice: '',
  version: 0,
};

export async function readStoreInfo(db: Queryable): Promise<StoreInfo> {
  const [row] = await db.select().from(storeInfo);
  return row ?? NOTHING_ENTERED;
}

export function watchStoreInfo(ctx: Context): Snapshot<StoreInfo> {
  const snapshot = createSnapshot(() => readStoreInfo(ctx.db));
  ctx.onChange('store', snapshot.invalidate);
  return snapshot;
}
