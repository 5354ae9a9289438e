import type { PriceMove } from '@gold-shop/core/prices/publishConcerns';
import { sql, type SQL } from 'drizzle-orm';
import { selectRows, type Queryable } from '../db/database';
import { takeLock } from '../db/locks';
import type { Transaction } from '../runtime/changes';
import { PUSH_CHANNELS } from './channels';

/** Firing locks many alarms in no set order, so whoever else changes several at once waits here first. */
export function takeFiringLock(tx: Queryable): Promise<void> {
  return takeLock(tx, 'alarm firing');
}

/**
 * The rule of `crosses` in core, as one probe of the `alarms_waiting` index per move. The lateral probe
 * and the array of ids leave the planner no join to turn into a scan of every alarm.
 */
export function firingStatement(moves: readonly PriceMove[], at: Date): SQL {
  const firedAt = sql`${at.toISOString()}::timestamptz`;
  const sends = PUSH_CHANNELS.map(
    (channel) => sql`${sql.identifier(`to_${channel.name}`)} as (${channel.send(sql`messages`, firedAt)})`,
  );
  return sql`
    with moves as materialized (
      select "itemId" as item_id, currency, side, previous, "current" as price,
        case when "current" > previous then 'above' else 'below' end as direction
      from jsonb_to_recordset(${JSON.stringify(moves)}::text::jsonb)
        as ("itemId" text, currency text, side text, previous numeric, "current" numeric)
    ), crossed as (
      select waiting.id from moves, lateral (
        select id from alarms
        where active
          and (item_id, currency, side, direction) = (moves.item_id, moves.currency, moves.side, moves.direction)
          and target between least(moves.previous, moves.price) and greatest(moves.previous, moves.price)
          and target <> moves.price
        for no key update
      ) waiting
    ), deactivated as (
      update alarms set active = false, fired = 'unseen', last_fired_at = ${firedAt}, last_fired_price = (
        select price from moves where (item_id, currency, side) = (alarms.item_id, alarms.currency, alarms.side)
      )
      where id = any (array(select id from crossed))
      returning gen_random_uuid() as message_id, *
    ), messages as (
      select user_id, message_id as id, jsonb_build_object(
        'id', message_id, 'itemId', item_id, 'side', side, 'direction', direction, 'currency', currency,
        'target', target, 'price', last_fired_price, 'firedAt', ${at.toISOString()}::text
      ) as message
      from deactivated
    ), ${sql.join(sends, sql`, `)}
    select count(*)::int as fired from messages`;
}

/** Deactivates the alarms that the moves cross and stores their messages. Resolves to how many fired. */
export async function fireAlarms(tx: Transaction, moves: readonly PriceMove[], at: Date): Promise<number> {
  const changed = moves.filter(({ previous, current }) => previous !== current);
  if (changed.length === 0) return 0;
  await takeFiringLock(tx);
  const [{ fired } = { fired: 0 }] = await selectRows<{ fired: number }>(tx, firingStatement(changed, at));
  if (fired > 0) {
    tx.announce('outbox');
    tx.announce('inbox');
  }
  return fired;
}
