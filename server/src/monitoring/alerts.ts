import { takeLock } from '../db/locks';
import { listAlerts, serviceAlerts } from '../db/schema/monitoring';
import { readOrderAttention } from '../orders/attention';
import type { Transaction } from '../runtime/changes';
import type { Services } from '../services';
import { queueForStaff } from '../shopInfo/staffMail';
import { alertEmail, type Alert } from './alertEmail';
import { nextListAlert, nextServiceAlert } from './alertRules';
import { readFeedState } from './feedState';

const CHECK_INTERVAL_MS = 10_000;
/** After a restart the feed gets this long to send a tick before it counts as silent. */
const STARTUP_GRACE_MS = 30_000;
const MAX_NAMES_MAILED = 20;

type Service = (typeof serviceAlerts.$inferSelect)['service'];
type Problem = (typeof listAlerts.$inferSelect)['problem'];

/** Stores each service's fault (null: it works; undefined: not known), and returns the e-mails now due. */
async function noteServices(
  tx: Transaction,
  faults: [Service, Alert['occasion'] | null | undefined][],
  now: Date,
): Promise<Alert[]> {
  const stored = await tx.select().from(serviceAlerts);
  const due: Alert[] = [];
  for (const [service, fault] of faults) {
    const last = stored.find((row) => row.service === service);
    const step = fault !== undefined && nextServiceAlert(last, fault, now);
    if (!step) continue;
    await tx
      .insert(serviceAlerts)
      .values({ service, ...step.alert })
      .onConflictDoUpdate({ target: serviceAlerts.service, set: step.alert });
    if (step.mail) due.push({ occasion: fault ?? `${service}_recovered` });
  }
  return due;
}

/** Stores who has each problem, and returns the e-mails now due. */
async function noteLists(
  tx: Transaction,
  lists: [Problem, { id: string; name: string }[]][],
  now: Date,
): Promise<Alert[]> {
  const stored = await tx.select().from(listAlerts);
  const due: Alert[] = [];
  for (const [problem, entries] of lists) {
    const last = stored.find((row) => row.problem === problem);
    const ids = entries.map(({ id }) => id);
    const step = nextListAlert(last, ids, now);
    if (!step) continue;
    await tx
      .insert(listAlerts)
      .values({ problem, ...step.alert })
      .onConflictDoUpdate({ target: listAlerts.problem, set: step.alert });
    const names = entries.slice(0, MAX_NAMES_MAILED).map(({ name }) => name);
    if (step.mail) due.push({ occasion: problem, list: { names, count: entries.length } });
  }
  return due;
}

/** E-mails staff about what needs them. What they were told is stored, so servers and restarts repeat nothing. */
export function alertStaff(services: Services): void {
  const { outbox, jobs, transact, now, settings, shopInfo, catalogue } = services;
  const mail = outbox.define<Alert>('staff alert', async (alert, language) =>
    alertEmail(alert, language, settings.publicUrl, (await shopInfo.get()).name),
  );
  const startedAt = now().getTime();

  jobs.every('staff alerts', CHECK_INTERVAL_MS, async () => {
    const underBuyBack = await (await catalogue()).underBuyBack();
    await transact(async (tx) => {
      await takeLock(tx, 'staff alerts');
      const at = now();
      const justStarted = Math.abs(at.getTime() - startedAt) < STARTUP_GRACE_MS;
      const feedFaults = {
        live: null,
        refused: 'feed_refused',
        silent: justStarted ? undefined : 'feed_silent',
        unused: undefined,
      } as const;
      const feedFault = feedFaults[await readFeedState(tx, at)];
      const { bankDown, stuckRefunds } = await readOrderAttention({ ...services, db: tx });
      const refunds = stuckRefunds.map((number) => ({ id: String(number), name: `#${number}` }));

      const due = [
        ...(await noteServices(
          tx,
          [
            ['feed', feedFault],
            ['bank', bankDown ? 'bank_down' : null],
          ],
          at,
        )),
        ...(await noteLists(
          tx,
          [
            ['refund_stuck', refunds],
            ['under_buy_back', underBuyBack],
          ],
          at,
        )),
      ];
      for (const alert of due) await queueForStaff(tx, settings.staffEmails, mail, alert);
    });
  });
}
