import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { expect } from 'vitest';
import { ABOVE_3000, publishGramSell, registerDevice } from '../../test/alarms';
import { clientFor, ok } from '../../test/client';
import { tableNames } from '../../test/database';
import { addProduct, ADDRESS, lineOf, PARCEL, pendingOrder, test } from '../../test/ordering';
import { pay } from '../../test/payer';
import { REFERENCES } from '../../test/shop';
import { selectRows } from '../db/database';
import { signInCodes } from '../db/schema/accounts';
import { writeForm } from '../gateway/sandbox/callbacks';
import { hashSecret } from '../runtime/secrets';

const email = 'customer@example.test';
const CSV = { 'content-type': 'text/csv' };
const FORM = { 'content-type': 'application/x-www-form-urlencoded' };
const OLD_CLOSES = Buffer.from('date,close\n2024-01-02,2060.5\n2024-01-03,2041.2\n');

const addAlarm = (shop) => ok(shop.staff.post('/alarms', ABOVE_3000));
const addAddress = (shop) => ok(shop.staff.post('/addresses', ADDRESS));
const onePiece = async (shop) => ({ id: (await addProduct(shop.staff)).id, body: { qty: 1 } });

async function paidOrder(shop) {
  const { order } = await pendingOrder(shop);
  await pay(order);
  return order;
}

async function ofBuyer(shop) {
  const { buyer, order } = await pendingOrder(shop);
  return { client: buyer, id: order.id };
}

async function bankResult(shop) {
  const { form } = await pay((await pendingOrder(shop)).order, 'approve', { comeBack: false });
  return { client: shop.visitor, body: Buffer.from(writeForm(form.fields)), headers: FORM };
}

/** For each write route, a request that succeeds. `id` fills the path, and staff send it unless `client` is given. */
const WRITES = {
  'POST /auth/code': (shop) => ({ client: shop.visitor, body: { email } }),
  async 'POST /auth/verify'(shop) {
    await ok(shop.visitor.post('/auth/code', { email }));
    return { client: shop.visitor, body: { email, code: shop.mailbox.codeFor(email) } };
  },
  async 'POST /auth/unlock'(shop) {
    await ok(shop.visitor.post('/auth/code', { email }));
    await shop.db.update(signInCodes).set({ unlockHash: hashSecret('link') });
    return { client: shop.visitor, query: '?key=link' };
  },
  'POST /auth/sign-out': () => ({}),
  'POST /auth/sign-out-everywhere': () => ({}),
  'PATCH /account': () => ({ body: { theme: 'dark' } }),
  'DELETE /account': () => ({}),

  'PATCH /staff/store': () => ({ body: { name: 'Örnek Kuyumcu' } }),
  'POST /staff/prices': () => ({ body: { references: { ...REFERENCES, xauUsd: 2610 } } }),
  'POST /staff/history': () => ({ query: '?series=xauUsd', body: OLD_CLOSES, headers: CSV }),
  'DELETE /staff/history': () => ({ query: '?series=usdTry' }),
  'POST /staff/items': () => ({
    body: { name: 'Reşat', group: 'coin', unitGrams: 7.216, purityMilli: 916, buyPct: -1, sellPct: 3 },
  }),
  'PATCH /staff/items/:id': () => ({ id: 'tam', body: { visible: false } }),
  async 'POST /staff/prices/edits/:id/withdraw'(shop) {
    await shop.publish({ references: { ...REFERENCES, xauUsd: 2610 } });
    const { items } = await ok(shop.staff.get('/staff/prices/edits'));
    return { id: items.find(({ replacedAt }) => replacedAt).id };
  },

  'POST /alarms': () => ({ body: ABOVE_3000 }),
  'PATCH /alarms/:id': async (shop) => ({ id: (await addAlarm(shop)).id, body: { target: 3200 } }),
  'POST /alarms/seen': async (shop) => ({ body: { ids: [(await addAlarm(shop)).id] } }),
  'DELETE /alarms/:id': addAlarm,
  'PUT /device-token': () => ({ body: { token: randomUUID(), platform: 'ios' } }),
  async 'POST /inbox/ack'(shop) {
    const device = await registerDevice(shop, shop.staff);
    await addAlarm(shop);
    await publishGramSell(shop, 3010);
    return { client: device, body: { ids: (await device.messages()).map(({ id }) => id) } };
  },

  'PUT /favourites/:productId': (shop) => addProduct(shop.staff),
  async 'DELETE /favourites/:productId'(shop) {
    const { id } = await addProduct(shop.staff);
    await ok(shop.staff.put(`/favourites/${id}`));
    return { id };
  },
  'POST /staff/products': () => ({
    body: {
      category: 'jewellery',
      name: 'Kolye',
      grams: 4,
      purityMilli: 585,
      laborFeeTry: 900,
      stock: 1,
      visible: true,
    },
  }),
  async 'PATCH /staff/products/:id'(shop) {
    const { id, version } = await addProduct(shop.staff);
    return { id, body: { version, stock: 9 } };
  },
  'POST /staff/products/:id/sold': onePiece,
  'POST /staff/products/:id/sold/undo': onePiece,
  'POST /staff/products.csv': () => ({
    body: Buffer.from('code;name;category;grams;purityMilli;laborFeeTry\nK1;Kolye;jewellery;2;585;300'),
    headers: CSV,
  }),
  'POST /staff/images': async () => ({
    body: await sharp({ create: { width: 8, height: 8, channels: 3, background: 'gold' } })
      .png()
      .toBuffer(),
    headers: { 'content-type': 'image/png' },
  }),

  'POST /addresses': () => ({ body: ADDRESS }),
  'PUT /addresses/:id': async (shop) => ({
    id: (await addAddress(shop)).id,
    body: { ...ADDRESS, district: 'Şişli' },
  }),
  'DELETE /addresses/:id': addAddress,
  'POST /quotes': async (shop) => ({ body: { lines: [lineOf(await addProduct(shop.staff))] } }),
  async 'POST /orders'(shop) {
    const buyer = await shop.buyer();
    const quote = await ok(buyer.quote(lineOf(await addProduct(shop.staff))));
    return { client: buyer, body: { quoteId: quote.id, addressId: buyer.addressId } };
  },
  'POST /orders/:id/check': ofBuyer,
  'POST /orders/:id/abandon': ofBuyer,
  'PATCH /staff/orders/:id': async (shop) => ({
    id: (await paidOrder(shop)).id,
    body: { status: 'preparing' },
  }),
  async 'POST /staff/orders/:id/refunded'(shop) {
    const order = await paidOrder(shop);
    await ok(shop.step(order, 'cancelled'));
    await shop.wait();
    return order;
  },
  async 'POST /staff/orders/:id/return'(shop) {
    const order = await paidOrder(shop);
    await ok(shop.step(order, 'preparing'));
    await ok(shop.step(order, 'shipped', PARCEL));
    return { id: order.id, body: { restock: true } };
  },
  'POST /staff/orders/:id/unblock': paidOrder,
  'POST /pay/return': bankResult,
  'POST /pay/return/web': bankResult,
  'POST /pay/callback': bankResult,
};

