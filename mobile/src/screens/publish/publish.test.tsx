import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { create } from 'axios';
import { setStringAsync } from 'expo-clipboard';
import { gone, launchApp, press, type } from '../../../test/app';
import { leaveAndReturn } from '../../../test/phone';
import { goOffline, openShop } from '../../../test/shop';

const REFERENCES = { xauUsd: 2600, usdTry: 35, eurTry: 36.5, xagUsd: 30 };
const [GOLD, SILVER, DOLLAR, EURO] = ['Gold ($/oz)', 'Silver ($/oz)', 'Dollar (₺)', 'Euro (₺)'];

async function openPricing() {
  const shop = await openShop();
  const feed = create({
    baseURL: shop.url,
    proxy: false,
    validateStatus: null,
    headers: { authorization: 'Bearer publish-key-for-tests' },
  });
  return {
    ...shop,
    tick: (change) => feed.post('/staff/prices', { references: { ...REFERENCES, ...change } }),
    pricing: () => shop.staff.get('/staff/prices'),
    price: async (id) => (await shop.visitor.get('/prices')).items.find((item) => item.id === id),
    launch: (options) => launchApp({ at: 'staff/prices', user: shop.staff, ...options }),
  };
}

const fieldShows = (label, text) =>
  waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(text));

async function publish() {
  await press('Publish');
  await screen.findByText('Nothing changed yet');
}

test("a new shop's first publish is refused by field until it is complete, and survives a lost connection", async () => {
  const shop = await openPricing();
  await shop.launch();
  await type(GOLD, '2,600');
  await type(DOLLAR, '0');
  await press('Publish');
  await screen.findByText('Must be above zero');
  await screen.findByText('This is required');

  await type(DOLLAR, '35');
  await type(EURO, '36,5');
  const reconnect = goOffline();
  await press('Publish');
  await screen.findAllByText('Could not reach the shop. Check your connection.');
  expect((await shop.pricing()).lastPublish).toBeNull();

  reconnect();
  await publish();
  expect([(await shop.price('gram')).sell, await shop.price('gumus')]).toEqual([2969.31, undefined]);
  await screen.findByText(/^Last published .* by staff@example.test$/);
});

test('acceptance check 3: staff publish a gram sell of 3,010 from their home, and the alarm fires', async () => {
  const shop = await openPricing();
  await shop.publish();
  const customer = await shop.customer();
  await customer.post('/alarms', { itemId: 'gram', side: 'sell', direction: 'above', target: 3000 });
  await shop.launch({ at: 'staff' });
  await screen.findByText('₺2,969.31');
  expect(screen.queryByText('Pause the simulated feed')).toBeNull();

  await press(/^Publish prices/);
  await press(/^Gram gold,/);
  await type('Manual sell, Gram gold', '3,010');
  await screen.findByLabelText(/Buy from ₺2,896.53 to ₺2,937.22, Sell from ₺2,969.31 to ₺3,010.00/);
  expect((await shop.price('gram')).sell).toBe(2969.31);
  await publish();
  expect(await shop.price('gram')).toMatchObject({ buy: 2937.22, sell: 3010, source: 'manual' });
  expect((await customer.get('/alarms')).items[0].active).toBe(false);
});

test('under a feed, untouched fields follow it, and typed or focused ones stay', async () => {
  const shop = await openPricing();
  await shop.tick();
  await shop.launch();
  await type(GOLD, '2610');
  fireEvent(screen.getByLabelText(EURO), 'focus');
  await shop.tick({ xauUsd: 2601, usdTry: 35.123456, eurTry: 36.6 });
  await leaveAndReturn();
  await fieldShows(DOLLAR, '35.1235');
  await fieldShows(GOLD, '2610');
  await fieldShows(EURO, '36.5');

  await shop.tick({ usdTry: 35.2 });
  await publish();
  expect((await shop.pricing()).references).toMatchObject({
    xauUsd: { value: 2610 },
    usdTry: { value: 35.2 },
  });
});

test('a margin edit leaves late references late, and one tap reconfirms them', async () => {
  const shop = await openPricing();
  await shop.publish();
  await shop.launch();
  await screen.findByText('DELAYED IN');
  await press(/^Quarter,/);
  await type('Buy margin, Quarter', '-1,25');
  await shop.tick({ xauUsd: 2605 });
  const { references } = await shop.pricing();
  await shop.pass(121_000);

  await publish();
  expect(await shop.pricing()).toMatchObject({
    references,
    margins: { ceyrek: { buyPct: -1.25, sellPct: 2.5 } },
  });
  await screen.findByText('CHECKOUT IS OFF');

  await press('Reconfirm the references');
  await screen.findByText('DELAYED IN');
  const { xauUsd, xagUsd } = (await shop.pricing()).references;
  expect([xauUsd.value, xagUsd.asOf]).toEqual([2605, xauUsd.asOf]);
});

