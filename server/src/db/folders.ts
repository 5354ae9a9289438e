import { chmodSync, closeSync, fsyncSync, openSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

export const ownerOnly = (mode: number): number => mode & ~0o077;

const pathsIn = (folder: string): string[] =>
  ['', ...readdirSync(folder, { recursive: true, encoding: 'utf8' })].map((name) => join(folder, name));

export function syncPath(path: string): void {
  const isFolder = statSync(path).isDirectory();
  // Windows syncs no folder, and a file only if it is open for writing.
  if (isFolder && process.platform === 'win32') return;
  const descriptor = openSync(path, isFolder ? 'r' : 'r+');
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

export function syncTree(folder: string): void {
  pathsIn(folder).forEach(syncPath);
}

export function makeTreePrivate(folder: string): void {
  for (const path of pathsIn(folder)) {
    const { mode } = statSync(path);
    if (mode !== ownerOnly(mode)) chmodSync(path, ownerOnly(mode));
  }
}
