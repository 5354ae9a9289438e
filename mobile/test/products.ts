import { AxiosError, create, getAdapter } from 'axios';
import { httpClient } from '../src/api/httpClient';
import { openShop } from './shop';

export const sellGramAt = (shop, sell) => shop.publish({ overrides: { gram: { buy: sell - 50, sell } } });

/** From stock by diameter. Each 2 mm adds a gram, and 62 mm weighs 20 g. */
export const sizesOf = (stocks) =>
  Object.entries(stocks).map(([mm, stock]) => ({ innerDiameterMm: Number(mm), stock, grams: mm / 2 - 11 }));

export const addCoin = (shop, fields = {}) =>
  shop.staff.post('/staff/products', {
    category: 'adornment',
    name: 'Çeyrek Altın',
    grams: 1.75,
    purityMilli: 916,
    laborFeeTry: 191,
    stock: 5,
    visible: true,
    ...fields,
  });

export const addBracelet = (shop, stocks, name = 'Burma Bilezik') =>
  addCoin(shop, { category: 'bracelet', name, grams: 20, laborFeeTry: 1500, sizes: sizesOf(stocks) });

export async function editProduct(shop, { id }, change) {
  const { version } = await shop.staff.get(`/staff/products/${id}`);
  return shop.staff.patch(`/staff/products/${id}`, { version, ...change });
}

/** Gram gold sells at 3,000: the coin costs 5,000, and the bracelet 56,460 at 62 mm and 2,748 more per size. */
export async function openStockedShop(stocks = { 58: 5, 60: 0, 62: 2, 64: 4 }, settings = {}) {
  const shop = await openShop(settings);
  await shop.publish();
  await sellGramAt(shop, 3000);
  return { shop, coin: await addCoin(shop), bracelet: await addBracelet(shop, stocks) };
}

export const ONE_PIXEL = Buffer.from(
  '47494638396101000100800000ffd7000000002c00000000010001000002024401003b',
  'hex',
);

export async function uploadPhoto({ url, staff }) {
  const headers = { authorization: `Bearer ${staff.token}`, 'content-type': 'application/octet-stream' };
  return (await create({ proxy: false, headers }).post(`${url}/staff/images`, ONE_PIXEL)).data.path;
}

/** The app's requests to these paths time out. Returns the way to mend that. */
export function failRequests(paths) {
  const real = httpClient.defaults.adapter;
  httpClient.defaults.adapter = (config) =>
    paths.test(config.url)
      ? Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED, config))
      : getAdapter(real)(config);
  return () => void (httpClient.defaults.adapter = real);
}

/** The app's next product write with this method reaches the shop, but its reply is lost. */
export function loseNextReply(method) {
  const real = httpClient.defaults.adapter;
  httpClient.defaults.adapter = async (config) => {
    const reply = await getAdapter(real)(config);
    if (config.method !== method || !config.url.startsWith('/staff/products')) return reply;
    httpClient.defaults.adapter = real;
    throw new AxiosError('timeout', AxiosError.ECONNABORTED, config);
  };
}
