import { act, screen, waitFor } from '@testing-library/react-native';
import { RESAT, ROW } from '../../../../core/test/rows';
import { deviceBound, shopWithAlarms } from '../../../test/alarms';
import { launchApp, press, type } from '../../../test/app';
import { system, tapNotification } from '../../../test/notifications';
import { leaveAndReturn, saveSlice } from '../../../test/phone';
import { goOffline } from '../../../test/shop';

const see = (text) => screen.findAllByText(text);
const boardRow = (name) => new RegExp(`^${name}, `);
const holdTwo = (itemId) =>
  saveSlice('portfolio', { holdings: [{ id: 'a', itemId, qty: 2, unitCost: null }] });

async function shopWithRow(row) {
  const world = await shopWithAlarms();
  await world.shop.saveRow(row);
  await world.shop.publish();
  return world;
}

test('a thirteenth row, added as data alone, is on the board and in the tools', async () => {
  await shopWithRow(RESAT);
  await launchApp();
  await see('19,874.55');
  const [first, second] = screen.getAllByLabelText(boardRow('(Quarter|Reshad)'));
  expect(first).toHaveAccessibleName(boardRow('Reshad'));
  expect(second).toHaveAccessibleName(boardRow('Quarter'));
  screen.unmount();

  await launchApp({ at: 'tools' });
  await press(/^Item:/);
  await press('Reshad', 'radio');
  await type('Quantity', '2');
  await see('₺39,749.10');
  await type('Quantity', '2.5');
  await see('Enter a whole number');
});

test('an alarm on a thirteenth row is set, notifies by its name and opens its price', async () => {
  const { shop, user } = await shopWithRow(RESAT);
  system.permission = 'granted';
  await launchApp({ at: 'alarms/edit', user });
  await press(/: Gram gold$/);
  await press('Reshad', 'radio');
  await type('Target price', '20000');
  await press('Save');
  await screen.findByRole('switch', { name: 'Reshad · Sell, Above ₺20,000.00' });
  await deviceBound(shop);

  await shop.publish({ overrides: { resat: { buy: 19_500, sell: 20_100 } } });
  await leaveAndReturn();
  await waitFor(() => expect(system.raised[0]?.content.title).toBe('Reshad rose above ₺20,000.00'));
  act(() => tapNotification(system.raised[0]));
  await see(/^7\.2 g · /i);
});

test('a hidden row leaves the board and the pickers, and still values a holding', async () => {
  await shopWithRow({ ...RESAT, visible: false });
  await holdTwo('resat');
  await launchApp();
  await screen.findByLabelText(boardRow('Quarter'));
  expect(screen.queryByText('Reshad')).toBeNull();
  screen.unmount();

  await launchApp({ at: 'tools/holding?holdingId=a' });
  await see('₺38,205.44');
  await press('Item: Reshad');
  await press('Quarter', 'radio');
  await press('Item: Quarter');
  await screen.findByRole('radio', { name: 'Half' });
  expect(screen.queryByRole('radio', { name: 'Reshad' })).toBeNull();
});

test('a holding and a calculator row that the board does not know are shown without a price', async () => {
  await shopWithAlarms();
  await holdTwo('platin');
  await saveSlice('calculator', { rows: [{ id: 1, itemId: 'platin', qty: 4 }] });
  await launchApp({ at: 'tools' });
  await see('₺2,969.31');
  for (const tool of ['Calculator', 'Portfolio']) {
    await press(tool, 'radio');
    await see(/^platin/);
    await see('No price yet');
  }
});

test('a board cached in format 1 opens offline', async () => {
  const { shop } = await shopWithAlarms();
  const board = await shop.visitor.get('/prices');
  const items = board.items.map(({ nameEn, visible, position, ...item }) => item);
  await saveSlice('prices', { board: { ...board, rows: undefined, items } });
  goOffline();
  await launchApp({ language: 'tr' });
  await see('₺2.969,31');
  await screen.findByLabelText(boardRow(ROW.ceyrek.name));
});
