import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { onTestFinished } from 'vitest';
import { clientFor, freePort, ok } from './client';
import { createPostgresDatabase, onPostgres } from './database';
import { startMailbox } from './mailbox';
import { PUBLISH_KEY, REFERENCES, STAFF_EMAIL } from './shop';
import { signInByMail } from './signIn';

const CLI = fileURLToPath(new URL('../src/cli.ts', import.meta.url));
// As a loader, tsx leaves the command in one process, so a signal reaches the server itself.
const LOADER = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

/** Runs `gold-shop ...args` from source, with only the given settings. `exited` resolves to `{code, output}`. */
export function runCommand(args, { env, cwd }) {
  const child = spawn(process.execPath, ['--import', LOADER, CLI, ...args], {
    cwd,
    env: { PATH: process.env.PATH, TMPDIR: tmpdir(), ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  const exited = once(child, 'close').then(([code]) => ({ code, output }));
  return { child, exited, output: () => output };
}

async function untilHealthy(url, { child, exited }) {
  while (child.exitCode === null && child.signalCode === null) {
    const reply = await clientFor(url)
      .get('/health')
      .catch(() => undefined);
    if (reply?.status === 200) return;
    await sleep(100);
  }
  throw new Error(`gold-shop serve ended before it was ready: ${(await exited).output}`);
}

/**
 * A real `gold-shop serve` process with a database and a mailbox of its own, all removed after the test.
 * It keeps its port and data across `kill` or `stop` and `start`, so clients stay usable.
 */
export async function startShopProcess(settings = {}) {
  const cwd = await mkdtemp(join(tmpdir(), 'gold-shop-'));
  const mailbox = await startMailbox();
  const postgres = onPostgres ? await createPostgresDatabase() : undefined;
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    PORT: String(port),
    PUBLIC_URL: url,
    DATABASE_URL: postgres?.url,
    DATA_DIR: join(cwd, 'data'),
    STAFF_EMAILS: STAFF_EMAIL,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'shop@example.test',
    PUBLISH_KEY,
    ...settings,
  };

  let running;
  const end = (signal) => {
    running.child.kill(signal);
    return running.exited;
  };
  /** A killed server's lock on the embedded database lasts 10 seconds; `clearLock` skips that wait. */
  const start = async ({ clearLock = false } = {}) => {
    if (clearLock) await rm(join(env.DATA_DIR, 'lock'), { recursive: true, force: true });
    running = runCommand(['serve'], { env, cwd });
    await untilHealthy(url, running);
  };
  onTestFinished(async () => {
    await end('SIGKILL');
    await Promise.all([mailbox.close(), postgres?.drop(), rm(cwd, { recursive: true, force: true })]);
  });
  await start();

  const signedIn = (email) => signInByMail({ url, mailbox }, email);
  const staff = await signedIn(STAFF_EMAIL);
  return {
    url,
    env,
    cwd,
    mailbox,
    visitor: clientFor(url),
    feed: clientFor(url, PUBLISH_KEY),
    staff,
    signedIn,
    publish: (change = { references: REFERENCES }) =>
      ok(staff.post('/staff/prices', { confirm: true, ...change })),
    output: () => running.output(),
    start,
    stop: () => end('SIGTERM'),
    kill: () => end('SIGKILL'),
  };
}
