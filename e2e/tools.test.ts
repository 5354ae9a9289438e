import { expect } from 'vitest';
import { ok } from '../server/test/client';
import { control, leaveAndReturn, press, see, type } from './support/actions';
import { test } from './support/fixtures';

const lira = (value) =>
  `₺${value.toLocaleString('en-GB', { minimumFractionDigits: 2, maximumFractionDigits: 2 })}`;

async function pricesOf(shop) {
  const { items } = await ok(shop.visitor.get('/prices'));
  return Object.fromEntries(items.map((item) => [item.id, item]));
}

test('acceptance check 10: a holding is valued at the buy price and is in no request', async ({
  shop,
  open,
}) => {
  const { ceyrek } = await pricesOf(shop);
  const page = await open({ at: 'tools?tool=portfolio', user: await shop.signedIn('customer@example.test') });
  const requests = [];
  page.context().on('request', (request) => requests.push(request));
  const [sockets, frames] = [new Set(), []];
  page.on('websocket', (socket) => {
    sockets.add(socket.url().replace('ws', 'http'));
    socket.on('framesent', ({ payload }) => frames.push(String(payload)));
  });
  await Promise.all([page.waitForEvent('websocket'), page.reload()]);

  await press(page, 'Add holding');
  await press(page, 'Item: Gram gold');
  await press(page, 'Quarter', 'radio');
  await type(page, 'Quantity', '2');
  await type(page, 'Cost per piece', '5,000');
  await press(page, 'Save');
  const holding = control(page, /^Quarter · 2 pc/);
  expect(await holding.innerText()).toContain(lira(2 * ceyrek.buy));
  expect(await holding.innerText()).toContain(`Loss −${lira(10_000 - 2 * ceyrek.buy)}`);

  await Promise.all([page.waitForResponse(`${shop.url}/prices`), leaveAndReturn(page)]);
  await Promise.all([page.waitForResponse(`${shop.url}/account`), page.reload()]);
  await holding.waitFor();

  const [{ id }] = JSON.parse(JSON.parse(await page.evaluate("localStorage['persist:portfolio']")).holdings);
  const holdingData = new RegExp(`${id}|ceyrek|qty|unitCost|holdings|[=:"]5[.,]?000\\b(?!-)`);
  const sent = requests.map((request) =>
    JSON.stringify([request.url(), request.headers(), request.postData()]),
  );
  expect(sent.length).toBeGreaterThan(3);
  expect([...sent, ...frames].filter((text) => holdingData.test(text))).toEqual([]);
  expect([...sockets]).toEqual([`${shop.url}/prices/live`]);
  expect(await page.context().cookies()).toEqual([]);
});

test('acceptance check 11: 3 gram and 1 half total the sums of their prices', async ({ shop, open }) => {
  const { gram, yarim } = await pricesOf(shop);
  const page = await open();
  await press(page, 'Tools', 'tab');
  await press(page, 'Calculator', 'radio');
  await type(page, 'Quantity, row 1', '3');
  await press(page, 'Add row');
  await press(page, 'Item, row 2: Gram gold');
  await press(page, 'Half', 'radio');
  await type(page, 'Quantity, row 2', '1');
  await see(page, `TOTAL SELL${lira(3 * gram.sell + yarim.sell)}`);
  await see(page, `Total buy ${lira(3 * gram.buy + yarim.buy)}`);
});

test('a quantity typed key by key stays as typed', async ({ shop, open }) => {
  const { gram } = await pricesOf(shop);
  const page = await open({ at: 'tools?tool=calculator' });
  const field = control(page, 'Quantity, row 1', 'textbox');
  await field.pressSequentially('1.200,5');
  expect(await field.inputValue()).toBe('1.200,5');
  await see(page, lira(1200.5 * gram.sell));
});

test("two tabs of one browser keep each other's holdings", async ({ open }) => {
  const first = await open({ at: 'tools?tool=portfolio' });
  const second = await first.context().newPage();
  await second.goto(first.url());
  await control(second, 'Add holding').waitFor();
  for (const [page, quantity] of [
    [first, '3'],
    [second, '7'],
  ]) {
    await press(page, 'Add holding');
    await type(page, 'Quantity', quantity);
    await press(page, 'Save');
    await see(second, `Gram gold · ${quantity} g`);
  }
  await see(first, 'Gram gold · 7 g');
  const { holdings } = JSON.parse(await first.evaluate("localStorage['persist:portfolio']"));
  expect(JSON.parse(holdings)).toMatchObject([{ qty: 3 }, { qty: 7 }]);
});
