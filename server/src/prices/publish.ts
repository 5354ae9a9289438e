import { istanbulDay } from '@gold-shop/core/common/istanbul';
import { isDelayed } from '@gold-shop/core/prices/freshness';
import type { BoardRow } from '@gold-shop/core/prices/items';
import { describeConcern, isCoveredBy } from '@gold-shop/core/prices/publishConcerns';
import { planFeedTick, planPublish, type PublishPlan } from '@gold-shop/core/prices/publishPlan';
import type { Concern, PublishReply, PublishRequest } from '@gold-shop/core/prices/publishSchemas';
import { fireAlarms } from '../alarms/fire';
import { takeLock } from '../db/locks';
import { prices, publishes } from '../db/schema/prices';
import { invalidInput, Refusal } from '../http/refusal';
import type { Transaction } from '../runtime/changes';
import type { Services } from '../services';
import { toItems } from './board';
import { savePrices } from './priceRows';
import { readPricing, savePricing, type StoredPricing } from './pricingQueries';

/** A staff user, or the holder of PUBLISH_KEY. */
type Author = { id: string } | 'feed';

interface PublishResult {
  refusal?: Refusal;
  silverRefused?: Concern[];
}

const MAX_CONCERNS_WORDED = 3;
const MAX_FIELD_NAME_LENGTH = 60;

function inWords(concerns: Concern[], rows: BoardRow[]): string {
  const more = concerns.length - MAX_CONCERNS_WORDED;
  const worded = concerns
    .slice(0, MAX_CONCERNS_WORDED)
    .map((concern) => describeConcern(concern, rows))
    .join('; ');
  return more > 0 ? `${worded}; and ${more} more.` : `${worded}.`;
}

function checkAuthority({ references, ...rest }: PublishRequest, author: Author): void {
  if (author === 'feed' && Object.values(rest).some(Boolean)) {
    throw new Refusal('forbidden', 'PUBLISH_KEY may send references only.');
  }
  if (!references && Object.keys({ ...rest.margins, ...rest.overrides }).length === 0) {
    throw invalidInput({ field: 'references', problem: 'required' });
  }
}

function refusalOf(
  { problems, concerns, pricing }: PublishPlan,
  { confirm, confirmedConcerns = [] }: PublishRequest,
): Refusal | undefined {
  if (problems.length > 0) return invalidInput(...problems);
  if (confirm || concerns.every((concern) => isCoveredBy(confirmedConcerns, concern))) return undefined;
  return new Refusal(
    'confirmation_needed',
    `A person must confirm this. ${inWords(concerns, pricing.rows)}`,
    { concerns },
  );
}

function feedRefusalOf(
  { refusal, silverRefused }: PublishResult,
  references: PublishRequest['references'],
  now: Date,
  rows: BoardRow[] = [],
): StoredPricing['feedRefusal'] {
  const tick = { at: now.toISOString(), references };
  if (refusal) {
    const { concerns = [], fields = [] } = refusal.details;
    const silverOnly = fields.length > 0 && fields.every(({ field }) => field === 'references.xagUsd');
    return { ...tick, silverOnly, concerns, fields, message: refusal.message };
  }
  if (!silverRefused) return null;
  return {
    ...tick,
    silverOnly: true,
    concerns: silverRefused,
    fields: [],
    message: inWords(silverRefused, rows),
  };
}

/** New references settle a refusal, but gold going on alone says nothing about silver just refused. */
function unsettled(
  { feedRefusal }: StoredPricing,
  { references }: PublishRequest,
  now: Date,
): StoredPricing['feedRefusal'] {
  if (!references) return feedRefusal;
  const aboutSilverLeftOut = feedRefusal?.silverOnly && references.xagUsd === undefined;
  return aboutSilverLeftOut && !isDelayed(feedRefusal.at, now.getTime()) ? feedRefusal : null;
}

/** A refusal is returned, not thrown, so that the note of a refused tick is committed. */
async function publishInTurn(
  tx: Transaction,
  { now, settings }: Services,
  request: PublishRequest,
  author: Author,
): Promise<PublishResult> {
  await takeLock(tx, 'prices');
  const at = now();
  const today = istanbulDay(at);
  const pricing = await readPricing(tx, settings);
  const stored = await tx.select().from(prices);
  const current = toItems(pricing.rows, stored, today);

  const byFeed = author === 'feed';
  const plan: ReturnType<typeof planFeedTick> =
    byFeed && request.references
      ? planFeedTick(pricing, current, request.references, at.getTime())
      : planPublish(pricing, current, request, at.getTime());
  const outcome = { refusal: refusalOf(plan, request), silverRefused: plan.silverRefused };
  const feedRefusal =
    feedRefusalOf(outcome, request.references, at, pricing.rows) ?? unsettled(pricing, request, at);
  if (outcome.refusal) {
    if (!byFeed) return outcome;
    const tickRefused = pricing.tickRefused || outcome.refusal.details.concerns !== undefined;
    await savePricing(tx, { feedRefusal, tickRefused });
    if (tickRefused !== pricing.tickRefused) tx.announce('prices');
    return outcome;
  }

  const { references, margins, overrides } = plan.pricing;
  const tickRefused = pricing.tickRefused && !request.references;
  await savePricing(tx, { references, margins, overrides, feedRefusal, tickRefused });
  await savePrices(tx, stored, plan.prices, today);
  await tx.insert(publishes).values({ at, byFeed, userId: byFeed ? null : author.id, request });
  await fireAlarms(tx, plan.moves, at);
  tx.announce('prices');
  return outcome;
}

/** Prices, history, the record of who published and the alarms that fire: all of it or none. */
export async function publishPrices(
  services: Services,
  request: PublishRequest,
  author: Author,
): Promise<PublishReply> {
  checkAuthority(request, author);
  const { refusal, silverRefused } = await services.transact((tx) =>
    publishInTurn(tx, services, request, author),
  );
  if (refusal) throw refusal;
  return { ...(await services.board.get()), silverRefused };
}

/** Staff also see why a tick was refused when it was too malformed to plan. */
export async function noteMalformedTick({ db, now }: Services, { details }: Refusal): Promise<void> {
  // An unknown field's name is the sender's own text, of any length and with characters that JSONB refuses.
  const refusal = invalidInput(
    ...(details.fields ?? []).map((problem) => ({
      ...problem,
      field: problem.field.slice(0, MAX_FIELD_NAME_LENGTH).replace(/\p{C}/gu, '?'),
    })),
  );
  await savePricing(db, { feedRefusal: feedRefusalOf({ refusal }, undefined, now()) });
}
