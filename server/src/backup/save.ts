import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { withCopy } from '../db/copies';
import { syncPath } from '../db/durableFiles';
import { openFolder } from '../db/embedded';
import { copyDemoFiles } from '../demo/folder';
import { databaseFolder } from '../paths';
import { codeOf, StartupError } from '../runtime/startupError';

/** Opening the copy also proves that the archive will start. */
async function pack(copy: string): Promise<Blob> {
  const client = await openFolder(copy);
  try {
    return await client.dumpDataDir('none');
  } finally {
    await client.close();
  }
}

/** The file gets its name only once it is whole and on the disk. */
async function writeArchive(archive: Blob, file: string): Promise<void> {
  const draft = `${file}.${process.pid}.draft`;
  try {
    await pipeline(archive.stream(), createGzip(), createWriteStream(draft, { flags: 'wx', mode: 0o600 }));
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
  const archive = await withCopy(dataDir, async (copy) => {
    await copyDemoFiles(dataDir, copy);
    return pack(copy);
  });
  await writeArchive(archive, file);
}
