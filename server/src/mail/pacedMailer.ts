import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { mailFailureOf } from './failures';
import type { Mailer } from './mailer';
import { createSendingRate } from './sendingRate';

interface PacedMailer extends Pick<Mailer, 'sendNow' | 'sendPooled'> {
  /** Waits until queued mail may go. Resolves to how many e-mails, up to `wanted`. */
  allowance(wanted: number, stopping: AbortSignal): Promise<number>;
}

const RECHECK_MS = 100;
/** An e-mail that someone waits for is retried while the server accepts others, and within these limits. */
const URGENT_RETRY = { gapMs: 200, sinceAcceptedMs: 2500, longestMs: 60_000 };

/** Keeps to the mail server's rate limit, and gives its room to urgent e-mails first. */
export function paceMailer(mailer: Mailer): PacedMailer {
  const rate = createSendingRate();
  let acceptedAt = -Infinity;
  let urgentRetrying = 0;
  let nextRetryAt = 0;

  const attempt = async (send: () => Promise<void>): Promise<void> => {
    const triedAt = performance.now();
    rate.tried(triedAt);
    try {
      await send();
    } catch (error) {
      if (mailFailureOf(error) === 'limit') rate.refused(triedAt, performance.now());
      throw error;
    }
    rate.accepted();
    acceptedAt = performance.now();
  };

  const retryUrgently = async (send: () => Promise<void>): Promise<void> => {
    const since = performance.now();
    for (;;) {
      nextRetryAt = Math.max(nextRetryAt, performance.now()) + URGENT_RETRY.gapMs;
      await sleep(nextRetryAt - performance.now());
      try {
        await send();
        acceptedAt = performance.now();
        return;
      } catch (error) {
        const deadline = Math.min(
          Math.max(since, acceptedAt) + URGENT_RETRY.sinceAcceptedMs,
          since + URGENT_RETRY.longestMs,
        );
        if (mailFailureOf(error) !== 'limit' || performance.now() > deadline) throw error;
      }
    }
  };

  return {
    sendPooled: (to, email, id) => attempt(() => mailer.sendPooled(to, email, id)),

    async sendNow(to, email) {
      try {
        await attempt(() => mailer.sendNow(to, email));
      } catch (error) {
        if (mailFailureOf(error) !== 'limit') throw error;
        urgentRetrying++;
        // Through the pool: if the limit is on connections, the pool holds them all.
        await retryUrgently(() => mailer.sendPooled(to, email, randomUUID())).finally(() => urgentRetrying--);
      }
    },

    async allowance(wanted, stopping) {
      while (wanted > 0 && !stopping.aborted) {
        const at = performance.now();
        const waitMs = urgentRetrying > 0 ? RECHECK_MS : rate.nextAt(at) - at;
        if (waitMs <= 0) return rate.isLimited(at) ? 1 : wanted;
        await sleep(Math.min(waitMs, RECHECK_MS));
      }
      return 0;
    },
  };
}
