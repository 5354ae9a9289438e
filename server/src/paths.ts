import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// This file runs from server/src in a checkout, and from dist once bundled.
const bundled = !import.meta.url.endsWith('.ts');
const beside = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS_DIR = beside(bundled ? 'migrations' : '../migrations');
export const DEMO_PICTURES_DIR = beside(bundled ? 'demo-pictures' : '../demo-pictures');
export const WEB_APP_DIR = beside(bundled ? 'web' : '../../dist/web');
export const ENGINE_WORKER = beside(bundled ? 'engineWorker.js' : '../test/engineWorker.mjs');
/** Made by the build, because creating a database takes about 700 MB of memory. */
export const BLANK_DATABASE = bundled ? beside('blank-database.tar.gz') : undefined;

/** The embedded database inside DATA_DIR, or with `role` a folder beside it. */
export const databaseFolder = (dataDir: string, role?: string): string =>
  join(dataDir, role ? `database.${role}` : 'database');
