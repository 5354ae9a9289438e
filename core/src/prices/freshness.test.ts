import { expect, test } from 'vitest';
import { freshnessOf } from './freshness';

const PUBLISHED = '2026-03-02T09:00:00Z';

test.each([
  [PUBLISHED, 120_000, true, 'live'],
  [PUBLISHED, 120_001, true, 'delayed'],
  [PUBLISHED, -30_000, true, 'live'],
  [PUBLISHED, -30_001, true, 'delayed'],
  [PUBLISHED, 0, false, 'offline'],
  [undefined, 0, true, 'unpublished'],
  ['not a time', 0, true, 'delayed'],
])('gram gold of %s, %d ms on, reachable %s, is %s', (updatedAt, ageMs, reachable, expected) => {
  expect(freshnessOf(updatedAt, Date.parse(PUBLISHED) + ageMs, reachable)).toBe(expected);
});
