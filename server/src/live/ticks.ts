import { HEARTBEAT_MS, type LiveSignal } from '@gold-shop/core/prices/live';
import type { PriceBoard } from '@gold-shop/core/prices/schemas';
import type { Services } from '../services';
import { changeBetween } from './boardChange';
import { toFrame, type Client } from './client';
import { forEachInBatches, throttled } from './pacing';

const TICK_MS = 1000;

/** Sends the clients what changed, at most once a second. Returns the way to stop. */
export function startTicks(clients: Set<Client>, { board, now, onChange, log }: Services): () => void {
  let productsChanged = false;
  let sentAt = performance.now();
  let sent: PriceBoard | undefined;
  const heartbeatDue = (): boolean => performance.now() - sentAt >= HEARTBEAT_MS - TICK_MS;

  const tick = throttled(TICK_MS, log, async () => {
    // /health reports an outage. Here it only silences the sockets, which sends the apps to GET /prices.
    const current = await board.get().catch(() => undefined);
    if (!current) return;
    const changed: LiveSignal[] | undefined = productsChanged ? ['products'] : undefined;
    const forEveryone = changed !== undefined || heartbeatDue();
    let hasNews = changed !== undefined;
    productsChanged = false;

    // A client that joined since the last tick started from a later board than the others.
    const frames = new Map<PriceBoard, Buffer | null>();
    const frameFrom = (known: PriceBoard): Buffer | null => {
      const change = changeBetween(known, current);
      const isChanged = Object.keys(change).length > 0;
      hasNews ||= isChanged;
      return forEveryone || isChanged ? toFrame({ time: now().getTime(), ...change, changed }) : null;
    };
    await forEachInBatches(clients, (client) => {
      if (!client.board) return;
      let frame = frames.get(client.board);
      if (frame === undefined) frames.set(client.board, (frame = frameFrom(client.board)));
      client.board = current;
      if (frame) client.sendFrame(frame);
    });
    sent = current;
    if (![...frames.values()].includes(null)) sentAt = performance.now();
    return hasNews ? undefined : 'idle';
  });

  const tickIfWatched = (): void => {
    if (clients.size > 0) tick();
  };
  onChange('prices', tickIfWatched);
  onChange('shopInfo', tickIfWatched);
  onChange('products', () => {
    productsChanged = clients.size > 0;
    tickIfWatched();
  });
  // Catches what nothing announces, such as midnight, and tries again after a failed load.
  const timer = setInterval(() => {
    if (clients.size === 0) sentAt = performance.now();
    else if (heartbeatDue() || board.peek() !== (sent ?? board.last())) tick();
  }, TICK_MS).unref();
  return () => clearInterval(timer);
}
