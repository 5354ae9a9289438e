import type { FastifyBaseLogger } from 'fastify';
import type { Queryable } from './db/database';
import type { Mailer } from './mail/mailer';
import type { Changes } from './runtime/changes';
import type { Jobs } from './runtime/jobs';
import type { Settings } from './settings';

/** What every feature is given. */
export interface Context extends Changes {
  settings: Settings;
  db: Queryable;
  /** The only clock: rules and queries take their time from here, never from Date or SQL's now(). */
  now(): Date;
  log: FastifyBaseLogger;
  jobs: Jobs;
  mailer: Mailer;
}
