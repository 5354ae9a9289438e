import type { ErrorCode, ErrorDetails } from '@gold-shop/core/api/errors';
import { describeProblem, problemOf, type FieldProblem } from '@gold-shop/core/common/problems';
import type { z } from 'zod';

/** Thrown anywhere below a route; the client gets `{code, message, ...details}` with the code's status. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

const MAX_FIELDS_REPORTED = 20;

export function invalidInput(...problems: FieldProblem[]): Refusal {
  const fields = problems.slice(0, MAX_FIELDS_REPORTED);
  return new Refusal('invalid_input', `${fields.map((field) => describeProblem(field)).join('; ')}.`, {
    fields,
  });
}

const FORMATS: Record<string, string> = {
  uuid: 'a UUID',
  datetime: 'a time with its zone, such as 2026-12-30T09:30:00Z',
};

/** What a script should have sent, for the mistakes that the app's forms cannot make. */
function expectationOf(issue: z.core.$ZodIssue): string | undefined {
  if (issue.code === 'invalid_value') return `one of: ${issue.values.join(', ')}`;
  if (issue.code === 'invalid_format') return FORMATS[issue.format];
  if (issue.code !== 'invalid_type' || issue.expected === 'int') return undefined;
  if (issue.path.length > 0 && issue.message.endsWith('undefined')) return undefined;
  if (issue.expected === 'array') return 'a list';
  return ['object', 'record'].includes(issue.expected) ? 'a JSON object' : `a ${issue.expected}`;
}

export function invalidBySchema(error: z.ZodError): Refusal {
  const issues = error.issues.slice(0, MAX_FIELDS_REPORTED);
  const sentences = issues.map((issue) => describeProblem(problemOf(issue), expectationOf(issue)));
  return new Refusal('invalid_input', `${sentences.join('; ')}.`, { fields: issues.map(problemOf) });
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw invalidBySchema(result.error);
  return result.data;
}

/** The row, or a 404. Someone else's record reads the same as a missing one. */
export function found<Row>(row: Row | undefined, what: string): Row {
  if (row === undefined) throw new Refusal('not_found', `No such ${what}.`);
  return row;
}
