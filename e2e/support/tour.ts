import { ok } from '../../server/test/client';
import { pay } from '../../server/test/payer';

const STORE = {
  name: 'Deneme Kuyumculuk',
  phones: ['0212 000 00 00'],
  whatsapp: '0532 000 00 00',
  address: 'Örnek Çarşı No: 1, İstanbul',
  hours: { mon: { open: '09:00', close: '19:00' } },
  saleTerms: 'Satış koşulları.',
};

/**
 * Gives every screen something to show. `screens` lists their addresses by who opens them; `indicative` names
 * those that show a price which is only information; `saved` is what the customer's device holds.
 */
export async function furnish(staff, buyer, bracelet) {
  const [size] = bracelet.sizes;
  const line = { productId: bracelet.id, sizeId: size.id, qty: 1 };
  await ok(staff.patch('/staff/store', STORE));
  await ok(buyer.put(`/favourites/${bracelet.id}`, {}));
  const alarm = await ok(
    buyer.post('/alarms', { itemId: 'gram', side: 'sell', direction: 'above', target: 3000 }),
  );
  const quote = await ok(buyer.post('/quotes', { lines: [line] }));
  const order = await ok(buyer.post('/orders', { quoteId: quote.id, addressId: buyer.addressId }));
  await pay(order);

  const indicative = [
    '',
    'prices/gram',
    'prices/ons',
    'board',
    'alarms',
    `alarms/edit?alarmId=${alarm.id}`,
    'catalogue',
    `products/${bracelet.id}`,
    'favourites',
    'cart',
    'tools?tool=converter',
    'tools?tool=calculator',
    'tools?tool=portfolio',
  ];
  const screens = {
    visitor: ['sign-in'],
    customer: [
      ...indicative,
      `products/${bracelet.id}/size-guide`,
      'tools/holding',
      'store',
      'account',
      'checkout',
      'address',
      'legal/saleTerms',
      'orders',
      `orders/${order.id}`,
      `orders/${order.id}/result`,
    ],
    staff: [
      'staff',
      'staff/prices',
      'staff/prices/log',
      'staff/rows',
      'staff/rows/edit',
      'staff/history',
      'staff/products',
      `staff/products/edit?productId=${bracelet.id}`,
      'staff/products/spreadsheet',
      'staff/orders',
      `staff/orders/${order.id}`,
      'staff/orders/export',
      'staff/store',
    ],
  };
  const saved = {
    cart: { lines: [{ ...line, name: bracelet.name, innerDiameterMm: size.innerDiameterMm }] },
    portfolio: { holdings: [{ id: 'first', itemId: 'ceyrek', qty: 2, unitCost: 5000 }] },
    calculator: { rows: [{ id: 1, itemId: 'gram', qty: 3 }] },
  };
  return { screens, indicative, saved, order };
}

export async function visit(page, at) {
  await page.goto(new URL(`/app/${at}`, page.url()).href, { waitUntil: 'networkidle' });
  await page.getByRole('heading').first().waitFor();
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
}
