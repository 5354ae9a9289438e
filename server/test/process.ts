import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { expect, onTestFinished, vi } from 'vitest';
import { startSandboxBank } from '../src/gateway/sandbox/bank';
import { clientFor, freePort, ok } from './client';
import { createPostgresDatabase, onPostgres } from './database';
import { startMailbox } from './mailbox';
import { PUBLISH_KEY, REFERENCES, STAFF_EMAIL } from './shop';
import { signInByMail } from './signIn';
import { prepareDataDir } from './templates';

const CLI = fileURLToPath(new URL('../src/cli.ts', import.meta.url));
// As a loader, tsx leaves the command in one process, so a signal reaches the server itself.
const LOADER = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

/** The least that `serve` needs. */
export const REQUIRED_SETTINGS = {
  PUBLIC_URL: 'https://shop.example.test',
  STAFF_EMAILS: STAFF_EMAIL,
  SMTP_URL: 'smtp://mail.example.test',
  MAIL_FROM: 'shop@example.test',
};

/** How a command ends when it refuses. */
export const oneLine = (text) => ({ code: 1, output: expect.stringMatching(new RegExp(`^.*${text}.*\n$`)) });

/** An empty folder that is removed after the test. */
export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'gold-shop-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/**
 * Runs `gold-shop ...args` from source, with only the given settings, for no longer than the test.
 * `exited` resolves to `{code, output}`.
 */
export function runCommand(args, { env, cwd }) {
  const child = spawn(process.execPath, ['--liftoff-only', '--import', LOADER, CLI, ...args], {
    cwd,
    env: { PATH: process.env.PATH, TMPDIR: tmpdir(), ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  const exited = once(child, 'close').then(([code]) => ({ code, output }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exited;
  });
  const printed = (text) => vi.waitFor(() => expect(output).toContain(text), 200_000);
  return { child, exited, printed, output: () => output };
}

/** A sandbox bank for the length of the test, with the settings that point a shop process at it. */
export async function startBank() {
  const bank = await startSandboxBank();
  onTestFinished(bank.close);
  const { url, clientId, storeKey, apiUser, apiPassword } = bank.settings;
  const env = {
    GATEWAY_URL: url,
    GATEWAY_CLIENT_ID: clientId,
    GATEWAY_STORE_KEY: storeKey,
    GATEWAY_API_USER: apiUser,
    GATEWAY_API_PASSWORD: apiPassword,
  };
  return { bank, env };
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
  const cwd = await scratchFolder();
  const mailbox = await startMailbox(await freePort());
  const postgres = onPostgres && !('DATABASE_URL' in settings) ? await createPostgresDatabase() : undefined;
  onTestFinished(() => Promise.all([mailbox.close(), postgres?.drop()]));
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
  if (!env.DATABASE_URL && !settings.DATA_DIR) await prepareDataDir(env.DATA_DIR);

  let running;
  const end = (signal) => {
    running.child.kill(signal);
    return running.exited;
  };
  const start = async () => {
    running = runCommand(['serve'], { env, cwd });
    await untilHealthy(url, running);
  };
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
    /** Another command with the same settings. */
    run: (args, changed) => runCommand(args, { cwd, env: { ...env, ...changed } }).exited,
    signal: (name) => running.child.kill(name),
    start,
    exited: () => running.exited,
    stop: () => end('SIGTERM'),
    kill: () => end('SIGKILL'),
  };
}
