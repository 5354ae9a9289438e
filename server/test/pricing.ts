import { ok } from './client';
import { REFERENCES } from './shop';

export const boardOf = (shop) => ok(shop.visitor.get('/prices'));
export const pricingOf = (shop) => ok(shop.staff.get('/staff/prices'));
export const chartOf = async (shop, id, range, currency = 'TRY') =>
  (await ok(shop.visitor.get(`/prices/${id}/history?range=${range}&currency=${currency}`))).items;

export const withReferences = (change) => ({ references: { ...REFERENCES, ...change } });
export const tick = (shop, change) => shop.feed.post('/staff/prices', withReferences(change));
export const secondsFromNow = (shop, seconds) =>
  new Date(shop.clock.now().getTime() + seconds * 1000).toISOString();
