import { expect } from 'vitest';
import { ok } from '../../test/client';
import { ADDRESS, addBracelet, addProduct, lineOf, test } from '../../test/ordering';
import { pay } from '../../test/payer';

const SELLER = {
  tradeName: 'Örnek Kuyumculuk Ltd. Şti.',
  taxOffice: 'Beyazıt',
  kepAddress: 'ornek@hs01.kep.tr',
};
const editShop = (shop, change) => ok(shop.staff.patch('/staff/store', change));

test.for([{ saleTerms: 'No returns' }, { privacyNotice: 'We keep it all' }, { tradeName: 'Başka A.Ş.' }])(
  'after the change %o, an earlier quote cannot be ordered',
  async (change, { shop }) => {
    await editShop(shop, { saleTerms: 'Returns within 14 days' });
    const [line, buyer] = [lineOf(await addProduct(shop.staff)), await shop.buyer()];
    const quote = await ok(buyer.quote(line));
    await editShop(shop, change);

    expect(await buyer.order(quote)).toMatchObject({ status: 409, body: { code: 'terms_changed' } });
    expect((await ok(buyer.get(`/terms/${quote.termsId}`))).saleTerms).toBe('Returns within 14 days');
    expect((await buyer.place(line)).status).toBe('pending_payment');
  },
);

test('a change to the shop that is not in the copy leaves a quote good', async ({ shop }) => {
  await editShop(shop, { saleTerms: 'Returns within 14 days' });
  const buyer = await shop.buyer();
  const quote = await ok(buyer.quote(lineOf(await addProduct(shop.staff))));
  await editShop(shop, { dailyLimitTry: 500_000 });
  expect((await ok(buyer.order(quote))).lines).toMatchObject([{ laborFeeTry: 100 }]);
});

test('the paid e-mail carries seller, buyer, lines, total and terms as they were at the order', async ({
  shop,
}) => {
  await editShop(shop, { ...SELLER, saleTerms: '14 gün içinde iade' });
  const buyer = await shop.buyer();
  const order = await buyer.place(lineOf(await addProduct(shop.staff)));
  await editShop(shop, { tradeName: 'Başka A.Ş.', saleTerms: 'İade yok' });
  await pay(order);
  await shop.wait();

  const [{ text }] = shop.mailbox.to(buyer.email);
  const buyerFacts = [ADDRESS.fullName, ADDRESS.line, ADDRESS.phone, buyer.email];
  for (const fact of [
    ...Object.values(SELLER),
    ...buyerFacts,
    'Gram Altın',
    'Toplam: ₺3.054',
    '14 gün içinde iade',
  ]) {
    expect(text).toContain(fact);
  }
  expect(await ok(buyer.get(`/orders/${order.id}/terms`))).toMatchObject({
    seller: SELLER,
    saleTerms: '14 gün içinde iade',
  });
});

test("a paid order's packing slip has the recipient and the pieces as text, and no price", async ({
  shop,
}) => {
  const buyer = await shop.buyer(undefined, { ...ADDRESS, fullName: '<img src=x> Deneme' });
  const order = await buyer.place(lineOf(await addBracelet(shop.staff, undefined, { code: 'BRM-20' })));
  const readSlip = () =>
    fetch(`${shop.url}/staff/orders/${order.id}/slip`, {
      headers: { authorization: `Bearer ${shop.staff.token}` },
    });
  expect((await readSlip()).status).toBe(409);

  await pay(order);
  const html = await (await readSlip()).text();
  for (const fact of [
    `#${order.number}`,
    '&lt;img src=x&gt; Deneme',
    ADDRESS.phone,
    'Burma Bilezik',
    '62 mm',
    'BRM-20',
  ]) {
    expect(html).toContain(fact);
  }
  expect(html).not.toMatch(/<img|₺/);
});
