import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { openDatabase } from '../server/src/db/open';
import { products } from '../server/src/db/schema/catalogue';
import { orders } from '../server/src/db/schema/orders';
import { publishes } from '../server/src/db/schema/prices';
import { ok } from '../server/test/client';
import { onPostgres } from '../server/test/database';
import { addProduct, asBuyer, lineOf } from '../server/test/ordering';
import { pay } from '../server/test/payer';
import { startBank, startShopProcess } from '../server/test/process';
import { REFERENCES } from '../server/test/shop';

const KILLS = 30;
// Each kill can leave a customer an unpaid order, and ten of those are the day's limit.
const KILLS_PER_CUSTOMER = 6;
const STOCK = 10_000;

/** Customers and a feed, who remember every write that the shop has acknowledged. */
function createTraffic(shop, product) {
  const acknowledged = { gold: [], orders: [], payments: [] };
  let ticks = 0;

  async function publish() {
    const xauUsd = REFERENCES.xauUsd + ++ticks / 4;
    await ok(shop.feed.post('/staff/prices', { references: { ...REFERENCES, xauUsd, xagUsd: undefined } }));
    acknowledged.gold.push(xauUsd);
  }

  async function buy(buyer) {
    const reply = await buyer.order(await ok(buyer.quote(lineOf(product))));
    if (reply.body.code === 'earlier_order_paid') return;
    const order = await ok(reply);
    acknowledged.orders.push(order.id);
    await pay(order);
    expect((await buyer.read(order)).status).toBe('paid');
    acknowledged.payments.push(order.id);
  }

  async function killDuringWork(buyers, delayMs) {
    let killed = false;
    const failures = [];
    const repeat = async (work) => {
      while (!killed) await work().catch((error) => killed || failures.push(error));
    };
    const paidBefore = acknowledged.payments.length;
    const working = Promise.all([repeat(publish), ...buyers.map((buyer) => repeat(() => buy(buyer)))]);
    try {
      await vi.waitUntil(() => acknowledged.payments.length > paidBefore || failures.length > 0, 60_000);
      await sleep(delayMs);
    } finally {
      killed = true;
      await shop.kill();
    }
    await working;
    expect(failures.slice(0, 1)).toEqual([]);
  }

  return { acknowledged, killDuringWork };
}

async function readStored({ DATABASE_URL, DATA_DIR }) {
  const { db, close } = await openDatabase({ databaseUrl: DATABASE_URL, dataDir: DATA_DIR });
  const stored = await Promise.all([publishes, orders, products].map((table) => db.select().from(table)));
  await close();
  return stored;
}

async function surviveKills(settings) {
  const { bank, env } = await startBank();
  const shop = await startShopProcess({ ...env, ...settings });
  await shop.publish();
  const { acknowledged, killDuringWork } = createTraffic(
    shop,
    await addProduct(shop.staff, { stock: STOCK }),
  );

  const buyers = [];
  for (let kill = 0; kill < KILLS; kill++) {
    if (kill % KILLS_PER_CUSTOMER === 0) {
      for (const name of 'abc')
        buyers.push(await asBuyer(await shop.signedIn(`${name}${kill}@example.test`)));
    }
    await killDuringWork(buyers.slice(-3), (kill * 37) % 300);
    await shop.start();
  }
  for (const buyer of buyers) {
    const [latest] = (await ok(buyer.get('/orders'))).items;
    if (latest) await ok(buyer.post(`/orders/${latest.id}/check`));
  }
  await shop.kill();

  const [ticks, placed, [{ stock, held }]] = await readStored(shop.env);
  const idsOf = (wanted) => placed.filter(({ status }) => status === wanted).map(({ id }) => id);
  const lost = (expected, stored) => expected.filter((value) => !stored.includes(value));
  expect(acknowledged.gold.length).toBeGreaterThanOrEqual(KILLS);
  expect(
    lost(
      acknowledged.gold,
      ticks.map(({ request }) => request.references.xauUsd),
    ),
  ).toEqual([]);
  expect(
    lost(
      acknowledged.orders,
      placed.map(({ id }) => id),
    ),
  ).toEqual([]);
  expect(lost(acknowledged.payments, idsOf('paid'))).toEqual([]);

  const charged = [...bank.ledger.values()].filter(({ state }) => state === 'charged');
  expect(idsOf('paid').sort()).toEqual(charged.map(({ orderId }) => orderId).sort());
  expect({ stock, held }).toEqual({ stock: STOCK - charged.length, held: idsOf('pending_payment').length });
}

test('30 kills during orders and publishes lose no acknowledged write in the embedded database', () =>
  surviveKills({ DATABASE_URL: undefined }));

test.runIf(onPostgres)('30 kills during orders and publishes lose no acknowledged write in PostgreSQL', () =>
  surviveKills(),
);
