import { setImmediate as yieldToRequests } from 'node:timers/promises';

/** Serves other requests between batches. The embedded database also blocks while a statement runs. */
export async function inBatches<Item>(
  items: readonly Item[],
  size: number,
  work: (batch: Item[]) => unknown,
): Promise<void> {
  for (let start = 0; start < items.length; start += size) {
    await work(items.slice(start, start + size));
    await yieldToRequests();
  }
}
