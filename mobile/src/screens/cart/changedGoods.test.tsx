import { screen, waitFor } from '@testing-library/react-native';
import { gone, launchApp, press } from '../../../test/app';
import { bankPage, onDevice, readyToBuy } from '../../../test/checkout';
import { addCoin, editProduct, openStockedShop, sizesOf } from '../../../test/products';
import { saveSlice } from '../../../test/phone';

const see = (text) => screen.findAllByText(text);
const button = (name, disabled) => screen.findByRole('button', { name, disabled });

test('a change of name, carat, weight and labour fee is shown, and Checkout waits until it is accepted', async () => {
  const { shop, bracelet } = await openStockedShop();
  await launchApp({ at: `products/${bracelet.id}` });
  await press(/^62 mm/, 'radio');
  await press('Add to cart');
  const sizes = [{ innerDiameterMm: 62, stock: 2, grams: 30.5 }];
  await editProduct(shop, bracelet, { name: 'Kelepçe', purityMilli: 585, laborFeeTry: 2900, sizes });
  await press('Cart, 1');

  for (const text of [
    'Name: Kelepçe',
    'Was Burma Bilezik',
    'Carat: 14 carat · 585 fine',
    'Was 22 carat · 916 fine',
    'Weight: 30.5 g',
    'Was 20 g',
    'Labour fee: ₺2,900',
    'Was ₺1,500',
  ])
    await see(text);
  await button('Checkout', true);
  await press('Accept the change: Kelepçe, 62 mm');
  await button('Checkout', false);
  await gone(/^This product has changed/);
});

test('a change between the cart and the quote must be accepted before paying', async () => {
  const { shop, user, product, orders } = await readyToBuy();
  await launchApp({ at: 'cart', user });
  await button('Checkout', false);
  await waitFor(async () => expect(await onDevice('cart', 'lines')).toMatchObject([{ laborFeeTry: 1500 }]));
  await editProduct(shop, product, { laborFeeTry: 1900 });
  await press('Checkout');
  await see('Labour fee: ₺1,900');
  await button('Pay', true);
  expect(await orders()).toEqual([]);
  await press('Accept the change: Burma, 62 mm');
  await press('Pay');
  await bankPage();
});

test("the customer's own change to a heavier size needs no acceptance", async () => {
  const { bracelet } = await openStockedShop();
  await launchApp({ at: `products/${bracelet.id}` });
  await press(/^62 mm/, 'radio');
  await press('Add to cart');
  await press('Cart, 1');
  await press('Change size: Burma Bilezik, 62 mm');
  await press(/^64 mm/, 'radio');
  await press('Change to 64 mm');
  await see('₺59,208 each');
  await button('Checkout', false);
});

test('a size that was removed and added again is valid in the cart', async () => {
  const { shop, user, product } = await readyToBuy();
  await editProduct(shop, product, { sizes: sizesOf({ 64: 1 }) });
  await editProduct(shop, product, { sizes: sizesOf({ 62: 1, 64: 1 }) });
  await launchApp({ at: 'cart', user });
  await button('Checkout', false);
});

test('a coin under buy-back is marked in the grid, on its page and in the cart; one that follows its row is not', async () => {
  const { shop, coin } = await openStockedShop();
  await shop.publish({ overrides: { ceyrek: { buy: 5010, sell: 5040 } }, confirm: true });
  await addCoin(shop, { name: 'Yeni Çeyrek', priceItemId: 'ceyrek', laborFeeTry: 0 });
  await saveSlice('cart', {
    lines: [{ productId: coin.id, sizeId: null, innerDiameterMm: null, name: coin.name, qty: 1 }],
  });
  await launchApp({ at: 'catalogue' });
  await see('₺5,040');
  expect(await see('Cannot be ordered now')).toHaveLength(1);

  const reason = /^Çeyrek Altın cannot be ordered online just now/;
  await press('Çeyrek Altın');
  await see(reason);
  await button('Add to cart', true);
  await press('Cart, 1');
  await see('₺5,000 each');
  await see(reason);
  await button('Checkout', true);
});
