// Builds dist/: the gold-shop command, its migrations and the web app. With --if-stale, only after a change.
// With --no-web, only the command.
import { createHash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { gzipSync } from 'node:zlib';
import { PGlite } from '@electric-sql/pglite';
import { build } from 'esbuild';
import { create } from 'tar';
import { exportApp } from './exportApp.mjs';
import { ROOT } from './run.mjs';

const DIST = join(ROOT, 'dist');
const STAMP = join(ROOT, 'node_modules', '.built-sources');
const SOURCES = [
  'package-lock.json',
  'scripts',
  'core/src',
  'server/src',
  'server/migrations',
  'server/demo-pictures',
  'mobile/App.tsx',
  'mobile/index.ts',
  'mobile/app.json',
  'mobile/metro.config.js',
  'mobile/public',
  'mobile/src',
];

const filesIn = (path) =>
  statSync(path).isFile() ? [path] : readdirSync(path).flatMap((name) => filesIn(join(path, name)));

function hashOfSources() {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap((path) => filesIn(join(ROOT, path)))) {
    if (!file.includes('.test.')) hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

async function buildCommand() {
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
  await build({
    entryPoints: ['cli.ts', 'db/engineWorker.ts'].map((file) => join(ROOT, 'server/src', file)),
    entryNames: '[name]',
    outdir: DIST,
    bundle: true,
    // Each command, and each database driver, loads only its own code.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20.19',
    external: Object.keys(dependencies),
  });
  cpSync(join(ROOT, 'server/src/spreadsheet/xlsxToCsv.mjs'), join(DIST, 'xlsxToCsv.mjs'));
  for (const folder of ['migrations', 'demo-pictures']) {
    cpSync(join(ROOT, 'server', folder), join(DIST, folder), { recursive: true });
  }
}

async function buildBlankDatabase() {
  const folder = join(DIST, 'blank-database');
  await (await PGlite.create(folder)).close();
  await create({ cwd: folder, file: `${folder}.tar.gz`, gzip: true, portable: true }, ['.']);
  rmSync(folder, { recursive: true });
}

function buildWebApp() {
  const folder = join(DIST, 'web');
  exportApp('web', folder);
  for (const file of filesIn(folder).filter((name) => /\.(js|ttf)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
}

const sources = hashOfSources();
const upToDate = existsSync(DIST) && existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources;
if (!upToDate || !process.argv.includes('--if-stale')) {
  for (const path of [STAMP, DIST]) rmSync(path, { recursive: true, force: true });
  await buildCommand();
  await buildBlankDatabase();
  if (process.argv.includes('--no-web')) process.exit();
  buildWebApp();
  writeFileSync(STAMP, sources);
}
