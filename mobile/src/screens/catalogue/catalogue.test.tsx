import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { AccessibilityInfo } from 'react-native';
import { gone, launchApp, press, signInOnScreen, type } from '../../../test/app';
import { leaveAndReturn, saveSlice } from '../../../test/phone';
import { addBracelet, editProduct, openStockedShop, sizesOf } from '../../../test/products';
import { goOffline } from '../../../test/shop';

const SIZE_ERROR = 'Choose a size before adding this to your cart.';

const see = (text) => screen.findAllByText(text);
const control = (name, state = {}, role = 'button') => screen.findByRole(role, { name, ...state });
const timesSpoken = (text) =>
  AccessibilityInfo.announceForAccessibility.mock.calls.filter(([spoken]) => spoken === text).length;

describe('a product', () => {
  test('acceptance check 6: a bracelet without a size shows and speaks the error, and the cart stays empty', async () => {
    const { bracelet } = await openStockedShop();
    await launchApp({ at: `products/${bracelet.id}` });
    await press('Add to cart');
    await see(SIZE_ERROR);
    await press('Add to cart');
    await waitFor(() => expect(timesSpoken(SIZE_ERROR)).toBe(2));
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
    await press('Cart');
    await see(/Your cart is empty/);
  });

  test('lists its sizes in order with their stock, and the price follows the chosen one', async () => {
    const { bracelet } = await openStockedShop();
    await launchApp({ at: `products/${bracelet.id}`, language: 'tr' });
    await see('₺50.964');
    expect(screen.getAllByRole('radio').map((tile) => tile.props.accessibilityLabel)).toEqual([
      '58 mm, 5,8 cm, 18 gr, ₺50.964, Stokta',
      '60 mm, 6,0 cm, 19 gr, ₺53.712, Tükendi',
      '62 mm, 6,2 cm, 20 gr, ₺56.460, Son 2 adet',
      '64 mm, 6,4 cm, 21 gr, ₺59.208, Stokta',
    ]);
    expect(await control(/^60 mm/, {}, 'radio')).toBeDisabled();
    await press(/^62 mm/, 'radio');
    for (const text of ['Altın (20 gr × 0,916)', '₺54.960', '₺1.500', '₺56.460']) await see(text);
  });

  test("caps the quantity by the size's stock, counting what the cart holds", async () => {
    const { bracelet } = await openStockedShop();
    await launchApp({ at: `products/${bracelet.id}` });
    await press(/^64 mm/, 'radio');
    await press('Add to cart');
    await see('1 already in your cart');
    for (const [typed, refusal] of [
      ['10', 'At most 3'],
      ['0', /at least 1/i],
      ['2,5', /whole number/],
    ]) {
      await type('Quantity', typed);
      await see(refusal);
      expect(screen.getByLabelText('Quantity')).toHaveDisplayValue(typed);
      await control('Add to cart', { disabled: true });
    }
    await type('Quantity', '3');
    await press(/^62 mm/, 'radio');
    await see('Check the quantity: you can add up to 2.');
    await press(/^64 mm/, 'radio');
    await press('Add to cart');
    await control('Cart, 4');
    await control('Add to cart', { disabled: true });
    await press(/^62 mm/, 'radio');
    await control('Add to cart', { disabled: false });
  });

  test('shows its description and code, and offers to ask the shop for a sold-out size', async () => {
    const { shop, bracelet } = await openStockedShop();
    await editProduct(shop, bracelet, { code: 'B-14', description: 'Hand twisted.' });
    await shop.staff.patch('/staff/store', { whatsapp: '0532 000 00 00' });
    await launchApp({ at: `products/${bracelet.id}` });
    for (const text of ['B-14', 'Hand twisted.']) await see(text);
    await press('Ask the shop on WhatsApp: 60 mm');
    const question = 'Hello, I would like to ask about “Burma Bilezik (B-14)” in size 60 mm (6.0).';
    expect(openURL).toHaveBeenCalledWith(`https://wa.me/905320000000?text=${encodeURIComponent(question)}`);
  });

  test('says so when the chosen size sells out, and when it is itself hidden', async () => {
    const { shop, bracelet } = await openStockedShop();
    await launchApp({ at: `products/${bracelet.id}` });
    await press(/^62 mm/, 'radio');
    await editProduct(shop, bracelet, { sizes: sizesOf({ 62: 0, 64: 1 }) });
    await leaveAndReturn();
    await see(/The size you chose is no longer in stock/);
    await press('Add to cart');
    await control('Cart');
    await editProduct(shop, bracelet, { visible: false });
    await leaveAndReturn();
    await see('This product is no longer on sale.');
  });
});

