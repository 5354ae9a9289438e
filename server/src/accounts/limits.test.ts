import { DAY_MS } from '@gold-shop/core/common/istanbul';
import { expect } from 'vitest';
import { ok } from '../../test/client';
import { test } from '../../test/fixtures';
import { signInCodes } from '../db/schema/accounts';
import { WRONG_TRIES_PER_ADDRESS_A_DAY } from './codes';
import { requesterOf } from './requester';

const email = 'owner@example.test';
const BEHIND_PROXY = { settings: { trustedProxies: ['127.0.0.1'] } };
const [HOME, MOBILE, STRANGER] = ['192.0.2.1', '192.0.2.2', '198.51.100.1'];
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));
const countOf = (replies, code) => replies.filter(({ body }) => body.code === code).length;

/** The test plays the shop's proxy, naming a client's address in the header. */
function from(shop, address) {
  const post = (path) => (body) =>
    shop.visitor.post(path, { email, ...body }, { 'x-forwarded-for': address });
  return { ask: post('/auth/code'), verify: post('/auth/verify') };
}

function unmailedCode(shop) {
  const subjects = shop.mailbox.messages.map(({ subject }) => subject).join();
  return ['000000', '000001', '000002'].find((code) => !subjects.includes(code));
}

test('five codes per address and requester in 15 minutes, across servers', async ({ openShop }) => {
  const shop = await openShop();
  const servers = [shop, await openShop({ clock: shop.clock, mailbox: shop.mailbox })];
  const replies = await times(12, (n) => servers[n % 2].visitor.post('/auth/code', { email }));
  expect(countOf(replies, 'rate_limited')).toBe(7);
  expect(shop.mailbox.to(email)).toHaveLength(5);
  expect((await shop.db.select().from(signInCodes)).filter((row) => row.codeHash)).toHaveLength(1);

  shop.clock.advance(15 * 60_000);
  await ok(shop.visitor.post('/auth/code', { email }));
});

test('a hundred codes per requester in 15 minutes', async ({ openShop }) => {
  const shop = await openShop(BEHIND_PROXY);
  for (let round = 0; round < 10; round++) {
    await times(10, (n) => ok(from(shop, HOME).ask({ email: `user${round}${n}@example.test` })));
  }
  expect((await from(shop, HOME).ask()).status).toBe(429);
  await ok(from(shop, MOBILE).ask());
});

test("a stranger's requests and guesses leave the owner's code working", async ({ openShop }) => {
  const shop = await openShop(BEHIND_PROXY);
  await ok(from(shop, HOME).ask());
  const code = shop.mailbox.codeFor(email);
  const stranger = from(shop, STRANGER);
  expect((await stranger.verify({ code })).status).toBe(400);
  for (let n = 0; n < 6; n++) {
    await stranger.ask();
    await times(6, () => stranger.verify({ code: unmailedCode(shop) }));
  }
  expect((await stranger.ask()).status).toBe(429);
  await ok(from(shop, HOME).verify({ code }));
  await ok(from(shop, HOME).ask());
});

test('with the challenge, a resend and a sign-in survive a change of network', async ({ openShop }) => {
  const shop = await openShop(BEHIND_PROXY);
  const first = await ok(from(shop, HOME).ask());
  const firstCode = shop.mailbox.codeFor(email);
  const second = await ok(from(shop, MOBILE).ask(first));
  expect((await from(shop, HOME).verify({ ...first, code: firstCode })).status).toBe(400);
  await ok(from(shop, HOME).verify({ ...second, code: shop.mailbox.codeFor(email) }));
});

test('guessing from many networks ends at the allowance, and the owner still gets in', async ({
  openShop,
}) => {
  const shop = await openShop(BEHIND_PROXY);
  const networks = await times(24, async (n) => {
    const network = from(shop, `198.51.100.${n}`);
    await ok(network.ask());
    return network;
  });
  const wrong = { code: unmailedCode(shop) };
  const replies = [];
  for (let n = 0; n < 5; n++)
    replies.push(...(await Promise.all(networks.map(({ verify }) => verify(wrong)))));
  expect(countOf(replies, 'code_invalid')).toBe(WRONG_TRIES_PER_ADDRESS_A_DAY);
  expect(countOf(replies, 'code_locked')).toBe(20);

  const [stranger, owner] = [from(shop, '203.0.113.1'), from(shop, HOME)];
  await ok(stranger.ask());
  const luckyGuess = { code: shop.mailbox.codeFor(email) };
  await ok(owner.ask({ language: 'en' }));
  const typed = { code: shop.mailbox.codeFor(email) };
  const link = /\/auth\/unlock\S+/.exec(shop.mailbox.to(email).at(-1).text)[0];

  expect(await ok(shop.visitor.get(link))).toContain('I asked for this code');
  expect((await owner.verify(typed)).body.code).toBe('code_locked');
  expect((await shop.visitor.post('/auth/unlock?key=wrong')).status).toBe(404);
  await ok(shop.visitor.post(link, Buffer.from(''), { 'content-type': 'text/plain' }));
  await ok(owner.verify(typed));
  expect((await stranger.verify(luckyGuess)).body.code).toBe('code_locked');

  shop.clock.advance(DAY_MS);
  await ok(owner.ask());
  await ok(owner.verify({ code: shop.mailbox.codeFor(email) }));
});

test('a code row is swept once no limit counts it', async ({ shop }) => {
  await ok(from(shop, HOME).ask({ email: 'other@example.test' }));
  await ok(from(shop, HOME).ask());
  await from(shop, HOME).verify({ code: unmailedCode(shop) });
  const keptAfter = async (ms) => {
    shop.clock.advance(ms);
    await shop.runJobs();
    return shop.db.$count(signInCodes);
  };
  expect([await keptAfter(11 * 60_000), await keptAfter(5 * 60_000), await keptAfter(DAY_MS)]).toEqual([
    2, 1, 0,
  ]);
});

test.for([
  ['no proxy is trusted', [], '127.0.0.1'],
  ['another proxy is trusted', ['192.0.2.200'], '127.0.0.1'],
  ['the sender is trusted', ['127.0.0.1'], HOME],
])('X-Forwarded-For when %s', async ([, trustedProxies, requester], { openShop }) => {
  const shop = await openShop({ settings: { trustedProxies } });
  await ok(from(shop, `${STRANGER}, ${HOME}`).ask());
  expect(await shop.db.select().from(signInCodes)).toMatchObject([{ requester }]);
});

test.for([
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['192.0.2.1:51234', '192.0.2.1'],
  ['2001:db8:1:2:aaaa::1', '2001:db8:1:2::/64'],
  ['[2001:DB8:1:2::ffff]:443', '2001:db8:1:2::/64'],
  ['fe80::1%eth0', 'fe80::/64'],
  ['nonsense', 'unknown'],
])('%s counts as %s', ([ip, requester]) => {
  expect(requesterOf(ip)).toBe(requester);
});
