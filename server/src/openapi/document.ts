// Only `npm run docs:api` and the tests load this; a running shop never does.
import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { drizzle } from 'drizzle-orm/node-postgres';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import project from '../../../package.json' with { type: 'json' };
import type { Api } from '../http/api';
import type { Settings } from '../settings';
import { createShop } from '../shop';
import { ACCEPTED_BEARERS, errorSchema, SECURITY_SCHEMES } from './components';
import { NOT_JSON, replyOf } from './notJson';

export const DOCUMENT_FILE = new URL('../../../docs/openapi.json', import.meta.url);

const ORIGIN = 'https://shop.example.com';

/** Of a shop that is never started. It has a bank, so that the payment routes exist. */
const SETTINGS: Settings = {
  demo: false,
  host: '',
  port: 0,
  publicUrl: ORIGIN,
  dataDir: '',
  staffEmails: [],
  smtpUrl: 'smtp://mail.example.com',
  mailFrom: '',
  gateway: { url: 'https://bank.example.com', clientId: '', storeKey: '', apiUser: '', apiPassword: '' },
  maxMovePct: 0,
  trustedProxies: [],
  logLevel: 'silent',
};

/** Adds what routes do not repeat: who may call them, the error shape, and bodies that are not JSON. */
const describeRoute: SwaggerTransform = (input) => {
  const { url, route } = input;
  const schema = { ...input.schema, ...NOT_JSON[`${route.method} ${url}`] };
  return jsonSchemaTransform({
    ...input,
    schema: {
      ...schema,
      tags: url.split('/').slice(1, 2),
      security: ACCEPTED_BEARERS[route.config?.access ?? 'public'].map((name) => ({ [name]: [] })),
      response: {
        ...(schema.response as object),
        default: replyOf('A refusal or a failure', 'application/json', errorSchema),
      },
    },
  });
};

/** Leaves out what tells a reader nothing, and the claim that a reply will never gain a field. */
function concise(this: Record<string, unknown>, key: string, value: unknown): unknown {
  // Each named schema is written a second time for requests, and reads the same there.
  if (key === '$ref') return String(value).replace(/Input$/, '');
  const repeatsFormat = key === 'pattern' && 'format' in this;
  const isNoLimit = typeof value === 'number' && Math.abs(value) === Number.MAX_SAFE_INTEGER;
  const isTwin = key.endsWith('Input') && key.replace(/Input$/, '') in this;
  const closesObject = key === 'additionalProperties' && value === false;
  return repeatsFormat || isNoLimit || isTwin || closesObject ? undefined : value;
}

async function watchRoutes(app: Api): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: project.name, version: project.version, description: project.description },
      servers: [{ url: '{PUBLIC_URL}', variables: { PUBLIC_URL: { default: ORIGIN } } }],
      components: { securitySchemes: SECURITY_SCHEMES },
    },
    transform: describeRoute,
    transformObject: jsonSchemaTransformObject,
  });
}

/** A real shop's API, from the schemas that its routes check requests and write replies with. */
export async function describeApi(): Promise<string> {
  const unconnected = { db: drizzle.mock({ casing: 'snake_case' }), close: async (): Promise<void> => {} };
  const shop = await createShop(SETTINGS, unconnected, { beforeRoutes: watchRoutes });
  await shop.app.ready();
  const document = shop.app.swagger();
  await shop.close();
  return `${JSON.stringify(document, concise, 2)}\n`;
}
