import { createReadStream, existsSync, renameSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { drizzle } from 'drizzle-orm/node-postgres';
import { extract, list } from 'tar';
import { startEngine } from '../db/engineThread';
import { syncPath, syncTree } from '../db/folders';
import { claimDataDir } from '../db/ownership';
import { orders } from '../db/schema/orders';
import { bringUpToDate } from '../db/version';
import { copyDemoFiles, isDemoFolder } from '../demo/folder';
import { databaseFolder } from '../paths';
import { codeOf, StartupError } from '../startupError';

/** The gzip checksum covers every byte, so a changed or cut-off file ends here. */
async function checkArchive(file: string): Promise<void> {
  const entries: { path: string; type: string }[] = [];
  const damaged = new StartupError(`${file} is damaged, or is not a gold-shop backup.`);
  try {
    await pipeline(createReadStream(file), createGunzip(), new PassThrough().resume());
    await list({ file, strict: true, onReadEntry: ({ path, type }) => entries.push({ path, type }) });
  } catch (cause) {
    if (!(cause as NodeJS.ErrnoException).syscall) throw damaged;
    throw new StartupError(`${file} cannot be read (${codeOf(cause)}).`, { cause });
  }
  const isPlain = entries.every(({ type }) => type === 'File' || type === 'Directory');
  if (!isPlain || !entries.some(({ path }) => path === './global/pg_control')) throw damaged;
}

async function unpack(file: string, draft: string): Promise<void> {
  try {
    await mkdir(draft);
    await extract({ file, cwd: draft, strict: true, preserveOwner: false });
    const engine = await startEngine(draft);
    const db = drizzle({ client: engine.pool });
    try {
      // Fails in another program's database.
      await db.$count(orders);
      await bringUpToDate(db, file);
    } finally {
      await engine.close();
    }
  } catch (cause) {
    if (cause instanceof StartupError) throw cause;
    throw new StartupError(`${file} cannot be unpacked: it is not a gold-shop backup, or the disk is full.`, {
      cause,
    });
  }
}

function refuseToMixWithDemo(draft: string, dataDir: string, file: string): void {
  if (isDemoFolder(draft) === isDemoFolder(dataDir)) return;
  if (isDemoFolder(dataDir)) {
    throw new StartupError(`DATA_DIR ${dataDir} holds the demo's data, and ${file} is a real shop's backup.`);
  }
  if (existsSync(databaseFolder(dataDir))) {
    throw new StartupError(`DATA_DIR ${dataDir} holds a real shop, and ${file} is a backup of the demo.`);
  }
}

function putInPlace(draft: string, dataDir: string): string | undefined {
  const live = databaseFolder(dataDir);
  const moment = new Date().toISOString().replace(/[:.]/g, '-');
  const kept = existsSync(live) ? databaseFolder(dataDir, `replaced-${moment}`) : undefined;
  syncTree(draft);
  if (kept) renameSync(live, kept);
  renameSync(draft, live);
  syncPath(dataDir);
  return kept;
}

/** Changes nothing until the backup has been opened. Resolves to where the replaced database is kept, if any. */
export async function restoreBackup(dataDir: string, file: string): Promise<string | undefined> {
  await checkArchive(file);
  const ownership = await claimDataDir(dataDir);
  const draft = databaseFolder(dataDir, 'draft');
  const discardDraft = (): Promise<void> => rm(draft, { recursive: true, force: true });
  try {
    await discardDraft();
    await unpack(file, draft);
    refuseToMixWithDemo(draft, dataDir, file);
    await copyDemoFiles(draft, dataDir);
    return putInPlace(draft, dataDir);
  } finally {
    await discardDraft();
    await ownership.release();
  }
}
