import { expo } from '../../app.json';
import { passageOf } from './bankPageRules';

const PAYMENT_URL = 'https://shop.example/pay/start/1';

test.each([
  [PAYMENT_URL, 'view'],
  ['https://bank.example/fim/est3Dgate', 'view'],
  ['about:blank', 'view'],
  ['https://shop.example/pay/return', 'view'],
  ['https://shop.example.bank.example/pay/result', 'view'],
  ['https://bank.example/?next=https://shop.example/pay/result', 'view'],
  ['https://shop.example/pay/result?order=1', 'result'],
  [`${expo.scheme}://app/orders/1/result`, 'result'],
  ['http://bank.example/', 'nowhere'],
  ['http://shop.example/pay/result', 'nowhere'],
  ['file:///receipt.html', 'nowhere'],
  ['JavaScript:void(0)', 'nowhere'],
  [' javascript:void(0)', 'nowhere'],
  ['data:text/html,x', 'nowhere'],
  ['intent:///receipt.html#Intent;scheme=file;end', 'nowhere'],
  ['intent:#Intent;package=example.bank;end', 'nowhere'],
])('%s goes to: %s', (url, to) => {
  expect(passageOf(url, PAYMENT_URL)).toEqual({ to });
});

test.each(['bankapp://approve?id=1', 'intent://approve?id=1#Intent;package=example.bank;scheme=bankapp;end'])(
  "%s opens the bank's app",
  (url) => {
    expect(passageOf(url, PAYMENT_URL)).toEqual({ to: 'system', url: 'bankapp://approve?id=1' });
  },
);

test('a trial shop may use plain HTTP on its own machine only', () => {
  const trial = 'http://shop.test:3000/pay/start/1';
  expect(passageOf('http://shop.test:3001/fim/est3Dgate', trial).to).toBe('view');
  expect(passageOf('http://other.test:3001/', trial).to).toBe('nowhere');
});
