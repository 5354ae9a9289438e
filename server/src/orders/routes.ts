import { registerAddresses } from '../addresses/routes';
import { createNestPay } from '../gateway/nestpay/nestpay';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { createOrderBook } from './book';
import { registerCustomerOrders } from './customerRoutes';
import { registerPayPages } from './pay/routes';
import { sweepOldQuotes } from './quotes';
import { createSettlement } from './settlement';
import { registerStaffOrders } from './staffRoutes';
import { watchOrders } from './watch';

export async function registerOrders(app: Api, services: Services): Promise<void> {
  const gateway = services.settings.gateway && createNestPay(services.settings.gateway);
  const book = createOrderBook(services);
  const settlement = createSettlement(services, book, gateway);

  registerAddresses(app, services);
  registerCustomerOrders(app, services, settlement);
  registerStaffOrders(app, services, book, settlement);
  if (gateway) await registerPayPages(app, services, gateway, settlement);
  watchOrders(services, book, settlement);
  sweepOldQuotes(services);
}
