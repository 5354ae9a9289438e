import { BUILT_IN_NOTICE } from '@gold-shop/core/prices/notice';
import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Appearance, Platform } from 'react-native';
import { gone, launchApp, press, signInOnScreen, type } from '../../../test/app';
import { intercept } from '../../../test/alarms';
import { onDevice } from '../../../test/checkout';
import { leaveAndReturn, phone } from '../../../test/phone';
import { goOffline, openShop } from '../../../test/shop';
import { DARK } from '../../theme/palettes';

const DETAILS = {
  name: 'Örnek Kuyumcu',
  iban: 'TR409999900000000000000042',
  phones: ['+902120000000', '+902120000001'],
  whatsapp: '+905000000000',
  address: 'Han 3\nFatih',
  hours: { mon: { open: '09:00', close: '19:00' }, sat: { open: '10:00', close: '14:00' } },
};

async function shopWithDetails() {
  const shop = await openShop();
  await shop.staff.patch('/staff/store', DETAILS);
  return shop;
}

describe('the Store tab', () => {
  test('copies the IBAN, opens the dialler, WhatsApp and maps, and says when it cannot', async () => {
    await shopWithDetails();
    await launchApp({ at: 'store' });
    await press(/^TR40 9999 9000 0000 0000 0000 42/);
    await screen.findByText('Copied');
    expect(setStringAsync).toHaveBeenCalledWith(DETAILS.iban);

    for (const name of ['Call', /000 00 01/, 'WhatsApp', /^Han 3/]) await press(name);
    expect(openURL.mock.calls.flat()).toEqual([
      'tel:+902120000000',
      'tel:+902120000001',
      'https://wa.me/905000000000',
      `${Platform.OS === 'ios' ? 'https://maps.apple.com/' : 'geo:0,0'}?q=Han%203%20Fatih`,
    ]);

    openURL.mockRejectedValueOnce(new Error('No dialler'));
    await press('Call');
    await screen.findByText('This device could not open it.');
  });

  test("opens and closes by Istanbul time on the server's clock, whatever the phone's says", async () => {
    const shop = await shopWithDetails();
    await shop.setTime('2026-03-02T18:30:00+03:00');
    phone.clockSkewMs = 9 * 3_600_000;
    await launchApp({ at: 'store' });
    await screen.findByText('Open now');
    expect(screen.getByText('Closes at 19:00')).toBeVisible();
    expect(screen.getAllByText('Closed')).toHaveLength(5);

    await shop.pass(30 * 60_000);
    await screen.findByText('Closed now');
    expect(screen.getByText('Opens on Saturday at 10:00')).toBeVisible();
  });

  test('hides what the shop has not entered, and shows it on the next visit once it has', async () => {
    const shop = await openShop();
    await shop.staff.patch('/staff/store', { privacyNotice: 'Metin' });
    await launchApp({ at: 'store', user: await shop.customer() });
    await screen.findByText('Privacy notice');
    expect(screen.queryAllByText(/CONTACT|OPENING HOURS|WhatsApp|^Call$|now$|Sale terms|Staff area/)).toEqual(
      [],
    );

    await press('Tools', 'tab');
    await shop.staff.patch('/staff/store', { iban: DETAILS.iban });
    await press('Store', 'tab');
    await screen.findByText('Copy IBAN');
  });

  test('changes theme and language while the shop cannot be reached', async () => {
    await shopWithDetails();
    const reconnect = goOffline();
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await launchApp({ at: 'store' });
    await screen.findByText('Could not reach the shop. Check your connection.');
    await press('Dark', 'radio');
    await press('Türkçe', 'radio');
    expect(await screen.findByText('Koyu')).toHaveStyle({ color: DARK.text });
    expect(setColorScheme).toHaveBeenLastCalledWith('dark');

    reconnect();
    await press('Tekrar dene');
    await screen.findByText('IBAN’ı kopyala');
  });

  test('shows the details offline without ever having been opened, and newer ones when the network returns', async () => {
    const shop = await shopWithDetails();
    await launchApp();
    await waitFor(async () => expect(await onDevice('shopInfo', 'info')).toMatchObject(DETAILS));
    screen.unmount();

    const reconnect = goOffline();
    await launchApp({ at: 'store' });
    await screen.findByText(/^These are the details as last received/);
    for (const text of ['Call', 'Han 3\nFatih', '10:00 – 14:00'])
      expect(screen.getByText(text)).toBeVisible();

    await shop.staff.patch('/staff/store', { phones: ['444 1 234'] });
    reconnect();
    await leaveAndReturn();
    await screen.findByText('444 1 234');
    await gone(/^These are the details as last received/);
  });

  test('shows closed days, the account holder and the seller', async () => {
    const shop = await shopWithDetails();
    await shop.setTime('2026-03-02T12:00:00+03:00');
    const closedDays = ['2026-03-01', '2026-03-02', '2026-03-07', '2026-03-08', '2026-03-09', '2026-10-29'];
    await shop.staff.patch('/staff/store', { closedDays, ibanHolder: 'Örnek Ltd.', taxOffice: 'Beyazıt' });
    await launchApp({ at: 'store' });
    await screen.findByText('Closed now');
    expect(screen.getByText('Opens on 14 Mar at 10:00')).toBeVisible();
    expect(screen.getAllByText(/2026/).map(({ children }) => children[0])).toEqual([
      '2 Mar 2026, Monday',
      '7 Mar – 9 Mar 2026',
    ]);
    expect(screen.getByText(/Account holder: Örnek Ltd\./)).toBeVisible();
    expect(screen.getByText('Beyazıt')).toBeVisible();
  });

  test('capitals are Turkish when the app is, on a phone in English', async () => {
    const shop = await shopWithDetails();
    await shop.publish();
    await shop.staff.post('/staff/products', {
      ...{ category: 'bracelet', name: 'Burma', grams: 20, purityMilli: 916, laborFeeTry: 0, visible: true },
      sizes: [{ innerDiameterMm: 62, stock: 1 }],
    });
    await launchApp({ at: 'store', language: 'en' });
    await press('Türkçe', 'radio');
    await screen.findByText('İLETİŞİM');
    await press('Katalog', 'tab');
    await press(/^Burma/);
    expect(await screen.findByText(/^BİLEZİK/)).toBeVisible();
  });

  test('sends a visitor through sign-in to the list they asked for', async () => {
    const shop = await openShop();
    await launchApp({ at: 'store' });
    await press('My alarms');
    await signInOnScreen(shop);
    expect(await screen.findByText('No alarms yet. Set one from a price.')).toBeVisible();
  });
});

