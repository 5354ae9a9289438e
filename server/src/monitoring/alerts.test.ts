import { expect } from 'vitest';
import { ok } from '../../test/client';
import { onPostgres } from '../../test/database';
import { addProduct, MINUTE, pendingOrder, test } from '../../test/ordering';
import { pay } from '../../test/payer';
import { REFERENCES, STAFF_EMAIL } from '../../test/shop';

const HOUR = 60 * MINUTE;
const SILENT = 'Satış durdu: fiyat akışı kesildi';
const REFUSED = 'Satış durdu: fiyat akışının verisi reddedildi';
const RECOVERED = 'Fiyat akışı düzeldi';

const tick = (shop, xauUsd) => shop.feed.post('/staff/prices', { references: { ...REFERENCES, xauUsd } });
const overview = (shop) => ok(shop.staff.get('/staff/overview'));

async function alerts(shop) {
  await shop.wait();
  return shop.mailbox.to(STAFF_EMAIL).filter(({ subject }) => !/^Sipariş \d/.test(subject));
}
const subjects = async (shop) => (await alerts(shop)).map(({ subject }) => subject);

test('a silent weekend sends one e-mail, and the first tick after it another', async ({ shop }) => {
  await tick(shop, 2601);
  for (const pause of [3 * MINUTE, 20 * HOUR, 30 * HOUR]) await shop.wait(pause);
  expect(await subjects(shop)).toEqual([SILENT]);
  expect((await overview(shop)).feed).toBe('silent');

  await tick(shop, 2602);
  expect(await subjects(shop)).toEqual([SILENT, RECOVERED]);
});

test('a source that repeats its figures counts as silent', async ({ shop }) => {
  for (let minute = 0; minute < 5; minute++) {
    await ok(tick(shop, 2601));
    await shop.wait(MINUTE);
  }
  expect(await subjects(shop)).toEqual([SILENT]);
});

test('a gap after the weekend is mailed once, however many ticks are refused', async ({ shop }) => {
  await tick(shop, 2601);
  await shop.wait(50 * HOUR);
  for (const xauUsd of [2900, 2901, 2902]) await tick(shop, xauUsd).then(() => shop.wait());
  expect(await alerts(shop)).toMatchObject([
    { subject: SILENT },
    { subject: REFUSED, text: expect.stringContaining(`${shop.url}/app/staff/prices`) },
  ]);

  await shop.publish({ references: { ...REFERENCES, xauUsd: 2902 } });
  await ok(tick(shop, 2903));
  expect(await subjects(shop)).toEqual([SILENT, REFUSED, RECOVERED]);
});

test('a flapping feed sends three e-mails', async ({ shop }) => {
  for (let flap = 1; flap <= 8; flap++) {
    await ok(tick(shop, 2600 + flap));
    await shop.wait(3 * MINUTE);
  }
  expect(await subjects(shop)).toEqual([SILENT, RECOVERED, SILENT]);
});

test('a shop that publishes by hand gets no e-mail, nor a second one after its feed has died', async ({
  shop,
}) => {
  await shop.wait(HOUR);
  expect(await subjects(shop)).toEqual([]);

  await tick(shop, 2601);
  for (const pause of [3 * MINUTE, 3 * MINUTE, 24 * HOUR, HOUR])
    await shop.wait(pause).then(() => shop.publish());
  expect(await subjects(shop)).toEqual([SILENT]);
});

test('a restart repeats no e-mail, and gives the feed time for its first tick', async ({
  shop,
  openServer,
  clock,
}) => {
  await tick(shop, 2601);
  await shop.close();
  clock.advance(HOUR);
  const restarted = await openServer();
  expect(await subjects(restarted)).toEqual([]);
  await restarted.wait(2 * MINUTE);
  expect(await subjects(restarted)).toEqual([SILENT]);

  await restarted.close();
  const again = await openServer();
  await again.wait(HOUR);
  expect(await subjects(again)).toEqual([]);
});

test.runIf(onPostgres)('two servers send one e-mail', async ({ shop, openServer }) => {
  const other = await openServer({ mailbox: shop.mailbox });
  await tick(shop, 2900);
  await Promise.all([shop.wait(), other.wait()]);
  expect(await subjects(shop)).toEqual([REFUSED]);
});

test('products under buy-back are named once, in the language of each member of staff', async ({ shop }) => {
  await ok(shop.staff.patch('/account', { language: 'en' }));
  await shop.publish({ margins: { ceyrek: { buyPct: 3, sellPct: 4 } } });
  const quarter = { category: 'adornment', grams: 1.754, purityMilli: 916, laborFeeTry: 0 };
  await addProduct(shop.staff, { ...quarter, name: 'Gizli', visible: false });
  await addProduct(shop.staff, { ...quarter, name: 'Çeyrek' });
  await shop.wait(48 * HOUR);

  expect(await alerts(shop)).toMatchObject([
    { subject: 'Products are priced under buy-back', text: expect.stringContaining('\n\n- Çeyrek\n\n') },
  ]);
  expect((await overview(shop)).underBuyBack).toEqual({ count: 1, names: ['Çeyrek'] });
});

test('a refund that the bank keeps refusing is mailed after an hour, once', async ({ shop }) => {
  const { order } = await pendingOrder(shop);
  await pay(order);
  expect((await overview(shop)).waiting).toBe(1);
  shop.bank.quirks.refusesReversals = true;
  await ok(shop.step(order, 'cancelled'));
  await shop.wait(50 * MINUTE);
  expect(await subjects(shop)).toEqual([]);

  for (const pause of [11 * MINUTE, 3 * HOUR]) await shop.wait(pause);
  expect(await alerts(shop)).toMatchObject([
    { subject: 'Bir saattir tamamlanmayan iade var', text: expect.stringContaining(`#${order.number}`) },
  ]);
  expect(await overview(shop)).toMatchObject({ waiting: 0, stuckRefunds: [order.number] });
});

test("the bank's outage and its end reach staff and the uptime monitor", async ({ shop }) => {
  await pendingOrder(shop);
  shop.bank.quirks.down = true;
  for (const pause of [31 * MINUTE, 3 * MINUTE]) await shop.wait(pause);
  await shop.publish();
  expect((await overview(shop)).bankDown).toBe(true);
  expect(await shop.visitor.get('/health/sales')).toMatchObject({
    status: 503,
    body: { reasons: ['bank_down'] },
  });

  shop.bank.quirks.down = false;
  await shop.wait(HOUR);
  expect(await subjects(shop)).toEqual(['Banka yanıt vermiyor', 'Banka yeniden yanıt veriyor']);
});