test('late silver is renewed neither by a change of gold nor by reconfirming, until the person says so', async () => {
  const shop = await openPricing();
  await shop.publish();
  const silverTime = async () => (await shop.price('gumus')).updatedAt;
  const published = await silverTime();
  await shop.pass(600_000);
  await shop.launch();
  await type(GOLD, '2610');
  await screen.findByText(/also reconfirms dollar, euro$/);
  await publish();
  await press('Reconfirm the references');
  await screen.findByText('References reconfirmed, except silver');
  expect(await silverTime()).toBe(published);

  await press(/^Silver is current too/, 'switch');
  await press('Reconfirm the references');
  await gone('Delayed');
  expect(await silverTime()).not.toBe(published);
});

test('a large move is confirmed in Turkish, and asked again if it has become another move', async () => {
  const shop = await openPricing();
  await shop.publish();
  await shop.launch({ language: 'tr' });
  await type('Euro (₺)', '365');
  await press('Yayımla');
  await screen.findByText(/parite 10,4286 çıkıyor/);
  await screen.findByText('₺365,9125');

  await shop.publish({
    margins: { eur: { buyPct: 0, sellPct: 4 } },
    references: { ...REFERENCES, eurTry: 38 },
  });
  await press('Onayla ve yayımla');
  await screen.findByText(/^Siz bakarken fiyatlar değişti/);
  await screen.findByText('₺379,6000');
  expect((await shop.price('eur')).sell).toBe(39.52);

  await press('Onayla ve yayımla');
  await screen.findByText('Henüz değişiklik yok');
  expect((await shop.price('eur')).sell).toBe(379.6);
});

test('a drifted override shows its age and drift, and is reconfirmed, then cleared', async () => {
  const shop = await openPricing();
  await shop.publish({ references: REFERENCES, overrides: { gram: { buy: 2900, sell: 2970 } } });
  await shop.pass(3 * 3_600_000 + 60_000);
  await shop.tick({ xauUsd: 2639 });
  await shop.launch();
  await screen.findByText('Set 3 h ago');
  await screen.findByText('+1.50%');
  await screen.findByText('CHECKOUT IS OFF');

  await press('Reconfirm, Gram gold');
  await screen.findByText('DELAYED IN');
  await press('Clear, Gram gold');
  await screen.findByLabelText(/Sell from ₺2,970.00 to ₺3,013.85/);
  await publish();
  expect(await shop.price('gram')).toMatchObject({ sell: 3013.85, source: 'derived' });
});

test('a refused tick says why, and a person can take its figures over while they are recent', async () => {
  const shop = await openPricing();
  await shop.tick();
  await shop.tick({ usdTry: 0 });
  await shop.launch();
  await screen.findByText('Dollar (₺): Must be above zero');

  await shop.tick({ xauUsd: 2860 });
  await shop.pass(121_000);
  await leaveAndReturn();
  await screen.findByText('Pure gold sell would go from ₺2,954.97 to ₺3,250.47 (+10.00%).');
  expect(screen.queryByText('Use these figures')).toBeNull();

  await shop.tick({ xauUsd: 2861, xagUsd: 31 });
  await leaveAndReturn();
  await press('Use these figures');
  await fieldShows(SILVER, '31');
  await press('Publish');
  await press('Confirm and publish');
  await gone("The feed's last tick was refused");
  expect((await shop.tick({ xauUsd: 2862 })).status).toBe(200);
});

test('leaving with something typed asks first', async () => {
  const shop = await openPricing();
  await shop.launch();
  await type(GOLD, '2610');
  await press('Back');
  await press('Cancel');
  await fieldShows(GOLD, '2610');
});

test('a phone says that history is imported in a browser, and at which address', async () => {
  const shop = await openPricing();
  await shop.launch({ at: 'staff/history' });
  await screen.findByText(`${shop.url}/app/staff/history`);
  await press(/^Copy the address/);
  expect(setStringAsync).toHaveBeenCalledWith(`${shop.url}/app/staff/history`);
});
