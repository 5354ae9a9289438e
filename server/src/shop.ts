import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from './db/database';
import { FEATURES } from './features';
import { guardRoutes, type RouteEntry } from './http/access';
import type { Api } from './http/api';
import { replayRepeatedWrites } from './http/idempotency';
import { explainListenError } from './http/port';
import { closeHttpServer, createHttpServer } from './http/server';
import { serveWebApp } from './http/webApp';
import { createMailer, type Mailer } from './mail/mailer';
import { WEB_APP_DIR } from './paths';
import { trackChanges } from './runtime/changes';
import { createJobs } from './runtime/jobs';
import { createServices, type Services } from './services';
import type { Settings } from './settings';

interface Shop {
  app: Api;
  services: Services;
  routes: readonly RouteEntry[];
  listen(): Promise<void>;
  /** Finishes the requests and jobs under way. The caller closes the database it opened. */
  close(): Promise<void>;
}

interface ShopOptions {
  now?: () => Date;
  webAppDir?: string;
  /** In place of SMTP: the demo's on-screen mailbox. */
  mailer?: Mailer;
  /** For a plugin that must see every route, such as the one that writes the OpenAPI document. */
  beforeRoutes?(app: Api): Promise<void>;
}

const MAINTENANCE_INTERVAL_MS = 5 * 60_000;

export async function createShop(
  settings: Settings,
  database: Database,
  {
    now = () => new Date(),
    webAppDir = WEB_APP_DIR,
    mailer = createMailer(settings),
    beforeRoutes,
  }: ShopOptions = {},
): Promise<Shop> {
  const app = createHttpServer(settings, now);
  const { db, maintain } = database;
  const jobs = createJobs(app.log);
  const services = createServices({
    settings,
    db,
    now,
    log: app.log,
    jobs,
    mailer,
    ...(await trackChanges(database)),
  });
  if (maintain) jobs.every('database upkeep', MAINTENANCE_INTERVAL_MS, maintain);

  await beforeRoutes?.(app);
  const routes = guardRoutes(app, services);
  replayRepeatedWrites(app, services);
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: { summary: 'Ready to serve', response: { 200: z.object({ ok: z.boolean() }) } },
    },
    async () => {
      await db.execute(sql`select 1`);
      return { ok: true };
    },
  );
  for (const register of FEATURES) await register(app, services);
  await serveWebApp(app, webAppDir);

  return {
    app,
    services,
    routes,
    async listen() {
      await app
        .listen({ host: settings.host, port: settings.port })
        .catch((error: unknown) => explainListenError(error, settings));
      jobs.start();
    },
    async close() {
      await closeHttpServer(app);
      await jobs.stop();
      mailer.close();
    },
  };
}
