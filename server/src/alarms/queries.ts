import { isAtAlarmLimit, isSameCondition } from '@gold-shop/core/alarms/alarmRules';
import {
  alarmInputSchema,
  MAX_ACTIVE_ALARMS,
  type Alarm,
  type AlarmChange,
  type AlarmCondition,
} from '@gold-shop/core/alarms/schemas';
import { currenciesOf } from '@gold-shop/core/prices/items';
import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { alarms } from '../db/schema/alarms';
import { boardRows } from '../db/schema/prices';
import { found, invalidInput, parseInput, Refusal } from '../http/refusal';
import { lockOwner } from './owner';

type AlarmRow = typeof alarms.$inferSelect;
type AlarmFields = AlarmCondition & { active: boolean };

const owned = (userId: string, id: string): SQL | undefined =>
  and(eq(alarms.userId, userId), eq(alarms.id, id));

function toAlarm(row: AlarmRow): Alarm {
  return {
    ...row,
    lastFiredAt: row.lastFiredAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

/** Newest first. With no twins allowed, a user has at most four alarms per item. */
export async function listAlarms(db: Queryable, userId: string): Promise<Alarm[]> {
  const rows = await db
    .select()
    .from(alarms)
    .where(eq(alarms.userId, userId))
    .orderBy(desc(alarms.createdAt), alarms.id);
  return rows.map(toAlarm);
}

async function checkAlarm(tx: Queryable, others: readonly Alarm[], wanted: AlarmFields): Promise<void> {
  if ((await tx.$count(boardRows, eq(boardRows.id, wanted.itemId))) === 0) {
    throw invalidInput({ field: 'itemId', problem: 'unknown' });
  }
  const twin = others.find(
    ({ itemId, side, direction }) =>
      itemId === wanted.itemId && side === wanted.side && direction === wanted.direction,
  );
  if (twin) {
    throw new Refusal('alarm_twin', 'You already have an alarm for this item, side and direction.', {
      existingId: twin.id,
      current: twin,
    });
  }
  if (wanted.active && isAtAlarmLimit(others)) {
    throw new Refusal(
      'alarm_limit',
      `The limit is ${MAX_ACTIVE_ALARMS} active alarms. Turn one off or delete one first.`,
    );
  }
}

export async function addAlarm(
  tx: Queryable,
  userId: string,
  fields: AlarmFields,
  now: Date,
): Promise<Alarm> {
  await lockOwner(tx, userId);
  await checkAlarm(tx, await listAlarms(tx, userId), fields);
  const [row] = await tx
    .insert(alarms)
    .values({ ...fields, userId, createdAt: now })
    .returning();
  return toAlarm(found(row, 'alarm'));
}

/** A dollar target must not turn into lira just because the item changed. */
function withChange(current: AlarmRow, change: AlarmChange): AlarmFields {
  const next = { ...current, ...change };
  if (!change.currency && !currenciesOf(next.itemId).includes(next.currency)) {
    if (change.target === undefined) throw invalidInput({ field: 'target', problem: 'required' });
    next.currency = 'TRY';
  }
  return parseInput(alarmInputSchema, next);
}

export async function changeAlarm(
  tx: Queryable,
  userId: string,
  id: string,
  { from, ...change }: AlarmChange,
): Promise<Alarm> {
  await lockOwner(tx, userId);
  // Locked, so that an edit cannot re-enable an alarm that a publish is firing at this moment.
  const [locked] = await tx.select().from(alarms).where(owned(userId, id)).for('update');
  const current = found(locked, 'alarm');
  const next = withChange(current, change);
  const isEdit = !isSameCondition(next, current);
  if (from && isEdit && !isSameCondition(from, current)) {
    throw new Refusal('record_changed', 'The alarm was edited in the meantime.', {
      current: toAlarm(current),
    });
  }
  const others = (await listAlarms(tx, userId)).filter((alarm) => alarm.id !== current.id);
  await checkAlarm(tx, others, next);

  const samePrice = (['itemId', 'side', 'currency'] as const).every((key) => next[key] === current[key]);
  const update = {
    ...next,
    ...((isEdit || next.active) && { fired: null }),
    ...(!samePrice && { lastFiredAt: null, lastFiredPrice: null }),
  };
  await tx.update(alarms).set(update).where(eq(alarms.id, id));
  return toAlarm({ ...current, ...update });
}

export async function markSeen(tx: Queryable, userId: string, ids: string[]): Promise<void> {
  await lockOwner(tx, userId);
  await tx
    .update(alarms)
    .set({ fired: 'seen' })
    .where(and(eq(alarms.userId, userId), inArray(alarms.id, ids), eq(alarms.fired, 'unseen')));
}

export async function removeAlarm(tx: Queryable, userId: string, id: string): Promise<void> {
  const [row] = await tx.delete(alarms).where(owned(userId, id)).returning({ id: alarms.id });
  found(row, 'alarm');
}
