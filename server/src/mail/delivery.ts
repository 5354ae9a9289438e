import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS } from '@gold-shop/core/common/istanbul';
import type { Context } from '../context';
import { mailFailureOf } from './failures';
import { pooledConnections } from './mailer';
import { dequeue, LEASE_MS, leaseNext, renewLeases, retryLater, type QueuedMail } from './queue';

interface Sender {
  allowance(wanted: number, stopping: AbortSignal): Promise<number>;
  send(mail: QueuedMail): Promise<void>;
}

const POLL_MS = 2000;
const POLL_WHILE_SENDING_MS = 250;
const GIVE_UP_AFTER_MS = 3 * DAY_MS;
/** One more is used with each e-mail that gets through, so a mail server in trouble is not flooded. */
export const FIRST_CONNECTIONS = 4;

/** Sends each e-mail at least once. Only a crash between sending and dequeuing repeats one, under the same id. */
export function deliverQueuedMail({ db, now, log, jobs, settings, onChange }: Context, sender: Sender): void {
  const sending = new Map<number, Promise<void>>();
  const finished: number[] = [];
  let connections = 0;

  const deliver = async (mail: QueuedMail): Promise<void> => {
    try {
      await sender.send(mail);
      connections++;
    } catch (err) {
      const failure = mailFailureOf(err);
      const entry = { err, failure, kind: mail.kind, attempts: mail.attempts };
      if (failure === 'server') connections = 0;
      if (failure !== 'address' && now().getTime() - mail.queuedAt.getTime() < GIVE_UP_AFTER_MS) {
        log.warn(entry, 'mail not sent yet');
        return retryLater(db, mail, now());
      }
      log.error(entry, 'mail given up');
    }
    finished.push(mail.id);
  };

  const start = (mail: QueuedMail): void => {
    const delivery = deliver(mail)
      .catch((err: unknown) => log.error({ err }, 'mail waits for its lease to end'))
      .finally(() => sending.delete(mail.id));
    sending.set(mail.id, delivery);
  };

  // Rows are leased and deleted in batches, so a burst uses one database connection and few commits.
  const drain = async (stopping: AbortSignal): Promise<void> => {
    connections = FIRST_CONNECTIONS;
    for (;;) {
      const busy = sending.size;
      const done = [...finished];
      if (done.length > 0) await dequeue(db, done);
      finished.splice(0, done.length);

      const free = Math.min(connections, pooledConnections(settings)) - sending.size;
      const count = await sender.allowance(free, stopping);
      if (count > 0) (await leaseNext(db, now(), count)).forEach(start);
      if (sending.size > 0) await Promise.race([...sending.values(), sleep(POLL_WHILE_SENDING_MS)]);
      else if (busy === 0) return;
    }
  };

  const job = jobs.every('outbox', POLL_MS, drain);
  onChange('outbox', () => void job.wake());
  jobs.every('outbox leases', LEASE_MS / 3, async () => {
    const ids = [...sending.keys(), ...finished];
    if (ids.length > 0) await renewLeases(db, ids, now());
  });
}
