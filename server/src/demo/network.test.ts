import { expect, test } from 'vitest';
import { lanAddress } from './network';

const card = (address, internal = false) => [{ address, family: 'IPv4', internal }];

test("a phone is given the home network's address, not a container's or a public one", () => {
  const others = { lo: card('127.0.0.1', true), wan: card('203.0.113.7') };
  expect(lanAddress({ ...others, docker0: card('172.17.0.1'), wlan0: card('192.168.1.20') })).toBe(
    '192.168.1.20',
  );
  expect(() => lanAddress(others)).toThrow('--lan needs a local network');
});
