import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import type { Merge, Versions } from './mergeEdits';

/** A save that was refused because the record had changed, with the values that the form now holds. */
export type Conflict<Values> = Versions<Values> & { merged: Values };

export interface ConflictState<Values> {
  conflict?: Conflict<Values>;
  /** For the `Screen`: a conflict scrolls it to the top, where its banner goes. */
  scrollRef: RefObject<ScrollView | null>;
}

/** `mergeWith` makes the server's current values the form's defaults, and keeps what was typed since `base`. */
export function useEditConflict<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  merge: Merge<Values>,
): ConflictState<Values> & { mergeWith(current: Values, base?: Values): void } {
  const [conflict, setConflict] = useState<Conflict<Values>>();
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (conflict) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [conflict]);

  const mergeWith = (current: Values, base = form.formState.defaultValues as Values): void => {
    const versions = { base, typed: structuredClone(form.getValues()), current };
    const merged = merge(versions);
    form.reset(current);
    form.reset(merged, { keepDefaultValues: true });
    setConflict({ ...versions, merged });
  };

  return { conflict, scrollRef, mergeWith };
}
