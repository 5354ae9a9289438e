/** The server's clock in epoch milliseconds. The app ages prices and counts down by it. */
export const SERVER_TIME_HEADER = 'x-server-time';
