import { existsSync } from 'node:fs';
import { moveToPostgres } from '../backup/moveToPostgres';
import { restoreBackup } from '../backup/restore';
import { saveBackup } from '../backup/save';
import { isDemoFolder } from '../demo/folder';
import { readDatabaseSettings } from '../settings';
import { StartupError } from '../startupError';

export interface BackupFlags {
  overwrite?: boolean;
}

export async function backup(file: string, { overwrite }: BackupFlags): Promise<void> {
  const { databaseUrl, dataDir } = readDatabaseSettings(process.env);
  if (databaseUrl) throw new StartupError('DATABASE_URL is set: use pg_dump, which covers the images too.');
  // Typing "backup" for "restore" must not destroy the only good copy.
  if (existsSync(file) && !overwrite) {
    throw new StartupError(`${file} exists. Choose another name, or add --overwrite.`);
  }
  await saveBackup(dataDir, file);
  console.log(`Saved ${dataDir} to ${file}`);
}

export async function restore(file: string): Promise<void> {
  const { databaseUrl, dataDir } = readDatabaseSettings(process.env);
  if (databaseUrl) {
    const rows = await moveToPostgres(file, databaseUrl);
    return console.log(`Moved ${rows} rows from ${file} into the database of DATABASE_URL`);
  }
  const kept = await restoreBackup(dataDir, file);
  console.log(`Restored ${file} to ${dataDir}`);
  if (kept) console.log(`The database it replaced is kept in ${kept}`);
  if (isDemoFolder(dataDir)) console.log("This is the demo's data: only gold-shop demo opens it.");
}
