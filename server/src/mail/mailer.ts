import { createTransport } from 'nodemailer';
import { isLoopback, type Settings } from '../settings';

/** Plain text only, so nothing a user typed can become markup. */
export interface Email {
  subject: string;
  text: string;
}

export interface Mailer {
  /** On a connection of its own, so a backlog of alarms never holds up a sign-in code. */
  sendNow(to: string, letter: Email): Promise<void>;
  /** On the outbox's pooled connections. Mail programs show letters with the same `id` only once. */
  sendPooled(to: string, letter: Email, id: string): Promise<void>;
  close(): void;
}

export const POOLED_CONNECTIONS = 4;

export function createMailer({ smtpUrl, mailFrom, publicUrl }: Settings): Mailer {
  const url = new URL(smtpUrl);
  const connection = {
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: url.port ? Number(url.port) : url.protocol === 'smtps:' ? 465 : 587,
    secure: url.protocol === 'smtps:',
    requireTLS: !isLoopback(url.hostname),
    ignoreTLS: isLoopback(url.hostname),
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    connectionTimeout: 4000,
    greetingTimeout: 4000,
    dnsTimeout: 4000,
  };
  const defaults = { from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } };
  // The app gives up on a request after 10 seconds, and should hear why before then.
  const direct = createTransport({ ...connection, socketTimeout: 8000 }, defaults);
  // The outbox does the retrying; the pool's own would go on without a pause or an end.
  const pooled = createTransport(
    { ...connection, socketTimeout: 20_000, pool: true, maxConnections: POOLED_CONNECTIONS, maxRequeues: 0 },
    defaults,
  );
  const { hostname } = new URL(publicUrl);

  return {
    sendNow: async (to, letter) => void (await direct.sendMail({ to, ...letter })),
    sendPooled: async (to, letter, id) =>
      void (await pooled.sendMail({ to, ...letter, messageId: `<${id}@${hostname}>` })),
    close: () => pooled.close(),
  };
}
