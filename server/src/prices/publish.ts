import { istanbulDay } from '@gold-shop/core/common/istanbul';
import { changesBetween, isCorrectedTypo, rowsChangedSince } from '@gold-shop/core/prices/priceEdits';
import { goldBase } from '@gold-shop/core/prices/pricing';
import { describeConcerns, isCoveredBy } from '@gold-shop/core/prices/publishConcerns';
import {
  planFeedTick,
  planPublish,
  type PricingInputs,
  type PublishPlan,
} from '@gold-shop/core/prices/publishPlan';
import type { PublishReply, PublishRequest } from '@gold-shop/core/prices/publishSchemas';
import { referenceValuesOf } from '@gold-shop/core/prices/references';
import { fireAlarms } from '../alarms/fire';
import { takeLock } from '../db/locks';
import { prices, publishes } from '../db/schema/prices';
import { invalidInput, Refusal } from '../http/refusal';
import type { Transaction } from '../runtime/changes';
import type { Services } from '../services';
import { toItems, type StoredPrice } from './board';
import { replaceEdits, saveEdits, withdrawEdit } from './edits';
import { feedRefusalOf, putsPricesInDoubt, refusalLeftAfter, type PublishOutcome } from './feedRefusal';
import { readPricing, savePricing } from './pricingQueries';
import { latestStep, nextStepTime, saveStep } from './steps';
import { savePrices } from './storedPrices';

/** A staff user, or the holder of PUBLISH_KEY. */
type Author = { id: string } | 'feed';

function checkAuthority({ references, ...rest }: PublishRequest, author: Author): void {
  if (author === 'feed' && Object.values(rest).some(Boolean)) {
    throw new Refusal('forbidden', 'PUBLISH_KEY may send references only.');
  }
  if (!references && Object.keys({ ...rest.margins, ...rest.overrides }).length === 0) {
    throw invalidInput({ field: 'references', problem: 'required' });
  }
}

function refusalOf(
  held: PricingInputs,
  { problems, concerns }: PublishPlan,
  request: PublishRequest,
): Refusal | undefined {
  if (problems.length > 0) return invalidInput(...problems);
  const changed = rowsChangedSince(held, request);
  if (changed.length > 0) {
    const current = { margins: held.margins, overrides: held.overrides };
    return new Refusal('record_changed', `Someone else has changed ${changed.join(', ')}.`, { current });
  }
  const { confirm, confirmedConcerns = [] } = request;
  if (confirm || concerns.every((concern) => isCoveredBy(confirmedConcerns, concern))) return undefined;
  const message = `A person must confirm this. ${describeConcerns(concerns, held.rows)}`;
  return new Refusal('confirmation_needed', message, { concerns });
}

/** Stores a plan's prices with their history. What a `userId` changed is recorded, so that it can be withdrawn. */
export async function savePlan(
  tx: Transaction,
  before: { pricing: PricingInputs; stored: StoredPrice[] },
  plan: PublishPlan,
  now: Date,
  userId?: string,
): Promise<void> {
  const latest = await latestStep(tx, now);
  const at = nextStepTime(latest, now);
  const changes = changesBetween(before.pricing, plan.pricing);
  const replaced = await replaceEdits(tx, changes, at);
  const isEdit = userId !== undefined && changes.length > 0;
  if (isEdit) await saveEdits(tx, changes, plan.pricing, { at, userId });

  const references = referenceValuesOf(plan.pricing.references);
  const moment = { at, base: goldBase(references) };
  const changed = await savePrices(tx, before.stored, plan.prices, moment);
  await saveStep(tx, isEdit || replaced.length > 0 ? undefined : latest, moment, changed);

  for (const edit of replaced) if (isCorrectedTypo(edit.change, references)) await withdrawEdit(tx, edit, at);
  tx.announce('prices');
}

/** A refusal is returned, not thrown, so that the note of a refused tick is committed. */
async function publishLocked(
  tx: Transaction,
  { now, settings }: Services,
  request: PublishRequest,
  author: Author,
): Promise<PublishOutcome> {
  await takeLock(tx, 'prices');
  const at = now();
  const pricing = await readPricing(tx, settings);
  const stored = await tx.select().from(prices);
  const current = toItems(pricing.rows, stored, istanbulDay(at));

  const userId = author === 'feed' ? undefined : author.id;
  const tick = userId ? undefined : request.references;
  const plan: ReturnType<typeof planFeedTick> = tick
    ? planFeedTick(pricing, current, tick, at.getTime())
    : planPublish(pricing, current, request, at.getTime());
  const outcome = { refusal: refusalOf(pricing, plan, request), silverRefused: plan.silverRefused };
  const feedRefusal =
    feedRefusalOf(outcome, tick, at, pricing.rows) ??
    refusalLeftAfter(pricing.feedRefusal, request.references, at);
  if (outcome.refusal) {
    if (!tick) return outcome;
    const inDoubt = putsPricesInDoubt(plan);
    await savePricing(tx, { feedRefusal, ...(inDoubt && { tickRefused: true, lastTick: null }) });
    if (inDoubt && !pricing.tickRefused) tx.announce('prices');
    return outcome;
  }

  const { references, margins, overrides } = plan.pricing;
  const tickRefused = pricing.tickRefused && !request.references;
  await savePricing(tx, { references, margins, overrides, feedRefusal, tickRefused, lastTick: tick });
  await savePlan(tx, { pricing, stored }, plan, at, userId);
  await tx.insert(publishes).values({ at, byFeed: !userId, userId, request });
  await fireAlarms(tx, plan.moves, at);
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
    publishLocked(tx, services, request, author),
  );
  if (refusal) throw refusal;
  return { ...(await services.board.get()), silverRefused };
}
