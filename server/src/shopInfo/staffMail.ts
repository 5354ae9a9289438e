import { inArray } from 'drizzle-orm';
import { users } from '../db/schema/accounts';
import type { MailKind } from '../mail/outbox';
import type { Transaction } from '../runtime/changes';

/** Queues one e-mail for each of the staff. Those who have signed in get it in their own language. */
export async function queueForStaff<Payload>(
  tx: Transaction,
  staffEmails: readonly string[],
  mail: MailKind<Payload>,
  payload: Payload,
): Promise<void> {
  const accounts = await tx
    .select({ userId: users.id, email: users.email })
    .from(users)
    .where(inArray(users.email, [...staffEmails]));
  for (const address of staffEmails) {
    const account = accounts.find(({ email }) => email === address);
    await mail.queue(tx, account ? { userId: account.userId } : { address }, payload);
  }
}
