import { expect, test } from 'vitest';
import { lineField, textField } from './fields';
import { phoneField } from './phoneField';
import { visibleText } from './visibleText';

test.each([
  ['\u202aTR33 0006\u200b 1005\u202c', 'TR33 0006 1005'],
  ['\ufeffKuyum\u00adcu\u200d', 'Kuyumcu'],
  ['Madde 1\fMadde 2\vMadde 3\u2028Madde 4', 'Madde 1\nMadde 2\nMadde 3\nMadde 4'],
  ['Ustamız 👩\u200d🏭\tİzmir', 'Ustamız 👩\u200d🏭\tİzmir'],
])('%j is pasted as %j', (pasted, text) => {
  expect(visibleText(pasted, '\n')).toBe(text);
});

test('fields check what is left once invisible marks are dropped', () => {
  expect(textField(7).parse('\u202a bir\fiki \u202c')).toBe('bir\niki');
  expect(lineField(7).parse('bir\fiki\f')).toBe('bir iki');
  expect(lineField(10).min(1).safeParse('\u200b\u200e').success).toBe(false);
  expect(phoneField.parse('\u202a0532 000\u200b 00 00\u202c')).toBe('+905320000000');
});
