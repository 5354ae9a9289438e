import { BUILT_IN_NOTICE } from '@gold-shop/core/prices/notice';
import { expect } from 'vitest';
import { addBracelet, addProduct, lineOf, MINUTE } from '../server/test/ordering';
import { control, gone, leaveAndReturn, see, shown } from './support/actions';
import { test } from './support/fixtures';
import { furnish, visit } from './support/tour';
import { isInView } from './support/viewport';

test.for(['tr', 'en'])(
  'every screen with an indicative price carries the notice, and no binding total does: %s',
  async (language, { shop, open }) => {
    const buyer = await shop.buyer();
    const bracelet = await addBracelet(shop.staff, [{ innerDiameterMm: 62, stock: 5 }]);
    const { indicative, saved, order } = await furnish(shop.staff, buyer, bracelet);
    const binding = ['checkout', 'orders', `orders/${order.id}`, `orders/${order.id}/result`];

    const page = await open({ user: buyer, saved, language });
    const withNotice = [];
    for (const at of [...binding, ...indicative]) {
      await visit(page, at);
      if ((await shown(page, BUILT_IN_NOTICE[language]).count()) > 0) withNotice.push(at);
    }
    expect(withNotice).toEqual(indicative);
  },
);

const SHORT_NOTICE = /(information only|ilgi amaçlıdır)$/;

test.for([
  { size: 'small', language: 'tr' },
  { size: 'landscape', language: 'en' },
])(
  'its short form is in view at the top and at the end of each of them, and opens the full text: $size',
  { timeout: 300_000 },
  async (look, { shop, open }) => {
    const buyer = await shop.buyer();
    const bracelet = await addBracelet(shop.staff, [{ innerDiameterMm: 62, stock: 5 }]);
    const { indicative, saved } = await furnish(shop.staff, buyer, bracelet);
    const page = await open({ user: buyer, saved, ...look });
    // The shop's window has the full text in view instead.
    for (const at of indicative.filter((address) => address !== 'board')) {
      await visit(page, at);
      const notice = shown(page, SHORT_NOTICE).last();
      expect(await isInView(notice), `/${at}`).toBe(true);
      await page.evaluate(
        `document.querySelectorAll('[tabindex]').forEach((node) => (node.scrollTop = 1e6))`,
      );
      expect(await isInView(notice), `the end of /${at}`).toBe(true);
      await notice.click();
      await page.getByRole('dialog').getByText(BUILT_IN_NOTICE[look.language]).waitFor();
    }
  },
);

test('the notice under the prices scrolls clear of the tab bar', async ({ open }) => {
  const page = await open({ size: 'small' });
  await see(page, 'Gremse');
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 5000);
  const tabs = await page.getByRole('tablist').boundingBox();
  const noticeBottom = async () => {
    const { y, height } = await control(page, /Prices are for information only/).boundingBox();
    return y + height;
  };
  await expect.poll(noticeBottom, { timeout: 20_000 }).toBeLessThan(tabs.y);
});

test('acceptance check 2: after three minutes without a publish, the banner shows and Checkout is off', async ({
  shop,
  open,
}) => {
  const product = await addProduct(shop.staff);
  const lines = [{ ...lineOf(product), name: product.name, innerDiameterMm: null }];
  const page = await open({ at: 'cart', saved: { cart: { lines } } });
  const checkout = (disabled) => page.getByRole('button', { name: 'Checkout', disabled }).waitFor();
  await checkout(false);

  shop.clock.advance(3 * MINUTE);
  await see(page, 'Prices delayed');
  await see(page, /^Last updated .*\d\d:\d\d/);
  await see(page, 'Ordering is paused until prices are live again.');
  expect(await control(page, 'Checkout').isDisabled()).toBe(true);

  await shop.publish();
  await leaveAndReturn(page);
  await gone(page, 'Prices delayed');
  await checkout(false);
});
