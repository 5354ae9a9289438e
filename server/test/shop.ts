import { users, sessions } from '../src/db/schema/accounts';
import { boardRows } from '../src/db/schema/prices';
import { hashSecret, randomToken } from '../src/runtime/secrets';
import { createShop } from '../src/shop';
import { clientFor, freePort, ok } from './client';
import { startMailbox } from './mailbox';

export const STAFF_EMAIL = 'staff@example.test';
export const PUBLISH_KEY = 'publish-key-for-tests';
/** Gram gold sells at 2,969.31 with these. */
export const REFERENCES = { xauUsd: 2600, usdTry: 35, eurTry: 36.5, xagUsd: 30 };

/** Real time, which a test can push forward or set. */
export function createClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    advance: (ms) => void (offset += ms),
    set: (instant) => void (offset = new Date(instant).getTime() - Date.now()),
  };
}

/** The real server on loopback, with a real SMTP listener. Two servers can share a clock and a mailbox. */
export async function startShop(
  testDatabase,
  { settings, clock = createClock(), mailbox: sharedMailbox, webAppDir } = {},
) {
  const mailbox = sharedMailbox ?? (await startMailbox());
  const port = settings?.port ?? (await freePort());
  const url = `http://127.0.0.1:${port}`;
  const database = await testDatabase.connect();
  const shop = await createShop(
    {
      demo: false,
      host: '127.0.0.1',
      port,
      publicUrl: url,
      dataDir: '',
      staffEmails: [STAFF_EMAIL],
      smtpUrl: mailbox.url,
      mailFrom: 'shop@example.test',
      publishKey: PUBLISH_KEY,
      maxMovePct: 5,
      // So that no test depends on how fast a changed board loads.
      boardPatienceMs: 2000,
      trustedProxies: [],
      // So that no test depends on how fast a changed board loads.
      boardPatienceMs: 2000,
      logLevel: process.env.TEST_LOG_LEVEL ?? 'silent',
      ...settings,
    },
    database,
    { now: clock.now, webAppDir },
  );
  await shop.listen();
  const { db } = database;

  /** A session made in the database, for tests that are not about signing in. No jump of the clock ends it. */
  const signedIn = async (email) => {
    const token = randomToken();
    const createdAt = clock.now();
    const [user] = await db
      .insert(users)
      .values({ email, createdAt })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning();
    const lastUsedAt = new Date('2100-01-01');
    await db
      .insert(sessions)
      .values({ tokenHash: hashSecret(token), userId: user.id, createdAt, lastUsedAt });
    return { ...clientFor(url, token), userId: user.id, email };
  };
  const staff = await signedIn(STAFF_EMAIL);

  return {
    url,
    db,
    clock,
    mailbox,
    routes: shop.routes,
    services: shop.services,
    visitor: clientFor(url),
    feed: clientFor(url, PUBLISH_KEY),
    staff,
    signedIn,
    publish: (change = { references: REFERENCES }) =>
      ok(staff.post('/staff/prices', { confirm: true, ...change })),
    /** Adds or changes a board row, as data alone. */
    saveRow: (row) =>
      shop.services.transact(async (tx) => {
        await tx.insert(boardRows).values(row).onConflictDoUpdate({ target: boardRows.id, set: row });
        tx.announce('prices');
      }),
    runJobs: () => shop.services.jobs.runAll(),
    async close() {
      await shop.close();
      await database.close();
      if (!sharedMailbox) await mailbox.close();
    },
  };
}
