import { DAY_MS } from '@gold-shop/core/common/istanbul';
import type { listAlerts, serviceAlerts } from '../db/schema/monitoring';

type ServiceAlert = Omit<typeof serviceAlerts.$inferSelect, 'service'>;
type ListAlert = Omit<typeof listAlerts.$inferSelect, 'problem'>;

/** The state to store, and whether an e-mail goes out with it. */
interface Step<Alert> {
  alert: Alert;
  mail: boolean;
}

const HOUR_MS = 3_600_000;
const PROMPT_MAILS = 3;
const FIRST_WAIT_MS = HOUR_MS / 2;
const SETTLED_MS = 6 * HOUR_MS;

/** Absolute, so that a clock that was put back does not hold up alerts. */
const elapsed = (from: Date | null, now: Date): number =>
  from ? Math.abs(now.getTime() - from.getTime()) : Infinity;

/**
 * The first few changes are mailed at once, and so is any fault while staff believe that all is well.
 * Other states must last first, twice as long with each e-mail, until one has lasted some hours.
 * Undefined when there is nothing to store.
 */
export function nextServiceAlert(
  stored: ServiceAlert | undefined,
  fault: string | null,
  now: Date,
): Step<ServiceAlert> | undefined {
  const last = stored ?? {
    fault: null,
    since: now,
    pending: false,
    toldFault: null,
    mailedAt: null,
    recentMails: 0,
  };
  const changed = fault !== last.fault;
  const isNews = fault !== null || last.toldFault !== null;
  const recentMails = elapsed(last.since, now) < SETTLED_MS ? last.recentMails : 0;
  const alert = changed ? { ...last, fault, since: now, pending: isNews, recentMails } : last;

  const isUrgent = recentMails < PROMPT_MAILS || alert.toldFault === null;
  const steadyMs = FIRST_WAIT_MS * 2 ** (recentMails - PROMPT_MAILS);
  if (alert.pending && (isUrgent || elapsed(alert.since, now) >= steadyMs)) {
    const told = { pending: false, toldFault: fault, mailedAt: now, recentMails: recentMails + 1 };
    return { alert: { ...alert, ...told }, mail: true };
  }
  return changed ? { alert, mail: false } : undefined;
}

/**
 * Mails when there is an id that staff have not heard of, at most once an hour.
 * One that comes and goes is remembered for a day. Undefined when there is nothing to store.
 */
export function nextListAlert(
  stored: ListAlert | undefined,
  ids: readonly string[],
  now: Date,
): Step<ListAlert> | undefined {
  const sinceMail = elapsed(stored?.mailedAt ?? null, now);
  const current = new Set(ids);
  const told = new Set(stored?.told.filter((id) => sinceMail < DAY_MS || current.has(id)));
  if (sinceMail >= HOUR_MS && ids.some((id) => !told.has(id))) {
    return { alert: { told: [...new Set([...told, ...ids])], mailedAt: now }, mail: true };
  }
  if (!stored || told.size === stored.told.length) return undefined;
  return { alert: { ...stored, told: [...told] }, mail: false };
}
