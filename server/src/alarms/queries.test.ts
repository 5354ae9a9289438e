import { expect } from 'vitest';
import { ITEM_IDS } from '../../../core/test/rows';
import { ABOVE_3000, publishGramSell } from '../../test/alarms';
import { ok } from '../../test/client';
import { test as base } from '../../test/fixtures';

const test = base.extend({
  user: async ({ shop }, provide) => provide(await shop.signedIn('customer@example.test')),
});

const nth = (n, fields) => ({ ...ABOVE_3000, itemId: ITEM_IDS[n], ...fields });
const listOf = async (user) => (await ok(user.get('/alarms'))).items;
const outcomes = (replies) => replies.map(({ body }) => body.code ?? 'saved');
const addMany = (user, count, fields) =>
  Promise.all(Array.from({ length: count }, (_, n) => ok(user.post('/alarms', nth(n, fields)))));

test('an alarm is saved, edited and deleted', async ({ user }) => {
  const alarm = await ok(user.post('/alarms', ABOVE_3000));
  expect(alarm).toMatchObject({ ...ABOVE_3000, currency: 'TRY', active: true, lastFiredAt: null });
  const edited = await ok(user.patch(`/alarms/${alarm.id}`, { target: 3010.5, active: false }));
  expect(edited).toEqual({ ...alarm, target: 3010.5, active: false });
  expect(await ok(user.patch(`/alarms/${alarm.id}`, {}))).toEqual(edited);
  expect(await listOf(user)).toEqual([edited]);
  expect((await user.delete(`/alarms/${alarm.id}`)).status).toBe(204);
  expect(await listOf(user)).toEqual([]);
});

test('acceptance check 4: an eleventh active alarm is refused with a limit message', async ({ user }) => {
  const [first] = await addMany(user, 10);
  expect(await user.post('/alarms', nth(10))).toMatchObject({
    status: 409,
    body: { code: 'alarm_limit', message: expect.stringContaining('10 active alarms') },
  });
  expect(await listOf(user)).toHaveLength(10);

  await ok(user.patch(`/alarms/${first.id}`, { target: 3100 }));
  const spare = await ok(user.post('/alarms', nth(10, { active: false })));
  expect((await user.patch(`/alarms/${spare.id}`, { active: true })).body.code).toBe('alarm_limit');
  await ok(user.patch(`/alarms/${first.id}`, { active: false }));
  await ok(user.patch(`/alarms/${spare.id}`, { active: true }));
});

test('the limit holds when saves and re-enables reach two servers at once', async ({ user, openShop }) => {
  const clients = [user, await (await openShop()).signedIn(user.email)];
  const off = await addMany(user, 12, { side: 'buy', active: false });
  const replies = await Promise.all(
    off.flatMap(({ id }, n) => [
      clients[n % 2].patch(`/alarms/${id}`, { active: true }),
      clients[n % 2].post('/alarms', nth(n)),
    ]),
  );
  expect(outcomes(replies).sort()).toEqual([...Array(14).fill('alarm_limit'), ...Array(10).fill('saved')]);
  expect((await listOf(user)).filter(({ active }) => active)).toHaveLength(10);
});

test('of twins saved at once one is kept, and the rest point to it', async ({ user }) => {
  const replies = await Promise.all(
    [1, 2, 3, 4].map((target) => user.post('/alarms', { ...ABOVE_3000, target })),
  );
  const [kept, ...rest] = await listOf(user);
  expect(rest).toEqual([]);
  expect(replies.filter(({ status }) => status !== 200)).toMatchObject(
    Array(3).fill({ status: 409, body: { code: 'alarm_twin', existingId: kept.id } }),
  );
});

test('an edit cannot make a twin, not even of an inactive alarm', async ({ user }) => {
  const above = await ok(user.post('/alarms', { ...ABOVE_3000, active: false }));
  const below = await ok(user.post('/alarms', { ...ABOVE_3000, direction: 'below' }));
  const reply = await user.patch(`/alarms/${below.id}`, { direction: 'above' });
  expect(reply.body).toMatchObject({ code: 'alarm_twin', existingId: above.id });
});

