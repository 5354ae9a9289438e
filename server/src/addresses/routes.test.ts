import { expect } from 'vitest';
import { ok } from '../../test/client';
import { ADDRESS, pendingOrder, test } from '../../test/ordering';

test('an address is saved as people type it', async ({ shop }) => {
  const user = await shop.signedIn('buyer@example.test');
  const fromContacts = '\u202d0532\u00a0000\u201100\u201100\u202c';
  for (const phone of [
    fromContacts,
    '0 (532) 000 00 00',
    '532-000-0000',
    '+90 532 000 00 00',
    '0090 5320000000',
  ]) {
    const saved = await ok(
      user.post('/addresses', { ...ADDRESS, phone, city: ' SANLIURFA', postcode: undefined }),
    );
    expect(saved).toEqual({
      ...ADDRESS,
      id: saved.id,
      userId: user.userId,
      phone: '+905320000000',
      city: 'Şanlıurfa',
      postcode: '',
    });
  }
});

test('each wrong field is named', async ({ shop }) => {
  const user = await shop.signedIn('buyer@example.test');
  const wrong = { fullName: ' ', phone: '+44 20 7946 0000', city: 'Kadıköy', postcode: '340' };
  expect((await user.post('/addresses', { ...ADDRESS, ...wrong })).body.fields).toMatchObject([
    { field: 'fullName', problem: 'required' },
    { field: 'phone', problem: 'phone' },
    { field: 'city', problem: 'province' },
    { field: 'postcode', problem: 'postcode' },
  ]);
});

test('a single letter or a row of dashes is no name, district or street, but Of is a district', async ({
  shop,
}) => {
  const user = await shop.signedIn('buyer@example.test');
  for (const [text, problem] of [
    ['a', 'too_short'],
    ['-----', 'invalid'],
  ]) {
    const { body } = await user.post('/addresses', {
      ...ADDRESS,
      fullName: text,
      district: text,
      line: text,
    });
    expect(body.fields).toMatchObject(['fullName', 'district', 'line'].map((field) => ({ field, problem })));
  }
  expect((await user.post('/addresses', { ...ADDRESS, city: 'Trabzon', district: 'Of' })).status).toBe(200);
});

test('an address saved again stands once', async ({ shop }) => {
  const user = await shop.signedIn('buyer@example.test');
  const [first, again] = await Promise.all([1, 2].map(() => ok(user.post('/addresses', ADDRESS))));
  expect(again).toEqual(first);
  expect((await ok(user.get('/addresses'))).items).toEqual([first]);
});

test('only its owner edits or deletes an address, and an order keeps the one it was placed with', async ({
  shop,
}) => {
  const { buyer, order } = await pendingOrder(shop);
  const path = `/addresses/${buyer.addressId}`;
  const other = await shop.signedIn('other@example.test');
  expect([(await other.put(path, ADDRESS)).status, (await other.delete(path)).status]).toEqual([404, 404]);
  expect((await ok(other.get('/addresses'))).items).toEqual([]);

  await ok(buyer.put(path, { ...ADDRESS, city: 'Van' }));
  expect((await ok(buyer.get('/addresses'))).items).toMatchObject([{ city: 'Van' }]);
  await ok(buyer.delete(path));
  expect((await ok(buyer.get('/addresses'))).items).toEqual([]);
  expect((await buyer.read(order)).addressSnapshot.city).toBe('İstanbul');
});

test('twenty addresses are kept, also under parallel requests', async ({ shop }) => {
  const user = await shop.signedIn('buyer@example.test');
  const replies = await Promise.all(
    Array.from({ length: 23 }, (_, n) => user.post('/addresses', { ...ADDRESS, line: `Sokak No: ${n}` })),
  );
  expect(replies.filter(({ body }) => body.code === 'address_limit')).toHaveLength(3);
});
