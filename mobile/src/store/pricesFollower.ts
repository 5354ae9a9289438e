import type { PriceBoard } from '@gold-shop/core/prices/schemas';
import { raiseSignal } from '../api/liveSignals';
import { openLiveSocket } from '../api/liveSocket';
import { clockOffset, notePushedTime } from '../api/serverClock';
import type { AppThunk } from './createAppStore';
import { boardPushed, refreshPrices } from './prices';

const REFRESH_MS = 15_000;
const RECONNECT_MS = { first: 4000, longest: 30_000 };

/** Random, so that the apps of a restarted server do not all come back in the same second. */
function reconnectDelay(failures: number): number {
  return Math.min(RECONNECT_MS.first * 2 ** failures, RECONNECT_MS.longest) * (0.1 + 0.9 * Math.random());
}

/** Keeps prices current: over the socket, and by a refresh every 15 s while that is down. Returns the way to stop. */
export const followPrices = (): AppThunk<() => void> => (dispatch) => {
  let liveSince: number | undefined;
  let failures = 0;
  let missedSignals = false;
  let savedAt = -Infinity;
  let refreshedAt = -Infinity;
  let closeSocket: () => void;
  let reconnection: ReturnType<typeof setTimeout> | undefined;
  let fallback: ReturnType<typeof setInterval> | undefined;

  function refresh(): void {
    refreshedAt = performance.now();
    void dispatch(refreshPrices());
  }

  function refreshInstead(): void {
    refresh();
    raiseSignal('inbox');
    raiseSignal('products');
  }

  function postponeFallback(): void {
    clearInterval(fallback);
    fallback = setInterval(refreshInstead, REFRESH_MS);
  }

  function onBoard(board: PriceBoard, serverMs?: number): void {
    const at = performance.now();
    liveSince ??= at;
    postponeFallback();
    // Either the message was held up or the clock is ahead. Only a request can tell which.
    const doubtful = serverMs !== undefined && !notePushedTime(serverMs);
    if (doubtful && at - refreshedAt >= REFRESH_MS) refresh();

    const unsaved = at - savedAt < REFRESH_MS;
    if (!unsaved) savedAt = at;
    dispatch(boardPushed({ board, clockOffsetMs: clockOffset(), answeredAt: at }, { unsaved }));
    // The server itself signals an inbox that filled meanwhile.
    if (missedSignals) raiseSignal('products');
    missedSignals = false;
  }

  function onLost(): void {
    // A socket that keeps dropping just after it opens counts as failing.
    if (liveSince !== undefined && performance.now() - liveSince >= REFRESH_MS) failures = 0;
    liveSince = undefined;
    missedSignals = true;
    reconnection = setTimeout(connect, reconnectDelay(failures++));
  }

  function connect(): void {
    closeSocket = openLiveSocket({ onBoard, onLost });
  }

  refresh();
  postponeFallback();
  connect();
  return () => {
    closeSocket();
    clearTimeout(reconnection);
    clearInterval(fallback);
  };
};
