import { isPastTarget } from '@gold-shop/core/alarms/alarmRules';
import { alarmInputSchema, type AlarmCondition } from '@gold-shop/core/alarms/schemas';
import type { Currency, ItemId } from '@gold-shop/core/prices/items';
import { useEffect, useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import {
  isSameValue,
  mapVersions,
  mergeFields,
  mergeValue,
  type Merge,
} from '../../components/form/mergeEdits';
import { useEditConflict } from '../../components/form/useEditConflict';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useWatchedPrice } from './useWatchedPrice';

export type AlarmDraft = Omit<AlarmCondition, 'target'> & { target: number | null };

export interface AlarmForm {
  form: UseFormReturn<AlarmDraft, unknown, AlarmCondition>;
  draft: AlarmDraft;
  /** The draft, once it is an alarm that could be saved. */
  complete: AlarmCondition | undefined;
  /** The live figure that the draft watches, and whether it is past the target already. */
  price: number | undefined;
  isPast: boolean;
  change(fields: Partial<AlarmDraft>): void;
  watchInstead(itemId: ItemId, currency: Currency): void;
  /** Takes in an edit that was made elsewhere, and keeps what was typed. */
  mergeWith(current: AlarmDraft): void;
}

// A target belongs to its item and currency, so the three are merged as one.
const mergeDrafts: Merge<AlarmDraft> = (versions) => ({
  ...mergeFields(versions),
  ...mergeValue(mapVersions(versions, ({ itemId, currency, target }) => ({ itemId, currency, target }))),
});

/** Until the user changes something, the form follows `initial`. */
export function useAlarmForm(initial: AlarmDraft): AlarmForm {
  const form = useSchemaForm<AlarmDraft, AlarmCondition>(alarmInputSchema, initial);
  const draft = { ...initial, ...useWatch({ control: form.control }) };
  const complete = alarmInputSchema.safeParse(draft).data;
  const price = useWatchedPrice(draft);
  const targetsSetAside = useRef(new Map<string, number | null>());
  const { mergeWith } = useEditConflict(form, mergeDrafts);
  const { isDirty, defaultValues } = form.formState;

  useEffect(() => {
    if (!isDirty && !isSameValue(initial, defaultValues)) form.reset(initial);
  }, [form, initial, defaultValues, isDirty]);

  const change = (fields: Partial<AlarmDraft>): void => {
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    for (const [name, value] of Object.entries(fields))
      form.setValue(name as keyof AlarmDraft, value, options);
  };

  return {
    form,
    draft,
    complete,
    price,
    isPast: complete !== undefined && price !== undefined && isPastTarget(complete, price),
    change,
    mergeWith,
    // A target means nothing for another price. It comes back if the user does.
    watchInstead(itemId, currency) {
      targetsSetAside.current.set(draft.itemId + draft.currency, draft.target);
      change({ itemId, currency, target: targetsSetAside.current.get(itemId + currency) ?? null });
    },
  };
}
