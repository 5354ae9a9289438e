import { ERROR_STATUS, type ErrorReply } from '@gold-shop/core/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from './refusal';

// Network errors, and PostgreSQL's classes for a lost connection, a shutdown and too many connections.
const OUTAGE =
  /^(ECONN|ETIMEDOUT|EPIPE|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|08|57P|53)|Connection terminated|timeout exceeded|not queryable/;

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal('too_large', 'The request is larger than this route accepts.');
  if (status === 404) return new Refusal('not_found', 'No such route.');
  if (status < 500) return new Refusal('invalid_input', error.message);

  const cause = (error.cause instanceof Error ? error.cause : error) as NodeJS.ErrnoException;
  return OUTAGE.test(cause.code ?? cause.message)
    ? new Refusal('unavailable', 'The shop is unavailable for a moment. Try again.')
    : new Refusal('internal', 'Something went wrong on the server.');
}

/** Sends any failure as `{code, message, ...details}`. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error);
  const status = ERROR_STATUS[refusal.code];
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  const body: ErrorReply = { code: refusal.code, message: refusal.message, ...refusal.details };
  void reply.code(status).type('application/json').send(JSON.stringify(body));
}
