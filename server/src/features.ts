import type { Api } from './http/api';
import { registerPrices } from './prices/routes';
import type { Services } from './services';
import { registerStore } from './store/routes';

type Feature = (app: Api, services: Services) => void | Promise<void>;

export const FEATURES: readonly Feature[] = [registerStore, registerPrices];
