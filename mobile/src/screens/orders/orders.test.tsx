import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { launchApp, press, type } from '../../../test/app';
import { resizeWindow } from '../../../test/phone';
import { goOffline, openShop } from '../../../test/shop';

async function shopWithBuyer() {
  const shop = await openShop();
  await shop.publish();
  const buyer = await shop.customer();
  const address = await buyer.post('/addresses', {
    fullName: 'Deneme Alıcısı',
    phone: '05320000000',
    city: 'Ankara',
    district: 'Çankaya',
    line: 'No: 1',
  });
  const { id, sizes } = await shop.staff.post('/staff/products', {
    name: 'Burma',
    category: 'bracelet',
    visible: true,
    grams: 10,
    laborFeeTry: 500,
    purityMilli: 916,
    sizes: [{ innerDiameterMm: 62, stock: 5 }],
  });
  const place = async () => {
    const quote = await buyer.post('/quotes', { lines: [{ productId: id, sizeId: sizes[0].id, qty: 1 }] });
    return buyer.post('/orders', { quoteId: quote.id, addressId: address.id });
  };
  return { shop, buyer, place };
}

test('acceptance check 9: shipping needs a tracking number, and the customer sees carrier and number', async () => {
  const { shop, buyer, place } = await shopWithBuyer();
  const order = await place();
  await shop.pay(order);
  await launchApp({ at: `staff/orders/${order.id}`, user: shop.staff });
  await press('Start preparing');
  await type('Carrier', 'PTT Kargo');
  await press('Mark as shipped');
  await screen.findByText('This is required');
  expect((await buyer.get(`/orders/${order.id}`)).status).toBe('preparing');
  await type('Tracking number', 'KP1');
  await press('Mark as shipped');
  await press('Edit the shipment');
  await type('Tracking number', 'KP12');
  await press('Save');
  await screen.findByText('Mark as delivered');
  screen.unmount();

  await launchApp({ at: 'orders', user: buyer });
  await press(`Order #${order.number}`);
  await screen.findByText('PTT Kargo');
  expect(screen.getByText('Size 62 mm (6.2)')).toBeOnTheScreen();
  expect(screen.queryByText(/information only/)).toBeNull();
  await press('Copy: Tracking number');
  expect(setStringAsync).toHaveBeenCalledWith('KP12');
});

test('an order paid while staff were confirming its cancellation is left paid', async () => {
  const { shop, buyer, place } = await shopWithBuyer();
  const order = await place();
  await launchApp({ at: `staff/orders/${order.id}`, user: shop.staff });
  await press('Cancel the order');
  await shop.pay(order);
  await press('Yes, cancel it');
  await screen.findByText(/nothing was done. It is now: Paid/);
  expect(await buyer.get(`/orders/${order.id}`)).toMatchObject({ status: 'paid', refund: 'none' });
});

test("staff close a refund that they made in parts in the bank's panel", async () => {
  const { shop, buyer, place } = await shopWithBuyer();
  const order = await place();
  await shop.pay(order);
  await shop.refundInPanel(order, 10_000);
  await shop.staff.patch(`/staff/orders/${order.id}`, { status: 'cancelled' });
  await launchApp({ at: `staff/orders/${order.id}`, user: shop.staff });
  await press("I refunded it in the bank's panel");
  expect((await buyer.get(`/orders/${order.id}`)).refund).toBe('due');
  await press('Yes, all of it');
  await screen.findAllByText('Refunded');
  expect((await buyer.get(`/orders/${order.id}`)).refund).toBe('done');
});

test('on a tablet, another order takes the pane only after a question about typed text', async () => {
  const { shop, place } = await shopWithBuyer();
  const replaced = await place();
  await shop.pay(await place());
  resizeWindow(1180, 820);
  await launchApp({ at: 'staff/orders', user: shop.staff });
  await press('Start preparing');
  await type('Tracking number', '123');
  for (const width of [744, 1180]) act(() => resizeWindow(width, 820));
  await press(`Order #${replaced.number}`);
  await press('Cancel');
  expect(await screen.findByLabelText('Tracking number')).toHaveDisplayValue('123');
  await press(`Order #${replaced.number}`);
  await press('Leave without saving');
  await screen.findByText('The customer placed a new order instead.');
});

test('a list that failed is tried again, and an empty one prompts', async () => {
  const { buyer } = await shopWithBuyer();
  const reconnect = goOffline();
  await launchApp({ at: 'orders', user: buyer });
  await screen.findByText('Could not reach the shop. Check your connection.');
  reconnect();
  await press('Try again');
  expect(await screen.findByText(/^No orders yet/)).toBeOnTheScreen();
});

test('a pending order leads to its payment', async () => {
  const { buyer, place } = await shopWithBuyer();
  await launchApp({ at: `orders/${(await place()).id}`, user: buyer });
  await press('See the payment');
  expect(await screen.findByText(/Without a payment, the order is cancelled/)).toBeOnTheScreen();
});
