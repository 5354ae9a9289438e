import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { gone, launchApp, press, type } from '../../../test/app';
import {
  atBank,
  atCheckout,
  bankPage,
  loseOrderReply,
  onDevice,
  readyToBuy,
  webViews,
} from '../../../test/checkout';
import { leaveAndReturn, phone, saveSlice, setAppState } from '../../../test/phone';

const NOT_REPORTED = /The bank has not reported a payment yet/;
const cartBecomes = (lines) => waitFor(async () => expect(await onDevice('cart', 'lines')).toEqual(lines));
const attemptsEnd = () => waitFor(async () => expect(await onDevice('checkout', 'attempts')).toEqual([]));

test('a double tap places one order, saved before the bank opens, and paying empties the cart', async () => {
  const { shop, orders } = await atCheckout();
  const pay = screen.getByRole('button', { name: 'Pay' });
  act(() => [1, 2].forEach(() => fireEvent.press(pay)));
  const page = await bankPage();
  const attempts = await onDevice('checkout', 'attempts');
  const [order, ...others] = await orders();
  expect(attempts).toMatchObject([{ orderId: order.id, bankOpened: true }]);
  expect([page.source.uri, others]).toEqual([order.paymentUrl, []]);

  // The web view reports nothing, as Android does for a POST.
  await shop.pay(order, 'approve');
  await screen.findByText('Payment received');
  await cartBecomes([]);
});

test("the countdown ignores the phone's clock, and a 410 asks again with both totals", async () => {
  phone.clockSkewMs = 600_000;
  const { shop, orders } = await atCheckout();
  screen.getByText('This total is fixed for 60 seconds');
  await shop.setTime(Date.now() - phone.clockSkewMs + 61_000);
  await shop.publish({ overrides: { gram: { buy: 2950, sell: 3000 } } });
  await press('Pay');
  await screen.findByText('+₺562');
  screen.getByText('₺55,898');
  expect(await orders()).toEqual([]);
  await press('Confirm and pay');
  await bankPage();
  expect(await orders()).toMatchObject([{ total: 56_460 }]);
});

test('delayed prices turn Pay off, and it returns by itself', async () => {
  const { shop, user } = await readyToBuy();
  await shop.pass(121_000);
  await launchApp({ at: 'checkout', user });
  await screen.findByText('Prices delayed');
  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
  await shop.publish();
  await leaveAndReturn();
  await screen.findByRole('button', { name: 'Pay', disabled: false });
});

test('a deleted address and a withdrawn product are each named, with a way forward', async () => {
  const { shop, user, address, product, orders } = await atCheckout();
  await user.delete(`/addresses/${address.id}`);
  await press('Pay');
  await screen.findByText(/The address you chose has been deleted/);
  await gone('Ev');
  await shop.staff.patch(`/staff/products/${product.id}`, { version: product.version, visible: false });
  await press('Pay');
  await screen.findByText('Burma · 62 mm');
  await press('Back to the cart');
  await screen.findByRole('heading', { name: 'Cart' });
  expect(await orders()).toEqual([]);
});

test('an address is deleted, and another edited and then ordered to', async () => {
  const { orders } = await atCheckout();
  await press('Edit address: Ev, Fatih');
  await press('Delete address');
  await press('Delete');
  await press('Edit address: Ofis, Şişli');
  await type('Phone', '0533');
  await press('Save');
  await screen.findByText(/Enter a Turkish number/);
  await type('Phone', '(533) 000-0000');
  await press('Save');
  await screen.findByText('0533 000 00 00');
  expect(screen.queryByText('Ev')).toBeNull();
  await press('Pay');
  await bankPage();
  expect(await orders()).toMatchObject([{ addressSnapshot: { fullName: 'Ofis', phone: '+905330000000' } }]);
});

describe('when the reply to an order is lost', () => {
  let orders;
  beforeEach(async () => {
    ({ orders } = await atCheckout());
    loseOrderReply();
    await press('Pay');
    await screen.findByText(/did not answer in time. This attempt charged nothing/);
  });

  test('Pay continues with the same order', async () => {
    await press('Pay');
    const { source } = await bankPage();
    expect(await orders()).toMatchObject([{ paymentUrl: source.uri }]);
  });

  test('a restart finds it', async () => {
    screen.unmount();
    await launchApp();
    await press('Continue to the bank');
    const { source } = await bankPage();
    expect(await orders()).toMatchObject([{ paymentUrl: source.uri }]);
  });

  test('another address is not paid for with the order to the first', async () => {
    await press(/Ofis/, 'radio');
    await press('Pay');
    await press('Confirm and pay');
    const { source } = await bankPage();
    expect(await orders()).toMatchObject([
      { paymentUrl: source.uri, addressSnapshot: { fullName: 'Ofis' } },
      { endReason: 'replaced' },
    ]);
  });
});

