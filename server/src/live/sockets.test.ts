import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { applyChange } from '@gold-shop/core/prices/live';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { RESAT } from '../../../core/test/rows';
import { ABOVE_3000, publishGramSell, registerDevice } from '../../test/alarms';
import { ok } from '../../test/client';
import { onPostgres } from '../../test/database';
import { test } from '../../test/fixtures';
import { addProduct } from '../../test/ordering';
import { Client } from './client';
import { LIMITS } from './limits';

const PATIENCE = { timeout: 60_000, interval: 20 };
const REAL_MARKET = { xauUsd: 4469.55, xagUsd: 66.625, usdTry: 48.4412, eurTry: 56.3204 };
const movedBy = (factor) => ({
  references: Object.fromEntries(
    Object.entries(REAL_MARKET).map(([series, value]) => [series, Number((value * factor).toFixed(2))]),
  ),
});

/** A client that keeps the board as the app does. */
async function watch(shop, { deviceToken, ...options } = {}) {
  const socket = new WebSocket(`${shop.url.replace('http', 'ws')}/prices/live`, options);
  onTestFinished(() => socket.terminate());
  const client = { socket, texts: [], times: [], signals: [], board: undefined };
  socket.on('message', (data, binary) => {
    const { time, changed = [], ...change } = JSON.parse(data);
    client.texts.push(binary ? data : String(data));
    if (time) client.times.push(time);
    client.signals.push(...changed);
    client.board = client.board ? applyChange(client.board, change) : change;
  });
  await once(socket, 'message');
  if (deviceToken) socket.send(JSON.stringify({ deviceToken }));
  return Object.assign(client, {
    closed: new Promise((resolve) => socket.on('error', () => {}).on('close', resolve)),
    async catchUp(server = shop) {
      const current = await ok(server.visitor.get('/prices'));
      await expect.poll(() => client.board, PATIENCE).toEqual(current);
    },
    /** Resolves once the server has read everything sent so far, and the client everything it has answered. */
    async settle() {
      socket.ping();
      await once(socket, 'pong');
    },
  });
}

function withLimits(changes) {
  const before = { ...LIMITS };
  Object.assign(LIMITS, changes);
  onTestFinished(() => void Object.assign(LIMITS, before));
}

describe('the board', () => {
  test('comes whole, then as changes of at most 800 bytes', async ({ shop }) => {
    shop.clock.set('2026-09-04T20:00:00Z');
    await shop.publish(movedBy(1));
    const client = await watch(shop);
    expect(client.texts).toEqual([await (await fetch(`${shop.url}/prices`)).text()]);

    await shop.publish(movedBy(1.003));
    await client.catchUp();
    // A peak between two ticks still reaches the day's high.
    await shop.publish(movedBy(1.013));
    await shop.publish({ ...movedBy(1.007), overrides: { ata: { buy: 46_000, sell: 47_900 } } });
    await client.catchUp();
    shop.clock.set('2026-09-04T21:00:01Z');
    await client.catchUp();
    expect(client.board.items[0]).toMatchObject({ changePct: 0, dayHigh: null });
    for (const text of client.texts.slice(1)) expect(Buffer.byteLength(text)).toBeLessThanOrEqual(800);
  });

  test("follows a shop's first prices, a new row and a new notice", async ({ shop }) => {
    const client = await watch(shop);
    expect(client.board.items).toEqual([]);
    await shop.saveRow(RESAT);
    await shop.publish();
    await ok(shop.staff.patch('/staff/store', { name: 'Yeni Kuyumcu', disclaimer: 'Bilgi içindir.' }));
    await client.catchUp();
    expect([client.board.items.length, client.board.notice.tr]).toEqual([13, 'Bilgi içindir.']);
  });

  test('ticks at most once a second, and whoever joins between ticks ends on the same board', async ({
    shop,
  }) => {
    await shop.publish();
    const clients = [await watch(shop)];
    const started = performance.now();
    for (const sell of [3001, 3002, 3003, 3004, 3005, 3001]) {
      await publishGramSell(shop, sell);
      clients.push(await watch(shop));
    }
    for (const client of clients) await client.catchUp();
    expect(clients[0].times.length).toBeLessThanOrEqual(1 + (performance.now() - started) / 990);
  });

  test('a quiet shop sends its time, and renews no price', async ({ shop }) => {
    await shop.publish();
    const client = await watch(shop);
    shop.clock.advance(180_000);
    const realNow = performance.now.bind(performance);
    const later = vi.spyOn(performance, 'now').mockImplementation(() => realNow() + 10_000);
    onTestFinished(() => later.mockRestore());
    await expect.poll(() => client.times.length, PATIENCE).toBeGreaterThan(0);
    expect(JSON.parse(client.texts[1])).toEqual({ time: client.times[0] });
    expect(client.times[0] - Date.parse(client.board.items[0].updatedAt)).toBeGreaterThan(180_000);
  });

  test('says when products have changed', async ({ shop }) => {
    await shop.publish();
    const client = await watch(shop);
    await addProduct(shop.staff);
    await expect.poll(() => client.signals, PATIENCE).toEqual(['products']);
  });
});

