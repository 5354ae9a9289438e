import sharp from 'sharp';
import { expect } from 'vitest';
import { ok } from '../server/test/client';
import { control, press, see, type } from './support/actions';
import { test } from './support/fixtures';

const rows = [1, 2, 3].map((id) => ({ id, itemId: 'gram', qty: id }));

/** The second click lands once the first has had its effect. Each carries its own time, however long that takes. */
async function doubleClick(page, box, effect) {
  const browser = await page.context().newCDPSession(page);
  const centre = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const startedAt = Date.now() / 1000;
  for (const clickCount of [1, 2]) {
    const click = { ...centre, button: 'left', clickCount, timestamp: startedAt + clickCount / 10 };
    await browser.send('Input.dispatchMouseEvent', { ...click, type: 'mousePressed' });
    await browser.send('Input.dispatchMouseEvent', { ...click, type: 'mouseReleased' });
    await effect();
  }
}

test("a double click on a calculator row's bin removes one row", async ({ open }) => {
  const page = await open({ at: 'tools?tool=calculator', saved: { calculator: { rows } } });
  const bin = await control(page, 'Remove, row 1').boundingBox();
  await doubleClick(page, bin, () => control(page, 'Remove, row 3').waitFor({ state: 'hidden' }));
  const fields = await page.getByRole('textbox').all();
  expect(await Promise.all(fields.map((field) => field.inputValue()))).toEqual(['2', '3']);
});

test("a double click on a holding's Save does not reach the tab beneath", async ({ open }) => {
  const page = await open({ at: 'tools?tool=portfolio' });
  const tab = await control(page, 'Catalogue', 'tab').boundingBox();
  await press(page, 'Add holding');
  await type(page, 'Quantity', '3');
  await doubleClick(page, tab, () => see(page, 'Gram gold · 3 g'));
  expect(await control(page, 'Tools', 'tab').getAttribute('aria-selected')).toBe('true');
});

test('Space works tabs, choices and switches', async ({ shop, open }) => {
  const page = await open({ at: 'account', user: await shop.signedIn('customer@example.test') });
  await page.getByRole('switch', { checked: true, disabled: false }).press('Space');
  await page.getByRole('switch', { checked: false }).waitFor();
  await control(page, 'Back').press('Space');
  await control(page, 'Tools', 'tab').press('Space');
  await control(page, 'Portfolio', 'radio').press('Space');
  await see(page, 'Add your gold to see its value.');
});

test('a key typed as a field gains the focus replaces its text, and is not replaced by the next', async ({
  open,
}) => {
  const page = await open({ at: 'tools' });
  const field = control(page, 'Quantity', 'textbox');
  await field.evaluate((input) => {
    input.focus();
    input.ownerDocument.execCommand('insertText', false, '2');
    return new Promise((timersRun) => setTimeout(timersRun));
  });
  await page.keyboard.type('5');
  expect(await field.inputValue()).toBe('25');
});

test('a reload asks before a staff form is lost, and a save then leads to the staff home', async ({
  shop,
  open,
}) => {
  const page = await open({ at: 'staff/store', user: shop.staff });
  const questions = [];
  page.on('dialog', (dialog) => (questions.push(dialog.type()), dialog.accept()));
  const name = page.getByRole('textbox').first();
  await name.click();
  await page.reload();
  expect(questions).toEqual([]);

  await name.pressSequentially('Çiğdem');
  await page.reload();
  expect(questions).toEqual(['beforeunload']);

  await name.fill('Çiğdem Kuyumcu İzmir');
  await press(page, 'Save');
  await page.waitForURL(`${shop.url}/app/staff`);
  await see(page, /^ÇİĞDEM KUYUMCU İZMİR$/);
});

test.for(['tr', 'en'])(
  "at 320×568 the converter's fields start above the tabs: %s",
  async (language, { open }) => {
    const page = await open({ at: 'tools', size: 'small', language });
    await see(page, /satış fiyatıyla|at the sell price/);
    const field = await page.getByRole('textbox').last().boundingBox();
    const tabs = await page.getByRole('tablist').boundingBox();
    // Leaves room for the field's message and for the demo's ribbon.
    expect(tabs.y - (field.y + field.height)).toBeGreaterThan(44);
  },
);

test("the web app installs under the shop's name, with icons of the stated sizes", async ({ shop, open }) => {
  await ok(shop.staff.patch('/staff/store', { name: 'Çiğdem "Kuyumcu"' }));
  const page = await open();
  const browser = await page.context().newCDPSession(page);
  const { data, errors } = await browser.send('Page.getAppManifest');
  const manifest = JSON.parse(data);
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: 'Çiğdem "Kuyumcu"', start_url: '/app/', display: 'standalone' });

  const forApple = await page.locator('link[rel=apple-touch-icon]').getAttribute('href');
  for (const { src, sizes } of [...manifest.icons, { src: forApple, sizes: '180x180' }]) {
    const { width, height } = await sharp(await (await fetch(shop.url + src)).arrayBuffer()).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }
});
