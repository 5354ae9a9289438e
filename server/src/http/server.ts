import Fastify, { LogController, type FastifyReply } from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { loggerOptions } from '../runtime/logging';
import { isHttps, type Settings } from '../settings';
import type { Api } from './api';
import { sendError } from './errors';
import { standardHeadersOf } from './headers';
import { invalidBySchema, Refusal } from './refusal';

const JSON_BODY_LIMIT = 512 * 1024;
const CLOSING_GRACE_MS = 15_000;

/** Says once that a proxy seems to be missing from the settings: all customers then share one sign-in limit. */
function warnOfUntrustedProxy(app: Api): void {
  let warned = false;
  app.addHook('onRequest', (request, _reply, done) => {
    if (
      !warned &&
      request.method === 'POST' &&
      request.headers['x-forwarded-for'] &&
      request.ips?.length === 1
    ) {
      warned = true;
      app.log.warn('X-Forwarded-For was ignored. If your proxy sent it, add its address to TRUSTED_PROXIES.');
    }
    done();
  });
}

/** Scripts often send the JSON content type with every call, also those that have no body. */
function acceptJsonOrNothing(app: Api): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );
  app.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (request, body, done) =>
    done(
      body.length === 0 || request.is404
        ? null
        : new Refusal('invalid_input', 'Send the body as JSON, with Content-Type: application/json.'),
    ),
  );
}

/** Lets the requests under way finish. Their kept-alive connections would otherwise stay for another minute. */
export async function closeHttpServer(app: Api): Promise<void> {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), CLOSING_GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

/** Fastify with the shop's validation, error shape and headers, and no routes yet. */
export function createHttpServer(settings: Settings, now: () => Date): Api {
  const standardHeaders = standardHeadersOf(settings.publicUrl, now);
  const setHeaders = (reply: FastifyReply): FastifyReply =>
    reply.headers(standardHeaders(reply.getHeader('cache-control')));
  const app = Fastify({
    logger: loggerOptions(settings.logLevel),
    // Request logs would contain IP addresses and search terms.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies.length > 0 && [...settings.trustedProxies],
    bodyLimit: JSON_BODY_LIMIT,
    requestTimeout: 120_000,
    forceCloseConnections: 'idle',
    return503OnClosing: false,
    // These happen before routing, so no hook runs for them.
    frameworkErrors: (error, request, reply) => sendError(error, request, setHeaders(reply)),
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const result = schema.safeParse(input);
    return result.success ? { value: result.data } : { error: invalidBySchema(result.error) };
  });
  acceptJsonOrNothing(app);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'No such route.');
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    void setHeaders(reply);
    done();
  });
  if (isHttps(settings.publicUrl)) warnOfUntrustedProxy(app);
  return app;
}
