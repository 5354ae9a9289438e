import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { ALARM_MAIL, outbox } from '../db/schema/mail';

/**
 * The server's side of the app's PushChannel. A channel stores messages inside the publish and delivers
 * them afterwards, so a push vendor would be one more entry that queues rows for a job of its own.
 */
interface PushChannel {
  name: string;
  /** A statement that stores the rows of `messages`: (user_id, id, message), the last a FiredAlarm. */
  send(messages: SQL, at: SQL): SQL;
}

const deviceInbox: PushChannel = {
  name: 'inbox',
  // Only a device that is being unbound is locked. Writing to it would fail the whole publish.
  send: (messages, at) => sql`
    insert into inbox (token_hash, message_id, message, fired_at)
    select device.token_hash, fired.id, fired.message, ${at}
    from ${messages} fired, lateral (
      select token_hash from device_tokens where user_id = fired.user_id for key share skip locked
    ) device`,
};

const email: PushChannel = {
  name: 'email',
  send: (messages, at) => sql`
    insert into outbox (kind, payload, user_id, queued_at, due_at)
    select ${ALARM_MAIL}, jsonb_agg(fired.message), fired.user_id, ${at}, ${at}
    from ${messages} fired
    group by fired.user_id
    having (select alarm_emails from users where id = fired.user_id)`,
};

export const PUSH_CHANNELS: readonly PushChannel[] = [deviceInbox, email];

/** Mail can wait days for a mail server, and should not outlast the user's turning it off. */
export async function withdrawAlarmMail(tx: Queryable, userId: string): Promise<void> {
  await tx.delete(outbox).where(and(eq(outbox.userId, userId), eq(outbox.kind, ALARM_MAIL)));
}
