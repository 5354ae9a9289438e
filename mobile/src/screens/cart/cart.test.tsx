import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { gone, launchApp, press, type } from '../../../test/app';
import { leaveAndReturn, saveSlice } from '../../../test/phone';
import { addCoin, editProduct, openStockedShop, sellGramAt, sizesOf } from '../../../test/products';
import { goOffline } from '../../../test/shop';

const lineOf = (product, qty, mm = null) => ({
  productId: product.id,
  sizeId: product.sizes.find((size) => size.innerDiameterMm === mm)?.id ?? null,
  name: product.name,
  innerDiameterMm: mm,
  qty,
});

async function openCart(lines, options = {}) {
  await saveSlice('cart', { lines });
  await launchApp({ at: 'cart', ...options });
}

const see = (text) => screen.findAllByText(text);
const checkout = (state) => screen.findByRole('button', { name: 'Checkout', ...state });
const quantities = () =>
  screen.getAllByLabelText(/^Quantity: /).map(({ props }) => `${props['aria-label']} × ${props.value}`);

test('prices follow gram gold, quantities stop at the stock, and a visitor signs in to check out', async () => {
  const { shop, bracelet, coin } = await openStockedShop();
  await openCart([lineOf(bracelet, 1, 62), lineOf(coin, 2)]);
  await see('₺66,460');
  await type('Quantity: Burma Bilezik, 62 mm', '7');
  await see('At most 2');
  await checkout({ disabled: true });
  await type('Quantity: Burma Bilezik, 62 mm', '2');
  await see('₺122,920');
  await sellGramAt(shop, 3100);
  await leaveAndReturn();
  await see('₺58,292 each');
  await see('₺126,904');
  await press('Checkout');
  await screen.findByLabelText('E-mail');
});

test('changing a size merges two lines, and says first that the stock caps them', async () => {
  const { bracelet } = await openStockedShop();
  await openCart([lineOf(bracelet, 2, 58), lineOf(bracelet, 1, 62)]);
  await press('Change size: Burma Bilezik, 58 mm');
  await press(/^62 mm/, 'radio');
  await see(/The two lines become one/);
  await see('Only 2 in stock in this size, so your cart will hold 2 instead of 3.');
  await press('Change to 62 mm');
  await gone('58 mm (5.8)');
  expect(quantities()).toEqual(['Quantity: Burma Bilezik, 62 mm × 2']);
});

test.each([
  ['sold out', { 58: 5, 62: 0, 64: 4 }, 'Size 62 mm has sold out.'],
  ['withdrawn', { 58: 5, 64: 4 }, 'Size 62 mm is no longer offered.'],
])(
  'a %s size stays in the cart, flagged, until the customer takes an alternative',
  async (_, stocks, flag) => {
    const { shop, bracelet } = await openStockedShop();
    await editProduct(shop, bracelet, { sizes: sizesOf(stocks) });
    await openCart([lineOf(bracelet, 2, 62)]);
    await see(flag);
    await checkout({ disabled: true });
    await press('64 mm');
    await press('Change to 64 mm');
    await checkout({ disabled: false });
    expect(quantities()).toEqual(['Quantity: Burma Bilezik, 64 mm × 2']);
  },
);

test('a hidden product, a sold-out one and too many pieces are each flagged on their line', async () => {
  const { shop, bracelet, coin } = await openStockedShop();
  const soldOut = await addCoin(shop, { name: 'Ata Lira', stock: 0 });
  await editProduct(shop, bracelet, { visible: false });
  await openCart([lineOf(bracelet, 1, 62), lineOf(soldOut, 1), lineOf(coin, 6)]);
  await see('This product is no longer on sale.');
  await see('This product has sold out.');
  await press('Remove: Burma Bilezik, 62 mm');
  await press('Remove: Ata Lira');
  await checkout({ disabled: true });
  await press('Reduce to 5');
  await checkout({ disabled: false });
  await see('₺25,000');
});

test("the last piece, held by the customer's own unpaid order, can still be checked out", async () => {
  const { shop, bracelet } = await openStockedShop({ 62: 1 });
  const [user, lines] = [await shop.customer(), [lineOf(bracelet, 1, 62)]];
  const address = await user.post('/addresses', {
    fullName: 'Deneme Müşterisi',
    phone: '0532 000 00 00',
    city: 'Adana',
    district: 'Seyhan',
    line: 'Örnek Sokak No: 1',
    postcode: '01000',
  });
  await user.post('/orders', { quoteId: (await user.post('/quotes', { lines })).id, addressId: address.id });
  expect((await shop.visitor.get(`/products/${bracelet.id}`)).stock).toBe(0);
  await openCart(lines, { user });
  await checkout({ disabled: false });
});

test('delayed prices turn Checkout off', async () => {
  const { shop, coin } = await openStockedShop();
  await openCart([lineOf(coin, 1)]);
  await checkout({ disabled: false });
  await shop.pass(121_000);
  await checkout({ disabled: true });
});

test('offline, the lines show and can shrink but not grow, and prices return with the connection', async () => {
  const { bracelet } = await openStockedShop();
  const reconnect = goOffline();
  await openCart([lineOf(bracelet, 3, 64)]);
  await press('Decrease: Quantity: Burma Bilezik, 64 mm');
  await type('Quantity: Burma Bilezik, 64 mm', '4');
  await see('At most 2');
  await press('Decrease: Quantity: Burma Bilezik, 64 mm');
  expect(quantities()).toEqual(['Quantity: Burma Bilezik, 64 mm × 2']);
  await see('Offline');
  await checkout({ disabled: true });
  reconnect();
  await leaveAndReturn();
  await see('₺118,416');
  await checkout({ disabled: false });
});

test('removing the last line shows the prompt, which leads to the catalogue', async () => {
  const { coin } = await openStockedShop();
  await openCart([lineOf(coin, 2)]);
  await press('Remove: Çeyrek Altın');
  await press('Browse the catalogue');
  await see('Burma Bilezik');
});

test('nothing can be added until the saved cart has been read', async () => {
  const { coin } = await openStockedShop();
  const read = AsyncStorage.getItem.getMockImplementation();
  let finishReading;
  const slowRead = new Promise((resolve) => (finishReading = resolve));
  AsyncStorage.getItem.mockImplementation((key) =>
    key === 'persist:cart' ? slowRead.then(() => read(key)) : read(key),
  );

  await openCart([lineOf(coin, 2)], { at: `products/${coin.id}` });
  await screen.findByRole('button', { name: 'Add to cart', disabled: true });
  finishReading();
  await press('Add to cart');
  await screen.findByRole('button', { name: 'Cart, 3' });
});
