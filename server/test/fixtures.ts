import { test as base } from 'vitest';
import { createTestDatabase } from './database';
import { startShop } from './shop';

/** `shop` is a fresh server on an empty database; `openShop(options)` starts another on the same one. */
export const test = base.extend({
  database: [
    async ({}, provide) => {
      const database = await createTestDatabase();
      await provide(database);
      await database.destroy();
    },
    { scope: 'worker' },
  ],
  async openShop({ database }, provide) {
    await database.empty();
    const running = new Set();
    await provide(async (options) => {
      const shop = await startShop(database, options);
      const close = async () => running.delete(close) && (await shop.close());
      running.add(close);
      return { ...shop, close };
    });
    for (const close of [...running].reverse()) await close();
  },
  shop: async ({ openShop }, provide) => provide(await openShop()),
});
