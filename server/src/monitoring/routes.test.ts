import { istanbulDay } from '@gold-shop/core/common/istanbul';
import { expect } from 'vitest';
import { ok } from '../../test/client';
import { addProduct, MINUTE, test } from '../../test/ordering';
import { REFERENCES } from '../../test/shop';

async function health(shop) {
  const { status, body } = await shop.visitor.get('/health/sales');
  return [status, ...body.reasons];
}

test('an uptime monitor sees each fault that stops sales, and neither a pause nor closing time', async ({
  shop,
}) => {
  const closedDays = [istanbulDay(shop.clock.now())];
  await ok(shop.staff.patch('/staff/store', { salesPaused: true, sellOnlyWhenOpen: true, closedDays }));
  expect(await health(shop)).toEqual([200]);

  await shop.feed.post('/staff/prices', { references: { ...REFERENCES, usdTry: 40 } });
  expect(await health(shop)).toEqual([503, 'tick_refused']);
  shop.clock.advance(3 * MINUTE);
  expect(await health(shop)).toEqual([503, 'tick_refused', 'prices_delayed']);
  expect((await shop.visitor.get('/health')).status).toBe(200);

  await shop.publish();
  expect(await health(shop)).toEqual([200]);
});

test("a new shop's to-do list shrinks as each step is done", async ({ openShop }) => {
  const shop = await openShop();
  const left = async () => (await ok(shop.staff.get('/staff/overview'))).setupLeft;
  expect(await health(shop)).toEqual([503, 'payments_off', 'prices_unpublished']);
  expect(await left()).toEqual(['details', 'terms', 'prices', 'feed', 'bank', 'product']);

  await shop.publish();
  await addProduct(shop.staff, { name: 'Taslak', visible: false });
  await ok(
    shop.staff.patch('/staff/store', { name: 'Kuyumcu', saleTerms: 'Koşullar', privacyNotice: 'Metin' }),
  );
  expect(await left()).toEqual(['details', 'feed', 'bank', 'product']);

  await ok(shop.feed.post('/staff/prices', { references: { ...REFERENCES, xauUsd: 2601 } }));
  await addProduct(shop.staff);
  const details = {
    address: 'Han 3',
    phones: ['02120000000'],
    tradeName: 'Kuyumcu Ltd.',
    taxNumber: '1234567890',
  };
  await ok(shop.staff.patch('/staff/store', details));
  expect(await left()).toEqual(['bank']);
});