async function userWithAlarm(shop, email, target = 3000) {
  const [user, deviceToken] = [await shop.signedIn(email), randomUUID()];
  await registerDevice(shop, user, deviceToken);
  await ok(user.post('/alarms', { ...ABOVE_3000, target }));
  return { deviceToken };
}

describe('the inbox signal', () => {
  test('reaches each socket of the device whose alarm fired, one that comes later, and no other', async ({
    shop,
  }) => {
    await shop.publish();
    const device = await userWithAlarm(shop, 'one@example.test');
    const tabs = [await watch(shop, device), await watch(shop, device)];
    const others = [
      await watch(shop, await userWithAlarm(shop, 'two@example.test', 9000)),
      await watch(shop, { deviceToken: 'never-bound' }),
      await watch(shop),
      await watch(shop, device),
    ];
    others.at(-1).socket.send('{"deviceToken":null}');
    await others.at(-1).settle();

    await publishGramSell(shop, 3010);
    for (const tab of tabs) await expect.poll(() => tab.signals, PATIENCE).toContain('inbox');
    const late = await watch(shop, device);
    await expect.poll(() => late.signals, PATIENCE).toContain('inbox');
    for (const other of others) await other.settle();
    expect(others.flatMap(({ signals }) => signals)).toEqual([]);
  });

  test('is repeated while the inbox stays unread', async ({ shop }) => {
    withLimits({ signalRepeatMs: 10 });
    await shop.publish();
    const client = await watch(shop, await userWithAlarm(shop, 'one@example.test'));
    await publishGramSell(shop, 3010);
    await expect.poll(() => client.signals.length, PATIENCE).toBeGreaterThan(3);
  });

  test.runIf(onPostgres)('comes from another server, as prices do', async ({ shop, openShop }) => {
    await shop.publish();
    const client = await watch(await openShop(), await userWithAlarm(shop, 'one@example.test'));
    await publishGramSell(shop, 3010);
    await client.catchUp(shop);
    await expect.poll(() => client.signals, PATIENCE).toContain('inbox');
  });
});

describe('limits', () => {
  test('past the cap a socket is refused, prices are still served, and a freed place is taken', async ({
    shop,
  }) => {
    withLimits({ clients: 2 });
    const [first] = [await watch(shop), await watch(shop)];
    await expect(watch(shop)).rejects.toThrow('503');
    await ok(shop.visitor.get('/prices'));
    first.socket.close();
    await vi.waitFor(() => watch(shop), PATIENCE);
  });

  test.for([
    ['too long a message', (socket) => socket.send('x'.repeat(1025)), 1009],
    ['text that is not JSON', (socket) => socket.send('hello'), 1008],
    ['any other message', (socket) => socket.send('{"deviceToken":7}'), 1008],
    ['a flood of pings', (socket) => Array.from({ length: 21 }, () => socket.ping()), 1006],
  ])('%s closes that socket alone', async ([, send, code], { shop }) => {
    const [rude, other] = [await watch(shop), await watch(shop)];
    send(rude.socket);
    expect(await rude.closed).toBe(code);
    await shop.publish();
    await other.catchUp();
  });

  test('a client that answers no ping is dropped', async ({ openShop }) => {
    withLimits({ pingMs: 200 });
    const shop = await openShop();
    await ok(shop.visitor.get('/prices'));
    expect(await (await watch(shop, { autoPong: false })).closed).toBe(1006);
  });

  test('a client that stops reading is dropped, with little held for it', async ({ shop }) => {
    const sent = vi.spyOn(Client.prototype, 'sendFrame');
    onTestFinished(() => sent.mockRestore());
    (await watch(shop)).socket.pause();
    const [[served], [[frame]]] = [sent.mock.contexts, sent.mock.calls];
    sent.mockRestore();
    let held = 0;
    while (served.readyState === WebSocket.OPEN && held < 1e6) {
      held = served.connection.writableLength;
      served.sendFrame(frame);
    }
    expect(held).toBeLessThan(64 * 1024);
  });
});

test('a stopping server closes its sockets and does not wait for them', async ({ shop }) => {
  const client = await watch(shop);
  await shop.close();
  expect(await client.closed).toBe(1001);
});

test('a plain request for the socket says what a proxy must pass on', async ({ shop }) => {
  expect(await shop.visitor.get('/prices/live')).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('Upgrade') },
  });
});

test('a request that offers HTTP/2 is answered as usual, body included', async ({ shop }) => {
  const headers = {
    connection: 'Upgrade, HTTP2-Settings',
    upgrade: 'h2c',
    authorization: `Bearer ${shop.staff.token}`,
    'content-type': 'application/json',
  };
  for (const saleTerms of ['Kısa.', 'Uzun koşul. '.repeat(1500).trim()]) {
    const call = request(`${shop.url}/staff/store`, { method: 'PATCH', headers });
    const [reply] = await once(call.end(JSON.stringify({ saleTerms })), 'response');
    expect([reply.statusCode, (await json(reply)).saleTerms]).toEqual([200, saleTerms]);
  }
});
