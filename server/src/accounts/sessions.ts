import { and, inArray, lte, or } from 'drizzle-orm';
import type { Context } from '../context';
import { sessions, users } from '../db/schema/accounts';
import { idleCutoff } from '../http/access';

/** An idle session is refused already. Deleting it also unbinds its device. */
export async function sweepIdleSessions({ db, settings, now }: Context): Promise<void> {
  const staff = db
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.email, [...settings.staffEmails]));
  await db
    .delete(sessions)
    .where(
      or(
        lte(sessions.lastUsedAt, idleCutoff('customer', now())),
        and(inArray(sessions.userId, staff), lte(sessions.lastUsedAt, idleCutoff('staff', now()))),
      ),
    );
}
