import { registerAccounts } from './accounts/routes';
import { registerAlarms } from './alarms/routes';
import { registerCatalogue } from './catalogue/routes';
import { registerHistory } from './history/routes';
import type { Api } from './http/api';
import { registerManifest } from './http/manifest';
import { registerLive } from './live/routes';
import { registerMonitoring } from './monitoring/routes';
import { registerOrders } from './orders/routes';
import { registerPrices } from './prices/routes';
import type { Services } from './services';
import { registerShopInfo } from './shopInfo/routes';

type Feature = (app: Api, services: Services) => void | Promise<void>;

export const FEATURES: readonly Feature[] = [
  registerAccounts,
  registerShopInfo,
  registerPrices,
  registerHistory,
  registerAlarms,
  registerCatalogue,
  registerOrders,
  registerLive,
  registerManifest,
  registerMonitoring,
];
