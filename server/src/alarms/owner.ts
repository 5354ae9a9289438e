import { eq } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { users } from '../db/schema/accounts';
import { signInFirst } from '../http/access';

/** One user's requests take turns, so limits hold in parallel. A publish does not wait for this lock. */
export async function lockOwner(tx: Queryable, userId: string): Promise<void> {
  const [owner] = await tx
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!owner) throw signInFirst();
}
