import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSendingRate } from './sendingRate';

const SHORTEST_GAP_MS = 5;

/** An endless backlog against a server that takes `allowed(second)` e-mails in each second, in simulated time. */
function simulate(seconds, allowed) {
  const rate = createSendingRate();
  const log = Array.from({ length: seconds }, () => ({ accepted: 0, refused: 0 }));
  for (let at = 0; at < seconds * 1000; at = Math.max(at + SHORTEST_GAP_MS, rate.nextAt(at))) {
    const second = Math.floor(at / 1000);
    const outcome = log[second].accepted < allowed(second) ? 'accepted' : 'refused';
    rate.tried(at);
    rate[outcome](at, at + 1);
    log[second][outcome]++;
  }
  return (outcome, from, to = seconds) =>
    log.slice(from, to).reduce((sum, second) => sum + second[outcome], 0) / (to - from);
}

test('it settles close under any limit, with few refusals', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100 }), (limit) => {
      const perSecond = simulate(180, () => limit);
      expect(perSecond('accepted', 30)).toBeGreaterThan(limit * 0.75);
      expect(perSecond('refused', 30)).toBeLessThan(0.5);
    }),
    { seed: 17, numRuns: 20, examples: [[5]] },
  );
});

test('a used-up quota is tried every ten seconds, and full speed returns a minute after it', () => {
  const perSecond = simulate(3700, (second) => (second < 3600 ? 0 : Infinity));
  expect(perSecond('refused', 100, 3600)).toBeCloseTo(0.1);
  expect(perSecond('accepted', 3665)).toBe(1000 / SHORTEST_GAP_MS);
});
