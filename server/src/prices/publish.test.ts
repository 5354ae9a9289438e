import { eq, sql } from 'drizzle-orm';
import { expect, vi } from 'vitest';
import { ITEM_IDS } from '../../../core/test/rows';
import { ok } from '../../test/client';
import { onPostgres } from '../../test/database';
import { test } from '../../test/fixtures';
import { boardOf, chartOf, pricingOf, secondsFromNow, tick, withReferences } from '../../test/pricing';
import { REFERENCES, STAFF_EMAIL } from '../../test/shop';
import { users } from '../db/schema/accounts';
import { publishes } from '../db/schema/prices';
import { itemOn } from './board';

test('acceptance check 1: a publish gives every item buy, sell and change, and gram gold in USD and EUR', async ({
  shop,
}) => {
  expect(await boardOf(shop)).toMatchObject({ items: [], gramUsd: null, gramEur: null });
  const reply = await ok(shop.staff.post('/staff/prices', { references: REFERENCES }));

  const board = await boardOf(shop);
  expect(reply).toEqual(board);
  expect(board.items.map(({ id, changePct }) => [id, changePct])).toEqual(ITEM_IDS.map((id) => [id, 0]));
  expect(itemOn(board, 'gram')).toMatchObject({
    buy: 2896.53,
    sell: 2969.31,
    prevClose: 2969.31,
    source: 'derived',
  });
  expect(itemOn(board, 'usd')).toMatchObject({ buy: 34.9125, sell: 35.0875 });
  expect(itemOn(board, 'ons')).toMatchObject({ sell: 91_009.1, usd: { buy: 2599.74, sell: 2600.26 } });
  expect(board).toMatchObject({ gramUsd: 84.63, gramEur: 81.15 });
});

test("margins and overrides hold until changed, and the dollar's override reaches only gram gold's equivalent", async ({
  shop,
}) => {
  await shop.publish({
    margins: { gram: { buyPct: 0, sellPct: 0 } },
    overrides: { usd: { buy: 35, sell: 36 } },
  });
  const board = await shop.publish();
  expect(itemOn(board, 'gram')).toMatchObject({ buy: 2911.09, sell: 2911.09 });
  expect(itemOn(board, 'usd')).toMatchObject({ sell: 36, source: 'manual' });
  expect(board.gramUsd).toBe(80.86);
  expect(itemOn(await shop.publish({ overrides: { usd: null } }), 'usd')).toMatchObject({
    sell: 35.0875,
    source: 'derived',
  });
});

test('an override that gold has left behind ages, and staff see that', async ({ shop }) => {
  const set = await shop.publish({ references: REFERENCES, overrides: { gram: { buy: 2900, sell: 2970 } } });
  shop.clock.advance(60_000);
  const board = await ok(tick(shop, { xauUsd: 2652 }));
  expect(itemOn(board, 'gram')).toEqual(itemOn(set, 'gram'));
  expect(itemOn(board, 'has').updatedAt > itemOn(set, 'has').updatedAt).toBe(true);
  expect((await pricingOf(shop)).overrides.gram).toMatchObject({ driftPct: 2, ageing: true });
});

test('bad input is refused by field and changes nothing', async ({ shop }) => {
  await shop.publish();
  const before = [await boardOf(shop), await pricingOf(shop)];
  const secondsOn = (seconds) => secondsFromNow(shop, seconds);
  const cases = [
    [{}, 'references', 'required'],
    [withReferences({ xauUsd: 0 }), 'references.xauUsd', 'not_positive'],
    [withReferences({ xagUsd: -30 }), 'references.xagUsd', 'not_positive'],
    [withReferences({ usdTry: '35' }), 'references.usdTry', 'not_a_number'],
    [withReferences({ eurTry: undefined }), 'references.eurTry', 'required'],
    [withReferences({ eurTry: 1e-320 }), 'references.eurTry', 'price_rounds_to_zero'],
    [withReferences({ asof: secondsOn(0) }), 'references.asof', 'unknown'],
    [withReferences({ asOf: 'today' }), 'references.asOf', 'invalid'],
    [withReferences({ asOf: secondsOn(600) }), 'references.asOf', 'time_ahead'],
    [withReferences({ asOf: secondsOn(-600) }), 'references.asOf', 'time_out_of_order'],
    [{ margins: { gram: { buyPct: 2, sellPct: 1 } } }, 'margins.gram.buyPct', 'buy_above_sell'],
    [{ margins: { gram: { buyPct: -100, sellPct: 1 } } }, 'margins.gram.buyPct', 'too_small'],
    [{ margins: { platin: { buyPct: 0, sellPct: 1 } } }, 'margins.platin', 'unknown'],
    [{ overrides: { gram: { buy: 3001, sell: 3000 } } }, 'overrides.gram.buy', 'buy_above_sell'],
    [{ overrides: { gram: { sell: 3000 } } }, 'overrides.gram.buy', 'required'],
    [{ overrides: { gram: { buy: 0.001, sell: 3000 } } }, 'overrides.gram.buy', 'price_rounds_to_zero'],
  ];
  for (const [request, field, problem] of cases) {
    expect(await shop.staff.post('/staff/prices', { ...request, confirm: true })).toMatchObject({
      status: 400,
      body: { code: 'invalid_input', fields: [{ field, problem }] },
    });
  }
  expect([await boardOf(shop), await pricingOf(shop)]).toEqual(before);
});

