import { and, gt, sql } from 'drizzle-orm';
import { INBOX_LIFE_MS } from '../alarms/devices';
import type { Context } from '../context';
import { inbox } from '../db/schema/alarms';
import { hashSecret } from '../runtime/secrets';
import { toFrame, type Client } from './client';
import { throttled } from './pacing';

const CHECK_EVERY_MS = 250;
const DEVICES_PER_QUERY = 2000;
// Each signal brings a read and an acknowledgement, so a market shock's are spread out to leave room for checkout.
const SIGNALS = { atOnce: 100, everyMs: 500 };

export interface InboxSignals {
  /** Null stops watching. A token that is not bound has an empty inbox, so it needs no look-up. */
  watch(client: Client, deviceToken: string | null): void;
}

/** Tells a client when the inbox of its device has something. */
export function createInboxSignals({ db, now, onChange, log }: Context): InboxSignals {
  const signal = toFrame({ changed: ['inbox'] });
  // Browser tabs share a device.
  const watchers = new Map<string, Client[]>();
  const unchecked = new Set<string>();
  const untold = new Set<string>();

  const tellSome = throttled(SIGNALS.everyMs, log, async () => {
    for (const device of take(untold, SIGNALS.atOnce))
      watchers.get(device)?.forEach((client) => client.sendFrame(signal));
    if (untold.size > 0) tellSome();
  });
  const tell = (devices: readonly string[]): void => {
    for (const device of devices) if (watchers.has(device)) untold.add(device);
    if (untold.size > 0) tellSome();
  };

  const withUnread = async (devices: string[]): Promise<string[]> => {
    const rows = await db
      .selectDistinct({ device: inbox.tokenHash })
      .from(inbox)
      .where(
        and(
          sql`${inbox.tokenHash} = any (string_to_array(${devices.join()}, ','))`,
          gt(inbox.firedAt, new Date(now().getTime() - INBOX_LIFE_MS)),
        ),
      );
    return rows.map(({ device }) => device);
  };
  const checkAll = throttled(CHECK_EVERY_MS, log, async () => {
    for (let left = unchecked.size; left > 0; left -= DEVICES_PER_QUERY) {
      const devices = take(unchecked, DEVICES_PER_QUERY);
      // /health and every other route report an outage, so a failure here is only tried again.
      await withUnread(devices).then(tell, () => check(devices));
    }
  });
  const check = (devices: Iterable<string>): void => {
    for (const device of devices) if (watchers.has(device)) unchecked.add(device);
    if (unchecked.size > 0) checkAll();
  };

  onChange('inbox', (devices) => (devices ? tell(devices) : check(watchers.keys())));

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
