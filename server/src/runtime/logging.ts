import type { FastifyServerOptions } from 'fastify';

interface LoggedError {
  type: string;
  message: string;
  stack: string;
  [field: string]: unknown;
}

// Database and SMTP messages quote parameters and addresses, so only an error's kind and place are logged.
function describeError(error: Error): LoggedError {
  const root = (error.cause instanceof Error ? error.cause : error) as NodeJS.ErrnoException;
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => /^ {4}at /.test(line));
  const isBug = error instanceof TypeError || error instanceof ReferenceError || error instanceof RangeError;
  return {
    type: root.constructor.name,
    message: isBug ? error.message : (root.code ?? ''),
    stack: frames.join('\n'),
  };
}

export function loggerOptions(level: string): FastifyServerOptions['logger'] {
  return { level, serializers: { err: describeError } };
}
