import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect } from 'vitest';
import { ok } from '../../test/client';
import { ADDRESS, addProduct, lineOf, PARCEL, test } from '../../test/ordering';
import { pay } from '../../test/payer';

const search = (shop, q, more = '') => shop.staff.get(`/staff/orders?q=${encodeURIComponent(q)}${more}`);
const numbersFor = async (...args) => (await ok(search(...args))).items.map(({ number }) => number);

async function twoOrders(shop) {
  const line = lineOf(await addProduct(shop.staff));
  const address = { ...ADDRESS, fullName: 'Işıl Çağla İnce-Öztürk', phone: '0533 123 45 67' };
  const buyer = await shop.buyer('isil.ince+altin@example.test', address);
  const order = await buyer.place(line);
  await pay(order);
  await ok(shop.step(order, 'preparing'));
  await ok(shop.step(order, 'shipped', { ...PARCEL, trackingNo: 'YK 8840-2271' }));
  return { buyer, order, other: await (await shop.buyer()).place(line) };
}

test('an order is found by number, name, e-mail, phone or tracking number, however it is typed', async ({
  shop,
}) => {
  const { order, other } = await twoOrders(shop);
  for (const typed of [
    ...[String(order.number), ` #${order.number}`, order.id],
    ...[
      'Işıl',
      'IŞIL',
      'isil',
      'ISIL',
      'İNCE',
      'ozturk cagla',
      'ÖZT',
      'ince-öztürk',
      'ışılçağla',
      'Çağla'.normalize('NFD'),
    ],
    ...['isil.ince+altin@example.test', 'İsil.Ince+altin@', 'isil.ince+'],
    ...[
      '05331234567',
      '5331234567',
      '+90 533 123 45 67',
      '0 (533) 123-45-67',
      '905331234567',
      '00905331234567',
      '+90 (0533) 123 4567',
    ],
    ...['0533 12', '123 45 67', '4567', '\u202a0533 123 45 67\u202c'],
    ...['YK 8840-2271', 'yk88402271', 'YK 884'],
  ]) {
    expect(await numbersFor(shop, typed), typed).toEqual([order.number]);
  }
  for (const typed of [
    '%',
    '_',
    "'",
    '\\',
    '-',
    '!x',
    'isil | deneme',
    'isil deneme',
    'isil@example.test',
    '99999999999',
  ]) {
    expect(await numbersFor(shop, typed), typed).toEqual([]);
  }
  expect(await numbersFor(shop, 'isil', '&status=paid')).toEqual([]);
  expect(await numbersFor(shop, ' ')).toEqual([other.number, order.number]);
});

test('no text breaks the search', async ({ shop }) => {
  const text = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: fc.constantFrom(..."'\\&|!():* <->@#0a") }),
  );
  await fc.assert(
    fc.asyncProperty(
      text,
      async (typed) => void expect([200, 400]).toContain((await search(shop, typed)).status),
    ),
    { seed: 7, numRuns: 60 },
  );
});

test('the search forgets what deleting the account removes', async ({ shop }) => {
  const { buyer, order } = await twoOrders(shop);
  const finds = () =>
    Promise.all(
      [buyer.email, 'öztürk', '05331234567', `${order.number}`].map(
        async (typed) => (await numbersFor(shop, typed)).length,
      ),
    );
  await ok(buyer.delete('/account'));
  expect(await finds()).toEqual([0, 1, 1, 1]);
  await ok(shop.step(order, 'delivered'));
  expect(await finds()).toEqual([0, 0, 0, 1]);
});

test('matches are paged newest first however far back they lie, after the order with that number', async ({
  shop,
}) => {
  await shop.db.execute(sql`
    insert into orders (quote_id, total, status, created_at, updated_at)
    select gen_random_uuid(), 1, 'cancelled', now(), now() from generate_series(1, 1200)`);
  const { id } = await addProduct(shop.staff);
  await shop.db.execute(sql`
    insert into order_lines (order_id, position, product_id, name, grams, purity_milli, qty, unit_price)
    select id, 0, ${id}, 'Gram', 1, 995, 1, 1 from orders`);
  const [newest] = await numbersFor(shop, '');
  const [typed, ...tracked] = [1150, 0, 1, 2, 700, 1190].map((age) => newest - age);
  await shop.db.execute(sql`update orders set tracking_no = ${`${typed}55`} where number in ${tracked}`);

  const pages = [await ok(search(shop, typed, '&limit=2'))];
  while (pages.at(-1).next) pages.push(await ok(search(shop, typed, `&limit=2&before=${pages.at(-1).next}`)));
  expect(pages.flatMap(({ items }) => items.map(({ number }) => number))).toEqual([typed, ...tracked]);
});
