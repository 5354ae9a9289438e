import { SERVER_TIME_HEADER } from '@gold-shop/core/api/headers';
import { create } from 'axios';
import { SERVER_ADDRESS } from '../platform/serverAddress';
import { startClockCheck } from './serverClock';

export const httpClient = create({ baseURL: SERVER_ADDRESS, timeout: 10_000 });

const clockChecks = new WeakMap<object, ReturnType<typeof startClockCheck>>();

httpClient.interceptors.request.use((config) => {
  clockChecks.set(config, startClockCheck());
  return config;
});

httpClient.interceptors.response.use((response) => {
  const serverMs = Number(response.headers[SERVER_TIME_HEADER]);
  if (serverMs > 0) clockChecks.get(response.config)?.(serverMs);
  return response;
});

/** The full address of a path on the shop's server, such as a product image. */
export function serverUrl(path: string): string {
  return `${httpClient.defaults.baseURL}${path}`;
}
