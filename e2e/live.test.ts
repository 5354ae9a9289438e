import { BUILT_IN_NOTICE } from '@gold-shop/core/prices/notice';
import { expect } from 'vitest';
import { RESAT } from '../core/test/rows';
import { ABOVE_3000, publishGramSell } from '../server/test/alarms';
import { ok } from '../server/test/client';
import { control, gone, see, shown } from './support/actions';
import { test } from './support/fixtures';
import { isInView } from './support/viewport';

const TV = { width: 1920, height: 1080 };

test('a phone shows gram gold, the ounce, silver, the dollar and the euro without scrolling, late or not', async ({
  shop,
  open,
}) => {
  // An iPhone of 390 by 844 keeps 69 pt of that for its status and home bars.
  const size = { width: 390, height: 775 };
  for (const state of [/^Live/, 'Prices delayed']) {
    const page = await open({ size });
    await see(page, state);
    for (const name of ['GRAM GOLD', 'GOLD OUNCE', 'SILVER', 'US DOLLAR', 'EURO']) {
      const card = control(page, new RegExp(`^${name}`));
      for (const figure of [/^[₺$][\d,.]+$/, /%$/])
        expect(await isInView(card.getByText(figure).first()), name).toBe(true);
    }
    shop.clock.advance(180_000);
  }
});

test('a publish and the alarm it fires arrive over the socket, whose address holds no token', async ({
  shop,
  open,
}) => {
  const user = await shop.buyer();
  await ok(user.post('/alarms', ABOVE_3000));
  const page = await open({ user });
  const opened = page.waitForEvent('websocket').then(async (socket) => {
    const received = [];
    socket.on('framereceived', ({ payload }) => received.push(payload));
    await socket.waitForEvent('framesent');
    return { url: socket.url(), received };
  });
  await page.reload();
  const { url, received } = await opened;
  expect(url).toBe(`${shop.url.replace('http', 'ws')}/prices/live`);

  await page.route('**/prices', () => {});
  await publishGramSell(shop, 3010);
  await see(page, /^₺3,010\.00$/);
  await see(page, /above ₺3,000/);
  expect(received).toContain('{"changed":["inbox"]}');
});

test.for([
  { rows: 12, size: TV, leastFigure: 48 },
  { rows: 60, size: TV, leastFigure: 22 },
  { rows: 12, size: 'tablet', leastFigure: 36 },
])(
  "the shop's window holds $rows rows in figures of $leastFigure pt or more",
  async ({ rows, size, leastFigure }, { shop, open }) => {
    for (let position = 12; position <= rows; position++)
      await shop.saveRow({ ...RESAT, id: `coin${position}`, position, visible: position < rows });
    await ok(shop.staff.patch('/staff/store', { name: 'Çiğdem Kuyumcu' }));
    await shop.publish();
    const page = await open({ at: 'board', size });
    await see(page, '2,969.31');

    const figures = await page
      .getByTestId('window-row')
      .getByText(/^\$?[\d,.]+$/)
      .all();
    expect(figures).toHaveLength(2 * rows);
    const others = ['Çiğdem Kuyumcu', /^\d\d:\d\d$/, BUILT_IN_NOTICE.en].map((text) => shown(page, text));
    for (const part of [...figures, ...others]) expect(await isInView(part)).toBe(true);
    const fontSize = await figures[0].evaluate((node) => parseFloat(getComputedStyle(node).fontSize));
    expect(fontSize).toBeGreaterThanOrEqual(leastFigure);
  },
);

test("the shop's window turns red while prices are late", async ({ shop, open }) => {
  shop.clock.advance(180_000);
  const page = await open({ at: 'board', size: TV });
  const ground = () =>
    page.getByTestId('shop-window').evaluate((node) => getComputedStyle(node).backgroundColor);
  await see(page, 'Prices delayed');
  expect(await ground()).toBe('rgb(143, 29, 36)');
  await shop.publish();
  await gone(page, 'Prices delayed');
  expect(await ground()).not.toBe('rgb(143, 29, 36)');
});
