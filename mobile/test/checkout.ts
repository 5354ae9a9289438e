import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { AxiosError, getAdapter } from 'axios';
import { httpClient } from '../src/api/httpClient';
import { launchApp, press } from './app';
import { saveSlice } from './phone';
import { openShop } from './shop';

const HOME = { fullName: 'Ev', phone: '05320000000', city: 'İstanbul', district: 'Fatih', line: 'Sokak 1' };

/** A shop with two 62 mm bracelets, and a customer with two addresses and one of the bracelets in the cart. */
export async function readyToBuy(settings) {
  const shop = await openShop(settings);
  await shop.publish();
  const user = await shop.customer();
  await user.post('/addresses', { ...HOME, fullName: 'Ofis', district: 'Şişli' });
  const address = await user.post('/addresses', HOME);
  const product = await shop.staff.post('/staff/products', {
    category: 'bracelet',
    name: 'Burma',
    grams: 20,
    purityMilli: 916,
    laborFeeTry: 1500,
    visible: true,
    sizes: [{ innerDiameterMm: 62, stock: 2 }],
  });
  const line = {
    productId: product.id,
    sizeId: product.sizes[0].id,
    qty: 1,
    name: 'Burma',
    innerDiameterMm: 62,
  };
  await saveSlice('cart', { lines: [line] });
  return { shop, user, address, product, line, orders: async () => (await user.get('/orders')).items };
}

export async function atCheckout() {
  const scene = await readyToBuy();
  await launchApp({ at: 'checkout', user: scene.user });
  await screen.findByRole('button', { name: 'Pay', disabled: false });
  return scene;
}

export const webViews = () => screen.UNSAFE_queryAllByType('WebView');
export const bankPage = () => waitFor(() => screen.UNSAFE_getByType('WebView').props);

export async function atBank() {
  const scene = await atCheckout();
  await press('Pay');
  const page = await bankPage();
  return { ...scene, page, order: (await scene.orders())[0] };
}

export const onDevice = async (slice, field) =>
  JSON.parse(JSON.parse(await AsyncStorage.getItem(`persist:${slice}`))[field]);

/** The next order reaches the shop, but its reply never reaches the app. */
export function loseOrderReply() {
  const real = httpClient.defaults.adapter;
  httpClient.defaults.adapter = async (config) => {
    const reply = await getAdapter(real)(config);
    if (config.method !== 'post' || config.url !== '/orders') return reply;
    httpClient.defaults.adapter = real;
    throw new AxiosError('timeout', AxiosError.ECONNABORTED, config);
  };
}
