import { createTransport } from 'nodemailer';
import { isLoopback, type Settings } from '../settings';

/** Plain text only, so nothing a user typed can become markup. */
export interface Letter {
  subject: string;
  text: string;
}

export interface Mailer {
  /** On a connection of its own, so a backlog of alarms never holds up a sign-in code. */
  sendNow(to: string, letter: Letter): Promise<void>;
  /** On the outbox's pooled connections. */
  sendPooled(to: string, letter: Letter): Promise<void>;
  close(): void;
}

export function createMailer({ smtpUrl, mailFrom }: Settings): Mailer {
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
    socketTimeout: 20_000,
  };
  const direct = createTransport(connection);
  const pooled = createTransport({ ...connection, pool: true, maxConnections: 4 });
  const message = (to: string, letter: Letter): Letter & { from: string; to: string } => ({
    from: mailFrom,
    to,
    ...letter,
  });

  return {
    sendNow: async (to, letter) => void (await direct.sendMail(message(to, letter))),
    sendPooled: async (to, letter) => void (await pooled.sendMail(message(to, letter))),
    close: () => pooled.close(),
  };
}
