import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { gone, launchApp, press, signInOnScreen } from '../../../test/app';
import { leaveAndReturn } from '../../../test/phone';
import {
  addCoin,
  editProduct,
  failRequests,
  openStockedShop,
  sellGramAt,
  uploadPhoto,
} from '../../../test/products';
import { raiseSignal } from '../../api/liveSignals';
import * as heart from './Heart';

const see = (text) => screen.findAllByText(text);
const button = (name) => screen.findByRole('button', { name });

test.each([
  ['over the socket', true, async () => {}],
  ['with the 15 s refresh', false, () => act(async () => raiseSignal('products'))],
])('the open catalogue follows a new, an edited and a hidden product %s', async (_, live, refresh) => {
  const { shop, coin, bracelet } = await openStockedShop(undefined, { live });
  await launchApp({ at: 'catalogue' });
  await see('₺5,000');
  await addCoin(shop, { name: 'Ata Lira', grams: 7.216, laborFeeTry: 900 });
  await editProduct(shop, coin, { laborFeeTry: 291 });
  await editProduct(shop, bracelet, { visible: false });
  await refresh();
  await see('Ata Lira');
  await see('₺5,100');
  await gone('Burma Bilezik');
});

test('Favourites follow an edit, and the catalogue beneath catches up on return', async () => {
  const { shop, coin } = await openStockedShop(undefined, { live: true });
  const user = await shop.customer();
  await user.put(`/favourites/${coin.id}`, {});
  await launchApp({ at: 'catalogue', user });
  await see('Burma Bilezik');
  await press('Favourites');
  await gone('Burma Bilezik');
  await editProduct(shop, coin, { name: 'Yeni Çeyrek' });
  await see('Yeni Çeyrek');
  await press('Back');
  await see('Burma Bilezik');
  await see('Yeni Çeyrek');
});

test('a tick redraws the prices, and no card', async () => {
  const { shop } = await openStockedShop(undefined, { live: true });
  const drawn = jest.spyOn(heart, 'Heart');
  await launchApp({ at: 'catalogue' });
  await see('₺5,000');
  expect(drawn).toHaveBeenCalled();
  drawn.mockClear();
  await sellGramAt(shop, 3100);
  await see('₺5,160');
  expect(drawn).not.toHaveBeenCalled();
  drawn.mockRestore();
});

test.each(['catalogue', 'product'])('a failed refresh of the %s is said, with a retry', async (place) => {
  const { coin } = await openStockedShop();
  await launchApp({ at: place === 'product' ? `products/${coin.id}` : place });
  await see('₺5,000');
  const mend = failRequests(/^\/products/);
  await leaveAndReturn();
  await see(/^Could not refresh/);
  await see('₺5,000');
  await screen.findByRole('button', { name: 'Try again', disabled: false });
  mend();
  await press('Try again');
  await gone(/^Could not refresh/);
});

test('when favourites cannot be loaded, the hearts do not claim to be empty', async () => {
  const { shop, coin } = await openStockedShop();
  const user = await shop.customer();
  await user.put(`/favourites/${coin.id}`, {});
  const mend = failRequests(/^\/favourites/);
  await launchApp({ at: 'catalogue', user });
  await see('Your favourites could not be loaded.');
  await button(/Çeyrek Altın\. Your favourites could not be loaded/);
  mend();
  await press('Try again');
  await button('Remove from favourites: Çeyrek Altın');
});

test('a heart tapped after the session has ended is saved after signing in', async () => {
  const { shop, coin, bracelet } = await openStockedShop();
  const user = await shop.customer();
  await user.put(`/favourites/${bracelet.id}`, {});
  await launchApp({ at: 'catalogue', user });
  await button('Remove from favourites: Burma Bilezik');
  await user.post('/auth/sign-out', {});
  await press('Add to favourites: Çeyrek Altın');
  await signInOnScreen(shop);
  await see('Added to your favourites');
  const { items } = await (await shop.customer()).get('/favourites');
  expect(items.map(({ id }) => id)).toContain(coin.id);
});

test('a photo that failed to load is tried again', async () => {
  const { shop, coin } = await openStockedShop();
  await editProduct(shop, coin, { images: [await uploadPhoto(shop)] });
  await launchApp({ at: 'catalogue' });
  const photos = () => screen.UNSAFE_queryAllByType(Image);
  await see('Çeyrek Altın');
  fireEvent(photos()[0], 'error');
  expect(photos()).toHaveLength(0);
  await waitFor(() => expect(photos().length).toBe(1));
});
