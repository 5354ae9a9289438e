import { sql } from 'drizzle-orm';
import { expect, vi } from 'vitest';
import { ok } from '../../test/client';
import { onPostgres } from '../../test/database';
import { test } from '../../test/fixtures';
import { REFERENCES } from '../../test/shop';
import { itemOn } from './board';

const itemAt = async (shop, id) => itemOn(await ok(shop.visitor.get('/prices')), id);
const sellGramAt = (shop, sell) => shop.publish({ overrides: { gram: { buy: 2900, sell } } });

test("the previous close rolls over at Istanbul's midnight, across a weekend and a restart", async ({
  shop,
  openShop,
}) => {
  const { clock } = shop;
  clock.set('2026-03-06T10:00:00+03:00');
  for (const sell of [3000, 3060, 2970]) await sellGramAt(shop, sell);
  clock.set('2026-03-06T23:58:00+03:00');
  const friday = itemOn(await sellGramAt(shop, 3030), 'gram');
  expect(friday).toMatchObject({ prevClose: 3000, changePct: 1, dayLow: 2970, dayHigh: 3060 });

  clock.set('2026-03-07T00:00:00+03:00');
  const weekend = { ...friday, prevClose: 3030, changePct: 0, dayLow: null, dayHigh: null };
  expect(await itemAt(shop, 'gram')).toEqual(weekend);

  await shop.close();
  clock.set('2026-03-09T02:00:00+03:00');
  const restarted = await openShop({ clock });
  expect(await itemAt(restarted, 'gram')).toEqual(weekend);
  await sellGramAt(restarted, 3000);
  clock.set('2026-03-09T09:00:00+03:00');
  await sellGramAt(restarted, 2969.4);
  expect(await itemAt(restarted, 'gram')).toMatchObject({
    prevClose: 3030,
    changePct: -2,
    dayLow: 2969.4,
    dayHigh: 3000,
  });
  expect((await ok(restarted.visitor.get('/prices/gram/history?range=1W'))).items).toEqual([
    { date: '2026-03-06', buy: 2900, sell: 3030 },
    { date: '2026-03-09', buy: 2900, sell: 2969.4 },
  ]);
});

test('the ounce can fall in dollars while it rises in lira', async ({ shop }) => {
  await shop.publish();
  shop.clock.advance(86_400_000);
  await shop.publish({ references: { ...REFERENCES, xauUsd: 2574, usdTry: 35.7 } });
  expect(await itemAt(shop, 'ons')).toMatchObject({
    changePct: 0.98,
    usd: { prevClose: 2600.26, changePct: -1 },
  });
});

test('silver that left the board returns with its last close', async ({ shop }) => {
  await shop.publish({ overrides: { gumus: { buy: 38, sell: 40 } } });
  expect((await shop.publish({ overrides: { gumus: null } })).items).toEqual([]);
  shop.clock.advance(86_400_000);
  await shop.publish({ overrides: { gumus: { buy: 38, sell: 41 } } });
  expect(await itemAt(shop, 'gumus')).toMatchObject({ prevClose: 40, changePct: 2.5 });
});

test("the board is gzipped on request, and a 304 still carries the server's clock", async ({ shop }) => {
  await shop.publish();
  const get = (headers) => shop.visitor.get('/prices', undefined, headers);
  const [plain, gzipped] = [
    await get({ 'accept-encoding': 'br, gzip;q=0' }),
    await get({ 'accept-encoding': 'gzip' }),
  ];
  expect([plain, gzipped].map(({ headers }) => headers.get('content-encoding'))).toEqual([null, 'gzip']);
  expect(gzipped.body).toEqual(plain.body);
  expect(plain.headers.get('cache-control')).toBe('no-store');

  const cached = { 'if-none-match': plain.headers.get('etag') };
  const askedAt = shop.clock.now().getTime();
  const unchanged = await get(cached);
  expect([unchanged.status, unchanged.body]).toEqual([304, '']);
  expect(Number(unchanged.headers.get('x-server-time'))).toBeGreaterThanOrEqual(askedAt);

  await ok(shop.staff.patch('/staff/store', { disclaimerEn: 'Indicative only.' }));
  expect(await get(cached)).toMatchObject({ status: 200, body: { notice: { en: 'Indicative only.' } } });
});

test('while prices cannot be read the last board is served, with its true age', async ({ shop }) => {
  const board = await shop.publish();
  await shop.db.execute(sql`alter table prices rename to prices_away`);
  shop.clock.advance(86_400_000);
  const during = await shop.visitor.get('/prices');
  await shop.db.execute(sql`alter table prices_away rename to prices`);

  expect([during.status, during.body]).toEqual([200, board]);
  expect(await itemAt(shop, 'gram')).toMatchObject({
    dayLow: null,
    updatedAt: itemOn(board, 'gram').updatedAt,
  });
});

test.runIf(onPostgres)(
  'a publish shows on another server, also after its connections were dropped',
  async ({ shop, openShop }) => {
    const other = await openShop();
    const showsOnOther = (sell) =>
      vi.waitFor(async () => {
        expect((await itemAt(other, 'gram')).sell).toBe(sell);
        expect((await ok(other.visitor.get('/prices/gram/history'))).items.at(-1).sell).toBe(sell);
      }, 20_000);

    for (const sell of [3000, 3010]) {
      await sellGramAt(shop, sell);
      await showsOnOther(sell);
    }
    await shop.db.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
    await vi.waitFor(() => sellGramAt(shop, 3020), 20_000);
    await showsOnOther(3020);
  },
);
