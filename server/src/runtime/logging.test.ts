import { sql } from 'drizzle-orm';
import Fastify from 'fastify';
import { expect } from 'vitest';
import { test } from '../../test/fixtures';
import { loggerOptions } from './logging';

test("a failed query is logged by its code, without the customer's text", async ({ shop }) => {
  const typed = 'private.person@example.test\n    at Private Street 1';
  const err = await shop.db.execute(sql`select ${typed}::text::int`).catch((error) => error);
  expect(err.message).toContain(typed);

  let written = '';
  const stream = { write: (line) => (written += line) };
  Fastify({ logger: { ...loggerOptions('info'), stream } }).log.error({ err }, 'request failed');
  expect(JSON.parse(written).err).toMatchObject({ message: '22P02', stack: expect.stringContaining('at ') });
  expect(written).not.toMatch(/private(\.person| street)/i);
});