test.for([
  [{ target: 0 }, 'target', 'not_positive'],
  [{ target: -5 }, 'target', 'not_positive'],
  [{ target: '3000' }, 'target', 'not_a_number'],
  [{ target: 0.001 }, 'target', 'not_positive'],
  [{ currency: 'USD' }, 'currency', 'currency_not_quoted'],
  [{ itemId: 'platinum' }, 'itemId', 'unknown'],
])('%j is refused on saving and on editing', async ([change, field, problem], { user }) => {
  const alarm = await ok(user.post('/alarms', ABOVE_3000));
  const refusal = { status: 400, body: { fields: [{ field, problem }] } };
  expect(await user.post('/alarms', { ...ABOVE_3000, side: 'buy', ...change })).toMatchObject(refusal);
  expect(await user.patch(`/alarms/${alarm.id}`, change)).toMatchObject(refusal);
  expect(await listOf(user)).toEqual([alarm]);
});

test('a dollar target is never read as lira after a change of item', async ({ user }) => {
  const { id } = await ok(user.post('/alarms', { ...ABOVE_3000, itemId: 'ons', currency: 'USD' }));
  expect((await user.patch(`/alarms/${id}`, { itemId: 'gram' })).status).toBe(400);
  expect((await ok(user.patch(`/alarms/${id}`, { itemId: 'gram', target: 3100 }))).currency).toBe('TRY');
});

test('the last firing is kept with a new target and dropped with a new item', async ({ shop, user }) => {
  const { id } = await ok(user.post('/alarms', ABOVE_3000));
  await publishGramSell(shop, 2990);
  await publishGramSell(shop, 3010);
  expect(await ok(user.patch(`/alarms/${id}`, { target: 3050 }))).toMatchObject({
    active: false,
    lastFiredPrice: 3010,
  });
  expect(await ok(user.patch(`/alarms/${id}`, { itemId: 'usd' }))).toMatchObject({
    lastFiredAt: null,
    lastFiredPrice: null,
  });
});

test("another customer's alarm is a 404, and no twin of one's own", async ({ shop, user }) => {
  const alarm = await ok(user.post('/alarms', ABOVE_3000));
  const other = await shop.signedIn('other@example.test');
  expect((await other.patch(`/alarms/${alarm.id}`, { active: false })).status).toBe(404);
  expect((await other.delete(`/alarms/${alarm.id}`)).status).toBe(404);
  await ok(other.post('/alarms', ABOVE_3000));
  expect(await listOf(user)).toEqual([alarm]);
});

test('an edit made on an old copy is refused with the current alarm', async ({ user }) => {
  const seen = await ok(user.post('/alarms', ABOVE_3000));
  const edit = (target) => user.patch(`/alarms/${seen.id}`, { target, from: seen });
  const current = await ok(edit(3200));
  expect(await edit(3000)).toMatchObject({ status: 409, body: { code: 'record_changed', current } });
  expect(await ok(edit(3200))).toEqual(current);
});

test('a firing stays unseen until its owner marks it, and ends when the alarm is set again', async ({
  shop,
  user,
}) => {
  const { id } = await ok(user.post('/alarms', ABOVE_3000));
  const firedAfter = async (call) => {
    await ok(call);
    return (await listOf(user))[0].fired;
  };
  expect(await firedAfter(user.post('/alarms/seen', { ids: [id] }))).toBeNull();
  await publishGramSell(shop, 2990);
  await publishGramSell(shop, 3010);
  expect(await firedAfter(shop.staff.post('/alarms/seen', { ids: [id] }))).toBe('unseen');
  expect(await firedAfter(user.post('/alarms/seen', { ids: [id] }))).toBe('seen');
  expect(await firedAfter(user.patch(`/alarms/${id}`, { active: true }))).toBeNull();
  expect(await firedAfter(user.patch(`/alarms/${id}`, { active: false }))).toBeNull();
});
