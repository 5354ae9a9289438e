import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { gone, launchApp, press, type } from '../../../test/app';
import { leaveAndReturn, saveSlice } from '../../../test/phone';
import { goOffline, openShop } from '../../../test/shop';

const WITHOUT_SILVER = { xauUsd: 2600, usdTry: 35, eurTry: 36.5 };
const QUARTERS = { id: 'a', itemId: 'ceyrek', qty: 2, unitCost: 5000 };

const see = (text) => screen.findAllByText(text);
const stored = (slice, text) =>
  waitFor(async () => expect(await AsyncStorage.getItem(`persist:${slice}`)).toContain(text));

async function shopWithRoundPrices() {
  const shop = await openShop();
  const overrides = { gram: { buy: 2900, sell: 3000 }, ceyrek: { buy: 4700, sell: 4800 } };
  await shop.publish({ references: WITHOUT_SILVER, overrides });
  return shop;
}

async function choose(item, field = /^Item:/) {
  await press(field);
  await press(item, 'radio');
}

test('typed numbers: 2,5 grams, 3.010,50 lira and 1,5 quarters are never read as something else', async () => {
  await shopWithRoundPrices();
  await launchApp({ at: 'tools' });
  await type('Quantity', '2,5');
  await see('Read as 2.5');
  await see('₺7,500.00');

  await type('Amount in lira', '3.010,50');
  await see('₺3,010.50 BUYS');
  await see('1.003 g');

  await choose('Quarter');
  await type('Quantity', '1,5');
  await see('Enter a whole number');
  expect(screen.getByLabelText('Amount in lira')).toHaveDisplayValue('');

  await choose('Gram gold');
  await see('₺4,500.00');
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('1,5');

  await type('Quantity', '3,010');
  await see('Which did you mean?');
  await press('3010');
  await see('₺9,030,000.00');
});

test('the converter rounds coins down, states its limits, and keeps its entry across the tools', async () => {
  await shopWithRoundPrices();
  await launchApp({ at: 'tools' });
  for (const [text, message] of [
    ['100001', 'Must be at most 100,000'],
    ['-1', 'Must be at least 0'],
    ['1.2345', 'At most 3 decimals'],
    ['abc', 'Enter a number'],
  ]) {
    await type('Quantity', text);
    await see(message);
    expect(screen.queryByText('Total')).toBeNull();
  }

  await choose('Quarter');
  await type('Amount in lira', '14399');
  await press('Portfolio', 'radio');
  await see('Add holding');
  await press('Converter', 'radio');
  await see('2 pc');
  await see('Quarter · ₺4,799.00 left over');
});

test('calculator rows persist, and a row without a price is named, not counted as zero', async () => {
  await shopWithRoundPrices();
  await launchApp({ at: 'tools?tool=calculator' });
  await choose('Silver', /^Item, row 1:/);
  await type('Quantity, row 1', '10');
  await see('No price yet');
  expect(screen.queryByText(/₺/)).toBeNull();

  await press('Add row');
  await type('Quantity, row 2', '2.125');
  await stored('calculator', '2.125');
  screen.unmount();
  await launchApp({ at: 'tools?tool=calculator' });
  await see('Total buy ₺6,162.50');
  await see('₺6,375.00');
  await see('Rows left out of the total: 1');

  await press('Remove, row 1');
  await waitFor(() => expect(screen.queryAllByText(/left out/).length).toBe(0));
  expect(screen.getByLabelText('Quantity, row 1')).toHaveDisplayValue('2.125');
  await press('Remove, row 1');
  await see('Add the items you want a total for.');
});

test('the converter shows no error on the way to 1.250.000, and groups the sum it works out', async () => {
  await shopWithRoundPrices();
  await launchApp({ at: 'tools', language: 'tr' });
  await type('Miktar', '1243,997');
  await waitFor(() => expect(screen.getByLabelText('Tutar')).toHaveDisplayValue('3.731.991,00'));

  fireEvent(screen.getByLabelText('Tutar'), 'focus');
  for (const text of ['1.', '1.2', '1.25', '1.250', '1.250.', '1.250.0', '1.250.00']) {
    await type('Tutar', text);
    expect([text, screen.queryAllByRole('alert').length]).toEqual([text, 0]);
  }
  fireEvent(screen.getByLabelText('Tutar'), 'blur');
  await see('Bir sayı yazın');
  await type('Tutar', '1.250.000');
  await see('416,666 gr');
});

test('in Turkish, a cost of 32,125 is refused and 36,500 is asked about', async () => {
  await shopWithRoundPrices();
  await launchApp({ at: 'tools/holding', language: 'tr' });
  await type('Miktar', '10');
  await type('Gram başına maliyet', '32,125');
  await press('Kaydet');
  await see('En çok 2 ondalık basamak');
  await type('Gram başına maliyet', '36,500');
  await press('Kaydet');
  await see('Hangisini kastettiniz?');
  await press('36,5');
  await press('Kaydet');
  await see('Maliyet ₺36,50 / gr');
});

