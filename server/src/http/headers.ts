import type { OutgoingHttpHeader } from 'node:http';
import { SERVER_TIME_HEADER } from '@gold-shop/core/api/headers';

/**
 * The headers of every reply. Call it when sending: the app sets its clock by the time here.
 * Replies are `no-store` by default, since a cached reply's time would make old prices look live.
 */
export function standardHeaders(
  now: Date,
  cacheControl: OutgoingHttpHeader = 'no-store',
): Record<string, OutgoingHttpHeader> {
  return {
    'cache-control': cacheControl,
    'x-content-type-options': 'nosniff',
    [SERVER_TIME_HEADER]: now.getTime(),
  };
}
