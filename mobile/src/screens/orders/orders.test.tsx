import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { launchApp, press, type } from '../../../test/app';
import { leaveAndReturn, resizeWindow } from '../../../test/phone';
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

/** Staff have a paid order open, after these steps. */
async function atOrderDesk(...steps) {
  const scene = await shopWithBuyer();
  const { shop, buyer } = scene;
  const order = await scene.place();
  await shop.pay(order);
  const step = (status, trackingNo = 'FIRST') =>
    shop.staff.patch(`/staff/orders/${order.id}`, { status, carrier: 'UPS', trackingNo });
  for (const status of steps) await step(status);
  await launchApp({ at: `staff/orders/${order.id}`, user: shop.staff });
  return { ...scene, order, step, read: () => buyer.get(`/orders/${order.id}`) };
}

test("the second of two staff who ship one order sees the first's details", async () => {
  const { step, read } = await atOrderDesk('preparing');
  await type('Tracking number', 'SECOND');
  await step('shipped');
  await leaveAndReturn();
  await screen.findByText(/A colleague has just shipped this order: UPS, FIRST/);

  await press('Edit the shipment');
  await type('Tracking number', 'SECOND');
  await step('shipped', 'CORRECTED');
  await leaveAndReturn();
  await press('Save');
  await screen.findByText(/UPS, CORRECTED. Your change was not saved/);
  expect((await read()).trackingNo).toBe('CORRECTED');
});

test("an order refunded in the bank's panel does not ship, and is no longer headed as paid", async () => {
  const { shop, order, read } = await atOrderDesk('preparing');
  await shop.refundInPanel(order, order.total * 100);
  await press('UPS', 'radio');
  await type('Tracking number', '1');
  await press('Mark as shipped');
  await screen.findByText('Refunded total');
  expect(screen.queryByText('Paid total')).toBeNull();
  expect(await read()).toMatchObject({ status: 'cancelled', refund: 'done' });
});

test('an order that the bank does not wholly confirm ships after a question', async () => {
  const { shop, order, read } = await atOrderDesk('preparing');
  await shop.refundInPanel(order, 10_000);
  await press('UPS', 'radio');
  await type('Tracking number', '1');
  await press('Mark as shipped');
  await screen.findByText('Ship it all the same?');
  expect((await read()).status).toBe('preparing');
  await press('I checked, ship it');
  await screen.findByText('Mark as delivered');
});

test('staff take a return after choosing about stock, and the customer sees it in the timeline', async () => {
  const { shop, buyer, order } = await atOrderDesk('preparing', 'shipped', 'delivered');
  await press('Take a return');
  expect(await screen.findByRole('button', { name: /^Refund ₺/ })).toBeDisabled();
  await press('No, leave the stock as it is', 'radio');
  await press(/^Refund ₺/);
  await screen.findByText(/Its pieces were not put back in stock/);
  screen.unmount();

  await shop.runJobs();
  await launchApp({ at: `orders/${order.id}`, user: buyer });
  await screen.findByRole('listitem', { name: 'Returned' });
  expect(screen.queryByText(/Cancelled|Paid total/)).toBeNull();
});

test('a search finds an order in any queue, and says how to search when it finds none', async () => {
  const { shop, place } = await shopWithBuyer();
  const order = await place();
  await launchApp({ at: 'staff/orders?queue=review', user: shop.staff });
  await screen.findByText('No orders have this status.');
  await type('Order no., name, phone…', 'nobody');
  await screen.findByText(/^No order found/);
  await type('Order no., name, phone…', '0 (532) 000');
  expect(await screen.findByText(`Order #${order.number}`)).toBeOnTheScreen();
});
