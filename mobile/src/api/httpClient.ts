import { SERVER_TIME_HEADER } from '@gold-shop/core/api/headers';
import { create } from 'axios';
import { SERVER_ADDRESS } from '../platform/serverAddress';
import { setServerTime } from './serverClock';

export const httpClient = create({ baseURL: SERVER_ADDRESS, timeout: 10_000 });

httpClient.interceptors.response.use((response) => {
  const serverMs = Number(response.headers[SERVER_TIME_HEADER]);
  if (serverMs > 0) setServerTime(serverMs);
  return response;
});

/** The full address of a path on the shop's server, such as a product image. */
export function serverUrl(path: string): string {
  return `${httpClient.defaults.baseURL}${path}`;
}
