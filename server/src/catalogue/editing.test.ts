import { expect } from 'vitest';
import { ok } from '../../test/client';
import { addBracelet, addProduct, lineOf, MINUTE, pendingOrder, test } from '../../test/ordering';
import { pay } from '../../test/payer';

const size = (innerDiameterMm, stock = 2) => ({ innerDiameterMm, stock });
const read = (shop, { id }) => ok(shop.staff.get(`/staff/products/${id}`));
const editFrom = (shop, { id, version }, change) =>
  shop.staff.patch(`/staff/products/${id}`, { version, ...change });
const edit = async (shop, product, change) => editFrom(shop, await read(shop, product), change);

test('a product that breaks a size rule is refused by field', async ({ shop }) => {
  const bracelet = {
    category: 'bracelet',
    name: 'B',
    grams: 9,
    purityMilli: 916,
    laborFeeTry: 0,
    visible: true,
  };
  const cases = [
    [{ sizes: [size(39.9)] }, 'sizes.0.innerDiameterMm', 'too_small'],
    [{ sizes: [size(90.1)] }, 'sizes.0.innerDiameterMm', 'too_big'],
    [{ sizes: [size(62), size(62)] }, 'sizes.1.innerDiameterMm', 'duplicate_size'],
    [{ sizes: [size(62, -1)] }, 'sizes.0.stock', 'too_small'],
    [{ sizes: [size(62, 1.5)] }, 'sizes.0.stock', 'whole_number'],
    [{ sizes: [{ ...size(62), grams: 0 }] }, 'sizes.0.grams', 'not_positive'],
    [{ sizes: [] }, 'sizes', 'size_needed'],
    [{ sizes: [size(62)], category: 'jewellery' }, 'sizes', 'size_not_allowed'],
  ];
  const existing = await addBracelet(shop.staff);
  for (const [fields, field, problem] of cases) {
    const refused = { status: 400, body: { fields: [{ field, problem }] } };
    expect(await shop.staff.post('/staff/products', { ...bracelet, ...fields })).toMatchObject(refused);
    expect(await editFrom(shop, existing, fields)).toMatchObject(refused);
  }
  expect((await ok(shop.staff.get('/staff/products'))).items).toEqual([existing]);
});

test('a bracelet without sizes can be kept hidden, but not shown', async ({ shop }) => {
  const draft = await addBracelet(shop.staff, [], { visible: false, stock: 7 });
  expect(draft.stock).toBe(0);
  expect((await editFrom(shop, draft, { visible: true })).body.fields).toEqual([
    { field: 'sizes', problem: 'size_needed' },
  ]);
});

test('an edit changes only what it names, and sizes keep their ids', async ({ shop }) => {
  const before = await addBracelet(shop.staff, [{ ...size(60), grams: 19 }, size(62), size(64)]);
  const renamed = await ok(editFrom(shop, before, { name: 'Renamed' }));
  expect(renamed).toEqual({ ...before, name: 'Renamed', version: before.version + 1 });

  expect(await ok(editFrom(shop, renamed, { sizes: [size(66, 1), size(60, 5)] }))).toMatchObject({
    stock: 6,
    sizes: [{ id: before.sizes[0].id, stock: 5, grams: null }, { innerDiameterMm: 66 }],
  });
});

test('a size that was ever ordered is retired, and comes back when added again', async ({ shop }) => {
  const bracelet = await addBracelet(shop.staff, [size(60), size(62)]);
  const buyer = await shop.buyer();
  const order = await buyer.place(lineOf(bracelet));
  await pay(order);

  expect(await ok(edit(shop, bracelet, { sizes: [size(62)] }))).toMatchObject({
    stock: 2,
    sizes: [{ innerDiameterMm: 60, retired: true }, { retired: false }],
  });
  expect((await ok(shop.visitor.get(`/products/${bracelet.id}`))).sizes).toMatchObject([
    { innerDiameterMm: 62 },
  ]);
  expect((await buyer.quote(lineOf(bracelet))).body.code).toBe('size_unavailable');
  expect((await buyer.read(order)).lines).toMatchObject([{ innerDiameterMm: 60 }]);
  expect((await ok(edit(shop, bracelet, { name: 'Renamed' }))).sizes[0].retired).toBe(true);

  const restored = await ok(edit(shop, bracelet, { sizes: [size(60, 4), size(62)] }));
  expect(restored.sizes[0]).toMatchObject({ id: bracelet.sizes[0].id, retired: false, stock: 4 });
});

test('a change of category drops the sizes or the plain stock', async ({ shop }) => {
  const plain = await ok(editFrom(shop, await addBracelet(shop.staff), { category: 'jewellery', stock: 3 }));
  expect(plain).toMatchObject({ stock: 3, sizes: [] });
  expect(await ok(editFrom(shop, plain, { category: 'bracelet', sizes: [size(62, 1)] }))).toMatchObject({
    stock: 1,
  });
});

