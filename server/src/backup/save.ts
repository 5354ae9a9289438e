import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { create } from 'tar';
import { withCopy } from '../db/copies';
import { startEngine } from '../db/engineThread';
import { syncPath } from '../db/folders';
import { copyDemoFiles } from '../demo/folder';
import { databaseFolder } from '../paths';
import { codeOf, StartupError } from '../startupError';

/** The file gets its name only once it is whole and on the disk. */
async function writeArchive(folder: string, file: string): Promise<void> {
  const draft = `${file}.${process.pid}.draft`;
  try {
    await pipeline(
      create({ cwd: folder, portable: true, strict: true }, ['.']),
      createGzip(),
      createWriteStream(draft, { flags: 'wx', mode: 0o600 }),
    );
    syncPath(draft);
    await rename(draft, file);
    syncPath(dirname(file));
  } catch (cause) {
    if (existsSync(draft)) await rm(draft);
    throw new StartupError(`${file} cannot be written (${codeOf(cause)}).`, { cause });
  }
}

/** Writes the embedded database, which holds the images too, as a gzipped tar. */
export async function saveBackup(dataDir: string, file: string): Promise<void> {
  if (!existsSync(databaseFolder(dataDir))) throw new StartupError(`DATA_DIR ${dataDir} holds no shop.`);
  await withCopy(dataDir, async (copy) => {
    // Opening the copy replays its log, and proves that the backup will start.
    await (await startEngine(copy)).close();
    await copyDemoFiles(dataDir, copy);
    await writeArchive(copy, file);
  });
}
