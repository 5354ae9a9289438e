import sharp from 'sharp';
import { expect } from 'vitest';
import { addBracelet } from '../server/test/ordering';
import { control, leaveAndReturn, press, see, type } from './support/actions';
import { test } from './support/fixtures';

/** The colour that covers most of the screen is a dark one. */
async function isDark(page) {
  const { dominant } = await sharp(await page.screenshot()).stats();
  return Math.max(dominant.r, dominant.g, dominant.b) < 85;
}

test('acceptance check 12: dark, chosen in Store, reaches every screen and survives a restart', async ({
  shop,
  open,
}) => {
  const { id } = await addBracelet(shop.staff);
  const page = await open({ at: 'store', theme: 'light', user: shop.staff });
  await see(page, 'THEME');
  expect(await isDark(page)).toBe(false);

  await press(page, 'Dark', 'radio');
  for (const tab of ['Store', 'Prices', 'Catalogue', 'Tools']) {
    await press(page, tab, 'tab');
    await page.getByRole('tab', { name: tab, selected: true }).waitFor();
    await page.getByRole('heading').first().waitFor();
    expect(await isDark(page), tab).toBe(true);
  }

  const screens = [
    ...['prices/ons', 'alarms', 'alarms/edit', `products/${id}`, `products/${id}/size-guide`, 'favourites'],
    ...['cart', 'checkout', 'orders', 'tools/holding', 'account', 'staff', 'staff/prices', 'staff/products'],
    ...['staff/orders', 'staff/store', 'store'],
  ];
  for (const at of screens) {
    await page.goto(`${shop.url}/app/${at}`);
    await page.getByRole('heading').first().waitFor();
    expect(await isDark(page), at).toBe(true);
  }
  expect(await control(page, 'Dark', 'radio').isChecked()).toBe(true);
}, 180_000);

test("what staff enter reaches a customer's open app", async ({ shop, open }) => {
  const customer = await open();
  await customer.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const staff = await open({ at: 'store', user: shop.staff });
  await press(staff, /Staff area/);
  await press(staff, /^Store (details|info)/i);
  await type(staff, 'IBAN', 'tr40 9999 9000 0000 0000 0000 42');
  await type(staff, 'WhatsApp', '0500 000 00 00');
  await type(staff, 'Notice in English', '<i>Ask at the counter</i>');
  await press(staff, 'Save');
  await see(staff, 'Saved');

  await leaveAndReturn(customer);
  await see(customer, '<i>Ask at the counter</i>');
  await press(customer, 'Store', 'tab');
  await press(customer, /Copy IBAN/);
  await see(customer, 'Copied');
  expect(await customer.evaluate('navigator.clipboard.readText()')).toBe('TR409999900000000000000042');

  // A browser that blocks the new tab.
  await customer.evaluate('void (window.open = (url) => ((window.asked = url), null))');
  await press(customer, 'WhatsApp');
  await see(customer, 'This device could not open it.');
  expect(await customer.evaluate('window.asked')).toBe('https://wa.me/905000000000');
});
