import { copyFile, mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

// File times are coarse, so a file this new can change again and keep its time.
const SETTLED_AFTER_MS = 2000;

/** Each call of the returned function makes `to` a copy of `from`, copying only what changed since the last. */
export function createMirror(from: string, to: string): () => Promise<void> {
  const copied = new Map<string, string>();
  return async () => {
    await mkdir(to, { recursive: true, mode: 0o700 });
    const names = new Set((await readdir(from, { recursive: true })).sort());
    for (const name of await readdir(to, { recursive: true })) {
      if (!names.has(name)) await rm(join(to, name), { recursive: true, force: true });
    }
    const entries = await Promise.all(
      [...names].map(async (name) => ({ name, file: await stat(join(from, name)) })),
    );
    const settledBefore = Date.now() - SETTLED_AFTER_MS;
    for (const { name, file } of entries) {
      const version = `${file.ino} ${file.size} ${file.mtimeMs}`;
      if (copied.get(name) === version) continue;
      if (file.isDirectory()) await mkdir(join(to, name), { recursive: true, mode: 0o700 });
      else await copyFile(join(from, name), join(to, name));
      if (file.mtimeMs < settledBefore) copied.set(name, version);
    }
  };
}
