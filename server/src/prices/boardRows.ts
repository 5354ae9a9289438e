import { istanbulDay } from '@gold-shop/core/common/istanbul';
import { rowOf, type BoardRow, type ItemId } from '@gold-shop/core/prices/items';
import {
  isFixedRow,
  MAX_BOARD_ROWS,
  rowFor,
  withRowAt,
  withRowChanged,
  type NewRow,
  type RowChange,
} from '@gold-shop/core/prices/ownRows';
import { planPublish } from '@gold-shop/core/prices/publishPlan';
import { marginSchema } from '@gold-shop/core/prices/publishSchemas';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queryable } from '../db/database';
import { takeLock } from '../db/locks';
import { boardRows, prices } from '../db/schema/prices';
import { found, invalidInput, Refusal } from '../http/refusal';
import { toItems } from './board';
import { readPricing } from './pricingQueries';
import { savePlan } from './publish';
import { deriveRowHistory } from './rowHistory';

async function savePositions(tx: Queryable, rows: readonly BoardRow[]): Promise<void> {
  await tx.execute(sql`
    update board_rows set position = wanted.position
    from jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb) as wanted (id text, position integer)
    where board_rows.id = wanted.id`);
}

/** The row is priced at once, as of the references in force, and gets charts from the history that exists. */
export function addRow({ transact, now, settings }: Context, entry: NewRow): Promise<BoardRow> {
  return transact(async (tx) => {
    // An import under way would otherwise miss the row, and the row its days.
    await takeLock(tx, 'history import');
    await takeLock(tx, 'prices');
    const at = now();
    const held = await readPricing(tx, settings);
    if (held.rows.length >= MAX_BOARD_ROWS)
      throw new Refusal('row_limit', `The board holds at most ${MAX_BOARD_ROWS} rows.`);

    const row = rowFor(held.rows, entry);
    const margin = marginSchema.parse(entry);
    const pricing = { ...held, rows: withRowAt(held.rows, row, row.position) };
    const stored = await tx.select().from(prices);
    const current = toItems(held.rows, stored, istanbulDay(at));
    const plan = planPublish(pricing, current, { margins: { [row.id]: margin } }, at.getTime());
    if (plan.problems.length > 0) {
      const prefix = `margins.${row.id}.`;
      throw invalidInput(
        ...plan.problems.map(({ field, ...rest }) => ({ ...rest, field: field.replace(prefix, '') })),
      );
    }

    await tx.insert(boardRows).values({ ...row, defaultMargin: margin });
    await savePositions(tx, pricing.rows);
    await savePlan(tx, { pricing, stored }, plan, at);
    await deriveRowHistory(tx, row, plan.pricing, at);
    return row;
  });
}

export function changeRow({ transact, settings }: Context, id: ItemId, change: RowChange): Promise<BoardRow> {
  return transact(async (tx) => {
    await takeLock(tx, 'prices');
    const held = await readPricing(tx, settings);
    found(
      held.rows.find((row) => row.id === id),
      'price item',
    );
    if (isFixedRow(id)) throw new Refusal('row_fixed', 'Gram gold cannot be renamed, moved or hidden.');

    const rows = withRowChanged(held.rows, id, change);
    const row = rowOf(rows, id);
    await tx.update(boardRows).set(row).where(eq(boardRows.id, id));
    await savePositions(tx, rows);
    tx.announce('prices');
    return row;
  });
}
