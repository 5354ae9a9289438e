import { IDEMPOTENCY_KEY_LIFE_MS } from '@gold-shop/core/api/headers';
import { phone } from '../../test/phone';
import { confirmWrite, idempotencyKeyFor } from './idempotencyKeys';

const write = (url, data, method = 'POST') => ({ method, url, data });

test('a write keeps its key until it is confirmed, or for an hour', () => {
  const save = () => idempotencyKeyFor(write('/addresses', { city: 'İzmir' }));
  const first = save();
  idempotencyKeyFor(write('/quotes'));
  expect(save()).toBe(first);
  confirmWrite(first);
  const second = save();
  expect(second).not.toBe(first);
  phone.elapsedMs += IDEMPOTENCY_KEY_LIFE_MS;
  expect(save()).not.toBe(second);
});

test.each([
  [write('/alarms/1', { active: false }), write('/alarms/1', { active: true })],
  [write('/alarms', { target: 3000 }), write('/alarms/2', undefined, 'DELETE')],
  [write('/staff/images', new ArrayBuffer(1)), write('/staff/images', new ArrayBuffer(1))],
])('%j is a new write again after %j', (first, between) => {
  expect(new Set([first, between, first].map(idempotencyKeyFor)).size).toBe(3);
});
