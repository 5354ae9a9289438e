import { expect } from 'vitest';
import { ok } from '../server/test/client';
import { boardOf } from '../server/test/pricing';
import { control, press, see } from './support/actions';
import { test } from './support/fixtures';

test("an owner adds the old quarter at a dealer's prices, and it follows the next tick", async ({
  shop,
  open,
}) => {
  const references = { xauUsd: 4250, usdTry: 48.9, eurTry: 56.31, hasTry: 6624.01 };
  await shop.publish({ references });
  const page = await open({ at: 'staff/prices', user: shop.staff });
  await press(page, /^Board rows/);
  await press(page, 'Add a row');
  await press(page, 'Old quarter', 'radio');
  for (const [label, price] of Object.entries({ 'Wanted buy': '10,550', 'Wanted sell': '10,637' })) {
    await control(page, label, 'textbox').clear();
    await control(page, label, 'textbox').pressSequentially(price);
  }
  await press(page, 'Add to the board');
  await see(page, 'Old quarter is on the board');

  const oldQuarterOn = ({ items }) => items.find(({ name }) => name === 'Eski çeyrek');
  expect(oldQuarterOn(await boardOf(shop))).toMatchObject({ buy: 10_550, sell: 10_637, source: 'derived' });
  const next = await ok(shop.feed.post('/staff/prices', { references: { ...references, hasTry: 6690.25 } }));
  expect(oldQuarterOn(next).changePct).toBe(1);
  await see(await open({ at: '' }), '10,743.37');
});
