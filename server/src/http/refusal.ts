import type { ErrorCode, ErrorDetails } from '@gold-shop/core/api/errors';
import { describeProblem, problemOf, type FieldProblem } from '@gold-shop/core/api/problems';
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
  return new Refusal('invalid_input', `${fields.map(describeProblem).join('; ')}.`, { fields });
}

export function invalidBySchema(error: z.ZodError): Refusal {
  return invalidInput(...error.issues.slice(0, MAX_FIELDS_REPORTED).map(problemOf));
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
