import { expect, test } from 'vitest';
import { dialUrl, mapSearchUrl, whatsappChatUrl } from './links';

test('dial and chat links carry only the number', () => {
  expect(dialUrl('+90 212 555 00 00')).toBe('tel:+902125550000');
  expect(dialUrl('+904441234')).toBe('tel:4441234');
  expect(whatsappChatUrl('+905320000000')).toBe('https://wa.me/905320000000');
});

test('a message stays one parameter', () => {
  const link = new URL(whatsappChatUrl('+905320000000', '62 mm & #1?'));
  expect([...link.searchParams]).toEqual([['text', '62 mm & #1?']]);
});

test.each([
  ['ios', 'https://maps.apple.com/?q='],
  ['android', 'geo:0,0?q='],
  ['web', 'https://www.google.com/maps/search/?api=1&query='],
])('on %s an address is one search text', (platform, start) => {
  expect(mapSearchUrl('Han & Pasaj #3 (arka)\nŞile', platform)).toBe(
    `${start}Han%20%26%20Pasaj%20%233%20arka%20%C5%9Eile`,
  );
});
