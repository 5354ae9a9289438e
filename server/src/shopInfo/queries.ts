import type { ShopInfo } from '@gold-shop/core/shop/schemas';
import type { Context } from '../context';
import type { Queryable } from '../db/database';
import { DEFAULT_DAILY_LIMIT_TRY, shopInfoTable } from '../db/schema/store';
import { createSnapshot, type Snapshot } from '../runtime/snapshot';

const NOTHING_ENTERED: ShopInfo = {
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
  ibanHolder: '',
  closedDays: [],
  salesPaused: false,
  sellOnlyWhenOpen: false,
  dailyLimitTry: DEFAULT_DAILY_LIMIT_TRY,
  tradeName: '',
  taxOffice: '',
  taxNumber: '',
  mersisNumber: '',
  kepAddress: '',
  etbisRecord: '',
  version: 0,
};

export async function readShopInfo(db: Queryable): Promise<ShopInfo> {
  const [row] = await db.select().from(shopInfoTable);
  return row ?? NOTHING_ENTERED;
}

export function watchShopInfo(ctx: Context): Snapshot<ShopInfo> {
  const snapshot = createSnapshot(() => readShopInfo(ctx.db));
  ctx.onChange('shopInfo', snapshot.invalidate);
  return snapshot;
}
