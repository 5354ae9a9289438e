import { addDays, istanbulDay } from '@gold-shop/core/common/istanbul';
import { expect } from 'vitest';
import { ok } from '../server/test/client';
import { leaveAndReturn, press, see, shown } from './support/actions';
import { test } from './support/fixtures';

const NAMES =
  'Pure gold,Gram gold,22 carat,Quarter,Half,Full,Ata,Gremse,Gold ounce,Silver,US dollar,Euro'.split(',');
const row = (page, name) => page.getByRole('button', { name: new RegExp(`^${name} `) });
const chartOf = (page) => page.getByRole('img', { name: /sell price chart/ });

/** Opens a year's chart of the ounce in dollars at 360 pt. The last of `sells` is today's. */
async function openChart({ shop, open }, sells) {
  await shop.publish({
    references: { xauUsd: sells.at(-1), usdTry: 35, eurTry: 36.5 },
    margins: { ons: { buyPct: 0, sellPct: 0 } },
  });
  const past = sells.slice(0, -1);
  const today = istanbulDay(shop.clock.now());
  const upload = (series, values) => {
    const lines = values.map((value, index) => `${addDays(today, index - values.length)},${value}`);
    const file = Buffer.from(['date,close', ...lines].join('\n'));
    return ok(shop.staff.post(`/staff/history?series=${series}`, file, { 'content-type': 'text/csv' }));
  };
  if (past.length > 0) {
    await upload('xauUsd', past);
    await upload('usdTry', Array(past.length).fill(35));
  }
  const page = await open({ at: 'prices/ons', size: { width: 360, height: 900 } });
  await press(page, '1 year', 'radio');
  await page.getByRole('img', { name: /1 year/ }).waitFor();
  return page;
}

/** The drawn line's points, in the page's coordinates. */
async function linePoints(page) {
  return chartOf(page)
    .locator('path[fill="none"]')
    .evaluate((path) => {
      const { e: left, f: top } = path.getScreenCTM();
      return [...path.getAttribute('d').matchAll(/[ML] ?(\S+) (\S+)/g)].map(([, x, y]) => ({
        x: left + Number(x),
        y: top + Number(y),
      }));
    });
}

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('acceptance check 1: a fresh install shows buy, sell and change for every item, and gram gold in USD and EUR', async ({
  shop,
  open,
}) => {
  await shop.publish({ references: { xauUsd: 2626, usdTry: 35.35, eurTry: 36.135, xagUsd: 29 } });
  const board = await ok(shop.visitor.get('/prices'));
  const page = await open();

  expect(board.items).toHaveLength(12);
  for (const [index, { id, buy, sell, changePct }] of board.items.entries()) {
    const minimumFractionDigits = id === 'usd' || id === 'eur' ? 4 : 2;
    const text = await row(page, NAMES[index]).innerText();
    for (const price of [buy, sell])
      expect(text).toContain(price.toLocaleString('en-GB', { minimumFractionDigits }));
    expect(text).toContain(`${changePct < 0 ? '−' : '+'}${Math.abs(changePct).toFixed(2)}%`);
    expect(text).toMatch(/\d\d:\d\d/);
  }
  const card = await page.getByRole('button', { name: /^GRAM GOLD · SELL/ }).innerText();
  expect(card).toMatch(/₺3,028\.99.*\$85\.47.*€83\.62/s);
  await see(page, /Prices are for information only/);
  expect(await row(page, 'Gram gold').getAttribute('aria-description')).toContain('sell ₺3,028.99');
});

test('the chart library is fetched only once a chart is opened', async ({ open }) => {
  const page = await open();
  const chartScripts = () =>
    page.evaluate(
      () => performance.getEntriesByType('resource').filter(({ name }) => /\/Plot-.*\.js/.test(name)).length,
    );
  await row(page, 'Quarter').waitFor();
  expect(await chartScripts()).toBe(0);
  await row(page, 'Quarter').click();
  await chartOf(page).waitFor();
  expect(await chartScripts()).toBe(1);
});

test('a seven-digit price arrives without a flash under reduced motion, and fits a 320 pt phone', async ({
  shop,
  open,
}) => {
  const page = await open({ size: 'small' });
  await row(page, 'Gram gold').waitFor();
  await shop.publish({ overrides: { gram: { buy: 4_444_444.44, sell: 8_888_888.88 } } });
  await leaveAndReturn(page);
  await see(page, '8,888,888.88');
  expect(await page.getByTestId('price-flash').count()).toBe(0);

  const broken = () =>
    shown(page, /(444|888)\.(44|88)$/).evaluateAll((figures) =>
      figures
        .filter((figure) => {
          const { height, right } = figure.getBoundingClientRect();
          const wraps = height > 1.5 * parseFloat(getComputedStyle(figure).lineHeight);
          return wraps || right > Math.min(320, figure.parentElement.getBoundingClientRect().right + 1);
        })
        .map((figure) => figure.textContent),
    );
  expect(await broken()).toEqual([]);
  await row(page, 'Gram gold').click();
  await chartOf(page).waitFor();
  expect(await broken()).toEqual([]);
});

test('a chart of 3000, 3004, 3010 fills its height, with true labels and a read-out that follows a drag', async ({
  shop,
  open,
}) => {
  const page = await openChart({ shop, open }, [3000, 3004, 3010]);
  const [first, second, last] = await linePoints(page);
  expect(first.y - last.y).toBeGreaterThan(140);
  expect((await centreOf(chartOf(page).getByText('3,000'))).y).toBeCloseTo(first.y, 0);
  expect((await centreOf(chartOf(page).getByText('3,010'))).y).toBeCloseTo(last.y, 0);

  await page.mouse.move(first.x, first.y);
  await page.mouse.down();
  await page.mouse.move(second.x, first.y, { steps: 5 });
  await see(page, /· sell\$3,004\.00$/);
  expect(await centreOf(chartOf(page).locator('circle'))).toEqual({
    x: expect.closeTo(second.x, 0),
    y: expect.closeTo(second.y, 0),
  });
});

test.for([
  ['seven equal values', Array(7).fill(3000)],
  ['365 values', Array.from({ length: 365 }, (_, day) => 2600 + day + ((day * 37) % 90))],
])('a chart of %s lies within its panel', async ([, sells], { shop, open }) => {
  const page = await openChart({ shop, open }, sells);
  const points = await linePoints(page);
  const box = await chartOf(page).boundingBox();
  const inside = ({ x, y }) => x > box.x && x < box.x + box.width && y > box.y && y < box.y + box.height;
  expect(points.filter(inside)).toHaveLength(sells.length);
  expect(box.x + box.width).toBeLessThan(360);
  for (const drawing of await chartOf(page).locator('svg').all())
    expect((await drawing.boundingBox()).width).toBeLessThanOrEqual(box.width);
  expect(await page.content()).not.toContain('NaN');
});

test('one value is a marker beside its price, and none is said in words', async ({ shop, open }) => {
  const page = await openChart({ shop, open }, [3000]);
  const marker = await centreOf(chartOf(page).locator('circle'));
  expect((await centreOf(chartOf(page).getByText('3,000'))).y).toBeCloseTo(marker.y, 0);

  shop.clock.advance(8 * 86_400_000);
  await press(page, '1 week', 'radio');
  await see(page, 'No price was published in this range.');
  expect(await page.content()).not.toContain('NaN');
});
