import { isProblem, problemOf, type FieldProblem } from '@gold-shop/core/common/problems';
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { toFailure } from '../../api/failure';
import type { Words } from '../../i18n/useWords';
import { problemText } from '../failureText';

// The problem is stored untranslated, so that an error on screen follows a change of language.
const toFieldError = ({ problem, limit }: FieldProblem): FieldError => ({
  type: problem,
  message: limit?.toString(),
});

export function fieldErrorText(words: Words, error: FieldError | undefined): string | undefined {
  if (!error?.type) return undefined;
  const problem = isProblem(error.type) ? error.type : 'invalid';
  return problemText(words, { problem, limit: error.message ? Number(error.message) : undefined });
}

/** A form checked by the same schema as the server. `toInput` maps the form's values where the two differ. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output>,
  defaultValues: Values,
  toInput: (values: Values) => unknown = (values) => values,
): UseFormReturn<Values, unknown, Output> {
  return useForm<Values, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver(values) {
      const result = schema.safeParse(toInput(values));
      if (result.success) return { values: result.data, errors: {} };
      const errors: FieldErrors<Values> = {};
      for (const problem of result.error.issues.map(problemOf)) {
        if (!get(errors, problem.field)) set(errors, problem.field, toFieldError(problem));
      }
      return { values: {}, errors };
    },
  });
}

/** Puts the server's refusals beside their fields. */
export function showRefusedFields<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError'>,
  error: unknown,
): void {
  for (const problem of toFailure(error).fields ?? [])
    form.setError(problem.field as Path<Values>, toFieldError(problem));
}