test('a large move waits for a person, at the limit the shop has set', async ({ openShop }) => {
  const shop = await openShop({ settings: { maxMovePct: 2 } });
  const before = await shop.publish();
  const jump = withReferences({ xauUsd: 2678 });

  const { status, body } = await shop.staff.post('/staff/prices', jump);
  expect([status, body.code]).toEqual([409, 'confirmation_needed']);
  expect(body.concerns).toContainEqual(
    expect.objectContaining({ itemId: 'gram', from: 2969.31, movePct: 3 }),
  );
  expect(await boardOf(shop)).toEqual(before);
  expect(itemOn(await shop.publish(jump), 'gram').changePct).toBe(3);
});

test('a confirmation covers the concerns that were shown, and no others', async ({ shop }) => {
  await shop.publish();
  const jump = withReferences({ xauUsd: 2860 });
  const { concerns } = (await shop.staff.post('/staff/prices', jump)).body;
  const confirm = (confirmedConcerns) => shop.staff.post('/staff/prices', { ...jump, confirmedConcerns });
  expect((await confirm(concerns.slice(1))).status).toBe(409);

  await ok(tick(shop, { xauUsd: 2500 }));
  expect(await confirm(concerns)).toMatchObject({ status: 409, body: { code: 'confirmation_needed' } });
  await ok(tick(shop, { xauUsd: 2603 }));
  expect(itemOn(await ok(confirm(concerns)), 'gram').changePct).toBe(10);
});

test('a prefilled reference is renewed if it still stands, and never replaces a newer one', async ({
  shop,
}) => {
  await ok(tick(shop));
  await ok(tick(shop, { usdTry: 35.2 }));
  const before = (await pricingOf(shop)).references;
  shop.clock.advance(60_000);
  await shop.publish({ ...withReferences({ xauUsd: 2610 }), prefilled: ['usdTry', 'eurTry'] });

  const { xauUsd, usdTry, eurTry } = (await pricingOf(shop)).references;
  expect([xauUsd.value, usdTry, eurTry.asOf]).toEqual([2610, before.usdTry, xauUsd.asOf]);
});

test('the publish key sends references and nothing else', async ({ shop }) => {
  const extras = [
    { confirm: true },
    { confirmedConcerns: [{ kind: 'euro_dollar_parity', value: 3 }] },
    { margins: { gram: { buyPct: 0, sellPct: 0 } } },
    { overrides: { gram: null } },
  ];
  for (const extra of extras) {
    expect((await shop.feed.post('/staff/prices', { references: REFERENCES, ...extra })).status).toBe(403);
  }
  expect((await shop.feed.get('/staff/prices')).status).toBe(401);
  const customer = await shop.signedIn('customer@example.test');
  expect((await customer.post('/staff/prices', { references: REFERENCES })).status).toBe(403);
  expect((await boardOf(shop)).items).toEqual([]);
});

test('staff see why a tick was refused, until references go through again', async ({ shop }) => {
  const before = await ok(tick(shop));
  expect((await tick(shop, { xauUsd: 26_000 })).status).toBe(409);
  expect(await boardOf(shop)).toEqual({ ...before, tickRefused: true });
  expect(await pricingOf(shop)).toMatchObject({
    lastPublish: { author: 'feed' },
    feedRefusal: {
      silverOnly: false,
      references: { xauUsd: 26_000 },
      message: expect.stringContaining('900%'),
    },
  });

  expect((await tick(shop, { usdTry: 0 })).status).toBe(400);
  await shop.publish({ margins: { tam: { buyPct: 0, sellPct: 2 } } });
  expect((await pricingOf(shop)).feedRefusal.fields).toEqual([
    { field: 'references.usdTry', problem: 'not_positive' },
  ]);
  expect((await tick(shop, { 'gold\u0000\ud800': 1 })).status).toBe(400);
  expect((await pricingOf(shop)).feedRefusal.fields).toEqual([
    { field: 'references.gold??', problem: 'unknown' },
  ]);
  await ok(tick(shop));
  expect((await pricingOf(shop)).feedRefusal).toBeNull();
});

