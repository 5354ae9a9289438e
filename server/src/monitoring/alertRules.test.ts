import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nextListAlert, nextServiceAlert } from './alertRules';

const DAY = 24 * 60;

/** Runs a rule once a minute, and gives the minutes at which it mailed. */
function mailedAt(rule, seenAt, minutes) {
  const mailed = [];
  let stored;
  for (let minute = 0; minute < minutes; minute++) {
    const step = rule(stored, seenAt(minute), new Date(minute * 60_000));
    stored = step?.alert ?? stored;
    if (step?.mail) mailed.push(minute);
  }
  return mailed;
}

test('a feed that sleeps every night is reported each evening and each morning, at once', () => {
  const seenAt = (minute) => (minute % DAY >= 9 * 60 ? 'silent' : null);
  expect(mailedAt(nextServiceAlert, seenAt, 3 * DAY)).toEqual([540, DAY, DAY + 540, 2 * DAY, 2 * DAY + 540]);
});

test('however a feed flaps, a day brings at most ten e-mails, and the last one ends up true', () => {
  const minutes = fc.integer({ min: 1, max: 400 });
  fc.assert(
    fc.property(minutes, minutes, fc.constantFrom(null, 'silent', 'refused'), (down, up, ending) => {
      const seenAt = (minute) => (minute >= DAY ? ending : minute % (down + up) < down ? 'silent' : null);
      const mailed = mailedAt(nextServiceAlert, seenAt, DAY + 361);
      expect(mailed.filter((minute) => minute < DAY).length).toBeLessThanOrEqual(10);
      expect(seenAt(mailed.at(-1))).toBe(ending);
    }),
    { seed: 12, numRuns: 200, examples: [[1, 31, null]] },
  );
});

test('a product that keeps crossing the line is reported once a day', () => {
  expect(mailedAt(nextListAlert, (minute) => (minute % 2 ? [] : ['coin']), 2 * DAY)).toEqual([0, DAY + 2]);
});

test('products that go under one after another are gathered into one e-mail an hour', () => {
  const seenAt = (minute) => Array.from({ length: Math.min(minute + 1, 30) }, (_, index) => `coin ${index}`);
  expect(mailedAt(nextListAlert, seenAt, 3 * DAY)).toEqual([0, 60]);
});
