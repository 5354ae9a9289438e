import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CATEGORIES } from '@gold-shop/core/catalogue/catalogue';
import { buyBackAbovePrice } from '@gold-shop/core/catalogue/buyBack';
import { stockLevel } from '@gold-shop/core/catalogue/sizes';
import { DAY_MS } from '@gold-shop/core/common/istanbul';
import { shopChangeSchema } from '@gold-shop/core/shop/schemas';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { ITEM_IDS } from '../../../core/test/rows';
import { clientFor, freePort, ok } from '../../test/client';
import { asBuyer, lineOf } from '../../test/ordering';
import { openPage, pay, submit } from '../../test/payer';
import { createClock } from '../../test/shop';
import { OPENING } from './market';
import { startDemo } from './start';

const clock = createClock();
let dataDir, demo, visitor;

async function start() {
  demo = await startDemo({ port: await freePort(), host: '127.0.0.1', dataDir, now: clock.now, feed: false });
  visitor = clientFor(demo.url);
}

const itemsAt = async (path) => (await ok(visitor.get(path))).items;
const gram = async () => (await itemsAt('/prices')).find(({ id }) => id === 'gram');

async function signIn(email) {
  await ok(visitor.post('/auth/code', { email }));
  const [newest] = await itemsAt('/demo/mail');
  const { token } = await ok(visitor.post('/auth/verify', { email, code: /\d{6}/.exec(newest.subject)[0] }));
  return clientFor(demo.url, token);
}

// One demo serves the whole file, since seeding it is slow.
beforeAll(async () => {
  clock.set('2026-03-10T09:00:00Z');
  dataDir = await mkdtemp(join(tmpdir(), 'gold-shop-demo-'));
  await start();
}, 240_000);

afterAll(async () => {
  await demo?.close();
  await rm(dataDir, { recursive: true, force: true });
});

test('it opens with every price, a year of history, and a label that says demo', async () => {
  const board = await ok(visitor.get('/prices'));
  expect(board.shop).toMatchObject({ demo: true, onlinePayment: true });
  expect(board.items.filter(({ changePct }) => changePct !== 0).map(({ id }) => id)).toEqual(ITEM_IDS);

  for (const { id, sell } of board.items) {
    const year = await itemsAt(`/prices/${id}/history?range=1Y`);
    expect(year.length).toBeGreaterThanOrEqual(365);
    expect(Math.abs(year.at(-3).sell / sell - 1)).toBeLessThan(0.05);
  }
});

test('its store details are labelled, and pass the rules of the form that edits them', async () => {
  const shopInfo = await ok(visitor.get('/store'));
  expect(shopChangeSchema.parse(shopInfo)).toEqual(shopInfo);
  for (const text of [shopInfo.name, shopInfo.saleTerms, shopInfo.privacyNotice])
    expect(text).toMatch(/demo/i);
});

test('its catalogue has every category and stock level, and two drawn pictures of each product', async () => {
  const [products, board] = [await itemsAt('/products?limit=100'), await itemsAt('/prices')];
  expect(new Set(products.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
  expect(new Set(products.flatMap(({ sizes }) => sizes.map(({ stock }) => stockLevel(stock)))).size).toBe(3);

  const { dailyLimitTry } = await ok(visitor.get('/store'));
  for (const product of products) {
    expect(product.price * product.stock).toBeLessThan(dailyLimitTry);
    if (product.category === 'adornment')
      expect(product.price).toBe(Math.round(board.find(({ id }) => id === product.priceItemId).sell));
    expect(buyBackAbovePrice(board, product)).toBeNull();
    expect(product.images).toHaveLength(2);
    for (const path of product.images) {
      const bytes = await (await fetch(`${demo.url}${path}/thumb`)).arrayBuffer();
      const [, , , alpha] = (await sharp(bytes).stats()).channels;
      expect(alpha.mean, product.name).toBeGreaterThan(8);
    }
  }
});

test('a customer can pay at the sandbox bank', async () => {
  await demo.feed.tick();
  const buyer = await asBuyer(await signIn('buyer@example.test'));
  const [product] = await itemsAt('/products?category=bracelet');
  const order = await buyer.place(lineOf(product));
  await pay(order);
  expect((await buyer.read(order)).status).toBe('paid');
});

test('an alarm above 3,000 waits for staff, and the feed then moves around their prices', async () => {
  const [customer, staff] = [await signIn('watcher@example.test'), await signIn(demo.staffEmail)];
  await ok(customer.post('/alarms', { itemId: 'gram', side: 'sell', direction: 'above', target: 3000 }));
  const isActive = async () => (await ok(customer.get('/alarms'))).items[0].active;
  const sellsOverTicks = async () => {
    const sells = new Set();
    for (let tick = 0; tick < 10; tick++)
      sells.add(
        await demo.feed
          .tick()
          .then(gram)
          .then(({ sell }) => sell),
      );
    return [...sells];
  };

  expect((await sellsOverTicks()).length).toBeGreaterThan(1);
  expect(await isActive()).toBe(true);

  await ok(staff.post('/staff/prices', { references: { ...OPENING, xauUsd: 2700 } }));
  expect(await isActive()).toBe(false);
  const published = (await gram()).sell;
  for (const sell of await sellsOverTicks()) expect(Math.abs(sell / published - 1)).toBeLessThan(0.003);
  await vi.waitFor(async () => {
    const mail = await itemsAt('/demo/mail');
    expect(mail.filter(({ to }) => to === 'watcher@example.test')).toHaveLength(2);
  }, 20_000);
});

test('the feed pauses and resumes, by the API and by the button on the page', async () => {
  const before = (await gram()).updatedAt;
  clock.advance(1000);
  await demo.services.jobs.runAll();
  expect((await gram()).updatedAt).toBe(before);

  expect(await ok(visitor.post('/demo/feed', { paused: false }))).toEqual({
    feedPaused: false,
    staffEmail: 'staff@example.test',
  });
  expect((await gram()).updatedAt).not.toBe(before);

  const { html } = await openPage(`${demo.url}/demo`);
  const action = /method="post" action="([^"]+)"/.exec(html)[1].replace('&amp;', '&');
  expect((await submit({ action: demo.url + action, fields: {} })).html).toContain('Resume the feed');
  expect((await ok(visitor.get('/demo/status'))).feedPaused).toBe(true);
  expect((await visitor.post('/demo/feed', { paused: 'soon' })).status).toBe(400);
});

test('markup in a letter stays text on the page', async () => {
  await demo.mailbox.sendNow('<i>@example.test', { subject: '<img src=x>', text: '<script>1</script>' });
  const { html } = await openPage(`${demo.url}/demo?language=tr`);
  expect(html).toContain('&lt;script&gt;1&lt;/script&gt;');
  expect(html).not.toMatch(/<img|<script|<i>/);
});

test('a restart days later keeps the data, renews the prices and fills the gap in the charts', async () => {
  const [before, { sell }] = [await itemsAt('/products?limit=100'), await gram()];
  const week = await itemsAt('/prices/gram/history?range=1W');
  await demo.close();
  clock.advance(4 * DAY_MS);
  await start();

  const stockOf = (products) => products.map(({ id, stock }) => [id, stock]);
  expect(stockOf(await itemsAt('/products?limit=100'))).toEqual(stockOf(before));
  const renewed = await gram();
  expect(renewed.updatedAt).toContain('2026-03-14');
  expect(Math.abs(renewed.sell / sell - 1)).toBeLessThan(0.003);
  expect(await itemsAt('/prices/gram/history?range=1W')).toHaveLength(week.length);
});
