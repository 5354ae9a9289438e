import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { gone, launchApp, press } from '../../../test/app';
import { openShop } from '../../../test/shop';

test.each(['staff/history', 'staff/products/spreadsheet', 'staff/orders/export'])(
  'a phone says that %s needs a browser, and at which address',
  async (at) => {
    const shop = await openShop();
    await launchApp({ at, user: shop.staff });
    await screen.findByText(`${shop.url}/app/${at}`);
    await press(/^Copy the address/);
    expect(setStringAsync).toHaveBeenCalledWith(`${shop.url}/app/${at}`);
  },
);

test('a wrong history import is undone from the phone', async () => {
  const shop = await openShop();
  await shop.staff.post('/staff/history?series=usdTry', 'Tarih;Kur\n13.05.2026;35\n14.05.2026;36');
  await launchApp({ at: 'staff/history', user: shop.staff });
  await screen.findByText('13 May 2026 – 14 May 2026 · days: 2');
  await press('Remove Dollar (₺)');
  await press('Remove the days');
  await gone('Dollar (₺)');
  expect(await shop.staff.get('/staff/history')).toEqual({ items: [] });
});
