import { formatterFor } from '@gold-shop/core/common/format';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions, RefreshControl } from 'react-native';
import { DEFAULT_MARGINS, ROW } from '../../../../core/test/rows';
import { gone, launchApp, press, signInOnScreen } from '../../../test/app';
import { leaveAndReturn, resizeWindow } from '../../../test/phone';
import { goOffline, openShop } from '../../../test/shop';
import { httpClient } from '../../api/httpClient';

const GOLD = { xauUsd: 2600, usdTry: 35, eurTry: 36.5 };
const ALL = { ...GOLD, xagUsd: 30 };
const gramAt = (sell) => ({ references: ALL, overrides: { gram: { buy: sell - 50, sell } } });

const row = (name) => screen.findByLabelText(new RegExp(`^${name}, `));
const chart = () => screen.findByLabelText(/sell price chart/);
const monthChart = async () => {
  await press('1 month', 'radio');
  return screen.findByLabelText(/sell price chart, 1 month/);
};
const showing = async (...texts) => {
  for (const text of texts) await screen.findAllByText(text);
};

/** A shop that published on these days of September 2026. The last of them is today. */
async function shopWith(days) {
  const shop = await openShop();
  for (const [day, change] of Object.entries(days)) {
    await shop.setTime(`2026-09-0${day}T09:00:00Z`);
    await shop.publish(change);
  }
  return shop;
}

