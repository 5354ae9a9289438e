import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { DELAYED_AFTER_MS } from '@gold-shop/core/prices/freshness';
import type { FeedLog } from './problem';
import type { Publisher, Tick } from './publisher';

type NumberedTick = Tick & { line: number };

interface Tally {
  lines: number;
  published: number;
}

const RETRY_INTERVAL_MS = 500;
const PATIENCE_AFTER_INPUT_MS = 20_000;
const MAX_WAITING_TICKS = 1000;

function referencesIn(text: string): Tick['references'] | undefined {
  try {
    const value: unknown = JSON.parse(text);
    return typeof value === 'object' && value !== null && !Array.isArray(value) ? { ...value } : undefined;
  } catch {
    return undefined;
  }
}

/** Publishes each line in order until the input ends. While the server is away only the newest line waits. */
export async function relayTicks(input: Readable, publish: Publisher, log: FeedLog): Promise<Tally> {
  const tally = { lines: 0, published: 0 };
  const waiting: NumberedTick[] = [];
  let line = 0;
  let ended = false;
  let wake: (() => void) | undefined;

  const dropAllBut = (kept: number): void => {
    for (const tick of waiting.splice(0, waiting.length - kept)) {
      log.warn(`line ${tick.line}: dropped for a newer line`);
    }
  };

  // Lines are taken as they come, whatever the server is doing, so each is timed when it was written.
  const reader = createInterface({ input, crlfDelay: Infinity });
  reader.on('line', (text) => {
    line++;
    if (text.trim() === '') return;
    tally.lines++;
    const references = referencesIn(text.trim());
    if (!references) return log.warn(`line ${line}: not a JSON object`);
    waiting.push({ line, readAt: Date.now(), references });
    dropAllBut(MAX_WAITING_TICKS);
    wake?.();
  });
  reader.on('close', () => {
    ended = true;
    wake?.();
  });

  const deliver = async (tick: NumberedTick): Promise<void> => {
    const warn = (message: string): void => log.warn(`line ${tick.line}: ${message}`);
    let delivery = await publish(tick);
    if (delivery.outcome === 'unreachable') warn(`the server is not answering (${delivery.reason})`);
    while (delivery.outcome === 'unreachable') {
      await sleep(RETRY_INTERVAL_MS);
      if (waiting.length > 0) {
        waiting.unshift(tick);
        return dropAllBut(1);
      }
      const patience = ended ? PATIENCE_AFTER_INPUT_MS : DELAYED_AFTER_MS;
      if (Date.now() - tick.readAt > patience) return warn('dropped, as it is too old by now');
      delivery = await publish(tick);
    }
    if (delivery.outcome !== 'published') return warn(`refused: ${delivery.reason}`);
    if (delivery.silverRefused) warn(`silver refused: ${delivery.silverRefused}`);
    tally.published++;
    log.info(`line ${tick.line}: published`);
  };

  while (!ended || waiting.length > 0) {
    const tick = waiting.shift();
    await (tick ? deliver(tick) : new Promise<void>((woken) => (wake = woken)));
  }
  return tally;
}
