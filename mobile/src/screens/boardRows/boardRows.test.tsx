import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, press, type } from '../../../test/app';
import { goOffline, openShop } from '../../../test/shop';

async function openRows() {
  const shop = await openShop();
  await shop.publish();
  await launchApp({ at: 'staff/rows', user: shop.staff });
  const coins = async () => (await shop.visitor.get('/prices')).items.filter(({ group }) => group === 'coin');
  return { ...shop, coins };
}

test('a preset becomes a row at the wanted price, and is not offered again', async () => {
  const shop = await openRows();
  await press('Add a row');
  await press('Add to the board');
  expect(await screen.findAllByText('This is required')).toHaveLength(5);

  await press('Old quarter', 'radio');
  await type('Wanted sell', '4750');
  await press('Add to the board');
  await screen.findByText('Old quarter is on the board');
  expect((await shop.coins()).at(-1)).toMatchObject({
    name: 'Eski çeyrek',
    buy: 4677.14,
    sell: 4750,
    source: 'derived',
  });

  await screen.findByRole('switch', { name: 'Show on the board, Old quarter' });
  await press('Add a row');
  await screen.findByRole('radio', { name: 'Old half' });
  expect(screen.queryByRole('radio', { name: 'Old quarter' })).toBeNull();
});

test('a row is moved, hidden and renamed, and a change that fails is taken back', async () => {
  const shop = await openRows();
  await press('Move up, Full');
  await waitFor(async () => expect((await shop.coins())[1].id).toBe('tam'));
  await press('Show on the board, Gremse', 'switch');
  await waitFor(async () => expect((await shop.coins()).at(-1).visible).toBe(false));
  expect(screen.queryByRole('switch', { name: 'Show on the board, Gram gold' })).toBeNull();

  await press(/^Quarter/);
  await type('Name', 'Yeni çeyrek');
  await type('English name', '');
  await press('Save');
  await screen.findByRole('button', { name: 'Move down, Yeni çeyrek' });
  expect((await shop.coins())[0]).toMatchObject({ name: 'Yeni çeyrek', nameEn: null });

  goOffline();
  await press('Show on the board, Ata', 'switch');
  await screen.findAllByText('Could not reach the shop. Check your connection.');
  expect(screen.getByRole('switch', { name: 'Show on the board, Ata' })).toBeChecked();
});
