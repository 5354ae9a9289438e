import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { publishGramSell } from '../../test/alarms';
import { ok } from '../../test/client';
import { onPostgres } from '../../test/database';
import { addProduct, MINUTE, pendingOrder, test } from '../../test/ordering';
import { startRelay } from '../../test/relay';
import { startShop } from '../../test/shop';
import { takeLock } from '../db/locks';
import { openPostgres } from '../db/postgres';
import { itemOn } from '../prices/board';

const SHORT_SILENCE_MS = 4000;
const PATIENCE = { timeout: 30_000, interval: 50 };

/** A second server, whose line to the database the test can cut. */
async function openDistantServer(database, silenceLimitMs = undefined) {
  const line = await startRelay(database.url);
  const server = await startShop({ connect: () => openPostgres(line.url, silenceLimitMs) });
  onTestFinished(server.close);
  return { ...server, line };
}

async function change(shop, product, n) {
  await publishGramSell(shop, 3000 + n);
  const { version } = await ok(shop.staff.get(`/staff/products/${product.id}`));
  await ok(shop.staff.patch(`/staff/products/${product.id}`, { name: `Edit ${n}`, version }));
}

async function expectShown({ visitor }, product, n) {
  expect(itemOn(await ok(visitor.get('/prices')), 'gram').sell).toBe(3000 + n);
  expect((await ok(visitor.get(`/products/${product.id}`))).name).toBe(`Edit ${n}`);
}

describe.runIf(onPostgres)('several servers', () => {
  test.for([
    ['a steady connection', () => {}, () => {}],
    ['a dropped connection', (line) => line.drop(), () => {}],
    ['an outage', (line) => line.down(), (line) => line.up()],
  ])('a publish and a product edit show on another, across %s', async ([, cut, mend], { shop, database }) => {
    const product = await addProduct(shop.staff);
    const other = await openDistantServer(database);
    await ok(other.visitor.get('/products'));
    for (let n = 1; n <= 2; n++) {
      cut(other.line);
      await change(shop, product, n);
      await mend(other.line);
      await vi.waitFor(() => expectShown(other, product, n), PATIENCE);
    }
  });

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

  test('requests on connections that went silent are refused, and the pool recovers', async ({
    database,
  }) => {
    const { visitor, services, line } = await openDistantServer(database, SHORT_SILENCE_MS);
    await ok(visitor.get('/health'));
    line.silence();
    const replies = await Promise.all(Array.from({ length: 16 }, () => visitor.get('/health')));
    expect(replies.filter(({ status }) => status !== 200)[0]).toMatchObject({
      body: { code: 'unavailable' },
    });

    let begun = 0;
    const wholePool = Array.from({ length: 16 }, () =>
      services.transact(async (tx) => {
        if (++begun === 16) line.silence();
        for (;;) await tx.execute(sql`select pg_sleep(0.05)`);
      }),
    );
    await Promise.allSettled(wholePool);
    expect(begun).toBe(16);
    await vi.waitFor(() => ok(visitor.get('/health')), PATIENCE);
  });

  test('a server that vanishes inside a publish loses the lock', async ({ shop, database }) => {
    const { services, line } = await openDistantServer(database, SHORT_SILENCE_MS);
    const abandoned = services.transact(async (tx) => {
      await takeLock(tx, 'prices');
      line.silence();
      await publishGramSell(shop, 3001);
    });
    await expect(abandoned).rejects.toThrow();
    expect(itemOn(await ok(shop.visitor.get('/prices')), 'gram').sell).toBe(3001);
  });

  test("another server's timer cancels the order of one that has gone", async ({ openServer }) => {
    const [first, second] = [await openServer(), await openServer()];
    await first.publish();
    const { product, order } = await pendingOrder(first);
    await first.close();

    await second.wait(31 * MINUTE);
    const { events } = await ok(second.staff.get(`/staff/orders/${order.id}`));
    expect(events.map(({ status }) => status)).toEqual(['pending_payment', 'cancelled']);
    expect(await second.stockOf(product)).toEqual({ stock: 5, held: 0 });
  });
});
