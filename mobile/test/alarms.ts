import { waitFor } from '@testing-library/react-native';
import { AxiosError, getAdapter } from 'axios';
import { httpClient } from '../src/api/httpClient';
import { phone } from './phone';
import { openShop } from './shop';

export const ABOVE_3000 = { itemId: 'gram', side: 'sell', direction: 'above', target: 3000 };

/** A shop with live prices, and a customer who has these alarms. */
export async function shopWithAlarms(...alarms) {
  const shop = await openShop();
  await shop.publish();
  const user = await shop.customer();
  for (const alarm of alarms) await user.post('/alarms', alarm);
  const sellGramAt = (sell) => shop.publish({ overrides: { gram: { buy: 2800, sell } } });
  return { shop, user, sellGramAt };
}

/** What the server holds for a device, asked beside the app. Rejects if the device is not bound. */
export async function inboxOf(shop, token = phone.keychain.get('device-token')) {
  const client = httpClient.create({ baseURL: shop.url, adapter: 'http' });
  return (await client.get('/inbox', { headers: { authorization: `Bearer ${token}` } })).data.items;
}

export const deviceBound = (shop) => waitFor(() => inboxOf(shop));

/** The app's requests for `url` reach the shop, and their replies are lost. Returns the way to stop. */
export const loseReplies = (url) => intercept(url, (send, fail) => send().then(fail));

/** Passes the app's requests for `url` through `relay(send, fail)`. Returns the way to stop. */
export function intercept(url, relay) {
  const { adapter } = httpClient.defaults;
  httpClient.defaults.adapter = (config) => {
    const send = () => getAdapter(adapter)(config);
    const fail = () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
    return config.url === url ? relay(send, fail) : send();
  };
  return () => void (httpClient.defaults.adapter = adapter);
}
