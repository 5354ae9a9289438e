import { registerAddresses } from '../addresses/routes';
import { createNestPay } from '../gateway/nestpay/nestpay';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { registerCustomerOrders } from './customerRoutes';
import { sweepBuyerKeys } from './dailyLimit';
import { registerOrderExport } from './exportRoutes';
import { registerPackingSlip } from './packingSlip';
import { registerPayPages } from './pay/routes';
import { sweepOldQuotes } from './quotes';
import { createSettlement } from './settlement';
import { registerStaffOrders } from './staffRoutes';
import { createOrderUpdates } from './updates';
import { watchOrders } from './watch';

export async function registerOrders(app: Api, services: Services): Promise<void> {
  const gateway = services.settings.gateway && createNestPay(services.settings.gateway);
  const updates = createOrderUpdates(services);
  const settlement = createSettlement(services, updates, gateway);

  registerAddresses(app, services);
  registerCustomerOrders(app, services, updates, settlement);
  registerStaffOrders(app, services, updates, settlement);
  registerPackingSlip(app, services);
  registerOrderExport(app, services);
  if (gateway) await registerPayPages(app, services, gateway, settlement);
  watchOrders(services, updates, settlement);
  sweepOldQuotes(services);
  sweepBuyerKeys(services);
}
