import { setTimeout as sleep } from 'node:timers/promises';
import { and, gt, sql } from 'drizzle-orm';
import { INBOX_LIFE_MS } from '../alarms/devices';
import type { Context } from '../context';
import type { Queryable } from '../db/database';
import { inbox } from '../db/schema/alarms';
import { hashSecret } from '../runtime/secrets';
import { toFrame, type Client } from './client';
import { LIMITS } from './limits';
import { throttled } from './pacing';

const CHECK_EVERY_MS = 250;
const DEVICES_PER_QUERY = 2000;
const SIGNALS = { atOnce: 25, everyMs: 100 };
// Each signal brings a read and an acknowledgement. In a market shock they must leave the database room for checkout,
// so the next ones wait a multiple of the time that the database took to answer.
const BACK_OFF = { factor: 10, longestMs: 5000 };

interface InboxSignals {
  /** Null stops watching. A token that is not bound has an empty inbox, so it needs no look-up. */
  watch(client: Client, deviceToken: string | null): void;
}

async function devicesWithUnread(db: Queryable, devices: string[], now: Date): Promise<string[]> {
  const rows = await db
    .selectDistinct({ device: inbox.tokenHash })
    .from(inbox)
    .where(
      and(
        sql`${inbox.tokenHash} = any (string_to_array(${devices.join()}, ','))`,
        gt(inbox.firedAt, new Date(now.getTime() - INBOX_LIFE_MS)),
      ),
    );
  return rows.map(({ device }) => device);
}

/** Tells a client when the inbox of its device has something. */
export function createInboxSignals({ db, now, onChange, log }: Context): InboxSignals {
  const signal = toFrame({ changed: ['inbox'] });
  // Browser tabs share a device.
  const watchers = new Map<string, Client[]>();
  const unchecked = new Set<string>();
  const untold = new Set<string>();
  const unsettled = new Set<string>();

  const withUnread = (devices: string[]): Promise<string[]> =>
    devicesWithUnread(db, devices, now()).catch(() => {
      // /health and every other route report an outage, so a failure here is only tried again.
      checkLater(devices);
      return [];
    });

  const tellSome = throttled(SIGNALS.everyMs, log, async () => {
    const askedAt = performance.now();
    const devices = await withUnread(take(untold, SIGNALS.atOnce));
    for (const device of devices) watchers.get(device)?.forEach((client) => client.sendFrame(signal));
    checkLater(devices);
    if (untold.size === 0) return;
    const restMs = Math.min(BACK_OFF.factor * (performance.now() - askedAt), BACK_OFF.longestMs);
    await sleep(restMs, undefined, { ref: false });
    tellSome();
  });
  const checkAll = throttled(CHECK_EVERY_MS, log, async () => {
    for (let left = unchecked.size; left > 0; left -= DEVICES_PER_QUERY) {
      for (const device of await withUnread(take(unchecked, DEVICES_PER_QUERY))) untold.add(device);
      if (untold.size > 0) tellSome();
    }
  });
  const check = (devices: Iterable<string>): void => {
    for (const device of devices) if (watchers.has(device)) unchecked.add(device);
    if (unchecked.size > 0) checkAll();
  };

  const repeat = throttled(0, log, async () => {
    await sleep(LIMITS.signalRepeatMs, undefined, { ref: false });
    check(take(unsettled, Infinity));
  });
  const checkLater = (devices: string[]): void => {
    for (const device of devices) unsettled.add(device);
    if (unsettled.size > 0) repeat();
  };

  onChange('inbox', (devices) => check(devices ?? watchers.keys()));

  return {
    watch(client, deviceToken) {
      if (client.device) {
        const others = watchers.get(client.device)?.filter((other) => other !== client) ?? [];
        if (others.length > 0) watchers.set(client.device, others);
        else watchers.delete(client.device);
      }
      client.device = deviceToken ? hashSecret(deviceToken) : undefined;
      if (!client.device) return;
      watchers.set(client.device, [client].concat(watchers.get(client.device) ?? []));
      check([client.device]);
    },
  };
}

/** Removes and returns the oldest entries. */
function take(queue: Set<string>, count: number): string[] {
  const taken: string[] = [];
  for (const entry of queue) {
    if (taken.length === count) break;
    taken.push(entry);
    queue.delete(entry);
  }
  return taken;
}
