import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { extract } from 'tar';
import manifest from '../../package.json' with { type: 'json' };
import { MIGRATIONS } from '../src/db/version';
import { databaseFolder } from '../src/paths';

const CACHE = new URL(
  `../../node_modules/.cache/pglite-${manifest.dependencies['@electric-sql/pglite']}/`,
  import.meta.url,
);

export const migrationsHash = () =>
  createHash('sha256')
    .update(JSON.stringify(readMigrationFiles(MIGRATIONS)))
    .digest('hex')
    .slice(0, 16);

/** The path of a dump of the database that `create` opens. Workers may race, so it gets its name only once whole. */
async function cachedDump(name, create) {
  const file = new URL(`${name}.tar`, CACHE);
  if (!existsSync(file)) {
    const client = await create();
    await client.exec('checkpoint');
    const dump = await client.dumpDataDir('none');
    await client.close();
    const draft = new URL(randomUUID(), CACHE);
    await mkdir(CACHE, { recursive: true });
    await writeFile(draft, dump.stream());
    await rename(draft, file);
  }
  return fileURLToPath(file);
}

const load = async (dump) => PGlite.create({ loadDataDir: new Blob([await readFile(dump)]) });

/** Loading a dump takes a fraction of the time that creating a database does. */
const blankDump = () => cachedDump('blank', () => PGlite.create());

const migratedDump = () =>
  cachedDump(migrationsHash(), async () => {
    const client = await load(await blankDump());
    await migrate(drizzle({ client }), MIGRATIONS);
    return client;
  });

export const migratedInMemory = async () => load(await migratedDump());

/** Leaves `dataDir` as a shop's first start would. */
export async function prepareDataDir(dataDir) {
  const cwd = databaseFolder(dataDir);
  await mkdir(cwd, { recursive: true, mode: 0o700 });
  await extract({ cwd, file: await migratedDump() });
}
