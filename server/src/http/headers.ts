import type { OutgoingHttpHeader } from 'node:http';
import { SERVER_TIME_HEADER } from '@gold-shop/core/api/headers';
import { isHttps } from '../settings';

type StandardHeaders = (cacheControl?: OutgoingHttpHeader) => Record<string, OutgoingHttpHeader>;

/**
 * The headers of every reply. Call the result when sending: the app sets its clock by the time in it.
 * Replies are `no-store` by default, since a cached reply's time would make old prices look live.
 */
export function standardHeadersOf(publicUrl: string, now: () => Date): StandardHeaders {
  // Without includeSubDomains: the shop's other hosts may have no certificate.
  const httpsOnly = isHttps(publicUrl) && { 'strict-transport-security': 'max-age=31536000' };
  return (cacheControl = 'no-store') => ({
    'cache-control': cacheControl,
    'x-content-type-options': 'nosniff',
    [SERVER_TIME_HEADER]: now().getTime(),
    ...httpsOnly,
  });
}
