import type { FieldProblem } from '../common/problems';
import { isInFuture, oldIfInFuture } from './freshness';
import { REFERENCES, type Reference } from './pricing';
import type { Pricing, PublishRequest, References } from './publishSchemas';

type HeldReferences = Pricing['references'];
type HeldReference = NonNullable<HeldReferences[Reference]>;

export function referenceValuesOf(references: HeldReferences): Partial<Record<Reference, number>> {
  return Object.fromEntries(Object.entries(references).map(([name, { value }]) => [name, value]));
}

/** A source's clock running ahead earns no extra freshness. */
export function timeOfReference(reference: HeldReference | undefined): number {
  return reference ? Math.min(Date.parse(reference.asOf), Date.parse(reference.receivedAt)) : 0;
}

const quoteTimeOf = ({ quotedAt, asOf }: HeldReference): string => quotedAt ?? asOf;

const UNKNOWN_TIME = new Date(0).toISOString();

export function withoutFutureTimes(references: HeldReferences, nowMs: number): HeldReferences {
  const corrected = (reference: HeldReference): HeldReference => ({
    ...reference,
    asOf: oldIfInFuture(reference.asOf, nowMs),
    receivedAt: oldIfInFuture(reference.receivedAt, nowMs),
    // Any tick may follow, however far its source lags.
    ...(isInFuture(quoteTimeOf(reference), nowMs) && { quotedAt: UNKNOWN_TIME }),
  });
  return Object.fromEntries(Object.entries(references).map(([name, held]) => [name, corrected(held)]));
}

/** When the newest of the references that `sent` replaces was quoted. Reconfirming does not count. */
function latestQuoteTime(held: HeldReferences, sent: References): number {
  const replaced = REFERENCES.flatMap((name) => (sent[name] === undefined ? [] : (held[name] ?? [])));
  return Math.max(...replaced.map((reference) => Date.parse(quoteTimeOf(reference))));
}

export function timeProblems(held: HeldReferences, sent: References, nowMs: number): FieldProblem[] {
  const time = sent.asOf ?? sent.readAt;
  if (!time) return [];
  const field = sent.asOf ? 'references.asOf' : 'references.readAt';
  if (sent.asOf && isInFuture(time, nowMs)) return [{ field, problem: 'time_ahead' }];
  if (Date.parse(time) < latestQuoteTime(held, sent)) return [{ field, problem: 'time_out_of_order' }];
  // Phones and the database disagree about dates this early, and no source sends one on purpose.
  return Date.parse(time) < 0 ? [{ field, problem: 'invalid' }] : [];
}

function timeOfPublish(held: HeldReferences, sent: References, nowMs: number): number {
  if (sent.asOf) return Date.parse(sent.asOf);
  const readAt = Math.min(nowMs, sent.readAt ? Date.parse(sent.readAt) : nowMs);
  // Without a time of their own the figures are the latest, even after a source whose clock runs ahead.
  return Math.max(readAt, latestQuoteTime(held, sent));
}

export function nextReferences(
  held: HeldReferences,
  { references: sent, prefilled }: PublishRequest,
  nowMs: number,
): HeldReferences {
  if (!sent) return held;
  const asOf = new Date(timeOfPublish(held, sent, nowMs)).toISOString();

  const updated = (old: HeldReference | undefined, value: number): HeldReference => {
    const fresh = { value, asOf, receivedAt: new Date(nowMs).toISOString() };
    if (old?.value !== value) return fresh;
    if (!sent.asOf) return { ...fresh, quotedAt: quoteTimeOf(old) };
    // A lagging source that agrees with a reconfirmed figure does not make it older.
    return timeOfReference(old) > timeOfReference(fresh) ? { ...old, quotedAt: asOf } : fresh;
  };

  const next = { ...held };
  for (const name of REFERENCES) {
    const value = sent[name];
    const overtaken = prefilled?.includes(name) && held[name]?.value !== value;
    if (value === undefined || overtaken) continue;
    if (value === null) delete next[name];
    else next[name] = updated(held[name], value);
  }
  return next;
}
