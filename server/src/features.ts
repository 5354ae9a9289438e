import { registerAccounts } from './accounts/routes';
import { registerAlarms } from './alarms/routes';
import { registerCatalogue } from './catalogue/routes';
import type { Api } from './http/api';
import { registerOrders } from './orders/routes';
import { registerPrices } from './prices/routes';
import type { Services } from './services';
import { registerStore } from './store/routes';

type Feature = (app: Api, services: Services) => void | Promise<void>;

export const FEATURES: readonly Feature[] = [
  registerAccounts,
  registerStore,
  registerPrices,
  registerAlarms,
  registerCatalogue,
  registerOrders,
];
