// A running shop lends a copy of its database files to the backup command, which does the slow packing.
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import type { Socket } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type pg from 'pg';
import { databaseFolder } from '../paths';
import { codeOf, StartupError } from '../startupError';
import { createMirror } from './mirror';
import { callOwner, claimDataDir, type Ownership } from './ownership';

interface Copy {
  name: string;
  failure?: string;
}

const copyPath = (dataDir: string, name = ''): string => join(databaseFolder(dataDir, 'copies'), name);
const remove = (folder: string): Promise<void> => rm(folder, { recursive: true, force: true });

/** With a running database's `pool`, queries wait only while the files that changed meanwhile are copied again. */
async function copyFiles(dataDir: string, pool?: pg.Pool): Promise<Copy> {
  const name = randomUUID();
  const mirror = createMirror(databaseFolder(dataDir), copyPath(dataDir, name));
  try {
    // This fails if the database deletes a file meanwhile. The second pass then has more to copy.
    if (pool) await mirror().catch(() => undefined);
    const onlyConnection = await pool?.connect();
    await mirror().finally(() => onlyConnection?.release());
    return { name };
  } catch (error) {
    return { name, failure: codeOf(error) };
  }
}

/** A copy lasts until its caller hangs up. */
export async function lendCopies(dataDir: string, ownership: Ownership, pool: pg.Pool): Promise<void> {
  await remove(copyPath(dataDir));
  const lend = async (caller: Socket): Promise<void> => {
    const hungUp = new Promise((resolve) => caller.once('close', resolve));
    const copy = await copyFiles(dataDir, pool);
    if (pool.ending) caller.destroy();
    else caller.write(`${JSON.stringify(copy)}\n`);
    await hungUp;
    await remove(copyPath(dataDir, copy.name));
  };
  ownership.onRequest((caller) => void lend(caller).catch(() => caller.destroy()));
}

async function askForCopy(owner: Socket): Promise<Copy> {
  owner.write('copy\n');
  const line = await new Promise<string | undefined>((resolve) => {
    const unanswered = (): void => resolve(undefined);
    createInterface({ input: owner }).once('line', resolve).on('close', unanswered).on('error', unanswered);
  });
  if (!line)
    throw new StartupError('The shop is starting, stopping or being backed up. Try again in a moment.');
  return JSON.parse(line) as Copy;
}

/** Gives `use` a folder of its own that holds every commit made so far, whether or not the shop is running. */
export async function withCopy<Result>(
  dataDir: string,
  use: (folder: string) => Promise<Result>,
): Promise<Result> {
  const owner = await callOwner(dataDir);
  const ownership = owner ? undefined : await claimDataDir(dataDir);
  try {
    const { name, failure } = await (owner ? askForCopy(owner) : copyFiles(dataDir));
    try {
      if (failure) throw new StartupError(`DATA_DIR ${dataDir} cannot hold a working copy (${failure}).`);
      return await use(copyPath(dataDir, name));
    } finally {
      await remove(copyPath(dataDir, name));
    }
  } finally {
    owner?.destroy();
    await ownership?.release();
  }
}
