import type { z } from 'zod';

/** Why a field was refused. The API sends the code and this English text; the app translates the code. */
const PROBLEM_TEXTS = {
  required: 'is required',
  invalid: 'is not valid',
  unknown: 'is not known',
  not_a_number: 'must be a number',
  whole_number: 'must be a whole number',
  too_many_decimals: 'takes at most {limit} decimals',
  not_positive: 'must be above zero',
  too_small: 'must be at least {limit}',
  too_big: 'must be at most {limit}',
  too_short: 'needs at least {limit} characters',
  too_long: 'takes at most {limit} characters',
  too_many: 'takes at most {limit} entries',
  email: 'must be an e-mail address',
  sign_in_code: 'must be six digits',
  phone: 'must be a Turkish phone number',
  iban: 'must be a valid Turkish IBAN',
  tax_number: 'must be 10 digits, or 11 for a sole trader',
  mersis_number: 'must be 16 digits',
  kep_address: 'must be an address that ends in kep.tr',
  province: 'must be one of the 81 provinces',
  postcode: 'must be five digits',
  time_of_day: 'must be a time such as 09:30',
  closes_before_opening: 'must differ from the opening time',
  day: 'must be a day such as 2026-12-31',
  ends_before_start: 'must not be before the first day',
  buy_above_sell: 'must not be above sell',
  price_rounds_to_zero: 'would make a price zero',
  time_ahead: "is more than 30 seconds ahead of the server's clock",
  time_out_of_order: 'is before that of the previous references',
  currency_not_quoted: 'may be USD only for the ounce',
  duplicate_size: 'is listed twice',
  size_needed: 'must hold a size for a visible bracelet',
  size_not_allowed: 'is for bracelets only',
} as const;
export type Problem = keyof typeof PROBLEM_TEXTS;

export interface FieldProblem {
  /** A dotted path such as `sizes.0.stock`. */
  field: string;
  problem: Problem;
  limit?: number;
}

export const isProblem = (text: string): text is Problem => Object.hasOwn(PROBLEM_TEXTS, text);

/** Options for a zod check that fails with a named problem. */
export function failsAs(
  problem: Problem,
  ...path: (string | number)[]
): { error: Problem; path: typeof path } {
  return { error: problem, path };
}

export function problemOf(issue: z.core.$ZodIssue): FieldProblem {
  const path = issue.code === 'unrecognized_keys' ? [...issue.path, issue.keys[0]] : issue.path;
  return { field: path.map(String).join('.'), ...classify(issue) };
}

function classify(issue: z.core.$ZodIssue): Omit<FieldProblem, 'field'> {
  if (isProblem(issue.message)) {
    const limit: unknown = issue.code === 'custom' ? issue.params?.limit : undefined;
    return typeof limit === 'number' ? { problem: issue.message, limit } : { problem: issue.message };
  }
  switch (issue.code) {
    case 'invalid_type':
      if (/received (undefined|null)$/.test(issue.message)) return { problem: 'required' };
      if (issue.expected === 'int') return { problem: 'whole_number' };
      return { problem: issue.expected === 'number' ? 'not_a_number' : 'invalid' };
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'number') {
        return limit === 0 && !issue.inclusive
          ? { problem: 'not_positive' }
          : { problem: 'too_small', limit };
      }
      return limit <= 1 ? { problem: 'required' } : { problem: 'too_short', limit };
    }
    case 'too_big': {
      const limit = Number(issue.maximum);
      if (issue.origin === 'string') return { problem: 'too_long', limit };
      return { problem: issue.origin === 'array' ? 'too_many' : 'too_big', limit };
    }
    case 'invalid_value':
    case 'invalid_key':
    case 'unrecognized_keys':
      return { problem: 'unknown' };
    default:
      return { problem: 'invalid' };
  }
}

export function describeProblem({ field, problem, limit }: FieldProblem, expected?: string): string {
  const text = expected ? `must be ${expected}` : PROBLEM_TEXTS[problem].replace('{limit}', String(limit));
  return `${field || 'The request'} ${text}`;
}
