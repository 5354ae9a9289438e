/** The server's clock in epoch milliseconds. The app ages prices and counts down by it. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** A write that is repeated with the same key gets the first reply, and is not done twice. */
export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';

/** How long the server keeps a reply for its key. */
export const IDEMPOTENCY_KEY_LIFE_MS = 60 * 60_000;
