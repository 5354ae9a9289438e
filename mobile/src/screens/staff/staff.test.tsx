import { screen, waitFor, within } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { gone, launchApp, press } from '../../../test/app';
import { readyToBuy } from '../../../test/checkout';
import { leaveAndReturn } from '../../../test/phone';
import { goOffline, openShop } from '../../../test/shop';

async function placePaidOrder({ shop, user, address, line: { productId, sizeId } }) {
  const quote = await user.post('/quotes', { lines: [{ productId, sizeId, qty: 1 }] });
  await shop.pay(await user.post('/orders', { quoteId: quote.id, addressId: address.id }));
}

describe('the staff home', () => {
  test('tells a new shop why it is not selling and what is left to do', async () => {
    const shop = await openShop({ payments: false });
    await launchApp({ at: 'staff', user: shop.staff });
    await screen.findByText('The shop is not selling');
    expect(screen.getByText('Online payment is off')).toBeVisible();
    expect(screen.getByText('No prices published yet')).toBeVisible();
    await screen.findByText('0 of 6 done');

    await press('How to turn it on');
    await screen.findByText(/GATEWAY_STORE_KEY/);
    await press('Close');

    await press(/^Publish the first prices/);
    await shop.publish();
    await press('Back');
    await screen.findByText('1 of 6 done');
    await gone(/^Publish the first prices/);
  });

  test('pauses and resumes with one tap, and claims nothing while offline', async () => {
    const { shop } = await readyToBuy();
    await launchApp({ at: 'staff', user: shop.staff });
    await screen.findByText('The shop is selling');
    await press('Pause sales');
    await screen.findByText('Sales are paused');
    expect((await shop.visitor.get('/store')).salesPaused).toBe(true);
    await press('Resume sales');
    await screen.findByText('The shop is selling');

    await screen.findByRole('button', { name: 'Pause sales', disabled: false });
    goOffline();
    await press('Pause sales');
    await screen.findByText('Offline');
    expect(screen.queryAllByText(/^The shop is (not )?selling/)).toEqual([]);
  });

  test('leads from delayed prices to the publish form', async () => {
    const { shop } = await readyToBuy();
    await launchApp({ at: 'staff', user: shop.staff });
    await screen.findByText('The shop is selling');
    await shop.pass(121_000);
    await screen.findByText('The shop is not selling');
    await press('Publish now');
    expect(await screen.findByLabelText(/^Dollar/)).toBeVisible();
  });

  test('is one tap from the Store tab, counts waiting orders and names products under buy-back', async () => {
    const scene = await readyToBuy();
    await placePaidOrder(scene);
    await scene.shop.publish({ margins: { ayar22: { buyPct: 8, sellPct: 9 } } });
    await launchApp({ at: 'store', user: scene.shop.staff });
    const row = async (name) => within(await screen.findByRole('button', { name }));
    await waitFor(() => within(screen.getByRole('button', { name: 'Staff area' })).getByText('1'));
    await press('Staff area');
    expect((await row('Orders to send')).getByText('1')).toBeVisible();
    expect((await row(/^Products under buy-back/)).getByText('Burma')).toBeVisible();
    await press(/^Products under buy-back/);
    await gone('Orders to send');
    expect(await screen.findByText('Burma')).toBeVisible();
  });
});

describe('a customer', () => {
  test('reads in the cart that sales are paused, and can call or write instead', async () => {
    const { shop, user } = await readyToBuy();
    await shop.staff.patch('/staff/store', {
      salesPaused: true,
      phones: ['02120000000'],
      whatsapp: '05320000000',
    });
    await launchApp({ at: 'cart', user });
    await screen.findAllByText('The shop has paused online orders.');
    expect(screen.getByRole('button', { name: 'Checkout' })).toBeDisabled();
    await press('Call');
    await press('WhatsApp');
    expect(openURL.mock.calls.flat()).toEqual([
      'tel:+902120000000',
      expect.stringContaining('wa.me/905320000000'),
    ]);

    await shop.staff.patch('/staff/store', { salesPaused: false });
    await leaveAndReturn();
    await screen.findByRole('button', { name: 'Checkout', disabled: false });
  });

  test('is told before Pay when earlier orders bring the total to the limit', async () => {
    const scene = await readyToBuy();
    await placePaidOrder(scene);
    await scene.shop.staff.patch('/staff/store', { dailyLimitTry: 100_000, phones: ['02120000000'] });
    await launchApp({ at: 'checkout', user: scene.user });
    await screen.findAllByText(/^You have ordered ₺55,898 in the last 24 hours\. .* under ₺100,000\./);
    await screen.findByRole('button', { name: 'Call' });
    expect(screen.queryAllByRole('button', { name: 'Pay', disabled: false })).toEqual([]);

    await scene.shop.staff.patch('/staff/store', { dailyLimitTry: 200_000 });
    await leaveAndReturn();
    await screen.findByRole('button', { name: 'Pay', disabled: false });
  });
});
