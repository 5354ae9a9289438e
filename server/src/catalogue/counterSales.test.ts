import { expect } from 'vitest';
import { ok } from '../../test/client';
import { addBracelet, addProduct, lineOf, test } from '../../test/ordering';
import { pay } from '../../test/payer';

const sell = (shop, { id }, sale, path = 'sold') =>
  shop.staff.post(`/staff/products/${id}/${path}`, { qty: 1, ...sale });

test('a sale at the counter takes a piece of one size, an undo puts it back, and both outdate an open form', async ({
  shop,
}) => {
  const bracelet = await addBracelet(
    shop.staff,
    [60, 62].map((innerDiameterMm) => ({ innerDiameterMm, stock: 2 })),
  );
  const sale = { sizeId: bracelet.sizes[1].id };
  expect(await ok(sell(shop, bracelet, sale))).toMatchObject({
    version: bracelet.version + 1,
    sizes: [
      { stock: 2, sold: 0 },
      { stock: 1, sold: 1 },
    ],
  });
  expect((await ok(shop.visitor.get(`/products/${bracelet.id}`))).stock).toBe(3);
  expect(await ok(sell(shop, bracelet, sale, 'sold/undo'))).toEqual({
    ...bracelet,
    version: bracelet.version + 2,
  });
});

test('a sale needs a size that the product has, and pieces in stock', async ({ shop }) => {
  const [bracelet, bar] = [await addBracelet(shop.staff), await addProduct(shop.staff)];
  const refusal = async (...sale) => (await sell(shop, ...sale)).body.code;
  expect(await refusal(bracelet)).toBe('size_required');
  expect(await refusal(bar, { sizeId: bracelet.sizes[0].id })).toBe('size_unavailable');
  expect(await refusal(bar, { qty: 6 })).toBe('out_of_stock');
  for (const qty of [0, -1, 1.5]) expect(await refusal(bar, { qty })).toBe('invalid_input');
  expect(await shop.stockOf(bar)).toEqual({ stock: 5, held: 0 });
});

test('the refusal names the pending order that holds the last piece', async ({ shop }) => {
  const bracelet = await addBracelet(shop.staff, [{ innerDiameterMm: 62, stock: 2 }]);
  const order = await (await shop.buyer()).place(lineOf(bracelet));
  const sale = { sizeId: bracelet.sizes[0].id };
  await ok(sell(shop, bracelet, sale));
  expect(await sell(shop, bracelet, sale)).toMatchObject({
    status: 409,
    body: { code: 'stock_held', orderNumbers: [order.number] },
  });
});

test('sales and orders at the same moment never take more than there is', async ({ shop }) => {
  const bar = await addProduct(shop.staff, { stock: 3 });
  const buyers = await Promise.all([1, 2, 3].map((n) => shop.buyer(`buyer${n}@example.test`)));
  const quotes = await Promise.all(buyers.map((buyer) => ok(buyer.quote(lineOf(bar)))));
  const replies = await Promise.all(buyers.flatMap((buyer, n) => [buyer.order(quotes[n]), sell(shop, bar)]));
  expect(replies.filter(({ status }) => status === 409)).toHaveLength(3);
  const { stock, held } = await shop.stockOf(bar);
  expect(stock).toBe(held);
});

test('the sold count follows payments, cancellations and the counter, and no correction', async ({
  shop,
}) => {
  const bar = await addProduct(shop.staff);
  const read = () => ok(shop.staff.get(`/staff/products/${bar.id}`));
  const order = await (await shop.buyer()).place(lineOf(bar, 2));
  expect((await read()).sold).toBe(0);
  await pay(order);
  const { version } = await ok(sell(shop, bar));
  await ok(shop.staff.patch(`/staff/products/${bar.id}`, { version, stock: 1 }));
  expect(await read()).toMatchObject({ stock: 1, sold: 3 });
  await ok(shop.step(order, 'cancelled'));
  expect(await read()).toMatchObject({ stock: 3, sold: 1 });
});
