import { expect } from 'vitest';
import { addProduct, lineOf } from '../server/test/ordering';
import { REFERENCES } from '../server/test/shop';
import { control, press, see, signIn } from './support/actions';
import { test } from './support/fixtures';

test("a pause and a refused tick each stop a customer's open checkout, with the reason", async ({
  shop,
  open,
}) => {
  await shop.staff.patch('/staff/store', { whatsapp: '0500 000 00 00' });
  const line = { ...lineOf(await addProduct(shop.staff)), name: 'Gram Altın', innerDiameterMm: null };
  const customer = await open({
    at: 'checkout',
    user: await shop.buyer(),
    saved: { cart: { lines: [line] } },
  });
  const staff = await open({ at: 'staff', user: shop.staff });
  const pay = (disabled) => customer.getByRole('button', { name: 'Pay', exact: true, disabled }).waitFor();
  await shop.publish();
  await pay(false);

  await press(staff, 'Pause sales');
  await see(customer, 'The shop has paused online orders.');
  await control(customer, 'WhatsApp').waitFor();
  await pay(true);
  await shop.publish();
  await press(staff, 'Resume sales');
  await pay(false);

  await shop.feed.post('/staff/prices', { references: { ...REFERENCES, usdTry: 40 } });
  await see(customer, /^The market has moved sharply/);
  await pay(true);
  await see(staff, 'A price move awaits your check');
});

test('the to-do list opens Store details at the sale terms', async ({ shop, open }) => {
  const staff = await open({ at: 'staff', user: shop.staff });
  await press(staff, /^Add your legal texts/);
  const terms = control(staff, 'Sale terms', 'textbox').and(staff.locator(':focus'));
  expect((await terms.boundingBox()).y).toBeLessThan(staff.viewportSize().height);
});

test('an account can be deleted from the public page, without the app', async ({ shop, open }) => {
  const customer = await shop.signedIn('customer@example.test');
  const page = await open();
  await page.goto(`${shop.url}/delete-account?language=en`);
  await press(page, 'Sign in to delete the account', 'link');
  await press(page, 'Sign in');
  await signIn(page, shop);
  await press(page, /^Delete account/);
  await press(page, 'Delete for good');
  await see(page, 'Your account is deleted');
  expect((await customer.get('/account')).status).toBe(401);
});