test('a refused jump stands on the board until a tick is accepted or staff publish references', async ({
  shop,
  openShop,
}) => {
  const stands = async (server = shop) => (await boardOf(server)).tickRefused;
  const [before, jump] = [{ usdTry: 46.314 }, { usdTry: 51.87 }];
  await ok(tick(shop, before));
  expect(await stands()).toBe(false);

  for (const change of [jump, jump, { usdTry: 0 }]) {
    await tick(shop, change);
    expect(await stands()).toBe(true);
  }
  await shop.publish({ margins: { tam: { buyPct: 0, sellPct: 2 } } });
  expect(await stands(await openShop())).toBe(true);
  await ok(tick(shop, before));
  expect(await stands()).toBe(false);

  await tick(shop, jump);
  await shop.publish(withReferences(jump));
  expect(await stands()).toBe(false);
  expect((await tick(shop, { ...before, asOf: secondsFromNow(shop, -60) })).status).toBe(400);
  expect(await stands()).toBe(false);
});

test.runIf(onPostgres)('a refused jump stands on every server', async ({ shop, openShop }) => {
  const other = await openShop();
  await ok(tick(shop));
  await vi.waitFor(async () => expect((await boardOf(other)).items).toHaveLength(12), 20_000);
  await tick(shop, { usdTry: 40 });
  await vi.waitFor(async () => expect((await boardOf(other)).tickRefused).toBe(true), 20_000);
});

test("repeated figures renew nothing without the source's own time", async ({ shop }) => {
  shop.clock.set('2026-03-06T18:00:00+03:00');
  const { updatedAt } = itemOn(await ok(tick(shop)), 'gram');
  shop.clock.advance(86_400_000);
  for (const change of [{}, { readAt: secondsFromNow(shop, 0) }, { xagUsd: 300 }, { xagUsd: undefined }])
    expect(itemOn(await ok(tick(shop, change)), 'gram').updatedAt).toBe(updatedAt);
  expect(await chartOf(shop, 'gram', '1W')).toHaveLength(1);

  const asOf = secondsFromNow(shop, 0);
  expect(itemOn(await ok(tick(shop, { asOf })), 'gram').updatedAt).toBe(asOf);
  shop.clock.advance(60_000);
  const readAt = secondsFromNow(shop, -20);
  expect(itemOn(await ok(tick(shop, { eurTry: 36.6, readAt })), 'gram').updatedAt).toBe(readAt);
});

test('a frozen feed does not replace the references that staff type meanwhile', async ({ shop }) => {
  await ok(tick(shop));
  const typed = await shop.publish(withReferences({ xauUsd: 2650 }));
  expect(await ok(tick(shop))).toEqual(typed);
});

test('neither reconfirming nor typing silver locks out a source that lags', async ({ shop }) => {
  const lagging = (xauUsd) => tick(shop, { xauUsd, xagUsd: undefined, asOf: secondsFromNow(shop, -45) });
  await ok(lagging(2600));
  const reconfirmed = itemOn(await shop.publish(), 'gram');
  shop.clock.advance(5000);
  expect(itemOn(await ok(lagging(2600)), 'gram')).toEqual(reconfirmed);
  expect(itemOn(await ok(lagging(2626)), 'gram').sell).toBe(2999);
});

test('a publish is refused if a colleague has changed what its sender saw', async ({ shop }) => {
  const [manual, margin] = [
    { buy: 2900, sell: 2970 },
    { buyPct: -0.5, sellPct: 2.5 },
  ];
  const reconfirm = { overrides: { gram: manual }, expected: { overrides: { gram: manual } } };
  const edit = (sellPct) => ({
    margins: { tam: { ...margin, sellPct } },
    expected: { margins: { tam: margin } },
  });
  await shop.publish({ references: REFERENCES, overrides: { gram: manual } });
  for (const request of [reconfirm, edit(3), edit(3)]) await shop.publish(request);

  const board = await shop.publish({ overrides: { gram: null } });
  for (const request of [reconfirm, edit(4)])
    expect((await shop.staff.post('/staff/prices', request)).body.code).toBe('record_changed');
  expect(await boardOf(shop)).toEqual(board);
});

