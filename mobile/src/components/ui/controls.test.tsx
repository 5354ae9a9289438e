import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { i18n } from '../../i18n/i18n';
import { Button } from './Button';
import { Input } from './Input';
import { Sheet } from './Sheet';
import { Stepper } from './Stepper';

beforeAll(() => i18n.changeLanguage('en'));
afterEach(() => jest.useRealTimers());

let touchTime = 0;
function tap(name, { after = 10_000, x = 100 } = {}) {
  touchTime += after;
  const nativeEvent = { pageX: x, pageY: 100, timestamp: touchTime };
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent });
}

function Quantity({ onChange = () => {}, ...props }) {
  const [value, setValue] = useState(1);
  const change = (next) => (setValue(next), onChange(next));
  return <Stepper label="Rings" value={value} max={4} onChange={change} {...props} />;
}

test('the second tap of a double tap is dropped, whichever control it lands on', () => {
  const pressed = [];
  const names = ['Save', 'Beneath'];
  render(
    <>
      {names.map((name) => (
        <Button key={name} label={name} onPress={() => pressed.push(name)} />
      ))}
    </>,
  );
  tap('Save');
  tap('Save', { after: 150, x: 108 });
  tap('Beneath', { after: 150 });
  expect(pressed).toEqual(['Save']);

  tap('Beneath', { after: 50, x: 160 });
  tap('Beneath', { after: 600, x: 160 });
  expect(pressed).toEqual(['Save', 'Beneath', 'Beneath']);
});

test("a stepper takes every quick tap, but not the end of another control's double tap", () => {
  render(
    <>
      <Button label="Remove" onPress={() => {}} />
      <Quantity />
    </>,
  );
  tap('Remove');
  tap('Increase: Rings', { after: 100 });
  expect(screen.getByLabelText('Rings')).toHaveDisplayValue('1');
  for (const after of [600, 100, 100]) tap('Increase: Rings', { after });
  expect(screen.getByLabelText('Rings')).toHaveDisplayValue('4');
  expect(screen.getByText('At most 4')).toBeVisible();
});

test.each([
  ['10', 'At most 4', 4],
  ['0', 'Must be at least 1', 1],
  ['2,5', 'Enter a whole number', 1],
])('a stepper keeps a typed %s and says "%s"', (text, message, stepped) => {
  const [onChange, onRefused] = [jest.fn(), jest.fn()];
  render(<Quantity onChange={onChange} onRefused={onRefused} />);
  fireEvent.changeText(screen.getByLabelText('Rings'), text);
  fireEvent(screen.getByLabelText('Rings'), 'blur');
  expect(screen.getByLabelText('Rings')).toHaveDisplayValue(text);
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect([onChange.mock.calls, onRefused.mock.calls]).toEqual([[], [[true]]]);

  tap('Decrease: Rings');
  expect([onChange.mock.calls, onRefused.mock.calls]).toEqual([[[stepped]], [[true], [false]]]);
});

test('a field selects its text when it gains the focus, and not again while it has it', () => {
  render(<Input aria-label="Stock" selectTextOnFocus />);
  const selects = () => screen.getByLabelText('Stock').props.selectTextOnFocus;
  fireEvent(screen.getByLabelText('Stock'), 'focus');
  expect(selects()).toBe(false);
  fireEvent(screen.getByLabelText('Stock'), 'blur');
  expect(selects()).toBe(true);
});

test.each([
  [false, 'TR33 0006'],
  [true, 'TR33\n0006'],
])('a paste loses its invisible marks and form feeds (multiline: %s)', (multiline, text) => {
  const onChangeText = jest.fn();
  render(<Input aria-label="Text" multiline={multiline} onChangeText={onChangeText} />);
  fireEvent.changeText(screen.getByLabelText('Text'), '\u202aTR\u200b33\f0006\u202c');
  expect(onChangeText.mock.calls).toEqual([[text]]);
});

test('on iOS, a sheet that follows another waits until that one has closed', async () => {
  jest.useFakeTimers({ now: 0 });
  const sheet = (title) => (
    <View>
      <Sheet key={title} title={title} onClose={() => {}} />
    </View>
  );
  render(sheet('First'));
  expect(screen.getByText('First')).toBeVisible();
  screen.rerender(sheet('Second'));
  expect(screen.queryAllByText('Second')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  act(() => jest.advanceTimersByTime(500));
  expect(screen.getByText('Second')).toBeVisible();
});