describe('the board', () => {
  test('a first launch shows a skeleton, and claims nothing before the shop answers', async () => {
    await openShop();
    httpClient.defaults.adapter = () => new Promise(() => {});
    await launchApp();
    await showing('Connecting…');
    expect(screen.getAllByLabelText('Loading')).toHaveLength(3);
    expect(screen.queryByText(/published yet/)).toBeNull();
  });

  test('prices refresh every 15 s, and at once on a pull', async () => {
    const shop = await shopWith({ 4: gramAt(3000) });
    const intervals = jest.spyOn(globalThis, 'setInterval');
    await launchApp();
    await showing('₺3,000.00');

    await shop.publish(gramAt(3004));
    const due = intervals.mock.calls.filter(([, everyMs]) => everyMs === 15_000);
    intervals.mockRestore();
    await act(async () => due.forEach(([run]) => run()));
    await showing('₺3,004.00');

    await shop.publish(gramAt(3010));
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await showing('₺3,010.00');
  });

  test('only the row that changed renders again, and its two figures flash', async () => {
    const shop = await shopWith({ 4: { references: ALL } });
    await launchApp();
    await row('Quarter');
    expect(screen.queryByTestId('price-flash')).toBeNull();

    // A row writes its prices each time it renders.
    const written = jest.spyOn(formatterFor('en'), 'price');
    await shop.publish({ overrides: { ceyrek: { buy: 4700, sell: 4900 } } });
    await leaveAndReturn();
    await showing('4,900.00');
    expect(new Set(written.mock.calls.map(([, itemId]) => itemId))).toEqual(new Set(['ceyrek']));
    written.mockRestore();
    expect(screen.getAllByTestId('price-flash')).toHaveLength(2);
    expect(within(await row('Quarter')).getAllByTestId('price-flash')).toHaveLength(2);
  });

  test('silver is first not published, then late by itself', async () => {
    const shop = await shopWith({ 4: { references: GOLD } });
    await launchApp();
    expect(await row('Silver')).toHaveTextContent('Silver (g)Not published yet');

    await shop.publish({ references: ALL });
    await shop.pass(121_000);
    await shop.publish({ references: GOLD });
    await leaveAndReturn();
    await within(await row('Silver')).findByText('Delayed');
    expect(screen.getByRole('button', { name: /^SILVER/ })).toHaveTextContent(/Delayed/);
    expect(screen.getAllByText('Delayed')).toHaveLength(2);
    expect(screen.queryByText('Prices delayed')).toBeNull();

    fireEvent.press(await row('Silver'));
    await showing('This price is delayed', '₺35.45', '₺35,450.00', '$31.42', '83.36');
  });

  test('with large text, each figure takes a labelled line', async () => {
    await shopWith({ 4: gramAt(1_234_567.89) });
    Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } });
    await launchApp();
    expect(await row('Gram gold')).toHaveTextContent(/Buy1,234,517\.89Sell1,234,567\.89/);
  });

  test('the ounce, silver, dollar and euro stand above the groups, each opening its detail, unless hidden', async () => {
    const shop = await shopWith({ 3: { references: ALL }, 4: { references: { ...ALL, xauUsd: 2574 } } });
    await launchApp();
    const tile = (name) => screen.queryByRole('button', { name: new RegExp(`^${name}`) });
    await row('Euro');
    expect(tile('GOLD OUNCE')).toHaveTextContent(/\$2,574\.26.*−1\.00%/);
    expect(tile('SILVER')).toHaveTextContent(/₺35\.45.*0\.00%/);
    expect(tile('US DOLLAR')).toHaveTextContent(/₺35\.0875/);
    expect(tile('EURO')).toHaveTextContent(/₺36\.5913/);

    await shop.saveRow({ ...ROW.eur, visible: false, defaultMargin: DEFAULT_MARGINS.eur });
    await leaveAndReturn();
    await gone('EURO');
    fireEvent.press(tile('SILVER'));
    await screen.findByLabelText(/^Silver sell price chart, 1 day/);
  });

  test('rows are pinned by a long press or from their detail, and stay so after a restart', async () => {
    await shopWith({ 4: { references: ALL } });
    const firstRows = () =>
      screen
        .getAllByLabelText(/, buy /)
        .slice(0, 3)
        .map(({ props }) => props.accessibilityLabel.split(',')[0]);
    await launchApp();
    fireEvent(await row('Gremse'), 'longPress');
    fireEvent.press(await row('Quarter'));
    await press('Pin to the top');
    await waitFor(async () => expect(await AsyncStorage.getItem('persist:pinnedRows')).toContain('ceyrek'));
    screen.unmount();

    await launchApp();
    await showing('PINNED');
    expect(firstRows()).toEqual(['Gremse', 'Quarter', 'Pure gold']);
    fireEvent.press(screen.getAllByLabelText(/^Gremse, /)[0]);
    await press('Unpin');
    await press('Back');
    await waitFor(() => expect(firstRows()).toEqual(['Quarter', 'Pure gold', 'Gram gold']));
  });

  test("times are said to be Istanbul's on a phone that is elsewhere", async () => {
    await shopWith({ 4: { references: ALL } });
    await launchApp();
    await showing(/^Live · 12:0\d:\d\d$/);
    const berlin = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-120);
    await showing(/^Live · 12:0\d:\d\d \(Istanbul time\)$/);
    fireEvent.press(await row('Quarter'));
    await showing(/^Sell price · 12:0\d:\d\d \(Istanbul time\)$/);
    berlin.mockRestore();
  });

  test('a tablet shows the detail beside the list', async () => {
    await shopWith({ 4: { references: ALL } });
    resizeWindow(1180, 820);
    await launchApp();
    await screen.findByLabelText(/^Gram gold sell price chart/);
    fireEvent.press(await row('Euro'));
    await screen.findByLabelText(/^Euro sell price chart/);
    expect(await row('Euro')).toBeExpanded();
  });
});