test("the bank's page outlasts its link, hands other apps their links, and cannot declare a result", async () => {
  const { shop, order, page, line } = await atBank();
  await shop.pass(180_000);
  await leaveAndReturn();
  expect(page.onShouldStartLoadWithRequest({ url: `${shop.url}/pay/return` })).toBe(true);
  expect(page.onShouldStartLoadWithRequest({ url: 'bankapp://approve' })).toBe(false);
  for (const targetUrl of ['https://bank.example/help', 'file:///help', 'about:blank'])
    page.onOpenWindow({ nativeEvent: { targetUrl } });
  await waitFor(() =>
    expect(openURL.mock.calls).toEqual([['bankapp://approve'], ['https://bank.example/help']]),
  );
  expect((await bankPage()).source.uri).toBe(order.paymentUrl);

  act(() => page.onNavigationStateChange({ url: `${shop.url}/pay/result?order=${order.id}` }));
  await screen.findByText(NOT_REPORTED);
  await cartBecomes([line]);
});

test.each(['onRenderProcessGone', 'onContentProcessDidTerminate', 'onError'])(
  'after %s the order is read, and the page is not loaded again',
  async (event) => {
    const { shop, order, page, line } = await atBank();
    act(() => page[event]({ nativeEvent: { url: order.paymentUrl } }));
    await screen.findByText(NOT_REPORTED);
    expect(webViews()).toHaveLength(0);
    await shop.pay(order, 'decline');
    await leaveAndReturn();
    await screen.findByText(/Your bank declined the payment/);
    await cartBecomes([line]);
  },
);

test('Back asks before leaving the bank, and giving up frees the hold', async () => {
  const { orders } = await atBank();
  const { navigation } = screen.UNSAFE_root.findAll(
    ({ props }) => props.route?.name === 'Payment' && props.navigation,
  )[0].props;
  act(() => navigation.goBack());
  await press('No, carry on');
  expect(webViews()).toHaveLength(1);
  await press('Cancel the payment');
  await press('Yes, cancel it');
  await screen.findByText('Your cart is kept.');
  expect(await orders()).toMatchObject([{ status: 'cancelled', endReason: 'abandoned' }]);
});

test('after a kill the payment is picked up for its own user, and leaves the cart once', async () => {
  const { shop, user, order, line } = await atBank();
  screen.unmount();
  await shop.pay(order, 'approve');
  await saveSlice('cart', { lines: [{ ...line, qty: 3 }] });

  await launchApp({ at: 'orders', user: await shop.customer('other@example.test') });
  await screen.findByText(/No orders yet/);
  expect(await onDevice('checkout', 'attempts')).toHaveLength(1);
  await cartBecomes([{ ...line, qty: 3 }]);

  for (const at of ['', `orders/${order.id}/result`]) {
    screen.unmount();
    await launchApp({ at, user });
    await screen.findByText('Payment received');
    await attemptsEnd();
    await cartBecomes([{ ...line, qty: 2 }]);
  }
});

test('a restart never reopens the bank, and a payment learned of later still empties the cart', async () => {
  const { shop, order } = await atBank();
  screen.unmount();
  await launchApp({ at: `orders/${order.id}/payment` });
  await screen.findByText(NOT_REPORTED);
  await press('Back');
  await shop.pay(order, 'approve');
  await leaveAndReturn();
  await screen.findByText(`Order #${order.number}: Payment received`);
  await cartBecomes([]);
});

test('Pay does not charge again for a payment that went through unseen', async () => {
  const { shop, order, orders } = await atBank();
  screen.unmount();
  await launchApp({ at: 'checkout' });
  await screen.findByText(NOT_REPORTED);
  await press('Back');
  await screen.findByText(/You have an unfinished payment/);
  const pay = await screen.findByRole('button', { name: 'Pay', disabled: false });
  // In the background nothing watches the order, so only Pay can find out.
  await setAppState('background');
  await shop.pay(order, 'approve');
  fireEvent.press(pay);
  await screen.findByText('Payment received');
  expect(await orders()).toMatchObject([{ id: order.id }]);
  await cartBecomes([]);
});

