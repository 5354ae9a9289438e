import type { Language } from '@gold-shop/core/common/language';
import type { Context } from '../context';
import { placeholders, prepared } from '../db/prepared';
import { outbox } from '../db/schema/mail';
import type { Transaction } from '../runtime/changes';
import { deliverQueuedMail } from './delivery';
import type { Email } from './mailer';
import { paceMailer } from './pacedMailer';

type Recipient = { userId: string } | { address: string };

export interface MailKind<Payload> {
  queue(tx: Transaction, recipient: Recipient, payload: Payload): Promise<void>;
}

export interface Outbox {
  /** The e-mail is written when it is sent. The payload is stored, so it holds nothing personal. */
  define<Payload>(
    kind: string,
    write: (payload: Payload, language: Language) => Promise<Email>,
  ): MailKind<Payload>;
  /** Ahead of the queue, and never stored. Rejects if the mail server does not take it. */
  sendNow(to: string, email: Email): Promise<void>;
}

const insertMail = prepared('queue mail', (db) =>
  db.insert(outbox).values(placeholders('kind', 'payload', 'userId', 'address', 'queuedAt', 'dueAt')),
);

export function createOutbox(ctx: Context): Outbox {
  const writers = new Map<string, (payload: never, language: Language) => Promise<Email>>();
  const mailer = paceMailer(ctx.mailer);

  deliverQueuedMail(ctx, {
    allowance: mailer.allowance,
    async send({ id, kind, payload, to, language, queuedAt }) {
      if (!to) return;
      const write = writers.get(kind);
      if (!write) throw new RangeError(`No e-mail is defined for ${kind}`);
      await mailer.sendPooled(
        to,
        await write(payload as never, language ?? 'tr'),
        `${id}.${queuedAt.getTime()}`,
      );
    },
  });

  return {
    sendNow: mailer.sendNow,
    define(kind, write) {
      writers.set(kind, write);
      return {
        async queue(tx, recipient, payload) {
          const queuedAt = ctx.now();
          const to = { userId: null, address: null, ...recipient };
          await insertMail(tx).execute({ kind, payload, ...to, queuedAt, dueAt: queuedAt });
          tx.announce('outbox');
        },
      };
    },
  };
}
