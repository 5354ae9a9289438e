import type { BoardShop } from '@gold-shop/core/shop/boardShop';
import type { ShopInfo } from '@gold-shop/core/shop/schemas';
import type { Settings } from '../settings';

export function toBoardShop(info: ShopInfo, { demo, gateway }: Settings): BoardShop {
  const { name, salesPaused, sellOnlyWhenOpen, hours, closedDays, dailyLimitTry, version } = info;
  return {
    name,
    demo,
    onlinePayment: gateway !== undefined,
    salesPaused,
    sellingHours: sellOnlyWhenOpen ? { hours, closedDays } : null,
    dailyLimitTry,
    version,
  };
}
