import { existsSync, renameSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { makeTreePrivate, syncPath, syncTree } from '../db/folders';
import { claimDataDir } from '../db/ownership';
import { copyDemoFiles, isDemoFolder } from '../demo/folder';
import { databaseFolder } from '../paths';
import { StartupError } from '../startupError';
import { checkArchive, unpack } from './archive';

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
  makeTreePrivate(draft);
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
