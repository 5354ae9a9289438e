import type { FieldProblem } from '@gold-shop/core/common/problems';
import type { ItemId } from '@gold-shop/core/prices/items';
import { planPublish, type PublishPlan } from '@gold-shop/core/prices/publishPlan';
import type { PublishRequest } from '@gold-shop/core/prices/publishSchemas';
import { useState } from 'react';
import { useServerClock } from '../../api/serverClock';
import { problemText } from '../../components/failureText';
import type { LivePricing } from '../../components/pricing/usePricing';
import { useWords } from '../../i18n/useWords';
import { inForce, seenAgain, withExpected, withoutPublished } from './draftConflicts';
import {
  EMPTY_DRAFT,
  readDraft,
  reconfirmation,
  renewsSilver,
  type ItemDraft,
  type PublishDraft,
} from './publishDraft';

export interface PublishForm extends LivePricing {
  draft: PublishDraft;
  request: PublishRequest;
  reconfirmation?: PublishRequest;
  plan: PublishPlan;
  problems: FieldProblem[];
  renewsSilver: boolean;
  hasChanges: boolean;
  /** Problems stay quiet until the first attempt, since every half-typed figure is one. */
  attempted: boolean;
  hasProblemIn(id: ItemId): boolean;
  errorAt(field: string): string | undefined;
  edit(change: Partial<PublishDraft>): void;
  editItem(id: ItemId, change: ItemDraft): void;
  markAttempted(): void;
  /** Anything typed since this render is kept. */
  markPublished(): void;
  /** The person has been told of a colleague's change, so the next publish may replace it. */
  markConflictSeen(): void;
}

// Rounded up, so a reference counts as late a little early rather than a little after.
const CLOCK_STEP_MS = 5000;

/** What the person has typed, laid over the live pricing, with the plan that publishing it would carry out. */
export function usePublishForm(live: LivePricing): PublishForm {
  const words = useWords();
  const [{ draft, edits, pricing }, setState] = useState({
    draft: EMPTY_DRAFT,
    edits: 0,
    pricing: live.pricing,
  });
  if (pricing !== live.pricing)
    setState({ draft: withoutPublished(draft, pricing, live.pricing), edits, pricing: live.pricing });
  const setDraft = (change: (current: PublishDraft, editsSoFar: number) => PublishDraft): void =>
    setState((state) => ({ ...state, draft: change(state.draft, state.edits), edits: state.edits + 1 }));
  const [attempted, setAttempted] = useState(false);
  const nowMs = useServerClock((now) => Math.ceil(now / CLOCK_STEP_MS) * CLOCK_STEP_MS);

  const { request, problems: typingProblems } = readDraft(live.pricing, draft, nowMs);
  const plan = planPublish(live.pricing, live.prices, request, nowMs);
  const problems = [...typingProblems, ...plan.problems];

  return {
    ...live,
    draft,
    request: withExpected(request, draft, live.pricing),
    reconfirmation: reconfirmation(live.pricing, draft, nowMs),
    plan,
    problems,
    renewsSilver: renewsSilver(live.pricing, draft, nowMs),
    hasChanges: problems.length > 0 || Object.keys(request).length > 0,
    attempted,
    hasProblemIn: (id) => problems.some(({ field }) => field.includes(`.${id}.`)),
    errorAt(field) {
      const problem = attempted && problems.find((candidate) => candidate.field === field);
      return problem ? problemText(words, problem) : undefined;
    },
    edit: (change) => setDraft((current) => ({ ...current, ...change })),
    editItem: (id, change) =>
      setDraft(({ items, ...rest }) => ({
        ...rest,
        items: {
          ...items,
          [id]: { ...items[id], ...change, seen: items[id]?.seen ?? inForce(live.pricing, id) },
        },
      })),
    markAttempted: () => setAttempted(true),
    markPublished() {
      setDraft((current, editsSoFar) => (editsSoFar === edits ? EMPTY_DRAFT : seenAgain(current)));
      setAttempted(false);
    },
    markConflictSeen: () => setDraft(seenAgain),
  };
}
