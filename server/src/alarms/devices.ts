import { MAX_INBOX_PAGE, type DeviceTokenInput, type FiredAlarm } from '@gold-shop/core/alarms/schemas';
import { DAY_MS } from '@gold-shop/core/common/istanbul';
import { and, desc, eq, gt, inArray, lte, ne } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { takeLock } from '../db/locks';
import { sessions } from '../db/schema/accounts';
import { deviceTokens, inbox } from '../db/schema/alarms';
import { signInFirst, type Caller } from '../http/access';
import { hashSecret } from '../runtime/secrets';
import { lockOwner } from './owner';

export const MAX_DEVICES = 10;
export const INBOX_LIFE_MS = 7 * DAY_MS;

const oldestKept = (now: Date): Date => new Date(now.getTime() - INBOX_LIFE_MS);

/** Takes the device from whoever had it, without their messages. The user's longest-unseen device makes room. */
export async function bindDevice(
  tx: Queryable,
  { id: userId, sessionHash }: Caller,
  { token, platform }: DeviceTokenInput,
  now: Date,
): Promise<void> {
  const tokenHash = hashSecret(token);
  await takeLock(tx, `device ${tokenHash}`);
  await lockOwner(tx, userId);
  const [session] = await tx
    .select()
    .from(sessions)
    .where(eq(sessions.tokenHash, sessionHash))
    .for('key share');
  if (!session) throw signInFirst();

  await tx
    .delete(deviceTokens)
    .where(and(eq(deviceTokens.tokenHash, tokenHash), ne(deviceTokens.userId, userId)));
  const binding = { sessionHash, platform, updatedAt: now };
  await tx
    .insert(deviceTokens)
    .values({ tokenHash, userId, ...binding })
    .onConflictDoUpdate({ target: deviceTokens.tokenHash, set: binding });

  const surplus = tx
    .select({ tokenHash: deviceTokens.tokenHash })
    .from(deviceTokens)
    .where(and(eq(deviceTokens.userId, userId), ne(deviceTokens.tokenHash, tokenHash)))
    .orderBy(desc(deviceTokens.updatedAt))
    .offset(MAX_DEVICES - 1);
  await tx.delete(deviceTokens).where(inArray(deviceTokens.tokenHash, surplus));
}

/** The key of a bound device's inbox. */
export async function boundDevice(db: Queryable, token: string): Promise<string> {
  const tokenHash = hashSecret(token);
  if ((await db.$count(deviceTokens, eq(deviceTokens.tokenHash, tokenHash))) === 0) throw signInFirst();
  return tokenHash;
}

/** Oldest first. Reading removes nothing, so a reply lost on the way loses no alarm. */
export async function unreadMessages(db: Queryable, device: string, now: Date): Promise<FiredAlarm[]> {
  const rows = await db
    .select({ message: inbox.message })
    .from(inbox)
    .where(and(eq(inbox.tokenHash, device), gt(inbox.firedAt, oldestKept(now))))
    .orderBy(inbox.firedAt, inbox.messageId)
    .limit(MAX_INBOX_PAGE);
  return rows.map(({ message }) => message);
}

export async function acknowledgeMessages(tx: Queryable, device: string, ids: string[]): Promise<void> {
  await tx.delete(inbox).where(and(eq(inbox.tokenHash, device), inArray(inbox.messageId, ids)));
}

export async function sweepInboxes(db: Queryable, now: Date): Promise<void> {
  await db.delete(inbox).where(lte(inbox.firedAt, oldestKept(now)));
}
