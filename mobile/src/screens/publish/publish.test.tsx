import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError, create } from 'axios';
import { gone, launchApp, press, type } from '../../../test/app';
import { leaveAndReturn } from '../../../test/phone';
import { goOffline, openShop } from '../../../test/shop';
import { httpClient } from '../../api/httpClient';

const REFERENCES = { xauUsd: 2600, usdTry: 35, eurTry: 36.5, xagUsd: 30 };
const [GOLD, SILVER, DOLLAR, EURO] = ['Gold ($/oz)', 'Silver ($/oz)', 'Dollar (₺)', 'Euro (₺)'];
const PURE_GOLD = 'Pure gold (₺/g)';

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
  await screen.findByText(/^Siz incelerken fiyatlar değişti/);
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

test('the sheet stays open while a confirmation is under way, and a first typo is questioned', async () => {
  const shop = await openPricing();
  await shop.launch();
  for (const [label, text] of [
    [GOLD, '446955'],
    [DOLLAR, '48.4412'],
    [EURO, '56.31'],
  ])
    await type(label, text);
  await press('Publish');
  const question = await screen.findByText(/^Gold \(\$\/oz\) would be 446,955, outside the usual 500–20,000/);

  const send = httpClient.defaults.adapter;
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  httpClient.defaults.adapter = (config) => answered.then(() => send(config));
  await press('Confirm and publish');
  await screen.findByRole('button', { name: 'Confirm and publish', busy: true });
  expect(question).toBeOnTheScreen();
  answer();
  await gone('Are these right?');
});

test('a lira margin and a step are previewed, and a wanted price works out the margin', async () => {
  const shop = await openPricing();
  await shop.publish();
  await shop.launch();
  await type(PURE_GOLD, '2900');
  await press(/^Pure gold,/);
  await type('Sell margin, Pure gold', '0');
  await type('Lira on sell, Pure gold', '21');
  await type('Round to, Pure gold', '5');
  await screen.findByLabelText(/Buy from ₺2,911.09 to ₺2,885.00, Sell from ₺2,954.97 to ₺2,925.00/);

  await press(/^Quarter,/);
  await type('Wanted buy, Quarter', '4700');
  await press('In lira', 'radio');
  await type('Wanted sell, Quarter', '4,800');
  await fieldShows('Lira on sell, Quarter', '24.19');
  await publish();
  expect(await shop.price('ceyrek')).toMatchObject({ buy: 4700, sell: 4800, source: 'derived' });

  await type(PURE_GOLD, '');
  await screen.findByText('Back to the ounce');
  await publish();
  expect((await shop.price('has')).sell).toBe(2950);
});

const quarterAt = (sellPct) => ({ margins: { ceyrek: { buyPct: -0.5, sellPct } } });

test("an edit whose reply was lost leaves the form, and does not undo a colleague's margin", async () => {
  const shop = await openPricing();
  await shop.publish();
  await shop.launch();
  await press(/^Quarter,/);
  await type('Sell margin, Quarter', '3');
  const send = httpClient.defaults.adapter;
  httpClient.defaults.adapter = async (config) => {
    const reply = await send(config);
    if (config.method === 'post') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return reply;
  };
  await publish();
  httpClient.defaults.adapter = send;

  await shop.publish(quarterAt(4));
  await leaveAndReturn();
  await fieldShows('Sell margin, Quarter', '4');
  await type(GOLD, '2610');
  await publish();
  expect(await shop.pricing()).toMatchObject(quarterAt(4));
});

test("a colleague's change is shown before it can be overwritten or reconfirmed away", async () => {
  const shop = await openPricing();
  await shop.publish({ references: REFERENCES, overrides: { gram: { buy: 2900, sell: 2970 } } });
  await shop.launch();
  await press(/^Quarter,/);
  await type('Sell margin, Quarter', '3');

  const send = httpClient.defaults.adapter;
  httpClient.defaults.adapter = async (config) => {
    if (config.method === 'post') await shop.publish({ overrides: { gram: null }, ...quarterAt(4) });
    return send(config);
  };
  await press('Reconfirm, Gram gold');
  await screen.findByText(/a colleague has just changed the same row/);
  httpClient.defaults.adapter = send;
  expect((await shop.price('gram')).source).toBe('derived');

  await press('Publish');
  await screen.findByText(/a colleague has just changed the same row/);
  expect(await shop.pricing()).toMatchObject(quarterAt(4));
  await publish();
  expect(await shop.pricing()).toMatchObject(quarterAt(3));
});

test('reconfirming the old prices against a refused tick asks first', async () => {
  const shop = await openPricing();
  await shop.tick();
  await shop.tick({ usdTry: 40 });
  await shop.launch();
  await screen.findByText('Tick refused');
  await press('Reconfirm the references');
  await screen.findByText('Are the old prices still right?');
  expect((await shop.pricing()).tickRefused).toBe(true);
  await press('Reconfirm the old prices');
  await screen.findByText('DELAYED IN');
});

test("staff withdraw a corrected typo from the day's high", async () => {
  const shop = await openPricing();
  for (const xauUsd of [2600, 6200, 2600]) await shop.publish({ references: { ...REFERENCES, xauUsd } });
  await shop.launch();
  await press(/^Publish log/);
  await press('Withdraw, Gold ($/oz) 6,200');
  await press('Withdraw from the charts');
  await screen.findByText('Withdrawn');
  expect((await shop.price('gram')).dayHigh).toBe(2969.31);
});
