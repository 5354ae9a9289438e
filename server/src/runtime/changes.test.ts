import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { publishGramSell } from '../../test/alarms';
import { ok } from '../../test/client';
import { onPostgres } from '../../test/database';
import { addProduct, MINUTE, pendingOrder, test } from '../../test/ordering';
import { startRelay } from '../../test/relay';
import { startShop } from '../../test/shop';
import { openPostgres } from '../db/postgres';
import { itemOn } from '../prices/board';

/** A second server, whose line to the database the test can cut. */
async function openDistantServer(database) {
  const line = await startRelay(database.url);
  const server = await startShop({ connect: () => openPostgres(line.url) });
  onTestFinished(server.close);
  return { ...server, line };
}

async function change(shop, product, n) {
  await publishGramSell(shop, 3000 + n);
  const { version } = await ok(shop.staff.get(`/staff/products/${product.id}`));
  await ok(shop.staff.patch(`/staff/products/${product.id}`, { name: `Edit ${n}`, version }));
}

async function msUntilShown({ visitor }, product, n) {
  const startedAt = performance.now();
  const shown = async () => {
    expect(itemOn(await ok(visitor.get('/prices')), 'gram').sell).toBe(3000 + n);
    expect((await ok(visitor.get(`/products/${product.id}`))).name).toBe(`Edit ${n}`);
  };
  await vi.waitFor(shown, { timeout: 20_000, interval: 20 });
  return performance.now() - startedAt;
}

describe.runIf(onPostgres)('several servers', () => {
  test.for([
    ['a steady connection', () => {}, () => {}],
    ['a dropped connection', (line) => line.drop(), () => {}],
    ['an outage', (line) => line.down(), (line) => line.up()],
  ])(
    'a publish and a product edit show on another within a second, across %s',
    async ([, cut, mend], { shop, database }) => {
      const product = await addProduct(shop.staff);
      const other = await openDistantServer(database);
      await ok(other.visitor.get('/products'));
      const delays = [];
      for (let n = 1; n <= 5; n++) {
        cut(other.line);
        await change(shop, product, n);
        await mend(other.line);
        delays.push(await msUntilShown(other, product, n));
      }
      // The median, since a busy machine can stall any one round.
      expect(delays.sort((a, b) => a - b)[2]).toBeLessThan(1000);
    },
  );

  test('connections lost as a transaction begins go back to the pool', async ({ database }) => {
    const line = await startRelay(database.url);
    const { db, close } = await openPostgres(line.url);
    const transaction = () => db.transaction((tx) => tx.execute(sql`select 1`));
    line.dropAt('begin');
    for (let n = 0; n < 40; n++) await expect(transaction()).rejects.toThrow('begin');
    line.dropAt(undefined);
    expect((await transaction()).rows).toHaveLength(1);
    await close();
  });

  test("another server's timer cancels the order of one that has gone", async ({ openServer }) => {
    const [first, second] = [await openServer(), await openServer()];
    await first.publish();
    const { product, order } = await pendingOrder(first);
    await first.close();

    await second.wait(31 * MINUTE);
    const { events } = await ok(second.staff.get(`/staff/orders/${order.id}`));
    expect(events.map(({ status }) => status)).toEqual(['pending_payment', 'cancelled']);
    expect(await second.shelf(product)).toEqual({ stock: 5, held: 0 });
  });
});
