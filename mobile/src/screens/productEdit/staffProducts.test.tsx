import { screen } from '@testing-library/react-native';
import { launchApp, press, type } from '../../../test/app';
import { readyToBuy } from '../../../test/checkout';
import { addCoin, editProduct, loseNextReply, openStockedShop } from '../../../test/products';

const see = (text) => screen.findAllByText(text);
const openList = (shop) => launchApp({ at: 'staff/products', user: shop.staff });
const stocksOf = async (shop, { id }) =>
  (await shop.staff.get(`/staff/products/${id}`)).sizes.map(({ stock }) => stock);

test('the list shows the real price range; two taps sell a piece of a size, and one undoes it', async () => {
  const { shop, bracelet } = await openStockedShop();
  await openList(shop);
  await see('₺50,964–₺59,208');
  await press('Sold at the counter: Burma Bilezik');
  await press('Sold one: Burma Bilezik, 62 mm');
  await see('Stock 10');
  expect(await stocksOf(shop, bracelet)).toEqual([5, 0, 1, 4]);
  await press('Undo');
  await see('Stock 11');
  expect(await stocksOf(shop, bracelet)).toEqual([5, 0, 2, 4]);
});

test('a sale tried again after a lost reply counts once, and the next sale counts too', async () => {
  const { shop, coin } = await openStockedShop();
  await openList(shop);
  await press('Sold at the counter: Çeyrek Altın');
  loseNextReply('post');
  await press('Sold one: Çeyrek Altın');
  await see(/did not answer/);
  await press('Sold one: Çeyrek Altın');
  await see('Çeyrek Altın: one taken out of stock');
  expect((await shop.visitor.get(`/products/${coin.id}`)).stock).toBe(4);
  await press('Sold at the counter: Çeyrek Altın');
  await press('Sold one: Çeyrek Altın');
  await see('Stock 3');
});

test('the sheet names the pending order that holds the last pieces', async () => {
  const { shop, user, address, line } = await readyToBuy();
  const quote = await user.post('/quotes', { lines: [{ ...line, qty: 2 }] });
  const order = await user.post('/orders', { quoteId: quote.id, addressId: address.id });
  await openList(shop);
  await press('Sold at the counter: Burma');
  await press('Sold one: Burma, 62 mm');
  await see(`These pieces are held for a pending order: #${order.number}`);
});

test('the list is filtered by sold out, hidden and cannot be ordered', async () => {
  const { shop } = await openStockedShop();
  await addCoin(shop, { name: 'Tükenen', stock: 0 });
  await addCoin(shop, { name: 'Gizlenen', visible: false });
  await shop.publish({ overrides: { ceyrek: { buy: 5010, sell: 5040 } }, confirm: true });
  await openList(shop);
  for (const [filter, name] of [
    ['Sold out', 'Tükenen'],
    ['Hidden', 'Gizlenen'],
    ['Cannot be ordered', 'Çeyrek Altın'],
  ]) {
    await press(filter, 'radio');
    await see('PRODUCTS: 1');
    await see(name);
  }
  await see('Under buy-back');
});

test('a duplicate has the sizes and weights of the original, but neither its code nor its stock', async () => {
  const { shop, bracelet } = await openStockedShop({ 60: 5, 62: 2 });
  const original = await editProduct(shop, bracelet, { code: 'B-1', description: 'El işi' });
  await openList(shop);
  await press('Duplicate: Burma Bilezik');
  await type('Name', 'İkili Burma');
  expect(screen.getByLabelText('Stock, 60 mm')).toHaveDisplayValue('');
  await type('Stock, 60 mm', '1');
  await type('Stock, 62 mm', '0');
  await press('Save');
  await see('Saved');
  expect((await shop.staff.get('/staff/products?q=ikili')).items).toMatchObject([
    { code: null, description: 'El işi', stock: 1, sizes: [{ grams: 19 }, { grams: 20 }] },
  ]);
  expect(await shop.staff.get(`/staff/products/${bracelet.id}`)).toEqual(original);
});
