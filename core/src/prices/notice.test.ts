import { expect, test } from 'vitest';
import { BUILT_IN_NOTICE, noticeText } from './notice';

test.each([undefined, '', ' \n', '\u200b\u3164'])('%j falls back to the built-in notice', (text) => {
  expect(noticeText(text, 'en')).toBe(BUILT_IN_NOTICE.en);
});

test("the shop's own wording is shown as written", () => {
  expect(noticeText(' Bilgi <b>amaçlıdır</b>. ', 'tr')).toBe('Bilgi <b>amaçlıdır</b>.');
});
