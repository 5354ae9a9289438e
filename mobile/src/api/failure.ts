import type { ErrorDetails, FailureCode } from '@gold-shop/core/api/errors';
import { isAxiosError } from 'axios';

/** The one shape of a failed request: the server's refusal, or no answer at all. */
export interface Failure extends ErrorDetails {
  code: FailureCode;
}

const hasCode = (value: unknown): value is Failure =>
  typeof value === 'object' && value !== null && 'code' in value && !(value instanceof Error);

export function toFailure(error: unknown): Failure {
  if (!isAxiosError(error)) return hasCode(error) ? error : { code: 'internal' };
  if (!error.response)
    return { code: error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT' ? 'timeout' : 'offline' };
  // Without our error shape, the answer came from a proxy in front of the shop.
  if (hasCode(error.response.data)) return error.response.data;
  return { code: error.response.status === 413 ? 'too_large' : 'unavailable' };
}

/** The shop gave no answer, so the same request may work later. */
export function isUnanswered(error: unknown): boolean {
  return ['offline', 'timeout', 'unavailable'].includes(toFailure(error).code);
}