test('the open tool and an unanswered 1.500 outlast another tool, another tab and a restart', async () => {
  await shopWithRoundPrices();
  await launchApp({ at: 'tools', language: 'tr' });
  const stillAsks = async (label) => {
    expect(await screen.findByLabelText(label)).toHaveDisplayValue('1.500');
    await see('Hangisini kastettiniz?');
  };
  await type('Miktar', '1.500');
  await press('Hesaplama', 'radio');
  await type('Miktar, satır 1', '1.500');
  await press('Çevirici', 'radio');
  await stillAsks('Miktar');
  await press('Hesaplama', 'radio');
  await press('Mağaza', 'tab');
  await press('Araçlar', 'tab');
  await stillAsks('Miktar, satır 1');

  await stored('calculator', '1.500');
  await stored('preferences', 'calculator');
  screen.unmount();
  await launchApp({ at: 'tools', language: 'tr' });
  await stillAsks('Miktar, satır 1');
  await see('1 satır toplama dahil değil');
  await press('1,5');
  await see('₺4.500,00');
});

test('a holding is added once, edited and removed', async () => {
  await shopWithRoundPrices();
  await launchApp({ at: 'tools?tool=portfolio' });
  await press('Add holding');
  await press('Save');
  await see('This is required');
  await choose('Quarter');
  await type('Quantity', '2');
  await type('Cost per piece', '5.000');
  await see('Which did you mean?');
  await press('5000');
  const save = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(save);
  fireEvent.press(save);
  await see('Loss −₺600.00');
  expect(screen.getAllByText('Cost ₺5,000.00 / pc')).toHaveLength(1);

  await press(/^Quarter/);
  await type('Cost per piece', '4000');
  await press('Back');
  await see('Your changes are not saved');
  await press('Cancel');
  await press('Save');
  await see('Profit +₺1,400.00');

  await press(/^Quarter/);
  await press('Remove holding');
  await press('Delete');
  await see('Add your gold to see its value.');
});

test('holdings without a cost stay out of the profit, and those without a price out of the value', async () => {
  await shopWithRoundPrices();
  const holdings = [
    QUARTERS,
    { id: 'b', itemId: 'gram', qty: 10, unitCost: null },
    { id: 'c', itemId: 'gumus', qty: 100, unitCost: 30 },
  ];
  await saveSlice('portfolio', { holdings });
  await launchApp({ at: 'tools?tool=portfolio' });
  await see('₺38,400.00');
  expect(screen.getAllByText('Loss −₺600.00')).toHaveLength(2);
  expect(screen.getByText('−6.00%')).toBeVisible();
  expect(screen.getByText('Rows left out of the total: 1')).toBeVisible();
});

test('an old price among live ones is marked', async () => {
  const shop = await openShop();
  await shop.publish();
  await launchApp({ at: 'tools' });
  await choose('Silver');
  await shop.pass(121_000);
  await shop.publish({ references: WITHOUT_SILVER });
  await leaveAndReturn();
  await see(/^Price delayed/);
  await choose('Gram gold');
  await gone(/^Price delayed/);
});

test('all three tools work offline from cached prices, under the banner and over the notice', async () => {
  await shopWithRoundPrices();
  await saveSlice('portfolio', { holdings: [QUARTERS] });
  await saveSlice('calculator', { rows: [{ id: 1, itemId: 'gram', qty: 4 }] });
  await launchApp({ at: 'tools' });
  await stored('prices', 'ceyrek');
  screen.unmount();
  goOffline();

  await launchApp({ at: 'tools' });
  const figures = { Converter: '₺3,000.00', Calculator: '₺12,000.00', Portfolio: '₺9,400.00' };
  for (const [tool, figure] of Object.entries(figures)) {
    await press(tool, 'radio');
    await see(figure);
    await see('Offline');
    expect(screen.getByText(/^Prices are for information only/)).toBeVisible();
  }
});

test('the portfolio and the calculator survive sign-out', async () => {
  const shop = await shopWithRoundPrices();
  await saveSlice('portfolio', { holdings: [QUARTERS] });
  await saveSlice('calculator', { rows: [{ id: 1, itemId: 'gram', qty: 4 }] });
  await launchApp({ at: 'store', user: await shop.customer() });
  await press(/^My account/);
  await press('Sign out');
  await stored('session', '"user":"null"');
  screen.unmount();

  await launchApp({ at: 'tools?tool=portfolio' });
  await see('Quarter · 2 pc');
  await press('Calculator', 'radio');
  expect(await screen.findByLabelText('Quantity, row 1')).toHaveDisplayValue('4');
});
