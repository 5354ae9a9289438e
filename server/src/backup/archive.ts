import { createReadStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { drizzle } from 'drizzle-orm/node-postgres';
import { extract, list } from 'tar';
import { startEngine } from '../db/engineThread';
import { orders } from '../db/schema/orders';
import { bringUpToDate } from '../db/version';
import { codeOf, StartupError } from '../startupError';

/** The gzip checksum covers every byte, so a changed or cut-off file ends here. */
export async function checkArchive(file: string): Promise<void> {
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

/** Leaves in `draft` a database that starts, in this release's format. */
export async function unpack(file: string, draft: string): Promise<void> {
  try {
    await mkdir(draft, { recursive: true, mode: 0o700 });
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
