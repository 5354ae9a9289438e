import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { ok } from '../../test/client';
import { tableNames } from '../../test/database';
import { ADDRESS, lineOf, MINUTE, pendingOrder, test } from '../../test/ordering';
import { pay } from '../../test/payer';
import { selectRows } from '../db/database';

async function everythingStored(db) {
  const tables = await tableNames(db);
  const rows = await Promise.all(
    tables.map((name) => selectRows(db, sql`select * from ${sql.identifier(name)}`)),
  );
  return JSON.stringify(rows);
}

test("a deleted account's e-mail, name, phone and address are in no table once its orders close", async ({
  shop,
}) => {
  const { buyer, order: failed, product } = await pendingOrder(shop);
  await pay(failed, 'decline');
  const onItsWay = await buyer.place(lineOf(product));
  await pay(onItsWay);
  await buyer.place(lineOf(product));
  await ok(buyer.quote(lineOf(product)));
  const personal = [buyer.email, buyer.userId, ADDRESS.fullName, '5320000000', ADDRESS.line];
  const stillStored = async () => {
    const stored = await everythingStored(shop.db);
    return personal.filter((text) => stored.includes(text));
  };
  expect(await stillStored()).toEqual(personal);

  await ok(buyer.delete('/account'));
  const kept = { customerEmail: null, addressSnapshot: { line: ADDRESS.line } };
  expect((await ok(shop.staff.get('/staff/orders'))).items).toMatchObject([
    kept,
    kept,
    { addressSnapshot: null },
  ]);

  await shop.wait(30 * MINUTE);
  for (const status of ['preparing', 'shipped', 'delivered']) {
    await ok(shop.step(onItsWay, status, { carrier: 'Kargo', trackingNo: '1' }));
  }
  expect(await stillStored()).toEqual([]);
  expect((await ok(shop.staff.get('/staff/orders'))).items).toHaveLength(3);
  expect((await ok((await shop.signedIn(buyer.email)).get('/orders'))).items).toEqual([]);
});
