import { createTransport } from 'nodemailer';
import { isLoopback, type Settings } from '../settings';

/** Plain text only, so nothing a user typed can become markup. */
export interface Email {
  subject: string;
  text: string;
}

export interface Mailer {
  /** On a connection of its own, so a backlog of alarms never holds up a sign-in code. */
  sendNow(to: string, email: Email): Promise<void>;
  /** On the outbox's pooled connections. Mail programs show e-mails with the same `id` only once. */
  sendPooled(to: string, email: Email, id: string): Promise<void>;
  close(): void;
}

export const pooledConnections = ({ smtpConnections = 20 }: Settings): number => smtpConnections;

export function createMailer(settings: Settings): Mailer {
  const { smtpUrl, mailFrom, publicUrl } = settings;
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
    socketTimeout: 30_000,
  };
  const defaults = { from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } };
  const direct = createTransport(connection, defaults);
  // The outbox does the retrying; the pool's own would go on without a pause or an end.
  const pooled = createTransport(
    { ...connection, pool: true, maxConnections: pooledConnections(settings), maxRequeues: 0 },
    defaults,
  );
  const { hostname } = new URL(publicUrl);

  return {
    sendNow: async (to, email) => void (await direct.sendMail({ to, ...email })),
    sendPooled: async (to, email, id) =>
      void (await pooled.sendMail({ to, ...email, messageId: `<${id}@${hostname}>` })),
    close: () => pooled.close(),
  };
}
