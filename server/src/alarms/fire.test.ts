import { crosses } from '@gold-shop/core/alarms/alarmRules';
import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect } from 'vitest';
import { ABOVE_3000, alarmMailsTo, publishGramSell, registerDevice } from '../../test/alarms';
import { ok } from '../../test/client';
import { onPostgres } from '../../test/database';
import { test } from '../../test/fixtures';
import { REFERENCES } from '../../test/shop';
import { selectRows } from '../db/database';
import { users } from '../db/schema/accounts';
import { alarms } from '../db/schema/alarms';
import { outbox } from '../db/schema/mail';
import { fireAlarms, firingStatement } from './fire';

const GRAM_RISE = { itemId: 'gram', currency: 'TRY', side: 'sell', previous: 2990, current: 3010 };

async function watcher(shop, wanted = [ABOVE_3000], email = 'customer@example.test') {
  const user = await shop.signedIn(email);
  for (const alarm of wanted) await ok(user.post('/alarms', alarm));
  return {
    ...user,
    device: await registerDevice(shop, user),
    alarms: async () => (await ok(user.get('/alarms'))).items,
  };
}

test('acceptance check 3: a publish over the target reaches the inbox and the mailbox', async ({ shop }) => {
  await shop.publish();
  const user = await watcher(shop);
  await publishGramSell(shop, 3010);

  const [alarm] = await user.alarms();
  expect(alarm).toMatchObject({ active: false, lastFiredPrice: 3010 });
  expect(await user.device.messages()).toMatchObject([
    { ...ABOVE_3000, price: 3010, firedAt: alarm.lastFiredAt },
  ]);
  await expect.poll(() => alarmMailsTo(shop, user.email), { timeout: 20_000 }).toHaveLength(1);
});

test('an alarm fires once however often the price crosses, until it is re-enabled', async ({ shop }) => {
  const user = await watcher(shop);
  await publishGramSell(shop, 2990);
  await Promise.all([publishGramSell(shop, 3010), publishGramSell(shop, 3010)]);
  const [fired] = await user.alarms();
  await publishGramSell(shop, 2995);
  await publishGramSell(shop, 3020);
  await shop.runJobs();
  expect(await user.alarms()).toEqual([{ ...fired, active: false, lastFiredPrice: 3010 }]);
  expect(await user.device.messages()).toHaveLength(1);
  expect(alarmMailsTo(shop, user.email)).toHaveLength(1);

  await ok(user.patch(`/alarms/${fired.id}`, { active: true }));
  for (const sell of [3030, 3000, 3000.01]) await publishGramSell(shop, sell);
  expect((await user.device.messages()).map(({ price }) => price)).toEqual([3010, 3000.01]);
});

test('alarms on either side of the price each fire on their own publish', async ({ shop }) => {
  await publishGramSell(shop, 2950);
  const user = await watcher(shop, [ABOVE_3000, { ...ABOVE_3000, direction: 'below', target: 2900 }]);
  await publishGramSell(shop, 3050);
  expect(await user.device.messages()).toMatchObject([{ direction: 'above', price: 3050 }]);
  await publishGramSell(shop, 2899);
  expect(await user.device.messages()).toMatchObject([{ price: 3050 }, { direction: 'below', price: 2899 }]);
});

test('a dollar alarm on the ounce ignores the lira', async ({ shop }) => {
  await shop.publish();
  const user = await watcher(shop, [{ ...ABOVE_3000, itemId: 'ons', currency: 'USD', target: 2620 }]);
  await shop.publish({ references: { ...REFERENCES, usdTry: 36 } });
  expect(await user.device.messages()).toEqual([]);
  await shop.publish({ references: { ...REFERENCES, xauUsd: 2630 } });
  expect(await user.device.messages()).toMatchObject([{ currency: 'USD', price: 2630.26 }]);
});

test('a publish that fails fires nothing', async ({ shop }) => {
  const user = await watcher(shop);
  const failing = shop.services.transact(async (tx) => {
    throw new Error(`${await fireAlarms(tx, [GRAM_RISE], shop.clock.now())} fired`);
  });
  await expect(failing).rejects.toThrow('1 fired');
  expect(await user.alarms()).toMatchObject([{ active: true, lastFiredAt: null }]);
  expect(await user.device.messages()).toEqual([]);
  expect(await shop.db.$count(outbox)).toBe(0);
});

