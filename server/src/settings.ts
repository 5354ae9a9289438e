import { resolve } from 'node:path';
import { emailField } from '@gold-shop/core/accounts/schemas';
import { z } from 'zod';
import { StartupError } from './startupError';

export interface GatewaySettings {
  url: string;
  clientId: string;
  storeKey: string;
  apiUser: string;
  apiPassword: string;
}

export interface Settings {
  demo: boolean;
  host: string;
  port: number;
  /** An origin, without a trailing slash. */
  publicUrl: string;
  databaseUrl?: string;
  dataDir: string;
  staffEmails: readonly string[];
  smtpUrl: string;
  mailFrom: string;
  /** How many e-mails are sent at once. */
  smtpConnections?: number;
  /** A customer account with a fixed code, for the phone stores' reviewers. */
  reviewAccount?: { email: string; code: string };
  publishKey?: string;
  /** Absent: online payment is off. */
  gateway?: GatewaySettings;
  maxMovePct: number;
  /** How long GET /prices waits for a changed board to load, before it sends the last one. */
  boardPatienceMs?: number;
  /** Addresses whose X-Forwarded-For is believed. */
  trustedProxies: readonly string[];
  logLevel: string;
}

export function isLoopback(hostname: string): boolean {
  return ['localhost', '[::1]', '::1'].includes(hostname) || /^127(\.\d+){3}$/.test(hostname);
}

export const isHttps = (address: string): boolean => new URL(address).protocol === 'https:';

const urlOf = (...protocols: string[]): z.ZodString =>
  z.string().refine((text) => URL.canParse(text) && protocols.includes(new URL(text).protocol), {
    error: `must be an address starting with ${protocols.map((protocol) => `${protocol}//`).join(' or ')}`,
    abort: true,
  });

const origin = urlOf('https:', 'http:')
  .refine(
    (text) => isHttps(text) || isLoopback(new URL(text).hostname),
    'must use https unless it is loopback',
  )
  .refine((text) => new URL(text).href === `${new URL(text).origin}/`, 'must be an origin, with no path')
  .transform((text) => new URL(text).origin);

const commaList = z.string().transform((text) =>
  text
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean),
);

const databaseEnvironment = z.object({
  DATABASE_URL: urlOf('postgres:', 'postgresql:').optional(),
  DATA_DIR: z.string().default('data'),
});

const LOOPBACK_RANGES = ['127.0.0.0/8', '::1'];
const proxyRange = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be IP addresses or ranges, or none')
  .refine((range) => !range.endsWith('/0'), 'must not cover every address');

const environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(1).max(65_535).default(3000),
  PUBLIC_URL: origin,
  STAFF_EMAILS: commaList.refine(
    (emails) => emails.length > 0 && emails.every((email) => emailField.safeParse(email).success),
    'must be e-mail addresses separated by commas',
  ),
  SMTP_URL: urlOf('smtp:', 'smtps:').refine(
    (text) => !/%(?![0-9a-f]{2})/i.test(text),
    'must write a % in the user or password as %25',
  ),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must hold an e-mail address'),
  SMTP_CONNECTIONS: z.coerce.number('must be a whole number from 1 to 100').int().min(1).max(100).optional(),
  PUBLISH_KEY: z.string().min(16, 'must have at least 16 characters').optional(),
  MAX_MOVE_PCT: z.coerce.number('must be a number').positive('must be above zero').default(5),
  TRUSTED_PROXIES: commaList
    .transform((ranges) => ranges.filter((range) => range !== 'none'))
    .pipe(z.array(proxyRange))
    .optional(),
  LOG_LEVEL: z
    .enum(['error', 'warn', 'info', 'silent'], 'must be error, warn, info or silent')
    .default('info'),
});

const gatewayEnvironment = z.object({
  GATEWAY_URL: origin,
  GATEWAY_CLIENT_ID: z.string(),
  GATEWAY_STORE_KEY: z.string(),
  GATEWAY_API_USER: z.string(),
  GATEWAY_API_PASSWORD: z.string(),
});

const reviewEnvironment = z.object({
  REVIEW_EMAIL: z
    .string()
    .refine((email) => emailField.safeParse(email).success, 'must be an e-mail address'),
  REVIEW_CODE: z.string().regex(/^\d{6}$/, 'must be 6 digits'),
});

type Environment = Record<string, string | undefined>;

function parse<Schema extends z.ZodType>(schema: Schema, env: Environment): z.output<Schema> {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim()));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const issue = result.error.issues[0];
  const name = String(issue?.path[0]);
  throw new StartupError(name in given ? `${name} ${issue?.message}.` : `${name} is not set.`);
}

const noneIsSet = (schema: z.ZodObject, env: Environment): boolean =>
  Object.keys(schema.shape).every((name) => !env[name]?.trim());

function readReviewAccount(env: Environment, staffEmails: readonly string[]): Settings['reviewAccount'] {
  if (noneIsSet(reviewEnvironment, env)) return undefined;
  const values = parse(reviewEnvironment, env);
  const email = emailField.parse(values.REVIEW_EMAIL);
  if (staffEmails.includes(email)) throw new StartupError('REVIEW_EMAIL must not be one of STAFF_EMAILS.');
  return { email, code: values.REVIEW_CODE };
}

function readGateway(env: Environment): GatewaySettings | undefined {
  if (noneIsSet(gatewayEnvironment, env)) return undefined;
  const values = parse(gatewayEnvironment, env);
  return {
    url: values.GATEWAY_URL,
    clientId: values.GATEWAY_CLIENT_ID,
    storeKey: values.GATEWAY_STORE_KEY,
    apiUser: values.GATEWAY_API_USER,
    apiPassword: values.GATEWAY_API_PASSWORD,
  };
}

export function readDatabaseSettings(env: Environment): Pick<Settings, 'databaseUrl' | 'dataDir'> {
  const values = parse(databaseEnvironment, env);
  return { databaseUrl: values.DATABASE_URL, dataDir: resolve(values.DATA_DIR) };
}

/** A real shop's settings. The first missing or wrong one is named in a StartupError. */
export function readSettings(env: Environment): Settings {
  const values = parse(environment, env);
  const staffEmails = values.STAFF_EMAILS.map((email) => emailField.parse(email));
  return {
    demo: false,
    host: values.HOST,
    port: values.PORT,
    publicUrl: values.PUBLIC_URL,
    ...readDatabaseSettings(env),
    staffEmails,
    reviewAccount: readReviewAccount(env, staffEmails),
    smtpUrl: values.SMTP_URL,
    smtpConnections: values.SMTP_CONNECTIONS,
    mailFrom: values.MAIL_FROM,
    publishKey: values.PUBLISH_KEY,
    gateway: readGateway(env),
    maxMovePct: values.MAX_MOVE_PCT,
    // The server speaks no TLS, so an https address means a proxy, most often on this machine.
    trustedProxies: values.TRUSTED_PROXIES ?? (isHttps(values.PUBLIC_URL) ? LOOPBACK_RANGES : []),
    logLevel: values.LOG_LEVEL,
  };
}