/** Sends through a relay that cuts the line when the reply begins. Resolves to the status that was lost. */
async function loseReply(shop, send) {
  let statusLine;
  const relay = createServer((phone) => {
    const server = phone.pipe(connect(Number(new URL(shop.url).port), '127.0.0.1'));
    server.once('data', (bytes) => {
      statusLine = String(bytes);
      [phone, server].forEach((socket) => socket.destroy());
    });
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  await expect(send(`http://127.0.0.1:${relay.address().port}`)).rejects.toThrow();
  relay.close();
  return Number(statusLine.split(' ')[1]);
}

/** Every row of every table and all mail, once both servers' timers have run. Either may be sending what the other queued. */
async function everything(shop, other) {
  for (const server of [shop, other, shop]) await server.wait();
  const state = { mail: [...shop.mailbox.messages] };
  for (const table of await tableNames(shop.db)) {
    state[table] = await selectRows(shop.db, sql`select t::text from ${sql.identifier(table)} t order by 1`);
  }
  return state;
}

test('every write route of the server is tried below', ({ shop }) => {
  const writes = shop.routes.filter(({ method }) => method !== 'GET');
  expect(Object.keys(WRITES).sort()).toEqual(writes.map(({ method, url }) => `${method} ${url}`).sort());
});

test.for(Object.keys(WRITES))(
  '%s, repeated on another server after a lost reply, is done once',
  async (route, { shop, openServer }) => {
    const other = await openServer({ mailbox: shop.mailbox });
    const { client = shop.staff, id, query = '', body, headers } = await WRITES[route](shop);
    const [method, path] = route.replace(/:\w+/, id).split(' ');
    const keyed = { ...headers, 'idempotency-key': randomUUID() };
    const send = (url) => clientFor(url, client.token)[method.toLowerCase()](path + query, body, keyed);

    const status = await loseReply(shop, send);
    expect(status).toBeLessThan(400);
    const afterFirst = await everything(shop, other);
    expect(await send(other.url)).toMatchObject({ status });
    expect(await everything(shop, other)).toEqual(afterFirst);
  },
);
