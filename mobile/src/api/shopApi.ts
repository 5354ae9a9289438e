import { IDEMPOTENCY_KEY_HEADER } from '@gold-shop/core/api/headers';
import { createApi, type BaseQueryFn, type InfiniteQueryConfigOptions } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import { toFailure, type Failure } from './failure';
import { httpClient } from './httpClient';
import { confirmWrite, idempotencyKeyFor, type Write } from './idempotencyKeys';
import { sessionExpired } from './sessionExpired';
import { sessionToken } from './sessionToken';

interface Request extends AxiosRequestConfig, Pick<Write, 'retryWindowMs'> {
  url: string;
  /** In place of the key that a mutation gets by itself. Null where a repeat is harmless and needs a fresh reply. */
  idempotencyKey?: string | null;
}

const PUBLIC_PATH = /^\/(prices|products|product-sizes|store|demo|auth\/(code|verify))\b/;

const callShop: BaseQueryFn<string | Request, unknown, Failure> = async (
  call,
  { type, dispatch, getState },
) => {
  const request = typeof call === 'string' ? { url: call } : call;
  const isWrite = type === 'mutation' && (request.method ?? 'GET') !== 'GET';
  const { idempotencyKey: key = isWrite ? idempotencyKeyFor(request) : null } = request;
  const userNow = (): object | null => (getState() as { session: { user: object | null } }).session.user;
  const user = PUBLIC_PATH.test(request.url) ? null : userNow();
  try {
    // A keychain that cannot be read throws here: the call fails, and the user stays signed in.
    const token = user && (await sessionToken.read());
    const headers = {
      ...request.headers,
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(key && { [IDEMPOTENCY_KEY_HEADER]: key }),
    };
    const { data } = await httpClient.request<unknown>({ ...request, headers });
    if (key) confirmWrite(key);
    return { data };
  } catch (error) {
    const failure = toFailure(error);
    // A late answer to an earlier session says nothing about this one.
    if (failure.code === 'unauthenticated' && user && user === userNow()) dispatch(sessionExpired());
    return { error: failure };
  }
};

export const PRIVATE_TAGS = [
  'Profile',
  'Alarms',
  'Favourites',
  'Addresses',
  'Orders',
  'StaffProducts',
  'StaffOrders',
  'Pricing',
] as const;

/** Each resource adds its endpoints in a file of its own. */
export const shopApi = createApi({
  baseQuery: callShop,
  tagTypes: [...PRIVATE_TAGS, 'Products', 'History', 'ShopInfo', 'Demo'],
  // Cached data is drawn at once, and checked whenever a screen opens or the app returns.
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** For `transformResponse`: the API's lists are `{items}`. */
export function itemsOf<Item>(reply: { items: Item[] }): Item[] {
  return reply.items;
}

/** For `infiniteQueryOptions`, where a list is paged by `limit` and `offset`. */
export function pagedByOffset(limit: number): InfiniteQueryConfigOptions<{ total: number }, number, unknown> {
  return {
    initialPageParam: 0,
    getNextPageParam: ({ total }, _pages, offset) => (offset + limit < total ? offset + limit : null),
  };
}
