import { expect } from 'vitest';
import { ok } from '../server/test/client';
import { addProduct, ADDRESS, lineOf } from '../server/test/ordering';
import { pay } from '../server/test/payer';
import { test } from './support/fixtures';

const marked = (text) => `<b class="typed">${text}</b>`;

test('markup in a name, an address and the notice stays text in the web app', async ({ shop, open }) => {
  await ok(shop.staff.patch('/staff/store', { address: marked('shop'), disclaimerEn: marked('notice') }));
  const product = await addProduct(shop.staff, { name: marked('product') });
  const buyer = await shop.buyer('buyer@example.test', {
    ...ADDRESS,
    fullName: marked('name'),
    line: marked('street'),
  });
  const order = await buyer.place(lineOf(product));
  await pay(order);

  for (const [at, texts] of [
    ['', ['notice']],
    ['store', ['shop']],
    [`products/${product.id}`, ['product']],
    [`staff/orders/${order.id}`, ['product', 'name', 'street']],
  ]) {
    const page = await open({ at, user: shop.staff });
    for (const text of texts) await page.getByText(marked(text)).first().waitFor();
    expect(await page.locator('b.typed').count()).toBe(0);
  }
});
