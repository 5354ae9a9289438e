import { openDatabase } from '../db/open';
import { isDemoFolder } from '../demo/folder';
import { availablePort } from '../http/port';
import { readSettings } from '../settings';
import { createShop } from '../shop';
import { StartupError } from '../startupError';
import { closeOnSignal, exitWhenFailed } from './lifecycle';

export async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  if (!settings.databaseUrl && isDemoFolder(settings.dataDir)) {
    throw new StartupError(
      `DATA_DIR ${settings.dataDir} holds the demo's data; a real shop needs its own folder.`,
    );
  }
  await availablePort(settings);
  const database = await openDatabase(settings);
  exitWhenFailed(database);
  const shop = await createShop(settings, database);
  closeOnSignal(async () => {
    await shop.close();
    await database.close();
  });
  await shop.listen();
  if (!settings.gateway) shop.app.log.warn('Online payment is off: the GATEWAY_* settings are not set.');
}
