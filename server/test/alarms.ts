import { randomUUID } from 'node:crypto';
import { clientFor, ok } from './client';

export const ABOVE_3000 = { itemId: 'gram', side: 'sell', direction: 'above', target: 3000 };

export const publishGramSell = (shop, sell) => shop.publish({ overrides: { gram: { buy: 2800, sell } } });

export const alarmMailsTo = (shop, email) =>
  shop.mailbox.to(email).filter(({ subject }) => /alarm/i.test(subject));

/** A phone registered for the user's alarms, calling with its device token alone. */
export async function registerDevice(shop, user, token = randomUUID()) {
  await ok(user.put('/device-token', { token, platform: 'android' }));
  const client = clientFor(shop.url, token);
  return { ...client, messages: async () => (await ok(client.get('/inbox'))).items };
}
