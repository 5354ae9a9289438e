import type { FieldProblem } from '@gold-shop/core/common/problems';
import { toFailure } from '../api/failure';
import type { Words } from '../i18n/useWords';

/** Anything a request threw or returned as its error, in the app's language. */
export function failureText({ t }: Words, error: unknown): string {
  const { code, name, available, orderNumbers } = toFailure(error);
  const orders = orderNumbers?.map((number) => `#${number}`).join(', ');
  // A newer server may refuse with a code this build has no text for.
  return t(`errors.${code}`, { name, available, orders, defaultValue: t('errors.internal') });
}

export function problemText({ t, format }: Words, { problem, limit }: Omit<FieldProblem, 'field'>): string {
  return t(`problems.${problem}`, {
    limit: limit === undefined ? '' : format.number(limit),
    defaultValue: t('problems.invalid'),
  });
}
