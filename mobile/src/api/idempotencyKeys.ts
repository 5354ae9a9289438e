import { IDEMPOTENCY_KEY_LIFE_MS } from '@gold-shop/core/api/headers';
import { randomId } from '../platform/randomId';

export interface Write {
  method?: string;
  url: string;
  params?: unknown;
  data?: unknown;
  /** How long the same request counts as a retry. */
  retryWindowMs?: number;
}

interface UnconfirmedWrite extends Write {
  key: string;
  sentAtMs: number;
}

let unconfirmed: UnconfirmedWrite[] = [];

const textOf = ({ method, url, params, data }: Write): string => JSON.stringify([method, url, params, data]);
const isSame = (a: Write, b: Write): boolean =>
  textOf(a) === textOf(b) && (!(a.data instanceof ArrayBuffer) || a.data === b.data);
const contains = (outer: Write, inner: Write): boolean => `${inner.url}/`.startsWith(`${outer.url}/`);

/** A write that never got its success keeps its key, so pressing Save again is not a second write. */
export function idempotencyKeyFor(write: Write): string {
  // A different write to the same record may undo the earlier one: after off, on, off the third must be done anew.
  unconfirmed = unconfirmed.filter(
    (earlier) =>
      Date.now() - earlier.sentAtMs < (earlier.retryWindowMs ?? IDEMPOTENCY_KEY_LIFE_MS) &&
      (isSame(earlier, write) || !(contains(earlier, write) || contains(write, earlier))),
  );
  const repeated = unconfirmed.find((earlier) => isSame(earlier, write));
  if (repeated) return repeated.key;
  const key = randomId();
  unconfirmed.push({ ...write, key, sentAtMs: Date.now() });
  return key;
}

export function confirmWrite(key: string): void {
  unconfirmed = unconfirmed.filter((write) => write.key !== key);
}