test('a form opened before a sale cannot restore the sold stock', async ({ shop }) => {
  const { product, order } = await pendingOrder(shop);
  const form = await read(shop, product);
  await pay(order);
  expect(await editFrom(shop, form, { name: 'Late', stock: 5 })).toMatchObject({
    status: 409,
    body: { code: 'record_changed', current: { name: product.name, stock: 4, held: 0 } },
  });
});

test('of several edits from one version, one is saved', async ({ shop }) => {
  const product = await addProduct(shop.staff);
  const replies = await Promise.all([1, 2, 3, 4].map((stock) => editFrom(shop, product, { stock })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  expect(await read(shop, product)).toEqual(replies.find(({ status }) => status === 200).body);
});

test('held pieces leave the public stock, and staff cannot take them away', async ({ shop }) => {
  const { product, order } = await pendingOrder(shop);
  expect((await ok(shop.visitor.get(`/products/${product.id}`))).stock).toBe(4);

  for (const change of [{ stock: 0 }, { category: 'bracelet', sizes: [size(62)] }]) {
    expect(await edit(shop, product, change)).toMatchObject({
      status: 409,
      body: { code: 'stock_held', orderNumbers: [order.number] },
    });
  }
  expect(await ok(edit(shop, product, { stock: 1 }))).toMatchObject({ stock: 1, held: 1 });
  await shop.wait(31 * MINUTE);
  expect(await ok(edit(shop, product, { stock: 0 }))).toMatchObject({ stock: 0, held: 0 });
});

test('a held size cannot be lowered or removed, and the refusal names only its orders', async ({ shop }) => {
  const bracelet = await addBracelet(shop.staff, [size(60), size(62)]);
  const [one, two] = [await shop.buyer('one@example.test'), await shop.buyer('two@example.test')];
  const small = await one.place(lineOf(bracelet, 2));
  const large = await two.place({ ...lineOf(bracelet), sizeId: bracelet.sizes[1].id });
  expect(await ok(shop.visitor.get('/product-sizes'))).toEqual({ items: [62] });

  const holders = async (change) => (await edit(shop, bracelet, change)).body.orderNumbers;
  expect(await holders({ sizes: [size(60, 1), size(62)] })).toEqual([small.number]);
  expect(await holders({ sizes: [size(60)] })).toEqual([large.number]);
  expect(await holders({ category: 'jewellery', stock: 9 })).toEqual([small.number, large.number]);
  expect(await ok(edit(shop, bracelet, { sizes: [size(60), size(62, 1)] }))).toMatchObject({
    stock: 3,
    held: 3,
  });
});

test('a held piece does not block a move between categories without sizes', async ({ shop }) => {
  const { product } = await pendingOrder(shop);
  expect(await ok(edit(shop, product, { category: 'adornment' }))).toMatchObject({ stock: 5, held: 1 });
});

test('creating under the same id twice makes one product, and the refusal carries it', async ({ shop }) => {
  const id = crypto.randomUUID();
  const product = await addProduct(shop.staff, { id });
  expect(await shop.staff.post('/staff/products', { ...product, stock: 9 })).toMatchObject({
    status: 409,
    body: { code: 'record_changed', current: { id, stock: 5 } },
  });
  expect((await ok(shop.staff.get('/staff/products'))).items).toEqual([product]);
});

test('a size that is removed and added again is the one that a cart holds', async ({ shop }) => {
  const bracelet = await addBracelet(shop.staff, [size(62), size(64)]);
  const buyer = await shop.buyer();
  expect((await ok(edit(shop, bracelet, { sizes: [size(64)] }))).sizes).toHaveLength(1);
  expect((await buyer.quote(lineOf(bracelet))).body.code).toBe('size_unavailable');
  await ok(edit(shop, bracelet, { sizes: [size(62), size(64)] }));
  expect((await ok(buyer.quote(lineOf(bracelet)))).lines).toMatchObject([{ innerDiameterMm: 62 }]);
});

test('no two products share a stock code, in any case, and an empty one is none', async ({ shop }) => {
  const first = await addProduct(shop.staff, { name: 'First', code: ' bil-1 ', description: 'Two\nlines' });
  expect(first).toMatchObject({ code: 'bil-1', description: 'Two\nlines' });
  const second = await addProduct(shop.staff, { code: '' });
  for (const code of ['BİL-1', 'BIL-1']) {
    expect(await edit(shop, second, { code })).toMatchObject({
      status: 409,
      body: { code: 'stock_code_taken', name: 'First' },
    });
  }
  expect((await ok(edit(shop, first, { name: 'Renamed' }))).code).toBe('bil-1');
  expect(await ok(edit(shop, first, { code: '', description: null }))).toMatchObject({
    code: null,
    description: null,
  });
  const replies = await Promise.all([first, second].map((product) => edit(shop, product, { code: 'X' })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});
