import { isDelayed } from '@gold-shop/core/prices/freshness';
import type { BoardRow } from '@gold-shop/core/prices/items';
import { describeConcerns } from '@gold-shop/core/prices/publishConcerns';
import type { PublishPlan } from '@gold-shop/core/prices/publishPlan';
import type { Concern, Pricing, References } from '@gold-shop/core/prices/publishSchemas';
import type { Context } from '../context';
import { invalidInput, type Refusal } from '../http/refusal';
import { savePricing } from './pricingQueries';

export interface PublishOutcome {
  refusal?: Refusal;
  silverRefused?: Concern[];
}

type FeedRefusal = Pricing['feedRefusal'];

/** Whether a refused tick suggests that the market has moved. One older than the references does not. */
export function putsPricesInDoubt({ concerns, problems }: PublishPlan): boolean {
  return concerns.length > 0 && !problems.some(({ problem }) => problem === 'time_out_of_order');
}

export function feedRefusalOf(
  { refusal, silverRefused }: PublishOutcome,
  references: References | undefined,
  now: Date,
  rows: BoardRow[] = [],
): FeedRefusal {
  const tick = { at: now.toISOString(), references };
  if (refusal) {
    const { concerns = [], fields = [] } = refusal.details;
    const silverOnly = fields.length > 0 && fields.every(({ field }) => field === 'references.xagUsd');
    return { ...tick, silverOnly, concerns, fields, message: refusal.message };
  }
  if (!silverRefused) return null;
  const message = describeConcerns(silverRefused, rows);
  return { ...tick, silverOnly: true, concerns: silverRefused, fields: [], message };
}

/** New references end a refusal, except a recent one of silver when they leave silver out. */
export function refusalLeftAfter(
  earlier: FeedRefusal,
  references: References | undefined,
  now: Date,
): FeedRefusal {
  if (!references) return earlier;
  const aboutSilverLeftOut = earlier?.silverOnly && references.xagUsd === undefined;
  return aboutSilverLeftOut && !isDelayed(earlier.at, now.getTime()) ? earlier : null;
}

const MAX_FIELD_NAME_LENGTH = 60;

/** Staff also see why a tick was refused when it was too malformed to plan. */
export async function noteMalformedTick({ db, now }: Context, { details }: Refusal): Promise<void> {
  // An unknown field's name is the sender's own text, of any length and with characters that JSONB refuses.
  const refusal = invalidInput(
    ...(details.fields ?? []).map((problem) => ({
      ...problem,
      field: problem.field.slice(0, MAX_FIELD_NAME_LENGTH).replace(/\p{C}/gu, '?'),
    })),
  );
  await savePricing(db, { feedRefusal: feedRefusalOf({ refusal }, undefined, now()) });
}
