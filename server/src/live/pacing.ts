import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';

const CLIENTS_PER_BATCH = 500;

/** Visits every client, and lets requests be answered in between. */
export async function forEachInBatches<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void,
): Promise<void> {
  let visited = 0;
  for (const item of [...items]) {
    visit(item);
    if (++visited % CLIENTS_PER_BATCH === 0) await nextTurn();
  }
}

/**
 * Returns a trigger for `work`, whose runs never overlap and start at least `intervalMs` apart.
 * A run that resolves to `'idle'` does not delay the next.
 */
export function throttled(
  intervalMs: number,
  log: FastifyBaseLogger,
  work: () => Promise<'idle' | void>,
): () => void {
  let wanted = false;
  let running = false;
  const run = async (): Promise<void> => {
    running = true;
    // The other listeners of the change that triggered this come first.
    await nextTurn();
    while (wanted) {
      wanted = false;
      const pause = sleep(intervalMs, undefined, { ref: false });
      const result = await work().catch((err: unknown) => log.error({ err }, 'live update failed'));
      if (result !== 'idle') await pause;
    }
    running = false;
  };
  return () => {
    wanted = true;
    if (!running) void run();
  };
}