describe('the size guide', () => {
  test('turns a 19 cm hand into 62 mm, chooses it, and remembers it until it is cleared', async () => {
    const { bracelet } = await openStockedShop();
    const at = `products/${bracelet.id}`;
    await launchApp({ at });
    await press('Find my size');
    await press('From my hand', 'radio');
    await type('Round the hand', '19');
    await see('You need at least 60.5 mm inside. 1.5 mm to spare.');
    await press('Save 62 mm as my size');
    await press('Choose 62 mm');
    await control(/^62 mm.*My size$/, { checked: true }, 'radio');

    await waitFor(async () => expect(await AsyncStorage.getItem('persist:preferences')).toContain('62'));
    screen.unmount();
    await launchApp({ at });
    await control(/^62 mm.*My size$/, { checked: false }, 'radio');
    await press(/^58 mm/, 'radio');
    await see(/^4 mm smaller than your size/);
    await press('Clear my size');
    await gone(/smaller than your size/);
    expect(screen.queryByRole('radio', { name: /My size/ })).toBeNull();
  });

  test('questions a measure in the wrong unit, by the wrong method, or of no hand at all', async () => {
    const { bracelet } = await openStockedShop();
    await launchApp({ at: `products/${bracelet.id}/size-guide` });
    await type('Inside of the bangle', '900');
    await see(/It should be within 4–9 cm/);
    await type('Inside of the bangle', '63');
    await press('I meant 63 mm');
    await control('Choose 64 mm');
    await type('Inside of the bangle', '180');
    await press('I measured my hand');
    await press('Choose 58 mm');
    await control(/^58 mm/, { checked: true }, 'radio');
  });

  test('tells when the size is sold out or none fits, and fills in a question for the shop', async () => {
    const { shop, bracelet } = await openStockedShop({ 60: 0, 62: 1, 64: 0 });
    await editProduct(shop, bracelet, { name: 'Burma & Hasır #2' });
    await shop.staff.patch('/staff/store', { whatsapp: '0532 000 00 00' });
    await launchApp({ at: `products/${bracelet.id}/size-guide` });
    await type('Inside of the bangle', '6');
    await see('Your best size, 60 mm, is sold out');
    await control('Choose 62 mm');

    for (const [measure, answer] of [
      ['6,4', /No other size in stock would fit/],
      ['5', /Its smallest size, 60 mm, would slide off/],
      ['6.9', /Its largest size, 64 mm, would not go over your hand/],
    ]) {
      await type('Inside of the bangle', measure);
      await see(answer);
      expect(screen.queryByRole('button', { name: /^Choose/ })).toBeNull();
    }
    await press('Ask the shop on WhatsApp');
    const question = 'Hello, I would like to ask about “Burma & Hasır #2” in size 70 mm (7.0).';
    expect(openURL).toHaveBeenCalledWith(`https://wa.me/905320000000?text=${encodeURIComponent(question)}`);
  });
});

describe('the catalogue', () => {
  test('filters by size in stock, with my size marked, at the price of that size', async () => {
    const { shop } = await openStockedShop();
    await addBracelet(shop, { 56: 1, 60: 1 }, 'İnce Bilezik');
    await saveSlice('preferences', { mySizeMm: 60 });
    await launchApp({ at: 'catalogue' });
    for (const text of ['from ₺50,964', '58–64 mm', '₺5,000']) await see(text);
    await press('Bracelet', 'radio');
    await press('My size: 60 mm', 'radio');
    await see('₺53,712');
    expect(screen.queryByText('Burma Bilezik')).toBeNull();

    await press('64 mm', 'radio');
    await press('Burma Bilezik');
    await control(/^64 mm/, { checked: true }, 'radio');
    await press('Back');
    await press('All sizes', 'radio');
    await press('Burma Bilezik');
    await see('This bracelet is sold out in your size.');
    await see('The next size up in stock is 62 mm.');
  });

  test('my size includes a 61 mm bracelet that fits the measured hand exactly', async () => {
    const { shop } = await openStockedShop();
    await addBracelet(shop, { 60: 1, 61: 1 }, 'Ara Ölçü');
    await launchApp({ at: 'catalogue' });
    await press('Burma Bilezik');
    await press('Find my size');
    await press('From my hand', 'radio');
    await type('Round the hand', '19');
    await press('Save 62 mm as my size');
    await press('Choose 62 mm');
    await control('Add to cart');
    await press('Back');
    await press('Bracelet', 'radio');
    await press('My size: 62 mm', 'radio');
    await see('₺55,086');
    await press('Ara Ölçü');
    await control(/^61 mm.*₺55,086.*My size$/, { checked: true }, 'radio');
    expect(screen.queryByText(/smaller than your size/)).toBeNull();
  });

  test('sorts by price and by weight', async () => {
    await openStockedShop();
    await launchApp({ at: 'catalogue' });
    const names = async () =>
      (await see(/^(Burma Bilezik|Çeyrek Altın)$/)).map(({ props }) => props.children);
    await press('Sort: Newest first');
    await press('Lowest price', 'radio');
    expect(await names()).toEqual(['Çeyrek Altın', 'Burma Bilezik']);
    await press('Sort: Lowest price');
    await press('Heaviest first', 'radio');
    expect(await names()).toEqual(['Burma Bilezik', 'Çeyrek Altın']);
  });

  test('offers a retry when it cannot load, and a way out of a search that finds nothing', async () => {
    await openStockedShop();
    const reconnect = goOffline();
    await launchApp({ at: 'catalogue' });
    await see('Could not reach the shop. Check your connection.');
    reconnect();
    await press('Try again');
    await see('Çeyrek Altın');
    await type('Search by name or code', '%');
    await press('Show all products');
    await see('Çeyrek Altın');
  });

  test("a visitor's heart keeps a favourite that the account already had, and a failed tap is taken back", async () => {
    const { shop, coin } = await openStockedShop();
    const customer = await shop.customer();
    await customer.put(`/favourites/${coin.id}`, {});
    await launchApp({ at: 'catalogue' });
    await press('Add to favourites: Çeyrek Altın');
    await signInOnScreen(shop);
    await control('Remove from favourites: Çeyrek Altın');

    goOffline();
    await press('Add to favourites: Burma Bilezik');
    await waitFor(() => expect(timesSpoken('Could not reach the shop. Check your connection.')).toBe(1));
    await control('Add to favourites: Burma Bilezik');
    expect((await customer.get('/favourites')).items).toMatchObject([{ id: coin.id }]);
  });
});
