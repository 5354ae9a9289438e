import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { addDays, istanbulDay } from '@gold-shop/core/common/istanbul';
import { currenciesOf } from '@gold-shop/core/prices/items';
import { rowsAffectedBy, type InputChange } from '@gold-shop/core/prices/priceEdits';
import type { PricingInputs } from '@gold-shop/core/prices/publishPlan';
import { and, eq, gte, inArray, isNull, lt, ne, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { priceEdits, priceHistory, prices, priceSteps } from '../db/schema/prices';
import type { Transaction } from '../runtime/changes';
import { priceKey, readSteps, stepsOn } from './steps';
import { withDayFromHistory, writePrices } from './storedPrices';

type Edit = typeof priceEdits.$inferSelect;

const inputOf = ({ kind, name }: InputChange): string => `${kind} ${name}`;

/** Ends the edits that these changes replace, and returns them. */
export async function replaceEdits(tx: Queryable, changes: InputChange[], at: Date): Promise<Edit[]> {
  if (changes.length === 0) return [];
  return tx
    .update(priceEdits)
    .set({ replacedAt: at })
    .where(and(isNull(priceEdits.replacedAt), inArray(priceEdits.input, changes.map(inputOf))))
    .returning();
}

export async function saveEdits(
  tx: Queryable,
  changes: InputChange[],
  pricing: PricingInputs,
  made: Pick<Edit, 'at' | 'userId'>,
): Promise<void> {
  await tx.insert(priceEdits).values(
    changes.map((change) => ({
      ...made,
      input: inputOf(change),
      change,
      itemIds: rowsAffectedBy(change, pricing),
    })),
  );
}

/** Each close becomes the day's last remaining price. A day with none left has no close. */
async function restoreCloses(tx: Queryable, itemIds: string[], date: string): Promise<void> {
  const newestFirst = (await readSteps(tx, stepsOn(date))).reverse();
  const closes = await tx
    .delete(priceHistory)
    .where(
      and(
        inArray(priceHistory.itemId, itemIds),
        eq(priceHistory.date, date),
        ne(priceHistory.origin, 'imported'),
      ),
    )
    .returning();
  const restored = closes.flatMap((close) => {
    const step = newestFirst.find(({ figures }) => figures[priceKey(close)]);
    const last = step?.figures[priceKey(close)];
    return last ? { ...close, buy: last.buy, sell: last.sell, base: step.base } : [];
  });
  if (restored.length > 0) await tx.insert(priceHistory).values(restored);
}

/** Takes the prices that an edit caused, until it was replaced, out of the charts, closes, highs and lows. */
export async function withdrawEdit(
  tx: Transaction,
  { id, at, itemIds }: Edit,
  replacedAt: Date,
): Promise<void> {
  const keys = itemIds.flatMap((itemId) =>
    currenciesOf(itemId).map((currency) => priceKey({ itemId, currency })),
  );
  const withoutKeys = sql`figures - array(select jsonb_array_elements_text(${JSON.stringify(keys)}::text::jsonb))`;
  for (let day = istanbulDay(at); day <= istanbulDay(replacedAt); day = addDays(day, 1)) {
    await tx
      .update(priceSteps)
      .set({ figures: withoutKeys })
      .where(and(stepsOn(day), gte(priceSteps.at, at), lt(priceSteps.at, replacedAt)));
    await restoreCloses(tx, itemIds, day);
    await yieldToRequests();
  }

  const stored = await tx.select().from(prices).where(inArray(prices.itemId, itemIds));
  for (const day of new Set(stored.map((price) => price.day))) {
    const ofDay = stored.filter((price) => price.day === day);
    await writePrices(tx, await withDayFromHistory(tx, ofDay, day));
  }
  await tx.update(priceEdits).set({ withdrawn: true }).where(eq(priceEdits.id, id));
  tx.announce('prices');
  tx.announce('history');
}