describe('Store Info Edit', () => {
  const saved = () => screen.findByText('Saved');

  test('refuses wrong fields beside them, keeps the form when offline, and saves what people type', async () => {
    const shop = await openShop();
    await launchApp({ at: 'staff/store', user: shop.staff });
    await type('IBAN', 'tr40 9999 9000 0000 0000 0000 43');
    await type('Phone 1', '555');
    await press('Add phone');
    await type('Phone 2', '0212 000 00 01');
    await press('Add phone');
    await press(/^Monday/, 'switch');
    await type('Closes: Monday', '9');
    await press('Save');
    await screen.findByText('This IBAN is wrong; check its digits');
    expect(screen.getByText(/^Enter a Turkish number/)).toBeVisible();
    expect(screen.getByText('Must differ from the opening time')).toBeVisible();

    await type('IBAN', 'tr40 9999 9000 0000 0000 0000 42');
    await press('Remove: Phone 1');
    expect(screen.getByLabelText('Phone 1')).toHaveDisplayValue('0212 000 00 01');
    await type('Closes: Monday', '18.30');
    await press(/^Tuesday/, 'switch');
    await type('Sale terms', 'Madde 1\nMadde 2');
    const reconnect = goOffline();
    await press('Save');
    await screen.findByText('Could not reach the shop. Check your connection.');
    reconnect();
    await press('Save');
    await saved();

    const day = { open: '09:00', close: '18:30' };
    expect(await shop.visitor.get('/store')).toMatchObject({
      iban: DETAILS.iban,
      phones: ['+902120000001'],
      hours: { mon: day, tue: day, wed: null },
      saleTerms: 'Madde 1\nMadde 2',
    });
  });

  test('saves late hours, closed days, the sales settings and the seller, and leaves a pause made meanwhile', async () => {
    const shop = await shopWithDetails();
    await shop.setTime('2026-03-02T12:00:00+03:00');
    await shop.staff.patch('/staff/store', { closedDays: ['2026-01-01', '2026-05-19'] });
    await launchApp({ at: 'staff/store', user: shop.staff });
    await type('Closes: Saturday', '1');
    await screen.findByText('The next day');
    await press('Remove: 19 May 2026, Tuesday');
    await press('Choose days');
    expect(await screen.findByRole('checkbox', { name: '1 March 2026, Sunday' })).toBeDisabled();
    await press('31 March 2026, Tuesday', 'checkbox');
    await press('Next month');
    await press('1 April 2026, Wednesday', 'checkbox');
    await press('Done');
    await screen.findByText('31 Mar – 1 Apr 2026');
    await press(/^Take orders only while open/, 'switch');
    await type('Daily limit per customer (₺)', '250,000');
    await type('Account holder', 'Örnek Ltd.');
    await type('Tax number', '123 456 789');
    await shop.staff.patch('/staff/store', { salesPaused: true });
    await press('Save');
    await screen.findByText('Must be 10 digits, or 11 for a sole trader');
    await type('Tax number', '123 456 7890');
    await press('Save');
    await saved();

    expect(await shop.visitor.get('/store')).toMatchObject({
      hours: { sat: { open: '10:00', close: '01:00' } },
      closedDays: ['2026-03-31', '2026-04-01'],
      sellOnlyWhenOpen: true,
      dailyLimitTry: 250_000,
      ibanHolder: 'Örnek Ltd.',
      taxNumber: '1234567890',
      salesPaused: true,
    });
  });

  describe('after a save whose reply was lost', () => {
    async function saveUnanswered() {
      const shop = await shopWithDetails();
      await launchApp({ at: 'staff/store', user: shop.staff });
      await type('Shop name', 'Mine ');
      await type('Phone 1', '02120000009');
      const stopLosing = intercept('/staff/store', (send, fail) => send().then(fail));
      await press('Save');
      await screen.findByText('Could not reach the shop. Check your connection.');
      stopLosing();
      await type('Shop name', DETAILS.name);
      return shop;
    }

    test('the next save goes through, even one that takes the edit back', async () => {
      const shop = await saveUnanswered();
      await press('Save');
      await saved();
      expect(await shop.visitor.get('/store')).toMatchObject({
        name: DETAILS.name,
        phones: ['+902120000009', '+902120000001'],
      });
    });

    test("only a colleague's edit is listed as one", async () => {
      const shop = await saveUnanswered();
      await shop.staff.patch('/staff/store', { dailyLimitTry: 90_000 });
      await press('Save');
      await screen.findByText('₺90,000');
      expect(screen.queryAllByText(/^Mine$|000 00 09/)).toEqual([]);
      expect(screen.getByLabelText('Shop name')).toHaveDisplayValue(DETAILS.name);
    });
  });

  test('previews the notice, counts it, falls back when blank, and shows it under prices after the save', async () => {
    const shop = await openShop();
    await shop.publish();
    await shop.staff.patch('/staff/store', { disclaimer: 'Eski not' });
    await launchApp({ at: 'staff/store', user: shop.staff });
    await screen.findByText('Eski not');
    await type('Notice in Turkish', '  ');
    await screen.findByText(BUILT_IN_NOTICE.tr);

    await type('Notice in English', 'x'.repeat(501));
    await screen.findByText('501 / 500');
    expect(screen.getByText('At most 500 characters')).toBeVisible();

    await type('Notice in English', '<b>Ask in store</b>');
    await screen.findByText('<b>Ask in store</b>');
    await type('Shop name', 'Yeni Kuyumcu');
    await press('Save');
    await saved();
    await gone('Price notice');
    // Sooner than the next regular refresh would bring it.
    await screen.findByText('<b>Ask in store</b>', {}, { timeout: 8000 });
    expect(screen.getByText('YENİ KUYUMCU')).toBeVisible();
    expect((await shop.visitor.get('/prices')).notice.tr).toBe(BUILT_IN_NOTICE.tr);
  });

  test("after someone else's save it keeps what was typed, shows what changed, and undoes nothing else", async () => {
    const shop = await shopWithDetails();
    await launchApp({ at: 'staff/store', user: shop.staff });
    await type('Shop name', 'Mine');
    await type('Opens: Monday', '08:00');
    await press('Remove: Phone 2');
    const hours = { mon: DETAILS.hours.mon, sat: { open: '11:00', close: '15:00' } };
    await shop.staff.patch('/staff/store', { name: 'Theirs', address: 'Yeni Han 5', hours });

    await press('Save');
    await screen.findByText('These changed while you were editing');
    for (const text of [
      'Theirs',
      'Yeni Han 5',
      '11:00 – 15:00',
      'Saving replaces this with what you typed.',
    ]) {
      expect(screen.getByText(text)).toBeVisible();
    }
    await waitFor(() => expect(screen.getByLabelText('Address')).toHaveDisplayValue('Yeni Han 5'));
    expect(screen.getByLabelText('Shop name')).toHaveDisplayValue('Mine');
    expect(screen.getByLabelText('Opens: Monday')).toHaveDisplayValue('08:00');
    expect((await shop.visitor.get('/store')).name).toBe('Theirs');

    await press('Back');
    await press('Cancel');
    await press('Save');
    await saved();
    expect(await shop.visitor.get('/store')).toMatchObject({
      name: 'Mine',
      address: 'Yeni Han 5',
      phones: ['+902120000000'],
      hours: { ...hours, mon: { open: '08:00', close: '19:00' } },
    });
  });
});