test('only staff return from hasTry to the formula', async ({ shop }) => {
  await ok(tick(shop, { hasTry: 2900 }));
  expect((await tick(shop, { hasTry: null })).body.fields).toMatchObject([{ field: 'references.hasTry' }]);
  expect(itemOn(await boardOf(shop), 'has').sell).toBe(2929);
  expect(itemOn(await shop.publish(withReferences({ hasTry: null })), 'has').sell).toBe(2954.97);
});

test("a feed's doubtful silver is refused alone", async ({ shop }) => {
  const before = await ok(tick(shop));
  const reply = await ok(tick(shop, { xauUsd: 2626, xagUsd: 300 }));
  expect(reply.silverRefused.map(({ kind }) => kind)).toEqual(['gold_silver_ratio', 'large_move']);
  expect([itemOn(reply, 'gram').changePct, reply.tickRefused]).toEqual([1, false]);
  expect(itemOn(reply, 'gumus')).toEqual(itemOn(before, 'gumus'));
  expect(await pricingOf(shop)).toMatchObject({
    references: { xagUsd: { value: 30 } },
    feedRefusal: { silverOnly: true },
  });
});

test('why silver was refused stays in view while gold goes on without it', async ({ shop }) => {
  expect((await tick(shop, { xagUsd: 0 })).status).toBe(400);
  await ok(tick(shop, { xagUsd: undefined }));
  expect((await pricingOf(shop)).feedRefusal).toMatchObject({
    silverOnly: true,
    fields: [{ field: 'references.xagUsd' }],
  });
  shop.clock.advance(121_000);
  await ok(tick(shop, { xagUsd: undefined }));
  expect((await pricingOf(shop)).feedRefusal).toBeNull();
});

test('a publish whose last step fails leaves nothing behind', async ({ shop }) => {
  const before = [
    await shop.publish(),
    await pricingOf(shop),
    await ok(shop.visitor.get('/prices/gram/history')),
  ];
  await shop.db.execute(sql`alter table alarms rename to alarms_away`);
  const { status } = await tick(shop, { xauUsd: 2610 });
  await shop.db.execute(sql`alter table alarms_away rename to alarms`);

  expect(status).toBe(500);
  shop.services.board.invalidate();
  expect([
    await boardOf(shop),
    await pricingOf(shop),
    await ok(shop.visitor.get('/prices/gram/history')),
  ]).toEqual(before);
});

test('concurrent publishes take turns, and none loses another’s change', async ({ shop, openShop }) => {
  const servers = [shop, await openShop({ clock: shop.clock })];
  await shop.publish();
  const margin = { buyPct: 0.5, sellPct: 1.5 };
  await Promise.all(
    ITEM_IDS.map((id, index) =>
      servers[index % 2].publish({ ...withReferences({ xauUsd: 2600 + index }), margins: { [id]: margin } }),
    ),
  );

  const { margins, references } = await pricingOf(shop);
  expect(Object.values(margins)).toEqual(ITEM_IDS.map(() => margin));
  const records = await shop.db.select().from(publishes).orderBy(publishes.id);
  expect(records).toHaveLength(13);
  expect(records.at(-1).request.references.xauUsd).toBe(references.xauUsd.value);
  const ounce = itemOn(await boardOf(await openShop()), 'ons');
  expect(ounce.usd.sell).toBeCloseTo(references.xauUsd.value * 1.015, 1);
});

test("the record of a publish outlives its author's account, without their address", async ({ openShop }) => {
  const leaver = 'leaver@example.test';
  const shop = await openShop({ settings: { staffEmails: [STAFF_EMAIL, leaver] } });
  await ok((await shop.signedIn(leaver)).post('/staff/prices', { references: REFERENCES }));
  expect((await pricingOf(shop)).lastPublish.author).toBe(leaver);
  await shop.db.delete(users).where(eq(users.email, leaver));
  expect((await pricingOf(shop)).lastPublish.author).toBeNull();
});

test("a feed's records expire after a week, except the latest; staff's stay", async ({ shop }) => {
  await ok(tick(shop, { xauUsd: 2601 }));
  await shop.publish();
  await ok(tick(shop, { xauUsd: 2602 }));
  await ok(tick(shop, { xauUsd: 2603 }));
  const keptAfter = async (days) => {
    shop.clock.advance(days * 86_400_000);
    await shop.runJobs();
    const records = await shop.db.select().from(publishes).orderBy(publishes.id);
    return records.map(({ request }) => request.references.xauUsd);
  };
  expect(await keptAfter(6)).toEqual([2601, 2600, 2602, 2603]);
  expect(await keptAfter(2)).toEqual([2600, 2603]);
});
