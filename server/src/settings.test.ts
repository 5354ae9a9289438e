import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { REQUIRED_SETTINGS } from '../test/process';
import { readSettings } from './settings';

const read = (env) => readSettings({ ...REQUIRED_SETTINGS, ...env });

test.for([
  ['PUBLIC_URL', ' '],
  ['PUBLIC_URL', 'shop.example.test'],
  ['PUBLIC_URL', 'http://shop.example.test'],
  ['PUBLIC_URL', 'https://example.test/shop'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://example.test/shop'],
  ['STAFF_EMAILS', 'a@example.test; b@example.test'],
  ['SMTP_URL', 'smtp://user:100%sure@mail.example.test'],
  ['MAIL_FROM', 'The shop'],
  ['PUBLISH_KEY', 'short'],
  ['TRUSTED_PROXIES', 'proxy.example.test'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['GATEWAY_URL', 'http://bank.example.test'],
])('%s=%s is refused in one line that names it', ([name, value]) => {
  expect(() => read({ [name]: value })).toThrow(new RegExp(`^${name} .+$`));
});

test('the gateway settings come all together or not at all', () => {
  expect(read().gateway).toBeUndefined();
  expect(() => read({ GATEWAY_URL: 'https://bank.example.test' })).toThrow('GATEWAY_CLIENT_ID is not set.');
});

test('a proxy on this machine is trusted only behind an https address, unless the setting says otherwise', () => {
  expect(read().trustedProxies).toEqual(['127.0.0.0/8', '::1']);
  expect(read({ PUBLIC_URL: 'http://localhost:3000' }).trustedProxies).toEqual([]);
  expect(read({ TRUSTED_PROXIES: 'none' }).trustedProxies).toEqual([]);
  expect(read({ TRUSTED_PROXIES: '192.0.2.0/24' }).trustedProxies).toEqual(['192.0.2.0/24']);
});

test('the example file is a valid start', () => {
  const example = parseEnv(readFileSync(new URL('../../.env.example', import.meta.url), 'utf8'));
  expect(readSettings(example)).toMatchObject({ host: '127.0.0.1', publishKey: undefined });
});