describe('a price in detail', () => {
  test('the ounce falls in dollars while it rises in lira, and its alarm takes the currency shown', async () => {
    const shop = await shopWith({
      3: { references: ALL },
      4: { references: { ...ALL, xauUsd: 2574, usdTry: 35.7 } },
    });
    await launchApp();
    expect(await row('Gold ounce')).toHaveTextContent(/\$2,574\.26.*−1\.00%.*₺91,900\.99.*\+0\.98%/);

    fireEvent.press(await row('Gold ounce'));
    await showing('−$26.00');
    expect(await monthChart()).toHaveAccessibleName(/From \$2,600\.26 .* to \$2,574\.26 .* −1\.00%/);
    await press('TRY', 'radio');
    await showing('+₺891.89');
    expect(await monthChart()).toHaveAccessibleName(/From ₺91,009\.10 .* to ₺91,900\.99 .* \+0\.98%/);

    await press('Set alarm');
    await signInOnScreen(shop);
    await screen.findByRole('button', { name: /Save/ });
    expect(screen.getByRole('radio', { name: /TRY/ })).toBeChecked();
  });

  test('the dollar keeps four decimals everywhere, written the Turkish way', async () => {
    const shop = await shopWith({ 3: { references: ALL }, 4: { references: { ...ALL, usdTry: 36 } } });
    const user = await shop.customer();
    await user.post('/alarms', { itemId: 'usd', side: 'sell', direction: 'above', target: 36.5 });
    await launchApp({ language: 'tr', user });
    expect(await row('Dolar')).toHaveTextContent(/35,910036,0900/);
    fireEvent.press(await row('Dolar'));
    await press('1 ay', 'radio');
    const [spread, change, axis, parity, gramGold] = ['₺0,1800', '+₺1,0025', '36,0000', '1,0139', '$84,63'];
    await showing('₺36,0900', spread, change, axis, 'Satış alarmı ₺36,5000', parity, gramGold);
  });

  test('the chart reads out a touched day, invents none, and ends in the live price', async () => {
    const shop = await shopWith({ 3: gramAt(3000), 4: gramAt(3004), 7: gramAt(3010) });
    await launchApp({ at: 'prices/gram' });
    await monthChart();
    await showing('Today · sell', 'Thursday', 'Friday', 'Monday');
    expect(screen.queryByText(/Saturday|Sunday/)).toBeNull();

    const onSaturday = { nativeEvent: { locationX: 140, pageX: 177, pageY: 500 } };
    fireEvent(screen.getByTestId('chart-surface'), 'responderGrant', onSaturday);
    fireEvent(screen.getByTestId('chart-surface'), 'responderRelease', onSaturday);
    await showing(/^4 Sept? 2026 · sell$/);

    await shop.publish(gramAt(2970));
    fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
    await screen.findByLabelText(
      /to ₺2,970\.00 on 7 September 2026, a change of −1\.00%\. Low ₺2,970\.00, high ₺3,004\.00/,
    );

    await shop.pass(8 * 86_400_000);
    await leaveAndReturn();
    await showing('No price today');
    expect(await chart()).toHaveAccessibleName(/to ₺2,970\.00 on 7 September/);
    await press('1 week', 'radio');
    await showing('No price was published in this range.');
  });

  test("an item's first day has one change, whatever close was imported for the day before", async () => {
    const shop = await shopWith({ 4: { references: ALL } });
    await shop.publish({ references: { ...ALL, usdTry: 35.35 } });
    await httpClient.post('/staff/history?series=usdTry', 'date,close\n2026-09-02,34.5\n2026-09-03,34', {
      headers: { authorization: `Bearer ${shop.staff.token}`, 'content-type': 'text/csv' },
    });
    await launchApp({ at: 'prices/usd' });
    await monthChart();
    await showing('Thursday', 'Today');
    // The headline, the day's figures and today's line among the closes.
    expect(screen.getAllByText('+1.00%')).toHaveLength(3);
    expect(screen.queryByText('+3.97%')).toBeNull();
  });

  test("a chart carries only its own item's and currency's active alarms", async () => {
    const shop = await shopWith({ 4: { references: ALL } });
    const user = await shop.customer();
    const alarm = (changes) =>
      user.post('/alarms', { itemId: 'ons', side: 'sell', direction: 'above', currency: 'USD', ...changes });
    await alarm({ target: 2610 });
    await alarm({ target: 2590, direction: 'below', active: false });
    await alarm({ target: 150_000, side: 'buy', currency: 'TRY' });
    await alarm({ target: 3000, itemId: 'gram', currency: 'TRY' });
    await launchApp({ at: 'prices/ons', user });
    expect(await screen.findByText(/^(Buy|Sell) alarm/)).toHaveTextContent('Sell alarm $2,610.00');
    await press('TRY', 'radio');
    await waitFor(async () => expect(await chart()).toHaveAccessibleName(/\.10\. Buy alarm ₺150,000\.00$/));
  });

  test('offline the figures stay, and the chart comes by itself once the shop answers', async () => {
    await shopWith({ 4: gramAt(3000) });
    await launchApp();
    await row('Gram gold');
    const reconnect = goOffline();
    await leaveAndReturn();
    fireEvent.press(await row('Gram gold'));
    await showing('₺3,000.00', 'Could not reach the shop. Check your connection.');

    reconnect();
    fireEvent.press(screen.getAllByRole('button', { name: 'Try again' })[0]);
    expect(await chart()).toBeOnTheScreen();
    await gone('Try again');
  });
});