test('an order shows the terms it was sold under', async () => {
  const { shop, user, address, line } = await readyToBuy();
  await shop.staff.patch('/staff/store', { saleTerms: 'First wording' });
  const quote = await user.post('/quotes', { lines: [line] });
  const order = await user.post('/orders', { quoteId: quote.id, addressId: address.id });
  await shop.staff.patch('/staff/store', { saleTerms: 'Second wording' });
  await launchApp({ at: `legal/saleTerms?orderId=${order.id}`, user });
  expect(await screen.findByText(/wording/)).toHaveTextContent('First wording');
});

test('the copy is read beside Pay, and terms that change afterwards are shown before anything is ordered', async () => {
  const { shop, user, orders } = await readyToBuy();
  await shop.staff.patch('/staff/store', {
    tradeName: 'Örnek Ltd.',
    saleTerms: 'Sold as weighed.\nReturns within 14 days',
  });
  await launchApp({ at: 'checkout', user });
  await press('Read the sale details and terms');
  for (const part of [
    /Trade name: Örnek Ltd./,
    /^Ev.*customer@example.test/,
    /Total: ₺55,898/,
    /Returns within 14 days/,
  ]) {
    await screen.findByText(part);
  }
  await press('Close');

  await shop.staff.patch('/staff/store', { saleTerms: 'Sold as weighed.\nNo returns' });
  await press('Pay');
  await screen.findByText('No returns');
  screen.getByText('Returns within 14 days');
  await press('Cancel');
  await press('Pay');
  await screen.findByText('No returns');
  expect(await orders()).toEqual([]);

  await press('Accept the new terms');
  await press('Confirm and pay');
  await bankPage();
  expect((await user.get(`/orders/${(await orders())[0].id}/terms`)).saleTerms).toContain('No returns');
});

test('a pause after the quote stops Pay with its reason and the phone, until sales resume', async () => {
  const { shop, orders } = await atCheckout();
  await shop.staff.patch('/staff/store', { salesPaused: true, phones: ['0212 000 00 00'] });
  await press('Pay');
  await screen.findByText(/You cannot order just now/);
  screen.getByText(/paused/);
  await leaveAndReturn();
  await screen.findByRole('button', { name: 'Call' });
  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
  expect(await orders()).toEqual([]);

  await shop.staff.patch('/staff/store', { salesPaused: false });
  await leaveAndReturn();
  await screen.findByRole('button', { name: 'Pay', disabled: false });
  expect(screen.queryByText(/paused/)).toBeNull();
});

test('a total over the daily limit is explained before Pay, and is locked once the shop raises the limit', async () => {
  const { shop, user } = await readyToBuy();
  await shop.staff.patch('/staff/store', { dailyLimitTry: 50_000 });
  await launchApp({ at: 'checkout', user });
  await screen.findByText(/₺50,000/);
  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
  await shop.staff.patch('/staff/store', { dailyLimitTry: 100_000 });
  await leaveAndReturn();
  await screen.findByRole('button', { name: 'Pay', disabled: false });
});

describe('back from the bank without a result, trying again', () => {
  let scene;
  beforeEach(async () => {
    scene = await atBank();
    act(() => scene.page.onNavigationStateChange({ url: `${scene.shop.url}/pay/result` }));
    await screen.findByText(NOT_REPORTED);
  });

  test('reaches the bank in two taps', async () => {
    await press('I did not pay, try again');
    await press('Pay');
    await bankPage();
    expect(await scene.orders()).toMatchObject([{ status: 'pending_payment' }, { endReason: 'replaced' }]);
  });

  test('finds a payment that went through after all', async () => {
    await setAppState('background');
    await scene.shop.pay(scene.order, 'approve');
    await press('I did not pay, try again');
    await screen.findByText('Payment received');
    expect(await scene.orders()).toHaveLength(1);
  });
});

test('two hours into a bank outage, the result says what is awaited and promises no time', async () => {
  const { shop, user, address, line } = await readyToBuy({ bankQuirks: { down: true } });
  const quote = await user.post('/quotes', { lines: [line] });
  const order = await user.post('/orders', { quoteId: quote.id, addressId: address.id });
  await shop.pass(2 * 3_600_000);
  await launchApp({ at: `orders/${order.id}/result`, user });
  await screen.findByText('Waiting for the bank');
  screen.getByText(/held until the bank answers/);
  expect(screen.queryByText(/cancelled at|try again/)).toBeNull();
});
