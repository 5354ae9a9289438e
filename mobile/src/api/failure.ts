import type { ErrorDetails, FailureCode } from '@gold-shop/core/api/errors';
import { isAxiosError, type AxiosError } from 'axios';

/** The one shape of a failed request: the server's refusal, or no answer at all. */
export interface Failure extends ErrorDetails {
  code: FailureCode;
}

const hasCode = (value: unknown): value is Failure =>
  typeof value === 'object' && value !== null && 'code' in value && !(value instanceof Error);

function timedOut({ code, request }: AxiosError): boolean {
  // React Native on Android reports OkHttp's call timeout as a network error, with its message as the response.
  const onAndroid = (request as XMLHttpRequest | undefined)?.response === 'timeout';
  return onAndroid || code === 'ECONNABORTED' || code === 'ETIMEDOUT';
}

export function toFailure(error: unknown): Failure {
  if (!isAxiosError(error)) return hasCode(error) ? error : { code: 'internal' };
  if (!error.response) return { code: timedOut(error) ? 'timeout' : 'offline' };
  // Without our error shape, the answer came from a proxy in front of the shop.
  if (hasCode(error.response.data)) return error.response.data;
  return { code: error.response.status === 413 ? 'too_large' : 'unavailable' };
}

/** The shop gave no answer, so the same request may work later. */
export function isUnanswered(error: unknown): boolean {
  return ['offline', 'timeout', 'unavailable'].includes(toFailure(error).code);
}
