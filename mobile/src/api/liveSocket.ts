import { applyChange, HEARTBEAT_MS, LIVE_PATH, type LiveMessage } from '@gold-shop/core/prices/live';
import type { PriceBoard } from '@gold-shop/core/prices/schemas';
import { serverUrl } from './httpClient';
import { onWatchedDevice, raiseSignal } from './liveSignals';

const SILENT_AFTER_MS = 1.5 * HEARTBEAT_MS;

interface SocketEvents {
  /** With every message, changed or not. The first one has no `serverMs`. */
  onBoard(board: PriceBoard, serverMs?: number): void;
  /** The socket failed to open, closed, fell silent or sent something unreadable. */
  onLost(): void;
}

/** One connection to the live board. Returns the way to close it, after which it reports nothing. */
export function openLiveSocket({ onBoard, onLost }: SocketEvents): () => void {
  const socket = new WebSocket(serverUrl(LIVE_PATH).replace(/^http/, 'ws'));
  let board: PriceBoard | undefined;
  let stopWatching: (() => void) | undefined;
  let silence = setTimeout(lose, SILENT_AFTER_MS);

  function close(): void {
    clearTimeout(silence);
    stopWatching?.();
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function lose(): void {
    close();
    onLost();
  }

  socket.onopen = () => {
    stopWatching = onWatchedDevice((deviceToken) => socket.send(JSON.stringify({ deviceToken })));
  };
  socket.onmessage = ({ data }) => {
    const message = parse(data);
    if (!message || !(board || message.items)) return lose();
    const { time, changed, ...change } = message;
    clearTimeout(silence);
    silence = setTimeout(lose, SILENT_AFTER_MS);
    board = board ? applyChange(board, change) : (change as PriceBoard);
    onBoard(board, time);
    changed?.forEach(raiseSignal);
  };
  socket.onclose = lose;
  return close;
}

function parse(data: string): LiveMessage | undefined {
  try {
    return JSON.parse(data) as LiveMessage;
  } catch {
    return undefined;
  }
}