test('the database fires exactly the alarms that the shared rule says', async ({ shop }) => {
  const quote = {
    itemId: fc.constantFrom('ons', 'usd'),
    currency: fc.constantFrom('TRY', 'USD'),
    side: fc.constantFrom('buy', 'sell'),
  };
  // Few values, a smallest step apart, so that prices often land on targets.
  const price = fc.integer({ min: 350_000, max: 350_005 }).map((units) => units / 10_000);
  const keyOf = ({ itemId, currency, side }) => `${itemId} ${currency} ${side}`;
  const someMoves = fc.uniqueArray(fc.record({ ...quote, previous: price, current: price }), {
    selector: keyOf,
    maxLength: 8,
  });
  const someAlarms = fc.array(
    fc.record({
      ...quote,
      direction: fc.constantFrom('above', 'below'),
      target: price,
      active: fc.constantFrom(true, true, false),
    }),
    { minLength: 40, maxLength: 40 },
  );
  const createdAt = shop.clock.now();
  const owners = await shop.db
    .insert(users)
    .values(
      Array.from({ length: 40 }, (_, n) => ({
        email: `user${n}@example.test`,
        alarmEmails: false,
        createdAt,
      })),
    )
    .returning();

  let firedInAll = 0;
  const agrees = async (moves, wanted) => {
    await shop.db.delete(alarms);
    const rows = wanted.map((alarm, n) => ({ ...alarm, userId: owners[n].id, createdAt }));
    const before = await shop.db.insert(alarms).values(rows).returning();
    firedInAll += await shop.services.transact((tx) => fireAlarms(tx, moves, createdAt));

    const expected = before.map((alarm) => {
      const move = moves.find((candidate) => keyOf(candidate) === keyOf(alarm));
      const fires = alarm.active && move && crosses(alarm, move.previous, move.current);
      return fires
        ? { ...alarm, active: false, fired: 'unseen', lastFiredAt: createdAt, lastFiredPrice: move.current }
        : alarm;
    });
    const byId = (list) => Object.fromEntries(list.map((alarm) => [alarm.id, alarm]));
    expect(byId(await shop.db.select().from(alarms))).toEqual(byId(expected));
  };
  await fc.assert(fc.asyncProperty(someMoves, someAlarms, agrees), { seed: 6, numRuns: 80 });
  expect(firedInAll).toBeGreaterThan(80);
});

test('firing reads indexes, never a whole table', async ({ shop }) => {
  await shop.db.execute(sql`
    with owners as (
      insert into users (email, created_at) select n || '@example.test', now() from generate_series(1, 10000) n
      returning id
    ), signed_in as (
      insert into sessions select id::text, id, now() from owners
    ), devices as (
      insert into device_tokens select id::text, id, id::text, 'ios', now() from owners
    )
    insert into alarms (user_id, item_id, side, direction, currency, target, active, created_at)
    select id, 'gram', 'sell', 'above', 'TRY', 3000 + row_number() over (), true, now() from owners`);
  await shop.db.execute(sql`analyze`);
  const rows = await selectRows(shop.db, sql`explain ${firingStatement([GRAM_RISE], shop.clock.now())}`);
  const plan = rows.map((row) => row['QUERY PLAN']).join('\n');
  expect(plan).toContain('alarms_waiting');
  expect(plan).not.toContain('Seq Scan');
});

test.runIf(onPostgres)('two servers fire and mail no alarm twice', async ({ shop, openShop }) => {
  const other = await openShop({ clock: shop.clock, mailbox: shop.mailbox });
  await publishGramSell(shop, 2990);
  const watchers = await Promise.all(
    Array.from({ length: 40 }, (_, n) =>
      watcher(shop, [{ ...ABOVE_3000, target: 3000 + n }], `user${n}@example.test`),
    ),
  );
  await Promise.all(
    [3020, 3050, 2990, 3050, 2990, 3060].map((sell, n) => publishGramSell([shop, other][n % 2], sell)),
  );
  await Promise.all([shop.runJobs(), other.runJobs()]);
  for (const { email, device } of watchers) {
    expect(await device.messages()).toHaveLength(1);
    expect(alarmMailsTo(shop, email)).toHaveLength(1);
  }
});

test.runIf(onPostgres)('users leaving or editing during a publish fail neither side', async ({ shop }) => {
  const wanted = ['gram', 'has', 'ayar22'].map((itemId) => ({
    ...ABOVE_3000,
    itemId,
    target: itemId === 'ayar22' ? 2850 : 3000,
  }));
  for (let round = 0; round < 5; round++) {
    await shop.publish();
    const watchers = await Promise.all(
      Array.from({ length: 12 }, (_, n) => watcher(shop, wanted, `user${round}.${n}@example.test`)),
    );
    const editor = watchers.pop();
    const [edited] = await editor.alarms();
    await Promise.all([
      shop.publish({ references: { ...REFERENCES, xauUsd: 2700 } }),
      ok(editor.patch(`/alarms/${edited.id}`, { target: edited.target + 1 })),
      ...watchers.map((user, n) => ok(n % 2 ? user.delete('/account') : user.post('/auth/sign-out'))),
    ]);
    expect(await shop.db.$count(alarms, eq(alarms.active, true))).toBe(0);
    expect(await editor.device.messages()).toHaveLength(3);
  }
});
