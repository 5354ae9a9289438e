import { expect, test } from 'vitest';
import { displayPhone, normalisePhone } from './phone';

test.each(['444 1 234', '0532 000 00 00', '(0212) 444 12 34', '0850 222 0333'])(
  '%s is shown as it is written',
  (written) => {
    expect(displayPhone(normalisePhone(written))).toBe(written);
  },
);
