import { eq } from 'drizzle-orm';
import { takeFiringLock } from '../alarms/fire';
import { users } from '../db/schema/accounts';
import { outbox } from '../db/schema/mail';
import type { Caller } from '../http/access';
import { detachOrders } from '../orders/detach';
import type { Transaction } from '../runtime/changes';
import { forgetCodes } from './codes';

/** Sessions, devices, alarms, favourites, addresses, quotes and the user's queued mail go with the row. */
export async function eraseAccount(tx: Transaction, { id, email }: Caller, now: Date): Promise<void> {
  await forgetCodes(tx, email);
  await takeFiringLock(tx);
  await detachOrders(tx, id, now);
  await tx.delete(outbox).where(eq(outbox.address, email));
  await tx.delete(users).where(eq(users.id, id));
}
