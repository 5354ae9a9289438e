import { expect } from 'vitest';
import { ITEM_IDS } from '../core/test/rows';
import { ABOVE_3000, alarmMailsTo, publishGramSell } from '../server/test/alarms';
import { clientFor, ok } from '../server/test/client';
import { control, leaveAndReturn, press, see, signIn, type } from './support/actions';
import { test } from './support/fixtures';

const PATIENCE = { timeout: 30_000 };
const EMAIL = 'customer@example.test';
const GRAM_SWITCH = 'Gram gold · Sell, Above ₺3,000.00';
const ROSE = 'Gram gold rose above ₺3,000.00';

const stored = (page, key) => page.evaluate((name) => localStorage.getItem(name), key);

function deviceBound(page, shop) {
  const inboxStatus = async () =>
    (await clientFor(shop.url, await stored(page, 'device-token')).get('/inbox')).status;
  return expect.poll(inboxStatus, PATIENCE).toBe(200);
}

test('a visitor sets an alarm from a price, signs in on the way, and is told when it fires', async ({
  shop,
  open,
}) => {
  const page = await open({ at: 'prices/gram' });
  await press(page, 'Set alarm');
  await signIn(page, shop, EMAIL);
  await type(page, 'Target price', '3,000');
  await press(page, 'Save');
  expect(await control(page, GRAM_SWITCH, 'switch').isChecked()).toBe(true);
  await see(page, 'Notifications are off');
  await deviceBound(page, shop);

  await publishGramSell(shop, 3010);
  await leaveAndReturn(page);
  await see(page, `${ROSE}. The sell price reached ₺3,010.00`);
  await see(page, /Fired .* at ₺3,010\.00/);
  expect(await control(page, GRAM_SWITCH, 'switch').isChecked()).toBe(false);
  await expect.poll(() => alarmMailsTo(shop, EMAIL), PATIENCE).toHaveLength(1);

  await press(page, 'Back');
  await expect.poll(() => page.url(), PATIENCE).toContain('/app/prices/gram');
});

test('with permission the browser notifies once, and a click opens the price', async ({ shop, open }) => {
  const user = await shop.signedIn(EMAIL);
  await ok(user.post('/alarms', ABOVE_3000));
  const page = await open({ at: 'alarms', user });
  await page.context().grantPermissions(['notifications']);
  await page.evaluate(`
    window.raised = [];
    window.Notification = class extends Notification {
      constructor(...parts) { super(...parts); raised.push(this); }
    };
    undefined;
  `);
  const titles = () => page.evaluate('raised.map(({ title }) => title)');
  await deviceBound(page, shop);

  await publishGramSell(shop, 3010);
  await leaveAndReturn(page);
  await expect.poll(titles, PATIENCE).toEqual([ROSE]);
  await leaveAndReturn(page);
  await press(page, 'Send a test notification');
  await expect.poll(titles, PATIENCE).toEqual([ROSE, 'Test notification']);

  await page.evaluate("raised[0].dispatchEvent(new Event('click'))");
  await expect.poll(() => page.url(), PATIENCE).toContain('/app/prices/gram');
});

test('acceptance check 4: an eleventh active alarm is refused with the limit message', async ({
  shop,
  open,
}) => {
  const user = await shop.signedIn(EMAIL);
  for (const itemId of ITEM_IDS.slice(0, 10))
    await ok(user.post('/alarms', { itemId, side: 'buy', direction: 'below', target: 1 }));
  const page = await open({ at: 'alarms', user });
  await see(page, '10 of 10 active');
  await press(page, 'New alarm');
  await type(page, 'Target price', '3000');
  await press(page, 'Save');
  await see(page, 'You can have at most 10 active alarms. Turn one off first.');
  expect(await control(page, 'Target price', 'textbox').inputValue()).toBe('3000');
  expect((await ok(user.get('/alarms'))).items).toHaveLength(10);
});

test('deleting the account ends its session and leaves no token in the browser', async ({ shop, open }) => {
  const user = await shop.signedIn(EMAIL);
  const page = await open({ at: 'account', user });
  await deviceBound(page, shop);
  await press(page, 'Delete account');
  await press(page, 'Delete for good');
  await expect.poll(() => page.url(), PATIENCE).not.toContain('account');
  for (const key of ['session-token', 'device-token'])
    await expect.poll(() => stored(page, key), PATIENCE).toBeNull();
  expect((await user.get('/account')).status).toBe(401);
});

test('a tab follows when another tab signs someone else in', async ({ shop, open }) => {
  const page = await open({ at: 'account', user: await shop.signedIn(EMAIL) });
  await see(page, EMAIL);
  const otherTab = await page.context().newPage();
  await otherTab.goto(`${shop.url}/app/sign-in`);
  await signIn(otherTab, shop, 'next@example.test');
  await otherTab.close();
  await leaveAndReturn(page);
  await see(page, 'next@example.test');
});

test.for(['en', 'tr'])(
  'at 360×640 the ounce editor opens with its target in view (%s)',
  async (language, { shop, open }) => {
    const user = await shop.signedIn(EMAIL);
    const page = await open({
      at: 'alarms/edit?itemId=ons',
      user,
      language,
      size: { width: 360, height: 640 },
    });
    await see(page, /\$2.600.26/);
    const isUncovered = (field) => {
      const { left, top, bottom } = field.getBoundingClientRect();
      return [top + 1, bottom - 1].every((y) => field.ownerDocument.elementFromPoint(left + 1, y) === field);
    };
    expect(await page.getByRole('textbox').evaluate(isUncovered)).toBe(true);
  },
);
